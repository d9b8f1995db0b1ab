import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { constants, cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { addClinicDays, clinicDayOf } from '@hemstund/contract';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startStandIns } from '../../dev/standIns';
import { TEST_LOGINS } from '../../dev/testLogins';
import { systemClock } from '../../server/src/clock';
import { createClient } from '../support/client';
import { REASON } from '../support/clinic';
import { createTestDatabase } from '../support/database';
import { productionSettings } from '../support/production';
import { freePort } from '../support/server';
import { attemptAt } from '../support/signIn';
import { hold, reread } from '../support/visits';

const LEFT_OUT = ['dev', 'test', 'dist', 'test-results', '.env', '.expo', '.git'];
const PATIENTLY = { timeout: 120_000, interval: 200 };

const folder = await mkdtemp(join(tmpdir(), 'hemstund-production-'));
/** The developer's own DATABASE_URL would win over the one in .env. */
const shell = { ...process.env, NODE_ENV: undefined, DATABASE_URL: undefined };
const npm = (...args) => promisify(execFile)('npm', args, { cwd: folder, env: shell });

beforeAll(async () => {
  const filter = (path) => !LEFT_OUT.includes(relative('.', path));
  await cp('.', folder, {
    recursive: true,
    verbatimSymlinks: true,
    mode: constants.COPYFILE_FICLONE,
    filter,
  });
  await npm('run', 'build');
});
afterAll(() => rm(folder, { recursive: true }));

async function startServer(port, onTestFinished) {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn('npm', ['start', '--silent'], {
    cwd: folder,
    env: { ...shell, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const server = {
    url,
    log: '',
    stop() {
      child.kill();
      return closed;
    },
  };
  child.stdout.on('data', (text) => (server.log += text));
  onTestFinished(server.stop);
  await vi.waitFor(() => createClient(url).call('GET /ready'), PATIENTLY);
  return server;
}

async function signIn({ url }, bankId, person) {
  const attempt = attemptAt({ url });
  bankId.approve((await attempt.start()).launchUrl, person);
  return createClient(url, (await attempt.result()).token);
}

async function expectWebApp({ url }) {
  const page = await fetch(`${url}/app/visit/${randomUUID()}`);
  expect(page.headers.get('cache-control')).toBe('no-cache');
  const [, path] = /<script src="([^"]+)"/.exec(await page.text());
  const script = await fetch(url + path, { method: 'HEAD', headers: { 'accept-encoding': 'br' } });
  expect(script.headers.get('content-encoding')).toBe('br');
  expect(script.headers.get('cache-control')).toContain('immutable');
}

test('without settings it does not start, and names them', async () => {
  await expect(npm('start')).rejects.toThrow(/PUBLIC_URL is missing.*TURN_URLS is missing/s);
});

test('on an empty database, an operator adds a specialist and a patient books and pays', async ({
  onTestFinished,
}) => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const standIns = await startStandIns({ clock: systemClock });
  onTestFinished(standIns.close);
  const ports = [await freePort(), await freePort()];
  const { env, close } = await productionSettings({
    standIns,
    databaseUrl: database.url,
    port: ports[0],
    folder,
  });
  onTestFinished(close);
  await writeFile(
    join(folder, '.env'),
    Object.entries(env).map(([name, value]) => `${name}="${value}"\n`),
  );

  const [first, second] = await Promise.all(ports.map((port) => startServer(port, onTestFinished)));
  await expectWebApp(first);

  const who = `--personal-number ${TEST_LOGINS.specialist.personalNumber} --given-name Karin --surname Ekwall`;
  await npm(
    ...`run admin -- specialist add ${who} --specialty dermatology --certificate S-1 --years 18`.split(' '),
  );
  const specialist = await signIn(second, standIns.bankId, TEST_LOGINS.specialist);
  await specialist.call('POST /availability', {
    body: { day: addClinicDays(clinicDayOf(new Date()), 3), from: '10:00' },
  });

  const patient = await signIn(first, standIns.bankId, TEST_LOGINS.patient);
  await patient.call('PUT /me/profile', { body: { email: 'elin@example.com' } });
  const [{ firstFree }, ...otherSpecialties] = await patient.call('GET /specialties');
  expect(otherSpecialties).toEqual([]);
  const { id } = await hold(patient, firstFree);
  const checkout = await patient.call('POST /visits/:id/checkout', {
    params: { id },
    body: { returnUrl: first.url },
  });
  await standIns.gateway.pay(checkout.pageUrl);

  await expect
    .poll(() => reread(patient, { id }), PATIENTLY)
    .toMatchObject({ status: 'scheduled', charge: { status: 'paid', amountSek: 350 } });
  await expect.poll(() => standIns.mailbox.received('elin@example.com'), PATIENTLY).toHaveLength(1);

  const socket = await patient.socket();
  expect(await first.stop()).toEqual([0, null]);
  await socket.closed;
  expect(
    first.log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).msg),
  ).toContain('stopping');
  expect(first.log + second.log).not.toMatch(new RegExp(`${TEST_LOGINS.patient.personalNumber}|${REASON}`));
  expect(await patient.via(second).call('GET /me')).toMatchObject({ givenName: 'Elin' });
});
