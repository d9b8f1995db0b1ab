import { visitOf, waitingPatient } from '../support/dropIn';
import { hold } from '../support/visits';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, heading, radio } from './support/locators';
import { openAs } from './support/signIn';

test('a specialist publishes slots, removes one, and sees another being booked', async ({ clinic, page }) => {
  const [specialist, patient] = [await clinic.specialist(), await clinic.patient()];
  await openAs(page, specialist, '/app/availability');
  await radio(page, 'Tuesday 2 February').click();

  await page.getByLabel('From').fill('1330');
  await button(page, 'Add slots').click();
  await expect(page.getByText('1 slot added.')).toBeVisible();
  await page.getByLabel('From').fill('9');
  await page.getByLabel('Until').fill('10.00');
  await button(page, 'Add slots').click();
  await button(page, 'Remove 09:20').click();
  await expect(page.getByRole('listitem')).toHaveText([/09:00Free/, /09:40Free/, /13:30Free/]);

  const { slots } = await patient.call('GET /specialists/:id/slots', {
    params: specialist,
    query: { from: '2027-02-01' },
  });
  await clinic.pay(patient, await hold(patient, slots[1]));
  await expect(page.getByRole('listitem')).toHaveText([/09:00Free/, '09:40Booked', /13:30Free/]);
  await expectAccessible(page);
});

test('the last specialist on duty is warned before those waiting are refunded', async ({ clinic, page }) => {
  await openAs(page, await clinic.specialist(), '/app/availability');
  await button(page, 'Turn duty on').click();
  await expect(page.getByText('Drop-in duty is on')).toBeVisible();
  const patient = await waitingPatient(clinic);

  await button(page, 'Turn duty off').click();
  await expect(heading(page, 'Patients are still waiting')).toBeVisible();
  expect(await visitOf(patient)).toMatchObject({ status: 'scheduled' });
  await button(page, 'Turn off and refund').click();

  await expect(page.getByText('Drop-in duty is off')).toBeVisible();
  await expect.poll(() => visitOf(patient)).toMatchObject({ cancelCause: 'drop_in_closed', refund: 'done' });
});
