import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startStandIns } from '../../../dev/standIns';
import { systemClock } from '../clock';
import { createGatewayClient } from './gatewayClient';

const { clients, gateway, settings, url, close } = await startStandIns({ clock: systemClock });
const client = clients.gateway;

const newRequest = () => ({
  id: randomUUID(),
  amountOre: 35_000,
  language: 'sv',
  returnUrl: 'hemstund://back',
  callbackUrl: `${url}/nobody-listens`,
});

afterEach(() => gateway.setFaults({ api: 'up', refunds: 'succeeded' }));
afterAll(close);

test('follows a checkout through a decline, payment and refund', async () => {
  const request = newRequest();
  const opened = await client.open(request);
  expect(opened).toMatchObject({ status: 'open', amountOre: 35_000, currency: 'SEK', refunds: [] });

  await gateway.decline(opened.pageUrl);
  expect(await client.lookUp(request.id)).toMatchObject({ status: 'open', declined: true });

  await gateway.pay(opened.pageUrl);
  expect(await client.cancel(request.id)).toMatchObject({ status: 'paid', declined: false });

  await client.refund(request.id, 'first/try');
  const { refunds } = await client.refund(request.id, 'first/try');
  expect(refunds).toEqual([{ key: 'first/try', status: 'succeeded' }]);
});

test('opening again after a lost reply finds the same checkout', async () => {
  const request = newRequest();
  gateway.setFaults({ api: 'losesReplies' });
  await expect(client.open(request)).rejects.toThrow();
  const { reference } = gateway.find(request.id);

  gateway.setFaults({ api: 'up' });
  expect(await client.open(request)).toMatchObject({ reference });
});

test('gives up on a gateway that never answers', async () => {
  gateway.setFaults({ api: 'timesOut' });
  const impatient = createGatewayClient({ ...settings.gateway, timeoutMs: 50 });
  await expect(impatient.open(newRequest())).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('only the gateway itself can say that a checkout is unknown', async () => {
  expect(await client.lookUp(randomUUID())).toBeNull();
  expect(await client.cancel(randomUUID())).toBeNull();
  await expect(client.refund(randomUUID(), 'key')).rejects.toThrow('does not know');

  const misaddressed = createGatewayClient({ ...settings.gateway, url: `${url}/elsewhere` });
  await expect(misaddressed.lookUp(randomUUID())).rejects.toThrow('404');
});

test('a wrong key or an outage is an error, and opens nothing', async () => {
  const request = newRequest();
  await expect(createGatewayClient({ ...settings.gateway, apiKey: 'wrong' }).open(request)).rejects.toThrow(
    '401',
  );
  gateway.setFaults({ api: 'down' });
  await expect(client.open(request)).rejects.toThrow('503');
  expect(gateway.find(request.id)).toBeUndefined();
});

test.each([{ pageUrl: 'javascript:alert(1)' }, { status: 'authorised' }, { amountOre: '35000' }])(
  'refuses a reply with %o',
  async (nonsense) => {
    const request = newRequest();
    await client.open(request);
    Object.assign(gateway.find(request.id), nonsense);
    await expect(client.lookUp(request.id)).rejects.toThrow(Object.keys(nonsense)[0]);
  },
);
