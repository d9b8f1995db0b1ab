import type { Parsed, VisitSummary } from '@hemstund/contract';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { oncePer, onlyRow, type Queries } from '../db/database';
import { agreements } from '../db/schema/agreements';
import { charges, payments } from '../db/schema/money';
import { users } from '../db/schema/people';
import { tasks } from '../db/schema/tasks';
import { visits } from '../db/schema/visits';

export type Summary = Parsed<'GET /visits/:id', 'reply'>;

/** Nested, because Drizzle drops table names from the top level of a selection that has no join. */
const subquery = <Value>(query: SQL) => sql<Value>`(${query})`;

const personWith = (id: PgColumn) =>
  sql`select json_build_object('id', ${users.id}, 'name', ${users.name}) from ${users} where ${users.id} = ${id}`;

const liveCharge = sql`
  select json_build_object(
    'amountSek', ${charges.amountSek}, 'reason', ${charges.reason}, 'status', ${charges.status},
    'partner', (select ${agreements.partner} from ${agreements} where ${agreements.code} = ${visits.agreementCode}))
  from ${charges} where ${charges.visitId} = ${visits.id} and ${charges.voidedAt} is null`;

/** A coordinator closes the task of a failed refund after paying it back another way. */
const paidBackByHand = sql`${payments.refund} = 'failed' and not exists (
  select from ${tasks}
  where ${tasks.visitId} = ${payments.visitId} and ${tasks.kind} = 'refund_failed' and ${tasks.doneAt} is null)`;

const refundProgress = sql`
  select case bool_and(${payments.refund} = 'succeeded' or ${paidBackByHand})
    when true then 'done' when false then 'on_its_way' end
  from ${payments} where ${payments.visitId} = ${visits.id} and ${payments.refund} is not null`;

/** The contract's `visitSummary`, for any query over `visits`. It needs no join. */
export const visitSummaryFields = {
  id: visits.id,
  kind: visits.kind,
  status: visits.status,
  specialty: visits.specialty,
  patient: subquery<VisitSummary['patient']>(personWith(visits.patientId)),
  specialist: subquery<VisitSummary['specialist']>(personWith(visits.specialistId)),
  priceSek: visits.priceSek,
  charge: subquery<VisitSummary['charge']>(liveCharge),
  refund: subquery<VisitSummary['refund']>(refundProgress),
  cancelCause: visits.cancelCause,
  createdAt: visits.createdAt,
  scheduledAt: visits.scheduledAt,
  holdExpiresAt: visits.holdExpiresAt,
  readyAt: visits.readyAt,
  answeredAt: visits.answeredAt,
  missedCallAt: visits.missedCallAt,
};

const summaryById = oncePer((db: Queries) =>
  db
    .select(visitSummaryFields)
    .from(visits)
    .where(eq(visits.id, sql.placeholder('id')))
    .prepare('visit_summary'),
);

export async function readVisitSummary(db: Queries, id: string): Promise<Summary> {
  return onlyRow(await summaryById(db).execute({ id }));
}
