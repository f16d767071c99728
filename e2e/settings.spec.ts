import type { Page } from '@playwright/test';
import { button, field } from './support/flows';
import { sampleHistory, seed } from './support/seed';
import { expect, expectAccessible, openApp, test, TODAY } from './support/test';

const EMPTY_WEEK = 'No workouts this week. Tap + on a day.';

const goTo = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();
const radio = (page: Page, name: string) => page.getByRole('radio', { name });

test('@check-11 Delete all data returns the app to its empty state, and keeps PRO', async ({ page }) => {
  await seed(page, sampleHistory({ workouts: 60, today: TODAY }));
  await openApp(page);
  await expect(page.getByText(EMPTY_WEEK)).toBeHidden();
  await goTo(page, 'Settings');
  await radio(page, 'Imperial').click();
  await button(page, 'Upgrade').click();
  await button(page, 'Unlock PRO').click();
  await field(page, 'Default rest').fill('700');

  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText(EMPTY_WEEK)).toBeVisible();
  await goTo(page, 'Settings');
  await expect(field(page, 'Default rest')).toHaveValue('90');

  await page.reload();
  await expect(page.getByText(EMPTY_WEEK)).toBeVisible();
  await button(page, 'Previous week').click();
  await expect(page.getByText(EMPTY_WEEK)).toBeVisible();
  await goTo(page, 'Goals');
  await expect(page.getByText('Set your first goal')).toBeVisible();
  await goTo(page, 'Settings');
  await expect(radio(page, 'Metric')).toBeChecked();
  await expect(page.getByText('PRO is on')).toBeVisible();
});

test('settings take effect and survive a reload', async ({ page }) => {
  await openApp(page);
  await goTo(page, 'Settings');
  await button(page, /^Week starts on/).click();
  await radio(page, 'Sunday').click();
  await field(page, 'Default rest').fill('120');
  await page.reload();

  await expect(page.getByRole('button', { name: /^Add workout on/ }).first()).toHaveAccessibleName(/Sunday/);
  await goTo(page, 'Settings');
  await expect(field(page, 'Default rest')).toHaveValue('120');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('units start as imperial', async ({ page }) => {
    await openApp(page);
    await goTo(page, 'Settings');
    await expect(radio(page, 'Imperial')).toBeChecked();
  });
});

test('PRO in a browser says that it is local, outlasts a month away, and can be turned off', async ({
  page,
}) => {
  await openApp(page);
  await goTo(page, 'Settings');
  await button(page, 'Upgrade').click();
  await expect(page.getByText('nothing is charged')).toBeVisible();
  await button(page, 'Unlock PRO').click();
  await expect(button(page, 'Turn PRO off')).toBeVisible();

  await page.clock.setSystemTime('2027-02-06T09:00:00+01:00');
  await page.reload();
  await goTo(page, 'Settings');
  await button(page, 'Turn PRO off').click();
  await expect(page.getByText('Free version')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`@a11y Settings and its sheets, which Escape closes, in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page);
    await goTo(page, 'Settings');
    await field(page, 'Default rest').fill('601');
    await expectAccessible(page);
    for (const opener of [
      /^Week starts on/,
      /^Bar and plates/,
      'Upgrade',
      /^Privacy policy/,
      'Delete all data',
    ]) {
      await button(page, opener).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  });
}
