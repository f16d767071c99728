import { screen } from '@testing-library/react-native';
import { anEntry, aWorkout } from '@/testing/builders';
import { renderApp, settle, tap } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

test('a hold counts down and logs itself, and Finish leads to a summary that takes the effort', async () => {
  const app = await openTestApp();
  await app.workouts.add([aWorkout('2027-01-06', [anEntry('plank', [{ durationSec: 10 }])])]);
  await renderApp(app);
  await tap('Start');
  await tap('Start timer');
  expect(screen.getByText('Get ready')).toBeOnTheScreen();
  await settle(15_000);
  expect(screen.getByRole('checkbox', { name: 'Set 1 done' })).toBeChecked();

  await tap('Finish');
  await tap('Effort 6', 'radio');
  expect(app.db.day('2027-01-06')).toMatchObject([{ status: 'completed', effort: 6 }]);
});
