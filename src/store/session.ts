import { sessionEndsAt, type EventOf, type Language, type User } from '@hemstund/contract';
import { secretStorage } from '../services/storage/secretStorage';
import { createSaved } from './createSaved';
import { serverNow } from './serverClock';

type EndCause = EventOf<'session.ended'>['code'] | 'signed_out';

interface Session {
  token: string | null;
  user: User | null;
  /** When the app locks itself, on the server's clock. */
  endsAtMs: number;
  /** A language that this person chose, until the server has it for their mail. */
  unsentLanguage: Language | null;
  /** Why the last session ended, for Sign-in to tell. */
  endCause: EndCause | null;
}

const NO_SESSION: Session = { token: null, user: null, endsAtMs: 0, unsentLanguage: null, endCause: null };

export const useSession = createSaved('session', secretStorage, NO_SESSION);

/** Also true when nobody is signed in. */
export const isSessionOver = () => serverNow().getTime() >= useSession.getState().endsAtMs;

export function beginSession(token: string, user: User): void {
  useSession.setState({ token, user, endsAtMs: sessionEndsAt(serverNow()).getTime(), endCause: null });
}

export function extendSession(endsAt: Date): void {
  useSession.setState(({ endsAtMs }) => ({ endsAtMs: Math.max(endsAtMs, endsAt.getTime()) }));
}

/** Ignores a reply that arrives after its person has left. */
export function updateUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

export function endSession(endCause: EndCause): void {
  if (useSession.getState().token) useSession.setState({ ...NO_SESSION, endCause });
}

/** For whatever is kept in memory and must not reach the next person. */
export function onSessionEnd(listener: () => void): () => void {
  return useSession.subscribe(({ token }, before) => before.token && token !== before.token && listener());
}
