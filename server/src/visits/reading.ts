import type { Parsed, VisitRecord } from '@hemstund/contract';
import { and, eq, isNotNull, not, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { paging, toPage } from '../db/paging';
import { users, type UserRow } from '../db/schema/people';
import { visits, type VisitRow } from '../db/schema/visits';
import { assertAccess, authorizeRead } from '../healthData';
import { Refusal } from '../http/refusal';
import { isAbandonedHold, isUnfinished } from './conditions';
import { readVisitSummary, visitSummaryFields, type Summary } from './summary';

/** A hold that came to nothing is no past visit, unless its money came late and went back. */
const isPast = and(not(isUnfinished), or(not(isAbandonedHold), isNotNull(visitSummaryFields.refund)));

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
    .where(and(eq(visits.patientId, patient.id), when === 'upcoming' ? isUnfinished : isPast, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return toPage(rows, (visit) => visit.scheduledAt ?? visit.createdAt);
}

export async function visitVisibleTo(db: Queries, reader: UserRow, id: string): Promise<VisitRow> {
  const [visit] = await db.select().from(visits).where(eq(visits.id, id));
  assertAccess(reader, visit);
  return visit;
}

export async function readVisit({ db }: Context, reader: UserRow, id: string): Promise<Summary> {
  const visit = await visitVisibleTo(db, reader, id);
  return readVisitSummary(db, visit.id);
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
