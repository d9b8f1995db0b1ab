import type { MessageDraft } from '@hemstund/contract';
import { useEffect } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';
import { onSessionEnd } from '../store/session';

type Draft = Partial<MessageDraft & { subject: string }>;

const drafts = new Map<string, Draft>();
onSessionEnd(() => drafts.clear());

export const keptDraft = (key: string) => drafts.get(key);

/** Keeps what a form holds for the rest of the session, so that leaving the screen loses nothing. */
export function useKeptDraft<Values extends Draft>(key: string, subscribe: UseFormSubscribe<Values>): void {
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => drafts.set(key, values) }),
    [key, subscribe],
  );
}
