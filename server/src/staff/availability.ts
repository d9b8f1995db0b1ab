import { clinicInstant, inClinicZone, SLOT_MINUTES, type ClinicDay, type Parsed } from '@hemstund/contract';
import { minuteOfDay } from '@hemstund/contract/schemas';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { subHours } from 'date-fns/subHours';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { isOnDay } from '../db/isOnDay';
import { slots } from '../db/schema/visits';
import { Refusal } from '../http/refusal';

type NewSlots = Parsed<'POST /availability', 'body'>;

export function listOwnSlots({ db }: Context, specialistId: string, day: ClinicDay) {
  return db
    .select({ id: slots.id, start: slots.start, status: slots.status })
    .from(slots)
    .where(and(eq(slots.specialistId, specialistId), isOnDay(slots.start, day)))
    .orderBy(slots.start);
}

/** The first moment that the clocks show this time. One that they skip in spring counts as the moment they jump. */
function instantOf(day: ClinicDay, time: string): Date {
  const minute = minuteOfDay(time);
  const instant = clinicInstant(day, minute);
  const showsTime = (moment: Date) => lightFormat(inClinicZone(moment), 'HH:mm') === time;
  return [subHours(instant, 1), instant].find(showsTime) ?? clinicInstant(day, minute - (minute % 60));
}

/** Steps in elapsed time, so the night the clocks change gets three slots more or fewer. */
function slotStarts({ day, from, to }: NewSlots): Date[] {
  const first = instantOf(day, from);
  const minutes = to ? differenceInMinutes(instantOf(day, to), first) : SLOT_MINUTES;
  const length = Math.floor(minutes / SLOT_MINUTES);
  return Array.from({ length }, (_, index) => addMinutes(first, index * SLOT_MINUTES));
}

export async function addSlots({ db, clock }: Context, specialistId: string, wanted: NewSlots) {
  const starts = slotStarts(wanted);
  if (starts.length === 0) throw new Refusal('invalid_input', { to: 'range_too_short' });
  const ahead = starts.filter((start) => start > clock.now());
  if (ahead.length === 0) throw new Refusal('slot_in_past');

  const added = await db
    .insert(slots)
    .values(ahead.map((start) => ({ specialistId, start, end: addMinutes(start, SLOT_MINUTES) })))
    .onConflictDoNothing()
    .returning({ id: slots.id });
  if (added.length === 0) throw new Refusal('slot_overlaps');
  return { added: added.length, skipped: starts.length - added.length };
}

export async function removeSlot({ db }: Context, specialistId: string, slotId: string): Promise<void> {
  const isThatSlot = and(eq(slots.id, slotId), eq(slots.specialistId, specialistId));
  const { rowCount } = await db.delete(slots).where(and(isThatSlot, eq(slots.status, 'free')));
  if (!rowCount) throw new Refusal((await db.$count(slots, isThatSlot)) ? 'slot_in_use' : 'not_found');
}
