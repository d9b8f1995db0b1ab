import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify, { type FastifyPluginAsync } from 'fastify';
import { createClients } from '../../server/src/clients';
import type { Clock } from '../../server/src/clock';
import { BANKID_API_PATH, bankIdApi } from './bankId/api';
import { createBankIdStandIn } from './bankId/orders';
import { BANKID_APP_PATH, bankIdPages } from './bankId/pages';
import { GATEWAY_API_PATH, gatewayApi } from './gateway/api';
import { booksPage } from './gateway/booksPage';
import { createGatewayStandIn } from './gateway/checkouts';
import { PAYMENT_PAGE_PATH, paymentPage } from './gateway/paymentPage';
import { startMailbox } from './mailbox/mailbox';
import { mailboxPages } from './mailbox/pages';

interface StandInOptions {
  clock: Clock;
  host?: string;
  /** 0 takes a free one. */
  port?: number;
  /** The host that links to the pages name, if it is not the one listened on. */
  publicHost?: string;
  frontPage?: FastifyPluginAsync;
}

/** Starts local stand-ins for BankID, the payment gateway and the mail server. */
export async function startStandIns(options: StandInOptions) {
  const { clock, host = '127.0.0.1', port = 0, publicHost = host, frontPage } = options;
  const server = Fastify({ forceCloseConnections: true });
  const urlOf = (path: string) => `http://${publicHost}:${new URL(server.listeningOrigin).port}${path}`;
  const apiKey = randomUUID();

  const bankId = createBankIdStandIn(clock);
  const gateway = createGatewayStandIn((reference) => urlOf(`${PAYMENT_PAGE_PATH}/${reference}`));
  const mailbox = await startMailbox(clock);

  server
    .addHook('onClose', mailbox.close)
    .register(formBody)
    .register(bankIdApi, { bankId })
    .register(bankIdPages, { bankId })
    .register(gatewayApi, { gateway, apiKey })
    .register(paymentPage, { gateway })
    .register(booksPage, { gateway })
    .register(mailboxPages, { mailbox });
  if (frontPage) server.register(frontPage);
  await server.listen({ host, port });

  const settings = {
    bankId: { apiUrl: urlOf(BANKID_API_PATH), appUrl: urlOf(BANKID_APP_PATH) },
    gateway: { url: urlOf(GATEWAY_API_PATH), apiKey },
    smtp: {
      url: mailbox.url,
      from: { name: 'Hemstund', address: 'kliniken@hemstund.example' },
      requireTls: false,
    },
  };

  return {
    url: urlOf(''),
    /** Plain data, from which another process can build the same clients. */
    settings,
    clients: createClients(settings),
    bankId,
    gateway,
    mailbox,
    close: () => server.close(),
  };
}
