import type { Task } from '@hemstund/contract';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { paging, toPage } from '../db/paging';
import { users } from '../db/schema/people';
import { tasks } from '../db/schema/tasks';
import { visits } from '../db/schema/visits';
import { Refusal } from '../http/refusal';
import { publish } from '../realtime/publish';
import { visitSummaryFields } from '../visits/summary';
import { findPatient } from './patients';

const announceTasks = (db: Queries) => publish(db, ['role:coordinator'], { type: 'tasks.changed' });

/** Does nothing if the visit already has an open task of that kind. */
export async function openTask(db: Queries, kind: Task['kind'], visitId: string, now: Date): Promise<void> {
  const { rowCount } = await db.insert(tasks).values({ kind, visitId, createdAt: now }).onConflictDoNothing();
  if (rowCount) await announceTasks(db);
}

export async function closeTasks(db: Queries, which: SQL | undefined, now: Date): Promise<void> {
  const { rowCount } = await db
    .update(tasks)
    .set({ doneAt: now })
    .where(and(isNull(tasks.doneAt), which));
  if (rowCount) await announceTasks(db);
}

function selectTasks(db: Queries) {
  const { id, kind, createdAt, doneAt } = tasks;
  return db
    .select({ id, kind, createdAt, doneAt, visit: visitSummaryFields })
    .from(tasks)
    .innerJoin(visits, eq(visits.id, tasks.visitId));
}

export async function listOpenTasks({ db }: Context, cursor: string | undefined) {
  const page = paging({ time: tasks.createdAt, id: tasks.id, direction: 'oldest_first' }, cursor);
  const open = await selectTasks(db)
    .where(and(isNull(tasks.doneAt), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return toPage(open, (task) => task.createdAt);
}

export async function readTask(context: Context, id: string) {
  const [task] = await selectTasks(context.db).where(eq(tasks.id, id));
  const patient = task && (await findPatient(context, eq(users.id, task.visit.patient.id)));
  if (!patient) throw new Refusal('not_found');
  return { ...task, patient, done: task.doneAt !== null };
}

export async function closeTask({ db, clock }: Context, id: string): Promise<void> {
  if (!(await db.$count(tasks, eq(tasks.id, id)))) throw new Refusal('not_found');
  await closeTasks(db, eq(tasks.id, id), clock.now());
}
