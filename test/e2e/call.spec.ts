import { RING_SECONDS, SECOND_MS } from '@hemstund/contract';
import { readyVisit } from '../support/meeting';
import { meetingPath, startLiveCall } from './support/call';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';
import {
  expectDevicesReleased,
  expectLiveMedia,
  expectSilence,
  openedDevices,
  watchMedia,
} from './support/media';
import { openAs } from './support/signIn';

test('elsewhere in the app a call rings, can be missed, and is answered with one tap', async ({
  clinic,
  page,
  newPhone,
}) => {
  const visit = await readyVisit(clinic);
  const laptop = await newPhone();
  await Promise.all([watchMedia(page), watchMedia(laptop)]);
  await Promise.all([openAs(page, visit.patient, '/app/visits'), openAs(laptop, visit.specialist)]);
  await expect(shown(laptop, 'Ready, but away')).toBeVisible();
  await expectAccessible(laptop);

  await button(laptop, /^Call patient/).click();
  await expect(shown(page, 'Ingrid Holm is calling')).toBeVisible();
  await expect(shown(laptop, 'Calling…')).toBeVisible();
  await clinic.pass(RING_SECONDS * SECOND_MS);
  await expect(shown(page, 'You missed a call from Ingrid Holm')).toBeVisible();
  await expect(shown(laptop, 'No answer')).toBeVisible();
  expect(await visit.read()).toMatchObject({ status: 'ready', missedCallAt: expect.any(String) });
  expect(await openedDevices(page)).toEqual([]);
  await Promise.all([expectAccessible(page), expectAccessible(laptop)]);

  await button(laptop, 'Call again').click();
  await button(page, 'Answer').click();
  await expectLiveMedia(page, laptop);

  await test.step("the browser's back button only asks", async () => {
    await page.goBack();
    await button(page, 'Stay in the call').click();
    await expect(page).toHaveURL(meetingPath(visit));
    await expectLiveMedia(page, laptop);
  });
});

test('a call outlasts a reload, a hang-up and a change of device', async ({ clinic, page, newPhone }) => {
  const laptop = await newPhone();
  const visit = await startLiveCall(clinic, page, laptop);

  await test.step('a reload keeps mute and camera-off, and one tap returns', async () => {
    await button(page, 'Mute').click();
    await button(page, 'Camera off').click();
    await expect(shown(laptop, "Alva's camera is off")).toBeVisible();
    await page.reload();
    await button(page, 'Return to the call').click();
    await expectLiveMedia(page);
    await expect(shown(laptop, 'Alva is muted')).toBeVisible();
    await Promise.all([expectSilence(laptop), expectAccessible(laptop)]);
    expect(await openedDevices(page)).toEqual(['audio live']);
  });

  await test.step('returning after a hang-up rings the other side', async () => {
    await button(laptop, 'Hang up').click();
    await expect(shown(page, 'Ingrid Holm left the call')).toBeVisible();
    expect(await visit.read()).toMatchObject({ status: 'in_call' });
    await button(page, 'Return to the call').click();
    await button(laptop, 'Answer').click();
    await expectLiveMedia(page);
  });

  await test.step('one tap on Home moves the call to another device', async () => {
    const tablet = await newPhone();
    await watchMedia(tablet);
    await openAs(tablet, visit.patient);
    await button(tablet, 'Return to the call').click();
    await expect(shown(page, 'The call moved to another device')).toBeVisible();
    await expectDevicesReleased(page);
    await expectLiveMedia(tablet, laptop);
  });
});
