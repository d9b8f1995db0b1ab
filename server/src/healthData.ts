import type { Context } from './context';
import { healthDataReads, type UserRow } from './db/schema/people';
import { Refusal } from './http/refusal';

/** Whose a visit, thread or photo is. Only a visit has an assigned specialist. */
interface Subject {
  id: string;
  patientId: string;
  specialistId?: string | null;
}

/**
 * The one access rule: the patient, the assigned specialist and coordinators.
 * Anyone else hears what they would if it did not exist.
 */
export function assertAccess<Found extends Subject>(
  user: UserRow,
  subject: Found | undefined,
): asserts subject is Found {
  const allowed =
    subject &&
    (user.role === 'coordinator' || user.id === subject.patientId || user.id === subject.specialistId);
  if (!allowed) throw new Refusal('not_found');
}

/** Call before any reason, note, subject, message or photo leaves the server. It logs each staff read. */
export async function authorizeRead(
  { db, clock }: Context,
  reader: UserRow,
  kind: typeof healthDataReads.$inferInsert.kind,
  subjects: Subject[],
): Promise<void> {
  for (const subject of subjects) assertAccess(reader, subject);
  if (reader.role === 'patient' || subjects.length === 0) return;

  const read = { readerId: reader.id, kind, readAt: clock.now() };
  await db
    .insert(healthDataReads)
    .values(subjects.map(({ id, patientId }) => ({ ...read, patientId, subjectId: id })));
}
