import { createHash, randomBytes } from 'node:crypto';
import { sessionEndsAt, type EventOf, type Parsed } from '@hemstund/contract';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, eq, gt, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { oncePer, type Queries } from '../db/database';
import { sessions, users, type UserRow } from '../db/schema/people';
import { publish } from '../realtime/publish';

export interface Session {
  id: string;
  user: UserRow;
}

/** Tokens and sign-in keys are long and random, so a plain hash is enough to make a stolen table useless. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export async function startSession(
  db: Queries,
  userId: string,
  now: Date,
  token = randomBytes(32).toString('base64url'),
): Promise<string> {
  await db.insert(sessions).values({ userId, tokenHash: hashSecret(token), expiresAt: sessionEndsAt(now) });
  return token;
}

const liveSession = oncePer((db: Queries) =>
  db
    .select({ id: sessions.id, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        isNull(users.deactivatedAt),
      ),
    )
    .prepare('live_session'),
);

export async function findSession({ db, clock }: Context, token: string): Promise<Session | null> {
  const [session] = await liveSession(db).execute({ tokenHash: hashSecret(token), now: clock.now() });
  return session ?? null;
}

export async function recordActivity(
  { db, clock }: Context,
  sessionId: string,
  { idleMs, attending }: Parsed<'POST /auth/activity', 'body'>,
): Promise<void> {
  const now = clock.now();
  const touchedAt = subMilliseconds(now, idleMs);
  const expiresAt = sessionEndsAt(touchedAt, attending ? now : touchedAt);
  await db
    .update(sessions)
    .set({ expiresAt })
    .where(and(eq(sessions.id, sessionId), lt(sessions.expiresAt, expiresAt)));
}

/** Ends the matching sessions and closes their sockets, on whichever server they are. */
export async function endSessions(
  db: Queries,
  which: SQL,
  code: EventOf<'session.ended'>['code'],
): Promise<void> {
  const ended = await db.delete(sessions).where(which).returning({ id: sessions.id });
  const topics = ended.map(({ id }) => `session:${id}` as const);
  await publish(db, topics, { type: 'session.ended', code });
}
