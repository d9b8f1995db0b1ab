import { SLOT_MINUTES, type Specialty } from '@hemstund/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { ringPatient } from '../calls/ringing';
import type { Context } from '../context';
import { onlyRow, transaction, type Transaction } from '../db/database';
import { queueEntries } from '../db/schema/dropIn';
import { visits, type VisitRow } from '../db/schema/visits';
import { Refusal } from '../http/refusal';
import { publish } from '../realtime/publish';
import { moveVisit } from '../visits/moveVisit';
import { readVisitSummary, type Summary } from '../visits/summary';
import { selectDuty } from './duty';
import { leaveQueue, waitingFor } from './queue';

export function takeNext(context: Context, specialistId: string): Promise<Summary> {
  return transaction(context.db, async (tx) => {
    // A specialist's requests take turns, so one that is sent twice finds the call that it started.
    const duty = onlyRow(await selectDuty(tx, specialistId).for('no key update'));
    const [call] = await tx
      .select()
      .from(visits)
      .where(and(eq(visits.specialistId, specialistId), eq(visits.status, 'in_call')));
    if (call?.kind === 'drop_in' && !call.answeredAt) return readVisitSummary(tx, call.id);
    if (call) throw new Refusal('specialist_busy');
    if (!duty.active) throw new Refusal('not_on_duty');

    const now = context.clock.now();
    const first = await lockFirstWaiting(tx, duty.specialty, now);
    await leaveQueue(tx, first, 'called');
    await publish(tx, [`user:${first.patientId}`], { type: 'queue.called', visitId: first.id });
    const start = { specialistId, scheduledAt: now, endsAt: addMinutes(now, SLOT_MINUTES) };
    await ringPatient(context, tx, await moveVisit(tx, first, 'ready', now, start));
    return readVisitSummary(tx, first.id);
  });
}

/**
 * If the first visit is taken or cancelled while we wait for its lock, PostgreSQL goes on to the next.
 * A patient who is in the middle of a booked call is passed over, and keeps their place.
 */
async function lockFirstWaiting(tx: Transaction, specialty: Specialty, now: Date): Promise<VisitRow> {
  const other = alias(visits, 'other');
  const otherCall = tx
    .select({ id: other.id })
    .from(other)
    .where(and(eq(other.patientId, visits.patientId), eq(other.status, 'in_call'), gt(other.endsAt, now)));
  const [first] = await tx
    .select({ visit: visits })
    .from(queueEntries)
    .innerJoin(visits, eq(visits.id, queueEntries.visitId))
    .where(and(waitingFor(specialty), eq(visits.status, 'scheduled'), notExists(otherCall)))
    .orderBy(queueEntries.position)
    .limit(1)
    .for('no key update', { of: visits });
  if (!first) throw new Refusal('queue_empty');
  return first.visit;
}
