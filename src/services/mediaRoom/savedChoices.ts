import { useSession } from '../../store/session';
import { userStorage } from '../storage/userStorage';
import type { Choices } from './types';

/** Holds the latest visit's choices alone, so the next visit starts unmuted. */
const KEY = 'callChoices';

function ownStorage() {
  const { user } = useSession.getState();
  return user && userStorage(user.id);
}

// A device whose storage is full or blocked can still make the call.

export async function loadChoices(visitId: string): Promise<Partial<Choices>> {
  const text = await ownStorage()
    ?.getItem(KEY)
    .catch(() => null);
  const byVisit = JSON.parse(text ?? '{}') as Record<string, Partial<Choices>>;
  return byVisit[visitId] ?? {};
}

export function saveChoices(visitId: string, choices: Partial<Choices>): void {
  ownStorage()
    ?.setItem(KEY, JSON.stringify({ [visitId]: choices }))
    .catch(() => {});
}
