import { emailLog } from '../../server/src/db/schema/mail';
import { REASON } from '../support/clinic';
import { hold } from '../support/visits';
import { openPaymentPage, reachLastStep, reasonField, standing } from './support/booking';
import { expect, expectAccessible, test } from './support/fixtures';
import { pressByKeyboard, tabTo, typeByKeyboard } from './support/keyboard';
import { button, radio, shown } from './support/locators';
import { openAs } from './support/signIn';

test('a patient chooses specialist and time, and pays after five taps @acceptance-02', async ({
  page,
  clinic,
}) => {
  await clinic.slot(await clinic.specialist(), '2027-02-04T09:00:00Z');
  await openAs(page, await clinic.patient());

  for (const tap of ['Book a visit', /^Dermatology/, /^Ingrid Holm.*14 years.*Thu 4 Feb at 10:00/, '10:00']) {
    await expect(button(page, tap)).toBeVisible();
    await expectAccessible(page);
    await button(page, tap).click();
  }
  await expect(shown(page, 'Free cancellation until Wed 3 Feb at 10:00')).toBeVisible();
  await expect(shown(page, 'exemption card (frikort) is not accepted')).toBeVisible();
  await expect(reasonField(page)).toBeFocused();
  await page.keyboard.insertText(REASON);
  await expectAccessible(page);
  const paymentPage = await openPaymentPage(page);
  await button(paymentPage, 'Pay 350 SEK').click();

  await expect(shown(page, 'Your visit is booked')).toBeVisible();
  await expect(shown(page, '350 SEK, paid by card')).toBeVisible();
  await expect.poll(() => paymentPage.isClosed()).toBe(true);
  await expectAccessible(page);
  expect(await standing(clinic)).toEqual({ visits: ['scheduled'], slots: ['booked'], keptSek: 350 });
  await expect
    .poll(() => clinic.db.select().from(emailLog))
    .toMatchObject([{ type: 'confirmation', status: 'sent' }]);

  // The steps are gone from the history, so going back cannot book again.
  await page.goBack();
  await expect(page.getByRole('timer', { name: 'Starts in 3 days' })).toBeVisible();
});

test('First available reaches the payment page in three presses, by keyboard and from abroad', async ({
  newPhone,
  clinic,
}) => {
  const page = await newPhone({ timezoneId: 'America/New_York' });
  await clinic.slot(await clinic.specialist(), '2027-02-04T09:00:00Z');
  await clinic.slot(await clinic.specialist({ givenName: 'Omar' }), '2027-02-01T14:00:00Z');
  await openAs(page, await clinic.patient());

  await pressByKeyboard(button(page, 'Book a visit'));
  await pressByKeyboard(button(page, 'First available, Dermatology: Today at 15:00 (09:00 your time)'));
  await expect(shown(page, 'Omar Holm')).toBeVisible();
  await expect(shown(page, 'No free cancellation')).toBeVisible();
  await typeByKeyboard(reasonField(page), REASON);
  await tabTo(button(page, 'Confirm and pay 350 SEK'));
  const [paymentPage] = await Promise.all([page.waitForEvent('popup'), page.keyboard.press('Space')]);
  await expect(button(paymentPage, 'Pay 350 SEK')).toBeVisible();
});

test('choices outlast going back, a reload and a time that was just taken', async ({ page, clinic }) => {
  const specialist = await clinic.specialist();
  await clinic.slot(specialist, '2027-02-04T09:00:00Z');
  const wanted = await clinic.slot(specialist, '2027-02-05T10:00:00Z');
  await openAs(page, await clinic.patient(), '/app/book/time');

  await button(page, /^Dermatology/).click();
  await button(page, /^Ingrid Holm/).click();
  await radio(page, 'Friday 5 February').press('Space');
  await button(page, '11:00').click();
  await expect(reasonField(page)).toBeVisible();
  await page.reload();
  await reasonField(page).fill(REASON);
  await page.goBack();
  await page.getByRole('button', { name: '11:00', pressed: true }).click();
  await expect(reasonField(page)).toHaveValue(REASON);

  // The rival books while our request is on its way.
  const rival = await clinic.patient();
  await page.route('/visits', async (route) => {
    await hold(rival, wanted);
    await route.continue();
  });
  await button(page, 'Confirm and pay 350 SEK').click();
  await expect(shown(page, 'what you wrote is kept')).toBeVisible();
  expect(await standing(clinic)).toEqual({
    visits: ['pending_payment'],
    slots: ['free', 'held'],
    keptSek: 0,
  });

  await button(page, /^Thursday 4 February at 10:00/).click();
  await expect(reasonField(page)).toHaveValue(REASON);
  await expect(shown(page, 'Thursday 4 February at 10:00')).toBeVisible();
});

test('an agreement code bills the partner, with no card step @acceptance-12', async ({ page, clinic }) => {
  await clinic.agreement();
  await reachLastStep(clinic, page);
  await radio(page, 'Agreement').click();

  await page.getByLabel('Agreement code').fill('wrong');
  await button(page, 'Confirm').click();
  await expect(shown(page, "That agreement code isn't valid")).toBeVisible();
  await page.getByLabel('Agreement code').fill('guess');
  await expect(shown(page, "That agreement code isn't valid")).toBeHidden();
  await button(page, 'Check the code').click();
  await expect(shown(page, "That agreement code isn't valid")).toBeVisible();
  await expect(button(page, 'Pay by card instead')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Agreement code').fill(' norrsken27 ');
  await button(page, 'Check the code').click();
  await expect(shown(page, 'Norrsken Försäkring pays for this visit')).toBeVisible();
  await button(page, 'Confirm').click();

  await expect(shown(page, 'Billed to Norrsken Försäkring')).toBeVisible();
  expect(await standing(clinic)).toMatchObject({ visits: ['scheduled'], slots: ['booked'] });
  expect(clinic.standIns.gateway.books()).toEqual([]);
  expect(page.context().pages()).toHaveLength(1);
});
