import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

export const WEB_ROOT = resolve('.expo/web-test');

/** The production build, with these settings and none from .env. */
export async function buildWebApp(folder: string, settings = {}) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_NO_DOTENV: '1', ...settings };
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/buildWeb.ts', folder], { env });
}

/** Playwright's global set-up. REUSE_WEB_BUILD=1 saves the wait when only a test has changed. */
export default async function buildForTests() {
  if (!process.env.REUSE_WEB_BUILD) await buildWebApp(WEB_ROOT);
}
