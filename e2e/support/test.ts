import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** Every test starts on this Wednesday, at 09:00 in the page's time zone. */
export const TODAY = '2027-01-06';

interface Fixtures {
  /** For a test that provokes an error: `test.use({ expectedErrors: /quota/i })`. */
  expectedErrors: RegExp | undefined;
  clockAndConsole: undefined;
}

/** Playwright's `test`, with a known date, failing on any uncaught error or console error. */
export const test = base.extend<Fixtures>({
  expectedErrors: [undefined, { option: true }],

  clockAndConsole: [
    async ({ context, page, expectedErrors }, runTest) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
      });

      const time = await page.evaluate((today) => new Date(`${today}T09:00`).getTime(), TODAY);
      await context.clock.install({ time });

      await runTest(undefined);
      expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the app, and waits for the week. */
export async function openApp(page: Page) {
  await page.goto('./');
  await expect(page.getByRole('button', { name: 'Next week' })).toBeVisible();
}

/** Stops the page's clock, for a test that moves it by itself. */
export async function pauseClock(page: Page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
  expect(found).toEqual([]);
}
