import { screen } from '@testing-library/react-native';
import { renderApp, tap, type } from '@/testing/renderApp';

test('a workout is planned with intervals, moved, and deleted after a question', async () => {
  const app = await renderApp();
  await tap('Add workout on Tuesday');
  await type('Name', 'Track');
  await tap('Add exercise');
  await type('Search exercises', 'track repeats');
  await tap('Track Repeats');
  await tap('Intervals');
  await type('Each', '800');
  await tap('Set intervals');
  expect(app.db.day('2027-01-05')).toMatchObject([
    { name: 'Track', typeId: 'running', entries: [{ restSec: 90 }] },
  ]);

  await tap(/^Date/);
  await tap('Tomorrow');
  expect(app.db.day('2027-01-07')?.[0]?.entries[0]?.sets.map((set) => set.distanceM)).toEqual(
    Array(6).fill(800),
  );

  await tap('Workout options');
  await tap('Delete');
  await tap('Delete');
  expect(screen.getByText('No workouts this week. Tap + on a day.')).toBeOnTheScreen();
});
