import { setHidden, watchCues } from './support/browserAlerts';
import { button, doneBox } from './support/flows';
import { startLegDay } from './support/liveWorkout';
import { expect, test } from './support/test';

test('@check-6 with notifications denied, a set starts a countdown and a banner, and Settings prompts', async ({
  page,
}) => {
  const cues = await watchCues(page, 'denied');
  await startLegDay(page);
  await doneBox(page, 1).click();
  await expect(page.getByRole('timer', { name: /^Rest/ })).toBeVisible();
  await expect(page.getByText('Notifications are off. Keep the app open')).toBeVisible();

  await page.clock.fastForward(80_000);
  await page.clock.runFor(11_000);
  await expect(page.getByRole('alert').filter({ hasText: 'Rest over' })).toContainText('Next set: Squat');
  expect(await cues()).toEqual(['sound']);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Notifications are off', { exact: true })).toBeVisible();
  await expect(page.getByText(/Allow them in your browser’s settings/)).toBeVisible();
});

test('@faults a rest that ends in a visible page gives one sound and no notification', async ({ page }) => {
  const cues = await watchCues(page, 'granted');
  await startLegDay(page);
  await doneBox(page, 1).click();
  await page.clock.fastForward(80_000);
  await page.clock.runFor(10_000);
  await expect(page.getByText('Rest over')).toBeVisible();
  await page.clock.fastForward(60_000);
  expect(await cues()).toEqual(['sound']);
});

test('@faults a rest that ends in a hidden page notifies once, and not again on return', async ({ page }) => {
  const cues = await watchCues(page, 'default');
  await startLegDay(page);
  await button(page, 'Allow').click();
  await doneBox(page, 1).click();
  await setHidden(page, true);
  await page.clock.fastForward(91_000);
  await setHidden(page, false);
  await expect(page.getByRole('timer', { name: /^Rest/ })).toBeHidden();
  expect(await cues()).toEqual(['sound', 'Rest over: Next set: Squat']);
});

test('@faults a hidden page without notifications sounds once, and not again on return', async ({ page }) => {
  const cues = await watchCues(page, 'denied');
  await startLegDay(page);
  await doneBox(page, 1).click();
  await setHidden(page, true);
  await page.clock.fastForward(91_000);
  await setHidden(page, false);
  await expect(page.getByRole('alert').filter({ hasText: 'Rest over' })).toBeVisible();
  expect(await cues()).toEqual(['sound']);
});

test('@faults a skipped rest gives no cue', async ({ page }) => {
  const cues = await watchCues(page, 'granted');
  await startLegDay(page);
  await doneBox(page, 1).click();
  await button(page, 'Skip').click();
  await setHidden(page, true);
  await page.clock.fastForward(120_000);
  expect(await cues()).toEqual([]);
});
