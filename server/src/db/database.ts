import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const POOL_SIZE = 10;
const TRANSACTION_TRIES = 3;
const DEADLOCK = '40P01';

/** The pool or an open transaction. */
export type Queries = Omit<NodePgDatabase, 'transaction'>;
export type Database = Queries & { $client: pg.Pool };
export type Transaction = Queries & { $client: pg.PoolClient };

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that vanishes mid-transaction must not keep a visit locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its next query and leaves the pool. Without a listener, its error would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Builds something once for each pool or connection that asks. Made for prepared statements. */
export function oncePer<Owner extends object, Built>(
  build: (owner: Owner) => Built,
): (owner: Owner) => Built {
  const cache = new WeakMap<Owner, Built>();
  return (owner) => {
    const built = cache.get(owner) ?? build(owner);
    cache.set(owner, built);
    return built;
  };
}

const queriesOn = oncePer((client: pg.PoolClient): Transaction => drizzle(client, { casing: 'snake_case' }));

/**
 * Used instead of Drizzle's own, which leaks its connection when BEGIN fails.
 * After a deadlock the work runs again, so it must make no outside call.
 */
export async function transaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    const client = await db.$client.connect();
    try {
      await client.query('begin');
      const result = await work(queriesOn(client));
      await client.query('commit');
      client.release();
      return result;
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      if (databaseError(error)?.code !== DEADLOCK || tries === TRANSACTION_TRIES) throw error;
    }
  }
}

function databaseError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? databaseError(error.cause) : undefined;
}

/** The name of the constraint that decided a race, if that is what the error is. */
export function violatedConstraint(error: unknown): string | undefined {
  return databaseError(error)?.constraint;
}

/** The row of a query that cannot come back empty. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query returned no row.');
  return row;
}
