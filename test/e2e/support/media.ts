import { type BrowserContext, expect, type Page } from '@playwright/test';

const PATIENCE = { timeout: 20_000, intervals: [100] };

/** Notes each connection and device that the app opens. Call it before the page loads. */
export async function watchMedia(target: BrowserContext | Page) {
  await target.addInitScript(`{
    const seen = (window.seenMedia = { connections: [], tracks: [] });
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(settings) {
        super(settings);
        seen.connections.push(this);
      }
    };
    const devices = navigator.mediaDevices;
    const open = devices?.getUserMedia.bind(devices);
    if (devices) devices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      seen.tracks.push(...stream.getTracks());
      return stream;
    };
  }`);
}

/** What the page has received over its newest connection, and whether it is really being played. */
export function receivedMedia(page: Page) {
  return page.evaluate(async () => {
    const { connections } = window.seenMedia;
    // The microphone's level meter has connections too, without room for a picture.
    const link = connections.findLastIndex((each) => each.getReceivers().length === 2);
    const statistics = [...((await connections[link]?.getStats())?.values() ?? [])];
    const [audio, video] = ['audio', 'video'].map((kind) => {
      const track = connections[link]?.getReceivers().find((each) => each.track.kind === kind)?.track;
      const player = [...document.querySelectorAll(kind)].find((each) =>
        each.srcObject?.getTracks().includes(track),
      );
      const inbound = statistics.find((each) => each.type === 'inbound-rtp' && each.kind === kind);
      return { ...inbound, playing: player?.paused === false && (kind === 'video' || !player.muted) };
    });
    return {
      link,
      connected: connections[link]?.connectionState === 'connected',
      packets: (audio.packetsReceived ?? 0) + (video.packetsReceived ?? 0),
      frames: video.framesDecoded ?? 0,
      sound: audio.totalAudioEnergy ?? 0,
      shown: video.playing,
      audible: audio.playing,
    };
  });
}

async function expectGrowth(
  page: Page,
  measure: 'frames' | 'sound',
  played: 'shown' | 'audible',
  by: number,
) {
  let start = await receivedMedia(page);
  const growth = async () => {
    const now = await receivedMedia(page);
    if (now.link !== start.link) start = now;
    return now[played] ? now[measure] - start[measure] : 0;
  };
  await expect.poll(growth, { ...PATIENCE, message: `new ${measure}, ${played}` }).toBeGreaterThan(by);
}

async function expectStandstill(page: Page, measure: 'frames' | 'sound', forMs: number, below: number) {
  const growth = async () => {
    const start = await receivedMedia(page);
    await page.waitForTimeout(forMs);
    return Math.abs((await receivedMedia(page))[measure] - start[measure]);
  };
  await expect.poll(growth, { ...PATIENCE, message: `no new ${measure}` }).toBeLessThan(below);
}

/** Chromium's test microphone beeps about once a second; a muted one still sends a trace of noise. */
const BEEP_ENERGY = 0.001;

export const expectFrames = (page: Page) => expectGrowth(page, 'frames', 'shown', 2);
export const expectSound = (page: Page) => expectGrowth(page, 'sound', 'audible', BEEP_ENERGY);
export const expectNoFrames = (page: Page) => expectStandstill(page, 'frames', 400, 1);
export const expectSilence = (page: Page) => expectStandstill(page, 'sound', 1200, BEEP_ENERGY);

/** Each page decodes and shows new frames, and receives and plays sound. */
export async function expectLiveMedia(...pages: Page[]) {
  await Promise.all(pages.flatMap((page) => [expectFrames(page), expectSound(page)]));
}

/** Every camera and microphone that the page has opened, such as "video live" or "audio ended". */
export function openedDevices(page: Page): Promise<string[]> {
  return page.evaluate(() => window.seenMedia.tracks.map(({ kind, readyState }) => `${kind} ${readyState}`));
}

export async function expectDevicesReleased(page: Page) {
  expect(await openedDevices(page)).not.toEqual([]);
  await expect.poll(async () => (await openedDevices(page)).join()).not.toContain('live');
}
