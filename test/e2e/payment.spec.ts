import { MINUTE_MS } from '@hemstund/contract';
import { REASON } from '../support/clinic';
import { placeOf, specialistOnDuty } from '../support/dropIn';
import { listVisits } from '../support/visits';
import { openPaymentPage, reachLastStep, reasonField, standing } from './support/booking';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, radio, shown } from './support/locators';
import { openAs } from './support/signIn';

const PAID_ONCE = { visits: ['scheduled'], slots: ['booked'], keptSek: 350 };

test('ten minutes without paying free the slot, as does giving it up @acceptance-03', async ({
  page,
  clinic,
}) => {
  await reachLastStep(clinic, page);
  await (await openPaymentPage(page)).close();
  await expect(page.getByRole('timer', { name: /^9:\d\d left to pay/ })).toBeVisible();

  await clinic.pass(10 * MINUTE_MS);
  await expect(shown(page, "The payment wasn't made within 10 minutes")).toBeVisible();
  expect(await standing(clinic)).toEqual({ visits: ['cancelled'], slots: ['free'], keptSek: 0 });

  await button(page, 'Book again').click();
  await expect(reasonField(page)).toHaveValue(REASON);
  await (await openPaymentPage(page)).close();
  await button(page, 'Cancel this booking').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'cancelled before it was paid')).toBeVisible();
  expect(await standing(clinic)).toEqual({ visits: ['cancelled', 'cancelled'], slots: ['free'], keptSek: 0 });
});

test('a declined card is followed by a good one', async ({ page, clinic }) => {
  await reachLastStep(clinic, page);
  await button(await openPaymentPage(page), 'Decline the card').click();
  await expect(page.getByRole('alert')).toContainText('The card was declined');
  await expectAccessible(page);

  await button(await openPaymentPage(page, 'Try another card'), 'Pay 350 SEK').click();
  await expect(shown(page, 'Your visit is booked')).toBeVisible();
  expect(await standing(clinic)).toEqual(PAID_ONCE);
});

test('after a restart Home offers Finish payment, which needs no callback', async ({ page, clinic }) => {
  clinic.standIns.gateway.setFaults({ callbacks: 0 });
  await reachLastStep(clinic, page);
  await (await openPaymentPage(page)).close();

  await page.goto('/');
  await button(page, 'Finish payment').click();
  await button(await openPaymentPage(page, 'Open the payment page'), 'Pay 350 SEK').click();
  await expect(shown(page, 'Your visit is booked')).toBeVisible();
  expect(await standing(clinic)).toEqual(PAID_ONCE);
});

test('a connection lost while booking, and again while paying, costs once', async ({
  page,
  context,
  clinic,
}) => {
  await reachLastStep(clinic, page);

  // The server takes the booking, but its reply never arrives.
  const loseReply = async (route) => {
    await route.fetch();
    await context.setOffline(true);
    await route.abort();
  };
  await page.route('/visits', loseReply, { times: 1 });
  await button(page, 'Confirm and pay 350 SEK').click();
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await expect(reasonField(page)).toHaveValue(REASON);

  await context.setOffline(false);
  const paymentPage = await openPaymentPage(page);
  await expect(button(paymentPage, 'Pay 350 SEK')).toBeVisible();
  await context.setOffline(true);
  await expect(button(page, 'Open the payment page')).toBeDisabled();
  await clinic.standIns.gateway.pay(paymentPage.url());

  await context.setOffline(false);
  await expect(shown(page, 'Your visit is booked')).toBeVisible();
  expect(await standing(clinic)).toEqual(PAID_ONCE);
});

test('drop-in opens with a specialist on duty, and paying leads to the queue', async ({ page, clinic }) => {
  const patient = await clinic.patient();
  await openAs(page, patient);
  await button(page, /^Drop-in.*Closed/).click();
  await expect(shown(page, 'Drop-in is closed')).toBeVisible();

  await specialistOnDuty(clinic);
  await expect(radio(page, 'Dermatology About 15 min wait')).toBeChecked();
  await reasonField(page).fill(REASON);
  await expectAccessible(page);
  await button(await openPaymentPage(page), 'Pay 350 SEK').click();

  await expect(page).toHaveURL(/\/app\/meeting\//);
  const [visit] = await listVisits(patient, 'upcoming');
  expect(await placeOf({ ...patient, visit })).toEqual({ position: 1, waitMinutes: 15 });
});
