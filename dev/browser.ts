import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { findChromium, TEST_MEDIA_FLAGS } from './chromium';
import { addressOf, isListening, PORTS } from './network';
import { exitWith, SetupProblem } from './setupProblem';

/** A profile of its own, or a Chromium that is already open would take the page and ignore the flags. */
const PROFILE_FOLDER = resolve('node_modules/.cache/hemstund-chromium');

/** Opens the app in Chromium with a test camera and microphone. Further arguments go to Chromium. */
async function openBrowser(extraFlags: string[]) {
  if (!(await isListening(PORTS.app))) {
    throw new SetupProblem('Hemstund is not running: first start it in another terminal, with: npm run dev');
  }
  const flags = [
    ...TEST_MEDIA_FLAGS,
    // Grants the permission, without which Chromium would not offer its loopback address to a call.
    '--use-fake-ui-for-media-stream',
    `--user-data-dir=${PROFILE_FOLDER}`,
    '--no-first-run',
    '--no-default-browser-check',
    '--disable-background-networking',
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
    ...extraFlags,
  ];
  const chromium = spawn(findChromium(), [...flags, addressOf('app')], { stdio: 'inherit' });
  await once(chromium, 'exit');
  if (chromium.exitCode) {
    throw new SetupProblem(
      'Chromium could not open: without a screen, use: npm run dev:browser -- --headless --remote-debugging-port=9222',
    );
  }
}

await openBrowser(process.argv.slice(2)).catch(exitWith);
