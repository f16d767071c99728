import type { Page } from '@playwright/test';

import { weekDates } from '@/domain/calendar';
import { defaultSettings } from '@/domain/model';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';

import { sampleHistory, seed } from './support/seed';
import { expect, expectAccessible, openApp, test, TODAY } from './support/test';
import { card, cards, column } from './support/week';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const title = (page: Page) => page.getByRole('heading', { level: 1 });
const squats = () => anEntry('squat', Array(3).fill({ reps: 5, weightKg: 100 }));
const run = (km: number) => anEntry('run', [{ distanceM: km * 1000 }]);

const threeWorkouts = () => [
  aCompletedWorkout('2027-01-04', [squats()], { name: 'Leg day' }),
  aWorkout('2027-01-07', [run(8)], { name: 'Easy run', typeId: 'running' }),
  aWorkout('2027-01-10', [run(16)], { name: 'Long run', typeId: 'running' }),
];

async function copyAndOpenPaste(page: Page) {
  await button(page, 'Copy week').tap();
  await expect(page.getByText(/^Copied \d+ workouts?$/)).toBeVisible();
  await button(page, 'Paste week').tap();
}

test('@check-1 a fresh install shows the empty week, and a library of exercises', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('No workouts this week. Tap + on a day.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add workout on / })).toHaveCount(7);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Library' }).tap();
  await page.getByLabel('Search exercises').fill('squat');
  await expect(page.getByText('Squat', { exact: true })).toBeVisible();
});

test('@check-4 a copied week is pasted as a plan on the same weekdays', async ({ page }) => {
  await seed(page, { workouts: threeWorkouts() });
  await openApp(page);
  await copyAndOpenPaste(page);
  await expect(button(page, 'Target week: 11–17 Jan')).toBeVisible();
  await button(page, 'Paste').tap();

  await expect(title(page)).toContainText('11–17 Jan');
  await expect(cards(page, '2027-01-11')).toHaveAccessibleName(/^Leg day, 1 exercise, Strength, planned/);
  await expect(cards(page, '2027-01-14')).toHaveAccessibleName(/^Easy run, 1 exercise, Running, planned/);
  await expect(cards(page, '2027-01-17')).toHaveAccessibleName(/^Long run, 1 exercise, Running, planned/);

  await page.getByRole('button', { name: 'Show Monday' }).tap();
  await button(page, 'Start').tap();
  for (const set of [1, 2, 3]) await expect(page.getByLabel(`Set ${set} done`)).not.toBeChecked();
});

test('replace asks first, deletes only what is planned, and can be undone', async ({ page }) => {
  const target = [
    aWorkout('2027-01-12', [], { name: 'Old plan' }),
    aCompletedWorkout('2027-01-12', [squats()], { name: 'Already done' }),
  ];
  await seed(page, { workouts: [...threeWorkouts(), ...target] });
  await openApp(page);
  await copyAndOpenPaste(page);
  await page.getByRole('radio', { name: 'Replace' }).tap();
  await expectAccessible(page);
  await button(page, 'Paste').tap();
  await page
    .getByRole('dialog', { name: 'Replace 1 planned workout?' })
    .getByRole('button', { name: 'Replace' })
    .tap();

  await expect(cards(page, '2027-01-12')).toHaveText([/Already done/]);
  await expect(cards(page, '2027-01-11')).toHaveCount(1);
  await button(page, 'Undo').tap();
  await expect(cards(page, '2027-01-12')).toHaveText([/Old plan/, /Already done/]);
  await expect(cards(page, '2027-01-11')).toHaveCount(0);
});

test('"Use what I did" pastes the log in place of the plan', async ({ page }) => {
  const heavier = anEntry('squat', [
    { reps: 5, weightKg: 105, done: true, planned: { reps: 5, weightKg: 100 } },
  ]);
  await seed(page, { workouts: [aWorkout(TODAY, [heavier], { status: 'completed' })] });
  await openApp(page);
  await copyAndOpenPaste(page);
  await page.getByRole('switch', { name: 'Use what I did' }).tap();
  await button(page, 'Paste').tap();
  await expect(title(page)).toContainText('11–17 Jan');
  await expect(page.getByRole('region', { name: 'Selected day' })).toContainText('1 × 5 · 105 kg');
});

