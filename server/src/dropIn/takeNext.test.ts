import { MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { REASON } from '../../../test/support/clinic';
import { test } from '../../../test/support/clinicTest';
import { endDuty, placeOf, specialistOnDuty, visitOf, waitingPatient } from '../../../test/support/dropIn';
import { startCall } from '../../../test/support/visits';

const TAKE_NEXT = 'POST /drop-in/take-next';

async function startBookedCall(clinic, patient, specialist) {
  const visit = await clinic.book(patient, specialist, clinic.clock.in(MINUTE_MS));
  await startCall(patient, specialist, visit);
}

test('the first patient is called, and the second moves up', async ({ clinic }) => {
  const specialist = await specialistOnDuty(clinic);
  const [first, second] = [await waitingPatient(clinic), await waitingPatient(clinic)];
  const [firstSocket, secondSocket] = [await first.socket(), await second.socket()];
  const record = { params: first.visit };
  expect(await specialist.refusal('GET /visits/:id/record', record)).toBe('not_found');

  expect(await specialist.call(TAKE_NEXT)).toMatchObject({
    id: first.visit.id,
    status: 'in_call',
    specialist: { id: specialist.id },
    scheduledAt: clinic.clock.now().toISOString(),
  });

  expect(await firstSocket.next('queue.called')).toMatchObject({ visitId: first.visit.id });
  expect(await firstSocket.next('call.incoming')).toMatchObject({ visitId: first.visit.id });
  expect(await secondSocket.next('queue.position')).toMatchObject({ position: 1, waitMinutes: 15 });
  expect(await placeOf(first)).toBeNull();
  expect(await specialist.call('GET /visits/:id/record', record)).toMatchObject({ reason: REASON });
});

test('specialists who take next at once get the first patients, one each', async ({ clinic }) => {
  const servers = [clinic.server, await clinic.addServer()];
  const specialists = await Promise.all(
    [0, 1, 0, 1].map(async (at) => (await specialistOnDuty(clinic)).via(servers[at])),
  );
  const waiting = [];
  while (waiting.length < 5) waiting.push((await waitingPatient(clinic)).visit.id);

  const taken = await Promise.all(specialists.map((specialist) => specialist.call(TAKE_NEXT)));

  expect(new Set(taken.map(({ id }) => id))).toEqual(new Set(waiting.slice(0, 4)));
  expect(await specialists[0].call('GET /drop-in/queue')).toMatchObject([
    { visitId: waiting[4], position: 1 },
  ]);
});

test('sent twice, it takes one patient', async ({ clinic }) => {
  const specialist = await specialistOnDuty(clinic);
  const [first, second] = [await waitingPatient(clinic), await waitingPatient(clinic)];

  const taken = await Promise.all([specialist.call(TAKE_NEXT), specialist.call(TAKE_NEXT)]);

  expect(taken.map(({ id }) => id)).toEqual([first.visit.id, first.visit.id]);
  expect(await placeOf(second)).toMatchObject({ position: 1 });
});

test('a patient who leaves just as they are taken is either refunded or called', async ({ clinic }) => {
  for (let round = 0; round < 6; round++) {
    const specialist = await specialistOnDuty(clinic);
    const patient = await waitingPatient(clinic);

    const taking = specialist.send(TAKE_NEXT);
    // Each round gives the specialist a longer head start.
    for (let step = 0; step < round; step++) await patient.call('GET /drop-in');
    const leaving = patient.send('POST /visits/:id/cancel', { params: patient.visit, body: {} });
    const [taken, left] = await Promise.all([taking, leaving]);
    await clinic.settle();

    expect([taken.status, left.status].sort()).toEqual([200, 409]);
    expect(await visitOf(patient)).toMatchObject(
      left.ok
        ? { status: 'cancelled', specialist: null, refund: 'done' }
        : { status: 'in_call', refund: null },
    );
  }
});

test('it is refused with nobody waiting, off duty, and during a call', async ({ clinic }) => {
  const [busy, offDuty] = [await specialistOnDuty(clinic), await clinic.specialist()];
  expect(await busy.refusal(TAKE_NEXT)).toBe('queue_empty');

  const patient = await waitingPatient(clinic);
  await startBookedCall(clinic, await clinic.patient(), busy);

  expect(await offDuty.refusal(TAKE_NEXT)).toBe('not_on_duty');
  expect(await busy.refusal(TAKE_NEXT)).toBe('specialist_busy');
  expect(await visitOf(patient)).toEqual(patient.visit);
  expect(await placeOf(patient)).toMatchObject({ position: 1 });
});

test('a patient in a booked call is passed over, and keeps their place', async ({ clinic }) => {
  const specialist = await specialistOnDuty(clinic);
  const [first, second] = [await waitingPatient(clinic), await waitingPatient(clinic)];
  await startBookedCall(clinic, first, await clinic.specialist());

  expect(await specialist.call(TAKE_NEXT)).toMatchObject({ id: second.visit.id });
  expect(await placeOf(first)).toMatchObject({ position: 1 });
});

test('a patient who never answers can be marked a no-show 15 minutes after being taken', async ({
  clinic,
}) => {
  const [specialist, coordinator] = [await specialistOnDuty(clinic), await clinic.coordinator()];
  const { visit } = await waitingPatient(clinic);
  await clinic.pass(30 * MINUTE_MS);
  await specialist.call(TAKE_NEXT);
  await endDuty(specialist);

  await clinic.pass(15 * MINUTE_MS - 1);
  expect(await coordinator.refusal('POST /visits/:id/no-show', { params: visit })).toBe('not_a_no_show');
  await clinic.pass(1);
  expect(await coordinator.call('POST /visits/:id/no-show', { params: visit })).toMatchObject({
    status: 'no_show',
  });
});
