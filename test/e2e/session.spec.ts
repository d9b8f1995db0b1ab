import { MINUTE_MS } from '@hemstund/contract';
import { TEST_LOGINS } from '../../dev/testLogins';
import { sessions } from '../../server/src/db/schema/people';
import { REASON } from '../support/clinic';
import { specialistOnDuty } from '../support/dropIn';
import { cancel } from '../support/visits';
import { controlApi } from './support/apiNetwork';
import { expect, test } from './support/fixtures';
import { button, heading, shown, tab } from './support/locators';
import { openAs, signInAs } from './support/signIn';

const savedOnDevice = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

async function openWithSavedVisit(clinic, page, endsAtMs?) {
  const patient = await clinic.patient();
  const visit = await clinic.book(patient, await clinic.specialist());
  const api = await controlApi(page);
  await openAs(page, patient, '/', endsAtMs);
  await expect.poll(() => savedOnDevice(page)).toContain(visit.id);
  return { patient, visit, api };
}

test('the server ends an idle session, and Back does not reopen it', async ({ clinic, page }) => {
  const patient = await clinic.patient();
  const reported = page.waitForResponse('**/auth/activity');
  await openAs(page, await clinic.newSession(patient));
  await expect(heading(page, 'Hello, Alva')).toBeVisible();

  await tab(page, 'Messages').click();
  await reported;
  await clinic.pass(31 * MINUTE_MS);
  await expect(page.getByText('signed out after 30 minutes of inactivity')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Sign in with e-ID')).toBeVisible();
});

test('drop-in duty keeps an untouched session alive past 30 minutes', async ({ clinic, page }) => {
  const specialist = await specialistOnDuty(clinic);
  const session = await clinic.newSession(specialist);
  await page.clock.install();
  const dutyKnown = page.waitForResponse('**/drop-in/duty');
  const opened = page.waitForResponse('**/auth/activity');
  await openAs(page, session, '/', clinic.clock.in(30 * MINUTE_MS).getTime());
  await Promise.all([dutyKnown, opened]);

  for (const minutes of [20, 20]) {
    const reported = page.waitForResponse('**/auth/activity');
    await clinic.pass(minutes * MINUTE_MS);
    await page.clock.fastForward(minutes * MINUTE_MS);
    expect((await reported).status()).toBe(204);
  }
  await expect(heading(page, 'My day')).toBeVisible();
});

test('duty keeps the session alive on a screen that does not show it', async ({ clinic, page }) => {
  await page.clock.install();
  const dutyIsKnown = page.waitForResponse('**/drop-in/duty');
  await openAs(page, await specialistOnDuty(clinic), '/app/privacy');
  await dutyIsKnown;

  const attends = page.waitForResponse(
    (reply) => reply.url().endsWith('/auth/activity') && reply.request().postDataJSON().attending,
  );
  await clinic.pass(2 * MINUTE_MS);
  await page.clock.fastForward(2 * MINUTE_MS);

  expect((await attends).ok()).toBe(true);
});

test('the app locks itself offline, and the next person sees nothing of the last', async ({
  clinic,
  page,
}) => {
  await clinic.patient({ personalNumber: TEST_LOGINS.secondPatient.personalNumber });
  await page.clock.install();
  const { api } = await openWithSavedVisit(clinic, page, clinic.clock.in(30 * MINUTE_MS).getTime());
  await tab(page, 'My visits').click();
  await api.cut();
  await page.clock.fastForward(32 * MINUTE_MS);
  await expect(page.getByText('signed out after 30 minutes of inactivity')).toBeVisible();

  await api.mend();
  // With their own list out of reach, anything shown could only come from the device.
  await page.route('**/visits?*', (route) => route.abort());
  await signInAs(page, TEST_LOGINS.secondPatient);
  await expect(heading(page, 'Hello, Bengt')).toBeVisible();
  await expect(page.getByText(/Ingrid Holm|Alva/)).toHaveCount(0);
});

test('signing out ends the session and wipes the device', async ({ clinic, page }) => {
  const { patient } = await openWithSavedVisit(clinic, page);
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('You are signed out.')).toBeVisible();
  await expect.poll(() => savedOnDevice(page)).not.toContain(patient.id);
  await expect
    .poll(() => clinic.db.select().from(sessions))
    .not.toContainEqual(expect.objectContaining({ userId: patient.id }));
});

test('a cold start without the server shows the saved visits, then catches up', async ({ clinic, page }) => {
  const { patient, visit, api } = await openWithSavedVisit(clinic, page);
  await page.goto(`/app/visit/${visit.id}`);
  await expect(page.getByText(REASON)).toBeVisible();
  expect(await savedOnDevice(page)).not.toContain(REASON);

  await api.cut();
  await page.goto('/');
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(shown(page, 'Last updated Mon 1 Feb at 09:0')).toBeVisible();
  await expect(shown(page, 'Ingrid Holm')).toBeVisible();
  await expect(button(page, /^Book/)).toBeDisabled();
  await expect(button(page, /^Drop-in/)).toBeDisabled();
  await tab(page, 'My visits').click();
  await button(page, /^Ingrid Holm/).click();
  await expect(shown(page, '350 SEK, paid by card')).toBeVisible();
  await expect(button(page, 'Cancel visit')).toBeDisabled();

  await cancel(patient, visit);
  await api.mend();
  await expect(shown(page, 'cancelled at your request')).toBeVisible();
  await expect(page.getByText("You're offline")).toHaveCount(0);
});

test('a slow server shows the saved visits and a spinner', async ({ clinic, page }) => {
  const { api } = await openWithSavedVisit(clinic, page);
  const spinner = page.getByRole('progressbar', { name: 'Updating' });
  api.slow();
  await page.reload();
  await expect(shown(page, 'Ingrid Holm')).toBeVisible();
  await expect(spinner).toBeVisible();
  await api.mend();
  await expect(spinner).toBeHidden();
});

test('back, forward and reload keep the place, and a foreign address leads home', async ({
  clinic,
  page,
}) => {
  const { visit } = await openWithSavedVisit(clinic, page);
  await tab(page, 'My visits').click();
  await button(page, /^Ingrid Holm/).click();
  await expect(page).toHaveURL(`/app/visit/${visit.id}`);
  await page.reload();
  await expect(heading(page, 'Your visit')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'My visits')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Hello, Alva')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'My visits')).toBeVisible();

  for (const address of ['/app/nowhere', '/app/dashboard', `/app/close/${visit.id}`]) {
    await page.goto(address);
    await expect(heading(page, 'Hello, Alva')).toBeVisible();
  }
});
