import type { MessageDraft } from '@hemstund/contract';
import { useEffect } from 'react';
import { onSessionEnd } from '../store/session';

type Draft = Partial<MessageDraft & { subject: string }>;

const drafts = new Map<string, Draft>();
onSessionEnd(() => drafts.clear());

export const keptDraft = (key: string) => drafts.get(key);

/** Keeps what is being written for the rest of the session, so that leaving the screen loses nothing. */
export function useKeptDraft(key: string, draft: Draft): void {
  useEffect(() => void drafts.set(key, draft), [key, draft]);
}

export const forgetDraft = (key: string) => drafts.delete(key);
