// Runs a TypeScript file: node [--jitless] scripts/run.mjs FILE [ARGUMENTS…]
// esbuild bundles it in a process of its own, so this needs no WebAssembly, which --jitless lacks.
import { mkdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { installIfNeeded } from './install.mjs';

const root = fileURLToPath(new URL('..', import.meta.url));
const entry = path.resolve(process.argv[2]);
const bundle = path.join(root, '.cache/scripts', `${path.parse(entry).name}-${process.pid}.cjs`);

installIfNeeded(root);
const { buildSync } = await import('esbuild');

mkdirSync(path.dirname(bundle), { recursive: true });
buildSync({
  entryPoints: [entry],
  outfile: bundle,
  bundle: true,
  platform: 'node',
  target: 'node20',
  tsconfig: path.join(root, 'tsconfig.json'),
  // Tools that read their own files at run time. The app's libraries are bundled, as they are on a phone.
  external: ['@playwright/test', 'esbuild', 'workbox-build'],
  define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
  logLevel: 'error',
});
process.on('exit', () => rmSync(bundle, { force: true }));

// The script sees its arguments where it would if Node had run it directly.
process.argv.splice(1, 2, entry);
createRequire(import.meta.url)(bundle);
