import { createHmac, randomBytes } from 'node:crypto';
import type { Parsed } from '@hemstund/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, transaction } from '../db/database';
import { signInAttempts } from '../db/schema/signIn';
import { findSession, startSession } from '../sessions/sessions';
import { findAttempt, hasKey } from './attempts';
import { collect } from './collect';

export async function signInResult(
  context: Context,
  key: string,
): Promise<Parsed<'GET /auth/eid/result', 'reply'>> {
  await collect(context, hasKey(key));

  const attempt = await findAttempt(context.db, key);
  if (!attempt) return { status: 'failed', failure: 'timed_out' };
  if (attempt.failure) return { status: 'failed', failure: attempt.failure };
  if (!attempt.userId) return { status: 'pending', step: attempt.step };

  const token = await sessionToken(context, key, attempt.userId);
  const session = await findSession(context, token);
  return session
    ? { status: 'complete', token, user: session.user }
    : { status: 'failed', failure: 'interrupted' };
}

/**
 * Starts the attempt's one session. The token is never stored, yet the key's holder gets the same one
 * every time, so a reply can be lost.
 */
function sessionToken({ db, clock }: Context, key: string, userId: string): Promise<string> {
  const newSalt = randomBytes(32).toString('base64url');
  return transaction(db, async (tx) => {
    const { salt } = await tx
      .update(signInAttempts)
      .set({ tokenSalt: sql`coalesce(${signInAttempts.tokenSalt}, ${newSalt})` })
      .where(hasKey(key))
      .returning({ salt: sql<string>`${signInAttempts.tokenSalt}` })
      .then(onlyRow);
    const token = createHmac('sha256', salt).update(key).digest('base64url');
    if (salt === newSalt) await startSession(tx, userId, clock.now(), token);
    return token;
  });
}
