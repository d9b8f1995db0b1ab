import { index, integer, pgEnum, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { visits } from './visits';

export const emailType = pgEnum('email_type', ['instructions', 'confirmation', 'reminder', 'cancellation']);
export type EmailType = (typeof emailType.enumValues)[number];

const mailColumns = () => ({
  id: primaryId(),
  visitId: uuid()
    .notNull()
    .references(() => visits.id),
  type: emailType().notNull(),
});

/** Mail that has yet to go out. */
export const pendingEmails = pgTable(
  'pending_emails',
  { ...mailColumns(), dueAt: instant().notNull(), attempts: integer().notNull().default(0) },
  (email) => [
    unique('pending_emails_once').on(email.visitId, email.type),
    index('pending_emails_due').on(email.dueAt),
  ],
);

export const emailStatus = pgEnum('email_status', ['sent', 'failed']);

/** One row for each attempt to send. */
export const emailLog = pgTable('email_log', {
  ...mailColumns(),
  sentAt: instant().notNull(),
  status: emailStatus().notNull(),
});
