import { MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { eventually, test } from '../support/clusterTest';
import { rowsOf } from '../support/database';
import { startThread } from '../support/threads';
import {
  bookFor,
  cancel,
  hold,
  keptOre,
  mailSubjects,
  openPage,
  PRICE_ORE,
  reread,
  scene,
} from '../support/visits';

test('a server that loses the database in the middle of a job goes on with jobs and events afterwards', async ({
  cluster,
}) => {
  const { clinic, one, other } = cluster;
  // Alone, it cannot leave the work to another.
  await other.kill();
  const stage = await scene(clinic);
  const patient = stage.patient.via(one);
  const visit = await clinic.pay(patient, await hold(patient, stage.slot));
  const socket = await patient.socket();

  stage.gateway.setFaults({ api: 'timesOut' });
  await cancel(patient, visit);
  await eventually(async () => {
    const [{ sync_at, changed_at }] = await rowsOf(clinic, 'payments');
    expect(sync_at > changed_at, 'the job has begun').toBe(true);
  });
  await cluster.withoutDatabase(async () => {
    await eventually(() => expect(cluster.hasLogged('job failed')).toBe(true));
    stage.gateway.setFaults({ api: 'up' });
    expect(await clinic.nobody.via(one).refusal('GET /ready')).toBe('not_ready');
  });

  await eventually(() => expect(keptOre(clinic)).toEqual([0]));
  // Dropping the socket is what makes an app fetch whatever it missed.
  await socket.closed;
  const desk = await stage.coordinator.via(one).socket();
  const { threadId } = await startThread(patient);
  expect(await desk.next('thread.changed')).toMatchObject({ threadId });
});

test('mail that is refused during an outage is logged, and sent once afterwards', async ({ cluster }) => {
  const { clinic, one } = cluster;
  const { patient, coordinator, slot } = await scene(clinic);
  const logged = async () => (await rowsOf(clinic, 'email_log', 'sent_at')).map(({ status }) => status);

  clinic.standIns.mailbox.setFaults({ refuses: true });
  await bookFor(coordinator.via(one), patient, slot);
  await eventually(async () => expect(await logged()).toEqual(['failed']));
  await cluster.pass(MINUTE_MS);
  await eventually(async () => expect(await logged()).toEqual(['failed', 'failed']));

  clinic.standIns.mailbox.setFaults({ refuses: false });
  await cluster.pass(2 * MINUTE_MS);
  await eventually(async () => expect(await logged()).toEqual(['failed', 'failed', 'sent']));
  expect(mailSubjects(clinic)).toEqual(['We have booked a video visit for you']);
});

test.for(['down', 'timesOut'] as const)(
  'a gateway that is %s past the end of a hold loses no booking and no refund',
  async (api, { cluster }) => {
    const { clinic, one, other } = cluster;
    const [first, second] = [await scene(clinic), await scene(clinic)];
    const [leaver, payer, { gateway }] = [first.patient.via(one), second.patient.via(other), first];
    const unwanted = await clinic.pay(leaver, await hold(leaver, first.slot));
    const wanted = await hold(payer, second.slot);
    const page = await openPage(payer, wanted);

    gateway.setFaults({ api, callbacks: 0 });
    await gateway.pay(page);
    await cancel(leaver, unwanted);
    await cluster.pass(11 * MINUTE_MS);
    await eventually(async () => {
      expect(await rowsOf(clinic, 'payments', 'created_at')).toMatchObject([
        { refund: 'due' },
        { status: 'closing' },
      ]);
      expect(cluster.hasLogged('job failed')).toBe(true);
    });

    gateway.setFaults({ api: 'up' });
    await cluster.pass(6 * MINUTE_MS);
    await eventually(async () => {
      expect(await reread(payer, wanted)).toMatchObject({ status: 'scheduled', charge: { status: 'paid' } });
      expect(await reread(leaver, unwanted)).toMatchObject({ refund: 'done' });
    });
    expect(keptOre(clinic)).toEqual([0, PRICE_ORE]);
  },
);
