import { chargeReasonFor } from '@hemstund/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { enqueue } from '../background/jobs';
import { oncePer, type Queries, type Transaction } from '../db/database';
import { placeholders } from '../db/placeholders';
import { charges, payments, type ChargeRow, type PaymentRow } from '../db/schema/money';
import { visits, type VisitRow } from '../db/schema/visits';

const statements = oncePer((db: Queries) => ({
  paymentsOfVisit: db
    .select()
    .from(payments)
    .where(eq(payments.visitId, sql.placeholder('visitId')))
    .prepare('payments_of_visit'),
  voidOtherCharge: db
    .update(charges)
    .set(placeholders('voidedAt'))
    .where(
      and(
        eq(charges.visitId, sql.placeholder('visitId')),
        isNull(charges.voidedAt),
        sql`${charges.reason} is distinct from ${sql.placeholder('reason')}`,
      ),
    )
    .prepare('void_other_charge'),
  saveLiveCharge: db
    .insert(charges)
    .values(placeholders('visitId', 'amountSek', 'reason', 'status', 'providerRef', 'createdAt'))
    .onConflictDoUpdate({
      target: charges.visitId,
      targetWhere: isNull(charges.voidedAt),
      set: { status: sql`excluded.status`, providerRef: sql`excluded.provider_ref` },
    })
    .prepare('save_live_charge'),
}));

export function paymentsOf(db: Queries, visitId: string): Promise<PaymentRow[]> {
  return statements(db).paymentsOfVisit.execute({ visitId });
}

export function patientPays({ status, agreementCode }: VisitRow): boolean {
  return chargeReasonFor(status) !== null && !agreementCode;
}

/** Stores any decision about a payment, and has it synced with the gateway as soon as the transaction commits. */
export async function syncSoon(
  db: Queries,
  id: string,
  now: Date,
  decision?: { status: 'closing' } | { refund: 'due' },
): Promise<void> {
  const { rowCount } = await db
    .update(payments)
    .set({ syncAt: now, ...(decision && { ...decision, changedAt: now }) })
    .where(eq(payments.id, id));
  if (rowCount) await enqueue(db, 'syncPayment', id);
}

/**
 * Makes a locked visit cost nothing or its price, once, from one payer. It goes by how the visit and its
 * payments stand and not by what just happened, so no order or repetition of events can mislead it.
 */
export async function settleMoney(tx: Transaction, visit: VisitRow, now: Date): Promise<VisitRow> {
  const all = await paymentsOf(tx, visit.id);
  const inHand = all.filter(({ status, refund }) => status === 'paid' && !refund);
  const wantsMoney = patientPays(visit);
  const paidBy = all.find(({ id }) => id === visit.paymentId) ?? (wantsMoney ? inHand[0] : undefined);

  for (const payment of inHand) {
    if (!wantsMoney || payment !== paidBy) await syncSoon(tx, payment.id, now, { refund: 'due' });
  }
  const open = all.find(({ status }) => status === 'open');
  if (open && (!wantsMoney || paidBy)) await syncSoon(tx, open.id, now, { status: 'closing' });

  await saveCharge(
    tx,
    visit,
    { status: chargeStatus(paidBy, open), providerRef: paidBy?.providerRef ?? null },
    now,
  );

  if (!paidBy || visit.paymentId) return visit;
  await tx.update(visits).set({ paymentId: paidBy.id }).where(eq(visits.id, visit.id));
  return { ...visit, paymentId: paidBy.id };
}

function chargeStatus(paidBy?: PaymentRow, open?: PaymentRow): ChargeRow['status'] {
  if (paidBy) return paidBy.refund === 'succeeded' ? 'refunded' : 'paid';
  return open?.declined ? 'failed' : 'pending';
}

/** A fee supersedes the visit charge and takes over its standing. A free cancellation leaves no live charge. */
async function saveCharge(
  tx: Transaction,
  visit: VisitRow,
  standing: Pick<ChargeRow, 'status' | 'providerRef'>,
  now: Date,
): Promise<void> {
  const reason = chargeReasonFor(visit.status);
  const charge = { ...standing, visitId: visit.id, amountSek: visit.priceSek, reason };

  if (reason !== 'visit') await statements(tx).voidOtherCharge.execute({ ...charge, voidedAt: now });
  if (reason) await statements(tx).saveLiveCharge.execute({ ...charge, createdAt: now });
  else if (visit.paymentId) await tx.update(charges).set(standing).where(eq(charges.visitId, visit.id));
}
