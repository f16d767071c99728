import { button, field } from './support/flows';
import { expect, openApp, test } from './support/test';

test('the browser’s Back closes a sheet, then a screen, and only then leaves', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add workout on Tuesday').tap();
  await button(page, 'Add exercise').tap();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(field(page, 'Name')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Next week')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('one Back leaves from the week, whatever was opened and closed before', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add workout on Tuesday').tap();
  await button(page, 'Add exercise').tap();
  await button(page, 'Close').tap();
  await button(page, 'Back').tap();
  await expect(button(page, 'Next week')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL('about:blank');
});

test('the browser’s Back asks before it drops typing', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add workout on Tuesday').tap();
  await field(page, 'Name').fill('x'.repeat(300));
  await page.goBack();
  await button(page, 'Keep editing').tap();
  await expect(field(page, 'Name')).toHaveValue('x'.repeat(300));
  await page.goBack();
  await button(page, 'Leave without it').tap();
  await expect(button(page, 'Next week')).toBeVisible();
});

test('@a11y the Tab key never reaches a screen that is covered', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});
