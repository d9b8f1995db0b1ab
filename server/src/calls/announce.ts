import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { roomSeats, type SeatRow } from '../db/schema/calls';
import type { VisitRow } from '../db/schema/visits';
import { publish } from '../realtime/publish';
import { iceServersFor } from './relay';

export function seatsIn(tx: Transaction, visit: VisitRow): Promise<SeatRow[]> {
  return tx.select().from(roomSeats).where(eq(roomSeats.roomId, visit.roomId));
}

/** Tells each seated device how the room stands. The visit's lock keeps these reports in order. */
export async function announceRoom(context: Context, tx: Transaction, visit: VisitRow): Promise<void> {
  const now = context.clock.now();
  const seats = await seatsIn(tx, visit);

  for (const { connectionId, seatKey, userId } of seats) {
    if (!connectionId) continue;
    const otherPresent = seats.some((seat) => seat.userId !== userId && seat.presentUntil > now);
    await publish(tx, [`connection:${connectionId}`], {
      type: 'room.state',
      seatKey,
      side: userId === visit.patientId ? 'patient' : 'specialist',
      calling: visit.status === 'in_call',
      otherPresent,
      iceServers: seats.length > 1 ? iceServersFor(context, visit.roomId) : [],
    });
  }
}
