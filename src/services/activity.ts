import { MINUTE_MS, SECOND_MS, sessionEndsAt } from '@hemstund/contract';
import { request } from '../api/request';
import { serverNow } from '../store/serverClock';
import { endSession, extendSession, isSessionOver, useSession } from '../store/session';
import { stopAll } from '../utils/stopAll';
import { onReturnToFront } from './foreground';

const REPORT_EVERY_MS = MINUTE_MS;
const REVIEW_EVERY_MS = 5 * SECOND_MS;
const LAST_WORD_TIMEOUT_MS = 3 * SECOND_MS;

let touchedAt = new Date(0);
let reportedAtMs = 0;
let hasUnreportedTouch = false;
let attendingCount = 0;

/**
 * Ends a session that has been idle too long. The server has the last word if it answers at once,
 * since after a sleep only the device's clock, which may have been changed, says that time is up.
 */
export async function lockIfIdle(): Promise<void> {
  if (!useSession.getState().token || !isSessionOver()) return;
  await request('GET /me', { timeoutMs: LAST_WORD_TIMEOUT_MS }).catch(
    () => isSessionOver() && endSession('session_expired'),
  );
}

export async function noteTouch(): Promise<void> {
  // A touch that comes too late must not revive the session.
  await lockIfIdle();
  touchedAt = serverNow();
  hasUnreportedTouch = true;
  reportIfDue();
}

/** Counts as activity, without any touch, until the returned function is called. */
export function attend(): () => void {
  attendingCount += 1;
  return () => {
    attendingCount -= 1;
  };
}

function reportIfDue(): void {
  const now = serverNow();
  const attending = attendingCount > 0;
  if (!useSession.getState().token || !(hasUnreportedTouch || attending)) return;
  if (Math.abs(now.getTime() - reportedAtMs) < REPORT_EVERY_MS) return;

  reportedAtMs = now.getTime();
  hasUnreportedTouch = false;
  extendSession(sessionEndsAt(touchedAt, attending ? now : touchedAt));
  const idleMs = Math.max(now.getTime() - touchedAt.getTime(), 0);
  request('POST /auth/activity', { body: { idleMs, attending } }).catch(() => (hasUnreportedTouch = true));
}

/** Keeps the session alive while the person is active, and locks the app when they are not. */
export function watchActivity(): () => void {
  const review = () => void lockIfIdle().then(reportIfDue);
  const timer = setInterval(review, REVIEW_EVERY_MS);
  reportedAtMs = 0;
  // Opening the app is a touch too.
  void noteTouch();
  return stopAll(onReturnToFront(review), () => clearInterval(timer));
}
