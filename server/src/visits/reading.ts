import { UNFINISHED_STATUSES, type Parsed, type VisitRecord } from '@hemstund/contract';
import { and, eq, inArray, isNotNull, not, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { paging, toPage } from '../db/paging';
import { users, type UserRow } from '../db/schema/people';
import { visits } from '../db/schema/visits';
import { assertAccess, authorizeRead } from '../healthData';
import { Refusal } from '../http/refusal';
import { readVisitSummary, visitSummaryFields, type Summary } from './summary';

const isUpcoming = inArray(visits.status, UNFINISHED_STATUSES);

export const isAbandonedHold = sql`(${inArray(visits.cancelCause, ['hold_expired', 'hold_released'])} is true)`;

/** A hold that came to nothing is no past visit, unless its money came late and went back. */
const isPast = and(not(isUpcoming), or(not(isAbandonedHold), isNotNull(visitSummaryFields.refund)));

export async function listVisits(
  { db }: Context,
  patient: UserRow,
  { when, cursor }: Parsed<'GET /visits', 'query'>,
) {
  const time = sql`coalesce(${visits.scheduledAt}, ${visits.createdAt})`;
  const direction = when === 'upcoming' ? 'oldest_first' : 'latest_first';
  const page = paging({ time, id: visits.id, direction }, cursor);
  const rows = await db
    .select(visitSummaryFields)
    .from(visits)
    .where(and(eq(visits.patientId, patient.id), when === 'upcoming' ? isUpcoming : isPast, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return toPage(rows, (visit) => visit.scheduledAt ?? visit.createdAt);
}

export async function readVisit({ db }: Context, reader: UserRow, id: string): Promise<Summary> {
  const [visit] = await db.select().from(visits).where(eq(visits.id, id));
  assertAccess(reader, visit);
  return readVisitSummary(db, id);
}

export async function readRecord(context: Context, reader: UserRow, id: string): Promise<VisitRecord> {
  const [found] = await context.db
    .select({ visit: visits, personalNumber: users.personalNumber })
    .from(visits)
    .innerJoin(users, eq(users.id, visits.patientId))
    .where(eq(visits.id, id));
  if (!found) throw new Refusal('not_found');
  await authorizeRead(context, reader, 'visit', [found.visit]);

  const { reason, note, followUpRequested } = found.visit;
  return { personalNumber: found.personalNumber, reason, note, followUpRequested };
}
