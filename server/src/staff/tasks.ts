import type { Task } from '@hemstund/contract';
import { and, isNull, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { tasks } from '../db/schema/tasks';
import { publish } from '../realtime/publish';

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
