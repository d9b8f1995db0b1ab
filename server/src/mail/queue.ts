import { reminderDueAt } from '@hemstund/contract';
import { enqueue } from '../background/jobs';
import type { Transaction } from '../db/database';
import { pendingEmails, type EmailType } from '../db/schema/mail';
import type { VisitRow } from '../db/schema/visits';

async function queueMail(tx: Transaction, visitId: string, type: EmailType, now: Date, dueAt = now) {
  const [email] = await tx
    .insert(pendingEmails)
    .values({ visitId, type, dueAt })
    .onConflictDoNothing()
    .returning();
  if (email && dueAt <= now) await enqueue(tx, 'sendMail', email.id);
}

/** For a visit that has just become scheduled. Drop-in has no time to confirm, and gets no mail. */
export async function queueBookingMail(tx: Transaction, visit: VisitRow, now: Date): Promise<void> {
  if (visit.kind === 'drop_in' || !visit.scheduledAt) return;
  const type = visit.kind === 'booked_by_patient' ? 'confirmation' : 'instructions';
  await queueMail(tx, visit.id, type, now);

  const remindAt = reminderDueAt(visit.scheduledAt, now);
  if (remindAt) await queueMail(tx, visit.id, 'reminder', now, remindAt);
}

/** For a visit that was scheduled and has just been cancelled. */
export async function queueCancellationMail(tx: Transaction, visit: VisitRow, now: Date): Promise<void> {
  if (visit.kind !== 'drop_in') await queueMail(tx, visit.id, 'cancellation', now);
}
