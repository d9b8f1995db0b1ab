import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { rowsOf } from '../../../test/support/database';
import { expectRefusal } from '../../../test/support/refusals';
import {
  bookingRequest,
  cancel,
  checkoutRequest,
  hold,
  keptOre,
  listVisits,
  mailSubjects,
  openPage,
  PRICE_ORE,
  reread,
  scene,
} from '../../../test/support/visits';

const HOLD_MS = 10 * MINUTE_MS;

/** A hold that is paid at the gateway, with nothing to tell the server so. */
async function paidInSilence(clinic, start?) {
  const stage = await scene(clinic, start);
  const visit = await hold(stage.patient, stage.slot);
  stage.gateway.setFaults({ callbacks: 0 });
  await stage.gateway.pay(await openPage(stage.patient, visit));
  return { ...stage, visit };
}

test('an unpaid hold ends after ten minutes, frees its slot, closes its page and sends no mail', async ({
  clinic,
}) => {
  const { patient, slot, gateway } = await scene(clinic);
  const visit = await hold(patient, slot);
  const page = await openPage(patient, visit);

  await clinic.pass(HOLD_MS - 1);
  expect(await reread(patient, visit)).toMatchObject({ status: 'pending_payment' });
  expect(await rowsOf(clinic, 'slots')).toMatchObject([{ status: 'held' }]);
  expect(await openPage(patient, visit)).toBe(page);

  clinic.clock.advance(1);
  await expectRefusal(clinic, 'hold_expired', patient, 'POST /visits/:id/checkout', checkoutRequest(visit));
  await clinic.settle();
  expect(await reread(patient, visit)).toMatchObject({
    status: 'cancelled',
    cancelCause: 'hold_expired',
    charge: null,
  });
  expect(await rowsOf(clinic, 'slots')).toMatchObject([{ status: 'free' }]);
  expect(await gateway.pay(page)).toBe(false);
  expect(mailSubjects(clinic)).toEqual([]);
  expect(await listVisits(patient, 'past')).toEqual([]);
});

test('asking for the same slot again resumes the hold without extending it', async ({ clinic }) => {
  const { patient, slot } = await scene(clinic);
  const [first, twin] = await Promise.all([hold(patient, slot), hold(patient, slot)]);
  await clinic.pass(HOLD_MS - 1);
  const again = await hold(patient, slot, { reason: 'It has spread to the other arm.' });

  expect([twin, again]).toEqual([first, first]);
  expect(await rowsOf(clinic, 'visits')).toMatchObject([{ reason: 'It has spread to the other arm.' }]);

  clinic.clock.advance(1);
  expect((await hold(patient, slot)).holdExpiresAt).toBe(clinic.clock.in(HOLD_MS).toISOString());
  expect(await reread(patient, first)).toMatchObject({ cancelCause: 'hold_expired' });
});

test('a new hold releases the old one, unless it is refused', async ({ clinic }) => {
  const { patient, specialist, slot, gateway } = await scene(clinic);
  const sameTime = await clinic.slot(await clinic.specialist(), slot.start);
  const taken = await clinic.slot(specialist, clinic.clock.in(DAY_MS));
  await hold(await clinic.patient(), taken);
  const old = await hold(patient, slot);
  const page = await openPage(patient, old);

  await expectRefusal(clinic, 'slot_taken', patient, 'POST /visits', bookingRequest(taken));

  await hold(patient, sameTime);
  await clinic.settle();
  expect(await reread(patient, old)).toMatchObject({ status: 'cancelled', cancelCause: 'hold_released' });
  expect(await gateway.pay(page)).toBe(false);
  expect(await hold(await clinic.patient(), slot)).toMatchObject({ status: 'pending_payment' });
});

test('giving a hold up is free, however soon the visit', async ({ clinic }) => {
  const { patient, slot } = await scene(clinic, clinic.clock.in(HOUR_MS));
  const given = await cancel(patient, await hold(patient, slot));

  expect(given).toMatchObject({ status: 'cancelled', cancelCause: 'hold_released', charge: null });
  expect(await rowsOf(clinic, 'slots')).toMatchObject([{ status: 'free' }]);
  expect(await rowsOf(clinic, 'pending_emails')).toEqual([]);
});

