import { TZDate } from '@date-fns/tz/date';
import { lightFormat } from 'date-fns/lightFormat';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CLINIC_TIME_ZONE = 'Europe/Stockholm';

/** Every reply states the server's time, in milliseconds since 1970, so that a wrong device clock changes nothing. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** A Date on the server, and its ISO text in the app. */
export type Instant = Date | string;

/** A date in the clinic's calendar, as `2027-03-28`. */
export type ClinicDay = string;

export function inClinicZone(instant: Instant): TZDate {
  return new TZDate(new Date(instant), CLINIC_TIME_ZONE);
}

export function clinicDayOf(instant: Instant): ClinicDay {
  return lightFormat(inClinicZone(instant), 'yyyy-MM-dd');
}

/** The instant at which the clinic's clocks show that minute of that day; midnight by default. */
export function clinicInstant(day: ClinicDay, minuteOfDay = 0): Date {
  const date = new Date(day);
  const [year, month, dayOfMonth] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
  return new Date(new TZDate(year, month, dayOfMonth, 0, minuteOfDay, CLINIC_TIME_ZONE).getTime());
}

export function addClinicDays(day: ClinicDay, days: number): ClinicDay {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}
