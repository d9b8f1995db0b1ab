import { fileURLToPath } from 'node:url';
import { createClients } from './clients';
import { systemClock } from './clock';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { serve, stopRequested } from './serve';
import { readSettings } from './settings';

/** This file runs as dist/server/main.js, beside dist/web. */
const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

async function start() {
  const settings = readSettings(process.env);
  const db = openDatabase(settings.databaseUrl);
  await migrateDatabase(db).catch((cause: unknown) => {
    throw new Error('The database that DATABASE_URL names could not be prepared.', { cause });
  });

  const dependencies = {
    db,
    clock: systemClock,
    ...createClients(settings),
    settings: { ...settings.server, webRoot: WEB_ROOT },
  };
  return serve(dependencies, settings.address);
}

function reasonsFor(error: unknown): string[] {
  if (error instanceof AggregateError) return error.errors.flatMap(reasonsFor);
  return error instanceof Error ? [error.message, ...reasonsFor(error.cause)] : [];
}

const { context, stop } = await start().catch((error: unknown) => {
  console.error(`Hemstund did not start. ${reasonsFor(error).join('\n  ')}`);
  process.exit(1);
});

await stopRequested();
context.log.info('stopping');
await stop();
