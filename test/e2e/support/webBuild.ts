import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const WEB_ROOT = resolve('.expo/web-test');

/** Browser tests run the production build. REUSE_WEB_BUILD=1 saves the wait when only a test has changed. */
export default function buildWebApp() {
  if (process.env.REUSE_WEB_BUILD) return;
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildWeb.ts', WEB_ROOT], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_NO_DOTENV: '1' },
  });
}
