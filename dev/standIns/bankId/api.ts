import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { BankIdStandIn } from './orders';

export const BANKID_API_PATH = '/rp/v6.0';

const authRequest = z.object({
  endUserIp: z.union([z.ipv4(), z.ipv6()]),
  returnUrl: z.string().min(1).max(512).optional(),
});
const orderRequest = z.object({ orderRef: z.string() }).catch({ orderRef: '' });

function refuse(reply: FastifyReply, details: string) {
  return reply.code(400).send({ errorCode: 'invalidParameters', details });
}

export async function bankIdApi(server: FastifyInstance, { bankId }: { bankId: BankIdStandIn }) {
  server.addHook('onRequest', async (request, reply) => {
    const { error } = bankId.faults;
    if (error) return reply.code(error.status).send(error.errorCode && { errorCode: error.errorCode });
    if (request.headers['content-type'] !== 'application/json') {
      return reply.code(415).send({ errorCode: 'unsupportedMediaType' });
    }
  });

  server.post(`${BANKID_API_PATH}/auth`, async (request, reply) => {
    const { data } = authRequest.safeParse(request.body);
    return data ? bankId.protocol.create(data) : refuse(reply, 'Invalid endUserIp or returnUrl');
  });

  server.post(`${BANKID_API_PATH}/collect`, async (request, reply) => {
    const { orderRef } = orderRequest.parse(request.body);
    const progress = bankId.protocol.collect(orderRef);
    return progress ? { orderRef, ...progress } : refuse(reply, 'No such order');
  });

  server.post(`${BANKID_API_PATH}/cancel`, async (request, reply) => {
    const { orderRef } = orderRequest.parse(request.body);
    return bankId.protocol.cancel(orderRef) ? {} : refuse(reply, 'No such order');
  });
}
