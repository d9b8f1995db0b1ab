import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { cancel, hold, reread } from '../../../test/support/visits';
import { slots } from '../db/schema/visits';

const TODAY = '2027-02-01';
const TOMORROW = '2027-02-02';

const add = (specialist, day, from, to?) =>
  specialist.call('POST /availability', { body: { day, from, to } });

/** The starts of a day's slots, as UTC clock times. */
async function startsOn(specialist, day) {
  const own = await specialist.call('GET /availability', { query: { day } });
  return own.map(({ start }) => start.slice(11, 16)).join(' ');
}

test('one slot is added at the typed Stockholm time, and patients can see it', async ({ clinic }) => {
  const [specialist, other, patient] = [
    await clinic.specialist(),
    await clinic.specialist(),
    await clinic.patient(),
  ];

  expect(await add(specialist, TOMORROW, '9.10')).toEqual({ added: 1, skipped: 0 });

  const offered = await patient.call('GET /specialists/:id/slots', {
    params: { id: specialist.id },
    query: { from: TODAY },
  });
  expect(offered.slots).toMatchObject([{ start: '2027-02-02T08:10:00.000Z' }]);
  expect(await startsOn(specialist, TOMORROW)).toBe('08:10');
  expect(await startsOn(other, TOMORROW)).toBe('');
});

test('a range is filled with whole slots, around those that exist or have passed', async ({ clinic }) => {
  const specialist = await clinic.specialist();
  await add(specialist, TODAY, '0950');

  expect(await add(specialist, TODAY, '8:40', '10:50')).toEqual({ added: 2, skipped: 4 });
  expect(await startsOn(specialist, TODAY)).toBe('08:20 08:50 09:20');
});

test('the same range sent twice at once is added once', async ({ clinic }) => {
  const specialist = await clinic.specialist();
  const send = () => specialist.send('POST /availability', { body: { day: TOMORROW, from: '9', to: '17' } });

  const replies = await Promise.all([send(), send()]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await clinic.db.$count(slots)).toBe(24);
});

test('on the day the clocks go forward, the skipped hour gets no slots', async ({ clinic }) => {
  const day = '2027-03-28';
  const filled = async (from, to) => {
    const specialist = await clinic.specialist();
    await add(specialist, day, from, to);
    return startsOn(specialist, day);
  };

  expect(await filled('9', '10')).toBe('07:00 07:20 07:40');
  expect(await filled('1', '4')).toBe('00:00 00:20 00:40 01:00 01:20 01:40');
  expect(await filled('1', '2:40')).toBe('00:00 00:20 00:40');
  expect(await filled('2:40', '4')).toBe('01:00 01:20 01:40');
  expect((await filled('0', '24')).split(' ')).toHaveLength(23 * 3);
});

test('on the day the clocks go back, the repeated hour gets its slots twice', async ({ clinic }) => {
  const day = '2027-10-31';
  const [specialist, other] = [await clinic.specialist(), await clinic.specialist()];

  await add(specialist, day, '2', '3:20');
  await add(specialist, day, '9');
  await add(other, day, '0', '24');

  expect(await startsOn(specialist, day)).toBe('00:00 00:20 00:40 01:00 01:20 01:40 02:00 08:00');
  expect((await startsOn(other, day)).split(' ')).toHaveLength(25 * 3);
});

test('a time that overlaps, has passed or cannot be read adds nothing', async ({ clinic }) => {
  const specialist = await clinic.specialist();
  await add(specialist, TODAY, '12');
  const refusal = (from, to?) => specialist.refusal('POST /availability', { body: { day: TODAY, from, to } });

  expect(await refusal('12:19')).toBe('slot_overlaps');
  expect(await refusal('9')).toBe('slot_in_past');
  expect(await refusal('noon')).toBe('invalid_input');
  expect(await refusal('14', '13')).toBe('invalid_input');
  expect(await clinic.db.$count(slots)).toBe(1);
});

test('a specialist removes only their own free slots', async ({ clinic }) => {
  const [specialist, other, patient] = [
    await clinic.specialist(),
    await clinic.specialist(),
    await clinic.patient(),
  ];
  await add(specialist, TOMORROW, '9', '10');
  const list = () => specialist.call('GET /availability', { query: { day: TOMORROW } });
  const [booked, held, free] = await list();
  await clinic.pay(patient, await hold(patient, booked));
  await hold(patient, held);

  expect(await specialist.refusal('DELETE /availability/:id', { params: booked })).toBe('slot_in_use');
  expect(await specialist.refusal('DELETE /availability/:id', { params: held })).toBe('slot_in_use');
  expect(await other.refusal('DELETE /availability/:id', { params: free })).toBe('not_found');
  expect(await list()).toMatchObject([{ status: 'booked' }, { status: 'held' }, { status: 'free' }]);

  await specialist.call('DELETE /availability/:id', { params: free });
  expect(await list()).toMatchObject([{ id: booked.id }, { id: held.id }]);
});

test('the slot of a cancelled visit can be removed, and the visit keeps its time', async ({ clinic }) => {
  const [specialist, patient] = [await clinic.specialist(), await clinic.patient()];
  const visit = await clinic.book(patient, specialist);
  await cancel(patient, visit);
  const [slot] = await clinic.db.select().from(slots);

  await specialist.call('DELETE /availability/:id', { params: slot });

  expect(await reread(patient, visit)).toMatchObject({
    scheduledAt: visit.scheduledAt,
  });
});
