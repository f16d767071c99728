import type { Locator, Page } from '@playwright/test';
import { defaultSettings, type Entry, type UnitSystem } from '../src/domain/model';
import { toStored } from '../src/domain/units';
import { anEntry, aWorkout } from '../src/testing/builders';
import { addExercise, button, doneBox, field, planWorkout } from './support/flows';
import { seed } from './support/seed';
import { expect, expectAccessible, openApp, test, TODAY } from './support/test';

const summary = (page: Page) => page.getByRole('region', { name: 'Workout summary' });
const player = (page: Page) => page.getByRole('region', { name: 'Player' });
const exercise = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const twice = <T>(set: T) => [set, set];

/** Taps, and keeps count. */
function thumb() {
  const counter = {
    taps: 0,
    async tap(control: Locator) {
      await control.tap();
      counter.taps += 1;
    },
  };
  return counter;
}

async function launchWith(page: Page, entries: Entry[], unitSystem: UnitSystem = 'metric') {
  const workouts = [aWorkout(TODAY, entries, { name: 'Today' })];
  await seed(page, { workouts, settings: defaultSettings(unitSystem), alertsOffered: true });
  await openApp(page);
}

async function reloadAndResume(page: Page) {
  await openApp(page);
  await button(page, /^Resume \w/).tap();
}

test('@logging a strength day with a superset: two taps to the first set, and one for each after', async ({
  page,
}) => {
  const group = { id: 'pair', kind: 'superset' as const };
  await launchWith(page, [
    anEntry('squat', twice({ weightKg: 100, reps: 5 })),
    anEntry('bench-press', twice({ weightKg: 70, reps: 8 }), { group }),
    anEntry('barbell-row', twice({ weightKg: 60, reps: 10 }), { group }),
  ]);
  const hand = thumb();
  const tick = (name: string, set: number) =>
    hand.tap(exercise(page, name).getByRole('checkbox', { name: `Set ${set} done` }));
  await hand.tap(button(page, 'Start'));
  await tick('Squat', 1);
  await expect(page.getByText('1 of 6 sets').last()).toBeVisible();
  expect(hand.taps).toBe(2);

  await tick('Squat', 2);
  await tick('Bench Press', 1);
  await expect(page.getByRole('timer')).toBeHidden();
  await reloadAndResume(page);
  await tick('Barbell Row', 1);
  await expect(page.getByText('Next set: Bench Press')).toBeVisible();
  await tick('Bench Press', 2);
  await tick('Barbell Row', 2);
  expect(hand.taps).toBe(1 + 6);

  await button(page, 'Finish').tap();
  await expect(summary(page)).toContainText('3320 kg');
  await page.getByRole('radio', { name: 'Effort 7' }).tap();
  await expect(page.getByRole('radio', { name: 'Effort 7' })).toBeChecked();
  await expectAccessible(page);
});

test('@logging a track session is written in one step, and timed with one tap a repeat', async ({ page }) => {
  await openApp(page);
  await planWorkout(page, { day: 'Wednesday', name: 'Track', exercises: [{ name: 'Track Repeats' }] });
  await button(page, 'Intervals').tap();
  await field(page, 'Each').fill('800');
  await button(page, 'Set intervals').tap();
  await openApp(page);
  await expect(page.getByText('6 × 800 m, 90 s rest')).toBeVisible();

  const hand = thumb();
  await hand.tap(button(page, 'Start'));
  await hand.tap(button(page, 'Start stopwatch'));
  for (let repeat = 1; repeat <= 6; repeat++) {
    await expect(player(page)).toContainText(`Track Repeats${repeat} of 6`);
    await page.clock.fastForward(180_000);
    if (repeat === 3) await reloadAndResume(page);
    await hand.tap(button(page, 'Done'));
    await expect(doneBox(page, repeat)).toBeChecked();
    await expect(field(page, `Set ${repeat} duration`)).toHaveValue(/^3:\d\d$/);
    await page.clock.fastForward(90_000);
  }
  expect(hand.taps).toBe(2 + 6);
  await button(page, 'Finish').tap();
  await expect(summary(page)).toContainText('4800 m');
});

test('@logging a swim in a yard pool stays in yards, with its pace per 100', async ({ page }) => {
  const hundred = { distanceM: toStored(100, 'yd'), durationSec: 105 };
  await launchWith(page, [anEntry('swim', [hundred, hundred, hundred], { restSec: 20 })], 'imperial');
  const hand = thumb();
  await hand.tap(button(page, 'Start'));
  await hand.tap(doneBox(page, 1));
  await expect(field(page, 'Set 1 distance')).toHaveValue('100');
  await reloadAndResume(page);
  await hand.tap(doneBox(page, 2));
  await hand.tap(doneBox(page, 3));
  expect(hand.taps).toBe(1 + 3);
  await button(page, 'Finish').tap();
  await expect(summary(page)).toContainText('300 yd');
  await expect(summary(page)).toContainText('1:45/100 yd');
});

