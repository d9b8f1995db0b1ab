import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOutbox } from '../services/outbox/outbox';
import { photoQuery } from '../services/queries/threads';
import { itemsOf } from '../utils/itemsOf';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useIsInFront } from './useIsInFront';
import { useUser } from './useUser';

export function useUnreadCount(): number {
  const enabled = useUser().role !== 'specialist';
  return useApiQuery('GET /threads/unread', {}, { enabled }).data?.unread ?? 0;
}

export const usePhoto = (url: string) => useQuery(photoQuery(url));

/** The server's threads, and those that only the outbox knows of: new ones, or any while offline. */
export function useThreadList() {
  const query = usePagedQuery('GET /threads', { query: {} });
  const { pending } = useOutbox();
  const unlisted = new Map(
    pending.map(({ thread, sentAt }) => [thread.id, { ...thread, lastMessageAt: sentAt }]),
  );
  for (const { id } of itemsOf(query.data)) unlisted.delete(id);
  return { query, unlisted: [...unlisted.values()].reverse() };
}

export const usePendingIn = (threadId: string) =>
  useOutbox().pending.filter(({ thread }) => thread.id === threadId);

/** A thread with its messages, oldest first, and the unsent ones after them. */
export function useThread(id: string) {
  const pending = usePendingIn(id);
  const { isNew = false, subject = '' } = pending[0]?.thread ?? {};
  const { data: thread } = useApiQuery('GET /threads/:id', { params: { id } }, { enabled: !isNew });
  const history = usePagedQuery(
    'GET /threads/:id/messages',
    { params: { id }, query: {} },
    { enabled: !isNew },
  );

  const sent = itemsOf(history.data).reverse();
  const unsent = pending.filter((message) => !sent.some((each) => each.id === message.id));
  useMarkRead(id, thread?.unread ? sent.at(-1)?.id : undefined);

  return {
    destination: { id, isNew, subject: thread?.subject ?? subject },
    patient: thread?.patient,
    messages: [...sent, ...unsent],
    history,
  };
}

export type OpenThread = ReturnType<typeof useThread>;
export type ShownMessage = OpenThread['messages'][number];

/** Only what a person can really see counts as read. */
function useMarkRead(id: string, lastSeenId: string | undefined): void {
  const focused = useIsFocused();
  const inFront = useIsInFront();
  const { mutate } = useApiMutation('POST /threads/:id/read', {
    stale: ['GET /threads', 'GET /threads/unread'],
  });

  useEffect(() => {
    if (lastSeenId && focused && inFront) mutate({ params: { id }, body: { lastSeenId } });
  }, [id, lastSeenId, focused, inFront, mutate]);
}
