import type { Wire } from '@hemstund/contract';
import { useQuery } from '@tanstack/react-query';
import { userStorage } from '../services/storage/userStorage';
import { useUser } from './useUser';
import { useVisitMutation } from './useVisit';

export type NoteDraft = Wire<'POST /visits/:id/close', 'body'>;

const BLANK: NoteDraft = { note: '', followUpRequested: false };

export const useCloseVisit = () => useVisitMutation('POST /visits/:id/close');

/** The note as far as it is written. It outlasts a reload and an expired session, and signing out wipes it. */
export function useNoteDraft(visitId: string) {
  const storage = userStorage(useUser().id);
  const key = `note/${visitId}`;

  async function read() {
    const saved = await storage.getItem(key);
    return saved ? (JSON.parse(saved) as NoteDraft) : BLANK;
  }

  return {
    saved: useQuery({ queryKey: [key], queryFn: read, staleTime: 'static', gcTime: 0 }),
    save: (draft: NoteDraft) => void storage.setItem(key, JSON.stringify(draft)),
    discard: () => void storage.removeItem(key),
  };
}
