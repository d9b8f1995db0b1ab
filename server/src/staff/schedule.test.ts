import { DAY_MS, HOUR_MS, MINUTE_MS, PAGE_SIZE } from '@hemstund/contract';
import { expect } from 'vitest';
import { REASON } from '../../../test/support/clinic';
import { test } from '../../../test/support/clinicTest';
import { bothPages, idsOf } from '../../../test/support/lists';
import { bookFor, cancel, hold } from '../../../test/support/visits';
import { healthDataReads } from '../db/schema/people';

async function staffedClinic(clinic) {
  const [patient, specialist, coordinator] = [
    await clinic.patient(),
    await clinic.specialist(),
    await clinic.coordinator(),
  ];
  const myDay = (day) => specialist.call('GET /my-day', { query: { day } });
  const schedule = (day, cursor?) => coordinator.call('GET /schedule', { query: { day, cursor } });
  return {
    patient,
    specialist,
    coordinator,
    myDay,
    schedule,
    book: async (start) => bookFor(coordinator, patient, await clinic.slot(specialist, start)),
    cancel: (visit) => cancel(coordinator, visit, { forClinic: true }),
    async expectBothToList(day, visits) {
      expect(idsOf(await myDay(day))).toEqual(idsOf(visits));
      expect(idsOf((await schedule(day)).items)).toEqual(idsOf(visits));
    },
  };
}

test('My day has my own visits with their reasons, and the read is logged', async ({ clinic }) => {
  const { patient, specialist, myDay, schedule } = await staffedClinic(clinic);
  const mine = await clinic.book(patient, specialist, clinic.clock.in(HOUR_MS));
  const colleagues = await clinic.book(patient, await clinic.specialist(), clinic.clock.in(2 * HOUR_MS));

  const { items } = await schedule('2027-02-01');
  expect(idsOf(items)).toEqual([mine.id, colleagues.id]);
  expect(JSON.stringify(items)).not.toContain(REASON);

  expect(await myDay('2027-02-01')).toEqual([{ ...mine, reason: REASON }]);
  expect(await clinic.db.select().from(healthDataReads)).toMatchObject([
    { readerId: specialist.id, patientId: patient.id, kind: 'visit', subjectId: mine.id },
  ]);
});

test('a day runs from midnight to midnight in Stockholm, also when the clocks change', async ({ clinic }) => {
  const { book, expectBothToList } = await staffedClinic(clinic);
  await book('2027-03-27T23:40+01:00');
  const last = await book('2027-03-28T23:40+02:00');
  const first = await book('2027-03-28T00:00+01:00');
  await book('2027-03-29T00:00+02:00');

  await expectBothToList('2027-03-28', [first, last]);
});

test('cancelled visits are listed, but not holds that are unpaid, released or expired', async ({
  clinic,
}) => {
  const { patient, specialist, book, cancel, expectBothToList } = await staffedClinic(clinic);
  const cancelled = await cancel(await book(clinic.clock.in(HOUR_MS)));
  for (const hours of [2, 3]) {
    const slot = await clinic.slot(specialist, clinic.clock.in(hours * HOUR_MS));
    await hold(patient, slot);
  }

  await expectBothToList('2027-02-01', [cancelled]);
  await clinic.pass(11 * MINUTE_MS);
  await expectBothToList('2027-02-01', [cancelled]);
});

test("an unfinished visit from an earlier day stays first on today's lists until it is settled", async ({
  clinic,
}) => {
  const { book, cancel, expectBothToList } = await staffedClinic(clinic);
  const forgotten = await book(clinic.clock.in(HOUR_MS));
  const todays = await book(clinic.clock.in(9 * DAY_MS));
  await clinic.pass(9 * DAY_MS);

  await expectBothToList('2027-02-10', [forgotten, todays]);
  await expectBothToList('2027-02-11', []);
  await cancel(forgotten);
  await expectBothToList('2027-02-10', [todays]);
});

test('the schedule is paged, across the visits carried over and those of the day', async ({ clinic }) => {
  const { book, coordinator } = await staffedClinic(clinic);
  const booked = [];
  while (booked.length < PAGE_SIZE + 2)
    booked.push(await book(clinic.clock.in((booked.length + 1) * HOUR_MS)));
  clinic.clock.advance(DAY_MS);

  const listed = await bothPages(coordinator, 'GET /schedule', { query: { day: '2027-02-02' } });

  expect(idsOf(listed)).toEqual(idsOf(booked));
});
