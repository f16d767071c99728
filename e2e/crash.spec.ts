import { readFile } from 'node:fs/promises';
import { aWorkout } from '../src/testing/builders';
import { button, field } from './support/flows';
import { seed } from './support/seed';
import { expect, expectAccessible, openApp, test, TODAY } from './support/test';

test.use({ expectedErrors: /SettingsScreen/ });

test('@faults @a11y a screen whose code does not arrive offers a backup, and opens on another try', async ({
  page,
}) => {
  await seed(page, { workouts: [aWorkout(TODAY, [], { name: 'Leg day' })] });
  await page.route('**/SettingsScreen-*.js', (route) => route.abort());
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('This screen could not be shown.')).toBeVisible();
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await button(page, 'Save a backup').click();
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain('Leg day');

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(field(page, 'Default rest')).toBeVisible();
});
