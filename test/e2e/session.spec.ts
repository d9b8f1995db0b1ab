import { MINUTE_MS } from '@hemstund/contract';
import { TEST_LOGINS } from '../../dev/testLogins';
import { sessions } from '../../server/src/db/schema/people';
import { startSession } from '../../server/src/sessions/sessions';
import { REASON } from '../support/clinic';
import { specialistOnDuty } from '../support/dropIn';
import { controlApi } from './support/apiNetwork';
import { shown } from './support/booking';
import { button } from './support/call';
import { expect, test } from './support/fixtures';
import { openAs, signInAs } from './support/signIn';

const heading = (page, name) => page.getByRole('heading', { name });
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const savedOnDevice = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

async function openWithVisit(clinic, page, endsAtMs?) {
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
  await openAs(page, { token: await startSession(clinic.db, patient.id, clinic.clock.now()) });
  await expect(heading(page, 'Hello, Alva')).toBeVisible();

  await openTab(page, 'Messages');
  await reported;
  await clinic.pass(31 * MINUTE_MS);
  await expect(page.getByText('signed out after 30 minutes of inactivity')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Sign in with e-ID')).toBeVisible();
});

test('drop-in duty keeps an untouched session alive past 30 minutes', async ({ clinic, page }) => {
  const specialist = await specialistOnDuty(clinic);
  const token = await startSession(clinic.db, specialist.id, clinic.clock.now());
  await page.clock.install();
  const dutyKnown = page.waitForResponse('**/drop-in/duty');
  const opened = page.waitForResponse('**/auth/activity');
  await openAs(page, { token }, '/', clinic.clock.in(30 * MINUTE_MS).getTime());
  await Promise.all([dutyKnown, opened]);

  for (const minutes of [20, 20]) {
    const reported = page.waitForResponse('**/auth/activity');
    await clinic.pass(minutes * MINUTE_MS);
    await page.clock.fastForward(minutes * MINUTE_MS);
    expect((await reported).status()).toBe(204);
  }
  await expect(heading(page, 'My day')).toBeVisible();
});

test('the app locks itself offline, and the next person sees nothing of the last', async ({
  clinic,
  page,
}) => {
  await clinic.patient({ personalNumber: TEST_LOGINS.secondPatient.personalNumber });
  await page.clock.install();
  const { api } = await openWithVisit(clinic, page, clinic.clock.in(30 * MINUTE_MS).getTime());
  await openTab(page, 'My visits');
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
  const { patient } = await openWithVisit(clinic, page);
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(page.getByText('You are signed out.')).toBeVisible();
  await expect.poll(() => savedOnDevice(page)).not.toContain(patient.id);
  await expect
    .poll(() => clinic.db.select().from(sessions))
    .not.toContainEqual(expect.objectContaining({ userId: patient.id }));
});

test('a cold start without the server shows the saved visits, then catches up', async ({ clinic, page }) => {
  const { patient, visit, api } = await openWithVisit(clinic, page);
  await page.goto(`/app/visit/${visit.id}`);
  await expect(page.getByText(REASON)).toBeVisible();
  expect(await savedOnDevice(page)).not.toContain(REASON);

  await api.cut();
  await page.goto('/');
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(shown(page, 'Last updated Mon 1 Feb at 09:0')).toBeVisible();
  await expect(shown(page, 'Ingrid Holm')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Book/ })).toBeDisabled();
  await expect(page.getByRole('button', { name: /^Drop-in/ })).toBeDisabled();
  await openTab(page, 'My visits');
  await page.getByRole('button', { name: 'Ingrid Holm' }).click();
  await expect(shown(page, '350 SEK, paid by card')).toBeVisible();
  await expect(button(page, 'Cancel visit')).toBeDisabled();

  await patient.call('POST /visits/:id/cancel', { params: { id: visit.id }, body: {} });
  await api.mend();
  await expect(shown(page, 'cancelled at your request')).toBeVisible();
  await expect(page.getByText("You're offline")).toHaveCount(0);
});

test('a slow server shows the saved visits and a spinner', async ({ clinic, page }) => {
  const { api } = await openWithVisit(clinic, page);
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
  const { visit } = await openWithVisit(clinic, page);
  await openTab(page, 'My visits');
  await page.getByRole('button', { name: 'Ingrid Holm' }).click();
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
