// A browser's controls are the app's own (src/ui/elements), so no library answers for how they take input.
import type { Page } from '@playwright/test';
import { range } from 'remeda';

import { aWorkout } from '@/testing/builders';

import { button, doneBox, field } from './support/flows';
import { startLegDay } from './support/liveWorkout';
import { seed } from './support/seed';
import { expect, openApp, pauseClock, test, TODAY } from './support/test';
import { card, cards, column, drag, finger, lift, mouse, pointIn } from './support/week';

const THURSDAY = '2027-01-07';
const PAST_A_HOLD_MS = 1000;

const firstCard = (page: Page) => cards(page, TODAY).first();
const lifted = (page: Page) => page.getByTestId('lifted');

async function openFullDay(page: Page) {
  await seed(page, { workouts: range(1, 13).map((number) => aWorkout(TODAY, [], { name: `No ${number}` })) });
  await openApp(page);
}

test.describe('a control', () => {
  for (const key of ['Enter', 'Space']) {
    test(`@a11y of any role acts once on ${key}, however long it is held`, async ({ page }) => {
      await startLegDay(page);
      await doneBox(page, 1).focus();
      await page.keyboard.down(key);
      await page.keyboard.down(key);
      await page.keyboard.up(key);
      await expect(doneBox(page, 1)).toBeChecked();

      await button(page, 'Back').press(key);
      await page.getByRole('tab', { name: 'Settings' }).press(key);
      const imperial = page.getByRole('radio', { name: 'Imperial' });
      await imperial.press(key);
      await expect(imperial).toBeChecked();
      const sound = page.getByRole('switch', { name: 'Sound' });
      await sound.press(key);
      await expect(sound).not.toBeChecked();
    });
  }

  for (const [input, pointerOn] of Object.entries({ finger, mouse })) {
    test(`dims under a ${input}, and does nothing if the press ends elsewhere`, async ({ page }) => {
      await openApp(page);
      const goals = page.getByRole('tab', { name: 'Goals' });
      const pointer = await pointerOn(page);
      await pointer.down(await pointIn(goals));
      await expect(goals).toHaveCSS('opacity', '0.6');
      await pointer.move({ x: 5, y: 600 });
      await pointer.up();
      await expect(goals).toHaveCSS('opacity', '1');
      await expect(goals).toHaveAttribute('aria-selected', 'false');
    });
  }

  test('in a toast keeps a press that slips, which would otherwise swipe the toast away', async ({
    page,
  }) => {
    await openFullDay(page);
    const pointer = mouse(page);
    await drag(pointer, firstCard(page), column(page, THURSDAY), 0.2);
    const undo = button(page, 'Undo');
    const [top, foot] = [await pointIn(undo, 0.1), await pointIn(undo, 0.9)];
    await pointer.down(top);
    await pointer.move(foot);
    expect(await pointIn(undo, 0.9)).toEqual(foot);
    await pointer.up();
    await expect(card(page, TODAY, 'No 1')).toBeVisible();
  });
});

test.describe('a hold', () => {
  const interruptions: Record<string, (page: Page) => Promise<unknown>> = {
    'the wheel scrolls': async (page) => {
      await page.mouse.wheel(0, 400);
      await expect(firstCard(page)).not.toBeInViewport();
    },
    'the right button opens a menu': (page) => page.mouse.down({ button: 'right' }),
    'its card goes': (page) => button(page, 'Next week').dispatchEvent('click'),
  };
  for (const [what, interrupt] of Object.entries(interruptions)) {
    test(`lifts nothing once ${what}`, async ({ page }) => {
      await openFullDay(page);
      await pauseClock(page);
      await mouse(page).down(await pointIn(firstCard(page)));
      await interrupt(page);
      await page.clock.runFor(PAST_A_HOLD_MS);
      await expect(lifted(page)).toHaveCount(0);
    });
  }

  test('lifts nothing once a second finger is down, and the next one works', async ({ page }) => {
    await openFullDay(page);
    const session = await page.context().newCDPSession(page);
    const first = { ...(await pointIn(firstCard(page))), id: 0 };
    await pauseClock(page);
    for (const touchPoints of [[first], [first, { x: 350, y: 400, id: 1 }]])
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await page.clock.runFor(PAST_A_HOLD_MS);
    await expect(lifted(page)).toHaveCount(0);

    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page.clock.resume();
    await drag(await finger(page), firstCard(page), column(page, THURSDAY), 0.2);
    await expect(card(page, THURSDAY, 'No 1')).toBeVisible();
  });

  test('opens nothing as it ends, though a key was pressed meanwhile', async ({ page }) => {
    await openFullDay(page);
    const pointer = mouse(page);
    await lift(pointer, firstCard(page));
    await page.keyboard.press('Shift');
    await pointer.up();
    await card(page, TODAY, 'No 2').click();
    await expect(field(page, 'Name')).toHaveValue('No 2');
  });

  const nextPresses: Record<string, (page: Page) => Promise<unknown>> = {
    'a tap': (page) => firstCard(page).tap(),
    "a screen reader's click": (page) => firstCard(page).dispatchEvent('click'),
  };
  for (const [what, press] of Object.entries(nextPresses)) {
    test(`that ended in a drag does not swallow ${what}`, async ({ page }) => {
      await openFullDay(page);
      await drag(await finger(page), firstCard(page), card(page, TODAY, 'No 2'), 0.8);
      await expect(firstCard(page)).toContainText('No 2');
      await press(page);
      await expect(field(page, 'Name')).toHaveValue('No 2');
    });
  }
});
