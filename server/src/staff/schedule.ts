import { clinicDayOf, clinicInstant, type ClinicDay, type Parsed } from '@hemstund/contract';
import { and, eq, lt, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { isOnDay } from '../db/isOnDay';
import { paging, toPage } from '../db/paging';
import type { UserRow } from '../db/schema/people';
import { visits } from '../db/schema/visits';
import { authorizeRead } from '../healthData';
import { isAbandonedHold, isUnfinished } from '../visits/conditions';
import { visitSummaryFields } from '../visits/summary';

const wasBooked = and(ne(visits.status, 'pending_payment'), not(isAbandonedHold));

/** Today's lists carry over whatever earlier days left unfinished, so that no visit is forgotten. */
function isCarriedOverTo(day: ClinicDay, now: Date) {
  if (day !== clinicDayOf(now)) return sql`false`;
  return and(lt(visits.scheduledAt, clinicInstant(day)), isUnfinished);
}

export async function listMyDay(context: Context, specialist: UserRow, day: ClinicDay) {
  const now = context.clock.now();
  const { reason, patientId, specialistId, scheduledAt } = visits;
  const isShown = or(isOnDay(scheduledAt, day), isCarriedOverTo(day, now));
  const dayVisits = await context.db
    .select({ ...visitSummaryFields, reason, patientId, specialistId })
    .from(visits)
    .where(and(eq(specialistId, specialist.id), wasBooked, isShown))
    .orderBy(scheduledAt, visits.createdAt);
  await authorizeRead(context, specialist, 'visit', dayVisits);
  return dayVisits;
}

export async function listSchedule(
  { db, clock }: Context,
  { day, cursor }: Parsed<'GET /schedule', 'query'>,
) {
  const page = paging({ time: visits.scheduledAt, id: visits.id, direction: 'oldest_first' }, cursor);
  const list = (which?: SQL) =>
    db
      .select(visitSummaryFields)
      .from(visits)
      .where(and(which, wasBooked, page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit);

  // Apart, each query reads one page off an index. Joined by OR, they would sort the whole day.
  const lists = await Promise.all([
    list(isCarriedOverTo(day, clock.now())),
    list(isOnDay(visits.scheduledAt, day)),
  ]);
  return toPage(lists.flat(), (visit) => visit.scheduledAt ?? visit.createdAt);
}
