import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico)$/;
const APP_FONT = /(Poppins_\w+|Feather)\.\w+\.ttf$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

const [folder = 'dist/web'] = process.argv.slice(2);
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

// Compressed once here, so that the server only has to send files.
async function compress(path: string): Promise<void> {
  const content = await readFile(path);
  for (const [ending, compressor] of Object.entries(COMPRESSORS)) {
    await writeFile(`${path}.${ending}`, await compressor(content));
  }
}

// The app asks for its fonts only once its code has run. Named in the page, they arrive meanwhile.
async function prefetchFonts(files: string[]): Promise<void> {
  const page = join(folder, 'index.html');
  const links = files
    .filter((file) => APP_FONT.test(file))
    .map((file) => `<link rel="prefetch" href="/${file}">`);
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links.join('')}</head>`));
}

const files = await readdir(folder, { recursive: true });
await prefetchFonts(files);
await Promise.all(
  files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(folder, file))),
);
