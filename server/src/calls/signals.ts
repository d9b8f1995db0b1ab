import type { MessageOf } from '@hemstund/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { roomSeats } from '../db/schema/calls';
import { visits } from '../db/schema/visits';
import { Refusal } from '../http/refusal';
import type { Connection } from '../realtime/hub';
import { publish } from '../realtime/publish';

/** Passes a signal from the device in one seat to the device in the other, and to no one else. */
export async function passSignal({ db }: Context, connection: Connection, message: MessageOf<'room.signal'>) {
  const seats = await db
    .select({ seatKey: roomSeats.seatKey, connectionId: roomSeats.connectionId })
    .from(visits)
    .innerJoin(roomSeats, eq(roomSeats.roomId, visits.roomId))
    .where(and(eq(visits.id, message.visitId), inArray(visits.status, ['ready', 'in_call'])));

  const own = seats.find((seat) => seat.connectionId === connection.id && seat.seatKey === message.seatKey);
  if (!own) throw new Refusal('not_found');
  const other = seats.find((seat) => seat !== own);
  if (!other?.connectionId) return;
  const { signal } = message;
  await publish(db, [`connection:${other.connectionId}`], {
    type: 'room.signal',
    seatKey: other.seatKey,
    signal,
  });
}
