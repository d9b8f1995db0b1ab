import {
  CANCEL_CAUSES,
  NOTE_MAX_CHARACTERS,
  REASON_MAX_CHARACTERS,
  SLOT_STATUSES,
  UNFINISHED_STATUSES,
  VISIT_KINDS,
  VISIT_STATUSES,
} from '@hemstund/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { agreements } from './agreements';
import { instant, isAtMost, isOneOf, primaryId, specialty } from './columns';
import { specialists, users } from './people';

// Drizzle cannot declare exclusion constraints. `slots_no_overlap` and `visits_no_overlap` are in the migrations.

export const slotStatus = pgEnum('slot_status', SLOT_STATUSES);

export const slots = pgTable(
  'slots',
  {
    id: primaryId(),
    specialistId: uuid()
      .notNull()
      .references(() => specialists.userId),
    start: instant().notNull(),
    end: instant().notNull(),
    status: slotStatus().notNull().default('free'),
    /** Lets a list count a lapsed hold as free without waiting for the sweep. */
    heldUntil: instant(),
  },
  (slot) => [
    index('slots_of_specialist').on(slot.specialistId, slot.start),
    index('slots_on_offer')
      .on(slot.specialistId, slot.start)
      .where(sql`${slot.status} <> 'booked'`),
    check('slots_end_after_start', sql`${slot.end} > ${slot.start}`),
    check('slots_hold_has_end', sql`(${slot.status} = 'held') = (${slot.heldUntil} is not null)`),
  ],
);
export type SlotRow = typeof slots.$inferSelect;

export const visitKind = pgEnum('visit_kind', VISIT_KINDS);
export const visitStatus = pgEnum('visit_status', VISIT_STATUSES);
export const cancelCause = pgEnum('cancel_cause', CANCEL_CAUSES);

export const visits = pgTable(
  'visits',
  {
    id: primaryId(),
    patientId: uuid()
      .notNull()
      .references(() => users.id),
    specialistId: uuid().references(() => specialists.userId),
    // A cancelled visit keeps its time after its slot is removed.
    slotId: uuid().references(() => slots.id, { onDelete: 'set null' }),
    kind: visitKind().notNull(),
    specialty: specialty().notNull(),
    status: visitStatus().notNull(),
    cancelCause: cancelCause(),
    reason: text().notNull(),
    note: text(),
    followUpRequested: boolean().notNull().default(false),
    roomId: uuid().notNull().defaultRandom(),
    priceSek: integer().notNull(),
    /** The card payment that paid for the visit. */
    paymentId: uuid(),
    /** Set when a partner is billed instead. */
    agreementCode: text().references(() => agreements.code),
    createdAt: instant().notNull(),
    scheduledAt: instant(),
    endsAt: instant(),
    holdExpiresAt: instant(),
    readyAt: instant(),
    ringEndsAt: instant(),
    answeredAt: instant(),
    missedCallAt: instant(),
  },
  (visit) => [
    uniqueIndex('visits_one_per_slot')
      .on(visit.slotId)
      .where(sql`${visit.status} not in ('cancelled', 'late_cancelled')`),
    uniqueIndex('visits_one_hold')
      .on(visit.patientId)
      .where(sql`${visit.status} = 'pending_payment'`),
    uniqueIndex('visits_one_drop_in')
      .on(visit.patientId)
      .where(sql`${visit.kind} = 'drop_in' and ${isOneOf(visit.status, UNFINISHED_STATUSES)}`),
    uniqueIndex('visits_one_call')
      .on(visit.specialistId)
      .where(sql`${visit.status} = 'in_call'`),
    index('visits_holds_due')
      .on(visit.holdExpiresAt)
      .where(sql`${visit.holdExpiresAt} is not null`),
    index('visits_unfinished')
      .on(visit.scheduledAt, visit.id)
      .where(isOneOf(visit.status, UNFINISHED_STATUSES)),
    index('visits_of_slot').on(visit.slotId),
    index('visits_of_patient').on(visit.patientId),
    index('visits_of_specialist').on(visit.specialistId, visit.scheduledAt),
    index('visits_by_start').on(visit.scheduledAt, visit.id),
    check('visits_one_payer', sql`${visit.paymentId} is null or ${visit.agreementCode} is null`),
    check('visits_reason_length', isAtMost(visit.reason, REASON_MAX_CHARACTERS)),
    check('visits_note_length', isAtMost(visit.note, NOTE_MAX_CHARACTERS)),
    check(
      'visits_booked_has_time',
      sql`${visit.kind} = 'drop_in' or (${visit.specialistId}, ${visit.scheduledAt}, ${visit.endsAt}) is not null`,
    ),
  ],
);
export type VisitRow = typeof visits.$inferSelect;
