import { lte } from 'drizzle-orm';
import type { Area } from '../area';
import { enqueue } from '../background/jobs';
import { payments } from '../db/schema/money';
import { assertOwnReturnUrl } from '../http/returnUrl';
import { readVisit } from '../visits/reading';
import { readVisitSummary } from '../visits/summary';
import { createCharge, refuseAsUnavailable } from './createCharge';
import { syncSoon } from './settleMoney';
import { lookUpPayments, syncPayment } from './syncPayment';

const PAYMENTS_PER_SWEEP = 100;

export const paymentsArea: Area = {
  routes(on, context) {
    on('POST /visits/:id/checkout', async ({ user, params, body: { returnUrl } }) => {
      assertOwnReturnUrl(context.settings, returnUrl);
      return { pageUrl: await createCharge(context, params.id, { patient: user, returnUrl }) };
    });

    on('POST /visits/:id/payment-check', async ({ user, params }) => {
      const { id } = await readVisit(context, user, params.id);
      await lookUpPayments(context, id).catch(refuseAsUnavailable(context));
      return readVisitSummary(context.db, id);
    });

    on('POST /payments/callback', ({ body }) => syncSoon(context.db, body.id, context.clock.now()));
  },
  jobs: { syncPayment },
  async sweep({ db, clock }) {
    const due = await db
      .select({ id: payments.id })
      .from(payments)
      .where(lte(payments.syncAt, clock.now()))
      .orderBy(payments.syncAt)
      .limit(PAYMENTS_PER_SWEEP);
    for (const { id } of due) await enqueue(db, 'syncPayment', id);
  },
};
