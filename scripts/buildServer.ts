import { cp, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const [folder = 'dist/server'] = process.argv.slice(2);

await build({
  entryPoints: ['server/src/main.ts'],
  outdir: folder,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Libraries load from node_modules. The contract is TypeScript, so it is built in.
  packages: 'external',
  alias: { '@hemstund/contract': './contract/src' },
  logLevel: 'info',
});

await rm(`${folder}/migrations`, { recursive: true, force: true });
await cp('server/src/db/migrations', `${folder}/migrations`, { recursive: true });
await writeFile(`${folder}/package.json`, JSON.stringify({ type: 'module' }));
