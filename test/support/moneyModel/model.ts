// What the clinic's rules say should happen, written without any of the product's code.

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export interface ModelVisit {
  id: string;
  patient;
  /** Neither is set for a drop-in that has yet to be taken. */
  slot?;
  startMs?: number;
  status: string;
  billed: boolean;
  createdMs: number;
}

export class Model {
  visits: ModelVisit[] = [];
  onDuty = true;
  gatewayUp = true;

  constructor(public nowMs: number) {}

  hasLapsed(visit: ModelVisit) {
    return isHold(visit) && this.nowMs >= visit.createdMs + 10 * MINUTE_MS;
  }

  isOpenToJoin(visit: ModelVisit) {
    return this.nowMs >= visit.startMs - 10 * MINUTE_MS;
  }

  isPastGrace(visit: ModelVisit) {
    return this.nowMs >= visit.startMs + 15 * MINUTE_MS;
  }

  costsToCancel(visit: ModelVisit) {
    if (isHold(visit) || (visit.status === 'ready' && this.isPastGrace(visit))) return false;
    return this.nowMs >= visit.startMs - DAY_MS;
  }

  /** Why the patient cannot have the slot, or drop-in without one, even after giving up `released`. */
  obstacleTo(patient, slot, released?: ModelVisit) {
    const others = this.visits.filter((visit) => visit !== released);
    const own = others.filter((visit) => visit.patient === patient && isUnfinished(visit));
    if (!slot && !this.onDuty) return 'drop_in_closed';
    if (!slot) return own.some((visit) => !visit.slot) ? 'already_queued' : undefined;

    const startMs = slot.start.getTime();
    const isTaken = others.some((visit) => visit.slot === slot && !visit.status.endsWith('cancelled'));
    if (isTaken || startMs <= this.nowMs) return 'slot_taken';
    return own.some((visit) => Math.abs(visit.startMs - startMs) < 20 * MINUTE_MS)
      ? 'visit_overlaps'
      : undefined;
  }

  add(visit: Omit<ModelVisit, 'createdMs'>) {
    this.visits.push({ ...visit, startMs: visit.slot?.start.getTime(), createdMs: this.nowMs });
  }
}

export const isHold = ({ status }: ModelVisit) => status === 'pending_payment';
export const isQueued = ({ status, slot }: ModelVisit) => status === 'scheduled' && !slot;
export const isUnfinished = ({ status }: ModelVisit) =>
  ['pending_payment', 'scheduled', 'ready'].includes(status);
export const owesByCard = ({ status, billed }: ModelVisit) => status !== 'cancelled' && !billed;
