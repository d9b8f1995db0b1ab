import { SECOND_MS, type VisitSummary } from '@hemstund/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { PAYMENT_RETURN_URL, showPaymentPage } from '../services/paymentPage';
import { routeQuery } from '../services/queries/options';
import { useApiMutation } from './useApi';
import { useVisitMutation } from './useVisit';

const CHECK_EVERY_MS = 5 * SECOND_MS;

/** Opens a visit's payment page, and has the server look the payment up while it may be under way. */
export function useCardPayment({ id, status }: VisitSummary) {
  const params = { id };
  const checkout = useApiMutation('POST /visits/:id/checkout', { stale: ['GET /visits/:id'] });
  const check = useVisitMutation('POST /visits/:id/payment-check');
  const [blockedUrl, setBlockedUrl] = useState<string | null>(null);

  // The gateway may never call back. Whatever a look-up finds reaches the screens as a socket event.
  useQuery({
    ...routeQuery('POST /visits/:id/payment-check', { params }),
    enabled: status === 'pending_payment' || checkout.isSuccess,
    refetchInterval: CHECK_EVERY_MS,
  });

  function show(pageUrl: string) {
    setBlockedUrl(null);
    showPaymentPage(pageUrl).then(
      () => check.mutate({ params }),
      () => setBlockedUrl(pageUrl),
    );
  }

  function open() {
    // A browser that blocked the page lets it through when it opens in the tap itself, with no request first.
    if (blockedUrl) return show(blockedUrl);
    checkout.mutate(
      { params, body: { returnUrl: PAYMENT_RETURN_URL } },
      { onSuccess: ({ pageUrl }) => show(pageUrl) },
    );
  }

  return { open, opening: checkout.isPending, error: checkout.error, blocked: blockedUrl !== null };
}
