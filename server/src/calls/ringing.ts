import { RING_SECONDS, type EventOf } from '@hemstund/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { transaction, violatedConstraint, type Transaction } from '../db/database';
import { roomSeats } from '../db/schema/calls';
import { visits, type VisitRow } from '../db/schema/visits';
import { Refusal } from '../http/refusal';
import { publish } from '../realtime/publish';
import { lockVisit, moveVisit, participantTopics, updateVisit } from '../visits/moveVisit';
import { announceRoom } from './announce';

export const ringEndsAt = (now: Date): Date => addSeconds(now, RING_SECONDS);

/** Starts the call of a locked, ready visit that has its specialist. */
export async function ringPatient(context: Context, tx: Transaction, visit: VisitRow): Promise<VisitRow> {
  const now = context.clock.now();
  // Events go out in order on commit, and this one starts the media.
  await announceRoom(context, tx, { ...visit, status: 'in_call' });
  const ringing = { ringEndsAt: ringEndsAt(now) };
  const called = await moveVisit(tx, visit, 'in_call', now, ringing).catch((error: unknown) => {
    throw violatedConstraint(error) === 'visits_one_call' ? new Refusal('specialist_busy') : error;
  });
  await publish(tx, [`user:${visit.patientId}`], { type: 'call.incoming', visitId: visit.id });
  return called;
}

/** Empties the room. A visit whose call was never answered is ready again; any other waits for its note. */
export async function endCall(
  tx: Transaction,
  visit: VisitRow,
  cause: EventOf<'call.ended'>['cause'],
  now: Date,
): Promise<void> {
  await tx.delete(roomSeats).where(eq(roomSeats.roomId, visit.roomId));
  await publish(tx, participantTopics(visit), { type: 'call.ended', visitId: visit.id, cause });
  const missedCallAt = cause === 'unanswered' ? now : visit.missedCallAt;
  if (visit.answeredAt) await updateVisit(tx, visit, { ringEndsAt: null });
  else await moveVisit(tx, visit, 'ready', now, { missedCallAt });
}

export async function endUnansweredCalls(context: Context): Promise<void> {
  const now = context.clock.now();
  const due = await context.db
    .select({ id: visits.id })
    .from(visits)
    .where(and(eq(visits.status, 'in_call'), lte(visits.ringEndsAt, now)));

  for (const { id } of due) {
    await transaction(context.db, async (tx) => {
      const visit = await lockVisit(tx, id);
      const stillDue = visit.status === 'in_call' && visit.ringEndsAt !== null && visit.ringEndsAt <= now;
      if (stillDue) await endCall(tx, visit, 'unanswered', now);
    });
  }
}
