import { MINUTE_MS } from '@hemstund/contract';
import { meetingPath } from './support/call';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';
import {
  expectDevicesReleased,
  expectFrames,
  expectLiveMedia,
  expectSound,
  watchMedia,
} from './support/media';
import { openAs } from './support/signIn';

async function openPreCall(clinic, page) {
  const [patient, specialist] = [await clinic.patient(), await clinic.specialist()];
  const visit = await clinic.book(patient, specialist, clinic.clock.in(9 * MINUTE_MS));
  await watchMedia(page);
  await openAs(page, patient, meetingPath(visit));
  return { specialist };
}

test('a denied camera is explained, and the call goes ahead with sound @acceptance-10', async ({
  clinic,
  newPhone,
}) => {
  const page = await newPhone({ permissions: ['microphone'] });
  const { specialist } = await openPreCall(clinic, page);

  await expect(shown(page, 'Hemstund needs the camera so that you can see each other')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open settings').click();
  await expect(page.getByRole('dialog')).toContainText('Site settings');
  await button(page, 'Done').click();
  await button(page, "I'm ready").click();

  const laptop = await newPhone();
  await watchMedia(laptop);
  await openAs(laptop, specialist);
  await button(laptop, /^Call patient/).click();
  await Promise.all([expectLiveMedia(page), expectSound(laptop)]);
  await expect(shown(laptop, "Alva's camera is off")).toBeVisible();

  await page.context().grantPermissions(['camera', 'microphone']);
  await button(page, 'Camera on').click();
  await expectFrames(laptop);
});

test('a denied microphone holds the call back until it is allowed', async ({ clinic, newPhone }) => {
  const page = await newPhone({ permissions: ['camera'] });
  await openPreCall(clinic, page);

  await expect(shown(page, 'Hemstund needs the microphone')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your camera' })).toBeVisible();
  await expect(button(page, "I'm ready")).toBeDisabled();

  // Coming back from the settings.
  await page.context().grantPermissions(['camera', 'microphone']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, "I'm ready")).toBeEnabled();
  await page.waitForFunction(() => Number(document.querySelector('[role=meter]').ariaValueNow) > 0);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expectDevicesReleased(page);
});
