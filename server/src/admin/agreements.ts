import { clinicDayOf } from '@hemstund/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { agreements } from '../db/schema/agreements';
import { OperatorError } from './operatorError';

export type NewAgreement = Pick<typeof agreements.$inferInsert, 'partner' | 'code' | 'endsOn'>;

export async function addAgreement(db: Database, agreement: NewAgreement, now: Date): Promise<void> {
  if (agreement.endsOn && agreement.endsOn < clinicDayOf(now)) {
    throw new OperatorError(`${agreement.endsOn} has already passed.`);
  }
  const [added] = await db.insert(agreements).values(agreement).onConflictDoNothing().returning();
  if (!added) throw new OperatorError(`The code ${agreement.code} is, or has been, in use. Choose another.`);
}

/** Visits already booked under it stay billed to the partner. */
export async function revokeAgreement(db: Database, code: string, now: Date): Promise<void> {
  const [revoked] = await db
    .update(agreements)
    .set({ revokedAt: now })
    .where(eq(agreements.code, code))
    .returning();
  if (!revoked) throw new OperatorError(`No agreement has the code ${code}.`);
}
