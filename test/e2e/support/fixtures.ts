import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { startClinic, type Clinic } from '../../support/clinic';
import { WEB_ROOT } from './webBuild';

export { expect };
export { expectAccessible } from './accessibility';

/** Chromium itself reports each refused or cut request. Those are what many tests are about. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;
/** Paper's dialogs and snackbar ask for native animation on every platform. */
const PAPER_NOISE = /^Animated: `useNativeDriver` is not supported/;

interface Fixtures {
  clinic: Clinic;
  /** Another person's phone: a page with storage of its own. */
  newPhone: (options?: BrowserContextOptions) => Promise<Page>;
  watchConsole: (page: Page) => Page;
}

/** Each test gets an empty clinic that serves the app, and fails if the app writes an error or a warning. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  clinic: async ({}, use, testInfo) => {
    const clinic = await startClinic({ live: true, settings: { webRoot: WEB_ROOT } });
    await use(clinic);
    if (testInfo.status !== 'passed') clinic.server.logs.forEach((line) => console.error(line));
    await clinic.close();
  },
  baseURL: ({ clinic }, use) => use(clinic.url),
  watchConsole: async ({ clinic }, use) => {
    const complaints = [];
    await use((page) =>
      page
        .on('pageerror', (error) => complaints.push(String(error.stack)))
        .on('console', (message) => {
          const isComplaint =
            ['error', 'warning'].includes(message.type()) &&
            ![NETWORK_NOISE, PAPER_NOISE].some((noise) => noise.test(message.text()));
          if (isComplaint && page.url().startsWith(clinic.url)) complaints.push(message.text());
        }),
    );
    expect(complaints).toEqual([]);
  },
  page: ({ page, watchConsole }, use) => use(watchConsole(page)),
  newPhone: async ({ browser, watchConsole }, use) => {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return watchConsole(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
