import { estimatedWaitMinutes } from '@hemstund/contract';
import { count, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { queueEntries } from '../db/schema/dropIn';
import { specialists, type UserRow } from '../db/schema/people';
import { visitVisibleTo } from '../visits/reading';
import { selectDuty } from './duty';
import { countOnDuty, listWaiting, waitingFor } from './queue';

export async function listOpenSpecialties({ db }: Context) {
  const { specialty } = specialists;
  const open = await db
    .select({ specialty, onDuty: count(), waiting: db.$count(queueEntries, waitingFor(specialty)) })
    .from(specialists)
    .where(eq(specialists.dropInActive, true))
    .groupBy(specialty)
    .orderBy(specialty);
  return open.map((each) => ({
    specialty: each.specialty,
    waitMinutes: estimatedWaitMinutes(each.waiting + 1, each.onDuty),
  }));
}

export async function readQueuePlace({ db }: Context, patient: UserRow, visitId: string) {
  const visit = await visitVisibleTo(db, patient, visitId);
  const [entry] = await listWaiting(db, eq(queueEntries.visitId, visitId));
  const onDuty = await countOnDuty(db, visit.specialty);
  if (!entry || onDuty === 0) return { place: null };
  return { place: { position: entry.position, waitMinutes: estimatedWaitMinutes(entry.position, onDuty) } };
}

export async function listQueue({ db }: Context, reader: UserRow) {
  if (reader.role === 'coordinator') return listWaiting(db);
  const { specialty } = onlyRow(await selectDuty(db, reader.id));
  return listWaiting(db, eq(queueEntries.specialty, specialty));
}
