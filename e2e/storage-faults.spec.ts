import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { storedValues } from '../scripts/sample/storedValues';
import { aWorkout } from '../src/testing/builders';
import { button, doneBox, field } from './support/flows';
import { startLegDay } from './support/liveWorkout';
import { seedValues } from './support/seed';
import { expect, expectAccessible, openApp, test } from './support/test';
import { cards } from './support/week';

async function expectResumesWith(page: Page, done: boolean[]) {
  await button(page, 'Resume Leg day').click();
  for (const [index, checked] of done.entries())
    await expect(doneBox(page, index + 1)).toBeChecked({ checked });
}

test('@faults a page killed after set two resumes the next day with nothing missing', async ({
  page,
  context,
}) => {
  await startLegDay(page);
  await doneBox(page, 1).click();
  await field(page, 'Set 2 weight').fill('102.5');
  await doneBox(page, 2).click();
  await page.close();

  const next = await context.newPage();
  await next.clock.setSystemTime('2027-01-07T09:00:00+01:00');
  await openApp(next);
  await expectResumesWith(next, [true, true, false, false]);
  await expect(field(next, 'Set 2 weight')).toHaveValue('102.5');
  await expect(next.getByText('Rest over')).toBeHidden();
});

test('@faults a reload in the same instant as a tick loses nothing', async ({ page }) => {
  await startLegDay(page);
  await Promise.all([
    page.waitForEvent('load'),
    doneBox(page, 1).evaluate((box: HTMLElement) => {
      box.click();
      location.reload();
    }),
  ]);
  await expectResumesWith(page, [true, false]);
  await expect(page.getByRole('timer', { name: /^Rest/ })).toBeVisible();
});

test('@faults a second tab is turned away until the first has closed', async ({ page, context }) => {
  await startLegDay(page);
  const second = await context.newPage();
  await second.goto('./');
  await expect(second.getByText('Hybrid Planner is open in another tab.')).toBeVisible();

  await doneBox(page, 1).click();
  await page.close();
  await button(second, 'Try again').click();
  await expectResumesWith(second, [true, false]);
});

test('@faults an exceeded quota is shown, and the sets are saved once there is room', async ({
  page,
  context,
}) => {
  const devTools = await context.newCDPSession(page);
  const setQuota = (quotaSize?: number) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: new URL(page.url()).origin, quotaSize });
  await startLegDay(page);
  await setQuota(1);
  // Chromium goes on trusting the room that it last measured, for up to 30 seconds.
  const notice = page.getByRole('alert').filter({ hasText: 'Storage is full' });
  await expect(async () => {
    await field(page, 'Set 1 reps').fill('');
    await field(page, 'Set 1 reps').fill('8');
    await expect(notice).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 90_000 });
  await doneBox(page, 1).click();
  await doneBox(page, 2).click();
  await expectAccessible(page);

  await setQuota();
  await button(page, 'Try again').click();
  await expect(notice).toBeHidden();
  await page.reload();
  await expectResumesWith(page, [true, true, false]);
  await expect(field(page, 'Set 1 reps')).toHaveValue('8');
});

test('@faults denied storage is explained, and the data is there once it is allowed', async ({ page }) => {
  await startLegDay(page);
  await doneBox(page, 1).click();
  await page.addInitScript(() => {
    if (sessionStorage.getItem('allowed')) return;
    indexedDB.open = () => {
      throw new DOMException('Access to the Indexed Database API is denied.', 'SecurityError');
    };
  });
  await page.reload();
  await expect(page.getByText('Storage is not available')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => sessionStorage.setItem('allowed', 'yes'));
  await button(page, 'Try again').click();
  await expectResumesWith(page, [true, false]);
});

test('@faults @a11y a truncated day is reported and can be saved, and the rest opens', async ({ page }) => {
  const values = storedValues({ workouts: [aWorkout('2027-01-05'), aWorkout('2027-01-07')] });
  const truncated = values.get('day/2027-01-05')!.slice(0, 70);
  await seedValues(page, values.set('day/2027-01-05', truncated));
  await openApp(page);
  await expect(page.getByRole('alert')).toContainText('1 damaged record set aside');
  await expect(cards(page, '2027-01-07')).toHaveCount(1);
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await button(page, 'Save a copy').click();
  const copy = await readFile(await (await downloading).path(), 'utf8');
  expect(Object.values(JSON.parse(copy))).toEqual([truncated]);
});

test('@faults @a11y data from a newer version is explained', async ({ page }) => {
  await seedValues(page, new Map([['meta', '{"format":99}']]));
  await page.goto('./');
  await expect(page.getByText('saved by a newer version')).toBeVisible();
  await expectAccessible(page);
});

test('persistent storage is asked for once, after the first change that the user makes', async ({ page }) => {
  const requests: string[] = [];
  page.on('console', (message) => message.text() === 'persist' && requests.push(message.text()));
  await page.addInitScript(() => {
    // Playwright's own scripts count as the user's, so only a click does here.
    const userActivation = { hasBeenActive: false };
    Object.defineProperty(navigator, 'userActivation', { value: userActivation });
    addEventListener('pointerdown', () => (userActivation.hasBeenActive = true), true);
    navigator.storage.persist = async () => (console.info('persist'), true);
  });
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
  expect(requests).toEqual([]);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('radio', { name: 'Metric' }).click();
  await expect.poll(() => requests).toEqual(['persist']);
});
