import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, test } from 'vitest';
import { freePort } from '../test/support/server';
import { chooseNetwork, isListening } from './network';
import { databaseUrlFor, ensureDatabase } from './postgres';

test('a database that cannot be used gets one sentence with an example', async () => {
  const asStranger = new URL(databaseUrlFor('postgres'));
  asStranger.searchParams.set('user', 'hemstund_stranger');

  for (const [url, problem] of [
    [`postgres://127.0.0.1:${await freePort()}/hemstund`, 'PostgreSQL does not answer at 127.0.0.1'],
    [asStranger.href, 'PostgreSQL refused the user "hemstund_stranger"'],
    ['localhost/hemstund', 'DATABASE_URL is not a PostgreSQL address'],
  ]) {
    await expect(ensureDatabase(url)).rejects.toThrow(
      new RegExp(`^${problem}.* DATABASE_URL=postgres://\\S+$`),
    );
  }
});

test('only --lan opens the clinic to the network', () => {
  expect(chooseNetwork([])).toEqual({ listenHost: '127.0.0.1', publicHost: '127.0.0.1' });
  expect(chooseNetwork(['--lan', '192.0.2.7'])).toEqual({ listenHost: '0.0.0.0', publicHost: '192.0.2.7' });
  expect(() => chooseNetwork(['--phone'])).toThrow('npm run dev -- --lan');
});

test('a taken port is noticed', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  expect(await isListening(port)).toBe(true);
  await once(server.close(), 'close');
  expect(await isListening(port)).toBe(false);
});
