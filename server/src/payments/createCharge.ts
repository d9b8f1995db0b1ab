import { hasLapsed } from '../booking/holds';
import type { Context } from '../context';
import { onlyRow, transaction } from '../db/database';
import { payments, type PaymentRow } from '../db/schema/money';
import type { UserRow } from '../db/schema/people';
import { assertAccess } from '../healthData';
import { Refusal } from '../http/refusal';
import { lockVisit } from '../visits/moveVisit';
import { patientPays, paymentsOf } from './settleMoney';
import { recordAnswer } from './syncPayment';

const ORE_PER_SEK = 100;
/** The checkout that we took for open may turn out to be paid or cancelled. The second try knows. */
const OPENING_TRIES = 2;

/** Answers with the address of the hosted page on which the patient pays the visit's charge. */
export async function createCharge(
  context: Context,
  visitId: string,
  { patient, returnUrl }: { patient: UserRow; returnUrl: string },
): Promise<string> {
  const { gateway, settings } = context;
  const terms = {
    language: patient.language,
    returnUrl,
    callbackUrl: `${settings.apiUrl}/payments/callback`,
  };

  for (let tries = 0; tries < OPENING_TRIES; tries++) {
    const payment = await reservePayment(context, visitId, patient);
    const checkout = await gateway
      .open({ ...terms, id: payment.id, amountOre: payment.amountOre })
      .catch(refuseAsUnavailable(context));
    const { status } = await recordAnswer(context, payment, checkout);
    if (status === 'open') return checkout.pageUrl;
  }
  throw new Refusal('payment_unavailable');
}

export function refuseAsUnavailable({ log }: Context) {
  return (err: unknown): never => {
    log.warn({ err }, 'payment unavailable');
    throw new Refusal('payment_unavailable');
  };
}

/** The visit's one open payment. It is stored before the gateway hears of it, so no checkout is ever unknown to us. */
function reservePayment({ db, clock }: Context, visitId: string, patient: UserRow): Promise<PaymentRow> {
  return transaction(db, async (tx) => {
    const visit = await lockVisit(tx, visitId);
    const now = clock.now();
    assertAccess(patient, visit);
    if (hasLapsed(visit, now) || visit.cancelCause === 'hold_expired') throw new Refusal('hold_expired');
    if (!patientPays(visit) || visit.paymentId) throw new Refusal('nothing_to_pay');

    const open = (await paymentsOf(tx, visitId)).find(({ status }) => status === 'open');
    if (open) return open;
    const amountOre = visit.priceSek * ORE_PER_SEK;
    const payment = { visitId, amountOre, createdAt: now, changedAt: now, syncAt: now };
    return onlyRow(await tx.insert(payments).values(payment).returning());
  });
}
