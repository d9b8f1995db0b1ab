import type { Area } from '../area';
import { enqueueDue } from '../background/jobs';
import { payments } from '../db/schema/money';
import { assertOwnReturnUrl } from '../http/returnUrl';
import { visitVisibleTo } from '../visits/reading';
import { readVisitSummary } from '../visits/summary';
import { createCharge, refuseAsUnavailable } from './createCharge';
import { syncSoon } from './settleMoney';
import { lookUpPayments, syncPayment } from './syncPayment';

export const paymentsArea: Area = {
  routes(on, context) {
    on('POST /visits/:id/checkout', async ({ user, params, body: { returnUrl } }) => {
      assertOwnReturnUrl(context.settings, returnUrl);
      return { pageUrl: await createCharge(context, params.id, { patient: user, returnUrl }) };
    });

    on('POST /visits/:id/payment-check', async ({ user, params }) => {
      const { id } = await visitVisibleTo(context.db, user, params.id);
      await lookUpPayments(context, id).catch(refuseAsUnavailable(context));
      return readVisitSummary(context.db, id);
    });

    on('POST /payments/callback', ({ body }) => syncSoon(context.db, body.id, context.clock.now()));
  },
  jobs: { syncPayment },
  sweep: (context) => enqueueDue(context, 'syncPayment', { id: payments.id, dueAt: payments.syncAt }),
};
