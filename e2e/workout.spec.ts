import type { Page } from '@playwright/test';
import { aCompletedWorkout, anEntry, aWorkout } from '../src/testing/builders';
import { addExercise, button, doneBox, field, fillSet, planWorkout } from './support/flows';
import { seed } from './support/seed';
import { expect, expectAccessible, openApp, pauseClock, test, TODAY } from './support/test';

const column = (page: Page, day: string) =>
  page.getByRole('group', { name: new RegExp(`^${day} \\d+ January 2027$`) });
const card = (page: Page, day: string, name: string) =>
  column(page, day).getByRole('button', { name: new RegExp(`^${name},`) });
const legDay = {
  day: 'Wednesday',
  name: 'Leg day',
  exercises: [{ name: 'Squat', sets: 3, weight: '100', reps: '5' }],
};

test.describe('from a fresh install', () => {
  test.beforeEach(({ page }) => openApp(page));

  test('@check-2 a new workout with three sets appears on its day', async ({ page }) => {
    await planWorkout(page, { day: 'Tuesday', name: 'Leg day', exercises: [{ name: 'Squat', sets: 3 }] });
    await expect(field(page, 'Set 3 reps')).toBeVisible();
    await button(page, 'Back').click();
    await expect(card(page, 'Tuesday', 'Leg day')).toHaveAccessibleName(/1 exercise/);
    await expect(page.getByRole('region', { name: 'Selected day' })).toContainText('1 exercise · 3 sets');
  });

  test('@check-10 a workout note and an exercise note are there after a restart', async ({ page }) => {
    await planWorkout(page, legDay);
    await field(page, 'Notes').fill('Slept badly');
    await button(page, 'Add note').click();
    await field(page, 'Squat note').fill('Low bar <b>only</b>');
    await openApp(page);
    await card(page, 'Wednesday', 'Leg day').click();
    await expect(field(page, 'Notes')).toHaveValue('Slept badly');
    await expect(field(page, 'Squat note')).toHaveValue('Low bar <b>only</b>');
  });

  test('an untouched new workout leaves nothing behind, and an unnamed one goes by its first exercise', async ({
    page,
  }) => {
    await button(page, 'Add workout on Thursday').click();
    await button(page, 'Back').click();
    await expect(page.getByText('No workouts this week. Tap + on a day.')).toBeVisible();
    await button(page, 'Add workout on Thursday').click();
    await addExercise(page, 'Run');
    await button(page, 'Back').click();
    await expect(card(page, 'Thursday', 'Run')).toHaveAccessibleName(/Running/);
  });

  test('a mixed workout is planned, trained, finished, corrected and reopened', async ({ page }) => {
    const others = [
      { name: 'Run', distance: '5', duration: '2500' },
      { name: 'Plank', duration: '45' },
    ];
    await planWorkout(page, { ...legDay, exercises: [...legDay.exercises, ...others] });
    await button(page, 'Start').click();
    for (const set of [1, 2, 3]) await doneBox(page, set).click();
    await expect(page.getByText('5:00/km')).toBeVisible();
    await doneBox(page, 1).click();
    await button(page, 'Finish').click();
    await button(page, 'Tick the rest and finish').click();
    await openApp(page);

    await card(page, 'Wednesday', 'Leg day').click();
    await expect(field(page, 'Duration')).toHaveValue('25:45');
    await field(page, 'Duration').fill('10500');
    await button(page, 'Reopen').click();
    await expect(page.getByText('1:05:00 · 5 of 5 sets')).toBeVisible();
    await button(page, 'Finish').dblclick();
    await expect(card(page, 'Wednesday', 'Leg day')).toHaveAccessibleName(/done$/);
  });

  test('a refused value stays on screen with its cause, is not ticked, and is not dropped without a question', async ({
    page,
  }) => {
    await planWorkout(page, legDay);
    await button(page, 'Start').click();
    await field(page, 'Set 1 weight').fill('');
    await field(page, 'Set 1 weight').pressSequentially('1200');
    await doneBox(page, 1).click();
    await expect(page.getByText('Enter at most 1,000 kg')).toBeVisible();
    await expect(doneBox(page, 1)).not.toBeChecked();
    await expect(field(page, 'Set 2 weight')).toHaveValue('100');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Set 1 weight')).toHaveValue('1200');
  });

  test('a name cannot be blank or too long', async ({ page }) => {
    await planWorkout(page, legDay);
    await field(page, 'Name').fill('x'.repeat(61));
    await expect(page.getByText('Use at most 60 characters.')).toBeVisible();
    await field(page, 'Name').fill(' ');
    await expect(page.getByText('Enter a name.')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Leave without it').click();
    await expect(card(page, 'Wednesday', 'Leg day')).toBeVisible();
  });

  test('@faults a field can be emptied and typed in again, 0 stays 0, and a prefilled set logs what it shows', async ({
    page,
  }) => {
    await planWorkout(page, legDay);
    await button(page, 'Start').click();
    await doneBox(page, 1).click();
    await fillSet(page, 2, { weight: '' });
    await expect(field(page, 'Set 2 weight')).toHaveValue('');
    await fillSet(page, 2, { weight: '0' });
    await doneBox(page, 2).click();
    await openApp(page);
    await button(page, 'Resume Leg day').click();
    await expect(field(page, 'Set 1 weight')).toHaveValue('100');
    await expect(field(page, 'Set 2 weight')).toHaveValue('0');
    await expect(doneBox(page, 2)).toBeChecked();
  });

  test('@faults switching units twice mid-workout changes no value', async ({ page }) => {
    await planWorkout(page, { ...legDay, exercises: [{ name: 'Squat', weight: '61.3' }] });
    await button(page, 'Start').click();
    for (const [system, shown] of [
      ['Imperial', '135'],
      ['Metric', '61.3'],
    ] as const) {
      await button(page, 'Back').click();
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('radio', { name: system }).click();
      await button(page, 'Resume Leg day').click();
      await field(page, 'Set 1 weight').click();
      await expect(field(page, 'Set 1 weight')).toHaveValue(shown);
    }
  });

  test('the rest counts down, moves by 15 s, survives a reload and is skipped', async ({ page }) => {
    await planWorkout(page, legDay);
    await button(page, 'Start').click();
    await pauseClock(page);
    await doneBox(page, 1).click();
    await expect(page.getByRole('timer')).toHaveText('1:30');
    await button(page, '+15 s').click();
    await button(page, '+15 s').click();
    await button(page, '−15 s').click();
    await expect(page.getByRole('timer')).toHaveText('1:45');
    await page.clock.resume();
    await openApp(page);
    await button(page, 'Resume Leg day').click();
    await expect(page.getByText('Next set: Squat')).toBeVisible();
    await button(page, 'Skip').click();
    await expect(page.getByRole('timer')).toBeHidden();
  });

  test('@faults the last field of a long workout, and Start, stay in reach on a small screen', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 340 });
    await planWorkout(page, { ...legDay, exercises: [{ name: 'Squat', sets: 8 }] });
    await field(page, 'Set 8 reps').click();
    await expect(field(page, 'Set 8 reps')).toBeInViewport({ ratio: 0.99 });
    await expect(button(page, 'Start')).toBeInViewport({ ratio: 1 });
  });

  test('a template is written in its editor and laid on a day', async ({ page }) => {
    await page.getByRole('tab', { name: 'Library' }).click();
    await page.getByRole('tab', { name: /templates/i }).click();
    await button(page, 'New template').click();
    await addExercise(page, 'Squat');
    await button(page, 'Save').click();
    await expect(page.getByText('Enter a name.')).toBeVisible();
    await field(page, 'Name').fill('Aardvark');
    await button(page, 'Save').click();
    await page.getByRole('tab', { name: 'Week' }).click();
    await button(page, 'Add workout on Friday').click();
    await button(page, 'Use a template').click();
    await page.getByRole('dialog').getByText('Aardvark').click();
    await expect(field(page, 'Name')).toHaveValue('Aardvark');
    await expect(page.getByRole('group', { name: 'Squat' })).toBeVisible();
  });
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('@faults a decimal comma and a decimal dot both work', async ({ page }) => {
    await openApp(page);
    await planWorkout(page, legDay);
    await fillSet(page, 1, { weight: '65,5' });
    await fillSet(page, 3, { weight: '62.5' });
    await expect(page.getByRole('group', { name: 'Squat' })).toContainText('3 × 5 · 62.5–65.5 kg');
  });
});

