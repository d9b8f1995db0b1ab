import { z } from 'zod';
import { REASON_MAX_CHARACTERS } from '../limits';
import { byId, clinicDay, id, instant, person, specialty } from './common';
import { agreementCode, optionalAgreementCode, typedText, visitReason } from './fields';
import type { RouteTable } from './routeSpec';
import { visitSummary } from './visits';

const BOOKERS = ['patient', 'coordinator'] as const;

const specialist = person.extend({ specialty, yearsExperience: z.int() });
export type Specialist = z.input<typeof specialist>;

const freeSlot = z.object({ id, start: instant });
export type FreeSlot = z.input<typeof freeSlot>;

/** The same, passed on as the database wrote it. Converting a week of them would take a third of the request. */
const listedSlot = z.object({
  id: z.string().meta({ format: 'uuid' }),
  start: z.string().meta({ format: 'date-time' }),
});

/** A time together with whom it is with. */
const offer = freeSlot.extend({ specialist });
export type Offer = z.input<typeof offer>;

/** What a patient fills in for any visit. With a code the partner is billed; without, a card is next. */
export const visitRequestForm = z.object({ reason: visitReason, agreementCode: optionalAgreementCode });

export const staffBookingForm = z.object({
  kind: z.enum(['booked_by_staff', 'follow_up']),
  reason: typedText(REASON_MAX_CHARACTERS).default(''),
});

export const bookingRoutes = {
  'GET /specialties': {
    summary: 'The specialties on offer, each with its first free time',
    access: BOOKERS,
    reply: z.array(z.object({ specialty, firstFree: offer.nullable() })),
  },
  'GET /specialties/:specialty/specialists': {
    summary: "A specialty's specialists, the soonest free first",
    access: BOOKERS,
    params: z.object({ specialty }),
    reply: z.array(specialist.extend({ firstFree: freeSlot.nullable() })),
  },
  'GET /specialists/:id/slots': {
    summary: "Seven days of a specialist's free slots",
    access: BOOKERS,
    params: byId,
    query: z.object({ from: clinicDay }),
    /** `later` is the first free time after those days. */
    reply: z.object({ slots: z.array(listedSlot), later: instant.nullable() }),
  },
  'GET /slots/:id': {
    summary: 'One slot and, if it has gone to someone else, the nearest free times in its specialty',
    access: BOOKERS,
    params: byId,
    reply: offer.extend({ bookable: z.boolean(), nearest: z.array(offer) }),
  },
  'POST /agreements/check': {
    summary: 'The partner behind an agreement code',
    access: ['patient'],
    body: z.object({ code: agreementCode }),
    reply: z.object({ partner: z.string() }),
  },
  'POST /visits': {
    summary: 'Hold a slot for card payment, or book it under an agreement',
    access: ['patient'],
    body: visitRequestForm.extend({ slotId: id }),
    reply: visitSummary,
  },
  'POST /patients/:id/visits': {
    summary: 'Book for a patient',
    access: ['coordinator'],
    params: byId,
    /** `taskId` is the follow-up task that this booking closes. */
    body: staffBookingForm.extend({ slotId: id, taskId: id.optional() }),
    reply: visitSummary,
  },
} as const satisfies RouteTable;
