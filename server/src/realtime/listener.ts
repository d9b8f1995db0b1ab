import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Context } from '../context';
import { CHANNEL, createAssembler, type Envelope } from './publish';

const RETRY_MS = 500;
const PROBE_MS = 5000;

interface Handlers {
  onEnvelope(envelope: Envelope): void;
  /** Listening has resumed, and whatever was published meanwhile is lost. */
  onGap(): void;
}

/** Hears every server's events on a connection of its own, and renews that connection when it is lost. */
export async function listenForEvents({ db, log }: Context, { onEnvelope, onGap }: Handlers) {
  const stopping = new AbortController();
  let client: pg.Client | null = await connect();

  async function connect(): Promise<pg.Client> {
    const next = new pg.Client({ ...db.$client.options, query_timeout: PROBE_MS });
    const assemble = createAssembler(onEnvelope);
    next.on('notification', ({ payload = '' }) => assemble(payload));
    next.on('error', (err) => drop(next, err));
    await next.connect();
    await next.query(`listen ${CHANNEL}`);
    return next;
  }

  function drop(lost: pg.Client, err: unknown): void {
    if (client !== lost) return;
    log.warn({ err }, 'lost the event connection');
    client = null;
    void lost.end();
  }

  async function keepConnected(): Promise<void> {
    while (await delay(RETRY_MS, true, stopping).catch(() => false)) {
      if (client) continue;
      client = await connect().catch(() => null);
      if (client) onGap();
    }
  }
  const connecting = keepConnected();

  // A connection that only listens would never notice a peer that went silent.
  const probing = setInterval(() => {
    const probed = client;
    probed?.query('select').catch((err: unknown) => drop(probed, err));
  }, PROBE_MS);

  return {
    isListening: () => client !== null,
    async stop() {
      clearInterval(probing);
      stopping.abort();
      await connecting;
      await client?.end();
    },
  };
}
