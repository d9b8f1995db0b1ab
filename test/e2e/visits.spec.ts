import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hemstund/contract';
import { REASON } from '../support/clinic';
import { bookFor } from '../support/visits';
import { openPaymentPage, standing } from './support/booking';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, radio, shown } from './support/locators';
import { openAs } from './support/signIn';

async function openWithVisit(clinic, page, startsInMs, path?) {
  const patient = await clinic.patient();
  const visit = await clinic.book(patient, await clinic.specialist(), clinic.clock.in(startsInMs));
  await openAs(page, patient, path);
  return visit;
}

test('cancelling 48 hours ahead refunds the charge @acceptance-04', async ({ page, clinic }) => {
  await openWithVisit(clinic, page, 48 * HOUR_MS, '/app/visits');
  await expect(button(page, /^Ingrid Holm.*Booked/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Ingrid Holm/).click();
  await expect(shown(page, REASON)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Cancel visit').click();
  await expect(page.getByRole('dialog')).toContainText('350 SEK goes back to the card');
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, '350 SEK refunded')).toBeVisible();
  expect(await standing(clinic)).toEqual({ visits: ['cancelled'], slots: ['free'], keptSek: 0 });

  await button(page, 'Back').click();
  await expect(shown(page, 'No upcoming visits')).toBeVisible();
  await radio(page, 'Past').click();
  await expect(button(page, /^Ingrid Holm.*Cancelled/)).toBeVisible();
});

test('cancelling 12 hours ahead warns of the fee and keeps it @acceptance-05', async ({ page, clinic }) => {
  await openWithVisit(clinic, page, 12 * HOUR_MS);
  await button(page, /^Ingrid Holm/).click();
  await button(page, 'Cancel visit').click();
  await expect(page.getByRole('dialog')).toContainText('the fee of 350 SEK will still apply');
  await expectAccessible(page);

  await button(page, 'Cancel and accept the fee').click();
  await expect(shown(page, 'Late cancellation fee')).toBeVisible();
  await clinic.settle();
  expect(await standing(clinic)).toEqual({ visits: ['late_cancelled'], slots: ['free'], keptSek: 350 });
});

test('Go to meeting opens 10 minutes before the start @acceptance-06', async ({ page, clinic }) => {
  const visit = await openWithVisit(clinic, page, 20 * MINUTE_MS);
  await expect(page.getByRole('timer', { name: 'Starts in 20 min' })).toBeVisible();
  await expect(button(page, 'Go to meeting')).toBeDisabled();
  await expectAccessible(page);

  // The app hears of the moved clock with its next reply, and counts the last seconds by itself.
  const opensInMs = Date.parse(visit.scheduledAt) - 10 * MINUTE_MS - clinic.clock.now().getTime();
  await clinic.pass(opensInMs - 2 * SECOND_MS);
  await page.reload();
  await expect(button(page, 'Go to meeting')).toBeEnabled();
  await expect(page.getByRole('timer', { name: 'Starts in 10 min' })).toBeVisible();
});

test('a visit that staff booked is paid with Pay now', async ({ page, clinic }) => {
  const patient = await clinic.patient();
  const coordinator = await clinic.coordinator();
  const slot = await clinic.slot(await clinic.specialist());
  const visit = await bookFor(coordinator, patient, slot, { kind: 'follow_up' });

  await openAs(page, patient, `/app/visit/${visit.id}`);
  await expect(shown(page, '350 SEK, not yet paid')).toBeVisible();
  await button(await openPaymentPage(page, 'Pay now'), 'Pay 350 SEK').click();
  await expect(shown(page, '350 SEK, paid by card')).toBeVisible();
  expect(await standing(clinic)).toEqual({ visits: ['scheduled'], slots: ['booked'], keptSek: 350 });
});
