import type { ErrorCode } from '@hemstund/contract';
import { and, eq, gt, isNull, lte, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { oncePer, transaction, violatedConstraint, type Queries, type Transaction } from '../db/database';
import { specialists, users, type UserRow } from '../db/schema/people';
import { slots, visits, type VisitRow } from '../db/schema/visits';
import { Refusal } from '../http/refusal';
import { lookUpPayments } from '../payments/syncPayment';
import { isUnfinished } from '../visits/conditions';
import { cancelVisit, lockVisit } from '../visits/moveVisit';
import { readVisitSummary, type Summary } from '../visits/summary';

/** Makes the visit, or answers with the one among the patient's unfinished visits that an earlier request made. */
type Start = (tx: Transaction, unfinished: VisitRow[], now: Date) => Promise<VisitRow>;

const REFUSAL_BY_CONSTRAINT: Record<string, ErrorCode> = {
  visits_one_per_slot: 'slot_taken',
  visits_no_overlap: 'visit_overlaps',
  visits_one_drop_in: 'already_queued',
};

const statements = oncePer((db: Queries) => ({
  lapsedHolds: db
    .select({ id: visits.id })
    .from(visits)
    .where(
      and(
        or(eq(visits.patientId, sql.placeholder('patientId')), eq(visits.slotId, sql.placeholder('slotId'))),
        lte(visits.holdExpiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('lapsed_holds'),
  lockPatient: db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder('patientId')))
    .for('no key update')
    .prepare('lock_patient'),
  lockUnfinished: db
    .select()
    .from(visits)
    .where(and(eq(visits.patientId, sql.placeholder('patientId')), isUnfinished))
    .for('no key update')
    .prepare('lock_unfinished_visits'),
  lockFreeSlot: db
    .select({
      slotId: slots.id,
      specialistId: slots.specialistId,
      specialty: specialists.specialty,
      scheduledAt: slots.start,
      endsAt: slots.end,
    })
    .from(slots)
    .innerJoin(specialists, eq(specialists.userId, slots.specialistId))
    .innerJoin(users, and(eq(users.id, slots.specialistId), isNull(users.deactivatedAt)))
    .where(
      and(
        eq(slots.id, sql.placeholder('slotId')),
        eq(slots.status, 'free'),
        gt(slots.start, sql.placeholder('now')),
      ),
    )
    .for('no key update', { of: slots })
    .prepare('lock_free_slot'),
}));

/** Locks a free slot, and answers with what a visit takes from it. Whoever comes second is refused. */
export async function claimSlot(tx: Transaction, slotId: string, now: Date) {
  const [place] = await statements(tx).lockFreeSlot.execute({ slotId, now });
  if (!place) throw new Refusal('slot_taken');
  return place;
}

/** What every way to a visit shares. A patient's requests take turns, so one that is sent twice sees its own visit. */
export async function startVisit(
  context: Context,
  patient: UserRow,
  slotId: string | null,
  start: Start,
): Promise<Summary> {
  if (!patient.email) throw new Refusal('profile_missing');
  await endLapsedHolds(context, patient.id, slotId);
  try {
    return await transaction(context.db, async (tx) => {
      await statements(tx).lockPatient.execute({ patientId: patient.id });
      const unfinished = await statements(tx).lockUnfinished.execute({ patientId: patient.id });
      const visit = await start(tx, unfinished, context.clock.now());
      return readVisitSummary(tx, visit.id);
    });
  } catch (error) {
    const code = REFUSAL_BY_CONSTRAINT[violatedConstraint(error) ?? ''];
    throw code ? new Refusal(code) : error;
  }
}

/** A lapsed hold that stands in the way gets one last look-up, and no more waiting. */
async function endLapsedHolds(context: Context, patientId: string, slotId: string | null): Promise<void> {
  const { db, clock, log } = context;
  for (const { id } of await statements(db).lapsedHolds.execute({ patientId, slotId, now: clock.now() })) {
    await lookUpPayments(context, id).catch((err: unknown) => log.warn({ err }, 'last look-up failed'));
    await transaction(db, async (tx) => {
      const visit = await lockVisit(tx, id);
      if (visit.status === 'pending_payment') await cancelVisit(tx, visit, 'hold_expired', clock.now());
    });
  }
}
