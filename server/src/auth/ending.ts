import { subMinutes } from 'date-fns/subMinutes';
import { and, lte } from 'drizzle-orm';
import { enqueue } from '../background/jobs';
import type { Context } from '../context';
import { signInAttempts } from '../db/schema/signIn';
import { cancelOrder, hasKey, isUnderWay } from './attempts';
import { isCollectable } from './collect';

/** How long past its timeout a suspended app can still fetch an attempt's outcome. */
const OUTCOME_KEPT_MINUTES = 3;

export async function cancelSignIn(context: Context, key: string): Promise<void> {
  const [attempt] = await context.db
    .update(signInAttempts)
    .set({ failure: 'cancelled' })
    .where(and(hasKey(key), isUnderWay))
    .returning();
  if (attempt?.order) await cancelOrder(context, attempt.order.orderRef);
}

/** Forgets old attempts, and has each abandoned one collected a last time, which ends it and its order. */
export async function sweepAttempts({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.delete(signInAttempts).where(lte(signInAttempts.expiresAt, subMinutes(now, OUTCOME_KEPT_MINUTES)));

  const abandoned = await db
    .select({ id: signInAttempts.id })
    .from(signInAttempts)
    .where(and(lte(signInAttempts.expiresAt, now), isCollectable(now)));
  for (const { id } of abandoned) await enqueue(db, 'endSignIn', id);
}
