import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { SAMPLE_CONTACT } from '../../dev/sampleClinic/people';
import { buildServer } from '../../server/src/app';
import { startWorker } from '../../server/src/background/worker';
import { openDatabase } from '../../server/src/db/database';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** One real server with its own connections. Its warnings and errors are kept in `logs`. */
export async function startTestServer({ databaseUrl, clock, clients, settings = {}, live = false }) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const logs: string[] = [];

  async function launch() {
    const db = openDatabase(databaseUrl);
    const { app, context } = await buildServer({
      db,
      clock,
      ...clients,
      settings: {
        apiUrl: url,
        webUrl: url,
        allowedOrigins: [url],
        trustedProxies: [],
        clinic: SAMPLE_CONTACT,
        log: { level: 'warn', stream: { write: (line) => logs.push(line) } },
        ...settings,
      },
    });
    if (live) app.addHook('onClose', await startWorker(context));
    await app.listen({ host: '127.0.0.1', port });
    return { app, context };
  }

  const server = {
    url,
    logs,
    ...(await launch()),
    async stop() {
      if (server.context.db.$client.ending) return;
      const closing = server.app.close();
      // A browser keeps spare connections open, on which it may never send a request.
      server.app.server.on('connection', (connection) => connection.destroy()).closeAllConnections();
      await closing;
      await server.context.db.$client.end();
    },
    /** Starts it again after `stop`, at the same address. */
    async start() {
      Object.assign(server, await launch());
    },
  };
  return server;
}
