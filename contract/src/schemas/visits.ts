import { z } from 'zod';
import { NOTE_MAX_CHARACTERS } from '../limits';
import { CANCEL_CAUSES, CHARGE_REASONS, ROLES, VISIT_KINDS, VISIT_STATUSES } from '../vocabulary';
import { byId, id, instant, pageOf, pageQuery, person, specialty } from './common';
import { requiredText } from './fields';
import type { RouteTable } from './routeSpec';

/** The visit's one live charge. */
const charge = z.object({
  amountSek: z.int(),
  reason: z.enum(CHARGE_REASONS),
  /** `failed` means that the last card was declined; another can be tried. */
  status: z.enum(['pending', 'paid', 'failed']),
  /** The insurer or company that is billed instead of the patient. */
  partner: z.string().nullable(),
});

/** A visit without its health text, so a device may keep it. */
export const visitSummary = z.object({
  id,
  kind: z.enum(VISIT_KINDS),
  status: z.enum(VISIT_STATUSES),
  specialty,
  patient: person,
  specialist: person.nullable(),
  priceSek: z.int(),
  /** Null when the visit costs nothing. */
  charge: charge.nullable(),
  /** Money going back to the card: after a cancellation, or because it came late or twice. */
  refund: z.enum(['on_its_way', 'done']).nullable(),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  createdAt: instant,
  scheduledAt: instant.nullable(),
  holdExpiresAt: instant.nullable(),
  readyAt: instant.nullable(),
  answeredAt: instant.nullable(),
  missedCallAt: instant.nullable(),
});
export type VisitSummary = z.input<typeof visitSummary>;

const visitRecord = z.object({
  personalNumber: z.string(),
  reason: z.string(),
  note: z.string().nullable(),
  followUpRequested: z.boolean(),
});
export type VisitRecord = z.input<typeof visitRecord>;

export const closeVisitForm = z.object({
  note: requiredText(NOTE_MAX_CHARACTERS),
  followUpRequested: z.boolean(),
});

export const visitRoutes = {
  'GET /visits': {
    summary: 'My unfinished visits, soonest first, or my finished ones, latest first',
    access: ['patient'],
    query: pageQuery.extend({ when: z.enum(['upcoming', 'past']) }),
    reply: pageOf(visitSummary),
  },
  'GET /visits/:id': { summary: 'One visit', access: ROLES, params: byId, reply: visitSummary },
  'GET /visits/:id/record': {
    summary: "A visit's health text; a staff read is logged",
    access: ROLES,
    params: byId,
    reply: visitRecord,
  },
  'POST /visits/:id/cancel': {
    summary: 'Cancel a visit, give up a hold, or leave the drop-in queue',
    access: ['patient', 'coordinator'],
    params: byId,
    body: z.object({
      /** Without it a late cancellation is refused, so nobody pays the fee unwarned. */
      acceptLateFee: z.boolean().default(false),
      /** Coordinators only. The clinic's cancellation is always refunded. */
      forClinic: z.boolean().default(false),
    }),
    reply: visitSummary,
  },
  'POST /visits/:id/ready': {
    summary: "I'm ready; also how a patient comes back after a missed call",
    access: ['patient'],
    params: byId,
    reply: visitSummary,
  },
  'POST /visits/:id/no-show': {
    summary: 'Mark a no-show',
    access: ['coordinator'],
    params: byId,
    reply: visitSummary,
  },
  'POST /visits/:id/close': {
    summary: 'Complete a visit with a note',
    access: ['specialist'],
    params: byId,
    body: closeVisitForm,
    reply: visitSummary,
  },
} as const satisfies RouteTable;
