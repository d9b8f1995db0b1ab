import { lte, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import type { Queries } from '../db/database';

const JOBS_PER_SWEEP = 100;

export type JobName = 'endSignIn' | 'sendMail' | 'syncPayment';

/**
 * Queues an effect on one row, to run as soon as the transaction commits. A job is tried once and may run
 * twice. Its row carries a due time, by which a sweep queues it again after a failure or a crash.
 */
export async function enqueue(db: Queries, name: JobName, id: string): Promise<void> {
  await db.execute(
    sql`select from graphile_worker.add_job(${name}, ${JSON.stringify({ id })}::json, job_key => ${`${name}:${id}`})`,
  );
}

/** For a sweep: queues the job for the rows whose time has come, longest overdue first. */
export async function enqueueDue(
  { db, clock }: Context,
  name: JobName,
  columns: { id: AnyPgColumn<{ data: string; notNull: true }>; dueAt: AnyPgColumn },
): Promise<void> {
  const due = await db
    .select({ id: columns.id })
    .from(columns.id.table)
    .where(lte(columns.dueAt, clock.now()))
    .orderBy(columns.dueAt)
    .limit(JOBS_PER_SWEEP);
  for (const { id } of due) await enqueue(db, name, id);
}
