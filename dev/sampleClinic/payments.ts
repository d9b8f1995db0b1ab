import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../server/src/context';
import { payments } from '../../server/src/db/schema/money';
import type { GatewayStandIn } from '../standIns/gateway/checkouts';

/** The stand-in's books end with its process. Without this, no visit paid before a restart could be refunded. */
export async function restoreGatewayBooks(gateway: GatewayStandIn, { db, settings }: Dependencies) {
  const terms = {
    currency: 'SEK',
    language: 'en',
    returnUrl: settings.webUrl,
    callbackUrl: `${settings.apiUrl}/payments/callback`,
  };
  const paid = await db.select().from(payments).where(eq(payments.status, 'paid'));

  for (const { id, amountOre, refund, refundAttempts } of paid) {
    if (refund === 'succeeded') continue;
    const checkout = gateway.protocol.open({ ...terms, id, amountOre });
    checkout.status = 'paid';
    checkout.refunds = Array.from({ length: refundAttempts }, () => ({ key: 'earlier', status: 'failed' }));
  }
}
