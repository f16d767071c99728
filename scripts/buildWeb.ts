/** Builds the static app in dist/. It works from any folder of a server and, once opened, offline. */
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { generateSW } from 'workbox-build';

import { run } from './commands';

const PAGE = 'dist/index.html';

/** The browser itself refuses any request to another origin. */
const SAME_ORIGIN_ONLY = `<meta http-equiv="Content-Security-Policy" content="default-src 'self' 'unsafe-inline' 'unsafe-eval' data: blob:" />`;

/** Without a service worker the app still runs, though not offline. */
const REGISTER_WORKER = `<script>addEventListener('load', () => navigator.serviceWorker?.register('sw.js').catch(console.warn))</script>`;

/** Fetched beside the script, the typeface is there for the first paint. */
function preloadFonts(): string[] {
  return readdirSync('dist', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.woff2'))
    .map((file) => `<link rel="preload" as="font" crossorigin href="${file.replaceAll('\\', '/')}" />`);
}

async function buildWeb(): Promise<void> {
  run('npx expo export --platform web --output-dir dist --max-workers 2', { WEB_BASE_URL: '.' });
  rmSync('dist/metadata.json');

  // The development server shares the page's template, and must have none of these.
  const additions = [SAME_ORIGIN_ONLY, ...preloadFonts(), REGISTER_WORKER].join('\n    ');
  writeFileSync(PAGE, readFileSync(PAGE, 'utf8').replace('<title>', `${additions}\n    <title>`));

  // A new version waits until the old one's tabs close, since they may still ask for its chunks.
  const { warnings } = await generateSW({
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    // Assets keep the path of their package, which workbox leaves out by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8_000_000,
    ignoreURLParametersMatching: [/./],
    swDest: 'dist/sw.js',
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

void buildWeb();
