import type { Language } from '@hemstund/contract';
import type { Context } from '../context';
import { onlyRow, transaction, type Queries } from '../db/database';
import { users } from '../db/schema/people';
import { signInProofs, type SignInAttempt } from '../db/schema/signIn';
import { updateAttempt } from './attempts';
import type { EidCompletion } from './eid';

/** Keeps the proof of an identification, and ends its attempt with the person or with why they are refused. */
export async function admit({ db, clock }: Context, attempt: SignInAttempt, completionData: EidCompletion) {
  const now = clock.now();
  await transaction(db, async (tx) => {
    const outcome = await outcomeOf(tx, completionData, attempt.request.language, now);
    await tx.insert(signInProofs).values({ userId: outcome.userId, completionData, completedAt: now });
    await updateAttempt(tx, attempt.id, outcome);
  });
}

async function outcomeOf(
  db: Queries,
  { user: { personalNumber, givenName, surname }, risk }: EidCompletion,
  language: Language,
  now: Date,
): Promise<Partial<SignInAttempt>> {
  if (risk === 'high') return { failure: 'failed' };

  // A first sign-in makes a patient. Later ones only follow a change of name.
  const user = await db
    .insert(users)
    .values({ role: 'patient', personalNumber, givenName, surname, language, createdAt: now })
    .onConflictDoUpdate({ target: users.personalNumber, set: { givenName, surname } })
    .returning()
    .then(onlyRow);
  return user.deactivatedAt ? { failure: 'deactivated' } : { userId: user.id };
}
