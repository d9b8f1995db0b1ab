import { SIGN_IN_TIMEOUT_MS } from '@hemstund/contract';
import { TEST_LOGINS } from '../../dev/testLogins';
import { sessions, users } from '../../server/src/db/schema/people';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, heading, radio, tab } from './support/locators';
import { answerEid, saveFirstProfile, signInAs } from './support/signIn';

test('a new patient signs in, saves an e-mail and has no upcoming visits @acceptance-01', async ({
  clinic,
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('No referral needed')).toBeVisible();
  await expectAccessible(page);
  await signInAs(page, TEST_LOGINS.newPatient);

  const personalNumber = field(page, 'Personal ID number');
  await expect(personalNumber).toHaveValue('20020823-2397');
  await expect(personalNumber).not.toBeEditable();
  await saveFirstProfile(page, 'hugo@');
  await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await saveFirstProfile(page, ' Hugo@Example.com');
  await expect(page.getByText('No upcoming visits')).toBeVisible();
  expect(await clinic.db.select().from(users)).toMatchObject([
    { role: 'patient', email: 'hugo@example.com' },
  ]);
  expect(page.context().pages()).toHaveLength(1);

  // Back would lead to Welcome, which is not for someone who is signed in.
  await page.goBack();
  await tab(page, 'Profile').click();
  await expectAccessible(page);
  await radio(page, 'Svenska').click();
  await expect.poll(() => clinic.db.select().from(users)).toMatchObject([{ language: 'sv' }]);
  await page.reload();
  await expect(button(page, 'Logga ut')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'sv');
});

test('cancelled, failed and timed out each say so and leave a retry', async ({ clinic, page }) => {
  const { bankId } = clinic.standIns;
  await page.goto('/');
  await answerEid(page, 'Cancel');
  await expect(page.getByText('The sign-in was cancelled')).toBeVisible();
  await button(page, 'Sign in with e-ID').click();
  await expect(button(page, 'Open the e-ID app')).toBeEnabled();
  bankId.fail(bankId.waiting()[0].autoStartToken, 'aHintOfTomorrow');
  await expect(page.getByText('The sign-in failed')).toBeVisible();

  await button(page, 'Sign in with e-ID').dblclick({ delay: 50 });
  await expect(button(page, 'Open the e-ID app')).toBeEnabled();
  await page.bringToFront();
  await expectAccessible(page);
  expect(bankId.waiting()).toHaveLength(1);
  await clinic.pass(SIGN_IN_TIMEOUT_MS);
  await expect(page.getByText('timed out after 3 minutes')).toBeVisible();
  await expect(button(page, 'Sign in with e-ID')).toBeEnabled();
  expect(await clinic.db.select().from(sessions)).toEqual([]);
});

test("a mail's link opens its visit after a QR sign-in that meets a reload and a lost reply", async ({
  clinic,
  page,
}) => {
  const patient = await clinic.patient({ personalNumber: TEST_LOGINS.patient.personalNumber });
  await clinic.book(patient, await clinic.specialist());
  const mails = () => clinic.standIns.mailbox.received(patient.email);
  await expect.poll(mails).toHaveLength(1);
  const [link] = mails()[0].text.match(/\/app\/visit\/[\w-]+/);

  await page.goto(link);
  await button(page, 'Use e-ID on another device').click();
  const drawing = page.getByRole('img', { name: 'QR code' }).locator('path');
  await expect(drawing).not.toHaveAttribute('d', await drawing.getAttribute('d'));
  await expectAccessible(page);
  await page.reload();

  let completions = 0;
  await page.route('**/auth/eid/result', async (route) => {
    const response = await route.fetch();
    const lose = (await response.json()).status === 'complete' && completions++ === 0;
    await (lose ? route.abort() : route.fulfill({ response }));
  });
  const { qrData } = await (await page.waitForResponse('**/auth/eid/qr')).json();
  clinic.standIns.bankId.approve(qrData, TEST_LOGINS.patient);

  await expect(heading(page, 'Your visit')).toBeVisible();
  await expect(page).toHaveURL(link);
  await button(page, 'Back').click();
  await expect(heading(page, 'Hello, Elin')).toBeVisible();
});

test('terms, privacy and contact can be read before signing in, by keyboard', async ({ page }) => {
  await page.goto('/');
  for (const [link, text] of [
    ['Terms', 'Cancelling'],
    ['Privacy', 'Your rights'],
    ['Contact', 'Call us'],
  ]) {
    await button(page, link).press('Enter');
    await expect(page.getByText(text)).toBeVisible();
    await expectAccessible(page);
    await page.goBack();
  }
  await page.goto('/app/sign-in');
  await expect(button(page, 'Sign in with e-ID')).toBeVisible();
});

test('an address that is not secure says so before anyone signs in', async ({ page }) => {
  // Loopback counts as secure, so take away what a browser withholds elsewhere.
  await page.addInitScript('delete Crypto.prototype.randomUUID; delete Navigator.prototype.mediaDevices');
  await page.goto('/');
  await expect(page.getByText("This address isn't secure")).toBeVisible();
  await expect(button(page, 'Sign in with e-ID')).toBeHidden();
});
