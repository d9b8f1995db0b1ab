import { DAY_MS, SLOT_MINUTES } from '@hemstund/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { runOnce } from 'graphile-worker';
import { SAMPLE_AGREEMENT } from '../../dev/sampleClinic/people';
import { startStandIns } from '../../dev/standIns';
import { sweep, workerOptions } from '../../server/src/background/worker';
import { openDatabase } from '../../server/src/db/database';
import { migrateDatabase } from '../../server/src/db/migrate';
import { agreements } from '../../server/src/db/schema/agreements';
import { slots } from '../../server/src/db/schema/visits';
import { createClient } from './client';
import { createTestClock } from './clock';
import { createTestDatabase } from './database';
import { createPeople } from './people';
import { startTestServer } from './server';

export const REASON = 'An itchy rash on my left arm for two weeks.';

export type Clinic = Awaited<ReturnType<typeof startClinic>>;

/**
 * A whole empty clinic: its own database, the stand-ins and a real server.
 * Its clock stands still and background work waits for `settle` or `pass`, unless it is `live`.
 */
export async function startClinic({ now = undefined, live = false, settings = {} } = {}) {
  const clock = createTestClock({ start: now, running: live });
  const database = await createTestDatabase();
  const db = openDatabase(database.url);
  await migrateDatabase(db);

  const standIns = await startStandIns({ clock });
  const servers = [];
  async function addServer() {
    const { clients } = standIns;
    const server = await startTestServer({ databaseUrl: database.url, clock, clients, settings, live });
    servers.push(server);
    return server;
  }
  const server = await addServer();
  const { url } = server;

  /** Does all the background work that is due. The second round picks up what the first one caused. */
  async function settle() {
    for (let round = 0; round < 2; round++) {
      await sweep(server.context);
      await runOnce(workerOptions(server.context));
    }
  }

  async function slot(specialist, start = clock.in(3 * DAY_MS)) {
    const values = {
      specialistId: specialist.id,
      start: new Date(start),
      end: addMinutes(start, SLOT_MINUTES),
    };
    const [row] = await db.insert(slots).values(values).returning();
    return row;
  }

  /** Pays a visit on the gateway's page, and answers with the visit as it then is. */
  async function pay(patient, { id }) {
    const { pageUrl } = await patient.call('POST /visits/:id/checkout', {
      params: { id },
      body: { returnUrl: url },
    });
    await standIns.gateway.pay(pageUrl);
    return patient.call('POST /visits/:id/payment-check', { params: { id } });
  }

  return {
    url,
    db,
    databaseUrl: database.url,
    clock,
    standIns,
    server,
    addServer,
    nobody: createClient(url),
    ...createPeople({ db, clock, url }),
    slot,
    pay,
    settle,
    async pass(ms: number) {
      clock.advance(ms);
      await settle();
    },
    async agreement(given = {}) {
      const [row] = await db
        .insert(agreements)
        .values({ ...SAMPLE_AGREEMENT, ...given })
        .returning();
      return row;
    },
    /** A new slot, booked and paid by card through the API. */
    async book(patient, specialist, start?) {
      const { id: slotId } = await slot(specialist, start);
      return pay(patient, await patient.call('POST /visits', { body: { slotId, reason: REASON } }));
    },
    async close() {
      await Promise.all(servers.map((each) => each.stop()));
      await Promise.all([standIns.close(), db.$client.end()]);
      await database.drop();
    },
  };
}
