import { z } from 'zod';
import { problem } from './fields';

const HOUR_AND_MINUTE = /^([01]?\d|2[0-3])(?:[:., ]?([0-5]\d))?$/;
const END_OF_DAY = /^24([:., ]?00)?$/;

function toClockTime(text: string): string | null {
  const [, hour, minute = '00'] = HOUR_AND_MINUTE.exec(text) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : null;
}

/** `9`, `9.00`, `0900` and the like, turned into `09:00`. */
export const startTime = z
  .string()
  .trim()
  .min(1, problem('required'))
  .transform(toClockTime)
  .pipe(z.string(problem('time_invalid')));

/** The same, but it may be left blank, and midnight is the end of the day: `24:00`. */
export const optionalEndTime = z
  .string()
  .transform((text) => text.trim().replace(END_OF_DAY, '0') || undefined)
  .pipe(startTime.optional())
  .transform((time) => (time === '00:00' ? '24:00' : time))
  .optional();

export function minuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}
