import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';
import { isListening, LOOPBACK, PORTS, type Network } from './network';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const CHECK_MS = 200;

/** Runs Expo's development server for as long as this process lives. Resolves if it ends before that. */
export function runExpo({ listenHost, publicHost }: Network, apiUrl: string): Promise<unknown> {
  const reach = listenHost === LOOPBACK ? '--localhost' : '--lan';
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', reach, '--port', String(PORTS.app)], {
    // Given the terminal, Expo would take over the keyboard and Ctrl-C.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      // .env holds production's settings.
      EXPO_NO_DOTENV: '1',
      // Or the first sign-in would wait for the rest of the app to be built.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Even offline it would try to download its debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  expo.stdout.pipe(process.stdout);
  process.on('exit', () => expo.kill());
  return once(expo, 'exit');
}

/** Has Expo build the web app now, since a browser shows a blank page while it does. */
export async function webAppBuilt(): Promise<void> {
  while (!(await isListening(PORTS.app))) await delay(CHECK_MS);
  const read = async (path: string) => (await fetch(`http://${LOOPBACK}:${PORTS.app}${path}`)).text();
  const script = /<script src="([^"]+)"/.exec(await read('/'))?.[1];
  if (script) await read(script);
}
