import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { visits } from './visits';

export const taskKind = pgEnum('task_kind', ['follow_up', 'refund_failed']);

export const tasks = pgTable(
  'tasks',
  {
    id: primaryId(),
    kind: taskKind().notNull(),
    visitId: uuid()
      .notNull()
      .references(() => visits.id),
    createdAt: instant().notNull(),
    doneAt: instant(),
  },
  (task) => [
    uniqueIndex('tasks_one_open')
      .on(task.visitId, task.kind)
      .where(sql`${task.doneAt} is null`),
    index('tasks_open')
      .on(task.createdAt, task.id)
      .where(sql`${task.doneAt} is null`),
  ],
);
