import { addClinicDays, clinicDayOf, clinicInstant, SLOT_MINUTES } from '@hemstund/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { Queries } from '../../server/src/db/database';
import { slots } from '../../server/src/db/schema/visits';

const DAYS_AHEAD = 14;

interface Shift {
  specialistId: string;
  hours: [from: number, to: number];
}

/** Fills only the days that have no slots, so a day that the specialist has edited stays as it is. */
export async function topUpSlots(db: Queries, { specialistId, hours: [from, to] }: Shift, now: Date) {
  const existing = await db
    .select({ start: slots.start })
    .from(slots)
    .where(and(eq(slots.specialistId, specialistId), gt(slots.start, now)));
  const filledDays = new Set(existing.map(({ start }) => clinicDayOf(start)));

  const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, index) => addClinicDays(clinicDayOf(now), index));
  const length = ((to - from) * 60) / SLOT_MINUTES;
  const minutes = Array.from({ length }, (_, index) => from * 60 + index * SLOT_MINUTES);
  const missing = days
    .filter((day) => !filledDays.has(day))
    .flatMap((day) => minutes.map((minute) => clinicInstant(day, minute)))
    .filter((start) => start > now)
    .map((start) => ({ specialistId, start, end: addMinutes(start, SLOT_MINUTES) }));
  if (missing.length > 0) await db.insert(slots).values(missing).onConflictDoNothing();
}
