import type { Page } from '@playwright/test';
import { range } from 'remeda';

import type { Workout } from '@/domain/model';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';

import { seed } from './support/seed';
import { expect, expectAccessible, openApp, pauseClock, test, TODAY } from './support/test';
import { card, cards, column, drag, finger, lift, mouse, pointIn } from './support/week';

const [TUESDAY, THURSDAY, FRIDAY] = ['2027-01-05', '2027-01-07', '2027-01-08'];

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const title = (page: Page) => page.getByRole('heading', { level: 1 });
const selectedDay = (page: Page) => page.getByRole('region', { name: 'Selected day' });
const row = (page: Page, exercise: string) =>
  selectedDay(page).getByRole('button', { name: new RegExp(`^${exercise} `) });

const legDay = (date: string) =>
  aWorkout(
    date,
    [anEntry('squat', Array(3).fill({ reps: 5, weightKg: 100 })), anEntry('run', [{ distanceM: 2000 }])],
    {
      name: 'Leg day',
    },
  );
const twentyOn = (date: string) => range(1, 21).map((number) => aWorkout(date, [], { name: `No ${number}` }));

async function openWith(page: Page, ...workouts: Workout[]) {
  await seed(page, { workouts });
  await openApp(page);
}

test('@check-3 a workout dragged to Thursday by touch is still there after a restart', async ({ page }) => {
  await openWith(page, legDay(TUESDAY));
  await drag(await finger(page), card(page, TUESDAY, 'Leg day'), column(page, THURSDAY));
  await expect(card(page, THURSDAY, 'Leg day')).toBeVisible();

  await page.reload();
  await expect(card(page, THURSDAY, 'Leg day')).toBeVisible();
  await expect(cards(page, TUESDAY)).toHaveCount(0);
});

for (const [input, pointerOn] of [
  ['touch', finger],
  ['mouse', mouse],
] as const) {
  test.describe(`by ${input}`, () => {
    test('the card follows, its slot is shown, and the drop can be undone', async ({ page }) => {
      await openWith(page, legDay(TUESDAY), aCompletedWorkout(THURSDAY, [], { name: 'Done' }));
      const pointer = await pointerOn(page);
      const target = await pointIn(card(page, THURSDAY, 'Done'), 0.25);
      await lift(pointer, card(page, TUESDAY, 'Leg day'));
      await pointer.move(target);

      await expect(page.getByText('Move to Thursday 7 Jan')).toBeVisible();
      await expect.poll(async () => (await pointIn(page.getByTestId('lifted'))).x).toBeCloseTo(target.x, -1);
      expect((await pointIn(page.getByTestId('landing-place'))).y).toBeLessThan(target.y);
      await pointer.up();
      await expect(cards(page, THURSDAY)).toHaveText([/Leg day/, /Done/]);

      await button(page, 'Undo').click();
      await expect(cards(page, TUESDAY)).toHaveText([/Leg day/]);
    });

    test('holding over an arrow turns the week, and the drag goes on there', async ({ page }) => {
      await page.setViewportSize({ width: 390, height: 480 });
      await openWith(page, legDay(TODAY));
      const pointer = await pointerOn(page);
      const arrow = await pointIn(button(page, 'Next week'));
      await lift(pointer, card(page, TODAY, 'Leg day'));
      // The test moves the clock itself, so that the week turns once however slow the machine is.
      await pauseClock(page);
      await pointer.move(arrow);
      await page.clock.runFor(100);
      await expect(page.getByText('Hold for the next week')).toBeVisible();
      await page.clock.runFor(700);
      await expect(title(page)).toContainText('11–17 Jan');

      await pointer.move(await pointIn(column(page, '2027-01-15')));
      await page.clock.runFor(100);
      await page.clock.resume();
      await expect(page.getByText('Move to Friday 15 Jan')).toBeVisible();
      await pointer.up();
      await expect(card(page, '2027-01-15', 'Leg day')).toBeVisible();
    });

    test('an exercise goes into another workout with its sets, or starts one on an empty day', async ({
      page,
    }) => {
      await openWith(page, legDay(TODAY), aWorkout(THURSDAY, [], { name: 'Extra' }));
      const pointer = await pointerOn(page);
      await drag(pointer, row(page, 'Squat'), card(page, THURSDAY, 'Extra'));
      await expect(card(page, THURSDAY, 'Extra')).toHaveAccessibleName(/^Extra, 1 exercise/);
      await expect(row(page, 'Squat')).toContainText('3 × 5 · 100 kg');

      await page.getByRole('button', { name: 'Show Wednesday' }).click();
      await drag(pointer, row(page, 'Run'), column(page, FRIDAY));
      await expect(cards(page, FRIDAY)).toHaveAccessibleName('Run, 1 exercise, Running, planned');
      await expect(cards(page, TODAY)).toHaveAccessibleName(/^Leg day, 0 exercises/);
    });

    test('a swipe that starts on a card turns the week, and a short one opens nothing', async ({ page }) => {
      await openWith(page, legDay(FRIDAY));
      const pointer = await pointerOn(page);
      const start = await pointIn(card(page, FRIDAY, 'Leg day'));
      await pauseClock(page);
      for (const path of [[-40, 20, 19, 18], [-200]]) {
        await pointer.down(start);
        for (const offset of path) await pointer.move({ ...start, x: start.x + offset });
        await pointer.up();
        await page.clock.runFor(500);
      }
      await page.clock.resume();
      await expect(title(page)).toContainText('11–17 Jan');
      await button(page, 'Previous week').click();
      await expect(card(page, FRIDAY, 'Leg day')).toBeVisible();
    });

    test('a card that is put straight back, or dropped on nothing, stays and does not open', async ({
      page,
    }) => {
      await openWith(page, legDay(TUESDAY));
      const pointer = await pointerOn(page);
      await lift(pointer, card(page, TUESDAY, 'Leg day'));
      await pointer.up();
      await expect(page.getByTestId('lifted')).toHaveCount(0);
      await drag(pointer, card(page, TUESDAY, 'Leg day'), page.getByRole('tab', { name: 'Goals' }));
      await expect(card(page, TUESDAY, 'Leg day')).toBeVisible();
      await expect(button(page, 'Undo')).toHaveCount(0);
    });
  });
}

