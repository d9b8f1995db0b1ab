import { z } from 'zod';
import { SLOT_STATUSES } from '../vocabulary';
import { byId, clinicDay, id, instant, pageOf, pageQuery, person } from './common';
import type { RouteTable } from './route';
import { visitSummary } from './visits';

const dayVisit = visitSummary.extend({ reason: z.string(), patientPresent: z.boolean() });
export type DayVisit = z.input<typeof dayVisit>;

const ownSlot = z.object({ id, start: instant, status: z.enum(SLOT_STATUSES) });
export type OwnSlot = z.input<typeof ownSlot>;

const foundPatient = person.extend({
  hasProfile: z.boolean(),
  /** Who would be billed under the patient's saved agreement, if it is valid. */
  partner: z.string().nullable(),
});
export type FoundPatient = z.input<typeof foundPatient>;

const task = z.object({
  id,
  kind: z.enum(['follow_up', 'refund_failed']),
  createdAt: instant,
  visit: visitSummary,
});
export type Task = z.input<typeof task>;

export const staffRoutes = {
  'GET /my-day': {
    summary: "A specialist's visits on one day, with their reasons; today also holds any call left open",
    access: ['specialist'],
    query: z.object({ day: clinicDay }),
    reply: z.array(dayVisit),
  },
  'GET /availability': {
    summary: 'My slots on one day',
    access: ['specialist'],
    query: z.object({ day: clinicDay }),
    reply: z.array(ownSlot),
  },
  'POST /availability': {
    summary: 'Add one slot, or fill a range with them',
    access: ['specialist'],
    body: z.object({ day: clinicDay, from: z.string(), to: z.string().optional() }),
    reply: z.object({ added: z.int(), skipped: z.int() }),
  },
  'DELETE /availability/:id': { summary: 'Remove a free slot', access: ['specialist'], params: byId },
  'GET /schedule': {
    summary: "The whole clinic's visits on one day",
    access: ['coordinator'],
    query: pageQuery.extend({ day: clinicDay }),
    reply: pageOf(visitSummary),
  },
  'POST /patients/search': {
    summary: 'Find a patient by personal number, which a POST keeps out of URLs',
    access: ['coordinator'],
    body: z.object({ personalNumber: z.string().max(40) }),
    reply: z.object({ patient: foundPatient.nullable() }),
  },
  'GET /tasks': {
    summary: 'Open tasks, oldest first',
    access: ['coordinator'],
    query: pageQuery,
    reply: pageOf(task),
  },
  'POST /tasks/:id/done': { summary: 'Close a task', access: ['coordinator'], params: byId },
} as const satisfies RouteTable;
