import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hemstund/contract';
import { sessions, specialists, users } from '../../server/src/db/schema/people';
import { hashSecret, startSession } from '../../server/src/sessions/sessions';
import { createClient } from './client';

/** Makes people who are already signed in: each is their user row and a client in one. */
export function createPeople({ db, clock, url }) {
  let count = 0;

  async function add(role, names, given) {
    count += 1;
    // Month 99 belongs to nobody.
    const personalNumber = `190099${String(count).padStart(6, '0')}`;
    const defaults = { personalNumber, email: `${role}${count}@example.com`, language: 'en', ...names };
    const [user] = await db
      .insert(users)
      .values({ ...defaults, ...given, role, createdAt: clock.now() })
      .returning();

    // Outlasts any time that a test lets pass. Tests of sessions themselves use `newSession`.
    const token = randomUUID();
    await db
      .insert(sessions)
      .values({ userId: user.id, tokenHash: hashSecret(token), expiresAt: clock.in(9999 * DAY_MS) });
    return { ...user, token, ...createClient(url, token) };
  }

  return {
    patient: (given = {}) => add('patient', { givenName: 'Alva', surname: 'Berg' }, given),
    coordinator: (given = {}) => add('coordinator', { givenName: 'Nils', surname: 'Dahl' }, given),
    async specialist({ specialty = 'dermatology', yearsExperience = 14, ...given } = {}) {
      const person = await add('specialist', { givenName: 'Ingrid', surname: 'Holm' }, given);
      await db
        .insert(specialists)
        .values({ userId: person.id, specialty, yearsExperience, certificateNumber: `S-${count}` });
      return person;
    },
    /** A client with a session as sign-in makes it, which ends after 30 idle minutes. */
    async newSession({ id }) {
      const token = await startSession(db, id, clock.now());
      return { token, ...createClient(url, token) };
    },
  };
}
