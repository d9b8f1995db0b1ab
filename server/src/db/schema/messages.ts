import { MESSAGE_MAX_CHARACTERS, SUBJECT_MAX_CHARACTERS } from '@hemstund/contract';
import { sql } from 'drizzle-orm';
import { check, customType, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, isAtMost, primaryId } from './columns';
import { users } from './people';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const threads = pgTable(
  'threads',
  {
    id: primaryId(),
    patientId: uuid()
      .notNull()
      .references(() => users.id),
    subject: text().notNull(),
    lastMessageAt: instant().notNull(),
    unreadPatient: integer().notNull().default(0),
    unreadStaff: integer().notNull().default(0),
  },
  (thread) => [
    check('threads_subject_length', isAtMost(thread.subject, SUBJECT_MAX_CHARACTERS)),
    index('threads_of_patient').on(thread.patientId, thread.lastMessageAt, thread.id),
    index('threads_inbox').on(thread.lastMessageAt, thread.id),
    index('threads_unread_by_staff')
      .on(thread.unreadStaff)
      .where(sql`${thread.unreadStaff} > 0`),
  ],
);
export type ThreadRow = typeof threads.$inferSelect;

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    body: text().notNull(),
    sentAt: instant().notNull(),
  },
  (message) => [
    check('messages_body_length', isAtMost(message.body, MESSAGE_MAX_CHARACTERS)),
    index('messages_of_thread').on(message.threadId, message.sentAt, message.id),
  ],
);

export const photos = pgTable(
  'photos',
  {
    id: primaryId(),
    messageId: uuid()
      .notNull()
      .references(() => messages.id),
    position: integer().notNull(),
    jpeg: bytes().notNull(),
  },
  (photo) => [unique('photos_of_message').on(photo.messageId, photo.position)],
);
