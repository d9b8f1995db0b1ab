import { eq, lte } from 'drizzle-orm';
import type { Area } from '../area';
import { sessions } from '../db/schema/people';
import { endSessions, recordActivity } from './sessions';

export const sessionsArea: Area = {
  routes(on, context) {
    on('POST /auth/activity', ({ sessionId, body }) => recordActivity(context, sessionId, body));
    on('POST /auth/sign-out', ({ sessionId }) =>
      endSessions(context.db, eq(sessions.id, sessionId), 'not_signed_in'),
    );
  },
  sweep: ({ db, clock }) => endSessions(db, lte(sessions.expiresAt, clock.now()), 'session_expired'),
};
