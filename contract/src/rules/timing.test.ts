import { describe, expect, test } from 'vitest';
import { VISIT_STATUSES } from '../vocabulary';
import {
  cancellationTerms,
  canJoin,
  canMarkNoShow,
  freeCancellationEndsAt,
  holdEndsAt,
  reminderDueAt,
} from './timing';

const justBefore = (time) => new Date(Date.parse(time) - 1);
const justAfter = (time) => new Date(Date.parse(time) + 1);
const visitAt = (scheduledAt, more = {}) => ({
  status: 'scheduled',
  scheduledAt,
  readyAt: null,
  missedCallAt: null,
  ...more,
});

// Stockholm's clocks go from 02:00 to 03:00 on 28 March 2027, and from 03:00 to 02:00 on 31 October.
describe.each([
  ['on an ordinary day', '2027-02-04T10:00+01:00', '2027-02-03T10:00+01:00'],
  ['when the clocks go forward', '2027-03-28T10:00+02:00', '2027-03-27T09:00+01:00'],
  ['when the clocks go back', '2027-10-31T10:00+01:00', '2027-10-30T11:00+02:00'],
])('24 hours %s', (_, start, dayBefore) => {
  test('cancelling is free until the deadline, and late on it', () => {
    expect(freeCancellationEndsAt(start)).toEqual(new Date(dayBefore));
    expect(cancellationTerms(visitAt(start), justBefore(dayBefore))).toBe('free');
    expect(cancellationTerms(visitAt(start), dayBefore)).toBe('late');
  });

  test('only a visit booked at least that far ahead gets a reminder', () => {
    expect(reminderDueAt(start, dayBefore)).toEqual(new Date(dayBefore));
    expect(reminderDueAt(start, justAfter(dayBefore))).toBeNull();
  });
});

describe.each([
  ['on an ordinary day', '2027-02-04T09:55+01:00', '2027-02-04T10:05+01:00', '2027-02-04T10:10+01:00'],
  ['as the clocks go forward', '2027-03-28T01:55+01:00', '2027-03-28T03:05+02:00', '2027-03-28T03:10+02:00'],
  ['as the clocks go back', '2027-10-31T02:55+02:00', '2027-10-31T02:05+01:00', '2027-10-31T02:10+01:00'],
])('minutes %s', (_, time, tenLater, fifteenLater) => {
  test('a hold lasts ten', () => {
    expect(holdEndsAt(time)).toEqual(new Date(tenLater));
  });

  test('a visit opens ten before its start', () => {
    expect(canJoin(visitAt(tenLater), justBefore(time))).toBe(false);
    expect(canJoin(visitAt(tenLater), time)).toBe(true);
  });

  test('a no-show can be marked fifteen after the start', () => {
    expect(canMarkNoShow(visitAt(time), justBefore(fifteenLater))).toBe(false);
    expect(canMarkNoShow(visitAt(time), fifteenLater)).toBe(true);
  });

  test('a ready patient who is not called within fifteen may cancel for free', () => {
    const ready = visitAt(time, { status: 'ready', readyAt: justBefore(fifteenLater) });
    expect(cancellationTerms(ready, justBefore(fifteenLater))).toBe('late');
    expect(cancellationTerms(ready, fifteenLater)).toBe('free');
    expect(cancellationTerms({ ...ready, missedCallAt: tenLater }, fifteenLater)).toBe('late');
    expect(cancellationTerms({ ...ready, readyAt: fifteenLater }, fifteenLater)).toBe('late');
  });
});

describe('hours after the start', () => {
  const [start, now] = ['2027-02-04T10:00Z', '2027-02-04T15:00Z'];
  const statusesThatAllow = (rule, more = {}) =>
    VISIT_STATUSES.filter((status) => rule(visitAt(start, { status, ...more }), now));

  test('a confirmed visit can be joined until it is finished', () => {
    expect(statusesThatAllow(canJoin)).toEqual(['scheduled', 'ready', 'in_call']);
  });

  test('a no-show is a patient who never came, or who missed a call and stayed away', () => {
    expect(statusesThatAllow(canMarkNoShow)).toEqual(['scheduled']);
    expect(statusesThatAllow(canMarkNoShow, { missedCallAt: start })).toEqual(['scheduled', 'ready']);
  });

  test('a patient can cancel until the call', () => {
    expect(statusesThatAllow(cancellationTerms)).toEqual(['pending_payment', 'scheduled', 'ready']);
  });
});

test('a drop-in that is still queued is free to leave, and neither joinable nor a no-show', () => {
  const [queued, now] = [visitAt(null), '2027-02-04T15:00Z'];
  expect(cancellationTerms(queued, now)).toBe('free');
  expect(canJoin(queued, now)).toBe(false);
  expect(canMarkNoShow(queued, now)).toBe(false);
});
