import type { Page } from '@playwright/test';

import { day, legDay, run } from '@/testing/planningFixtures';
import { workout } from '@/testing/weekFixtures';

import { seed } from './support/seed';
import { expect, expectAccessible, openApp, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const column = (page: Page, date: string) => page.getByLabel(date, { exact: true });

async function fromMenu(page: Page, item: string | RegExp) {
  await button(page, 'More for this week').tap();
  await page.getByRole('dialog').getByRole('button', { name: item }).tap();
}

async function turnWeeks(page: Page, weeks: number) {
  for (let turned = 0; turned < weeks; turned++) await button(page, 'Next week').tap();
}

test('@planning a 12-week plan is laid from an empty week in three taps, and removed in one go', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Start a plan').tap();
  await expectAccessible(page);
  await button(page, /^10 km with strength/).tap();
  await expectAccessible(page);
  await button(page, 'Plan 12 weeks').tap();
  await expect(column(page, 'Sunday 10 January 2027')).toContainText('Long run');

  await page.reload();
  await turnWeeks(page, 11);
  await expect(column(page, 'Sunday 28 March 2027')).toContainText('10 km race');
  await expect(button(page, /hint/i)).toBeHidden();

  await fromMenu(page, /^Remove/);
  await button(page, /^Remove \d+ workouts/).tap();
  await expect(page.getByText('No workouts this week')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(column(page, 'Sunday 28 March 2027')).toContainText('10 km race');
});

test('@planning after four days ill, the plan picks up where it stopped', async ({ page }) => {
  await openApp(page);
  await button(page, 'Start a plan').tap();
  await button(page, /^10 km with strength/).tap();
  await button(page, 'Plan 12 weeks').tap();
  await expect(column(page, 'Thursday 7 January 2027')).toContainText('Intervals');

  await page.clock.setSystemTime(new Date('2027-01-11T09:00:00+01:00'));
  await page.reload();
  await button(page, '3 missed workouts').tap();
  await expect(page.getByText('4 days later')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Shift \d+ workouts/).tap();

  await expect(button(page, /missed workout/)).toBeHidden();
  await expect(column(page, 'Monday 11 January 2027')).toContainText('Intervals');
  await expect(column(page, 'Thursday 14 January 2027')).toContainText('Long run');
  await page.reload();
  await turnWeeks(page, 11);
  await expect(column(page, 'Thursday 1 April 2027')).toContainText('10 km race');
});

test('@planning @faults a week is repeated with progression, once for a double tap', async ({ page }) => {
  await seed(page, { workouts: [legDay(2), run(6, 16, { name: 'Long run' })] });
  await openApp(page);
  await fromMenu(page, 'Repeat this week');
  await expect(page.getByText('Run 16 → 21.4 km')).toBeVisible();
  await expect(page.getByText('Squat 102.5 → 117.5 kg')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Plan 8 weeks').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await expect(page.getByText('Planned 8 weeks')).toBeVisible();

  await page.reload();
  await turnWeeks(page, 7);
  await expect(column(page, 'Wednesday 24 February 2027').getByText('Leg day')).toHaveCount(1);
  await button(page, /^Show Wednesday/).tap();
  await expect(page.getByText('4 × 5 · 117.5 kg')).toBeVisible();
});

test('@planning a hint gives its reason, and is tidied away or dismissed', async ({ page }) => {
  await seed(page, { workouts: [workout('Swim', day(3)), legDay(5), run(6, 16, { name: 'Long run' })] });
  await openApp(page);
  await button(page, /^Hint/).tap();
  await expect(page.getByText('Leg day on Saturday is the day before Long run.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Tidy my week').tap();
  await expect(column(page, 'Thursday 7 January 2027')).toContainText('Leg day');
  await expect(button(page, /^Hint/)).toBeHidden();

  await button(page, 'Undo').tap();
  await button(page, /^Hint/).tap();
  await button(page, /^Dismiss hint/).tap();
  await expect(page.getByText('Nothing to tidy')).toBeVisible();
});
