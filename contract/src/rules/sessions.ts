import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const SIGN_IN_TIMEOUT_MS = 3 * MINUTE_MS;
export const SIGN_IN_POLL_MS = 2 * SECOND_MS;

const SESSION_IDLE_MS = 30 * MINUTE_MS;
const ATTENDING_MAX_MS = 2 * HOUR_MS;

/**
 * A session ends 30 minutes after the last activity. Attending (a call, the wait for one, drop-in duty)
 * is activity for up to two hours after the last touch.
 */
export function sessionEndsAt(touchedAt: Date, attendedAt: Date = touchedAt): Date {
  const attendedMs = Math.min(Math.max(attendedAt.getTime() - touchedAt.getTime(), 0), ATTENDING_MAX_MS);
  return new Date(touchedAt.getTime() + attendedMs + SESSION_IDLE_MS);
}
