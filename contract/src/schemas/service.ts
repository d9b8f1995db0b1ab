import { z } from 'zod';
import type { RouteTable } from './routeSpec';

const clinicContact = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
});
export type ClinicContact = z.input<typeof clinicContact>;

const ok = z.object({ ok: z.literal(true) });

export const serviceRoutes = {
  'GET /clinic': { summary: "The clinic's contact details", access: 'anyone', reply: clinicContact },
  'GET /health': { summary: 'The process is alive', access: 'anyone', reply: ok },
  'GET /ready': {
    summary: 'The server reaches its database and hears its events',
    access: 'anyone',
    reply: ok,
  },
  'GET /openapi.json': { summary: 'This description', access: 'anyone', reply: z.unknown() },
} as const satisfies RouteTable;
