import type { Page } from '@playwright/test';
import { button, field } from './controls';
import { expect } from './test';

export { button, doneBox, field } from './controls';

/** From the editor or the live screen. */
export async function addExercise(page: Page, name: string) {
  await button(page, 'Add exercise').click();
  await page.getByLabel('Search exercises').fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).first().click();
  await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
}

type Amounts = Partial<Record<'weight' | 'reps' | 'distance' | 'duration', string>>;

export async function fillSet(page: Page, set: number, amounts: Amounts) {
  for (const [name, text] of Object.entries(amounts)) await field(page, `Set ${set} ${name}`).fill(text);
}

interface Plan {
  day: string;
  name: string;
  exercises: ({ name: string; sets?: number } & Amounts)[];
}

/** From Week. It stays in the editor, ready for Start or Back. */
export async function planWorkout(page: Page, { day, name, exercises }: Plan) {
  await button(page, `Add workout on ${day}`).click();
  await field(page, 'Name').fill(name);
  for (const { name: exercise, sets = 1, ...amounts } of exercises) {
    await addExercise(page, exercise);
    await fillSet(page, 1, amounts);
    for (let count = 1; count < sets; count++) await button(page, 'Add set').click();
  }
}
