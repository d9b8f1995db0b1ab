import { DAY_MS, MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { eventually, test } from '../support/clusterTest';
import { rowsOf } from '../support/database';
import { dropInRequest, startDuty } from '../support/dropIn';
import { roomDevice } from '../support/meeting';
import { startThread, write } from '../support/threads';
import {
  cancel,
  closeWithNote,
  hold,
  keptOre,
  mailSubjects,
  openPage,
  PRICE_ORE,
  reread,
  scene,
} from '../support/visits';

test('people on different servers hold a queue, a call and a thread, also after one server dies', async ({
  cluster,
}) => {
  const { clinic, one, other } = cluster;
  const [patient, nextInLine] = [(await clinic.patient()).via(one), (await clinic.patient()).via(one)];
  const [specialist, coordinator] = [
    (await clinic.specialist()).via(other),
    (await clinic.coordinator()).via(other),
  ];
  const [home, nextsPhone, desk] = [
    await patient.socket(),
    await nextInLine.socket(),
    await coordinator.socket(),
  ];

  const { threadId } = await startThread(patient);
  expect(await desk.next('thread.changed')).toMatchObject({ threadId });
  await home.next('thread.changed');
  await write(coordinator, threadId, 'Drop-in is open now.');
  expect(await home.next('thread.changed')).toMatchObject({ threadId });

  await startDuty(specialist);
  const visit = await clinic.pay(patient, await patient.call('POST /drop-in/visits', dropInRequest()));
  await clinic.pay(nextInLine, await nextInLine.call('POST /drop-in/visits', dropInRequest()));
  expect(await nextsPhone.next('queue.position')).toMatchObject({ position: 2, waitMinutes: 30 });
  await specialist.call('POST /drop-in/take-next');
  expect(await home.next('queue.called')).toMatchObject({ visitId: visit.id });
  expect(await home.next('call.incoming')).toMatchObject({ visitId: visit.id });
  expect(await nextsPhone.next('queue.position')).toMatchObject({ position: 1 });

  const [laptop, phone] = [await roomDevice(specialist, visit.id), await roomDevice(patient, visit.id)];
  async function negotiateWith(device) {
    for (const [from, to, kind] of [
      [laptop, device, 'offer'],
      [device, laptop, 'answer'],
    ]) {
      // Larger than one PostgreSQL notification.
      const signal = { kind, linkId: 'link', sdp: 'a=rtpmap:96 VP8/90000\r\n'.repeat(600) };
      from.say('room.signal', { signal });
      expect(await to.next('room.signal')).toMatchObject({ signal });
    }
  }
  await laptop.enter();
  expect(await phone.enter()).toMatchObject({ calling: true, otherPresent: true });
  await negotiateWith(phone);

  await one.kill();
  const samePhone = await roomDevice(patient.via(other), visit.id, phone.seatKey);
  expect(await samePhone.enter({ resume: true })).toMatchObject({ calling: true, otherPresent: true });
  await negotiateWith(samePhone);
  await closeWithNote(specialist, visit);
  expect(await samePhone.next('call.ended')).toMatchObject({ cause: 'completed' });
  expect(await specialist.call('GET /drop-in/queue')).toMatchObject([{ position: 1 }]);
});

test('a server that dies while opening a payment leaves one checkout for the other to go on with', async ({
  cluster,
}) => {
  const { clinic, one, other } = cluster;
  const { patient, slot, gateway } = await scene(clinic);
  const visit = await hold(patient.via(one), slot);

  gateway.setFaults({ api: 'timesOut' });
  const cutOff = expect(openPage(patient.via(one), visit)).rejects.toThrow('fetch failed');
  await eventually(() => expect(gateway.books()).toHaveLength(1));
  await one.kill();
  await cutOff;

  // The gateway's callback goes to the dead server, and the patient never returns to the app.
  gateway.setFaults({ api: 'up' });
  await gateway.pay(await openPage(patient.via(other), visit));
  await eventually(() => expect(mailSubjects(clinic)).toEqual(['Your video visit is booked']));
  expect(await reread(patient.via(other), visit)).toMatchObject({ status: 'scheduled' });
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
});

test('servers that die halfway through storing a payment lose neither it nor the booking', async ({
  cluster,
}) => {
  const { clinic, one } = cluster;
  const { patient, slot, gateway } = await scene(clinic);
  const page = await openPage(patient.via(one), await hold(patient.via(one), slot));

  // With the slot locked, a server gets as far as marking the charge paid, and then waits.
  const blocker = await clinic.db.$client.connect();
  await blocker.query('begin; select from slots for update');
  await gateway.pay(page);
  const blocked = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
  await eventually(async () => expect((await blocker.query(blocked)).rowCount).toBeGreaterThan(0))
    .then(cluster.killAll)
    .finally(() => blocker.release(true));
  expect(await rowsOf(clinic, 'charges')).toMatchObject([{ status: 'pending' }]);

  await cluster.pass(DAY_MS);
  await cluster.startServer();
  await eventually(() => expect(mailSubjects(clinic)).toEqual(['Your video visit is booked']));
  expect(await rowsOf(clinic, 'visits')).toMatchObject([{ status: 'scheduled' }]);
  expect(await rowsOf(clinic, 'charges')).toMatchObject([{ status: 'paid' }]);
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);
});

test('a refund whose job dies with its server is made by the next, once', async ({ cluster }) => {
  const { clinic, one } = cluster;
  const { patient, slot, gateway } = await scene(clinic);
  const visit = await clinic.pay(patient.via(one), await hold(patient.via(one), slot));

  gateway.setFaults({ api: 'timesOut' });
  await cancel(patient.via(one), visit);
  const underWay = expect.objectContaining({ task_identifier: 'syncPayment', locked_at: expect.any(Date) });
  await eventually(async () => expect(await rowsOf(clinic, 'graphile_worker.jobs')).toContainEqual(underWay));
  await cluster.killAll();

  gateway.setFaults({ api: 'up' });
  await cluster.pass(2 * MINUTE_MS);
  const again = patient.via(await cluster.startServer());
  await eventually(async () => expect(await reread(again, visit)).toMatchObject({ refund: 'done' }));
  await eventually(() => expect(mailSubjects(clinic)).toContain('Your video visit is cancelled'));
  expect(gateway.books()).toMatchObject([{ keptOre: 0, refunds: [{ status: 'succeeded' }] }]);
});
