import type { MessageOf } from '@hemstund/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { transaction, type Transaction } from '../db/database';
import { roomSeats } from '../db/schema/calls';
import type { VisitRow } from '../db/schema/visits';
import { assertAccess } from '../healthData';
import type { Connection } from '../realtime/hub';
import { announceVisit, lockVisit } from '../visits/moveVisit';
import { announceRoom } from './announce';
import { seatedConnections } from './presence';
import { endCall } from './ringing';

/** Leaving on purpose hangs up. A device that has lost its seat changes nothing by leaving. */
export function leaveRoom(
  context: Context,
  { user }: Connection,
  { visitId, seatKey }: MessageOf<'room.leave'>,
) {
  return transaction(context.db, async (tx) => {
    const visit = await lockVisit(tx, visitId);
    assertAccess(user, visit);
    const [left] = await tx
      .delete(roomSeats)
      .where(
        and(
          eq(roomSeats.roomId, visit.roomId),
          eq(roomSeats.userId, user.id),
          eq(roomSeats.seatKey, seatKey),
        ),
      )
      .returning();

    if (!left) return;
    if (visit.status === 'in_call') await endCall(tx, visit, 'hung_up', context.clock.now());
    else await announceAbsence(context, tx, visit);
  });
}

/** Losing the socket keeps the seat, and the call goes on between the two devices. */
export async function markAbsent(context: Context, connection: Connection): Promise<void> {
  if (!seatedConnections(context).delete(connection.id)) return;
  const isHeld = eq(roomSeats.connectionId, connection.id);

  for (const { visitId } of await context.db.select().from(roomSeats).where(isHeld)) {
    await transaction(context.db, async (tx) => {
      const visit = await lockVisit(tx, visitId);
      await tx
        .update(roomSeats)
        .set({ connectionId: null, presentUntil: context.clock.now() })
        .where(and(isHeld, eq(roomSeats.visitId, visitId)));
      await announceAbsence(context, tx, visit);
    });
  }
}

async function announceAbsence(context: Context, tx: Transaction, visit: VisitRow): Promise<void> {
  await announceRoom(context, tx, visit);
  await announceVisit(tx, visit);
}
