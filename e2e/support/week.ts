import type { Locator, Page } from '@playwright/test';

import { formatDate } from '@/domain/calendar';

// The benchmark uses these too, so they wait with locators and assert nothing.

interface Point {
  x: number;
  y: number;
}

export interface Pointer {
  down: (at: Point) => Promise<unknown>;
  /** In steps, as a hand would. */
  move: (to: Point) => Promise<unknown>;
  up: () => Promise<unknown>;
}

const STEPS = 8;

export const column = (page: Page, date: string) =>
  page.getByRole('group', { name: formatDate(date, 'full') });

export const cards = (page: Page, date: string) =>
  column(page, date).getByRole('button', { name: /, \d+ exercises?, / });

export const card = (page: Page, date: string, name: string) =>
  column(page, date).getByRole('button', { name: `${name}, ` });

/** A point in an element: its middle, or that share of the way down it. */
export async function pointIn(target: Locator, down = 0.5): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on the screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height * down };
}

/** Real touch input, which the browser may take for scrolling, as it would a finger's. */
export async function finger(page: Page): Promise<Pointer> {
  const session = await page.context().newCDPSession(page);
  let at = { x: 0, y: 0 };
  return {
    down: (point) =>
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [(at = point)] }),
    async move(to) {
      for (let step = 1; step <= STEPS; step += 1) {
        const point = { x: at.x + ((to.x - at.x) * step) / STEPS, y: at.y + ((to.y - at.y) * step) / STEPS };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
      at = to;
    },
    up: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

export function mouse(page: Page): Pointer {
  return {
    down: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
    move: ({ x, y }) => page.mouse.move(x, y, { steps: STEPS }),
    up: () => page.mouse.up(),
  };
}

/** Presses and holds until the item lifts. */
export async function lift(pointer: Pointer, item: Locator) {
  await item.scrollIntoViewIfNeeded();
  await pointer.down(await pointIn(item));
  await item.page().getByTestId('lifted').waitFor();
}

export async function drag(pointer: Pointer, item: Locator, target: Locator, down?: number) {
  await lift(pointer, item);
  await pointer.move(await pointIn(target, down));
  await pointer.up();
  await item.page().getByTestId('lifted').waitFor({ state: 'detached' });
}
