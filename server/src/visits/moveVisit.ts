import {
  canMove,
  isCancelled,
  isFinished,
  VISIT_PRICE_SEK,
  type CancelCause,
  type VisitStatus,
} from '@hemstund/contract';
import { eq, sql } from 'drizzle-orm';
import { oncePer, onlyRow, type Queries, type Transaction } from '../db/database';
import { placeholders } from '../db/placeholders';
import { slots, visits, type SlotRow, type VisitRow } from '../db/schema/visits';
import { joinQueue, leaveQueue } from '../dropIn/queue';
import { Refusal } from '../http/refusal';
import { queueBookingMail, queueCancellationMail } from '../mail/queue';
import { settleMoney } from '../payments/settleMoney';
import { publish, type Topic } from '../realtime/publish';

const FIELDS_AT_START = [
  'patientId',
  'specialistId',
  'slotId',
  'kind',
  'specialty',
  'status',
  'reason',
  'agreementCode',
  'scheduledAt',
  'endsAt',
  'holdExpiresAt',
] as const;

type NewVisit = Pick<typeof visits.$inferInsert, (typeof FIELDS_AT_START)[number]>;
type VisitChanges = Partial<Omit<VisitRow, 'id' | 'status'>>;

const statements = oncePer((tx: Transaction) => ({
  lockVisit: tx
    .select()
    .from(visits)
    .where(eq(visits.id, sql.placeholder('id')))
    .for('no key update')
    .prepare('lock_visit'),
  insertVisit: tx
    .insert(visits)
    .values(placeholders(...FIELDS_AT_START, 'priceSek', 'createdAt'))
    .returning()
    .prepare('insert_visit'),
  markSlot: tx
    .update(slots)
    .set(placeholders('status', 'heldUntil'))
    .where(eq(slots.id, sql.placeholder('slotId')))
    .prepare('mark_slot'),
}));

/** Whoever changes a visit, its charge or its payments takes this lock first. */
export async function lockVisit(tx: Transaction, id: string): Promise<VisitRow> {
  const [visit] = await statements(tx).lockVisit.execute({ id });
  if (!visit) throw new Refusal('not_found');
  return visit;
}

export async function createVisit(tx: Transaction, values: NewVisit, now: Date): Promise<VisitRow> {
  const given = Object.fromEntries(FIELDS_AT_START.map((field) => [field, values[field] ?? null]));
  const created = await statements(tx).insertVisit.execute({
    ...given,
    priceSek: VISIT_PRICE_SEK,
    createdAt: now,
  });
  return applyConsequences(tx, null, onlyRow(created), now);
}

/** The one way to change a locked visit's status. All that follows from it happens in the same transaction. */
export async function moveVisit(
  tx: Transaction,
  visit: VisitRow,
  status: VisitStatus,
  now: Date,
  changes: VisitChanges = {},
): Promise<VisitRow> {
  if (!canMove(visit.status, status)) throw new Refusal('visit_changed');
  const moved = await saveVisit(tx, visit, { holdExpiresAt: null, ringEndsAt: null, ...changes, status });
  return applyConsequences(tx, visit.status, moved, now);
}

/** Cancels at no cost to anyone. */
export function cancelVisit(tx: Transaction, visit: VisitRow, cancelCause: CancelCause, now: Date) {
  return moveVisit(tx, visit, 'cancelled', now, { cancelCause });
}

export async function updateVisit(
  tx: Transaction,
  visit: VisitRow,
  changes: VisitChanges,
): Promise<VisitRow> {
  const updated = await saveVisit(tx, visit, changes);
  await announceVisit(tx, updated);
  return updated;
}

export function announceVisit(db: Queries, visit: VisitRow): Promise<void> {
  return publish(db, [...participantTopics(visit), 'role:coordinator'], {
    type: 'visit.changed',
    visitId: visit.id,
  });
}

async function saveVisit(tx: Transaction, { id }: VisitRow, changes: Partial<VisitRow>): Promise<VisitRow> {
  return onlyRow(await tx.update(visits).set(changes).where(eq(visits.id, id)).returning());
}

async function applyConsequences(tx: Transaction, from: VisitStatus | null, visit: VisitRow, now: Date) {
  const { id, kind, status, slotId, holdExpiresAt } = visit;
  if (slotId && slotStatusFor(status) !== slotStatusFor(from)) {
    await statements(tx).markSlot.execute({
      slotId,
      status: slotStatusFor(status),
      heldUntil: holdExpiresAt,
    });
  }

  if (status === 'scheduled') {
    if (kind === 'drop_in') await joinQueue(tx, visit, now);
    await queueBookingMail(tx, visit, now);
  }

  // A hold was never confirmed, queued or called, so it ends quietly.
  if (isFinished(status) && from !== 'pending_payment') {
    if (kind === 'drop_in') await leaveQueue(tx, visit);
    if (isCancelled(status)) await queueCancellationMail(tx, visit, now);
    const cause = status === 'completed' ? 'completed' : 'cancelled';
    await publish(tx, participantTopics(visit), { type: 'call.ended', visitId: id, cause });
  }

  await announceVisit(tx, visit);
  return settleMoney(tx, visit, now);
}

function slotStatusFor(status: VisitStatus | null): SlotRow['status'] {
  if (!status || isCancelled(status)) return 'free';
  return status === 'pending_payment' ? 'held' : 'booked';
}

export function participantTopics({ patientId, specialistId }: VisitRow): Topic[] {
  return specialistId ? [`user:${patientId}`, `user:${specialistId}`] : [`user:${patientId}`];
}