test('@faults a double tap on Paste pastes once', async ({ page }) => {
  await seed(page, { workouts: threeWorkouts() });
  await openApp(page);
  await copyAndOpenPaste(page);
  await button(page, 'Paste').evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
  await expect(page.getByText('Pasted 3 workouts into 11–17 Jan')).toBeVisible();
  await openApp(page);
  await button(page, 'Next week').tap();
  await expect(cards(page, '2027-01-11')).toHaveCount(1);
});

test('@faults in Berlin, the week of the clock change has seven days, and pastes keep their weekdays', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date('2026-10-21T09:00:00+02:00'));
  const dates = weekDates('2026-10-19');
  await seed(page, {
    workouts: dates.map((date, index) => aWorkout(date, [], { name: `Day ${index + 1}` })),
  });
  await openApp(page);
  for (const date of dates) await expect(cards(page, date)).toHaveCount(1);

  await copyAndOpenPaste(page);
  await button(page, 'Paste').tap();
  for (const [index, date] of weekDates('2026-10-26').entries()) {
    await expect(cards(page, date)).toHaveText([new RegExp(`Day ${index + 1}`)]);
  }
});

test('the arrows, the calendar and "Go to today" reach any week', async ({ page }) => {
  await openApp(page);
  await button(page, 'Previous week').tap();
  await expect(title(page)).toHaveText(/Week 53 · 2026\s*28 Dec – 3 Jan/);
  await button(page, 'Go to today').tap();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await page.getByRole('button', { name: /Go to date$/ }).tap();
  await page.getByRole('dialog').getByText('21', { exact: true }).tap();
  await expect(title(page)).toContainText('18–24 Jan');
  await expect(button(page, 'Show Thursday, selected')).toBeVisible();
});

test('the week starts on the chosen day, marks what was missed, and totals each sport', async ({ page }) => {
  const missed = aWorkout('2027-01-03', [run(5)], { name: 'Sunday run', typeId: 'running' });
  await seed(page, {
    settings: { ...defaultSettings('metric'), weekStart: 0 },
    workouts: [missed, ...threeWorkouts()],
  });
  await openApp(page);
  await expect(title(page)).toContainText('3–9 Jan');
  await expect(card(page, '2027-01-03', 'Sunday run')).toHaveAccessibleName(/missed$/);
  await expect(page.getByRole('img', { name: 'Strength: 1 of 1 workouts done' })).toHaveText('1/1');
  await expect(page.getByRole('img', { name: 'Running: 0 of 13 km done' })).toHaveText('0/13 km');
});

for (const [width, colorScheme] of [
  [320, 'light'],
  [390, 'dark'],
  [1024, 'light'],
] as const) {
  test(`@a11y at ${width} wide, ${colorScheme}, a full week fits and every control is big enough`, async ({
    page,
  }) => {
    const sample = sampleHistory({ workouts: 30, today: TODAY });
    const others = [
      aWorkout('2027-01-04', [], { name: 'Supercalifragilistic conditioning with a very long name' }),
      aWorkout('2027-01-05', [], { name: 'Skipped', status: 'skipped' }),
    ];
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme });
    await seed(page, { ...sample, workouts: [...sample.workouts, ...others] });
    await openApp(page);
    for (const date of weekDates('2027-01-04'))
      await expect(column(page, date)).toBeInViewport({ ratio: 0.99 });

    const misfits = await page.getByRole('button').evaluateAll((controls) =>
      controls
        .filter((control) => {
          const box = control.getBoundingClientRect();
          return box.width < 44 || box.height < 44 || box.left < 0 || box.right > innerWidth + 0.5;
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    );
    expect(misfits).toEqual([]);
    await expectAccessible(page);
  });
}

test('a toast stays clear of the resume bar, also when it appears as a screen closes', async ({ page }) => {
  const live = aWorkout(TODAY, [], {
    name: 'Live',
    status: 'in_progress',
    startedAt: `${TODAY}T07:50:00.000Z`,
  });
  await seed(page, { workouts: [live, aWorkout(TODAY, [], { name: 'Core' })] });
  await openApp(page);
  await button(page, /^Core, /).tap();
  await button(page, 'Workout options').tap();
  await button(page, /^Delete/).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).tap();
  const boxOf = async (name: string) => (await button(page, name).last().boundingBox())!;
  await expect.poll(async () => (await boxOf('Resume Live')).y - (await boxOf('Undo')).y).toBeGreaterThan(44);
});
