import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { html, sendPage } from '../page';
import type { GatewayStandIn, KeptCheckout } from './checkouts';

export const PAYMENT_PAGE_PATH = '/pay';

type PageRequest = FastifyRequest<{ Params: { reference: string } }>;

const choiceForm = z.object({ choice: z.enum(['pay', 'decline', 'cancel', 'payLate']) });

/** Takes the place of the provider's hosted payment page. */
export async function paymentPage(server: FastifyInstance, { gateway }: { gateway: GatewayStandIn }) {
  server.get(`${PAYMENT_PAGE_PATH}/:reference`, async ({ params }: PageRequest, reply) => {
    const checkout = gateway.find(params.reference);
    return checkout ? sendPage(reply, 'Test card payment', choices(checkout)) : sendUnknown(reply);
  });

  server.post(`${PAYMENT_PAGE_PATH}/:reference`, async ({ params, body, url }: PageRequest, reply) => {
    const checkout = gateway.find(params.reference);
    if (!checkout) return sendUnknown(reply);
    const { choice } = choiceForm.parse(body);
    const isFinished = (await gateway[choice](checkout.id)) && choice !== 'decline';
    return reply.redirect(isFinished ? checkout.returnUrl : url, 303);
  });
}

export function priceOf({ amountOre, currency }: KeptCheckout): string {
  return `${amountOre / 100} ${currency}`;
}

function choices(checkout: KeptCheckout) {
  const byStatus = {
    open: html`${checkout.declined && html`<p role="alert">The card was declined. Try another.</p>`}
      <p>Hemstund asks for ${priceOf(checkout)}. No real money moves here.</p>
      <button class="main" name="choice" value="pay">Pay ${priceOf(checkout)}</button>
      <button name="choice" value="decline">Decline the card</button>
      <button name="choice" value="cancel">Cancel</button>`,
    cancelled: html`<p>This payment was cancelled. Money that was already on its way could still arrive.</p>
      <button name="choice" value="payLate">Pay late</button>`,
    paid: html`<p>${priceOf(checkout)} has been paid.</p>`,
  };
  return html`<form method="post">${byStatus[checkout.status]}</form>
    <a class="row" href="${checkout.returnUrl}">Back to Hemstund</a>`;
}

function sendUnknown(reply: FastifyReply) {
  return sendPage(reply.code(404), 'No such payment', html`<p>Go back to Hemstund and start again.</p>`);
}
