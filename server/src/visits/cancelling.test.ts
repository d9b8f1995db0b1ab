import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { rowsOf } from '../../../test/support/database';
import { expectRefusal } from '../../../test/support/refusals';
import {
  bookFor,
  cancel,
  hold,
  keptOre,
  mailSubjects,
  openPage,
  PRICE_ORE,
  reread,
  scene,
  startCall,
} from '../../../test/support/visits';

const CANCEL = 'POST /visits/:id/cancel';

async function paidVisit(clinic, startsInMs) {
  const stage = await scene(clinic, clinic.clock.in(startsInMs));
  return { ...stage, visit: await clinic.pay(stage.patient, await hold(stage.patient, stage.slot)) };
}

test('cancelling in time, even twice, refunds once, frees the slot and stops the reminder', async ({
  clinic,
}) => {
  const { patient, visit, slot, gateway } = await paidVisit(clinic, 2 * DAY_MS);
  await clinic.settle();
  const replies = await Promise.all([
    cancel(patient, visit),
    cancel(patient, visit, { acceptLateFee: true }),
  ]);
  await clinic.pass(DAY_MS);

  const cancelled = { status: 'cancelled', cancelCause: 'patient', charge: null, refund: 'on_its_way' };
  expect(replies).toMatchObject([cancelled, cancelled]);
  expect(await rowsOf(clinic, 'charges')).toMatchObject([{ status: 'refunded' }]);
  expect(gateway.books()).toMatchObject([{ keptOre: 0, refunds: [{ status: 'succeeded' }] }]);
  expect(mailSubjects(clinic)).toEqual(['Your video visit is booked', 'Your video visit is cancelled']);
  expect(await hold(await clinic.patient(), slot)).toMatchObject({ status: 'pending_payment' });
});

test('the deadline is 24 elapsed hours ahead, and the fee needs consent from then on', async ({ clinic }) => {
  for (const [start, deadline] of [
    ['2027-02-04T10:00+01:00', '2027-02-03T10:00+01:00'],
    ['2027-03-28T10:00+02:00', '2027-03-27T09:00+01:00'],
    ['2027-10-31T10:00+01:00', '2027-10-30T11:00+02:00'],
  ]) {
    const msUntil = (time) => Date.parse(time) - clinic.clock.now().getTime();
    const [early, late] = [await paidVisit(clinic, msUntil(start)), await paidVisit(clinic, msUntil(start))];

    clinic.clock.advance(msUntil(deadline) - 1);
    expect(await cancel(early.patient, early.visit)).toMatchObject({ status: 'cancelled' });
    clinic.clock.advance(1);
    await expectRefusal(clinic, 'late_fee_applies', late.patient, CANCEL, { params: late.visit, body: {} });
  }
});

test('a late cancellation turns the payment into the fee, and frees the slot', async ({ clinic }) => {
  const { patient, visit, gateway } = await paidVisit(clinic, 12 * HOUR_MS);
  expect(await cancel(patient, visit, { acceptLateFee: true })).toMatchObject({
    status: 'late_cancelled',
    charge: { reason: 'late_cancel', amountSek: 350, status: 'paid' },
    refund: null,
  });
  await clinic.settle();

  expect(await rowsOf(clinic, 'charges', 'reason')).toMatchObject([
    { reason: 'visit', voided_at: clinic.clock.now() },
    { reason: 'late_cancel', voided_at: null, provider_ref: gateway.books()[0].reference },
  ]);
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
  expect(await rowsOf(clinic, 'slots')).toMatchObject([{ status: 'free' }]);
});

test('a coordinator cancels for the patient by the 24-hour rule, and only staff for the clinic', async ({
  clinic,
}) => {
  const { patient, coordinator, visit: params } = await paidVisit(clinic, 12 * HOUR_MS);

  await expectRefusal(clinic, 'forbidden', patient, CANCEL, { params, body: { forClinic: true } });
  await expectRefusal(clinic, 'late_fee_applies', coordinator, CANCEL, { params, body: {} });
  expect(await cancel(coordinator, params, { acceptLateFee: true })).toMatchObject({
    status: 'late_cancelled',
  });
  await expectRefusal(clinic, 'visit_changed', coordinator, CANCEL, { params, body: { forClinic: true } });
});

test('the clinic can cancel even during the call, which ends it and refunds', async ({ clinic }) => {
  const { patient, specialist, coordinator, visit } = await paidVisit(clinic, MINUTE_MS);
  const sockets = [await patient.socket(), await specialist.socket()];
  await startCall(patient, specialist, visit);
  await expectRefusal(clinic, 'visit_changed', patient, CANCEL, {
    params: visit,
    body: { acceptLateFee: true },
  });

  await cancel(coordinator, visit, { forClinic: true });
  await clinic.settle();
  expect(await reread(patient, visit)).toMatchObject({
    status: 'cancelled',
    cancelCause: 'clinic',
    refund: 'done',
  });
  for (const socket of sockets) expect(await socket.next('call.ended')).toMatchObject({ cause: 'cancelled' });
});

test('a ready patient who is not called within 15 minutes may cancel with a refund', async ({ clinic }) => {
  const { patient, visit } = await paidVisit(clinic, MINUTE_MS);
  await patient.call('POST /visits/:id/ready', { params: visit });

  await clinic.pass(16 * MINUTE_MS - 1);
  await expectRefusal(clinic, 'late_fee_applies', patient, CANCEL, { params: visit, body: {} });
  await clinic.pass(1);
  expect(await cancel(patient, visit)).toMatchObject({ cancelCause: 'not_called', refund: 'on_its_way' });
});

test('a free cancellation voids an unpaid charge and closes its page', async ({ clinic }) => {
  const { patient, coordinator, slot, gateway } = await scene(clinic);
  const visit = await bookFor(coordinator, patient, slot);
  const page = await openPage(patient, visit);

  expect(await cancel(patient, visit)).toMatchObject({ status: 'cancelled', charge: null, refund: null });
  await clinic.settle();
  expect(await gateway.pay(page)).toBe(false);
});
