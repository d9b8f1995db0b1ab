import { inClinicZone, SECOND_MS, type Instant, type Specialty } from '@hemstund/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { i18n } from '../i18n';

/** An instant, or a day as `2027-03-28`: its midnight in UTC falls on the same day in Stockholm. */
type Moment = Instant | number;

const inStockholm = (moment: Moment) => inClinicZone(new Date(moment));
const locale = () => (i18n.language === 'sv' ? sv : enGB);
const write = (moment: Moment, pattern: string) => format(inStockholm(moment), pattern, { locale: locale() });

/** Swedish writes days and months in lower case, except where they start a line. */
export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** `10:20` in Stockholm, and nothing else. */
export const formatClinicTime = (moment: Moment) => write(moment, 'HH:mm');

/** `04:20 your time`, with the weekday if that differs too. Null on a device that keeps Swedish time. */
export function formatLocalTime(moment: Moment) {
  const onDevice = (pattern: string) => format(moment, pattern, { locale: locale() });
  if (onDevice('HH:mm') === formatClinicTime(moment)) return null;
  const sameDay = onDevice('d') === write(moment, 'd');
  return i18n.t('common.localTime', { time: onDevice(sameDay ? 'HH:mm' : 'EEE HH:mm') });
}

/** `10:20`, or abroad `10:20 (04:20 your time)`. */
export function formatTime(moment: Moment) {
  const local = formatLocalTime(moment);
  return local ? `${formatClinicTime(moment)} (${local})` : formatClinicTime(moment);
}

/** `Fri 8 Jan`; given `now`, it prefers `Today`, `Tomorrow` and `Yesterday`. */
export function formatDay(moment: Moment, now?: Moment) {
  if (now === undefined) return write(moment, 'EEE d MMM');
  const daysAhead = differenceInCalendarDays(inStockholm(moment), inStockholm(now));
  if (daysAhead === 0) return i18n.t('common.today');
  if (daysAhead === 1) return i18n.t('common.tomorrow');
  if (daysAhead === -1) return i18n.t('common.yesterday');
  const sameYear = write(moment, 'y') === write(now, 'y');
  return capitalize(write(moment, sameYear ? 'EEE d MMM' : 'd MMM y'));
}

/** `Friday 8 January` */
export const formatLongDay = (moment: Moment) => capitalize(write(moment, 'EEEE d MMMM'));

/** `Fri 8 Jan at 10:20` for use inside a sentence; given `now`, `Today at 10:20` to stand alone. */
export const formatDayAndTime = (moment: Moment, now?: Moment) =>
  i18n.t('common.dayAtTime', { day: formatDay(moment, now), time: formatTime(moment) });

export const formatDayParts = (moment: Moment) => ({
  weekday: capitalize(write(moment, 'EEE')),
  dayOfMonth: write(moment, 'd'),
});

/** `9:05`, for timers. */
export function formatMinutesAndSeconds(durationMs: number) {
  const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const formatPrice = (amountSek: number) => i18n.t('common.price', { amount: amountSek });

export const specialtyName = (specialty: Specialty) => i18n.t(`common.specialty.${specialty}`);
