import { CHARGE_REASONS } from '@hemstund/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { visits } from './visits';

const moneyColumns = () => ({
  id: primaryId(),
  visitId: uuid()
    .notNull()
    .references(() => visits.id),
  /** The provider's own name for the card payment. */
  providerRef: text(),
  createdAt: instant().notNull(),
});

export const chargeReason = pgEnum('charge_reason', CHARGE_REASONS);
export const chargeStatus = pgEnum('charge_status', ['pending', 'paid', 'failed', 'refunded']);

/** What a visit costs. One that is billed to a partner stays pending: invoices are settled elsewhere. */
export const charges = pgTable(
  'charges',
  {
    ...moneyColumns(),
    amountSek: integer().notNull(),
    reason: chargeReason().notNull(),
    status: chargeStatus().notNull(),
    /** When it was cancelled or superseded. Until then it is the visit's live charge. */
    voidedAt: instant(),
  },
  (charge) => [
    uniqueIndex('charges_one_live')
      .on(charge.visitId)
      .where(sql`${charge.voidedAt} is null`),
    index('charges_of_visit').on(charge.visitId),
  ],
);
export type ChargeRow = typeof charges.$inferSelect;

/** The gateway's statuses, and `closing` for a checkout that we have yet to cancel there. */
export const paymentStatus = pgEnum('payment_status', ['open', 'closing', 'cancelled', 'paid']);

/** `due` waits for us to ask, and `pending` for the gateway. `failed` means that every attempt has. */
export const refundStatus = pgEnum('refund_status', ['due', 'pending', 'succeeded', 'failed']);

/** One checkout at the gateway. Its id is the idempotency key there. */
export const payments = pgTable(
  'payments',
  {
    ...moneyColumns(),
    amountOre: integer().notNull(),
    status: paymentStatus().notNull().default('open'),
    declined: boolean().notNull().default(false),
    refund: refundStatus(),
    refundAttempts: integer().notNull().default(0),
    changedAt: instant().notNull(),
    /** When to ask the gateway next. Null once nothing more can happen. */
    syncAt: instant(),
  },
  (payment) => [
    uniqueIndex('payments_one_open')
      .on(payment.visitId)
      .where(sql`${payment.status} = 'open'`),
    index('payments_of_visit').on(payment.visitId),
    index('payments_due')
      .on(payment.syncAt)
      .where(sql`${payment.syncAt} is not null`),
    check('payments_refund_of_paid', sql`${payment.refund} is null or ${payment.status} = 'paid'`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;