test('exercises and workouts can be reordered in the selected day', async ({ page }) => {
  await openWith(page, legDay(TODAY), aWorkout(TODAY, [], { name: 'Extra' }));
  const pointer = await finger(page);
  await drag(pointer, row(page, 'Run'), row(page, 'Squat'), 0.2);
  await expect(selectedDay(page)).toContainText(/Run.*Squat/);
  await drag(pointer, row(page, 'Extra'), row(page, 'Leg day'), 0.2);
  await expect(cards(page, TODAY)).toHaveText([/Extra/, /Leg day/]);
});

test('a swipe up that starts on a card scrolls', async ({ page }) => {
  await openWith(page, ...twentyOn(THURSDAY));
  const pointer = await finger(page);
  const start = await pointIn(card(page, THURSDAY, 'No 7'));
  await pauseClock(page);
  await pointer.down(start);
  await pointer.move({ ...start, y: start.y - 400 });
  await pointer.up();
  await page.clock.resume();
  await expect(card(page, THURSDAY, 'No 1')).not.toBeInViewport();
  await expect(page.getByTestId('lifted')).toHaveCount(0);
});

test('@faults the last of 20 is dragged to the top, then another moves, and both stay after a restart', async ({
  page,
}) => {
  await openWith(page, ...twentyOn(THURSDAY));
  const pointer = await finger(page);
  await lift(pointer, card(page, THURSDAY, 'No 20'));
  await pointer.move({ x: (await pointIn(column(page, THURSDAY))).x, y: 80 });
  await expect(page.getByRole('group', { name: 'Planned against done' })).toBeInViewport({ ratio: 1 });
  await pointer.move(await pointIn(card(page, THURSDAY, 'No 1'), 0.2));
  await pointer.up();
  await expect(cards(page, THURSDAY).first()).toContainText('No 20');
  await drag(pointer, card(page, THURSDAY, 'No 1'), card(page, THURSDAY, 'No 3'), 0.8);

  const order = [20, 2, 3, 1, ...range(4, 20)].map((number) => `No ${number}0 ex`);
  await expect(cards(page, THURSDAY)).toHaveText(order);
  await page.reload();
  await expect(cards(page, THURSDAY)).toHaveText(order);
});

test('@a11y an exercise moves without dragging, to any week', async ({ page }) => {
  await openWith(page, legDay(TODAY), aWorkout('2027-01-14', [], { name: 'Extra' }));
  await button(page, 'Move Squat to…').press('Enter');
  await button(page, 'Move down').press('Enter');
  await expect(selectedDay(page)).toContainText(/Run.*Squat/);

  await button(page, 'Move Squat to…').press('Enter');
  await button(page, 'Later week').press('Enter');
  await expectAccessible(page);
  await button(page, 'Extra, Thursday').press('Enter');
  await expect(card(page, '2027-01-14', 'Extra')).toHaveAccessibleName(/^Extra, 1 exercise/);
});
