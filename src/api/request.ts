import { SECOND_MS, SERVER_TIME_HEADER, type ErrorReply, type RouteKey, type Wire } from '@hemstund/contract';
import { config } from '../config';
import { reportReachable } from '../store/connection';
import { learnServerTime } from '../store/serverClock';
import { endSession, useSession } from '../store/session';
import { ApiError } from './errors';

const TIMEOUT_MS = 20 * SECOND_MS;

type Part = 'params' | 'query' | 'headers' | 'body';

/** Exactly the parts that the route declares. */
export type Input<Key extends RouteKey> = {
  [P in Part as Wire<Key, P> extends undefined ? never : P]: Wire<Key, P>;
} & { timeoutMs?: number };

export type Reply<Key extends RouteKey> = Wire<Key, 'reply'>;

/** A function's arguments after the route key. The input may be left out for a route that has none. */
export type InputArguments<Key extends RouteKey, Rest extends unknown[] = []> =
  object extends Input<Key> ? [input?: Input<Key>, ...Rest] : [input: Input<Key>, ...Rest];

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
  timeoutMs?: number;
}

/** Calls one route of the API. Whatever goes wrong, it rejects with an `ApiError`. */
export function request<Key extends RouteKey>(key: Key, ...input: InputArguments<Key>): Promise<Reply<Key>>;
export function request<Key extends RouteKey>(key: Key, input: Input<Key>): Promise<Reply<Key>>;
export function request(key: RouteKey, given: unknown = {}): Promise<unknown> {
  const input = given as AnyInput;
  const [method = '', path = ''] = key.split(' ');
  return send(method, fillIn(path, input), input, async (response) =>
    response.status === 204 ? undefined : ((await response.json()) as unknown),
  );
}

/** Fetches a file by its path. An image's own request could not carry the token in a browser. */
export function requestFile(path: string): Promise<ArrayBuffer> {
  return send('GET', path, { timeoutMs: 3 * TIMEOUT_MS }, (response) => response.arrayBuffer());
}

function fillIn(path: string, { params = {}, query = {} }: AnyInput): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

async function send<Result>(
  method: string,
  path: string,
  { headers, body, timeoutMs = TIMEOUT_MS }: AnyInput,
  read: (response: Response) => Promise<Result>,
): Promise<Result> {
  const { token } = useSession.getState();
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  try {
    const response = await fetchFromServer(path, {
      method,
      signal: timeout.signal,
      body: JSON.stringify(body),
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
    });
    if (response.ok) return await read(response);
    throw await readRefusal(response, token);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    reportReachable(false);
    throw new ApiError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

async function fetchFromServer(path: string, init: RequestInit): Promise<Response> {
  const sentAtMs = Date.now();
  const response = await fetch(config.apiUrl + path, init);
  const serverTimeMs = Number(response.headers.get(SERVER_TIME_HEADER));
  // Sending it again would only meet the same proxy's limit.
  if (!serverTimeMs && response.status === 413) throw new ApiError('too_large');
  if (!serverTimeMs) throw new Error("A proxy or a network's sign-in page answered in the server's place.");
  learnServerTime(serverTimeMs, Date.now() - sentAtMs);
  reportReachable(true);
  return response;
}

async function readRefusal(response: Response, sentToken: string | null): Promise<ApiError> {
  const { code, fields }: ErrorReply = await response.json();
  // A late refusal of an earlier session must not end the present one.
  if (response.status === 401 && sentToken === useSession.getState().token) {
    endSession(code === 'session_expired' ? code : 'not_signed_in');
  }
  return new ApiError(code, fields);
}
