import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { Page } from '@playwright/test';
import { LOOPBACK } from '../../../dev/network';

const LOOPBACK_CANDIDATE = /^(candidate:\S+ 1 udp \d+ 127\.0\.0\.1 )(\d+)( .*)$/;

/**
 * Stands between the pages of a call. Each page learns only addresses of this process, which forwards the
 * packets, so a test can really drop them.
 */
export function createCallNetwork() {
  /** By a browser's own UDP port: the line it is on, and the socket that the other side knows it by. */
  const proxies = new Map();

  async function addProxy(port, line) {
    const socket = createSocket('udp4').bind(0, LOOPBACK);
    socket.on('message', (packet, from) => {
      const sender = proxies.get(from.port);
      if (sender?.line.passes('out') && line.passes('in')) sender.socket.send(packet, port, LOOPBACK);
    });
    proxies.get(port)?.socket.close();
    proxies.set(port, { socket, line });
    await once(socket.unref(), 'listening');
    return socket.address().port;
  }

  async function reroute(text, line) {
    const message = JSON.parse(text);
    const { signal } = message;
    if (signal?.sdp) signal.sdp = signal.sdp.replace(/^a=candidate:.*\r\n/gm, '');
    if (signal?.candidate) {
      const [, before, port, after] = LOOPBACK_CANDIDATE.exec(signal.candidate) ?? [];
      if (!port) return null;
      signal.candidate = before + (await addProxy(Number(port), line)) + after;
    }
    return JSON.stringify(message);
  }

  /** Gives a page a line of its own. Call it before the page loads. */
  async function plugIn(page: Page) {
    const line = createLine();
    await page.routeWebSocket(/\/socket$/, (socket) => {
      if (!line.admit(socket)) return socket.close();
      const server = socket.connectToServer();
      let sent = Promise.resolve();
      socket.onMessage((text) => {
        sent = sent.then(() => reroute(text, line)).then((rerouted) => rerouted && server.send(rerouted));
      });
    });
    return line;
  }

  function close() {
    for (const { socket } of proxies.values()) socket.close();
    proxies.clear();
  }

  return { plugIn, close };
}

function createLine() {
  let dropEvery = { in: Infinity, out: Infinity };
  let socketsBlocked = false;
  let socket;
  const packets = { in: 0, out: 0 };

  return {
    passes: (direction) => ++packets[direction] % dropEvery[direction] !== 0,
    admit(opened) {
      socket = opened;
      return !socketsBlocked;
    },
    cutMedia() {
      dropEvery = { in: 1, out: 1 };
    },
    /** Drops every nth packet on its way to this page; 1 drops them all. */
    dropIncoming(nth: number) {
      dropEvery.in = nth;
    },
    async cutSocket() {
      socketsBlocked = true;
      await socket.close();
    },
    mend() {
      dropEvery = { in: Infinity, out: Infinity };
      socketsBlocked = false;
    },
  };
}
