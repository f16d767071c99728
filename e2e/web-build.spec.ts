import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serveFolder } from '../scripts/staticServer';
import { expect, openApp, test } from './support/test';

const builtFiles = () =>
  readdirSync('dist', { recursive: true, encoding: 'utf8' })
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => /\.(js|html|png|woff2|wav|webmanifest)$/.test(file));

/** The other three tabs, whose code is in lazy chunks. */
async function visitEveryTab(page) {
  for (const name of ['Library', 'Goals', 'Settings']) {
    await page.getByRole('tab', { name }).first().click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
}

/** A copy of the build, two folders down on a server of its own. */
async function serveFromSubfolder() {
  const root = mkdtempSync(path.join(tmpdir(), 'hybrid-planner-'));
  cpSync('dist', path.join(root, 'apps/planner'), { recursive: true });
  const server = await serveFolder(root);
  const stop = () => {
    server.close();
    rmSync(root, { recursive: true, force: true });
  };
  return { url: `${server.url}apps/planner/`, stop };
}

test('makes no request to another origin, and tells the browser to refuse one', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openApp(page);
  await visitEveryTab(page);
  expect([...origins]).toEqual([new URL(baseURL).origin]);

  const policy = await page.locator('meta[http-equiv="Content-Security-Policy"]').getAttribute('content');
  expect(policy).toBe("default-src 'self' 'unsafe-inline' 'unsafe-eval' data: blob:");
});

test('works from any folder of a static server, lazy chunks and assets included', async ({ page }) => {
  const site = await serveFromSubfolder();
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  try {
    await page.goto(site.url);
    await visitEveryTab(page);
  } finally {
    site.stop();
  }
  expect(requests.filter((url) => !url.startsWith(site.url))).toEqual([]);
  expect(requests.filter((url) => url.endsWith('.js')).length).toBeGreaterThan(1);
  expect(requests.filter((url) => url.endsWith('.woff2'))).toHaveLength(1);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`has the app's ${colorScheme} background before its script runs`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
    await page.goto('./');
    const corner = { clip: { x: 0, y: 0, width: 4, height: 4 } };
    const beforeScript = await page.screenshot(corner);

    await page.unroute('**/*.js');
    await openApp(page);
    expect((await page.screenshot(corner)).equals(beforeScript)).toBe(true);
  });
}

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('opens with the server gone, screens that were never visited included', async ({ page }) => {
    const site = await serveFromSubfolder();
    try {
      await page.goto(site.url);
      await page.waitForFunction(() => navigator.serviceWorker.controller);
    } finally {
      site.stop();
    }

    await page.reload();
    await expect(page.getByRole('button', { name: 'Next week' })).toBeVisible();
    await visitEveryTab(page);
    const files = builtFiles().filter((file) => file !== 'sw.js');
    const statuses = await page.evaluate(
      (all) => Promise.all(all.map(async (file) => (await fetch(file)).status)),
      files,
    );
    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  test('can be installed as an app', async ({ page, context }) => {
    await openApp(page);
    const devtools = await context.newCDPSession(page);
    const { errors, data } = await devtools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(JSON.parse(data)).toMatchObject({ name: 'Hybrid Planner', display: 'standalone' });

    // Playwright's windows are private ones, from which nothing can be installed.
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  });
});
