import { eq, sql } from 'drizzle-orm';
import { transaction, type Database, type Transaction } from '../../server/src/db/database';
import { agreements } from '../../server/src/db/schema/agreements';
import { users } from '../../server/src/db/schema/people';
import { endSessions } from '../../server/src/sessions/sessions';
import { SetupProblem } from '../setupProblem';
import { TEST_LOGINS } from '../testLogins';
import { addPeople } from './people';
import { topUpSlots } from './slots';
import { ensureJoinableVisit } from './visit';

/** Adds what the sample clinic lacks, and keeps what has been done in it. */
export async function prepareSampleClinic(db: Database, now: Date): Promise<void> {
  const isSample = await db.$count(users, eq(users.personalNumber, TEST_LOGINS.coordinator.personalNumber));
  if (!isSample && (await db.$count(users))) {
    throw new SetupProblem(
      'This database holds another clinic, so it gets no test logins: use an empty one, for example with DATABASE_URL=postgres://user:password@localhost:5432/hemstund_sample',
    );
  }
  await transaction(db, (tx) => fill(tx, now));
}

/** Signs everyone out, forgets everything and makes the sample clinic anew. */
export function resetSampleClinic(db: Database, now: Date): Promise<void> {
  return transaction(db, async (tx) => {
    await endSessions(tx, sql`true`, 'not_signed_in');
    // Every other table of ours hangs from these two.
    await tx.execute(sql`truncate ${users}, ${agreements} cascade`);
    await fill(tx, now);
  });
}

async function fill(tx: Transaction, now: Date): Promise<void> {
  const { rota, ...pair } = await addPeople(tx, now);
  for (const shift of rota) await topUpSlots(tx, shift, now);
  await ensureJoinableVisit(tx, pair, now);
}
