import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { openSocket } from '../../../test/support/client';
import { test } from '../../../test/support/clinicTest';
import { transaction } from '../db/database';
import { publish } from './publish';

const hint = (visitId) => ({ type: 'visit.changed', visitId });

test('an event reaches its audience once, on any server, and nobody else', async ({ clinic }) => {
  const [coordinator, patient] = [await clinic.coordinator(), await clinic.patient()];
  const [audience, bystander] = [
    await coordinator.via(await clinic.addServer()).socket(),
    await patient.socket(),
  ];

  await publish(clinic.db, [`user:${coordinator.id}`, 'role:coordinator'], hint('first'));
  await publish(clinic.db, ['role:coordinator', 'role:patient'], hint('second'));

  expect([await audience.next('visit.changed'), await audience.next('visit.changed')]).toEqual([
    hint('first'),
    hint('second'),
  ]);
  expect(await bystander.next('visit.changed')).toEqual(hint('second'));
});

test("events far above NOTIFY's limit arrive whole, also when sent at once", async ({ clinic }) => {
  const socket = await (await clinic.patient()).socket();
  const events = ['å', '😀', 'x', 'y', 'z'].map((letter) => hint(letter.repeat(30_000)));

  await Promise.all(events.map((event) => publish(clinic.db, ['role:patient'], event)));

  const received = await Promise.all(events.map(() => socket.next('visit.changed')));
  expect(new Set(received)).toEqual(new Set(events));
});

test('a transaction that rolls back publishes nothing', async ({ clinic }) => {
  const socket = await (await clinic.patient()).socket();
  const undone = transaction(clinic.db, async (tx) => {
    await publish(tx, ['role:patient'], hint('undone'));
    throw new Error('changed its mind');
  });
  await expect(undone).rejects.toThrow('changed its mind');

  await publish(clinic.db, ['role:patient'], hint('done'));
  expect(await socket.next('visit.changed')).toEqual(hint('done'));
});

test('after losing its database connections the server makes apps reconnect, and events flow again', async ({
  clinic,
}) => {
  const patient = await clinic.patient();
  const before = await patient.socket();

  await clinic.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
  );
  await before.closed;

  const after = await patient.socket();
  await publish(clinic.db, ['role:patient'], hint('healed'));
  expect(await after.next('visit.changed')).toEqual(hint('healed'));
  expect(await clinic.nobody.call('GET /ready')).toEqual({ ok: true });
});

test('a socket must open with a valid token', async ({ clinic }) => {
  for (const [message, code] of [
    [{ type: 'ping' }, 'not_signed_in'],
    [{ type: 'hello', token: 'unknown' }, 'session_expired'],
  ]) {
    const socket = await openSocket(clinic.url);
    socket.send(message);
    await socket.closed;
    expect(socket.unread).toEqual([{ type: 'session.ended', code }]);
  }
});

test('a malformed message is refused, and one too large or too many closes the socket', async ({
  clinic,
}) => {
  const patient = await clinic.patient();
  const [socket, flooding] = [await patient.socket(), await patient.socket()];

  socket.raw.send('not json');
  expect(await socket.next('refused')).toMatchObject({ code: 'invalid_input' });
  socket.raw.send('x'.repeat(64 * 1024 + 1));
  expect(await socket.closed).toBe(1009);

  for (let count = 0; count < 1001; count++) flooding.send({ type: 'ping' });
  expect(await flooding.closed).toBe(1008);
});
