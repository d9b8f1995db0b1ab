import { LANGUAGES, ROLES } from '@hemstund/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf, primaryId, specialty } from './columns';

export const role = pgEnum('role', ROLES);
export const language = pgEnum('language', LANGUAGES);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    role: role().notNull(),
    personalNumber: text().notNull().unique('users_one_per_person'),
    givenName: text().notNull(),
    surname: text().notNull(),
    name: text()
      .notNull()
      .generatedAlwaysAs(sql`given_name || ' ' || surname`),
    email: text(),
    phone: text(),
    agreementCode: text(),
    language: language().notNull().default('sv'),
    createdAt: instant().notNull(),
    deactivatedAt: instant(),
  },
  (user) => [
    index('users_specialists')
      .on(user.id)
      .where(isOneOf(user.role, ['specialist'])),
    check('users_twelve_digits', sql`${user.personalNumber} ~ '^[0-9]{12}$'`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const specialists = pgTable(
  'specialists',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    specialty: specialty().notNull(),
    certificateNumber: text().notNull(),
    yearsExperience: integer().notNull(),
    dropInActive: boolean().notNull().default(false),
  },
  (specialist) => [check('specialists_years', sql`${specialist.yearsExperience} >= 0`)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token'),
    expiresAt: instant().notNull(),
  },
  (session) => [index('sessions_of_user').on(session.userId), index('sessions_due').on(session.expiresAt)],
);

export const healthDataKind = pgEnum('health_data_kind', ['visit', 'thread', 'photo']);

/** Each staff read of health data: who, whose, what and when. */
export const healthDataReads = pgTable(
  'health_data_reads',
  {
    id: primaryId(),
    readerId: uuid()
      .notNull()
      .references(() => users.id),
    patientId: uuid()
      .notNull()
      .references(() => users.id),
    kind: healthDataKind().notNull(),
    subjectId: uuid().notNull(),
    readAt: instant().notNull(),
  },
  (read) => [index('health_data_reads_of_patient').on(read.patientId, read.readAt)],
);
