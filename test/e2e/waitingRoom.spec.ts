import { REASON } from '../support/clinic';
import { specialistOnDuty, waitingPatient } from '../support/dropIn';
import { keptOre, PRICE_ORE } from '../support/visits';
import { meetingPath } from './support/call';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, radio, shown } from './support/locators';
import { expectDevicesReleased, expectLiveMedia, watchMedia } from './support/media';
import { openAs } from './support/signIn';

test('Take next brings the first patient into the call, and the second moves up @acceptance-08', async ({
  clinic,
  page,
  newPhone,
}) => {
  const specialist = await specialistOnDuty(clinic);
  const patients = [await waitingPatient(clinic), await waitingPatient(clinic, { givenName: 'Sixten' })];
  const [first, second] = [await newPhone(), await newPhone()];
  await Promise.all([page, first, second].map(watchMedia));
  await Promise.all([
    openAs(page, specialist),
    openAs(first, patients[0], meetingPath(patients[0].visit)),
    openAs(second, patients[1], meetingPath(patients[1].visit)),
  ]);

  await expect(shown(second, 'You are number 2 in the queue')).toBeVisible();
  await expect(shown(second, 'About 30 minutes')).toBeVisible();
  await expect(shown(second, 'call 112')).toBeVisible();
  await expect(first.getByRole('img', { name: 'Your camera' })).toBeVisible();
  await radio(page, 'Drop-in queue 2').click();
  await Promise.all([expectAccessible(second), expectAccessible(page)]);

  await button(page, 'Take next').click();
  await expect(shown(second, 'You are number 1 in the queue')).toBeVisible();
  await expect(shown(second, 'About 15 minutes')).toBeVisible();
  await button(second, 'Leave the queue').click();
  await button(second, 'Yes, leave').click();
  await expect(shown(second, '350 SEK refunded')).toBeVisible();
  await expectDevicesReleased(second);
  expect(keptOre(clinic).sort()).toEqual([0, PRICE_ORE]);

  await expectLiveMedia(first, page);
  await button(page, 'Reason').click();
  await expect(page.getByRole('dialog')).toContainText(REASON);
});
