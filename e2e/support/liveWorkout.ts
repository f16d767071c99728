import type { Page } from '@playwright/test';
import { anEntry, aWorkout } from '../../src/testing/builders';
import { button, doneBox } from './flows';
import { seed } from './seed';
import { expect, openApp, TODAY } from './test';

/** Opens the app on a leg day of four sets of squats, and starts it. */
export async function startLegDay(page: Page) {
  const sets = Array.from({ length: 4 }, () => ({ weightKg: 100, reps: 5 }));
  await seed(page, { workouts: [aWorkout(TODAY, [anEntry('squat', sets)], { name: 'Leg day' })] });
  await openApp(page);
  await button(page, /^Start/).click();
  await expect(doneBox(page, 1)).toBeVisible();
}
