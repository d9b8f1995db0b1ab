import { i18n } from '../i18n';
import { formatClinicTime, formatDay, formatLongDay, formatMinutesAndSeconds, formatPrice } from './format';

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  ['2027-03-28T00:59:00Z', '01:59'],
  ['2027-03-28T01:00:00Z', '03:00'],
  ['2027-10-31T00:59:00Z', '02:59'],
  ['2027-10-31T01:00:00Z', '02:00'],
])('%s is %s in Stockholm', (instant, time) => {
  expect(formatClinicTime(instant)).toBe(time);
});

test.each([
  ['2027-02-01T22:59:00Z', 'Today'],
  ['2027-02-01T23:00:00Z', 'Tomorrow'],
  ['2027-01-31T22:59:00Z', 'Yesterday'],
  ['2027-02-04', 'Thu 4 Feb'],
  ['2026-12-24', '24 Dec 2026'],
])("on 1 February, %s is %s by Stockholm's calendar", (moment, day) => {
  expect(formatDay(moment, '2027-02-01T08:00:00Z')).toBe(day);
});

test('Swedish has its own days and money', async () => {
  await i18n.changeLanguage('sv');
  expect([formatLongDay('2027-02-04'), formatPrice(350)]).toEqual(['Torsdag 4 februari', '350 kr']);
});

test('a timer stops at zero', () => {
  expect([545_900, -1].map(formatMinutesAndSeconds)).toEqual(['9:05', '0:00']);
});
