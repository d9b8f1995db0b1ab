import { MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { answeredCall, readyVisit, roomDevice } from '../../../test/support/meeting';
import { closeWithNote } from '../../../test/support/visits';
import { roomSeats } from '../db/schema/calls';

const RING_MS = 45_000;

test('a waiting patient is told of the call, and answers by entering again', async ({ clinic }) => {
  const { id, patient, call, read } = await readyVisit(clinic);
  const phone = await roomDevice(patient, id);
  expect(await phone.enter()).toMatchObject({ calling: false, otherPresent: false });

  const [first, second] = await Promise.all([call(), call()]);
  expect(first).toMatchObject({ status: 'in_call', answeredAt: null });
  expect(second).toEqual(first);
  expect(await phone.next('room.state')).toMatchObject({ calling: true });

  await phone.enter({ resume: true });
  expect(phone.unread.filter(({ type }) => type === 'call.incoming')).toHaveLength(1);
  await clinic.pass(RING_MS);
  expect(await read()).toMatchObject({
    status: 'in_call',
    answeredAt: clinic.clock.in(-RING_MS).toISOString(),
  });
});

test('a call that nobody answers returns the visit to ready, until the patient comes back', async ({
  clinic,
}) => {
  const { id, patient, specialist, call, read, presence } = await readyVisit(clinic);
  const sleepingPhone = await roomDevice(patient, id);
  await sleepingPhone.enter();
  const laptop = await roomDevice(specialist, id);
  await call();

  await clinic.pass(RING_MS - 1);
  expect(await read()).toMatchObject({ status: 'in_call' });
  await clinic.pass(1);
  expect(await read()).toMatchObject({ status: 'ready', missedCallAt: clinic.clock.now().toISOString() });
  expect(await laptop.next('call.ended')).toMatchObject({ cause: 'unanswered' });
  expect(await presence()).toMatchObject({ patientPresent: false });

  await (await roomDevice(patient, id, sleepingPhone.seatKey)).enter({ resume: true });
  expect(await read()).toMatchObject({ status: 'ready', missedCallAt: null });
});

test('a call that the specialist takes back is not held against the patient', async ({ clinic }) => {
  const { id, patient, specialist, call, read } = await readyVisit(clinic);
  const [phone, laptop] = [await patient.socket(), await roomDevice(specialist, id)];
  await call();
  await laptop.enter();
  laptop.say('room.leave');

  expect(await phone.next('call.ended')).toMatchObject({ cause: 'hung_up' });
  await clinic.pass(RING_MS);
  expect(await read()).toMatchObject({ status: 'ready', missedCallAt: null });
});

test('only the assigned specialist calls, only a ready patient, and one at a time', async ({ clinic }) => {
  const { specialist, byId, call, read } = await readyVisit(clinic);
  const next = await clinic.patient();
  const { id } = await clinic.book(next, specialist, clinic.clock.in(25 * MINUTE_MS));
  const nextById = { params: { id } };

  expect(await (await clinic.specialist()).refusal('POST /visits/:id/call', byId)).toBe('not_found');
  expect(await read()).toMatchObject({ status: 'ready' });
  expect(await specialist.refusal('POST /visits/:id/call', nextById)).toBe('visit_changed');

  await clinic.pass(20 * MINUTE_MS);
  await next.call('POST /visits/:id/ready', nextById);
  await call();
  expect(await specialist.refusal('POST /visits/:id/call', nextById)).toBe('specialist_busy');
  expect(await next.call('GET /visits/:id', nextById)).toMatchObject({ status: 'ready' });
  expect(await next.call('GET /visits/:id/presence', nextById)).toMatchObject({ specialistBusy: true });
  expect(await next.refusal('GET /visits/:id/presence', byId)).toBe('not_found');
});

test.for([
  ['patient', 'specialist', 'laptop'],
  ['specialist', 'patient', 'phone'],
])(
  'hanging up completes nothing, and a %s who returns rings the %s',
  async ([caller, called, device], { clinic }) => {
    const visit = await answeredCall(clinic);
    visit.phone.say('room.leave');
    expect(await visit.laptop.next('call.ended')).toMatchObject({ cause: 'hung_up' });

    const returning = await roomDevice(visit[caller], visit.id);
    expect(await returning.enter()).toMatchObject({ calling: true, otherPresent: false });
    await visit[device].next('call.incoming');
    await (await roomDevice(visit[called], visit.id)).enter();

    await clinic.pass(RING_MS);
    expect(await visit.read()).toMatchObject({ status: 'in_call' });
    expect(await visit.presence()).toMatchObject({ patientPresent: true });
  },
);

test('an unanswered return leaves the visit open for its note, and is no missed call', async ({ clinic }) => {
  const { id, specialist, phone, laptop, read } = await answeredCall(clinic);
  phone.say('room.leave');
  await laptop.next('call.ended');
  await (await roomDevice(specialist, id)).enter();

  await clinic.pass(RING_MS);
  expect(await laptop.next('call.ended')).toMatchObject({ cause: 'unanswered' });
  expect(await read()).toMatchObject({ status: 'in_call', missedCallAt: null });
});

test('a device that was cut off learns of the hang-up or the close that it missed', async ({ clinic }) => {
  const { id, patient, specialist, phone, laptop } = await answeredCall(clinic);
  await phone.close();
  laptop.say('room.leave');
  await laptop.next('call.ended');

  const again = await roomDevice(patient, id, phone.seatKey);
  again.say('room.enter', { resume: true });
  expect(await again.next('call.ended')).toMatchObject({ cause: 'hung_up' });

  await closeWithNote(specialist, { id });
  expect(await again.next('call.ended')).toMatchObject({ cause: 'completed' });
  again.say('room.enter', { resume: false });
  expect(await again.next('call.ended')).toMatchObject({ cause: 'completed' });
  expect(await clinic.db.$count(roomSeats)).toBe(0);
});

test.for([
  { backAfterMinutes: 19, outcome: 'cancelled' },
  { backAfterMinutes: 20, outcome: 'late_cancelled' },
])(
  'back from a missed call and not called again, a patient is refunded only if back within 15 minutes of the start: $outcome',
  async ({ backAfterMinutes, outcome }, { clinic }) => {
    const { patient, byId, call } = await readyVisit(clinic);
    await call();
    await clinic.pass(backAfterMinutes * MINUTE_MS);
    await patient.call('POST /visits/:id/ready', byId);
    await clinic.pass(30 * MINUTE_MS);

    const cancelled = await patient.call('POST /visits/:id/cancel', {
      ...byId,
      body: { acceptLateFee: true },
    });
    expect(cancelled.status).toBe(outcome);
  },
);
