import { sql } from 'drizzle-orm';
import type { Queries } from '../db/database';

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
