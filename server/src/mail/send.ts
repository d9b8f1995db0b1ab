import { isFinished } from '@hemstund/contract';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, transaction } from '../db/database';
import { emailLog, pendingEmails } from '../db/schema/mail';
import { users } from '../db/schema/people';
import { visits } from '../db/schema/visits';
import { composeMail } from './compose';
import type { Mail } from './mailer';

/** The wait doubles from a minute up to an hour, so the last attempt is made after about four days. */
const MAX_ATTEMPTS = 100;
const retryWait = sql`least(2 ^ ${pendingEmails.attempts}, 60) * interval '1 minute'`;

type PendingEmail = typeof pendingEmails.$inferSelect;

/** The mail as it should read now, or null when events have overtaken it. */
async function currentMail(
  { db, settings }: Context,
  { type, visitId }: PendingEmail,
  now: Date,
): Promise<Mail | null> {
  const { visits: visit, users: patient } = onlyRow(
    await db
      .select()
      .from(visits)
      .innerJoin(users, eq(users.id, visits.patientId))
      .where(eq(visits.id, visitId)),
  );
  const { scheduledAt, endsAt } = visit;
  const { email } = patient;
  if (!scheduledAt || !endsAt || !email) return null;
  if (type !== 'cancellation' && isFinished(visit.status)) return null;
  if (type === 'reminder' && now >= scheduledAt) return null;
  return composeMail(settings, {
    type,
    now,
    visit: { ...visit, scheduledAt, endsAt },
    patient: { ...patient, email },
  });
}

export async function sendMail(context: Context, id: string): Promise<void> {
  const { db, mailer, log } = context;
  const now = context.clock.now();
  const isThisEmail = eq(pendingEmails.id, id);

  // Booking the next attempt first keeps other servers off this one, and covers a crash in the middle of it.
  const [email] = await db
    .update(pendingEmails)
    .set({ dueAt: sql`${now}::timestamptz + ${retryWait}`, attempts: sql`${pendingEmails.attempts} + 1` })
    .where(and(isThisEmail, lte(pendingEmails.dueAt, now)))
    .returning();
  if (!email) return;

  const mail = await currentMail(context, email, now);
  if (!mail) {
    await db.delete(pendingEmails).where(isThisEmail);
    return;
  }

  const { visitId, type, attempts } = email;
  let status: 'sent' | 'failed' = 'sent';
  try {
    await mailer.send(mail);
  } catch (err) {
    status = 'failed';
    log.warn({ err, visitId, type, attempts }, 'mail failed');
  }

  await transaction(db, async (tx) => {
    await tx.insert(emailLog).values({ visitId, type, status, sentAt: now });
    if (status === 'sent' || attempts >= MAX_ATTEMPTS) await tx.delete(pendingEmails).where(isThisEmail);
  });
}
