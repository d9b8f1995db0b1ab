import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';
import { SetupProblem } from './setupProblem';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Chromium's own test camera and microphone, and calls between two tabs on a computer with no network. */
export const TEST_MEDIA_FLAGS = ['--use-fake-device-for-media-stream', '--allow-loopback-in-peer-connection'];

/** The program that CHROMIUM_PATH names, or else the first Chromium on PATH. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : USUAL_NAMES)
    .flatMap((name) => PATH.split(delimiter).map((folder) => resolve(folder, name)))
    .find((path) => existsSync(path));
  if (found) return found;
  throw new SetupProblem(
    'Chromium was not found: install it, or say where it is, for example with CHROMIUM_PATH=/usr/bin/chromium',
  );
}
