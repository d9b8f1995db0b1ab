import { date, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';

export const agreements = pgTable('agreements', {
  id: primaryId(),
  partner: text().notNull(),
  /** As the contract's `agreementCode` tidies it. */
  code: text().notNull().unique('agreements_code'),
  /** The last clinic day on which the code can be used. */
  endsOn: date(),
  revokedAt: instant(),
});
