import { randomUUID } from 'node:crypto';
import type { WebSocket } from '@fastify/websocket';
import type { ClientMessage, ServerEvent } from '@hemstund/contract';
import { clientMessage } from '@hemstund/contract/schemas';
import { areas } from '../areas';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { findSession } from '../sessions/sessions';
import type { Connection, Hub } from './hub';

/** Within each beat a socket must answer a ping, have said hello, and keep to its share of messages. */
const BEAT_MS = 10_000;
const MESSAGES_PER_BEAT = 500;
const POLICY_VIOLATION = 1008;

function readMessage(text: string): ClientMessage | null {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Serves one socket. Resolves once it has closed and every area has heard so. */
export async function serveSocket(context: Context, hub: Hub, socket: WebSocket): Promise<void> {
  let connection: Connection | undefined;
  let handled = Promise.resolve();
  let beat = { answered: true, messages: 0 };

  function send(event: ServerEvent): void {
    socket.send(JSON.stringify(event));
    if (event.type === 'session.ended') socket.close();
  }

  async function greet(message: ClientMessage): Promise<void> {
    if (message.type !== 'hello') return send({ type: 'session.ended', code: 'not_signed_in' });
    const session = await findSession(context, message.token);
    if (!session) return send({ type: 'session.ended', code: 'session_expired' });
    connection = { id: randomUUID(), sessionId: session.id, user: session.user, send };
    hub.add(connection);
    send({ type: 'welcome' });
  }

  async function handle(message: ClientMessage): Promise<void> {
    try {
      if (!connection) return await greet(message);
      if (message.type === 'ping') send({ type: 'pong' });
      for (const area of areas) await area.onMessage?.(context, connection, message);
    } catch (err) {
      if (err instanceof Refusal) return send({ type: 'refused', message: message.type, code: err.code });
      // The app reconnects and says everything again, which is how a failed message is retried.
      context.log.error({ err }, 'socket message failed');
      socket.terminate();
    }
  }

  const heartbeat = setInterval(() => {
    if (!beat.answered || !connection) return socket.terminate();
    beat = { answered: false, messages: 0 };
    socket.ping();
  }, BEAT_MS);
  socket.on('pong', () => (beat.answered = true));

  socket.on('message', (data) => {
    if (socket.readyState !== socket.OPEN) return;
    if (++beat.messages > MESSAGES_PER_BEAT) return socket.close(POLICY_VIOLATION, 'Too many messages.');
    const message = readMessage(String(data));
    if (message) handled = handled.then(() => handle(message));
    else send({ type: 'refused', message: 'unknown', code: 'invalid_input' });
  });

  await new Promise((resolve) => socket.once('close', resolve));
  clearInterval(heartbeat);
  await handled;
  if (!connection) return;
  hub.remove(connection);
  for (const area of areas) await area.onDisconnect?.(context, connection);
}
