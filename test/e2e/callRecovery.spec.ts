import type { Page } from '@playwright/test';
import { standByForCall, startLiveCall } from './support/call';
import { createCallNetwork } from './support/callNetwork';
import { test as base, expect, expectAccessible } from './support/fixtures';
import { button } from './support/locators';
import {
  expectDevicesReleased,
  expectFrames,
  expectLiveMedia,
  expectNoFrames,
  expectSilence,
  expectSound,
  openedDevices,
  receivedMedia,
} from './support/media';

/** The two pages of a call, each with a `line` that the test can cut. */
const test = base.extend({
  pages: async ({ page, newPhone }, use) => {
    const network = createCallNetwork();
    const plugIn = async (each: Page) => Object.assign(each, { line: await network.plugIn(each) });
    await use([await plugIn(page), await plugIn(await newPhone())]);
    network.close();
  },
});

const onEach = (pages: Page[], step: (page: Page) => Promise<unknown>) => Promise.all(pages.map(step));
const links = (pages: Page[]) => onEach(pages, async (page) => (await receivedMedia(page)).link);
const reconnecting = (page: Page) => page.getByText('Reconnecting', { exact: true });

async function expectDrop(pages: Page[]) {
  await onEach(pages, expectNoFrames);
  await onEach(pages, (page) => expect(reconnecting(page)).toBeVisible());
}

test('nothing is sent before the call, and short cuts heal unaided', async ({ clinic, pages }) => {
  const [patient, specialist] = pages;
  await standByForCall(clinic, patient, specialist);
  await expect.poll(async () => (await receivedMedia(specialist)).connected).toBe(true);
  await onEach(pages, expectNoFrames);
  for (const page of pages) expect(await receivedMedia(page)).toMatchObject({ packets: 0 });
  await button(specialist, 'Call patient').click();
  await expectLiveMedia(...pages);

  await test.step('the patient loses media', async () => {
    patient.line.cutMedia();
    await expectDrop(pages);
    patient.line.mend();
    await expectLiveMedia(...pages);
  });

  await test.step('the specialist loses media and the socket', async () => {
    specialist.line.cutMedia();
    await specialist.line.cutSocket();
    await expectDrop(pages);
    specialist.line.mend();
    await expectLiveMedia(...pages);
  });

  await test.step('media stops in one direction, so only the patient notices', async () => {
    patient.line.dropIncoming(1);
    await expectDrop([patient]);
    patient.line.mend();
    await expectLiveMedia(...pages);
  });

  expect(await openedDevices(patient)).toEqual(['audio live', 'video live']);
});

test('after a long cut the button reconnects, and mute and camera-off hold', async ({ clinic, pages }) => {
  const [patient, specialist] = pages;
  await onEach(pages, (page) => page.clock.install());
  await startLiveCall(clinic, patient, specialist);
  await button(patient, 'Mute').click();

  for (const { line } of pages) line.cutMedia();
  await onEach(pages, ({ line }) => line.cutSocket());
  await expectDrop(pages);
  await button(specialist, 'Camera off').click();
  await expect(button(patient, 'Reconnect')).toBeHidden();
  await onEach(pages, (page) => page.clock.fastForward(60_000));
  await onEach(pages, (page) => expect(button(page, 'Reconnect')).toBeVisible());

  for (const { line } of pages) line.mend();
  await expectAccessible(patient);
  await button(patient, 'Reconnect').click();
  await Promise.all([expectSound(patient), expectFrames(specialist)]);
  await expectSilence(specialist);
  expect(await receivedMedia(patient)).toMatchObject({ frames: 0 });
  await expect(specialist.getByText('Alva is muted')).toBeVisible();
  await expect(patient.getByText("Ingrid's camera is off")).toBeVisible();

  await button(patient, 'Unmute').click();
  await button(specialist, 'Camera on').click();
  await expectLiveMedia(...pages);
});

test('the call goes on without the socket, and through a server restart', async ({ clinic, pages }) => {
  const [patient, specialist] = pages;
  const visit = await startLiveCall(clinic, patient, specialist);
  const firstLinks = await links(pages);

  await clinic.server.stop();
  await expectLiveMedia(...pages);
  await button(patient, 'Mute').click();
  await expect(specialist.getByText('Alva is muted')).toBeVisible();
  await button(patient, 'Unmute').click();
  await clinic.server.start();
  await expect.poll(visit.presence).toMatchObject({ patientPresent: true });

  await patient.line.cutSocket();
  await expect.poll(visit.presence).toMatchObject({ patientPresent: false });
  await expectLiveMedia(...pages);
  expect(await links(pages)).toEqual(firstLinks);

  await test.step('a hang-up without a socket arrives once there is one', async () => {
    await button(patient, 'Hang up').click();
    await expectDevicesReleased(patient);
    patient.line.mend();
    await expect(specialist.getByText('Alva Berg left the call')).toBeVisible();
    await expectDevicesReleased(specialist);
  });
});

test('a connection that stays poor offers sound only, which stops video both ways', async ({
  clinic,
  pages,
}) => {
  const [patient, specialist] = pages;
  await startLiveCall(clinic, patient, specialist);

  patient.line.dropIncoming(4);
  await expect(patient.getByText('Poor connection')).toBeVisible();
  await button(patient, 'Use sound only').click();

  await onEach(pages, expectNoFrames);
  await onEach(pages, expectSound);
  for (const page of pages)
    await expect.poll(() => openedDevices(page)).toEqual(['audio live', 'video ended']);
  await expect(specialist.getByText('Sound only')).toBeVisible();
  await expect(button(specialist, 'Camera on')).toBeDisabled();

  await test.step('each camera comes back only when its owner says so', async () => {
    patient.line.mend();
    await button(patient, 'Camera on').click();
    await expectFrames(specialist);
    expect(await openedDevices(specialist)).toEqual(['audio live', 'video ended']);
    await button(specialist, 'Camera on').click();
    await expectFrames(patient);
  });
});
