import { randomUUID } from 'node:crypto';
import { MINUTE_MS, PAGE_SIZE } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { bothPages, idsOf } from '../../../test/support/lists';
import { draft, threadRequest, startThread, SUBJECT, write } from '../../../test/support/threads';
import { messages, threads } from '../db/schema/messages';
import { healthDataReads } from '../db/schema/people';

const unreadOf = async (person) => (await person.call('GET /threads/unread')).unread;
const markRead = (person, { threadId, id }) =>
  person.call('POST /threads/:id/read', { params: { id: threadId }, body: { lastSeenId: id } });

test('a patient and a coordinator on different servers hold a thread, live', async ({ clinic }) => {
  const patient = await clinic.patient();
  const coordinator = (await clinic.coordinator()).via(await clinic.addServer());
  const inbox = await coordinator.socket();

  const { threadId } = await startThread(patient, { body: '  <b>Is this</b> normal?\r\n' });
  expect(await inbox.next('thread.changed')).toEqual({ type: 'thread.changed', threadId });
  expect((await coordinator.call('GET /threads')).items).toMatchObject([
    { id: threadId, subject: SUBJECT, unread: 1, patient: { name: 'Alva Berg' } },
  ]);

  const phone = await patient.socket();
  await write(coordinator, threadId, 'Yes, quite.');
  await phone.next('thread.changed');
  expect((await patient.call('GET /threads/:id/messages', { params: { id: threadId } })).items).toMatchObject(
    [
      { body: 'Yes, quite.', sender: { name: 'Nils Dahl' } },
      { body: '<b>Is this</b> normal?', sender: { name: 'Alva Berg' } },
    ],
  );
});

test('each side counts its own unread messages, and one that was not seen stays unread', async ({
  clinic,
}) => {
  const [patient, coordinator] = [await clinic.patient(), await clinic.coordinator()];
  const first = await startThread(patient);
  const second = await write(patient, first.threadId, 'And it is spreading.');
  const reply = await write(coordinator, first.threadId, 'We will look at it.');
  expect([await unreadOf(patient), await unreadOf(coordinator)]).toEqual([1, 2]);
  expect(await unreadOf(await clinic.patient())).toBe(0);

  await markRead(coordinator, first);
  expect([await unreadOf(patient), await unreadOf(coordinator)]).toEqual([1, 1]);

  await markRead(coordinator, second);
  await markRead(coordinator, first);
  await markRead(patient, reply);
  expect([await unreadOf(patient), await unreadOf(coordinator)]).toEqual([0, 0]);
});

test('a thread or a message that is sent several times at once arrives once', async ({ clinic }) => {
  const patient = await clinic.patient();
  const thrice = (key, input) => Promise.all([1, 2, 3].map(() => patient.call(key, input)));

  const [first, ...repeats] = await thrice('POST /threads', threadRequest());
  await thrice('POST /threads/:id/messages', { params: { id: first.threadId }, body: draft() });

  expect(repeats).toEqual([first, first]);
  expect([await clinic.db.$count(threads), await clinic.db.$count(messages)]).toEqual([1, 2]);
  expect(await unreadOf(await clinic.coordinator())).toBe(2);
});

test('an id that another message has is refused, and reveals nothing of it', async ({ clinic }) => {
  const [patient, other] = [await clinic.patient(), await clinic.patient()];
  const { id, threadId } = await startThread(patient);
  const reworded = { params: { id: threadId }, body: { id, body: 'Other words.' } };

  expect(await other.refusal('POST /threads', threadRequest({ id }))).toBe('invalid_input');
  expect(await patient.refusal('POST /threads/:id/messages', reworded)).toBe('invalid_input');
  expect([await clinic.db.$count(threads), await clinic.db.$count(messages)]).toEqual([1, 1]);
});

test('messages keep their order across pages, also when the clock stands still or goes back', async ({
  clinic,
}) => {
  const patient = await clinic.patient();
  const bodies = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `Message ${index}`);
  const { threadId } = await startThread(patient, { body: bodies[0] });
  clinic.clock.advance(-MINUTE_MS);
  for (const body of bodies.slice(1)) await write(patient, threadId, body);

  const listed = await bothPages(patient, 'GET /threads/:id/messages', { params: { id: threadId } });
  expect(listed.map(({ body }) => body)).toEqual(bodies.toReversed());
});

test('the inbox is paged, with the latest message first', async ({ clinic }) => {
  const patient = await clinic.patient();
  const oldest = await startThread(patient);
  clinic.clock.advance(MINUTE_MS);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => startThread(patient)));
  clinic.clock.advance(MINUTE_MS);
  await write(patient, oldest.threadId, 'Any news?');

  const ids = idsOf(await bothPages(await clinic.coordinator(), 'GET /threads'));
  expect([ids[0], new Set(ids).size]).toEqual([oldest.threadId, PAGE_SIZE + 1]);
});

test('only the patient and coordinators reach a thread, and staff reads are logged', async ({ clinic }) => {
  const [patient, other] = [await clinic.patient(), await clinic.patient()];
  const [coordinator, specialist] = [await clinic.coordinator(), await clinic.specialist()];
  const { id, threadId } = await startThread(patient);
  const params = { id: threadId };

  for (const [key, input] of Object.entries({
    'GET /threads/:id': { params },
    'GET /threads/:id/messages': { params },
    'POST /threads/:id/messages': { params, body: draft() },
    'POST /threads/:id/read': { params, body: { lastSeenId: id } },
    'POST /threads': threadRequest({}, params),
  })) {
    expect([await other.refusal(key, input), await specialist.refusal(key, input)]).toEqual([
      'not_found',
      'forbidden',
    ]);
  }
  expect((await other.call('GET /threads')).items).toEqual([]);
  expect(await clinic.db.$count(messages)).toBe(1);

  await patient.call('GET /threads/:id/messages', { params });
  await coordinator.call('GET /threads/:id/messages', { params });
  await coordinator.call('GET /threads');
  const read = { readerId: coordinator.id, patientId: patient.id, kind: 'thread', subjectId: threadId };
  expect(await clinic.db.select().from(healthDataReads)).toMatchObject([read, read]);
});

test('a message holds 2000 characters, an emoji counting as one, and is not empty', async ({ clinic }) => {
  const patient = await clinic.patient();
  for (const input of [
    threadRequest({ body: 'a'.repeat(2001) }),
    threadRequest({ body: ' \n' }),
    threadRequest({}, { subject: ' ' }),
  ]) {
    expect(await patient.refusal('POST /threads', input)).toBe('invalid_input');
  }
  expect(
    await patient.refusal('POST /threads/:id/messages', { params: { id: randomUUID() }, body: draft() }),
  ).toBe('not_found');
  expect(await clinic.db.$count(threads)).toBe(0);

  const body = '🤒'.repeat(2000);
  expect(await startThread(patient, { body })).toMatchObject({ body });
});
