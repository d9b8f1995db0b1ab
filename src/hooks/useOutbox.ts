import type { MessageDraft } from '@hemstund/contract';
import {
  amendMessage,
  queueMessage,
  removeMessage,
  useOutbox,
  type Destination,
} from '../services/outbox/outbox';
import { useUser } from './useUser';

export const useUnsentCount = () => useOutbox(({ pending }) => pending.length);

export function useOutboxActions() {
  const userId = useUser().id;
  return {
    send: (thread: Destination, draft: MessageDraft) => queueMessage(userId, thread, draft),
    sendAgain: (id: string, changes?: Partial<MessageDraft>) =>
      amendMessage(userId, id, { ...changes, refusal: undefined }),
    discard: (id: string) => removeMessage(userId, id),
  };
}
