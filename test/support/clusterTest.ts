import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test as base, vi } from 'vitest';
import { databaseUrlFor, runStatement } from '../../dev/postgres';
import { startClinic } from './clinic';

const SERVER_NAME = 'server under test';

/** Waits for the servers to get there by themselves. */
export const eventually = <Result>(check: () => Result) =>
  vi.waitFor(check, { timeout: 60_000, interval: 100 });

/** A clinic that is served only by two server processes, which do their own background work. */
async function startCluster(logs: string[]) {
  const clinic = await startClinic({ live: true });
  await clinic.server.stop();
  const { databaseUrl, clock, standIns } = clinic;
  const database = new URL(databaseUrl).pathname.slice(1);
  const administer = (statement) => runStatement(databaseUrlFor('postgres'), statement);
  const running = new Set<Awaited<ReturnType<typeof startServer>>>();

  async function startServer() {
    const given = {
      databaseUrl,
      now: clock.now(),
      services: standIns.settings,
      settings: { allowedOrigins: [clinic.url] },
    };
    const child = fork(new URL('serverProcess.ts', import.meta.url), [JSON.stringify(given)], {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, PGAPPNAME: SERVER_NAME },
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    child.stderr.on('data', (data) => logs.push(String(data)));
    const exited = once(child, 'exit');
    const reply = () =>
      Promise.race([once(child, 'message'), exited.then(() => Promise.reject(new Error('A server died.')))]);

    const [url] = await reply();
    const server = {
      url,
      async setClock() {
        child.send(clock.now().getTime());
        await reply();
      },
      async kill() {
        running.delete(server);
        child.kill('SIGKILL');
        await exited;
      },
    };
    running.add(server);
    await server.setClock();
    return server;
  }

  const killAll = () => Promise.all([...running].map((server) => server.kill()));
  const cutConnections = () =>
    administer(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = '${database}' and application_name = '${SERVER_NAME}'`);

  const [one, other] = await Promise.all([startServer(), startServer()]);
  return {
    clinic,
    one,
    other,
    startServer,
    killAll,
    cutConnections,
    async withoutDatabase(meanwhile: () => Promise<unknown>) {
      await administer(`alter database ${database} allow_connections false`);
      await cutConnections();
      await meanwhile();
      await administer(`alter database ${database} allow_connections true`);
    },
    async pass(ms: number) {
      clock.advance(ms);
      await Promise.all([...running].map((server) => server.setClock()));
    },
    hasLogged: (text: string) => logs.join('').includes(text),
  };
}

export const test = base.extend<{ cluster: Awaited<ReturnType<typeof startCluster>> }>({
  cluster: async ({ onTestFailed }, use) => {
    const logs = [];
    onTestFailed(() => console.error(logs.join('')));
    const cluster = await startCluster(logs);
    await use(cluster);
    await cluster.killAll();
    await cluster.clinic.close();
  },
});
