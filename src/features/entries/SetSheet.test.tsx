import { screen } from '@testing-library/react-native';
import { aCompletedWorkout, anEntry } from '@/testing/builders';
import { renderApp, tap, type } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

/** A finished race's wall balls, of which the first two sets were timed. */
async function correcting() {
  const app = await openTestApp();
  const sets = [340, 340, null].map((durationSec) => ({ reps: 50, durationSec }));
  await app.workouts.add([aCompletedWorkout('2027-01-06', [anEntry('wall-ball', sets)])]);
  await renderApp(app);
  await tap(/^Workout, /);
  return () => app.db.day('2027-01-06')?.[0]?.entries[0]?.sets.map((set) => set.durationSec);
}

test('a station’s split is corrected or cleared in its sheet, for that set alone', async () => {
  const splits = await correcting();
  await tap('Set 1 options');
  expect(screen.getByLabelText('Split')).toHaveDisplayValue('5:40');
  await type('Split', '');
  expect(splits()).toEqual([null, 340, null]);
  await type('Split', '455');
  expect(splits()).toEqual([295, 340, null]);
});

test('a lift that was never timed has no split', async () => {
  await correcting();
  await tap('Set 3 options');
  expect(screen.getByRole('button', { name: 'Remove set' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Split')).toBeNull();
});
