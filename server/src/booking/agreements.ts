import { clinicDayOf } from '@hemstund/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Queries } from '../db/database';
import { agreementGuesses, agreements } from '../db/schema/agreements';
import { Refusal } from '../http/refusal';

const MAX_WRONG_GUESSES = 10;
const GUESS_WINDOW_MINUTES = 15;

type Agreement = typeof agreements.$inferSelect;

/** The agreement behind a code that the patient has saved, if it is in force. */
export async function findAgreement(
  db: Queries,
  code: string | null,
  now: Date,
): Promise<Agreement | undefined> {
  if (!code) return undefined;
  const hasNotEnded = or(isNull(agreements.endsOn), gte(agreements.endsOn, clinicDayOf(now)));
  const [agreement] = await db
    .select()
    .from(agreements)
    .where(and(eq(agreements.code, code), isNull(agreements.revokedAt), hasNotEnded));
  return agreement;
}

/** The agreement behind a code that someone typed. After too many wrong ones, a right one is refused too. */
export async function checkAgreement(
  { db, clock }: Context,
  userId: string,
  code: string,
): Promise<Agreement> {
  const now = clock.now();
  const agreement = await findAgreement(db, code, now);
  const wrongBefore = await countGuess(db, userId, agreement ? 0 : 1, now);
  if (wrongBefore >= MAX_WRONG_GUESSES) throw new Refusal('too_many_requests');
  if (!agreement) throw new Refusal('agreement_invalid');
  return agreement;
}

/** One statement, so that guesses sent at once or to several servers are still counted one by one. */
async function countGuess(db: Queries, userId: string, added: number, now: Date): Promise<number> {
  const { wrong, resetsAt } = agreementGuesses;
  const startsOver = sql`${wrong} = 0 or ${resetsAt} <= ${now}`;
  const counted = await db
    .insert(agreementGuesses)
    .values({ userId, wrong: added, resetsAt: addMinutes(now, GUESS_WINDOW_MINUTES) })
    .onConflictDoUpdate({
      target: agreementGuesses.userId,
      set: {
        wrong: sql`excluded.wrong + case when ${startsOver} then 0 else ${wrong} end`,
        resetsAt: sql`case when ${startsOver} then excluded.resets_at else ${resetsAt} end`,
      },
    })
    .returning();
  return onlyRow(counted).wrong - added;
}
