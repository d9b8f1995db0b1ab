import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { idsOf } from '../../../test/support/lists';
import { expectRefusal } from '../../../test/support/refusals';
import { bookingRequest, hold, scene } from '../../../test/support/visits';

const weekOf = (patient, specialist, from = '2027-02-01') =>
  patient.call('GET /specialists/:id/slots', { params: specialist, query: { from } });
const specialistsOf = (patient, specialty) =>
  patient.call('GET /specialties/:specialty/specialists', { params: { specialty } });

test('specialties and specialists show their next free time, soonest first', async ({ clinic }) => {
  const { patient, specialist, slot } = await scene(clinic);
  const [fullyBooked, sooner] = [await clinic.specialist(), await clinic.specialist({ yearsExperience: 9 })];
  await clinic.specialist({ specialty: 'urology' });
  await clinic.book(patient, fullyBooked, clinic.clock.in(HOUR_MS));
  const first = await clinic.slot(sooner, clinic.clock.in(DAY_MS));
  await clinic.slot(sooner, clinic.clock.in(2 * DAY_MS));

  expect(await patient.call('GET /specialties')).toMatchObject([
    {
      specialty: 'dermatology',
      firstFree: { id: first.id, specialist: { id: sooner.id, name: 'Ingrid Holm' } },
    },
    { specialty: 'urology', firstFree: null },
  ]);
  expect(await specialistsOf(patient, 'dermatology')).toMatchObject([
    { id: sooner.id, yearsExperience: 9, firstFree: { id: first.id, start: first.start.toISOString() } },
    { id: specialist.id, firstFree: { id: slot.id } },
    { id: fullyBooked.id, firstFree: null },
  ]);
});

test.for([
  ['2027-03-22', '2027-03-22T00:00+01:00', '2027-03-29T00:00+02:00'],
  ['2027-10-25', '2027-10-25T00:00+02:00', '2027-11-01T00:00+01:00'],
])(
  "the week from %s runs between Stockholm's midnights as the clocks change",
  async ([from, ...edges], { clinic }) => {
    const { patient, specialist } = await scene(clinic);
    const starts = edges.flatMap((edge) => [Date.parse(edge) - 20 * MINUTE_MS, Date.parse(edge)]);
    const [, first, last, next] = await Promise.all(starts.map((start) => clinic.slot(specialist, start)));

    expect(await weekOf(patient, specialist, from)).toEqual({
      slots: [first, last].map(({ id, start }) => ({ id, start: start.toISOString() })),
      later: next.start.toISOString(),
    });
  },
);

test('a slot can be booked until it starts', async ({ clinic }) => {
  const { patient, specialist, slot } = await scene(clinic, clinic.clock.in(HOUR_MS));
  const twin = await clinic.slot(await clinic.specialist(), slot.start);

  clinic.clock.advance(HOUR_MS - 1);
  expect(idsOf((await weekOf(patient, specialist)).slots)).toEqual([slot.id]);
  expect(await hold(await clinic.patient(), twin)).toMatchObject({ status: 'pending_payment' });

  clinic.clock.advance(1);
  expect(await weekOf(patient, specialist)).toEqual({ slots: [], later: null });
  await expectRefusal(clinic, 'slot_taken', patient, 'POST /visits', bookingRequest(slot));
});

test('a held slot is on offer again the moment the hold lapses, with no sweep', async ({ clinic }) => {
  const { patient, specialist, slot } = await scene(clinic);
  await hold(await clinic.patient(), slot);

  clinic.clock.advance(10 * MINUTE_MS - 1);
  expect((await weekOf(patient, specialist)).slots).toEqual([]);
  await expectRefusal(clinic, 'slot_taken', patient, 'POST /visits', bookingRequest(slot));

  clinic.clock.advance(1);
  expect(idsOf((await weekOf(patient, specialist)).slots)).toEqual([slot.id]);
  expect(await hold(patient, slot)).toMatchObject({ status: 'pending_payment', patient: { id: patient.id } });
});

test('a slot that went to someone else comes with the nearest times in its specialty', async ({ clinic }) => {
  const { patient, specialist, slot } = await scene(clinic);
  const [colleague, urologist] = [
    await clinic.specialist(),
    await clinic.specialist({ specialty: 'urology' }),
  ];
  const off = (person, minutes) => clinic.slot(person, slot.start.getTime() + minutes * MINUTE_MS);
  const nearest = [await off(colleague, 0), await off(specialist, -20), await off(specialist, 40)];
  await Promise.all([off(specialist, 60), off(colleague, -80), off(urologist, 0)]);
  const holder = await clinic.patient();
  await hold(holder, slot);

  const taken = await patient.call('GET /slots/:id', { params: slot });
  expect(taken.bookable).toBe(false);
  expect(idsOf(taken.nearest)).toEqual(idsOf(nearest));
  expect(await holder.call('GET /slots/:id', { params: slot })).toMatchObject({
    bookable: true,
    nearest: [],
  });
});

test('a deactivated specialist is neither offered nor bookable, and nor is an unknown slot', async ({
  clinic,
}) => {
  const patient = await clinic.patient();
  const gone = await clinic.specialist({ deactivatedAt: clinic.clock.now() });
  const slot = await clinic.slot(gone);

  expect(await patient.call('GET /specialties')).toEqual([]);
  expect(await specialistsOf(patient, 'dermatology')).toEqual([]);
  await expect(weekOf(patient, gone)).rejects.toThrow('not_found');
  expect(await patient.call('GET /slots/:id', { params: slot })).toMatchObject({ bookable: false });
  await expectRefusal(clinic, 'slot_taken', patient, 'POST /visits', bookingRequest(slot));
  await expectRefusal(clinic, 'slot_taken', patient, 'POST /visits', bookingRequest({ id: randomUUID() }));
});

test('a held time stays on offer to its holder alone', async ({ clinic }) => {
  const { patient, specialist, slot } = await scene(clinic);
  await hold(patient, slot);

  expect(idsOf((await weekOf(patient, specialist)).slots)).toEqual([slot.id]);
  expect(await patient.call('GET /specialties')).toMatchObject([{ firstFree: { id: slot.id } }]);
  expect((await weekOf(await clinic.patient(), specialist)).slots).toEqual([]);
});
