import { addMinutes } from 'date-fns/addMinutes';
import { isBefore } from 'date-fns/isBefore';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { Instant } from '../time';
import type { VisitStatus } from '../vocabulary';
import { canMove, isFinished } from './status';

export const SLOT_MINUTES = 20;
export const HOLD_MINUTES = 10;
export const JOIN_OPENS_MINUTES = 10;
export const GRACE_MINUTES = 15;
export const RING_SECONDS = 45;
export const FREE_CANCELLATION_HOURS = 24;
const REMINDER_HOURS = 24;

/** What the rules need to know of a visit. A database row and an API reply both fit. */
interface VisitTiming {
  status: VisitStatus;
  /** A drop-in visit has no start until a specialist takes it. */
  scheduledAt: Instant | null;
  /** When the patient said "I'm ready", or last came back after a missed call. */
  readyAt: Instant | null;
  /** When a call last went unanswered. Cleared when the patient comes back. */
  missedCallAt: Instant | null;
}

export const holdEndsAt = (heldAt: Instant): Date => addMinutes(heldAt, HOLD_MINUTES);
export const joinOpensAt = (start: Instant): Date => subMinutes(start, JOIN_OPENS_MINUTES);

/** Until this moment either side may be late without consequence. */
export const graceEndsAt = (start: Instant): Date => addMinutes(start, GRACE_MINUTES);

/** Elapsed hours, so the clock time shifts across a daylight-saving change. The deadline itself is late. */
export const freeCancellationEndsAt = (start: Instant): Date => subHours(start, FREE_CANCELLATION_HOURS);

/** When to remind, or null for a visit booked so late that the confirmation is enough. */
export function reminderDueAt(start: Instant, bookedAt: Instant): Date | null {
  const due = subHours(start, REMINDER_HOURS);
  return isBefore(due, bookedAt) ? null : due;
}

/** There is no closing time: a late patient can join until a coordinator marks the no-show. */
export function canJoin({ status, scheduledAt }: VisitTiming, now: Instant): boolean {
  if (!scheduledAt || status === 'pending_payment' || isFinished(status)) return false;
  return !isBefore(now, joinOpensAt(scheduledAt));
}

function isPastGrace({ scheduledAt }: VisitTiming, now: Instant): boolean {
  return scheduledAt !== null && !isBefore(now, graceEndsAt(scheduledAt));
}

/** The patient was ready in time and still waits. Someone who comes later has missed the visit, and earns no refund. */
export function isKeptWaiting(visit: VisitTiming, now: Instant): boolean {
  const { status, readyAt, missedCallAt } = visit;
  if (status !== 'ready' || !readyAt || missedCallAt) return false;
  return isPastGrace(visit, now) && !isPastGrace(visit, readyAt);
}

export function canMarkNoShow(visit: VisitTiming, now: Instant): boolean {
  const absent = visit.status === 'scheduled' || (visit.status === 'ready' && visit.missedCallAt !== null);
  return absent && isPastGrace(visit, now);
}

/** What cancelling now means for the patient: no cost, the fee, or null when they can no longer cancel. */
export function cancellationTerms(visit: VisitTiming, now: Instant): 'free' | 'late' | null {
  if (visit.status === 'pending_payment') return 'free';
  if (!canMove(visit.status, 'late_cancelled')) return null;
  if (!visit.scheduledAt || isKeptWaiting(visit, now)) return 'free';
  return isBefore(now, freeCancellationEndsAt(visit.scheduledAt)) ? 'free' : 'late';
}
