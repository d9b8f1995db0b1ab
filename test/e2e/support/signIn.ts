import type { Page } from '@playwright/test';

/**
 * Opens the app already signed in as one of the clinic's people. Like their session on the server,
 * the app's outlasts any time that a test lets pass, unless `endsAtMs` says otherwise.
 */
export async function openAs(page: Page, person, path = '/', endsAtMs = Number.MAX_SAFE_INTEGER) {
  const headers = { authorization: `Bearer ${person.token}` };
  const user = await (await page.request.get('/me', { headers })).json();
  const saved = JSON.stringify({ state: { token: person.token, user, endsAtMs }, version: 0 });

  // Any page on the app's origin gives access to the tab's storage.
  await page.goto('/health');
  await page.evaluate((session) => sessionStorage.setItem('session', session), saved);
  await page.goto(path);
}
