import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { Hub } from './hub';
import { listenForEvents } from './listener';
import { serveSocket } from './socket';

const MAX_MESSAGE_BYTES = 64 * 1024;

/** The app's one WebSocket, fed by the events of every server. */
export async function serveRealtime(app: FastifyInstance, context: Context) {
  const hub = new Hub();
  const serving = new Set<Promise<void>>();

  // An app that loses its socket reconnects and fetches everything again.
  const dropSockets = () => app.websocketServer.clients.forEach((socket) => socket.terminate());

  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    async preClose() {
      dropSockets();
      await Promise.all(serving);
    },
  });

  app.get('/socket', { websocket: true, schema: { hide: true } }, (socket) => {
    const served = serveSocket(context, hub, socket)
      .catch((err: unknown) => context.log.error({ err }, 'socket failed'))
      .finally(() => serving.delete(served));
    serving.add(served);
  });

  const listener = await listenForEvents(context, {
    onEnvelope: (envelope) => hub.deliver(envelope),
    onGap: dropSockets,
  });
  app.addHook('onClose', listener.stop);
  return listener;
}
