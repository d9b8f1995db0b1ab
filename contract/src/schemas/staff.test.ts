import { expect, test } from 'vitest';
import { newSlotsForm } from './staff';

const problems = (typed) =>
  newSlotsForm.safeParse(typed).error?.issues.map(({ path, message }) => `${path.join()}: ${message}`);

test.for(['9', '09', '9.00', '9:00', '09:00', '900', '0900', '9,00', '9 00', ' 9 '])(
  '%j is nine o’clock',
  (from) => {
    expect(newSlotsForm.parse({ from })).toEqual({ from: '09:00' });
  },
);

test.for([
  ['130', '01:30'],
  ['1340', '13:40'],
  ['0', '00:00'],
])('%j is read as %s', ([from, time]) => {
  expect(newSlotsForm.parse({ from }).from).toBe(time);
});

test.for(['24', '24:00', '0', '00.00'])('a range that ends at %j ends with the day', (to) => {
  expect(newSlotsForm.parse({ from: '22', to })).toEqual({ from: '22:00', to: '24:00' });
});

test.for(['24', '25', '9.60', '9.5', '9:', 'nine', '9pm', '-9', '09000'])(
  '%j is not a start time',
  (from) => {
    expect(problems({ from, to: '12' })).toEqual(['from: time_invalid']);
  },
);

test('a range must hold at least one slot', () => {
  expect(problems({ from: '9', to: '9.20' })).toBeUndefined();
  expect(problems({ from: '9', to: '9.19' })).toEqual(['to: range_too_short']);
  expect(problems({ from: '12', to: '9' })).toEqual(['to: range_too_short']);
});

test('only the start must be filled in', () => {
  expect(problems({ from: '', to: ' ' })).toEqual(['from: required']);
});
