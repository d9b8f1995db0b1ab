import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { oncePer } from '../db/database';
import { roomSeats } from '../db/schema/calls';
import type { UserRow } from '../db/schema/people';
import { visits } from '../db/schema/visits';
import { assertAccess } from '../healthData';

const PRESENCE_SECONDS = 15;
const RENEW_WITH_SECONDS_LEFT = 10;
const FORGET_AFTER_HOURS = 24;

/** The ids of this server's sockets that have entered a room. */
export const seatedConnections = oncePer<Context, Set<string>>(() => new Set());

export const presenceEndsAt = (now: Date): Date => addSeconds(now, PRESENCE_SECONDS);

/** For a query on `visits`: whether the patient is in the room right now. */
function patientPresent(now: Date): SQL<boolean> {
  const isPatients = and(eq(roomSeats.roomId, visits.roomId), eq(roomSeats.userId, visits.patientId));
  return sql`exists (select from ${roomSeats} where ${and(isPatients, gt(roomSeats.presentUntil, now))})`;
}

export async function readPresence({ db, clock }: Context, user: UserRow, visitId: string) {
  const { id, patientId, specialistId, status } = visits;
  const [visit] = await db
    .select({ id, patientId, specialistId, patientPresent: patientPresent(clock.now()) })
    .from(visits)
    .where(eq(id, visitId));
  assertAccess(user, visit);

  const otherCalls = visit.specialistId
    ? await db.$count(
        visits,
        and(eq(specialistId, visit.specialistId), eq(status, 'in_call'), ne(id, visitId)),
      )
    : 0;
  return { patientPresent: visit.patientPresent, specialistBusy: otherCalls > 0 };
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
