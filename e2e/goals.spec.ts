import type { Page } from '@playwright/test';

import { aGoal } from '@/testing/goalFixtures';
import { aPlannedRun, aRun } from '@/testing/workoutFixtures';

import { button, doneBox, field, planWorkout } from './support/flows';
import { sampleHistory, seed } from './support/seed';
import { expect, expectAccessible, openApp, test, TODAY } from './support/test';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const card = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const openTab = (page: Page, name: string) =>
  page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name }).click();
const goalsNamed = (count: number) =>
  Array.from({ length: count }, (_, index) => aGoal({ id: `${index}`, title: `Goal ${index + 1}` }));

async function startGoal(page: Page, title: string, metric: string, scope?: string) {
  await openTab(page, 'Goals');
  await button(page, 'New goal').click();
  await field(page, 'Title').fill(title);
  await radio(page, metric).click();
  if (!scope) return;
  await button(page, /^Exercise or type/).click();
  await radio(page, scope).click();
}

test('@check-7 225 lb on an imperial exercise counts as 102.1 kg', async ({ page }) => {
  await seed(page, {
    exercisePreferences: [{ id: 'squat', unitOverride: 'imperial', defaultRestSec: null, notes: '' }],
  });
  await openApp(page);
  await planWorkout(page, {
    day: 'Wednesday',
    name: 'Leg day',
    exercises: [{ name: 'Squat', weight: '225', reps: '1' }],
  });
  await button(page, 'Start').click();
  await doneBox(page, 1).click();
  await button(page, 'Finish').click();
  await expect(page.getByText('1 × 1 · 225 lb').filter({ visible: true })).toBeVisible();

  await startGoal(page, 'Squat 120', 'Max weight', 'One exercise…');
  await page.getByLabel('Search exercises').fill('Squat');
  await page.getByRole('dialog').getByText('Squat', { exact: true }).first().click();
  await expect(radio(page, 'lb')).toBeChecked();
  await radio(page, 'kg').click();
  await field(page, 'Target').fill('120');
  await button(page, 'Save').click();
  await expect(card(page, 'Squat 120')).toContainText('102.1/120 kg');
});

test('@check-8 a sixth goal opens the Paywall, and nothing is saved', async ({ page }) => {
  await seed(page, { goals: goalsNamed(4) });
  await openApp(page);
  await startGoal(page, 'Goal 5', 'Sessions');
  await field(page, 'Target').fill('10');
  await button(page, 'Save').click();

  await button(page, 'New goal').click();
  await expect(page.getByRole('dialog', { name: 'Hybrid Planner PRO' })).toBeVisible();
  await button(page, 'Not now').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openApp(page);
  await openTab(page, 'Goals');
  await expect(card(page, 'Goal \\d')).toHaveCount(5);
});

test('@check-9 a 6 km run takes a goal from 95 to 101 of 100 km', async ({ page }) => {
  await seed(page, { workouts: [aRun('2027-01-02', 50), aRun('2027-01-04', 45)] });
  await openApp(page);
  await startGoal(page, '100 km running', 'Distance', 'Running');
  await field(page, 'Target').fill('100');
  await expect(page.getByText('Already counts: 95 km from 2 workouts')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(card(page, '100 km running')).toContainText('95/100 km');

  await openTab(page, 'Week');
  await planWorkout(page, {
    day: 'Wednesday',
    name: 'Lunch run',
    exercises: [{ name: 'Run', distance: '6' }],
  });
  await button(page, 'Start').click();
  await doneBox(page, 1).click();
  await button(page, 'Finish').click();
  await expect(page.getByText(/Goal reached/)).toBeVisible();

  await openApp(page);
  await openTab(page, 'Goals');
  await expect(card(page, '100 km running')).toContainText('101/100 km');
  await expect(card(page, '100 km running')).toContainText('Achieved 6 Jan');
  await card(page, '100 km running').click();
  await button(page, /^Lunch run.*\+6 km/).click();
  await expect(field(page, 'Name')).toHaveValue('Lunch run');
});

test('a weekly goal has a streak, and a race goal a time', async ({ page }) => {
  const runs = [aRun('2026-12-29', 21.0975, 6492), aRun('2027-01-02', 5), aRun('2027-01-05', 5)];
  await seed(page, { workouts: [...runs, aPlannedRun('2027-01-09', 10)] });
  await openApp(page);
  await startGoal(page, 'Run twice a week', 'Sessions', 'Running');
  await field(page, 'Target').fill('2');
  await radio(page, 'Weekly').click();
  await button(page, 'Save').click();
  await expect(card(page, 'Run twice')).toContainText('1/2Every week · 1 in a row');

  await startGoal(page, 'Half under 1:45', 'Best time');
  await button(page, /^Distance:/).click();
  await radio(page, 'Half marathon').click();
  await field(page, 'Target').fill('14500');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose the sport or exercise that the time is for.')).toBeVisible();
  await button(page, /^Exercise or type/).click();
  await radio(page, 'Running').click();
  await button(page, /^Start date/).click();
  await button(page, 'Yesterday').click();
  await button(page, 'Save').click();
  await expect(card(page, 'Half under')).toContainText('–/1:45:00');

  await card(page, 'Run twice').click();
  await expect(page.getByText('Reaches the target on 9 Jan')).toBeVisible();
});

test('an edit is not lost without a question, and changes the status', async ({ page }) => {
  await seed(page, { goals: [aGoal()], workouts: [aRun('2027-01-02', 60)] });
  await openApp(page);
  await openTab(page, 'Goals');
  await card(page, '100 km running').click();
  await button(page, 'Edit goal').click();
  await field(page, 'Target').fill('59,5');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('60/59.5 km').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Achieved 2 Jan').filter({ visible: true })).toBeVisible();
});

test('the list keeps its place behind another tab', async ({ page }) => {
  await seed(page, { goals: goalsNamed(20) });
  await openApp(page);
  await openTab(page, 'Goals');
  await card(page, 'Goal 20').scrollIntoViewIfNeeded();
  await openTab(page, 'Week');
  await expect(button(page, 'Next week')).toBeVisible();
  await openTab(page, 'Goals');
  await expect(card(page, 'Goal 20')).toBeInViewport();
});

test('@a11y the empty list, and the editor with its errors and pickers', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Goals');
  await expect(page.getByText('Set your first goal.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Set a goal').click();
  await radio(page, 'Best time').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a target.')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^End date/).click();
  await expect(radio(page, 'No end')).toBeVisible();
  await expectAccessible(page);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`@a11y the goal screens have no violations in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await seed(page, sampleHistory({ workouts: 80, today: TODAY }));
    await openApp(page);
    await openTab(page, 'Goals');
    await expect(page.getByRole('slider')).toBeVisible();
    await expectAccessible(page);
    await card(page, 'Lift twice a week').click();
    await expect(page.getByText('Recent weeks')).toBeVisible();
    await expectAccessible(page);
  });
}
