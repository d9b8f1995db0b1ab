import { isFinished, type MessageOf } from '@hemstund/contract';
import type { Context } from '../context';
import { transaction, type Transaction } from '../db/database';
import { roomSeats } from '../db/schema/calls';
import type { VisitRow } from '../db/schema/visits';
import { assertAccess } from '../healthData';
import { Refusal } from '../http/refusal';
import type { Connection } from '../realtime/hub';
import { publish } from '../realtime/publish';
import { arrival } from '../visits/actions';
import { lockVisit, participantTopics, updateVisit } from '../visits/moveVisit';
import { announceRoom, seatsIn } from './announce';
import { presenceEndsAt, seatedConnections } from './presence';
import { ringEndsAt } from './ringing';

export function enterRoom(context: Context, connection: Connection, message: MessageOf<'room.enter'>) {
  const { user } = connection;
  const { visitId, seatKey, resume } = message;

  return transaction(context.db, async (tx) => {
    const visit = await lockVisit(tx, visitId);
    assertAccess(user, visit);
    const seats = await seatsIn(tx, visit);
    const own = seats.find((seat) => seat.userId === user.id);

    // A device that was cut off learns here what it missed.
    const cause = missedEnding(visit, resume && !own);
    if (cause) return connection.send({ type: 'call.ended', visitId, cause });
    if (!isOpenTo(visit, user.id)) throw new Refusal('visit_changed');
    if (own && own.seatKey !== seatKey) {
      if (resume) return connection.send({ type: 'room.taken', seatKey });
      await publish(tx, [`user:${user.id}`], { type: 'room.taken', seatKey: own.seatKey });
    }

    const now = context.clock.now();
    const held = { seatKey, connectionId: connection.id, presentUntil: presenceEndsAt(now) };
    seatedConnections(context).add(connection.id);
    await tx
      .insert(roomSeats)
      .values({ roomId: visit.roomId, visitId, userId: user.id, ...held })
      .onConflictDoUpdate({ target: [roomSeats.roomId, roomSeats.userId], set: held });
    await announceRoom(context, tx, visit);

    const otherPresent = seats.some((seat) => seat !== own && seat.presentUntil > now);
    if (visit.answeredAt) await noteReturn(tx, visit, { userId: user.id, resume, otherPresent }, now);
    else if (user.id === visit.patientId) await notePatientArrival(tx, visit, now);
  });
}

function missedEnding(visit: VisitRow, seatIsGone: boolean) {
  if (isFinished(visit.status)) return visit.status === 'completed' ? 'completed' : 'cancelled';
  return seatIsGone && visit.answeredAt ? 'hung_up' : null;
}

/** A booked patient says "I'm ready" first. Standing in the drop-in queue says the same. */
function isOpenTo(visit: VisitRow, userId: string): boolean {
  if (visit.status === 'scheduled') return visit.kind === 'drop_in' || userId === visit.specialistId;
  return visit.status !== 'pending_payment';
}

/** A patient who enters has come back from any missed call, and answers one that is ringing. */
async function notePatientArrival(tx: Transaction, visit: VisitRow, now: Date): Promise<void> {
  const answer = visit.status === 'in_call' && { answeredAt: now, ringEndsAt: null };
  await updateVisit(tx, visit, { ...arrival(visit, now), ...answer });
}

/** Whoever returns to an empty room rings the other, until both are there. */
async function noteReturn(
  tx: Transaction,
  visit: VisitRow,
  { userId, resume, otherPresent }: { userId: string; resume: boolean; otherPresent: boolean },
  now: Date,
): Promise<void> {
  if (otherPresent && visit.ringEndsAt) await updateVisit(tx, visit, { ringEndsAt: null });
  if (otherPresent || resume) return;
  await updateVisit(tx, visit, { ringEndsAt: ringEndsAt(now) });
  const other = participantTopics(visit).filter((topic) => topic !== `user:${userId}`);
  await publish(tx, other, { type: 'call.incoming', visitId: visit.id });
}
