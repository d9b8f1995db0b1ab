import { HOUR_MS, MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { sessions } from '../db/schema/people';

const signIn = async (clinic) => clinic.newSession(await clinic.patient());

const isSignedIn = async (person) =>
  (await person.send('POST /auth/activity', { body: { idleMs: 3 * HOUR_MS, attending: false } })).ok;

test('a session ends after 30 idle minutes, and its socket on another server is closed', async ({
  clinic,
}) => {
  const patient = await signIn(clinic);
  const socket = await patient.via(await clinic.addServer()).socket();

  await clinic.pass(30 * MINUTE_MS - 1);
  socket.send({ type: 'ping' });
  await socket.next('pong');
  await patient.call('GET /clinic');
  expect(await isSignedIn(patient)).toBe(true);

  clinic.clock.advance(1);
  expect(await patient.refusal('POST /auth/sign-out')).toBe('session_expired');
  await clinic.settle();
  expect(await socket.next('session.ended')).toMatchObject({ code: 'session_expired' });
  await socket.closed;
});

test('a touch counts from when it happened, not from when it was reported', async ({ clinic }) => {
  const patient = await signIn(clinic);
  await clinic.pass(20 * MINUTE_MS);
  await patient.call('POST /auth/activity', { body: { idleMs: 5 * MINUTE_MS, attending: false } });

  await clinic.pass(25 * MINUTE_MS - 1);
  expect(await isSignedIn(patient)).toBe(true);
  await clinic.pass(1);
  expect(await isSignedIn(patient)).toBe(false);
});

test('attending is activity for two hours after the last touch, and no longer', async ({ clinic }) => {
  const patient = await signIn(clinic);
  for (let minutes = 20; minutes <= 140; minutes += 20) {
    await clinic.pass(20 * MINUTE_MS);
    await patient.call('POST /auth/activity', { body: { idleMs: minutes * MINUTE_MS, attending: true } });
  }

  await clinic.pass(10 * MINUTE_MS - 1);
  expect(await isSignedIn(patient)).toBe(true);
  await clinic.pass(1);
  expect(await isSignedIn(patient)).toBe(false);
});

test('signing out ends that session alone', async ({ clinic }) => {
  const laptop = await clinic.patient();
  const phone = await clinic.newSession(laptop);
  const socket = await phone.socket();

  await phone.call('POST /auth/sign-out');

  expect(await socket.next('session.ended')).toMatchObject({ code: 'not_signed_in' });
  expect([await isSignedIn(phone), await isSignedIn(laptop)]).toEqual([false, true]);
});

test('the database never holds a token', async ({ clinic }) => {
  const { token } = await signIn(clinic);
  expect(JSON.stringify(await clinic.db.select().from(sessions))).not.toContain(token);
});
