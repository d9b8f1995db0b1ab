import type { User } from '@hemstund/contract';
import { hideSnackbar } from '../store/snackbar';
import { stopAll } from '../utils/stopAll';
import { lockIfIdle, watchActivity } from './activity';
import { startOutbox } from './outbox/sender';
import { createQueryClient } from './queries/client';
import { keepFresh } from './queries/keepFresh';
import { keepVisitCopy, restoreVisitCopy } from './queries/visitCopy';
import { socket } from './socket';

/** What runs for one session. Its cache goes with it, so the next person sees nothing of the last. */
export async function openAccount(token: string, { id, role }: User) {
  const client = createQueryClient();
  const hasVisitCopy = role === 'patient';
  await Promise.all([lockIfIdle(), hasVisitCopy && restoreVisitCopy(client, id)]);

  function run(): () => void {
    const stops = [keepFresh(client), socket.open(token), watchActivity(), hideSnackbar];
    if (hasVisitCopy) stops.push(keepVisitCopy(client, id));
    if (role !== 'specialist') stops.push(startOutbox(client, id));
    return stopAll(...stops);
  }

  return { client, run };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
