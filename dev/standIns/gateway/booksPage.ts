import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { html, sendPage } from '../page';
import type { GatewayFaults, GatewayStandIn, KeptCheckout } from './checkouts';
import { priceOf } from './paymentPage';

export const BOOKS_PATH = '/payments';

const faultsForm = z.object({
  api: z.enum(['up', 'down', 'losesReplies', 'timesOut']),
  callbacks: z.coerce.number().int().min(0).max(2),
  refunds: z.enum(['succeeded', 'pending', 'failed']),
});

/** Lists the gateway's payments, and lets a developer make it misbehave. */
export async function booksPage(server: FastifyInstance, { gateway }: { gateway: GatewayStandIn }) {
  function select(name: keyof GatewayFaults, label: string, texts: Record<string, string>) {
    const options = Object.entries(texts).map(([value, text]) => {
      return html`<option value="${value}" ${String(gateway.faults[name]) === value && 'selected'}>
        ${text}
      </option>`;
    });
    return html`<label
      >${label}<select name="${name}">
        ${options}
      </select></label
    >`;
  }

  server.get(BOOKS_PATH, async (_request, reply) => {
    const rows = gateway.books().reverse().map(checkoutRow);
    const fields = [
      select('api', 'The gateway', {
        up: 'Answers',
        down: 'Is down',
        losesReplies: 'Loses its replies',
        timesOut: 'Times out',
      }),
      select('callbacks', 'It calls back', { 0: 'Never', 1: 'Once', 2: 'Twice' }),
      select('refunds', 'Refunds', { succeeded: 'Succeed', pending: 'Stay pending', failed: 'Fail' }),
    ];
    return sendPage(
      reply,
      'Test payment gateway',
      html`<form method="post">${fields}<button class="main">Apply</button></form>
        <h2>Payments, newest first</h2>
        ${rows.length > 0 ? rows : html`<p>None yet.</p>`}`,
    );
  });

  server.post(BOOKS_PATH, async (request, reply) => {
    const { refunds } = gateway.setFaults(faultsForm.parse(request.body));
    if (refunds !== 'pending') await gateway.settleRefunds(refunds);
    return reply.redirect(BOOKS_PATH, 303);
  });
}

function checkoutRow(checkout: KeptCheckout) {
  const history = [checkout.status, ...checkout.refunds.map((refund) => `refund ${refund.status}`)];
  return html`<a class="row" href="${checkout.pageUrl}"
    >${priceOf(checkout)} <small>${history.join(', ')}</small></a
  >`;
}
