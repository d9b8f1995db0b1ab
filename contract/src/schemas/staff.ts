import { z } from 'zod';
import { SLOT_MINUTES } from '../rules/timing';
import { SLOT_STATUSES } from '../vocabulary';
import { minuteOfDay, optionalEndTime, startTime } from './clockTime';
import { byId, clinicDay, id, instant, pageOf, pageQuery, person } from './common';
import { problem } from './fields';
import { personalNumber } from './personalNumber';
import type { RouteTable } from './routeSpec';
import { visitSummary } from './visits';

const dayVisit = visitSummary.extend({ reason: z.string() });
export type DayVisit = z.input<typeof dayVisit>;

const ownSlot = z.object({ id, start: instant, status: z.enum(SLOT_STATUSES) });
export type OwnSlot = z.input<typeof ownSlot>;

/** Without `to` it is one slot. */
export const newSlotsForm = z
  .object({ from: startTime, to: optionalEndTime })
  .refine(({ from, to }) => !to || minuteOfDay(to) - minuteOfDay(from) >= SLOT_MINUTES, {
    ...problem('range_too_short'),
    path: ['to'],
    when: ({ issues }) => issues.length === 0,
  });

export const patientSearchForm = z.object({ personalNumber });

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
    summary: "A specialist's visits on one day, with their reasons; today also holds earlier unfinished ones",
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
    body: newSlotsForm.safeExtend({ day: clinicDay }),
    /** `skipped` counts the times in the range that had passed or were already covered. */
    reply: z.object({ added: z.int(), skipped: z.int() }),
  },
  'DELETE /availability/:id': { summary: 'Remove a free slot', access: ['specialist'], params: byId },
  'GET /schedule': {
    summary: "The whole clinic's visits on one day; today also holds earlier unfinished ones",
    access: ['coordinator'],
    query: pageQuery.extend({ day: clinicDay }),
    reply: pageOf(visitSummary),
  },
  'POST /patients/search': {
    summary: 'Find a patient by personal number, which a POST keeps out of URLs',
    access: ['coordinator'],
    body: patientSearchForm,
    reply: z.object({ patient: foundPatient.nullable() }),
  },
  'GET /tasks': {
    summary: 'Open tasks, oldest first',
    access: ['coordinator'],
    query: pageQuery,
    reply: pageOf(task),
  },
  'GET /tasks/:id': {
    summary: 'One task, with the patient to book for',
    access: ['coordinator'],
    params: byId,
    reply: task.extend({ patient: foundPatient, done: z.boolean() }),
  },
  'POST /tasks/:id/done': { summary: 'Close a task', access: ['coordinator'], params: byId },
} as const satisfies RouteTable;
