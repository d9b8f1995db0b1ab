import { date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { users } from './people';

export const agreements = pgTable('agreements', {
  id: primaryId(),
  partner: text().notNull(),
  /** As the contract's `agreementCode` tidies it. */
  code: text().notNull().unique('agreements_code'),
  /** The last clinic day on which the code can be used. */
  endsOn: date(),
  revokedAt: instant(),
});

/** How many wrong codes a person has tried lately. */
export const agreementGuesses = pgTable('agreement_guesses', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  wrong: integer().notNull(),
  resetsAt: instant().notNull(),
});
