import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, specialty } from './columns';
import { visits } from './visits';

export const queueState = pgEnum('queue_state', ['waiting', 'called', 'left']);

/** A patient has one waiting entry at most, since `visits_one_drop_in` allows them one unfinished drop-in visit. */
export const queueEntries = pgTable(
  'queue_entries',
  {
    id: primaryId(),
    visitId: uuid()
      .notNull()
      .unique('queue_entries_one_per_visit')
      .references(() => visits.id),
    specialty: specialty().notNull(),
    joinedAt: instant().notNull(),
    /** Counted from 1 among those who wait for the same specialty. */
    position: integer().notNull(),
    state: queueState().notNull().default('waiting'),
  },
  (entry) => [
    index('queue_entries_waiting')
      .on(entry.specialty, entry.position)
      .where(sql`${entry.state} = 'waiting'`),
    check('queue_entries_position', sql`${entry.position} >= 1`),
  ],
);
