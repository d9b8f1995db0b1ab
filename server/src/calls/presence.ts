import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { oncePer } from '../db/database';
import { roomSeats } from '../db/schema/calls';
import { visits } from '../db/schema/visits';

const PRESENCE_SECONDS = 15;
const RENEW_WITH_SECONDS_LEFT = 10;
const FORGET_AFTER_HOURS = 24;

/** The ids of this server's sockets that have entered a room. */
export const seatedConnections = oncePer<Context, Set<string>>(() => new Set());

export const presenceEndsAt = (now: Date): Date => addSeconds(now, PRESENCE_SECONDS);

/** For a query on `visits`: whether the patient is in the room right now. */
export function patientPresent(now: Date): SQL<boolean> {
  const isPatients = and(eq(roomSeats.roomId, visits.roomId), eq(roomSeats.userId, visits.patientId));
  return sql`exists (select from ${roomSeats} where ${and(isPatients, gt(roomSeats.presentUntil, now))})`;
}

/** Vouches for this server's own sockets, and clears away seats that nobody came back to. */
export async function renewPresence(context: Context): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const isOurs = sql`${roomSeats.connectionId} = any(${sql.param([...seatedConnections(context)])})`;
  await db
    .update(roomSeats)
    .set({ presentUntil: presenceEndsAt(now) })
    .where(and(isOurs, lt(roomSeats.presentUntil, addSeconds(now, RENEW_WITH_SECONDS_LEFT))));
  await db.delete(roomSeats).where(lt(roomSeats.presentUntil, subHours(now, FORGET_AFTER_HOURS)));
}
