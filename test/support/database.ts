import { randomBytes } from 'node:crypto';
import { databaseUrlFor, ensureDatabase, runStatement } from '../../dev/postgres';
import type { Clinic } from './clinic';

/** An empty database of the test's own, on the server that development uses. */
export async function createTestDatabase() {
  const name = `hemstund_test_${randomBytes(6).toString('hex')}`;
  const url = databaseUrlFor(name);
  await ensureDatabase(url);
  return { url, drop: () => runStatement(databaseUrlFor('postgres'), `drop database ${name} with (force)`) };
}

export async function rowsOf(clinic: Clinic, table: string, orderBy = 'id') {
  return (await clinic.db.$client.query(`select * from ${table} order by ${orderBy}`)).rows;
}
