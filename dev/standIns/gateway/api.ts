import { once } from 'node:events';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { GatewayStandIn, KeptCheckout } from './checkouts';

export const GATEWAY_API_PATH = '/gateway';
const CHECKOUT_PATH = `${GATEWAY_API_PATH}/checkouts/:id`;

type CheckoutCall = FastifyRequest<{ Params: { id: string; key: string } }>;

const terms = z.object({
  amountOre: z.int().positive(),
  currency: z.literal('SEK'),
  language: z.string(),
  returnUrl: z.url(),
  callbackUrl: z.url(),
});

/** The gateway's side of docs/payment-gateway.md. */
export async function gatewayApi(
  server: FastifyInstance,
  { gateway, apiKey }: { gateway: GatewayStandIn; apiKey: string },
) {
  const { protocol, faults } = gateway;

  server.addHook('onRequest', async (request, reply) => {
    if (faults.api === 'down') return reply.code(503).send({ error: 'unavailable' });
    if (request.headers.authorization !== `Bearer ${apiKey}`) {
      return reply.code(401).send({ error: 'unauthorized' });
    }
  });

  server.addHook('onSend', async ({ socket }) => {
    if (faults.api === 'losesReplies') socket.destroy();
    if (faults.api === 'timesOut') await once(socket, 'close');
  });

  const withCheckout =
    (act?: (checkout: KeptCheckout, key: string) => void) =>
    async ({ params }: CheckoutCall, reply: FastifyReply) => {
      const checkout = protocol.lookUp(params.id);
      if (!checkout) return reply.code(404).send({ error: 'unknown_checkout' });
      act?.(checkout, params.key);
      return checkout;
    };

  server.put(CHECKOUT_PATH, async ({ params, body }: CheckoutCall, reply) => {
    const { data } = terms.safeParse(body);
    return data
      ? protocol.open({ id: params.id, ...data })
      : reply.code(400).send({ error: 'invalid_request' });
  });
  server.get(CHECKOUT_PATH, withCheckout());
  server.post(`${CHECKOUT_PATH}/cancel`, withCheckout(protocol.close));
  server.put(`${CHECKOUT_PATH}/refunds/:key`, withCheckout(protocol.refund));
}
