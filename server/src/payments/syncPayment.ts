import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { resolveHold } from '../booking/holds';
import type { Context } from '../context';
import { onlyRow, transaction, type Queries, type Transaction } from '../db/database';
import { payments, type PaymentRow } from '../db/schema/money';
import { tasks } from '../db/schema/tasks';
import { closeTasks, openTask } from '../staff/tasks';
import { announceVisit, lockVisit } from '../visits/moveVisit';
import type { Checkout } from './gateway';
import { backOff, isTimeToRefund, isUndecided, nextSyncAt, withAnswer } from './paymentState';
import { paymentsOf, settleMoney } from './settleMoney';

/**
 * Brings one payment into line with the gateway: looks it up or cancels it, and refunds it if that is due.
 * It is safe to run at any time, twice at once, and to be cut off anywhere.
 */
export async function syncPayment(context: Context, id: string): Promise<void> {
  const { db, clock, gateway } = context;
  const payment = await readPayment(db, id);
  // Booking the next try first covers an outage or a crash in this one.
  await db
    .update(payments)
    .set({ syncAt: backOff(payment, clock.now()) })
    .where(eq(payments.id, id));

  const checkout = await (payment.status === 'closing' ? gateway.cancel(id) : gateway.lookUp(id));
  const current = await recordAnswer(context, payment, checkout);

  if (isTimeToRefund(current, clock.now())) {
    // The key follows from the attempts that have failed, so a repeat after a lost reply has the same one.
    const refundKey = `${id}-${current.refundAttempts + 1}`;
    await recordAnswer(context, payment, await gateway.refund(id, refundKey));
  }
}

/** Asks the gateway, now, whether the visit has been paid. */
export async function lookUpPayments(context: Context, visitId: string): Promise<void> {
  const undecided = (await paymentsOf(context.db, visitId)).filter(isUndecided);
  for (const { id } of undecided) await syncPayment(context, id);
}

/** Stores what the gateway said, with all that follows from it. Nothing else marks money as paid or refunded. */
export function recordAnswer({ db, clock }: Context, { id, visitId }: PaymentRow, checkout: Checkout | null) {
  return transaction(db, async (tx) => {
    const visit = await lockVisit(tx, visitId);
    const now = clock.now();
    const before = await readPayment(tx, id);
    const answered = withAnswer(before, checkout, now);
    const isNews = !isDeepStrictEqual(answered, before);
    const after = isNews ? { ...answered, changedAt: now } : before;
    await tx
      .update(payments)
      .set({ ...after, syncAt: nextSyncAt(after, now) })
      .where(eq(payments.id, id));
    if (!isNews) return after;

    if ((before.refund === 'failed') !== (after.refund === 'failed'))
      await updateRefundTask(tx, visitId, now);
    await resolveHold(tx, await settleMoney(tx, visit, now), now);
    await announceVisit(tx, visit);
    return readPayment(tx, id);
  });
}

async function readPayment(db: Queries, id: string): Promise<PaymentRow> {
  return onlyRow(await db.select().from(payments).where(eq(payments.id, id)));
}

/** The task goes away again if the provider pays back after all, so that nobody pays back twice. */
async function updateRefundTask(tx: Transaction, visitId: string, now: Date): Promise<void> {
  const hasFailed = (await paymentsOf(tx, visitId)).some(({ refund }) => refund === 'failed');
  if (hasFailed) await openTask(tx, 'refund_failed', visitId, now);
  else await closeTasks(tx, and(eq(tasks.visitId, visitId), eq(tasks.kind, 'refund_failed')), now);
}
