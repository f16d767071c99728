import { defaultSettings } from '../src/domain/model';
import { button, doneBox, field, planWorkout } from './support/flows';
import { seed } from './support/seed';
import { expect, openApp, test } from './support/test';

// Repeating adds 2.5 kg or 5 lb to the squat each week, and 5% to the run: 10, 10.5, 11 and 11.6 make 43.1.
const ATHLETES = [
  { system: 'metric', weight: '100', lastWeight: '107.5', long: 'km', pool: 'm' },
  { system: 'imperial', weight: '225', lastWeight: '240', long: 'mi', pool: 'yd' },
] as const;

for (const { system, weight, lastWeight, long, pool } of ATHLETES) {
  test(`four weeks of lifting, running and swimming add up, in ${system}`, async ({ page }) => {
    await seed(page, { settings: defaultSettings(system) });
    await openApp(page);
    for (const [name, exercise] of [
      ['Legs', { name: 'Squat', sets: 2, weight, reps: '5' }],
      ['Run', { name: 'Run', distance: '10' }],
      ['Swim', { name: 'Swim', distance: '1000' }],
    ] as const) {
      await planWorkout(page, { day: 'Wednesday', name, exercises: [exercise] });
      await button(page, 'Back').click();
    }
    await button(page, 'More for this week').click();
    await button(page, 'Repeat this week').click();
    await button(page, 'Plan 8 weeks').click();

    await page.getByRole('tab', { name: 'Goals' }).click();
    await button(page, 'Set a goal').click();
    await field(page, 'Title').fill('Twelve sessions');
    await field(page, 'Target').fill('12');
    await button(page, 'Save').click();

    const today = page.getByRole('region', { name: 'Selected day' });
    for (const [week, distance] of ['10', '10.5', '11', '11.6'].entries()) {
      await page.clock.setSystemTime(new Date(Date.UTC(2027, 0, 6 + 7 * week, 17)));
      await openApp(page);
      await today.getByRole('group', { name: 'Legs' }).getByRole('button', { name: 'Start' }).click();
      if (week === 3) await expect(field(page, 'Set 1 weight')).toHaveValue(lastWeight);
      for (const set of [1, 2]) await doneBox(page, set).click();
      await button(page, 'Finish').click();
      for (const name of ['Run', 'Swim']) {
        await button(page, `Actions for ${name}`).click();
        await page.getByRole('dialog').getByRole('button', { name: 'Log as done' }).click();
        await button(page, 'Save').click();
      }
      const totals = page.getByRole('group', { name: 'Planned against done' });
      await expect(totals).toContainText(`${distance}/${distance} ${long}`);
      await expect(totals).toContainText(new RegExp(`(\\d{4})/\\1 ${pool}`));
    }
    await expect(page.getByRole('region', { name: 'Workout summary' })).toContainText('Goal reached');

    await page.getByRole('tab', { name: 'Goals' }).click();
    await expect(button(page, /^Twelve sessions/)).toContainText('12/12');
    await page.getByRole('tab', { name: 'Progress' }).click();
    await page.getByRole('radio', { name: 'Distance' }).click();
    await expect(page.getByText(`43.1 ${long}`)).toBeVisible();
  });
}
