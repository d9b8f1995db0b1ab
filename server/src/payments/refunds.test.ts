import { DAY_MS, MINUTE_MS } from '@hemstund/contract';
import { expect, vi } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { rowsOf } from '../../../test/support/database';
import { cancel, hold, keptOre, listTasks, PRICE_ORE, reread, scene } from '../../../test/support/visits';
import { payments } from '../db/schema/money';
import { recordAnswer } from './syncPayment';

async function cancelledWith(clinic, faults) {
  const { patient, coordinator, slot, gateway } = await scene(clinic);
  const visit = await clinic.pay(patient, await hold(patient, slot));
  gateway.setFaults(faults);
  await cancel(patient, visit);
  return {
    coordinator,
    gateway,
    shown: async () => (await reread(patient, visit)).refund,
    attempts: () => gateway.books()[0].refunds.map(({ status }) => status),
    openTasks: () => listTasks(coordinator),
  };
}

async function passDays(clinic, days) {
  for (let day = 0; day < days; day++) await clinic.pass(DAY_MS);
}

test('a refund is on its way until the gateway has paid it, and is asked for once', async ({ clinic }) => {
  const { gateway, shown, attempts } = await cancelledWith(clinic, { refunds: 'pending', callbacks: 0 });
  await passDays(clinic, 3);
  expect(await shown()).toBe('on_its_way');
  expect(await rowsOf(clinic, 'charges')).toMatchObject([{ status: 'paid' }]);

  await gateway.settleRefunds('succeeded');
  await clinic.pass(15 * MINUTE_MS);
  expect(await shown()).toBe('done');
  expect(await rowsOf(clinic, 'charges')).toMatchObject([{ status: 'refunded' }]);
  expect(attempts()).toEqual(['succeeded']);
});

test('a failed refund is tried again after a wait that callbacks do not shorten', async ({ clinic }) => {
  const { gateway, shown, attempts } = await cancelledWith(clinic, { refunds: 'failed' });
  await clinic.settle();
  gateway.setFaults({ refunds: 'succeeded' });
  await clinic.nobody.call('POST /payments/callback', { body: { id: gateway.books()[0].id } });
  await clinic.pass(MINUTE_MS - 1);
  expect(attempts()).toEqual(['failed']);
  expect(await shown()).toBe('on_its_way');

  await clinic.pass(MINUTE_MS);
  expect(attempts()).toEqual(['failed', 'succeeded']);
  expect(await shown()).toBe('done');
});

test("a refund that fails for good becomes a coordinator's task, and is done when that is", async ({
  clinic,
}) => {
  const { coordinator, shown, attempts, openTasks } = await cancelledWith(clinic, { refunds: 'failed' });
  await passDays(clinic, 8);
  const tasks = await openTasks();
  expect(attempts()).toEqual(Array(6).fill('failed'));
  expect(tasks).toMatchObject([{ kind: 'refund_failed', visit: { refund: 'on_its_way' } }]);

  await coordinator.call('POST /tasks/:id/done', { params: tasks[0] });
  await passDays(clinic, 2);
  expect(await shown()).toBe('done');
  expect(await openTasks()).toEqual([]);
  expect(attempts()).toHaveLength(6);
});

test('the task closes by itself if the money is paid back at the provider', async ({ clinic }) => {
  const { gateway, shown, openTasks } = await cancelledWith(clinic, { refunds: 'failed' });
  await passDays(clinic, 7);
  expect(await openTasks()).toHaveLength(1);

  gateway.find(gateway.books()[0].id).refunds.push({ key: 'by hand', status: 'succeeded' });
  await passDays(clinic, 1);
  expect(await openTasks()).toEqual([]);
  expect(await shown()).toBe('done');
});

test('an unreachable gateway is tried for as long as it takes', async ({ clinic }) => {
  const { gateway, attempts, openTasks } = await cancelledWith(clinic, { api: 'down' });
  await passDays(clinic, 10);
  await clinic.pass(100 * DAY_MS);
  expect(keptOre(clinic)).toEqual([PRICE_ORE]);

  gateway.setFaults({ api: 'up' });
  await clinic.pass(15 * MINUTE_MS);
  expect(attempts()).toEqual(['succeeded']);
  expect(await openTasks()).toEqual([]);
});

test('a refund whose reply is lost is not made again', async ({ clinic }) => {
  const { shown, attempts } = await cancelledWith(clinic, {});
  const client = clinic.standIns.clients.gateway;
  const { refund } = client;
  vi.spyOn(client, 'refund').mockImplementationOnce(async (id, key) => {
    await refund(id, key);
    throw new Error('The reply was lost');
  });
  await clinic.settle();
  await clinic.pass(MINUTE_MS);

  expect(await shown()).toBe('done');
  expect(attempts()).toEqual(['succeeded']);
});

test('a refund that the provider reverses is made again', async ({ clinic }) => {
  const { gateway, attempts } = await cancelledWith(clinic, {});
  await passDays(clinic, 2);
  gateway.find(gateway.books()[0].id).refunds[0].status = 'failed';
  await passDays(clinic, 2);

  expect(attempts()).toEqual(['failed', 'succeeded']);
});

test('an old answer from the gateway that arrives last undoes nothing', async ({ clinic }) => {
  const { gateway } = await cancelledWith(clinic, {});
  await clinic.settle();
  const [[payment], [checkout]] = [await clinic.db.select().from(payments), gateway.books()];

  for (const old of [
    null,
    { ...checkout, status: 'open', declined: true, refunds: [] },
    { ...checkout, refunds: [] },
    { ...checkout, refunds: [{ ...checkout.refunds[0], status: 'pending' }] },
  ]) {
    await recordAnswer(clinic.server.context, payment, old);
    expect(await clinic.db.select().from(payments)).toEqual([{ ...payment, refund: 'succeeded' }]);
  }
});
