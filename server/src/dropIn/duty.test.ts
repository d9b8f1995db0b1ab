import { MINUTE_MS } from '@hemstund/contract';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import {
  dropInRequest,
  endDuty,
  placeOf,
  specialistOnDuty,
  visitOf,
  waitingPatient,
} from '../../../test/support/dropIn';
import { keptOre, openPage } from '../../../test/support/visits';
import { queueEntries } from '../db/schema/dropIn';
import { specialists, users } from '../db/schema/people';

const TURN_OFF = { body: { active: false } };

async function expectRefundedAsClosed(clinic, patient) {
  await clinic.settle();
  expect(await visitOf(patient)).toMatchObject({
    cancelCause: 'drop_in_closed',
    charge: null,
    refund: 'done',
  });
  expect(await placeOf(patient)).toBeNull();
  expect(keptOre(clinic)).toEqual([0]);
}

test('the last one on duty is warned, and then those waiting are told and refunded', async ({ clinic }) => {
  const specialist = await specialistOnDuty(clinic);
  const patient = await waitingPatient(clinic);
  const socket = await patient.socket();

  expect(await specialist.refusal('PUT /drop-in/duty', TURN_OFF)).toBe('patients_waiting');
  expect(await specialist.call('GET /drop-in/duty')).toEqual({ active: true });
  expect(await placeOf(patient)).toMatchObject({ position: 1 });

  expect(await endDuty(specialist, { refundWaiting: true })).toEqual({ active: false });
  expect(await socket.next('visit.changed')).toMatchObject({ visitId: patient.visit.id });
  await expectRefundedAsClosed(clinic, patient);
});

test('the estimate follows colleagues who come and go', async ({ clinic }) => {
  await specialistOnDuty(clinic);
  const socket = await (await waitingPatient(clinic)).socket();

  const colleague = await specialistOnDuty(clinic);
  expect(await socket.next('queue.position')).toMatchObject({ position: 1, waitMinutes: 8 });
  await endDuty(colleague);
  expect(await socket.next('queue.position')).toMatchObject({ position: 1, waitMinutes: 15 });
});

test('of the last two who leave at once, one is warned', async ({ clinic }) => {
  const both = [await specialistOnDuty(clinic), await specialistOnDuty(clinic)];
  const patient = await waitingPatient(clinic);

  const replies = await Promise.all(both.map((specialist) => specialist.send('PUT /drop-in/duty', TURN_OFF)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await placeOf(patient)).toEqual({ position: 1, waitMinutes: 15 });
});

test('duty outlasts one session, and ends with the last', async ({ clinic }) => {
  const specialist = await specialistOnDuty(clinic);
  await clinic.newSession(specialist);
  const patient = await waitingPatient(clinic);

  await specialist.call('POST /auth/sign-out');
  await clinic.pass(30 * MINUTE_MS - 1);
  expect(await placeOf(patient)).toMatchObject({ position: 1 });

  await clinic.pass(1);
  expect(await patient.call('GET /drop-in')).toEqual([]);
  await expectRefundedAsClosed(clinic, patient);
});

test('duty ends when the specialist is deactivated', async ({ clinic }) => {
  const specialist = await specialistOnDuty(clinic);
  const patient = await waitingPatient(clinic);

  await clinic.db.update(users).set({ deactivatedAt: clinic.clock.now() }).where(eq(users.id, specialist.id));

  await expectRefundedAsClosed(clinic, patient);
});

test('those left waiting by a server that died while closing are refunded', async ({ clinic }) => {
  await specialistOnDuty(clinic);
  const patient = await waitingPatient(clinic);

  await clinic.db.update(specialists).set({ dropInActive: false });

  await expectRefundedAsClosed(clinic, patient);
});

test('a payment that lands after closing is refunded', async ({ clinic }) => {
  const specialist = await specialistOnDuty(clinic);
  const patient = await clinic.patient();
  const visit = await patient.call('POST /drop-in/visits', dropInRequest());
  const pageUrl = await openPage(patient, visit);

  await endDuty(specialist);
  await clinic.standIns.gateway.pay(pageUrl);

  await expectRefundedAsClosed(clinic, { ...patient, visit });
  expect(await clinic.db.$count(queueEntries)).toBe(0);
});
