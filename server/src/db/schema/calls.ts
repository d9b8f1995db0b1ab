import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './people';
import { visits } from './visits';

/** A room has one seat for each of its visit's two people. */
export const roomSeats = pgTable(
  'room_seats',
  {
    roomId: uuid().notNull(),
    visitId: uuid()
      .notNull()
      .references(() => visits.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Names the device that holds the seat. */
    seatKey: uuid().notNull(),
    /** Null while the device has no socket. */
    connectionId: uuid(),
    /** The socket's server keeps moving this forward, so it lapses when that server dies. */
    presentUntil: instant().notNull(),
  },
  (seat) => [
    primaryKey({ columns: [seat.roomId, seat.userId] }),
    index('room_seats_of_connection').on(seat.connectionId),
  ],
);
export type SeatRow = typeof roomSeats.$inferSelect;
