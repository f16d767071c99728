import type { Page } from '@playwright/test';

import { aRun, aSquatDay } from '@/testing/workoutFixtures';

import { button, field } from './support/flows';
import { sampleHistory, seed } from './support/seed';
import { expect, expectAccessible, openApp, test, TODAY } from './support/test';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

const WORKOUTS = [
  aRun('2024-03-05', 21, 7200, { notes: 'Left knee ached on the bridge' }),
  aRun('2026-12-15', 10, 3000),
  aSquatDay('2026-12-21', 100),
  aSquatDay('2027-01-04', 105, 5, { notes: 'Knee sleeves' }),
  aRun('2027-01-05', 8, 2400),
];

async function openProgress(page: Page) {
  await openApp(page);
  await page.getByRole('tab', { name: 'Goals' }).click();
  await page.getByRole('tab', { name: 'Progress' }).click();
}

test('@a11y says what to do while there is no history', async ({ page }) => {
  await openProgress(page);
  await expect(page.getByText('Finish a workout, or import your history')).toBeVisible();
  await expectAccessible(page);
});

test('totals a range, and gives a bar to a touch and to the keyboard', async ({ page }) => {
  await seed(page, { workouts: WORKOUTS });
  await openProgress(page);
  await radio(page, 'Distance').click();
  await radio(page, '4 wk').click();
  const chart = page.getByRole('slider', { name: 'Total distance per week, by sport: 18 km in all' });
  await chart.tap({ position: { x: 60, y: 80 } });
  await expect(page.getByText('14–20 Dec · 10 km')).toBeVisible();
  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', '21–27 Dec · 0 km');

  await radio(page, 'All').click();
  await expect(
    page.getByRole('slider', { name: 'Total distance per month, by sport: 39 km in all' }),
  ).toBeVisible();
});

test('the calendar jumps to a week, and keeps its place', async ({ page }) => {
  await seed(page, { workouts: WORKOUTS });
  await openProgress(page);
  await button(page, 'Previous month').click();
  await button(page, 'Week of 14–20 Dec: 1 workout').click();
  await expect(page.getByLabel('Tuesday 15 December 2026').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Goals' }).click();
  await expect(button(page, /^Dec 2026/)).toBeVisible();
});

test("@a11y a record opens its exercise's trend and past sessions", async ({ page }) => {
  await seed(page, { workouts: WORKOUTS });
  await openProgress(page);
  await button(page, /^Squat Heaviest · 4 Jan 105 kg/).click();
  await expect(page.getByRole('slider', { name: 'Est. 1RM over 2 sessions' })).toHaveAttribute(
    'aria-valuetext',
    '4 Jan · 122.5 kg',
  );
  await expect(button(page, /105\s×\s5.*Knee sleeves/)).toBeVisible();
  await expectAccessible(page);
});

test('@a11y search finds a note from years ago, and opens its workout', async ({ page }) => {
  await seed(page, { workouts: WORKOUTS });
  await openProgress(page);
  await button(page, 'Search workouts').click();
  await field(page, 'Search workouts and notes').fill('knee');
  await expect(page.getByText('2 workouts', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, /5 Mar 2024.*Left knee/).click();
  await expect(field(page, 'Name')).toHaveValue('Easy run');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`@a11y Progress has no violations in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await seed(page, sampleHistory({ workouts: 80, today: TODAY }));
    await openProgress(page);
    await expect(page.getByText('Sets per muscle')).toBeVisible();
    await expectAccessible(page);
  });
}
