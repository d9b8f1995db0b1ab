import type { Parsed } from '@hemstund/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { users } from '../db/schema/people';
import { tasks } from '../db/schema/tasks';
import { visits } from '../db/schema/visits';
import { Refusal } from '../http/refusal';
import { closeTasks } from '../staff/tasks';
import { createVisit } from '../visits/moveVisit';
import type { Summary } from '../visits/summary';
import { findAgreement } from './agreements';
import { claimSlot, startVisit } from './startVisit';

/** A coordinator's booking is scheduled at once. The patient's agreement pays, or else the patient does later. */
export async function bookForPatient(
  context: Context,
  patientId: string,
  { slotId, taskId, kind, reason }: Parsed<'POST /patients/:id/visits', 'body'>,
): Promise<Summary> {
  const [patient] = await context.db.select().from(users).where(eq(users.id, patientId));
  if (patient?.role !== 'patient') throw new Refusal('not_found');

  return startVisit(context, patient, slotId, async (tx, unfinished, now) => {
    if (taskId) await closeFollowUpTask(tx, taskId, patientId, now);
    const earlier = unfinished.find((visit) => visit.slotId === slotId && visit.kind === kind);
    if (earlier) return earlier;

    const place = await claimSlot(tx, slotId, now);
    const agreementCode = (await findAgreement(tx, patient.agreementCode, now))?.code ?? null;
    return createVisit(tx, { ...place, patientId, kind, reason, agreementCode, status: 'scheduled' }, now);
  });
}

async function closeFollowUpTask(tx: Transaction, taskId: string, patientId: string, now: Date) {
  const patientsVisits = tx.select({ id: visits.id }).from(visits).where(eq(visits.patientId, patientId));
  await closeTasks(
    tx,
    and(eq(tasks.id, taskId), eq(tasks.kind, 'follow_up'), inArray(tasks.visitId, patientsVisits)),
    now,
  );
}
