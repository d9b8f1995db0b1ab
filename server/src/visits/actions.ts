import {
  cancellationTerms,
  canJoin,
  canMarkNoShow,
  isCancelled,
  isKeptWaiting,
  type CancelCause,
  type Parsed,
} from '@hemstund/contract';
import type { VisitRow } from '../db/schema/visits';
import { Refusal } from '../http/refusal';
import { openTask } from '../staff/tasks';
import type { VisitAction } from './actOnVisit';
import { cancelVisit, moveVisit, updateVisit } from './moveVisit';

// Each action succeeds without effect if it has already been done, so a request can be sent again.

export const cancelForClinic: VisitAction = async (tx, visit, now) => {
  if (visit.status !== 'cancelled') await cancelVisit(tx, visit, 'clinic', now);
};

export function cancelForPatient(acceptsLateFee: boolean): VisitAction {
  return async (tx, visit, now) => {
    if (isCancelled(visit.status)) return;
    const terms = cancellationTerms(visit, now);
    if (!terms) throw new Refusal('visit_changed');
    if (terms === 'late' && !acceptsLateFee) throw new Refusal('late_fee_applies');
    const status = terms === 'late' ? 'late_cancelled' : 'cancelled';
    await moveVisit(tx, visit, status, now, { cancelCause: patientsCause(visit, now) });
  };
}

function patientsCause(visit: VisitRow, now: Date): CancelCause {
  if (visit.status === 'pending_payment') return 'hold_released';
  return isKeptWaiting(visit, now) ? 'not_called' : 'patient';
}

/** What a patient's arrival changes. Their wait starts anew only after a missed call. */
export function arrival({ readyAt, missedCallAt }: VisitRow, now: Date) {
  return { readyAt: readyAt && !missedCallAt ? readyAt : now, missedCallAt: null };
}

export const reportReady: VisitAction = async (tx, visit, now) => {
  if (!canJoin(visit, now)) {
    throw new Refusal(visit.status === 'scheduled' ? 'too_early_to_join' : 'visit_changed');
  }
  if (visit.status === 'scheduled') await moveVisit(tx, visit, 'ready', now, arrival(visit, now));
  else if (visit.missedCallAt) await updateVisit(tx, visit, arrival(visit, now));
};

export const recordNoShow: VisitAction = async (tx, visit, now) => {
  if (visit.status === 'no_show') return;
  if (!canMarkNoShow(visit, now)) throw new Refusal('not_a_no_show');
  await moveVisit(tx, visit, 'no_show', now);
};

export function closeWith(outcome: Parsed<'POST /visits/:id/close', 'body'>): VisitAction {
  const { note, followUpRequested } = outcome;
  return async (tx, visit, now) => {
    // A different note for a closed visit is refused below, rather than dropped in silence.
    if (visit.note === note && visit.followUpRequested === followUpRequested) return;
    await moveVisit(tx, visit, 'completed', now, outcome);
    if (followUpRequested) await openTask(tx, 'follow_up', visit.id, now);
  };
}
