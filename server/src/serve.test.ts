import { expect, vi } from 'vitest';
import { createClient } from '../../test/support/client';
import { test } from '../../test/support/clinicTest';
import { freePort } from '../../test/support/server';
import { attemptAt } from '../../test/support/signIn';
import { openDatabase } from './db/database';
import { serve } from './serve';

test('a stop turns new requests away, and lets the one under way finish', async ({ clinic }) => {
  const { context } = clinic.server;
  const address = { host: '127.0.0.1', port: await freePort() };
  const { stop } = await serve({ ...context, db: openDatabase(clinic.databaseUrl) }, address);
  const url = `http://${address.host}:${address.port}`;

  let stopped;
  const { start } = context.eid;
  vi.spyOn(context.eid, 'start').mockImplementation(async (request) => {
    stopped = stop();
    await vi.waitFor(() => expect(createClient(url).call('GET /ready')).rejects.toThrow(), 5000);
    return start(request);
  });

  expect(await attemptAt({ url }).start()).toMatchObject({ status: 'started' });
  await stopped;
});
