import { z } from 'zod';
import { visitRequestForm } from './booking';
import { byId, id, instant, person, specialty } from './common';
import type { RouteTable } from './routeSpec';
import { visitSummary } from './visits';

const queuePlace = z.object({ position: z.int(), waitMinutes: z.int() });

const queueEntry = z.object({
  visitId: id,
  patient: person,
  specialty,
  position: z.int(),
  joinedAt: instant,
});
export type QueueEntry = z.input<typeof queueEntry>;

const duty = z.object({ active: z.boolean() });

export const dropInRoutes = {
  'GET /drop-in': {
    summary: 'The specialties that are open, with the wait for someone who joins now',
    access: ['patient'],
    reply: z.array(z.object({ specialty, waitMinutes: z.int() })),
  },
  'POST /drop-in/visits': {
    summary: 'Ask for a drop-in visit; it joins the queue once it is paid or billed',
    access: ['patient'],
    body: visitRequestForm.extend({ specialty }),
    reply: visitSummary,
  },
  'GET /visits/:id/queue-place': {
    summary: 'My place in the queue, or null when I am not waiting',
    access: ['patient'],
    params: byId,
    reply: z.object({ place: queuePlace.nullable() }),
  },
  'GET /drop-in/queue': {
    summary: "Who is waiting: in a specialist's own specialty, or in all for a coordinator",
    access: ['specialist', 'coordinator'],
    reply: z.array(queueEntry),
  },
  'GET /drop-in/duty': { summary: 'Whether I am on drop-in duty', access: ['specialist'], reply: duty },
  'PUT /drop-in/duty': {
    summary: 'Turn drop-in duty on or off',
    access: ['specialist'],
    body: duty.extend({ refundWaiting: z.boolean().default(false) }),
    reply: duty,
  },
  'POST /drop-in/take-next': {
    summary: 'Take and call the first patient in the queue',
    access: ['specialist'],
    reply: visitSummary,
  },
} as const satisfies RouteTable;
