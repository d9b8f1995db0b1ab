import { estimatedWaitMinutes, type Specialty } from '@hemstund/contract';
import { and, eq, gt, sql, type Column, type SQL } from 'drizzle-orm';
import type { Queries, Transaction } from '../db/database';
import { queueEntries } from '../db/schema/dropIn';
import { specialists, users } from '../db/schema/people';
import { visits, type VisitRow } from '../db/schema/visits';
import { publish } from '../realtime/publish';

const isWaiting = eq(queueEntries.state, 'waiting');
export const waitingFor = (specialty: Specialty | Column) =>
  and(isWaiting, eq(queueEntries.specialty, specialty));

/**
 * Changes to one specialty's queue and duty take turns.
 * To avoid deadlocks, lock the specialist and the visit first and this last.
 */
export async function lockQueue(tx: Transaction, specialty: Specialty): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`queue:${specialty}`}))`);
}

export async function countOnDuty(db: Queries, specialty: Specialty): Promise<number> {
  return db.$count(specialists, and(eq(specialists.specialty, specialty), specialists.dropInActive));
}

export async function countWaiting(db: Queries, specialty: Specialty): Promise<number> {
  return db.$count(queueEntries, waitingFor(specialty));
}

export function listWaiting(db: Queries, which?: SQL) {
  const { visitId, specialty, position, joinedAt } = queueEntries;
  return db
    .select({ visitId, specialty, position, joinedAt, patient: { id: users.id, name: users.name } })
    .from(queueEntries)
    .innerJoin(visits, eq(visits.id, visitId))
    .innerJoin(users, eq(users.id, visits.patientId))
    .where(and(isWaiting, which))
    .orderBy(specialty, position);
}

/** The answer holds until the transaction ends. */
export async function isDropInOpen(tx: Transaction, specialty: Specialty): Promise<boolean> {
  await lockQueue(tx, specialty);
  return (await countOnDuty(tx, specialty)) > 0;
}

/** Tells staff, and each waiting patient their own place. Other patients hear nothing of a moving queue. */
export async function announceQueue(tx: Transaction, specialty: Specialty): Promise<void> {
  await publish(tx, ['role:coordinator', 'role:specialist'], { type: 'dropIn.changed' });
  const onDuty = await countOnDuty(tx, specialty);
  if (onDuty === 0) return;

  for (const { visitId, position, patient } of await listWaiting(tx, eq(queueEntries.specialty, specialty))) {
    const waitMinutes = estimatedWaitMinutes(position, onDuty);
    await publish(tx, [`user:${patient.id}`], { type: 'queue.position', visitId, position, waitMinutes });
  }
}

/** For a drop-in visit that has just been paid or billed. */
export async function joinQueue(tx: Transaction, { id, specialty }: VisitRow, now: Date): Promise<void> {
  await lockQueue(tx, specialty);
  const position = (await countWaiting(tx, specialty)) + 1;
  await tx.insert(queueEntries).values({ visitId: id, specialty, position, joinedAt: now });
  await announceQueue(tx, specialty);
}

/** Moves everyone behind the visit up one place. Does nothing for a visit that is not waiting. */
export async function leaveQueue(
  tx: Transaction,
  { id, specialty }: VisitRow,
  state: 'called' | 'left' = 'left',
): Promise<void> {
  await lockQueue(tx, specialty);
  const [entry] = await tx
    .update(queueEntries)
    .set({ state })
    .where(and(isWaiting, eq(queueEntries.visitId, id)))
    .returning();
  if (!entry) return;

  await tx
    .update(queueEntries)
    .set({ position: sql`${queueEntries.position} - 1` })
    .where(and(waitingFor(specialty), gt(queueEntries.position, entry.position)));
  await announceQueue(tx, specialty);
}
