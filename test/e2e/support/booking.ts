import type { Page } from '@playwright/test';
import { slots, visits } from '../../../server/src/db/schema/visits';
import { REASON } from '../../support/clinic';
import { keptOre } from '../../support/visits';
import { button, field } from './locators';
import { openAs } from './signIn';

export const reasonField = (page: Page) => field(page, 'Reason for the visit');

/** Taps a button that leads to the payment page, and answers with that page. */
export async function openPaymentPage(page: Page, name = 'Confirm and pay 350 SEK') {
  const [paymentPage] = await Promise.all([page.waitForEvent('popup'), button(page, name).click()]);
  return paymentPage;
}

/** A patient on the last booking step, with the clinic's one slot chosen and a reason typed. */
export async function reachLastStep(clinic, page: Page) {
  const patient = await clinic.patient();
  const specialist = await clinic.specialist();
  const slot = await clinic.slot(specialist, '2027-02-04T09:00:00Z');
  await openAs(page, patient, '/app/book');
  await button(page, /^First available/).click();
  await reasonField(page).fill(REASON);
  return { patient, specialist, slot };
}

/** How every visit and slot of the clinic stands, and what the gateway has kept in all. */
export async function standing(clinic) {
  const statuses = async (table) => (await clinic.db.select().from(table)).map((row) => row.status).sort();
  const keptSek = keptOre(clinic).reduce((sum, ore) => sum + ore, 0) / 100;
  return { visits: await statuses(visits), slots: await statuses(slots), keptSek };
}
