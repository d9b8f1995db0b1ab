import type { Wire } from '@hemstund/contract';
import { useQuery } from '@tanstack/react-query';
import { userStorage } from '../services/storage/userStorage';
import { useUser } from './useUser';

export type NoteDraft = Wire<'POST /visits/:id/close', 'body'>;

const KEY_PREFIX = 'note/';
const BLANK: NoteDraft = { note: '', followUpRequested: false };

async function readDraft(userId: string, key: string): Promise<NoteDraft> {
  const saved = await userStorage(userId).getItem(key);
  return saved ? (JSON.parse(saved) as NoteDraft) : BLANK;
}

export async function hasUnsentNote(userId: string): Promise<boolean> {
  const keys = (await userStorage(userId).keys()).filter((key) => key.startsWith(KEY_PREFIX));
  const drafts = await Promise.all(keys.map((key) => readDraft(userId, key)));
  return drafts.some(({ note }) => note.trim() !== '');
}

/** The note as far as it is written. It outlasts a reload and an expired session, and signing out wipes it. */
export function useNoteDraft(visitId: string) {
  const { id } = useUser();
  const storage = userStorage(id);
  const key = KEY_PREFIX + visitId;

  return {
    saved: useQuery({ queryKey: [key], queryFn: () => readDraft(id, key), staleTime: 'static', gcTime: 0 }),
    save: (draft: NoteDraft) => void storage.setItem(key, JSON.stringify(draft)),
    discard: () => void storage.removeItem(key),
  };
}
