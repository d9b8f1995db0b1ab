import { isExists } from 'date-fns/isExists';
import { z } from 'zod';
import { problem } from './fields';

const PARTS = /^(18|19|20)?(\d\d)(\d\d)(\d\d)([-+]?)(?!000)(\d{4})$/;
/** A coordination number (samordningsnummer) has this added to its day. */
const COORDINATION_DAYS = 60;

/** Luhn's check: every other digit is doubled, and the digits of the results sum to a multiple of ten. */
function hasValidChecksum(digits: string): boolean {
  const products = Array.from(digits, (digit, index) => Number(digit) * (index % 2 === 0 ? 2 : 1)).join('');
  return Array.from(products).reduce((sum, digit) => sum + Number(digit), 0) % 10 === 0;
}

/** The latest year that ends in those two digits. A plus sign marks someone who has turned 100. */
function inferYear(shortYear: number, separator: string): number {
  const latest = new Date().getFullYear() - (separator === '+' ? 100 : 0);
  return latest - ((latest - shortYear) % 100);
}

/** Coordination numbers are also issued with unknown and impossible dates, which npm `personnummer` refuses. */
function isBirthDate(year: number, month: number, day: number): boolean {
  const dayOfMonth = day % COORDINATION_DAYS;
  const exists = day < COORDINATION_DAYS ? isExists(year, month - 1, day) : month <= 12 && dayOfMonth <= 31;
  return exists && new Date(year, month - 1, dayOfMonth) <= new Date();
}

function toTwelveDigits(text: string): string | null {
  const parts = PARTS.exec(text.replace(/\s/g, '').replace(/[\u2010-\u2015\u2212]/g, '-'));
  if (!parts) return null;

  const [, century, shortYear, month, day, separator = '', serial] = parts;
  const year = century ? Number(`${century}${shortYear}`) : inferYear(Number(shortYear), separator);
  const digits = `${year}${month}${day}${serial}`;
  return hasValidChecksum(digits.slice(2)) && isBirthDate(year, Number(month), Number(day)) ? digits : null;
}

/** Ten or twelve digits as people type them, turned into the twelve that e-ID gives. */
export const personalNumber = z
  .string()
  .trim()
  .min(1, problem('required'))
  .transform(toTwelveDigits)
  .pipe(z.string(problem('personal_number_invalid')));
