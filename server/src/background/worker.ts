import { setTimeout as delay } from 'node:timers/promises';
import { byId } from '@hemstund/contract/schemas';
import { Logger, run, type TaskList } from 'graphile-worker';
import { areas } from '../areas';
import type { Context } from '../context';

const SWEEP_INTERVAL_MS = 1000;
/** Jobs mostly wait on the gateway or the mail server, and hold no database connection meanwhile. */
const CONCURRENT_JOBS = 10;

export function workerOptions(context: Context) {
  const { db, log } = context;
  const taskList: TaskList = {};
  for (const [name, job] of areas.flatMap((area) => Object.entries(area.jobs ?? {}))) {
    taskList[name] = (payload) => {
      const { id } = byId.parse(payload);
      return job(context, id).catch((err: unknown) => log.warn({ err, job: name, id }, 'job failed'));
    };
  }
  const logger = new Logger(() => (level: string, message) => {
    if (level === 'error') log.error(message);
  });
  return { pgPool: db.$client, taskList, logger, noHandleSignals: true };
}

export async function sweep(context: Context): Promise<void> {
  for (const area of areas) {
    await area.sweep?.(context).catch((err: unknown) => context.log.error({ err }, 'sweep failed'));
  }
}

/** Runs jobs and sweeps until the returned function is called. */
export async function startWorker(context: Context): Promise<() => Promise<void>> {
  const runner = await run({ ...workerOptions(context), concurrency: CONCURRENT_JOBS, parsedCronItems: [] });
  const stopping = new AbortController();

  // graphile-worker does not await its deletion of a finished job, so losing the database just then would end
  // the process. The job is only left to run again, which is safe.
  const logRejection = (err: unknown) => context.log.error({ err }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);

  async function keepSweeping() {
    while (!stopping.signal.aborted) {
      await sweep(context);
      await delay(SWEEP_INTERVAL_MS, undefined, stopping).catch(() => {});
    }
  }
  const sweeping = keepSweeping();

  return async () => {
    stopping.abort();
    await Promise.all([sweeping, runner.stop()]);
    process.off('unhandledRejection', logRejection);
  };
}
