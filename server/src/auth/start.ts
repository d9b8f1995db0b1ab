import { setTimeout as delay } from 'node:timers/promises';
import { SIGN_IN_TIMEOUT_MS, type Parsed } from '@hemstund/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { signInAttempts, type SignInAttempt, type SignInRequest } from '../db/schema/signIn';
import { assertOwnReturnUrl } from '../http/returnUrl';
import { hashSecret } from '../sessions/sessions';
import { findAttempt, placeOrder } from './attempts';
import { qrDataOf } from './qr';

const ORDER_WAIT_MS = 9000;
const ORDER_CHECK_MS = 200;

/** Starting again with the same key makes no second order, and answers with the first. */
export async function startSignIn(
  context: Context,
  key: string,
  request: SignInRequest,
): Promise<Parsed<'POST /auth/eid/start', 'reply'>> {
  const { db, clock, eid, settings } = context;
  if (request.returnUrl) assertOwnReturnUrl(settings, request.returnUrl);

  const expiresAt = addMilliseconds(clock.now(), SIGN_IN_TIMEOUT_MS);
  const [created] = await db
    .insert(signInAttempts)
    .values({ keyHash: hashSecret(key), request, expiresAt, collectAt: expiresAt })
    .onConflictDoNothing()
    .returning();
  if (created) await placeOrder(context, created);

  const attempt = await waitForOrder(db, key);
  if (!attempt?.order || attempt.failure)
    return { status: 'failed', failure: attempt?.failure ?? 'interrupted' };

  const { autoStartToken } = attempt.order;
  return {
    status: 'started',
    autoStartToken,
    launchUrl: eid.launchUrl(autoStartToken, request.device),
    qrData: qrDataOf(attempt.order, clock.now()),
    expiresAt: attempt.expiresAt,
  };
}

/** The second request of a double tap waits here for the first, which may be on another server. */
async function waitForOrder(db: Queries, key: string): Promise<SignInAttempt | undefined> {
  for (let waitedMs = 0; waitedMs < ORDER_WAIT_MS; waitedMs += ORDER_CHECK_MS) {
    const attempt = await findAttempt(db, key);
    if (attempt?.order || attempt?.failure) return attempt;
    await delay(ORDER_CHECK_MS);
  }
}
