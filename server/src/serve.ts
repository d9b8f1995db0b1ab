import { buildServer } from './app';
import { startWorker } from './background/worker';
import type { Dependencies } from './context';

/** Longer than any call to an outside service that a request waits for. */
const GRACE_MS = 10_000;
const DRAIN_CHECK_MS = 100;

/** Serves requests and does the background work, until `stop` lets what is under way finish. */
export async function serve(dependencies: Dependencies, address: { host: string; port: number }) {
  const { app, context } = await buildServer(dependencies);
  app.addHook('onClose', await startWorker(context));
  await app.listen(address);

  async function stop(): Promise<void> {
    // Fastify closes only the connections that are idle at first, and would wait for the others to time out.
    const draining = setInterval(() => app.server.closeIdleConnections(), DRAIN_CHECK_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    clearInterval(draining);
    clearTimeout(deadline);
    await dependencies.db.$client.end();
  }

  return { context, stop };
}

/** Resolves at the first request to stop. Later ones are swallowed, since npm repeats the terminal's. */
export function stopRequested(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}
