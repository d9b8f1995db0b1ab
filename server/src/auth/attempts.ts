import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { signInAttempts, type SignInAttempt } from '../db/schema/signIn';
import { hashSecret } from '../sessions/sessions';
import { failureOfError } from './hints';

export const isUnderWay = and(isNull(signInAttempts.failure), isNull(signInAttempts.userId));
export const hasKey = (key: string) => eq(signInAttempts.keyHash, hashSecret(key));

export async function findAttempt(db: Queries, key: string): Promise<SignInAttempt | undefined> {
  const [attempt] = await db.select().from(signInAttempts).where(hasKey(key));
  return attempt;
}

/** Answers false and changes nothing if the attempt has ended, so its first outcome is its only one. */
export async function updateAttempt(
  db: Queries,
  id: string,
  changes: Partial<SignInAttempt>,
): Promise<boolean> {
  const { rowCount } = await db
    .update(signInAttempts)
    .set(changes)
    .where(and(eq(signInAttempts.id, id), isUnderWay));
  return rowCount === 1;
}

/** Gives the attempt a new e-ID order, or ends it with the reason why there is none. */
export async function placeOrder(context: Context, { id, request }: SignInAttempt): Promise<void> {
  const { db, clock, eid, log } = context;
  const { endUserIp, returnUrl, method } = request;

  // A return address would open on the phone that scans the code, which is the wrong device.
  const order = await eid
    .start({ endUserIp, returnUrl: method === 'this_device' ? returnUrl : undefined })
    .catch(async (err: unknown) => {
      log.warn({ err }, 'could not start an e-ID order');
      await updateAttempt(db, id, { failure: failureOfError(err) });
    });
  if (!order) return;

  const now = clock.now();
  const isWanted = await updateAttempt(db, id, {
    order: { ...order, receivedAtMs: now.getTime() },
    collectAt: now,
  });
  if (!isWanted) await cancelOrder(context, order.orderRef);
}

/** A failure is only logged, since an order that is left alone ends by itself. */
export async function cancelOrder({ eid, log }: Context, orderRef: string): Promise<void> {
  await eid.cancel(orderRef).catch((err: unknown) => log.info({ err }, 'could not cancel an e-ID order'));
}
