import { MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { rowsOf } from '../../../test/support/database';
import { dropInRequest } from '../../../test/support/dropIn';
import { expectRefusal } from '../../../test/support/refusals';
import {
  bookingRequest,
  cancel,
  checkoutRequest,
  hold,
  keptOre,
  mailSubjects,
  openPage,
  PRICE_ORE,
  reread,
  scene,
} from '../../../test/support/visits';

const check = (code) => ({ body: { code } });

test('a code, however it is typed, schedules the visit once and bills the partner', async ({ clinic }) => {
  const { patient, slot } = await scene(clinic);
  const { partner } = await clinic.agreement();
  const agreementCode = ' norrsken-27 ';
  expect(await patient.call('POST /agreements/check', check(agreementCode))).toEqual({ partner });

  const [visit, twin] = await Promise.all([1, 2].map(() => hold(patient, slot, { agreementCode })));
  await clinic.settle();
  expect(visit).toMatchObject({ status: 'scheduled', charge: { amountSek: 350, partner } });
  expect(twin).toEqual(visit);
  expect(await rowsOf(clinic, 'slots')).toMatchObject([{ status: 'booked' }]);
  expect(mailSubjects(clinic)).toEqual(['Your video visit is booked']);
  await expectRefusal(clinic, 'nothing_to_pay', patient, 'POST /visits/:id/checkout', checkoutRequest(visit));

  expect(await cancel(patient, visit)).toMatchObject({ charge: null, refund: null });
});

test('an unknown, revoked or ended code books nothing', async ({ clinic }) => {
  const { patient, slot } = await scene(clinic);
  await clinic.agreement({ code: 'REVOKED', revokedAt: clinic.clock.now() });
  await clinic.agreement({ code: 'ENDED', endsOn: '2027-01-31' });

  for (const agreementCode of ['UNKNOWN', 'REVOKED', 'ENDED']) {
    await expectRefusal(
      clinic,
      'agreement_invalid',
      patient,
      'POST /visits',
      bookingRequest(slot, { agreementCode }),
    );
  }
});

test("a code lasts until Stockholm's midnight on its last day, as the clocks change too", async ({
  clinic,
}) => {
  const patient = await clinic.patient();
  for (const [code, endsOn, midnight] of [
    ['SPRING', '2027-03-28', '2027-03-29T00:00+02:00'],
    ['AUTUMN', '2027-10-31', '2027-11-01T00:00+01:00'],
  ]) {
    const { partner } = await clinic.agreement({ code, endsOn });
    clinic.clock.advance(Date.parse(midnight) - 1 - clinic.clock.now().getTime());
    expect(await patient.call('POST /agreements/check', check(code))).toEqual({ partner });
    clinic.clock.advance(1);
    expect(await patient.refusal('POST /agreements/check', check(code))).toBe('agreement_invalid');
  }
});

test('a person gets ten wrong guesses in fifteen minutes, over all servers and routes', async ({
  clinic,
}) => {
  const { patient, slot } = await scene(clinic);
  const { code: agreementCode, partner } = await clinic.agreement();
  const clients = [patient, patient.via(await clinic.addServer())];

  const guesses = Array.from({ length: 30 }, (_, n) =>
    clients[n % 2].refusal('POST /agreements/check', check(`GUESS${n}`)),
  );
  expect((await Promise.all(guesses)).filter((code) => code === 'agreement_invalid')).toHaveLength(10);

  clinic.clock.advance(15 * MINUTE_MS - 1);
  for (const [key, input] of [
    ['POST /agreements/check', check(agreementCode)],
    ['POST /visits', bookingRequest(slot, { agreementCode })],
    ['POST /drop-in/visits', dropInRequest({ agreementCode })],
    ['PUT /me/profile', { body: { email: patient.email, agreementCode } }],
  ]) {
    await expectRefusal(clinic, 'too_many_requests', patient, key, input);
  }
  expect(await (await clinic.patient()).call('POST /agreements/check', check(agreementCode))).toEqual({
    partner,
  });

  clinic.clock.advance(1);
  expect(await patient.call('POST /agreements/check', check(agreementCode))).toEqual({ partner });
});

test('a patient with a saved code may still pay by card', async ({ clinic }) => {
  const { code } = await clinic.agreement();
  const visit = await clinic.book(await clinic.patient({ agreementCode: code }), await clinic.specialist());

  expect(visit.charge).toMatchObject({ status: 'paid', partner: null });
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
});

test('switching a hold from card to agreement leaves one payer, even if the card went through', async ({
  clinic,
}) => {
  const { patient, slot, gateway } = await scene(clinic);
  const { code, partner } = await clinic.agreement();
  const visit = await hold(patient, slot);
  await gateway.pay(await openPage(patient, visit));

  expect(await hold(patient, slot, { agreementCode: code })).toMatchObject({
    id: visit.id,
    status: 'scheduled',
  });
  await clinic.settle();
  expect(await reread(patient, visit)).toMatchObject({
    status: 'scheduled',
    charge: { partner },
    refund: 'done',
  });
  expect(keptOre(clinic)).toEqual([0]);
});
