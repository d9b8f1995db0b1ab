import { addSeconds } from 'date-fns/addSeconds';
import { and, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { signInAttempts, type SignInAttempt } from '../db/schema/signIn';
import { admit } from './admit';
import { cancelOrder, isUnderWay, placeOrder, updateAttempt } from './attempts';
import type { EidProgress } from './eid';
import { failureOfError, failureOfHint, isTemporary, stepOfHint } from './hints';

/** BankID allows one collect a second. */
const REST_SECONDS = 1;
/** Outlasts two calls that time out, so only a collector that has died loses its turn. */
const TURN_SECONDS = 20;
const MAX_UNANSWERED_COLLECTS = 5;

export const isCollectable = (now: Date) => and(isUnderWay, lte(signInAttempts.collectAt, now));

/** Asks the e-ID service how an attempt is going and stores the answer, unless it is another's turn. */
export async function collect(context: Context, which: SQL): Promise<void> {
  const { db, clock, eid } = context;
  const now = clock.now();
  const [attempt] = await db
    .update(signInAttempts)
    .set({ collectAt: addSeconds(now, TURN_SECONDS) })
    .where(and(which, isCollectable(now)))
    .returning();
  if (!attempt) return;
  if (!attempt.order) {
    // The server that was making its first order has died.
    await updateAttempt(db, attempt.id, { failure: 'timed_out' });
    return;
  }

  const { orderRef } = attempt.order;
  await eid.collect(orderRef).then(
    (progress) => storeProgress(context, attempt, orderRef, progress),
    (error: unknown) => storeError(context, attempt, error),
  );
}

async function storeProgress(
  context: Context,
  attempt: SignInAttempt,
  orderRef: string,
  progress: EidProgress,
) {
  const { db, clock } = context;
  const { id, expiresAt, request } = attempt;
  const now = clock.now();
  if (progress.status === 'complete') return admit(context, attempt, progress.completionData);

  const { status, hintCode } = progress;
  const wasNeverScanned =
    status === 'failed' && hintCode === 'startFailed' && request.method === 'other_device';

  if (status === 'failed' && !wasNeverScanned) {
    await updateAttempt(db, id, { failure: failureOfHint(hintCode) });
  } else if (now >= expiresAt) {
    await updateAttempt(db, id, { failure: 'timed_out' });
    if (status === 'pending') await cancelOrder(context, orderRef);
  } else if (wasNeverScanned) {
    await placeOrder(context, attempt);
  } else {
    const collectAt = addSeconds(now, REST_SECONDS);
    await updateAttempt(db, id, { step: stepOfHint(hintCode), unansweredCollects: 0, collectAt });
  }
}

async function storeError({ db, clock, log }: Context, attempt: SignInAttempt, err: unknown) {
  log.warn({ err }, 'could not collect an e-ID order');
  const unansweredCollects = attempt.unansweredCollects + 1;
  const changes =
    isTemporary(err) && unansweredCollects < MAX_UNANSWERED_COLLECTS
      ? { unansweredCollects, collectAt: addSeconds(clock.now(), REST_SECONDS) }
      : { failure: failureOfError(err) };
  await updateAttempt(db, attempt.id, changes);
}
