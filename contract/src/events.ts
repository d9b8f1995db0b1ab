import type { ErrorCode } from './errors';
import type { RoomEvent } from './schemas/calls';

/** What the server sends over the socket. Events are hints: they carry ids, and the app fetches the rest. */
export type ServerEvent =
  | { type: 'welcome' }
  | { type: 'pong' }
  | { type: 'refused'; message: string; code: ErrorCode }
  /** The server closes the socket after this. */
  | { type: 'session.ended'; code: 'not_signed_in' | 'session_expired' }
  | { type: 'visit.changed'; visitId: string }
  | { type: 'call.incoming'; visitId: string }
  | { type: 'call.ended'; visitId: string; cause: 'hung_up' | 'unanswered' | 'completed' | 'cancelled' }
  | { type: 'queue.position'; visitId: string; position: number; waitMinutes: number }
  | { type: 'queue.called'; visitId: string }
  /** Duty or the queue changed. */
  | { type: 'dropIn.changed' }
  | { type: 'thread.changed'; threadId: string }
  | { type: 'tasks.changed' }
  | RoomEvent;

export type EventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;
