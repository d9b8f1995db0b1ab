import { routes } from '@hemstund/contract/schemas';
import { expect } from 'vitest';
import { test } from '../../test/support/clinicTest';
import { createTestDatabase } from '../../test/support/database';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';

async function postRaw(clinic, body, contentType = 'application/json') {
  const { token } = await clinic.patient();
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const response = await fetch(`${clinic.url}/auth/activity`, { method: 'POST', headers, body });
  return { status: response.status, ...(await response.json()) };
}

test('every kind of bad request gets the one error shape', async ({ clinic }) => {
  const invalid = { status: 400, code: 'invalid_input' };
  expect(await postRaw(clinic, '{"idleMs":')).toMatchObject(invalid);
  expect(await postRaw(clinic, '<idle/>', 'application/xml')).toMatchObject(invalid);
  expect(await postRaw(clinic, '['.repeat(50_000) + ']'.repeat(50_000))).toMatchObject(invalid);
  expect(await postRaw(clinic, `"${'x'.repeat(128 * 1024)}"`)).toMatchObject({
    status: 413,
    code: 'too_large',
  });

  const { fields } = await postRaw(clinic, '{"idleMs":-1}');
  expect(Object.keys(fields)).toEqual(['idleMs', 'attending']);

  expect(await (await fetch(`${clinic.url}/nowhere`)).json()).toMatchObject({ code: 'not_found' });
  expect(await (await fetch(`${clinic.url}/visits/%zz`)).json()).toMatchObject({ code: 'invalid_input' });
});

test("replies carry the server's time, are never cached, and are open to listed origins only", async ({
  clinic,
}) => {
  const headersFor = async (origin) =>
    (await clinic.nobody.send('GET /clinic', { headers: { origin } })).headers;

  expect(Object.fromEntries(await headersFor(clinic.url))).toMatchObject({
    'x-server-time': String(clinic.clock.now().getTime()),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("script-src 'self'"),
    'access-control-allow-origin': clinic.url,
  });
  expect((await headersFor('https://elsewhere.example')).has('access-control-allow-origin')).toBe(false);
});

test('one person past the rate limit does not stop a colleague at the same address', async ({ clinic }) => {
  const [eager, colleague] = [await clinic.coordinator(), await clinic.coordinator()];
  for (let batch = 0; batch < 60; batch++) {
    await Promise.all(Array.from({ length: 20 }, () => eager.call('GET /clinic')));
  }

  expect(await eager.refusal('GET /clinic')).toBe('too_many_requests');
  expect((await colleague.send('GET /clinic')).status).toBe(200);
});

test('the OpenAPI description has every route of the contract, with its shapes', async ({ clinic }) => {
  const { paths } = await clinic.nobody.call('GET /openapi.json');
  const summariesOf = (operations) => operations.map(({ summary }) => summary).sort();
  expect(summariesOf(Object.values(paths).flatMap(Object.values))).toEqual(
    summariesOf(Object.values(routes)),
  );

  const visit = paths['/visits/{id}'].get.responses[200].content['application/json'].schema;
  expect(visit.properties.createdAt).toMatchObject({ type: 'string', format: 'date-time' });
});

test('servers that start together migrate an empty database once', async ({ onTestFinished }) => {
  const database = await createTestDatabase();
  const pools = [1, 2, 3].map(() => openDatabase(database.url));
  onTestFinished(() => Promise.all(pools.map((db) => db.$client.end())).then(database.drop));

  await Promise.all(pools.map(migrateDatabase));

  const { rows } = await pools[0].$client.query(
    'select count(*)::int from drizzle.__drizzle_migrations group by hash',
  );
  expect(new Set(rows.map(({ count }) => count))).toEqual(new Set([1]));
});
