import { addClinicDays, clinicInstant, type ClinicDay } from '@hemstund/contract';
import { and, gte, lt, type Column } from 'drizzle-orm';

export function isOnDay(time: Column, day: ClinicDay) {
  return and(gte(time, clinicInstant(day)), lt(time, clinicInstant(addClinicDays(day, 1))));
}
