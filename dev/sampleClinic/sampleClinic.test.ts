import { canJoin, DAY_MS, HOUR_MS, MINUTE_MS } from '@hemstund/contract';
import { eq, gt, max } from 'drizzle-orm';
import { expect } from 'vitest';
import { cancel, listVisits, reread, startCall } from '../../test/support/visits';
import { prepareSampleClinic, resetSampleClinic } from '.';
import { users } from '../../server/src/db/schema/people';
import { slots, visits } from '../../server/src/db/schema/visits';
import { test } from '../../test/support/clinicTest';
import { startStandIns } from '../standIns';
import { TEST_LOGINS } from '../testLogins';
import { restoreGatewayBooks } from './payments';

const start = ({ db, clock }) => prepareSampleClinic(db, clock.now());

async function signedIn({ db, newSession }, { personalNumber }) {
  const [user] = await db.select().from(users).where(eq(users.personalNumber, personalNumber));
  return user && { ...user, ...(await newSession(user)) };
}

async function joinableVisits(clinic) {
  const patient = await signedIn(clinic, TEST_LOGINS.patient);
  const upcoming = await listVisits(patient, 'upcoming');
  return upcoming.filter((visit) => canJoin(visit, clinic.clock.now()));
}

async function call(clinic, visit) {
  const patient = await signedIn(clinic, TEST_LOGINS.patient);
  await startCall(patient, await signedIn(clinic, TEST_LOGINS.specialist), visit);
}

test('every start leaves a visit that can be joined, however the last one ended', async ({ clinic }) => {
  const rounds = [
    { waitMs: 0 },
    { status: 'completed', waitMs: 0 },
    { status: 'completed', waitMs: MINUTE_MS },
    { status: 'no_show', waitMs: 7 * MINUTE_MS },
    { waitMs: 26 * MINUTE_MS },
    { status: 'late_cancelled', waitMs: 14 * HOUR_MS + 20 * MINUTE_MS },
    { waitMs: 54 * DAY_MS },
    { waitMs: 0 },
  ];

  for (const { status, waitMs } of rounds) {
    await start(clinic);
    const [visit, ...others] = await joinableVisits(clinic);
    expect(others).toEqual([]);
    await call(clinic, visit);
    if (status) await clinic.db.update(visits).set({ status }).where(eq(visits.id, visit.id));
    clinic.clock.advance(waitMs);
  }
});

test('a later start keeps bookings and edits, and tops the slots up to two weeks', async ({ clinic }) => {
  const { db, clock } = clinic;
  await start(clinic);
  expect(await signedIn(clinic, TEST_LOGINS.newPatient)).toBeUndefined();

  const patient = await signedIn(clinic, TEST_LOGINS.patient);
  const specialist = await signedIn(clinic, TEST_LOGINS.specialist);
  const booked = await clinic.book(patient, specialist, clock.in(3 * DAY_MS - HOUR_MS));
  const [removed] = await db
    .select()
    .from(slots)
    .where(gt(slots.start, clock.in(5 * DAY_MS)))
    .limit(1);
  await db.delete(slots).where(eq(slots.start, removed.start));

  clock.advance(3 * DAY_MS - HOUR_MS - 20 * MINUTE_MS);
  await start(clinic);

  expect(await joinableVisits(clinic)).toHaveLength(1);
  expect(await db.select().from(visits).where(eq(visits.id, booked.id))).toMatchObject([
    { status: 'scheduled' },
  ]);
  expect(await db.$count(slots, eq(slots.start, removed.start))).toBe(0);
  const lastSlots = await db
    .select({ start: max(slots.start) })
    .from(slots)
    .groupBy(slots.specialistId);
  expect(lastSlots.filter((slot) => slot.start > clock.in(14 * DAY_MS))).toHaveLength(6);
});

test('a reset signs everyone out and forgets what they did', async ({ clinic }) => {
  await start(clinic);
  const newcomer = await clinic.patient({ personalNumber: TEST_LOGINS.newPatient.personalNumber });
  await clinic.book(newcomer, await clinic.specialist());

  await resetSampleClinic(clinic.db, clinic.clock.now());

  expect(await newcomer.refusal('GET /me')).toBe('session_expired');
  expect(await signedIn(clinic, TEST_LOGINS.newPatient)).toBeUndefined();
  expect(await clinic.db.$count(visits)).toBe(1);
  expect(await joinableVisits(clinic)).toHaveLength(1);
});

test("another clinic's database gets no test logins", async ({ clinic }) => {
  await clinic.patient();
  await expect(start(clinic)).rejects.toThrow('another clinic');
  expect(await clinic.db.$count(users)).toBe(1);
});

test('a visit paid before a restart can be refunded after it', async ({ clinic, onTestFinished }) => {
  const patient = await clinic.patient();
  const { id } = await clinic.book(patient, await clinic.specialist());

  const restarted = await startStandIns({ clock: clinic.clock });
  onTestFinished(restarted.close);
  Object.assign(clinic.server.context, restarted.clients);
  await restoreGatewayBooks(restarted.gateway, clinic.server.context);

  await cancel(patient, { id });
  await clinic.settle();
  expect(await reread(patient, { id })).toMatchObject({ refund: 'done' });
});
