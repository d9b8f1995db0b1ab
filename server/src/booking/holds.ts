import { graceEndsAt } from '@hemstund/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { transaction, type Transaction } from '../db/database';
import { visits, type VisitRow } from '../db/schema/visits';
import { isDropInOpen } from '../dropIn/queue';
import { isUndecided } from '../payments/paymentState';
import { paymentsOf, syncSoon } from '../payments/settleMoney';
import { cancelVisit, lockVisit, moveVisit } from '../visits/moveVisit';

/** How long a lapsed hold waits for a silent gateway to say whether it was paid. Its slot is on offer meanwhile. */
const LAST_LOOK_UP_MINUTES = 15;

export function hasLapsed({ holdExpiresAt }: VisitRow, now: Date): boolean {
  return holdExpiresAt !== null && holdExpiresAt <= now;
}

/** Ends a locked visit's hold if it has been paid, or if its time is up and the last look-up found no payment. */
export async function resolveHold(tx: Transaction, visit: VisitRow, now: Date): Promise<VisitRow> {
  if (visit.status !== 'pending_payment') return visit;
  if (visit.paymentId) return confirmHold(tx, visit, now);
  if (!hasLapsed(visit, now)) return visit;

  // A checkout without a reference never got as far as a page to pay on.
  const payable = (await paymentsOf(tx, visit.id)).find((each) => isUndecided(each) && each.providerRef);
  if (payable?.status === 'open') {
    await syncSoon(tx, payable.id, now, { status: 'closing' });
    return visit;
  }
  const awaitsAnswer = payable && now < addMinutes(payable.changedAt, LAST_LOOK_UP_MINUTES);
  return awaitsAnswer ? visit : cancelVisit(tx, visit, 'hold_expired', now);
}

/** Schedules a hold that has found its payer, unless there is no longer a visit to be had. */
export async function confirmHold(tx: Transaction, visit: VisitRow, now: Date): Promise<VisitRow> {
  if (visit.kind === 'drop_in' && !(await isDropInOpen(tx, visit.specialty))) {
    return cancelVisit(tx, visit, 'drop_in_closed', now);
  }
  if (visit.scheduledAt && now >= graceEndsAt(visit.scheduledAt)) {
    return cancelVisit(tx, visit, 'hold_expired', now);
  }
  return moveVisit(tx, visit, 'scheduled', now);
}

export async function expireHolds({ db, clock }: Context): Promise<void> {
  const lapsed = await db
    .select({ id: visits.id })
    .from(visits)
    .where(lte(visits.holdExpiresAt, clock.now()));
  for (const { id } of lapsed) {
    await transaction(db, async (tx) => resolveHold(tx, await lockVisit(tx, id), clock.now()));
  }
}
