import { SECOND_MS, type Message } from '@hemstund/contract';
import type { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../../api/errors';
import { request } from '../../api/request';
import { isOnline, onBackOnline } from '../../store/connection';
import { stopAll } from '../../utils/stopAll';
import { markStale } from '../queries/client';
import { pagedQuery, routeQuery } from '../queries/options';
import { photoQuery, THREAD_ROUTES } from '../queries/threads';
import { amendMessage, changeOutbox, isSignedIn, loadOutbox, useOutbox, type PendingMessage } from './outbox';

const PHOTO_TIMEOUT_MS = 120 * SECOND_MS;
const PAUSE_AFTER_FAILURE_MS = 3 * SECOND_MS;

/** These say nothing against the message itself, so it keeps its place and is sent again. */
const TEMPORARY_FAILURES: ApiError['code'][] = [
  'unreachable',
  'server_fault',
  'not_ready',
  'too_many_requests',
  'not_signed_in',
  'session_expired',
];

/** Sends one person's pending messages, one at a time and in order, until it is stopped. */
export function startOutbox(client: QueryClient, userId: string): () => void {
  let busy = false;
  let stopped = false;

  function sendNext() {
    const next = useOutbox.getState().pending.find((message) => !message.refusal);
    if (!next || busy || stopped || !isOnline() || !isSignedIn(userId)) return;
    busy = true;
    deliver(client, userId, next).then(carryOn, () => setTimeout(carryOn, PAUSE_AFTER_FAILURE_MS));
  }

  function carryOn() {
    busy = false;
    sendNext();
  }

  void loadOutbox(userId);
  return stopAll(useOutbox.subscribe(sendNext), onBackOnline(sendNext), () => {
    stopped = true;
    useOutbox.setState({ pending: [] });
  });
}

async function deliver(client: QueryClient, userId: string, message: PendingMessage): Promise<void> {
  try {
    await showAsSent(client, await post(message), message.photos);
    await changeOutbox(userId, (pending) => pendingAfter(message, pending));
  } catch (error) {
    if (!(error instanceof ApiError) || TEMPORARY_FAILURES.includes(error.code)) throw error;
    await amendMessage(userId, message.id, { refusal: error.code });
  }
}

function post({ id, body, photos, thread }: PendingMessage): Promise<Message> {
  const message = { id, body, photos };
  const timeoutMs = photos.length > 0 ? PHOTO_TIMEOUT_MS : undefined;
  return thread.isNew
    ? request('POST /threads', { body: { id: thread.id, subject: thread.subject, message }, timeoutMs })
    : request('POST /threads/:id/messages', { params: { id: thread.id }, body: message, timeoutMs });
}

/** Fetches the server's copy before the pending one goes, so that the message never leaves the screen. */
async function showAsSent(client: QueryClient, { threadId, attachmentUrls }: Message, photos: string[]) {
  const params = { id: threadId };
  attachmentUrls.forEach((url, index) => client.setQueryData(photoQuery(url).queryKey, photos[index]));
  await Promise.all([
    markStale(client, THREAD_ROUTES),
    client.prefetchQuery(routeQuery('GET /threads/:id', { params })),
    client.prefetchInfiniteQuery(pagedQuery('GET /threads/:id/messages', { params, query: {} })),
  ]);
}

/** The sent message goes, and its thread is no longer new for those that wait behind it. */
function pendingAfter(sent: PendingMessage, pending: PendingMessage[]): PendingMessage[] {
  const thread = { ...sent.thread, isNew: false };
  return pending
    .filter((each) => each.id !== sent.id)
    .map((each) => (each.thread.id === thread.id ? { ...each, thread } : each));
}
