import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type { Database } from './database';

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));

export async function migrateDatabase({ $client: pool }: Database): Promise<void> {
  const client = await pool.connect();
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('hemstund migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  } finally {
    client.release(true);
  }
}
