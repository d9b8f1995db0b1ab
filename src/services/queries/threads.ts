import type { RouteKey } from '@hemstund/contract';
import { queryOptions } from '@tanstack/react-query';
import { requestFile } from '../../api/request';

export const THREAD_ROUTES: RouteKey[] = [
  'GET /threads',
  'GET /threads/unread',
  'GET /threads/:id',
  'GET /threads/:id/messages',
];

const toBase64 = (file: ArrayBuffer) =>
  btoa(Array.from(new Uint8Array(file), (byte) => String.fromCharCode(byte)).join(''));

/** A sent photo in base64, as unsent ones are. It never changes, and is kept in memory only. */
export const photoQuery = (url: string) =>
  queryOptions({
    queryKey: ['GET /photos/:id', url],
    queryFn: () => requestFile(url).then(toBase64),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
