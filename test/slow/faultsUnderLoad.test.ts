import { MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { eventually, test } from '../support/clusterTest';
import { rowsOf } from '../support/database';
import { threadRequest } from '../support/threads';
import { cancel, checkPayment, hold, openPage, PRICE_ORE, scene } from '../support/visits';

const PATIENTS = 40;
const REPLIES_BETWEEN_CUTS = 10;
const REPLIES_BEFORE_KILL = 65;

test('patients book, pay, write and cancel while connections are cut and a server is killed', async ({
  cluster,
}) => {
  const { clinic, one, other } = cluster;
  const servers = [one, other];
  const { gateway, mailbox } = clinic.standIns;
  const scenes = await Promise.all(Array.from({ length: PATIENTS }, () => scene(clinic)));
  let [sent, answered] = [0, 0];

  /** Sends a request until it is answered, to each server in turn, as a person behind a load balancer would. */
  async function persist(patient, request) {
    const reply = await eventually(() => request(patient.via(servers[sent++ % 2])));
    const count = ++answered;
    if (count % REPLIES_BETWEEN_CUTS === 0) await cluster.cutConnections();
    if (count === REPLIES_BEFORE_KILL) await one.kill();
    return reply;
  }

  const stories = await Promise.all(
    scenes.map(async ({ patient, slot }, index) => {
      const [message, cancels] = [threadRequest(), index % 2 === 1];
      const visit = await persist(patient, (client) => hold(client, slot));
      const page = await persist(patient, (client) => openPage(client, visit));
      await gateway.pay(page);
      await persist(patient, (client) => client.call('POST /threads', message));
      if (cancels) {
        await persist(patient, (client) => checkPayment(client, visit));
        await persist(patient, (client) => cancel(client, visit));
      }
      return { patient, visit, page, cancels };
    }),
  );
  expect(sent).toBeGreaterThan(answered);

  await eventually(async () => {
    await cluster.pass(MINUTE_MS / 6);
    const [visits, books] = [await rowsOf(clinic, 'visits'), gateway.books()];
    for (const { patient, visit, page, cancels } of stories) {
      expect(visits.find(({ id }) => id === visit.id).status).toBe(cancels ? 'cancelled' : 'scheduled');
      expect(books.find(({ pageUrl }) => pageUrl === page)).toMatchObject(
        cancels ? { keptOre: 0, refunds: [{ status: 'succeeded' }] } : { keptOre: PRICE_ORE, refunds: [] },
      );
      const subjects = mailbox.received(patient.email).map(({ subject }) => subject);
      expect(subjects).toContain(`Your video visit is ${cancels ? 'cancelled' : 'booked'}`);
    }
    const charges = (await rowsOf(clinic, 'charges', 'status')).map(({ status }) => status);
    expect(charges).toEqual(stories.map(({ cancels }) => (cancels ? 'refunded' : 'paid')).toSorted());
  });
  expect(gateway.books()).toHaveLength(PATIENTS);
  expect(await rowsOf(clinic, 'messages')).toHaveLength(PATIENTS);
});
