import type { Page } from '@playwright/test';
import { button, field } from './locators';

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

/** From Welcome: starts a sign-in on this device, and presses a button in the stand-in for the e-ID app. */
export async function answerEid(page: Page, answer: string) {
  const opening = page.context().waitForEvent('page');
  await button(page, 'Sign in with e-ID').click();
  const eidApp = await opening;
  await button(eidApp, new RegExp(`^${answer}`)).click({ noWaitAfter: true });
}

/** Signs in through the screens as one of the test logins. */
export const signInAs = (page: Page, { givenName, surname }) => answerEid(page, `${givenName} ${surname}`);

export async function saveFirstProfile(page: Page, email: string) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Save and continue').click();
}
