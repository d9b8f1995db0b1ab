import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@hemstund/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { PaymentRow } from '../db/schema/money';
import type { Checkout } from './gateway';

/** The wait before each attempt at a refund. When the last has failed, a coordinator takes over. */
const REFUND_WAITS_MS = [0, MINUTE_MS, 10 * MINUTE_MS, HOUR_MS, 6 * HOUR_MS, DAY_MS];
const CHECKOUT_LIFE_MS = DAY_MS;
const MIN_SYNC_WAIT_MS = 5 * SECOND_MS;
const MAX_SYNC_WAIT_MS = 15 * MINUTE_MS;
/** Money can land on a cancelled checkout, and a refund can be reversed, with no callback to say so. */
const WATCH_MS = 30 * DAY_MS;
const MAX_WATCH_WAIT_MS = DAY_MS;

const msSince = (time: Date, now: Date) => now.getTime() - time.getTime();

/** The payment, given what the gateway said. Answers can overtake each other, so an old one undoes nothing. */
export function withAnswer(payment: PaymentRow, checkout: Checkout | null, now: Date): PaymentRow {
  const status = statusAfter(payment, checkout, now);
  if (!checkout) return { ...payment, status };
  return {
    ...payment,
    status,
    providerRef: checkout.reference,
    declined: status === 'open' && checkout.declined,
    refund: refundAfter(payment, checkout),
    refundAttempts: Math.max(payment.refundAttempts, checkout.refunds.length),
  };
}

function statusAfter(payment: PaymentRow, checkout: Checkout | null, now: Date): PaymentRow['status'] {
  if (payment.status === 'paid') return 'paid';
  if (checkout && checkout.status !== 'open') return checkout.status;
  if (payment.status === 'open' && msSince(payment.createdAt, now) < CHECKOUT_LIFE_MS) return 'open';
  return checkout ? 'closing' : 'cancelled';
}

function refundAfter(payment: PaymentRow, checkout: Checkout): PaymentRow['refund'] {
  const attempts = checkout.refunds.map(({ status }) => status);
  if (checkout.status !== 'paid' || attempts.length < payment.refundAttempts) return payment.refund;

  const isOurPrice = checkout.amountOre === payment.amountOre && checkout.currency === 'SEK';
  if (isOurPrice && !payment.refund) return null;
  if (attempts.includes('succeeded')) return 'succeeded';
  if (attempts.includes('pending')) return payment.refund === 'succeeded' ? 'succeeded' : 'pending';
  return attempts.length < REFUND_WAITS_MS.length ? 'due' : 'failed';
}

export function isTimeToRefund({ refund, refundAttempts, changedAt }: PaymentRow, now: Date): boolean {
  return refund === 'due' && msSince(changedAt, now) >= (REFUND_WAITS_MS[refundAttempts] ?? Infinity);
}

/** The payer may have the page, and we have yet to hear how it ended. */
export function isUndecided({ status }: PaymentRow): boolean {
  return status === 'open' || status === 'closing';
}

/** The longer nothing has changed, the longer the wait. */
export function backOff({ changedAt }: PaymentRow, now: Date, maxWaitMs = MAX_SYNC_WAIT_MS): Date {
  return addMilliseconds(now, Math.min(Math.max(msSince(changedAt, now) / 2, MIN_SYNC_WAIT_MS), maxWaitMs));
}

/** When to ask again after an answer, or null if there is no more to learn. */
export function nextSyncAt(payment: PaymentRow, now: Date): Date | null {
  const { status, refund, changedAt } = payment;
  if (isUndecided(payment) || refund === 'due' || refund === 'pending') return backOff(payment, now);
  const isKept = status === 'paid' && !refund;
  return isKept || msSince(changedAt, now) >= WATCH_MS ? null : backOff(payment, now, MAX_WATCH_WAIT_MS);
}