test('@logging a yoga flow plays itself, pauses, and is right after a reload', async ({ page }) => {
  const poses = ['yoga', 'plank', 'stretching'].map((id) =>
    anEntry(id, [{ durationSec: 120 }], { restSec: 0 }),
  );
  await launchWith(page, poses);
  await button(page, 'Start').tap();
  await button(page, 'Start timer').tap();
  await page.clock.fastForward(130_000);
  await expect(exercise(page, 'Plank')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Pause').tap();
  await page.clock.fastForward(600_000);
  await reloadAndResume(page);
  await expect(page.getByText('1 of 3 sets').last()).toBeVisible();
  await button(page, 'Resume').tap();
  await page.clock.fastForward(240_000);
  await expect(page.getByText('3 of 3 sets').last()).toBeVisible();
  await button(page, 'Finish').tap();
  await expect(summary(page)).toContainText('Today done');
});

test('@logging a fitness race is sixteen splits, and its runs count as running', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add workout on Wednesday').tap();
  await button(page, 'Use a template').tap();
  await page.getByRole('dialog').getByRole('textbox').fill('fitness race');
  await page.getByRole('dialog').getByText('Fitness Race', { exact: true }).tap();
  const hand = thumb();
  await hand.tap(button(page, 'Start'));
  await hand.tap(button(page, 'Start stopwatch'));
  for (let leg = 1; leg <= 16; leg++) {
    await page.clock.fastForward(240_000);
    if (leg === 9) await reloadAndResume(page);
    await hand.tap(button(page, leg < 16 ? 'Split' : 'Done'));
    await expect(page.getByText(`${leg} of 16 sets`).last()).toBeVisible();
  }
  expect(hand.taps).toBe(2 + 16);
  await button(page, 'Finish').tap();
  await expect(summary(page)).toContainText('Fitness Race done');
  await expect(page.getByText('8/8 km')).toBeVisible();
});

test('@logging yesterday’s run is recorded in two taps, and an unplanned one in one form', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Add workout on Tuesday').tap();
  await addExercise(page, 'Run');
  await field(page, 'Set 1 distance').fill('8');
  await button(page, 'Back').tap();
  await button(page, 'Log as done').tap();
  await expectAccessible(page);
  await button(page, 'Save').tap();
  await expect(page.getByText('8/8 km')).toBeVisible();

  await button(page, 'More for this week').tap();
  await button(page, /^Log a workout/).tap();
  await field(page, 'Distance').fill('5');
  await field(page, 'Duration').pressSequentially('2500');
  await expectAccessible(page);
  await button(page, 'Save').tap();
  await expect(summary(page)).toContainText('5:00/km');
});

test('@logging a key pressed the moment a field takes the focus is kept', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add workout on Tuesday').tap();
  await addExercise(page, 'Run');
  await field(page, 'Set 1 distance').fill('8');
  await field(page, 'Name').focus();

  // As on a busy page, where keys are handled before timers.
  await page.clock.pauseAt(`${TODAY}T23:00+01:00`);
  await field(page, 'Set 1 distance').focus();
  await page.keyboard.press('2');
  await page.clock.resume();
  await page.clock.runFor(10);
  await page.keyboard.press('1');
  await expect(field(page, 'Set 1 distance')).toHaveValue('21');
});

test('@logging a run is logged straight after launch, once its time is one that can be run', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'More for this week').tap();
  await button(page, /^Log a workout/).tap();
  await field(page, 'Distance').fill('1');
  await field(page, 'Duration').pressSequentially('45');
  await button(page, 'Save').tap();
  await expect(page.getByText('That is too fast for the distance.')).toBeVisible();
  await field(page, 'Duration').fill('430');
  await button(page, 'Save').tap();
  await expect(page.getByText('Run logged')).toBeVisible();
});

test('@logging a live set with minutes typed as seconds is not ticked', async ({ page }) => {
  await launchWith(page, [anEntry('run', [{ distanceM: 10_000 }])]);
  await button(page, 'Start').tap();
  await field(page, 'Set 1 duration').pressSequentially('45');
  await doneBox(page, 1).tap();
  await expect(page.getByText('For 45 min, type 45:00.')).toBeVisible();
  await expect(doneBox(page, 1)).not.toBeChecked();
  await button(page, 'Finish').tap();
  await button(page, 'Tick the rest and finish').tap();
  await button(page, 'Put it right').tap();
  await field(page, 'Set 1 duration').fill('4500');
  await doneBox(page, 1).tap();
  await expect(doneBox(page, 1)).toBeChecked();
});
