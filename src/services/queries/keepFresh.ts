import type { RouteKey } from '@hemstund/contract';
import type { QueryClient } from '@tanstack/react-query';
import { onBackOnline } from '../../store/connection';
import { stopAll } from '../../utils/stopAll';
import { onReturnToFront } from '../foreground';
import { socket, type SocketEvent } from '../socket';
import { markStale } from './client';
import { THREAD_ROUTES } from './threads';

export const VISIT_ROUTES: RouteKey[] = [
  'GET /visits',
  'GET /visits/:id',
  'GET /visits/:id/record',
  'GET /visits/:id/presence',
  'GET /visits/:id/queue-place',
  'GET /my-day',
  'GET /schedule',
  'GET /availability',
  'GET /drop-in/queue',
];

const STALE_AFTER: Partial<Record<SocketEvent['type'], RouteKey[]>> = {
  'visit.changed': VISIT_ROUTES,
  'call.incoming': VISIT_ROUTES,
  'call.ended': VISIT_ROUTES,
  'queue.called': VISIT_ROUTES,
  'queue.position': ['GET /visits/:id/queue-place'],
  'dropIn.changed': ['GET /drop-in', 'GET /drop-in/queue', 'GET /drop-in/duty'],
  'thread.changed': THREAD_ROUTES,
  'tasks.changed': ['GET /tasks', 'GET /tasks/:id'],
};

/** Fetches again what each event concerns, and everything whenever events may have been missed. */
export function keepFresh(client: QueryClient): () => void {
  const catchUp = () => void markStale(client);
  return stopAll(
    socket.subscribe(({ type }) => void markStale(client, STALE_AFTER[type] ?? [])),
    socket.on('welcome', catchUp),
    onBackOnline(catchUp),
    onReturnToFront(catchUp),
  );
}
