import { expect, test } from 'vitest';
import { personalNumber } from './personalNumber';

test.for([
  ['199008032386', '199008032386'],
  ['19900803-2386', '199008032386'],
  ['19900803+2386', '199008032386'],
  ['9008032386', '199008032386'],
  ['900803-2386', '199008032386'],
  ['900803 2386', '199008032386'],
  ['900803–2386', '199008032386'],
  [' 90 08 03 - 2386\n', '199008032386'],
  ['020823-2397', '200208232397'],
  ['120211+9150', '191202119150'],
  ['680164-2395', '196801642395'],
  ['195000692383', '195000692383'],
  ['500069-2383', '195000692383'],
])('%j is read as %s', ([typed, twelveDigits]) => {
  expect(personalNumber.parse(typed)).toBe(twelveDigits);
});

test.for([
  ['a wrong check digit', '900803-2387'],
  ['a date that does not exist', '900230-2389'],
  ['too few digits', '900803238'],
  ['a letter', '900803-T386'],
  ['a birth in the future', '209008032386'],
])('a number with %s is refused', ([, typed]) => {
  expect(personalNumber.safeParse(typed).error?.issues).toMatchObject([
    { message: 'personal_number_invalid' },
  ]);
});

test('a blank field asks for the number', () => {
  expect(personalNumber.safeParse('  ').error?.issues).toMatchObject([{ message: 'required' }]);
});
