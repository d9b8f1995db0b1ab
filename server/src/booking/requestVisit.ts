import { holdEndsAt, type Parsed } from '@hemstund/contract';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import type { UserRow } from '../db/schema/people';
import type { VisitRow } from '../db/schema/visits';
import { isDropInOpen } from '../dropIn/queue';
import { Refusal } from '../http/refusal';
import { cancelVisit, createVisit, updateVisit } from '../visits/moveVisit';
import type { Summary } from '../visits/summary';
import { checkAgreement } from './agreements';
import { confirmHold } from './holds';
import { claimSlot, startVisit } from './startVisit';

type VisitRequest = Parsed<'POST /visits', 'body'> | Parsed<'POST /drop-in/visits', 'body'>;

/** A patient asks for a slot or for drop-in. With an agreement it is theirs at once; otherwise it is held for payment. */
export async function requestVisit(
  context: Context,
  patient: UserRow,
  request: VisitRequest,
): Promise<Summary> {
  const { reason, agreementCode } = request;
  if (agreementCode) await checkAgreement(context, patient.id, agreementCode);

  const slotId = 'slotId' in request ? request.slotId : null;
  return startVisit(context, patient, slotId, async (tx, unfinished, now) => {
    const earlier = unfinished.find((visit) => matchesRequest(visit, request));
    if (earlier) return resume(tx, earlier, request, now);

    // If the new place is refused, the rollback gives the old hold back.
    const oldHold = unfinished.find(({ status }) => status === 'pending_payment');
    if (oldHold) await cancelVisit(tx, oldHold, 'hold_released', now);

    const visit = { ...(await claimPlace(tx, request, now)), patientId: patient.id, reason, agreementCode };
    if (agreementCode) return createVisit(tx, { ...visit, status: 'scheduled' }, now);
    return createVisit(tx, { ...visit, status: 'pending_payment', holdExpiresAt: holdEndsAt(now) }, now);
  });
}

function matchesRequest(visit: VisitRow, request: VisitRequest): boolean {
  if ('slotId' in request) return visit.slotId === request.slotId;
  if (visit.kind !== 'drop_in' || visit.specialty !== request.specialty) return false;
  return visit.status === 'pending_payment' || visit.reason === request.reason;
}

/** Asking again never extends a hold, but it may bring a new reason or an agreement. */
async function resume(tx: Transaction, visit: VisitRow, { reason, agreementCode }: VisitRequest, now: Date) {
  if (visit.status !== 'pending_payment') return visit;
  const hold = await updateVisit(tx, visit, { reason, agreementCode });
  return agreementCode ? confirmHold(tx, hold, now) : hold;
}

async function claimPlace(tx: Transaction, request: VisitRequest, now: Date) {
  if ('slotId' in request) {
    return { ...(await claimSlot(tx, request.slotId, now)), kind: 'booked_by_patient' } as const;
  }
  if (!(await isDropInOpen(tx, request.specialty))) throw new Refusal('drop_in_closed');
  return { specialty: request.specialty, kind: 'drop_in' } as const;
}
