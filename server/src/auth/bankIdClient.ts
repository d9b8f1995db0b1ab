import { createSecureContext, type SecureContextOptions } from 'node:tls';
import { Agent, fetch } from 'undici';
import { z } from 'zod';
import { EidRefusal, type EidProvider } from './eid';

const BANKID_APP_URLS = { mobile: 'https://app.bankid.com/', computer: 'bankid:///' };
const TIMEOUT_MS = 8_000;

export interface BankIdSettings {
  /** Such as https://appapi2.bankid.com/rp/v6.0 */
  apiUrl: string;
  /** The address that opens the e-ID app, if it is not BankID's own. */
  appUrl?: string;
  /** The clinic's certificate. `ca` replaces the system's roots, which pins BankID's own. */
  tls?: Pick<SecureContextOptions, 'ca' | 'pfx' | 'passphrase' | 'cert' | 'key'>;
}

const orderReply = z.object({
  orderRef: z.string(),
  autoStartToken: z.string(),
  qrStartToken: z.string(),
  qrStartSecret: z.string(),
});

const completionData = z.looseObject({
  user: z.looseObject({
    personalNumber: z.string().regex(/^\d{12}$/),
    givenName: z.string(),
    surname: z.string(),
  }),
  risk: z.string().optional(),
});

const collectReply = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['pending', 'failed']), hintCode: z.string().optional() }),
  z.object({ status: z.literal('complete'), completionData }),
]);

const errorReply = z.object({ errorCode: z.string() });

/** BankID's relying-party API, version 6. Throws at once if the certificate cannot be loaded. */
export function createBankIdClient({ apiUrl, appUrl, tls }: BankIdSettings): EidProvider {
  const dispatcher = new Agent({ connect: { secureContext: createSecureContext(tls) } });

  async function post(path: string, body: object): Promise<unknown> {
    const response = await fetch(apiUrl + path, {
      method: 'POST',
      // BankID answers 415 if the type names a charset.
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
      dispatcher,
    });
    if (response.ok) return response.json();

    const problem = errorReply.safeParse(await response.json().catch(() => null));
    throw new EidRefusal(response.status, problem.data?.errorCode);
  }

  return {
    start: async (request) => orderReply.parse(await post('/auth', { ...request, returnRisk: true })),
    collect: async (orderRef) => collectReply.parse(await post('/collect', { orderRef })),
    async cancel(orderRef) {
      await post('/cancel', { orderRef });
    },
    launchUrl: (autoStartToken, device) =>
      `${appUrl ?? BANKID_APP_URLS[device]}?autostarttoken=${encodeURIComponent(autoStartToken)}`,
  };
}
