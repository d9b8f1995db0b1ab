import type { Parsed } from '@hemstund/contract';
import { and, eq, gt, isNull, notExists, notInArray } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, transaction, type Queries } from '../db/database';
import { queueEntries } from '../db/schema/dropIn';
import { sessions, specialists, users } from '../db/schema/people';
import { Refusal } from '../http/refusal';
import { publish } from '../realtime/publish';
import { cancelVisit, lockVisit } from '../visits/moveVisit';
import { announceQueue, countOnDuty, countWaiting, isDropInOpen, listWaiting, lockQueue } from './queue';

export function selectDuty(db: Queries, specialistId: string) {
  return db
    .select({ active: specialists.dropInActive, specialty: specialists.specialty })
    .from(specialists)
    .where(eq(specialists.userId, specialistId));
}

export async function setDuty(
  context: Context,
  specialistId: string,
  { active, refundWaiting }: Parsed<'PUT /drop-in/duty', 'body'>,
) {
  await transaction(context.db, async (tx) => {
    const duty = onlyRow(await selectDuty(tx, specialistId).for('no key update'));
    if (duty.active === active) return;
    await lockQueue(tx, duty.specialty);

    const othersOnDuty = (await countOnDuty(tx, duty.specialty)) - (duty.active ? 1 : 0);
    const isAlone = othersOnDuty === 0;
    const strandsPatients = isAlone && !active && (await countWaiting(tx, duty.specialty)) > 0;
    if (strandsPatients && !refundWaiting) throw new Refusal('patients_waiting');

    await tx.update(specialists).set({ dropInActive: active }).where(eq(specialists.userId, specialistId));
    await announceQueue(tx, duty.specialty);
    // Only opening and closing is news to every patient.
    if (isAlone) await publish(tx, ['role:patient'], { type: 'dropIn.changed' });
  });
  await refundStranded(context);
  return { active };
}

/** Ends the duty of specialists who have no session left, or have been deactivated. */
export async function endUnattendedDuty(context: Context): Promise<void> {
  const { db, clock } = context;
  const liveSession = db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), isNull(users.deactivatedAt)))
    .where(and(eq(sessions.userId, specialists.userId), gt(sessions.expiresAt, clock.now())));
  const absent = await db
    .select({ id: specialists.userId })
    .from(specialists)
    .where(and(specialists.dropInActive, notExists(liveSession)));

  for (const { id } of absent) await setDuty(context, id, { active: false, refundWaiting: true });
}

/** Cancels the visits that wait for a specialty with nobody on duty. One at a time, to lock each before its queue. */
export async function refundStranded({ db, clock }: Context): Promise<void> {
  const open = db
    .select({ specialty: specialists.specialty })
    .from(specialists)
    .where(eq(specialists.dropInActive, true));

  for (const { visitId } of await listWaiting(db, notInArray(queueEntries.specialty, open))) {
    await transaction(db, async (tx) => {
      const visit = await lockVisit(tx, visitId);
      if (visit.status !== 'scheduled' || (await isDropInOpen(tx, visit.specialty))) return;
      await cancelVisit(tx, visit, 'drop_in_closed', clock.now());
    });
  }
}
