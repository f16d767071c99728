import type { Page } from '@playwright/test';
import { times } from 'remeda';
import type { Entry } from '../src/domain/model';
import { anEntry, aWorkout } from '../src/testing/builders';
import { button, doneBox, field } from './support/flows';
import { seed } from './support/seed';
import { expect, expectAccessible, openApp, test, TODAY } from './support/test';

const summary = (page: Page) => page.getByRole('region', { name: 'Workout summary' });

async function launchWith(page: Page, entries: Entry[]) {
  await seed(page, { workouts: [aWorkout(TODAY, entries, { name: 'Today' })], alertsOffered: true });
  await openApp(page);
}

test('a flow that was walked away from logs nothing until it is confirmed @a11y @faults', async ({
  page,
}) => {
  const holds = times(3, () => ({ durationSec: 600 }));
  await launchWith(page, [anEntry('pigeon-pose', holds)]);
  await button(page, 'Start').tap();
  await button(page, 'Start timer').tap();
  await expect(page.getByRole('timer').last()).toBeVisible();
  await page.clock.fastForward('03:00:00');
  await expect(page.getByText('Did you finish?')).toBeVisible();
  await expect(doneBox(page, 1)).not.toBeChecked();
  await expectAccessible(page);

  await button(page, 'Log 3 sets').tap();
  await expect(doneBox(page, 3)).toBeChecked();
});

test('Log as done corrects and leaves out sets, and its summary comes into sight @a11y', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const sets = times(3, () => ({ weightKg: 100, reps: 5 }));
  await launchWith(page, [anEntry('squat', sets), anEntry('deadlift', sets)]);
  await button(page, 'Actions for Today').tap();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Log as done' }).tap();
  await page.getByRole('checkbox', { name: 'Deadlift done' }).tap();
  await sheet.getByRole('button', { name: /^Squat/ }).tap();
  await field(page, 'Set 2 reps').fill('3');
  await doneBox(page, 3).tap();
  await expectAccessible(page);

  await button(page, 'Save').tap();
  await expect(summary(page)).toContainText('800 kg');
  await expect(page.getByRole('radio', { name: 'Effort 10' })).toBeInViewport();
  await expectAccessible(page);
});

test('on a small phone, the toast of Log as done covers none of the efforts', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await launchWith(page, [anEntry('run', [{ distanceM: 5000, durationSec: 1500 }])]);
  await button(page, 'Actions for Today').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Log as done' }).tap();
  await button(page, 'Save').tap();
  const toast = await page.getByRole('status').filter({ hasText: 'Today logged' }).boundingBox();
  const lastEffort = summary(page).getByRole('radio', { name: 'Effort 10' });
  await expect
    .poll(() => lastEffort.evaluate((view) => view.getBoundingClientRect().bottom))
    .toBeLessThan(toast!.y);
});

test('Friday’s workout that is trained today can be moved to today from its summary', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const friday = aWorkout('2027-01-08', [anEntry('squat', [{ weightKg: 100, reps: 5 }])], { name: 'Legs' });
  await seed(page, { workouts: [friday], alertsOffered: true });
  await openApp(page);
  await button(page, /^Legs, /)
    .first()
    .tap();
  await button(page, 'Start').last().tap();
  await doneBox(page, 1).tap();
  await button(page, 'Finish').tap();
  await expect(summary(page)).toContainText('Planned for Friday 8 Jan');
  await expect(button(page, 'Move to today')).toBeInViewport();

  await button(page, 'Move to today').tap();
  await expect(page.getByLabel('Wednesday 6 January 2027', { exact: true })).toContainText('Legs');
  await expect(summary(page)).not.toContainText('Planned for');
});
