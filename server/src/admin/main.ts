import { CommanderError } from 'commander';
import { openDatabase, type Database } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { logSerializers } from '../logging';
import { adminCommand } from './command';
import { OperatorError } from './operatorError';

async function withDatabase(work: (db: Database, now: Date) => Promise<string>): Promise<void> {
  const url = process.env.DATABASE_URL;
  if (!url)
    throw new OperatorError("Set DATABASE_URL to the clinic's database, in the environment or in .env.");
  const db = openDatabase(url);
  try {
    await migrateDatabase(db).catch((error: unknown) => {
      throw new OperatorError(`The database that DATABASE_URL names could not be opened. ${String(error)}`);
    });
    console.log(await work(db, new Date()));
  } finally {
    await db.$client.end();
  }
}

try {
  await adminCommand(withDatabase).parseAsync();
} catch (error) {
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
  // Commander has printed its own.
  if (!(error instanceof CommanderError)) {
    console.error(error instanceof OperatorError ? error.message : logSerializers.err(error));
  }
}
