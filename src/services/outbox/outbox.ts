import type { MessageDraft } from '@hemstund/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { ApiError } from '../../api/errors';
import { serverNow } from '../../store/serverClock';
import { useSession } from '../../store/session';
import { userStorage } from '../storage/userStorage';

const STORAGE_KEY = 'outbox';

export interface Destination {
  id: string;
  subject: string;
  /** The server does not know the thread yet. Whichever of its messages arrives first starts it. */
  isNew: boolean;
}

export interface PendingMessage extends MessageDraft {
  pendingLocal: true;
  id: string;
  thread: Destination;
  sentAt: string;
  /** Why the server refused it. It then waits for its writer, and the others pass it. */
  refusal?: ApiError['code'];
}

/** The signed-in person's unsent messages, oldest first. */
export const useOutbox = create<{ pending: PendingMessage[] }>(() => ({ pending: [] }));

export const isSignedIn = (userId: string) => useSession.getState().user?.id === userId;

let lastChange = Promise.resolve();

/** Changes run one by one, each from what is on disk, since another tab may have written there. */
export function changeOutbox(
  userId: string,
  change: (pending: PendingMessage[]) => PendingMessage[],
): Promise<void> {
  const storage = userStorage(userId);
  async function apply() {
    const stored: PendingMessage[] = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
    if (!isSignedIn(userId)) return;
    const pending = change(stored);
    if (pending !== stored) await storage.setItem(STORAGE_KEY, JSON.stringify(pending));
    if (isSignedIn(userId)) useOutbox.setState({ pending });
  }
  lastChange = lastChange.then(apply, apply);
  return lastChange;
}

export const loadOutbox = (userId: string) => changeOutbox(userId, (stored) => stored);

/** Every message leaves through here, online too. It resolves once the message is safely on disk. */
export function queueMessage(userId: string, thread: Destination, { body, photos }: MessageDraft) {
  const message = { id: randomUUID(), thread, body, photos, sentAt: serverNow().toISOString() };
  return changeOutbox(userId, (pending) => [...pending, { ...message, pendingLocal: true }]);
}

export const amendMessage = (userId: string, id: string, changes: Partial<PendingMessage>) =>
  changeOutbox(userId, (pending) => pending.map((each) => (each.id === id ? { ...each, ...changes } : each)));

export const removeMessage = (userId: string, id: string) =>
  changeOutbox(userId, (pending) => pending.filter((each) => each.id !== id));
