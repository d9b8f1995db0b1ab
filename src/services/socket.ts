import type { ClientMessage, EventOf, ServerEvent } from '@hemstund/contract';
import { config } from '../config';
import { onBackOnline, reportReachable } from '../store/connection';
import { endSession } from '../store/session';
import { backoffMs } from '../utils/backoff';
import { stopAll } from '../utils/stopAll';
import { checkConnection } from './connection';
import { onReturnToFront } from './foreground';

const CALM = { pingEveryMs: 15_000, pongWithinMs: 5000, welcomeWithinMs: 10_000, retryMaxMs: 15_000 };
const HURRIED = { pingEveryMs: 2000, pongWithinMs: 2000, welcomeWithinMs: 5000, retryMaxMs: 500 };

/** `welcome` marks each opening, and `closed` each loss. */
export type SocketEvent = ServerEvent | { type: 'closed' };

const listeners = new Set<(event: SocketEvent) => void>();
const hurriers = new Set<symbol>();

let token: string | null = null;
let wire: WebSocket | null = null;
let welcomed = false;
let failures = 0;
/** The socket waits for one thing at a time: the next try, the next ping, or an answer. */
let timer: ReturnType<typeof setTimeout> | undefined;
let awaitingAnswer = false;

const pace = () => (hurriers.size > 0 ? HURRIED : CALM);
const emit = (event: SocketEvent) => [...listeners].forEach((listener) => listener(event));
const write = (message: ClientMessage) => wire?.send(JSON.stringify(message));

function schedule(step: () => void, afterMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(step, afterMs);
  awaitingAnswer = step === retry;
}

function connect(): void {
  wire = new WebSocket(`${config.apiUrl.replace(/^http/, 'ws')}/socket`);
  wire.onopen = () => token && write({ type: 'hello', token });
  wire.onmessage = ({ data }) => receive(JSON.parse(String(data)) as ServerEvent);
  wire.onclose = retry;
  schedule(retry, pace().welcomeWithinMs);
}

function receive(event: ServerEvent): void {
  if (event.type === 'session.ended') return endSession(event.code);
  if (event.type === 'welcome') {
    welcomed = true;
    failures = 0;
    reportReachable(true);
  }
  schedule(() => ping(pace().pongWithinMs), pace().pingEveryMs);
  emit(event);
}

/** A dead network leaves a socket looking open, so only an answer proves it. */
function ping(withinMs: number): void {
  write({ type: 'ping' });
  schedule(retry, withinMs);
}

function disconnect(): void {
  if (!wire) return;
  wire.onopen = wire.onmessage = wire.onclose = null;
  wire.close();
  wire = null;
  if (!welcomed) return;
  welcomed = false;
  emit({ type: 'closed' });
}

function retry(): void {
  if (failures === 0) void checkConnection();
  schedule(connect, backoffMs(failures++, pace().retryMaxMs));
  disconnect();
}

function check(): void {
  if (!token || awaitingAnswer) return;
  if (welcomed) ping(HURRIED.pongWithinMs);
  else connect();
}

/** A try that began while the network was away could hang until its deadline. */
function resume(): void {
  if (welcomed) return check();
  disconnect();
  connect();
}

function subscribe(listener: (event: SocketEvent) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The app's one WebSocket. */
export const socket = {
  /** Stays connected as this session until the returned function is called. */
  open(sessionToken: string): () => void {
    token = sessionToken;
    failures = 0;
    connect();
    return stopAll(onBackOnline(resume), onReturnToFront(check), () => {
      token = null;
      clearTimeout(timer);
      disconnect();
    });
  },

  isOpen: () => welcomed,

  /** Nothing is queued: say it again on the next `welcome`. */
  send(message: ClientMessage): void {
    if (welcomed) write(message);
  },

  subscribe,

  on<Type extends ServerEvent['type']>(type: Type, listener: (event: EventOf<Type>) => void): () => void {
    const isWanted = (event: SocketEvent): event is EventOf<Type> => event.type === type;
    return subscribe((event) => isWanted(event) && listener(event));
  },

  /** Finds out now whether the socket works, and connects at once if it is down. */
  check,

  /** Notices a loss sooner and retries faster, until the returned function is called. */
  hurry(): () => void {
    const hurrier = Symbol();
    hurriers.add(hurrier);
    check();
    return () => hurriers.delete(hurrier);
  },
};