test('@logging lifting: last time, warm-ups, plates, a record, and sets and exercises changed on the way', async ({
  page,
}) => {
  const lastTime = [
    anEntry('squat', [
      { weightKg: 100, reps: 5 },
      { weightKg: 100, reps: 4 },
    ]),
  ];
  await seed(page, { workouts: [aCompletedWorkout('2026-10-01', lastTime)] });
  await openApp(page);
  await planWorkout(page, { ...legDay, exercises: [{ name: 'Squat', weight: '102.5' }] });
  await button(page, 'Start').click();
  await expect(page.getByRole('group', { name: 'Squat' })).toContainText('100 × 4');
  await expect(page.getByText('Per side 25 + 15 + 1.25')).toBeVisible();
  await button(page, 'Warm up').click();
  await expect(field(page, 'Warm-up 1 weight')).toHaveValue('20');
  await doneBox(page, 1).click();
  await expect(page.getByRole('img', { name: 'Personal record · Heaviest' })).toBeVisible();

  await button(page, 'Add set').click();
  await button(page, 'Set 3 options').click();
  await button(page, 'Remove set').click();
  await expect(doneBox(page, 3)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(doneBox(page, 3)).toBeVisible();

  await button(page, 'Squat options').click();
  await button(page, 'Swap exercise').click();
  await page.getByLabel('Search exercises').fill('front squat');
  await button(page, 'Front Squat').click();
  await button(page, 'Front Squat options').click();
  await button(page, 'Remove exercise').click();
  await expect(page.getByText(/1 of 1 set$/)).toBeVisible();
});

test('@faults in the editor, the last of twenty exercises is dragged to the top and stays there', async ({
  page,
}) => {
  const entries = Array.from({ length: 20 }, (_, index) =>
    anEntry(index === 19 ? 'deadlift' : 'squat', [{ reps: index + 1 }]),
  );
  await seed(page, { workouts: [aWorkout(TODAY, entries, { name: 'Long' })] });
  await openApp(page);
  await card(page, 'Wednesday', 'Long').click();
  const deadlift = button(page, /^Deadlift/);
  await deadlift.scrollIntoViewIfNeeded();
  // A hold takes only once the list has measured its cards and come to rest.
  await page.waitForTimeout(2000);
  const width = async () => (await deadlift.boundingBox())!.width;
  const restingWidth = await width();
  await deadlift.hover();
  await page.mouse.down();
  await expect.poll(width).toBeGreaterThan(restingWidth + 10);
  await page.mouse.move(190, 90, { steps: 40 });
  await expect(page.getByRole('group', { name: 'Squat' })).toBeInViewport({ ratio: 1 });
  await page.mouse.move(190, 70, { steps: 10 });
  await expect
    .poll(async () => (await page.getByRole('group', { name: 'Squat' }).boundingBox())!.y)
    .toBeGreaterThan(150);
  await page.mouse.up();
  await expect(page.getByText('Exercise moved')).toBeVisible();
  await expect(deadlift).toHaveAttribute('aria-expanded', 'false');
  await openApp(page);
  await expect(page.getByRole('region', { name: 'Selected day' })).toContainText(
    /Deadlift.*1 × 20.*Squat.*1 × 1/,
  );
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`@a11y the editor, the live screen and their sheets (${colorScheme})`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page);
    await planWorkout(page, { ...legDay, exercises: [...legDay.exercises, { name: 'Run' }] });
    async function checkSheet(...taps: (string | RegExp)[]) {
      for (const name of taps) await button(page, name).click();
      await expect(button(page, 'Close')).toBeVisible();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
    }
    await expectAccessible(page);
    for (const name of [/^Date/, /^Type/, 'Intervals', 'Workout options']) await checkSheet(name);
    await button(page, 'Start').click();
    await doneBox(page, 1).click();
    await expectAccessible(page);
    await checkSheet('Set 2 options');
    await checkSheet('Squat options', 'Rest time');
    await checkSheet('Squat options', 'EMOM or AMRAP');
    await checkSheet('Squat options');
    await checkSheet('Finish');
    await button(page, 'Back').click();
    await expect(button(page, /^Resume Leg day/)).toBeVisible();
    await expectAccessible(page);
    await checkSheet(/Go to date$/);
    await checkSheet('More for this week');
    await checkSheet('Actions for Leg day', 'Delete');
  });
}

for (const [exerciseId, distanceM, figure] of [
  ['swim', 1644.71, '1644.71'],
  ['ride', 160_934, '160.934'],
] as const) {
  test(`a ${exerciseId}’s distance of ${figure} fits its field, beside last time’s`, async ({ page }) => {
    await seed(page, { workouts: [aWorkout(TODAY, [anEntry(exerciseId, [{ distanceM }])])] });
    await openApp(page);
    await button(page, /^Workout, /)
      .first()
      .tap();
    const distance = field(page, 'Set 1 distance');
    await expect(distance).toHaveValue(figure);
    await expect(page.getByText('Last time')).toBeVisible();
    await page.evaluate(() => document.fonts.ready);
    expect(await distance.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  });
}
