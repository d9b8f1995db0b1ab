import { SPECIALTIES } from '@hemstund/contract';
import { sql, type SQL } from 'drizzle-orm';
import { pgEnum, timestamp, uuid, type PgColumn } from 'drizzle-orm/pg-core';

export const specialty = pgEnum('specialty', SPECIALTIES);

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** No column defaults to the database's time: the server has one clock, and passes it in. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

// Constraints cannot take parameters, so these two write their values out.
export const isOneOf = (column: PgColumn, values: readonly string[]): SQL =>
  sql`${column} in ${values}`.inlineParams();

export const isAtMost = (column: PgColumn, characters: number): SQL =>
  sql`char_length(${column}) <= ${characters}`.inlineParams();
