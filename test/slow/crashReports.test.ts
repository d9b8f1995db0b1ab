import { once } from 'node:events';
import { createServer } from 'node:http';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { LAUNCH_OPTIONS, PHONE } from '../e2e/support/browser';
import { openAs } from '../e2e/support/signIn';
import { buildWebApp } from '../e2e/support/webBuild';
import { REASON, startClinic } from '../support/clinic';
import { startThread } from '../support/threads';

/** Chromium is told to lead this name to the test's own server, so the build is the same whatever its port. */
const SENTRY_HOST = 'sentry.localhost';
const WEB_ROOT = resolve('.expo/web-with-crash-reports');
const MESSAGE = 'The eczema has spread.';

async function catchReports() {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
  });
  return { requests, port: server.address().port };
}

async function openPhone(baseURL, sentryPort) {
  const args = [...LAUNCH_OPTIONS.args, `--host-resolver-rules=MAP ${SENTRY_HOST} 127.0.0.1:${sentryPort}`];
  const browser = await chromium.launch({ ...LAUNCH_OPTIONS, args });
  onTestFinished(() => browser.close());
  return browser.newPage({ ...PHONE, baseURL });
}

test('a crash is reported with its place in the code, and with no reason, message or personal number', async () => {
  await buildWebApp(WEB_ROOT, { EXPO_PUBLIC_SENTRY_DSN: `http://key@${SENTRY_HOST}/1` });
  const clinic = await startClinic({
    settings: { webRoot: WEB_ROOT, crashReportOrigin: `http://${SENTRY_HOST}` },
  });
  onTestFinished(clinic.close);
  const { requests, port } = await catchReports();
  const page = await openPhone(clinic.url, port);
  const exceptions = () => requests.flatMap(({ body }) => JSON.parse(body.split('\n')[2]).exception.values);
  const caughtBy = () =>
    exceptions()
      .map(({ mechanism }) => mechanism.type)
      .join();

  const patient = await clinic.patient();
  const visit = await clinic.book(patient, await clinic.specialist());
  await startThread(patient, { body: MESSAGE });
  const secrets = `${REASON}\n    at ${MESSAGE} (eczema.jpg:1:2)\n${patient.personalNumber}@example.com/a.js:1`;

  await openAs(page, patient, `/app/visit/${visit.id}`);
  await page.getByText(REASON).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Messages' }).click();

  // React refuses to draw an object, with an error that quotes its keys.
  await page.route('**/threads/*/messages', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.items[0].body = { [secrets]: true };
    await route.fulfill({ response, json });
  });
  await page.getByRole('button', { name: 'Rash on my arm' }).click();
  await expect.poll(caughtBy, { timeout: 30_000 }).toContain('generic');

  await page.evaluate((words) => {
    console.warn(words);
    void Promise.reject({ [words]: words });
    reportError(new RangeError(words, { cause: new Error(words) }));
  }, secrets);
  await expect.poll(caughtBy, { timeout: 30_000 }).toContain('onunhandledrejection');
  await expect.poll(caughtBy, { timeout: 30_000 }).toContain('onerror');

  expect(exceptions()[0].stacktrace.frames[0]).toMatchObject({
    filename: expect.stringMatching(/\.js$/),
    colno: expect.any(Number),
  });
  expect(JSON.stringify(requests)).not.toMatch(
    new RegExp(`itchy|eczema|my arm|Alva|${patient.personalNumber}|${patient.token}|${visit.id}`, 'i'),
  );
});
