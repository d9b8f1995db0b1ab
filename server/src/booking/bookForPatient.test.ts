import { DAY_MS, MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { rowsOf } from '../../../test/support/database';
import { expectRefusal } from '../../../test/support/refusals';
import {
  bookFor,
  closeWithNote,
  hold,
  keptOre,
  mailSubjects,
  PRICE_ORE,
  scene,
  startCall,
} from '../../../test/support/visits';
import { agreements } from '../db/schema/agreements';

test('a staff booking is scheduled at once, once, and the patient pays afterwards', async ({ clinic }) => {
  const { patient, coordinator, slot } = await scene(clinic);
  const [visit, twin] = await Promise.all([1, 2].map(() => bookFor(coordinator, patient, slot)));
  await clinic.pass(DAY_MS);

  expect(visit).toMatchObject({ status: 'scheduled', charge: { status: 'pending', partner: null } });
  expect(twin).toEqual(visit);
  expect(await clinic.pay(patient, visit)).toMatchObject({ status: 'scheduled', charge: { status: 'paid' } });
  await clinic.settle();
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
  expect(mailSubjects(clinic)).toEqual(['We have booked a video visit for you']);
});

test("the patient's saved agreement is billed only while it is in force", async ({ clinic }) => {
  const { coordinator, specialist, slot } = await scene(clinic);
  const { code, partner } = await clinic.agreement();
  const patient = await clinic.patient({ agreementCode: code });
  expect((await bookFor(coordinator, patient, slot)).charge).toMatchObject({ partner });

  await clinic.db.update(agreements).set({ revokedAt: clinic.clock.now() });
  const next = await clinic.slot(specialist, clinic.clock.in(5 * DAY_MS));
  expect((await bookFor(coordinator, patient, next)).charge).toMatchObject({ partner: null });
});

test('staff can book only a patient with a profile, and only a free slot', async ({ clinic }) => {
  const { patient, coordinator, specialist, slot } = await scene(clinic);
  const refuses = (code, params) =>
    expectRefusal(clinic, code, coordinator, 'POST /patients/:id/visits', {
      params,
      body: { slotId: slot.id, kind: 'follow_up' },
    });

  await refuses('profile_missing', await clinic.patient({ email: null }));
  await refuses('not_found', specialist);
  await hold(await clinic.patient(), slot);
  await refuses('slot_taken', patient);
});

test('an unpaid visit is held and closed, and booking its follow-up closes the task', async ({ clinic }) => {
  const { patient, coordinator, specialist, slot } = await scene(clinic, clinic.clock.in(MINUTE_MS));
  const visit = await bookFor(coordinator, patient, slot);
  await startCall(patient, specialist, visit);
  await closeWithNote(specialist, visit, { followUpRequested: true });
  expect(await clinic.pay(patient, visit)).toMatchObject({ status: 'completed', charge: { status: 'paid' } });

  const [task] = await rowsOf(clinic, 'tasks');
  const followUp = async (person, days) =>
    bookFor(coordinator, person, await clinic.slot(specialist, clinic.clock.in(days * DAY_MS)), {
      kind: 'follow_up',
      taskId: task.id,
    });

  await followUp(await clinic.patient(), 7);
  expect(await rowsOf(clinic, 'tasks')).toMatchObject([{ kind: 'follow_up', done_at: null }]);
  expect(await followUp(patient, 8)).toMatchObject({ kind: 'follow_up', status: 'scheduled' });
  expect(await rowsOf(clinic, 'tasks')).toMatchObject([{ done_at: clinic.clock.now() }]);
});
