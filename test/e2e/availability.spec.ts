import { MINUTE_MS } from '@hemstund/contract';
import { REASON } from '../support/clinic';
import { specialistOnDuty, visitOf, waitingPatient } from '../support/dropIn';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/signIn';

const press = (page, name) => page.getByRole('button', { name }).click();

test('a specialist publishes slots, removes one, and sees another being booked', async ({ clinic, page }) => {
  const [specialist, patient] = [await clinic.specialist(), await clinic.patient()];
  await openAs(page, specialist, '/app/availability');
  await page.getByRole('radio', { name: 'Tuesday 2 February' }).click();

  await page.getByLabel('From').fill('1330');
  await press(page, 'Add slots');
  await expect(page.getByText('1 slot added.')).toBeVisible();
  await page.getByLabel('From').fill('9');
  await page.getByLabel('Until').fill('10.00');
  await press(page, 'Add slots');
  await press(page, 'Remove 09:20');
  await expect(page.getByRole('listitem')).toHaveText([/09:00Free/, /09:40Free/, /13:30Free/]);

  const { slots } = await patient.call('GET /specialists/:id/slots', {
    params: specialist,
    query: { from: '2027-02-01' },
  });
  await clinic.pay(
    patient,
    await patient.call('POST /visits', { body: { slotId: slots[1].id, reason: REASON } }),
  );
  await expect(page.getByRole('listitem')).toHaveText([/09:00Free/, '09:40Booked', /13:30Free/]);
  await expectAccessible(page);
});

test('the last specialist on duty is warned before those waiting are refunded', async ({ clinic, page }) => {
  await openAs(page, await clinic.specialist(), '/app/availability');
  await press(page, 'Turn duty on');
  await expect(page.getByText('Drop-in duty is on')).toBeVisible();
  const patient = await waitingPatient(clinic);

  await press(page, 'Turn duty off');
  await expect(page.getByRole('heading', { name: 'Patients are still waiting' })).toBeVisible();
  expect(await visitOf(patient)).toMatchObject({ status: 'scheduled' });
  await press(page, 'Turn off and refund');

  await expect(page.getByText('Drop-in duty is off')).toBeVisible();
  await expect.poll(() => visitOf(patient)).toMatchObject({ cancelCause: 'drop_in_closed', refund: 'done' });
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
