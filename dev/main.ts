import { systemClock as clock } from '../server/src/clock';
import { openDatabase } from '../server/src/db/database';
import { migrateDatabase } from '../server/src/db/migrate';
import { serve, stopRequested } from '../server/src/serve';
import { runExpo, webAppBuilt } from './expo';
import { frontPage } from './frontPage';
import { addressOf, chooseNetwork, LOOPBACK, PORTS, requireFreePorts, type Network } from './network';
import { databaseUrlFor, ensureDatabase } from './postgres';
import { prepareSampleClinic, resetSampleClinic } from './sampleClinic';
import { restoreGatewayBooks } from './sampleClinic/payments';
import { SAMPLE_CONTACT } from './sampleClinic/people';
import { exitWith, SetupProblem } from './setupProblem';
import { startStandIns } from './standIns';
import { TEST_LOGINS } from './testLogins';

async function openSampleDatabase() {
  const url = process.env.DATABASE_URL || databaseUrlFor('hemstund_dev');
  await ensureDatabase(url);
  const db = openDatabase(url);
  await migrateDatabase(db);
  await prepareSampleClinic(db, clock.now());
  return db;
}

/** Starts the stand-ins, and hands them to the same server that production runs. */
async function startClinic({ listenHost: host, publicHost }: Network) {
  const db = await openSampleDatabase();
  const webUrl = addressOf('app', publicHost);
  const standIns = await startStandIns({
    clock,
    host,
    port: PORTS.standIns,
    publicHost,
    frontPage: frontPage(webUrl, reset),
  });

  async function reset(): Promise<void> {
    standIns.mailbox.clear();
    standIns.gateway.clear();
    await resetSampleClinic(db, clock.now());
  }

  const settings = {
    apiUrl: addressOf('server', publicHost),
    webUrl,
    allowedOrigins: ['localhost', LOOPBACK, publicHost].map((name) => addressOf('app', name)),
    trustedProxies: [],
    clinic: SAMPLE_CONTACT,
    log: { level: 'warn' },
  };
  const dependencies = { db, clock, ...standIns.clients, settings };
  await restoreGatewayBooks(standIns.gateway, dependencies);
  await serve(dependencies, { host, port: PORTS.server });
}

function printWayIn({ publicHost }: Network) {
  const { patient, specialist } = TEST_LOGINS;
  const onPhone =
    publicHost === LOOPBACK
      ? 'start with: npm run dev -- --lan'
      : `${addressOf('app', publicHost)}, in a development build`;
  console.log(`
Hemstund is running. Ctrl-C stops it.

  The app                  ${addressOf('app')}
  Test logins and mail     ${addressOf('standIns')}
  The API                  ${addressOf('server')}/openapi.json
  On a phone               ${onPhone}

For a call, sign in as ${patient.givenName} ${patient.surname} in one tab and as ${specialist.givenName} ${specialist.surname} in another.
No camera? Run "npm run dev:browser" in a second terminal.
`);
}

async function develop() {
  const network = chooseNetwork(process.argv.slice(2));
  await requireFreePorts();
  await startClinic(network);

  console.log('Building the app. The first time, this takes about a minute.');
  const expoEnded = runExpo(network, addressOf('server', network.publicHost)).then(() => {
    throw new SetupProblem('Expo has stopped: mend what it says above, then run "npm run dev" again.');
  });
  await Promise.all([expoEnded, webAppBuilt().then(() => printWayIn(network))]);
}

// Nothing needs a gentle end: the data is in PostgreSQL, and unfinished work is picked up at the next start.
await Promise.race([stopRequested(), develop()]).catch(exitWith);
process.exit(0);
