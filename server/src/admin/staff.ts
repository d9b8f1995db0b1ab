import { and, eq } from 'drizzle-orm';
import { onlyRow, transaction, type Database, type Transaction } from '../db/database';
import { threads } from '../db/schema/messages';
import { sessions, specialists, users, type UserRow } from '../db/schema/people';
import { visits } from '../db/schema/visits';
import { endSessions } from '../sessions/sessions';
import { isUnfinished } from '../visits/conditions';
import { OperatorError } from './operatorError';

export type StaffRole = 'specialist' | 'coordinator';
export type Person = Pick<UserRow, 'personalNumber' | 'givenName' | 'surname'>;
type Qualification = Pick<
  typeof specialists.$inferInsert,
  'specialty' | 'certificateNumber' | 'yearsExperience'
>;

/** A new colleague who signs in too early becomes a patient, but one with nothing to lose by changing role. */
async function isPatientInNameOnly(tx: Transaction, { id, role }: UserRow): Promise<boolean> {
  if (role !== 'patient') return false;
  return (
    !(await tx.$count(visits, eq(visits.patientId, id))) &&
    !(await tx.$count(threads, eq(threads.patientId, id)))
  );
}

async function enrol(tx: Transaction, role: StaffRole, person: Person, now: Date): Promise<UserRow> {
  const [known] = await tx
    .select()
    .from(users)
    .where(eq(users.personalNumber, person.personalNumber))
    .for('update');
  if (known && known.role !== role) {
    if (!(await isPatientInNameOnly(tx, known))) {
      throw new OperatorError(`${known.name} is already a ${known.role}, and a person has one role.`);
    }
    await endSessions(tx, eq(sessions.userId, known.id), 'not_signed_in');
  }
  return onlyRow(
    await tx
      .insert(users)
      .values({ ...person, role, createdAt: now })
      .onConflictDoUpdate({ target: users.personalNumber, set: { ...person, role, deactivatedAt: null } })
      .returning(),
  );
}

export function addCoordinator(db: Database, person: Person, now: Date): Promise<UserRow> {
  return transaction(db, (tx) => enrol(tx, 'coordinator', person, now));
}

export function addSpecialist(
  db: Database,
  person: Person,
  qualification: Qualification,
  now: Date,
): Promise<UserRow> {
  return transaction(db, async (tx) => {
    const user = await enrol(tx, 'specialist', person, now);
    await tx
      .insert(specialists)
      .values({ ...qualification, userId: user.id })
      .onConflictDoUpdate({ target: specialists.userId, set: qualification });
    return user;
  });
}

/** Their visits stay as they are: a coordinator decides what becomes of each. */
export function deactivate(db: Database, role: StaffRole, personalNumber: string, now: Date) {
  return transaction(db, async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ deactivatedAt: now })
      .where(and(eq(users.personalNumber, personalNumber), eq(users.role, role)))
      .returning();
    if (!user) throw new OperatorError(`No ${role} has that personal number.`);
    await endSessions(tx, eq(sessions.userId, user.id), 'not_signed_in');

    const isLeftBehind = and(eq(visits.specialistId, user.id), isUnfinished);
    return { name: user.name, unfinishedVisits: await tx.$count(visits, isLeftBehind) };
  });
}
