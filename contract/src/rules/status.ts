import type { VisitStatus } from '../vocabulary';

const MOVES: Record<VisitStatus, readonly VisitStatus[]> = {
  pending_payment: ['scheduled', 'cancelled'],
  scheduled: ['ready', 'cancelled', 'late_cancelled', 'no_show'],
  ready: ['in_call', 'cancelled', 'late_cancelled', 'no_show'],
  // A call that nobody answers goes back to ready.
  in_call: ['completed', 'ready', 'cancelled'],
  completed: [],
  cancelled: [],
  no_show: [],
  late_cancelled: [],
};

export function canMove(from: VisitStatus, to: VisitStatus): boolean {
  return MOVES[from].includes(to);
}

export function isFinished(status: VisitStatus): boolean {
  return MOVES[status].length === 0;
}

export function isCancelled(status: VisitStatus): boolean {
  return status === 'cancelled' || status === 'late_cancelled';
}
