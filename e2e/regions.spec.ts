import { button, doneBox, field, fillSet, planWorkout } from './support/flows';
import { expect, openApp, test } from './support/test';
import { cards } from './support/week';

test.describe('travelling', () => {
  // The test sets the zone itself, and Chromium takes only one override.
  test.use({ timezoneId: '' });

  test('@faults workouts logged at 00:30 in UTC+13 and 23:30 in UTC−8 keep their dates in any zone', async ({
    page,
    context,
  }) => {
    const devTools = await context.newCDPSession(page);
    async function openIn(timezoneId: string, time: string) {
      await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
      await page.clock.setSystemTime(time);
      await openApp(page);
    }
    async function logToday(day: string, name: string) {
      await expect(button(page, `Show ${day}, today, selected`)).toBeVisible();
      await planWorkout(page, { day, name, exercises: [{ name: 'Run', distance: '5' }] });
      await button(page, 'Start').click();
      await doneBox(page, 1).click();
      await button(page, 'Finish').click();
      await expect(page.getByRole('region', { name: 'Workout summary' })).toBeVisible();
    }

    await openIn('Pacific/Auckland', '2027-01-05T00:30+13:00');
    await logToday('Tuesday', 'Early');
    await openIn('America/Los_Angeles', '2027-01-07T23:30-08:00');
    await logToday('Thursday', 'Late');

    for (const zone of ['Pacific/Auckland', 'America/Los_Angeles', 'Europe/Berlin']) {
      await openIn(zone, '2027-01-09T00:00Z');
      await expect(cards(page, '2027-01-05')).toHaveText([/Early/]);
      await expect(cards(page, '2027-01-07')).toHaveText([/Late/]);
    }
  });
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('@faults half pounds, with a comma or a dot, come back as typed after two changes of unit', async ({
    page,
  }) => {
    await openApp(page);
    await planWorkout(page, { day: 'Wednesday', name: 'Legs', exercises: [{ name: 'Squat', sets: 2 }] });
    await expect(page.getByText('lb', { exact: true }).first()).toBeVisible();
    await button(page, 'Start').click();
    await fillSet(page, 1, { weight: '65,5' });
    await fillSet(page, 2, { weight: '62.5' });
    for (const system of ['Metric', 'Imperial']) {
      await button(page, 'Back').click();
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('radio', { name: system }).click();
      await button(page, 'Resume Legs').click();
      await field(page, 'Set 1 weight').click();
      await field(page, 'Set 2 weight').click();
    }
    await expect(field(page, 'Set 1 weight')).toHaveValue('65.5');
    await expect(field(page, 'Set 2 weight')).toHaveValue('62.5');
  });
});
