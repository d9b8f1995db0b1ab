import { z } from 'zod';
import { byId, returnUrl } from './common';
import type { RouteTable } from './routeSpec';
import { visitSummary } from './visits';

export const paymentRoutes = {
  'POST /visits/:id/checkout': {
    summary: "Open the visit's hosted payment page, or get the one that is open",
    access: ['patient'],
    params: byId,
    body: z.object({ returnUrl }),
    reply: z.object({ pageUrl: z.string() }),
  },
  'POST /visits/:id/payment-check': {
    summary: 'Have the server look the payment up at the gateway',
    access: ['patient'],
    params: byId,
    reply: visitSummary,
  },
  'POST /payments/callback': {
    summary: "The gateway's callback; it proves nothing and only prompts a look-up",
    access: 'anyone',
    body: byId,
  },
} as const satisfies RouteTable;
