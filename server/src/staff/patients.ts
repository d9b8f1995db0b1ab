import type { FoundPatient } from '@hemstund/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { findAgreement } from '../booking/agreements';
import type { Context } from '../context';
import { users } from '../db/schema/people';

/** What a coordinator needs to know before booking for someone. */
export async function findPatient({ db, clock }: Context, which: SQL): Promise<FoundPatient | null> {
  const [patient] = await db
    .select()
    .from(users)
    .where(and(eq(users.role, 'patient'), which));
  if (!patient) return null;
  const agreement = await findAgreement(db, patient.agreementCode, clock.now());
  return {
    id: patient.id,
    name: patient.name,
    hasProfile: patient.email !== null,
    partner: agreement?.partner ?? null,
  };
}
