import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupProblem } from './setupProblem';

const CONNECT_TIMEOUT_MS = 5_000;
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
const NO_SUCH_USER = '28000';
const EXAMPLE = 'DATABASE_URL=postgres://user:password@localhost:5432/hemstund_dev';

/**
 * The address of a database on DATABASE_URL's server, or else on the local one. Like psql, it prefers the
 * local socket, where a new installation asks for no password. pg itself reads the other PG* variables.
 */
export function databaseUrlFor(name: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return withDatabase(DATABASE_URL, name);

  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const server = new URLSearchParams({
    host: PGHOST ?? socketFolder ?? '127.0.0.1',
    port: PGPORT,
    user: PGUSER,
  });
  return `postgres:///${name}?${server}`;
}

/** Creates the database unless it exists. If it cannot be used, says what to do about it. */
export async function ensureDatabase(url: string) {
  const maintenanceUrl = withDatabase(url, 'postgres');
  const target = new pg.Client(url);
  try {
    // Changes nothing, but is refused to a user who could not migrate.
    await runStatement(url, 'create schema if not exists public').catch(async (error: unknown) => {
      if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
      await runStatement(maintenanceUrl, `create database ${pg.escapeIdentifier(target.database ?? '')}`);
    });
  } catch (error) {
    throw new SetupProblem(adviceOn(error, target));
  }
}

const codeOf = (error: unknown) => (error instanceof pg.DatabaseError ? error.code : undefined);

function adviceOn(error: unknown, { user, host, port }: pg.Client): string {
  const reason = error instanceof Error ? error.message : '';
  const refused = `PostgreSQL refused the user "${user}" (${reason})`;
  if (codeOf(error) === NO_SUCH_USER) {
    return `${refused}: add that user with "sudo -u postgres createuser --createdb ${user}", or name another, for example with ${EXAMPLE}`;
  }
  // pg raises the lack of a password itself, without a code.
  if (codeOf(error) || reason.includes('password')) {
    return `${refused}: name a user who owns the database or may create it, for example with ${EXAMPLE}`;
  }
  return `PostgreSQL does not answer at ${host}:${port}: start it, or say where it is, for example with ${EXAMPLE}`;
}

export async function runStatement(url: string, statement: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function withDatabase(url: string, name: string): string {
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url)) {
    throw new SetupProblem(`DATABASE_URL is not a PostgreSQL address: write it like ${EXAMPLE}`);
  }
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}
