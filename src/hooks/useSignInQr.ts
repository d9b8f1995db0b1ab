import { SECOND_MS } from '@hemstund/contract';
import { attemptHeaders } from '../services/signIn';
import type { Attempt } from '../store/signIn';
import { useApiQuery } from './useApi';

/** The QR code's text, which e-ID wants renewed every second. */
export function useSignInQr(attempt: Attempt): string | undefined {
  const { data } = useApiQuery(
    'GET /auth/eid/qr',
    { headers: attemptHeaders(attempt), timeoutMs: 5 * SECOND_MS },
    { enabled: attempt.order !== null, refetchInterval: SECOND_MS, gcTime: 0 },
  );
  return (data ?? attempt.order)?.qrData;
}
