import { once } from 'node:events';
import type { ErrorReply, EventOf, RouteKey, ServerEvent, Wire } from '@hemstund/contract';
import WebSocket from 'ws';

const EVENT_TIMEOUT_MS = 15_000;

type Input = { params?: object; query?: object; headers?: object; body?: unknown };

/** Talks to a server as the app does, over real HTTP and a real socket. Without a token it is nobody. */
export function createClient(url: string, token?: string) {
  function send(key: RouteKey, { params = {}, query = {}, headers, body }: Input = {}) {
    const [method, pattern] = key.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
    return fetch(`${url}${path}?${search}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
  }

  return {
    /** The raw response. */
    send,
    /** The reply of a request that must succeed. */
    async call<Key extends RouteKey>(key: Key, input?: Input): Promise<Wire<Key, 'reply'>> {
      const response = await send(key, input);
      if (!response.ok) throw new Error(`${key} answered ${response.status}: ${await response.text()}`);
      if (response.status === 204) return;
      return response.headers.get('content-type').includes('json') ? response.json() : response.arrayBuffer();
    },
    /** The error code of a request that must be refused. */
    async refusal(key: RouteKey, input?: Input) {
      const response = await send(key, input);
      if (response.ok) throw new Error(`${key} was not refused`);
      return ((await response.json()) as ErrorReply).code;
    },
    /** A socket that has said hello and been welcomed. */
    async socket() {
      const socket = await openSocket(url);
      socket.send({ type: 'hello', token });
      await socket.next('welcome');
      return socket;
    },
    /** The same person, on another server. */
    via: (server: { url: string }) => createClient(server.url, token),
  };
}

export async function openSocket(url: string) {
  const raw = new WebSocket(`${url.replace('http', 'ws')}/socket`);
  const unread: ServerEvent[] = [];
  const closed = new Promise<number>((resolve) => raw.on('close', resolve));
  raw.on('message', (data) => unread.push(JSON.parse(String(data))));
  await once(raw, 'open');

  return {
    raw,
    /** Events that `next` has not taken. */
    unread,
    /** Resolves with the close code. */
    closed,
    send: (message: object) => raw.send(JSON.stringify(message)),
    close() {
      raw.close();
      return closed;
    },
    async next<Type extends ServerEvent['type']>(type: Type): Promise<EventOf<Type>> {
      const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
      for (;;) {
        const index = unread.findIndex((event) => event.type === type);
        if (index >= 0) return unread.splice(index, 1)[0] as EventOf<Type>;
        await once(raw, 'message', { signal }).catch(() => {
          throw new Error(`No ${type} event came. Unread: ${JSON.stringify(unread)}`);
        });
      }
    },
  };
}
