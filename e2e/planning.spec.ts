import type { Page } from '@playwright/test';

import { day, legDay, run, workout } from '@/testing/workoutFixtures';

import { seed } from './support/seed';
import { expect, expectAccessible, openApp, test } from './support/test';
import { card, cards, column, finger, lift, pointIn } from './support/week';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function fromMenu(page: Page, item: string | RegExp) {
  await button(page, 'More for this week').tap();
  await page.getByRole('dialog').getByRole('button', { name: item }).tap();
}

async function turnWeeks(page: Page, weeks: number) {
  for (let turned = 0; turned < weeks; turned++) await button(page, 'Next week').tap();
}

test('@planning @a11y a 12-week plan is laid from an empty week in three taps, and removed in one go', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Start a plan').tap();
  await expectAccessible(page);
  await button(page, /^10 km with strength/).tap();
  await expectAccessible(page);
  await button(page, 'Plan 12 weeks').tap();
  await expect(card(page, '2027-01-10', 'Long run')).toBeVisible();

  await page.reload();
  await turnWeeks(page, 11);
  await expect(card(page, '2027-03-28', '10 km race')).toBeVisible();
  await expect(button(page, /hint/i)).toBeHidden();

  await fromMenu(page, /^Remove/);
  await expect(button(page, /^Remove \d+ workouts/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Remove \d+ workouts/).tap();
  await expect(page.getByText('No workouts this week')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(card(page, '2027-03-28', '10 km race')).toBeVisible();
});

test('@planning @a11y after four days ill, the plan picks up where it stopped', async ({ page }) => {
  await openApp(page);
  await button(page, 'Start a plan').tap();
  await button(page, /^10 km with strength/).tap();
  await button(page, 'Plan 12 weeks').tap();
  await expect(card(page, '2027-01-07', 'Intervals')).toBeVisible();

  await page.clock.setSystemTime(new Date('2027-01-11T09:00:00+01:00'));
  await page.reload();
  await button(page, '3 missed workouts').tap();
  await expect(page.getByText('4 days later')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Shift \d+ workouts/).tap();

  await expect(button(page, /missed workout/)).toBeHidden();
  await expect(card(page, '2027-01-11', 'Intervals')).toBeVisible();
  await expect(card(page, '2027-01-14', 'Long run')).toBeVisible();
  await page.reload();
  await turnWeeks(page, 11);
  await expect(card(page, '2027-04-01', '10 km race')).toBeVisible();
});

test('@planning @a11y a week is shifted from the menu, and a pinned workout stays', async ({ page }) => {
  await seed(page, { workouts: [legDay(2), run(6, 16, { name: 'Race', pinned: true })] });
  await openApp(page);
  await fromMenu(page, 'Shift workouts');
  await expect(page.getByText('1 workout stays put')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Shift 1 workout').tap();
  await expect(card(page, day(3), 'Leg day')).toBeVisible();
  await expect(card(page, day(6), 'Race')).toBeVisible();
});

test('@planning @a11y @faults a week is repeated with progression, once for a double tap', async ({
  page,
}) => {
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
  await expect(cards(page, '2027-02-24')).toHaveCount(1);
  await button(page, /^Show Wednesday/).tap();
  await expect(page.getByText('4 × 5 · 117.5 kg')).toBeVisible();
});

test('@planning @a11y a hint gives its reason, and is tidied away or dismissed', async ({ page }) => {
  await seed(page, { workouts: [workout('Swim', day(3)), legDay(5), run(6, 16, { name: 'Long run' })] });
  await openApp(page);
  await button(page, /^Hint/).tap();
  await expect(page.getByText('Leg day on Saturday is the day before Long run.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Tidy my week').tap();
  await expect(card(page, '2027-01-07', 'Leg day')).toBeVisible();
  await expect(button(page, /^Hint/)).toBeHidden();

  await button(page, 'Undo').tap();
  await button(page, /^Hint/).tap();
  await button(page, /^Dismiss hint/).tap();
  await expect(page.getByText('Nothing to tidy')).toBeVisible();
});

test('@planning a hint shows while a workout is dragged over a day, and does not block the drop', async ({
  page,
}) => {
  await seed(page, { workouts: [legDay(2), run(6, 16, { name: 'Long run' })] });
  await openApp(page);
  const pointer = await finger(page);
  const hint = page.getByText('Leg day on Saturday is the day before Long run.');
  await lift(pointer, card(page, day(2), 'Leg day'));
  await pointer.move(await pointIn(column(page, day(5))));
  await expect(hint).toBeVisible();
  await pointer.move(await pointIn(column(page, day(4))));
  await expect(hint).toBeHidden();
  await pointer.move(await pointIn(column(page, day(5))));
  await pointer.up();
  await expect(card(page, day(5), 'Leg day')).toBeVisible();
  await expect(button(page, /^Hint/)).toBeVisible();
});
