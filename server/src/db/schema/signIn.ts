import type { Parsed, SignInFailure, SignInStep } from '@hemstund/contract';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { EidCompletion, EidOrder } from '../../auth/eid';
import { instant, primaryId } from './columns';
import { users } from './people';

export type SignInRequest = Parsed<'POST /auth/eid/start', 'body'> & { endUserIp: string };

/** One try at signing in. It ends with a user or a failure, and is forgotten within minutes. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    id: primaryId(),
    keyHash: text().notNull().unique('sign_in_attempts_one_per_key'),
    request: jsonb().$type<SignInRequest>().notNull(),
    expiresAt: instant().notNull(),
    /** The latest e-ID order. An unscanned QR code gets a new one every 30 seconds. */
    order: jsonb().$type<EidOrder & { receivedAtMs: number }>(),
    /** No server asks the e-ID service about the order before this. */
    collectAt: instant().notNull(),
    unansweredCollects: integer().notNull().default(0),
    step: text().$type<SignInStep>().notNull().default('open_app'),
    failure: text().$type<SignInFailure>(),
    userId: uuid().references(() => users.id),
    /** Set when the session starts. Together with the key, which only the app has, it gives the token. */
    tokenSalt: text(),
  },
  (attempt) => [index('sign_in_attempts_due').on(attempt.expiresAt)],
);
export type SignInAttempt = typeof signInAttempts.$inferSelect;

/** BankID's signed proof of each identification, kept for audit. */
export const signInProofs = pgTable('sign_in_proofs', {
  id: primaryId(),
  /** Null if the sign-in was refused. */
  userId: uuid().references(() => users.id),
  completionData: jsonb().$type<EidCompletion>().notNull(),
  completedAt: instant().notNull(),
});
