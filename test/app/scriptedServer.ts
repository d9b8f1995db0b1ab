import { ERRORS, SERVER_TIME_HEADER } from '@hemstund/contract';
import { routes } from '@hemstund/contract/schemas';
import { act } from '@testing-library/react-native';
import { ApiError } from '../../src/api/errors';
import { NOW, onePage } from './samples';

/** A reply that refuses with this code; `unreachable` gives no reply at all. */
export const refusal = (code, fields?) => new ApiError(code, fields);

/** What the app asks for by itself, whatever the screen. */
const BACKGROUND_REPLIES = {
  'GET /health': { ok: true },
  'GET /visits': onePage(),
  'GET /threads/unread': { unread: 0 },
  'GET /drop-in': [],
  'GET /drop-in/duty': { active: false },
  'POST /auth/activity': undefined,
};

function findRoute(method, path) {
  for (const key of Object.keys(routes)) {
    const match = new RegExp(`^${key.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${path}`);
    if (match) return { key, params: { ...match.groups } };
  }
}

/**
 * Answers the app's `fetch` and its socket. `replies` holds, by route key, a reply, a `refusal`, or a function
 * of `{ params, query, body, headers }` that gives one. A route that is left out answers `not_found`.
 */
export function startScriptedServer(replies = {}) {
  const startedAtMs = Date.now();
  const server = {
    replies: { ...BACKGROUND_REPLIES, ...replies },
    reachable: true,
    requests: [],
    sockets: [],
    nowMs: () => NOW.getTime() + Date.now() - startedAtMs,
    /** The inputs that a route has been called with. */
    calls: (key) => server.requests.filter((request) => request.key === key).map(({ input }) => input),
    emit: (event) => act(async () => server.sockets.at(-1).receive(event)),
  };

  globalThis.fetch = async (address, { method, body, headers, signal }) => {
    if (!server.reachable) throw new TypeError('Network request failed');
    const url = new URL(address);
    const { key, params } = findRoute(method, url.pathname);
    const input = {
      params,
      query: Object.fromEntries(url.searchParams),
      body: body && JSON.parse(body),
      headers,
    };
    server.requests.push({ key, input });

    const script = key in server.replies ? server.replies[key] : refusal('not_found');
    const aborted = new Promise((resolve) => (signal.onabort = () => resolve(refusal('unreachable'))));
    const reply = await Promise.race([typeof script === 'function' ? script(input) : script, aborted]);
    return toResponse(reply, { [SERVER_TIME_HEADER]: String(server.nowMs()) });
  };

  globalThis.WebSocket = class {
    sent = [];
    closed = false;
    constructor() {
      server.sockets.push(this);
      void Promise.resolve().then(() => (server.reachable ? this.onopen?.() : this.onclose?.()));
    }
    receive = (event) => this.onmessage?.({ data: JSON.stringify(event) });
    close = () => (this.closed = true);
    send(text) {
      this.sent.push(JSON.parse(text));
      const type = { hello: 'welcome', ping: 'pong' }[this.sent.at(-1).type];
      if (type && server.reachable) void Promise.resolve().then(() => this.receive({ type }));
    }
  };

  return server;
}

function toResponse(reply, headers) {
  if (reply === undefined) return new Response(null, { status: 204, headers });
  if (!(reply instanceof ApiError)) return new Response(JSON.stringify(reply), { headers });
  if (reply.code === 'unreachable') throw new TypeError('Network request failed');
  const [status, message] = ERRORS[reply.code];
  return new Response(JSON.stringify({ code: reply.code, message, fields: reply.fields }), {
    status,
    headers,
  });
}
