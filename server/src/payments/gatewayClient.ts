import { z } from 'zod';
import type { Checkout, PaymentGateway } from './gateway';

const TIMEOUT_MS = 8_000;

export interface GatewaySettings {
  url: string;
  apiKey: string;
  timeoutMs?: number;
}

const checkoutReply = z.object({
  reference: z.string().min(1),
  pageUrl: z.url({ protocol: /^https?$/ }),
  status: z.enum(['open', 'paid', 'cancelled']),
  declined: z.boolean(),
  amountOre: z.int().positive(),
  currency: z.string(),
  refunds: z.array(z.object({ key: z.string(), status: z.enum(['pending', 'succeeded', 'failed']) })),
});

/** Required with a 404, since a proxy's or a wrong address's own 404 must not read as "never paid". */
const unknownCheckoutReply = z.object({ error: z.literal('unknown_checkout') });

/** Speaks the contract in docs/payment-gateway.md. */
export function createGatewayClient({
  url,
  apiKey,
  timeoutMs = TIMEOUT_MS,
}: GatewaySettings): PaymentGateway {
  async function call(method: string, path: string[], body?: object): Promise<Checkout | null> {
    const response = await fetch(`${url}/checkouts/${path.map(encodeURIComponent).join('/')}`, {
      method,
      headers: { authorization: `Bearer ${apiKey}`, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return checkoutReply.parse(await response.json());

    const problem: unknown = await response.json().catch(() => null);
    if (response.status === 404 && unknownCheckoutReply.safeParse(problem).success) return null;
    throw new Error(`The payment gateway answered ${response.status}`);
  }

  return {
    open: async ({ id, ...terms }) => mustExist(await call('PUT', [id], { ...terms, currency: 'SEK' })),
    lookUp: (id) => call('GET', [id]),
    cancel: (id) => call('POST', [id, 'cancel']),
    refund: async (id, refundKey) => mustExist(await call('PUT', [id, 'refunds', refundKey])),
  };
}

function mustExist(checkout: Checkout | null): Checkout {
  if (!checkout) throw new Error('The payment gateway does not know this checkout');
  return checkout;
}