test('a booking needs a profile, a reason, and a time at which the patient has no other visit', async ({
  clinic,
}) => {
  const { patient, slot } = await scene(clinic);
  const at = async (ms) => clinic.slot(await clinic.specialist(), slot.start.getTime() + ms);
  const [overlapping, adjoining] = [await at(20 * MINUTE_MS - 1), await at(20 * MINUTE_MS)];
  const newcomer = await clinic.patient({ email: null });

  await expectRefusal(clinic, 'profile_missing', newcomer, 'POST /visits', bookingRequest(slot));
  await expectRefusal(
    clinic,
    'invalid_input',
    patient,
    'POST /visits',
    bookingRequest(slot, { reason: ' A rash.  ' }),
  );
  await clinic.pay(patient, await hold(patient, slot, { reason: '🤒'.repeat(1000) }));
  await expectRefusal(clinic, 'visit_overlaps', patient, 'POST /visits', bookingRequest(overlapping));
  expect(await hold(patient, adjoining)).toMatchObject({ status: 'pending_payment' });
});

test('the gateway is asked once more before a hold expires', async ({ clinic }) => {
  const { patient, visit } = await paidInSilence(clinic);
  await clinic.pass(HOLD_MS);

  expect(await reread(patient, visit)).toMatchObject({ status: 'scheduled', charge: { status: 'paid' } });
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
});

test('the gateway is also asked before a lapsed hold goes to someone else', async ({ clinic }) => {
  const { patient, visit, slot } = await paidInSilence(clinic);
  clinic.clock.advance(HOLD_MS);

  expect(await (await clinic.patient()).refusal('POST /visits', bookingRequest(slot))).toBe('slot_taken');
  expect(await reread(patient, visit)).toMatchObject({ status: 'scheduled' });
});

test('a paid hold outlasts a short outage of the gateway', async ({ clinic }) => {
  const { patient, visit, gateway } = await paidInSilence(clinic);
  gateway.setFaults({ api: 'down' });
  await clinic.pass(HOLD_MS);
  await clinic.pass(5 * MINUTE_MS);

  gateway.setFaults({ api: 'up' });
  await clinic.pass(5 * MINUTE_MS);
  expect(await reread(patient, visit)).toMatchObject({ status: 'scheduled' });
});

test('in a long outage the hold ends, and its money goes back once the gateway answers', async ({
  clinic,
}) => {
  const { patient, visit, gateway } = await paidInSilence(clinic);
  gateway.setFaults({ api: 'down' });
  await clinic.pass(HOLD_MS);
  await clinic.pass(15 * MINUTE_MS - 1);
  expect(await reread(patient, visit)).toMatchObject({ status: 'pending_payment' });
  await clinic.pass(1);
  expect(await reread(patient, visit)).toMatchObject({ status: 'cancelled', refund: null });

  gateway.setFaults({ api: 'up' });
  await clinic.pass(15 * MINUTE_MS);
  expect(await reread(patient, visit)).toMatchObject({ status: 'cancelled', refund: 'done' });
  expect(keptOre(clinic)).toEqual([0]);
});

test('a payment that is found only after the visit was missed goes back', async ({ clinic }) => {
  const { patient, visit } = await paidInSilence(clinic, clinic.clock.in(5 * MINUTE_MS));
  await clinic.pass(20 * MINUTE_MS);

  expect(await reread(patient, visit)).toMatchObject({ status: 'cancelled', refund: 'done' });
});

test('200 patients who race for one slot over two servers leave one visit and one charge', async ({
  clinic,
}) => {
  const { slot } = await scene(clinic);
  const servers = [clinic.server, await clinic.addServer()];
  const patients = await Promise.all(Array.from({ length: 200 }, () => clinic.patient()));

  const outcomes = await Promise.all(
    patients.map(async (patient, index) => {
      const client = patient.via(servers[index % 2]);
      const reply = await (await client.send('POST /visits', bookingRequest(slot))).json();
      return reply.code ?? (await clinic.pay(patient, reply)).status;
    }),
  );
  await clinic.settle();

  expect(outcomes.toSorted()).toEqual(['scheduled', ...Array(199).fill('slot_taken')]);
  expect(await rowsOf(clinic, 'visits')).toMatchObject([
    { patient_id: patients[outcomes.indexOf('scheduled')].id },
  ]);
  expect(await rowsOf(clinic, 'charges')).toMatchObject([{ status: 'paid' }]);
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
  expect(mailSubjects(clinic)).toHaveLength(1);
});
