import { screen } from '@testing-library/react-native';
import { times } from 'remeda';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { renderApp, tap } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

async function logging() {
  const app = await openTestApp();
  const sets = times(3, () => ({ reps: 5 }));
  const lastTime = ['squat', 'deadlift'].map((id) => anEntry(id, [{ weightKg: 100, reps: 5 }]));
  await app.workouts.add([
    aCompletedWorkout('2026-11-02', lastTime),
    aWorkout('2027-01-06', [anEntry('squat', sets), anEntry('deadlift', sets)]),
  ]);
  await renderApp(app);
  await tap('Actions for Workout');
  await tap('Log as done');
  return app;
}

test('a lift that was planned with no weight shows and logs last time’s', async () => {
  const app = await logging();
  expect(screen.getAllByText('3 × 5 · 100 kg')).toHaveLength(2);
  await tap('Save');
  expect(app.db.day('2027-01-06')?.[0]?.entries[0]?.sets).toMatchObject(
    times(3, () => ({ weightKg: 100, done: true })),
  );
});

test('an exercise or a set that was not done is unticked, and counts for nothing', async () => {
  const app = await logging();
  await tap('Deadlift done', 'checkbox');
  await tap(/^Squat/);
  await tap('Set 3 done', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Squat done' })).toBePartiallyChecked();
  await tap('Save');
  expect(app.db.day('2027-01-06')?.[0]?.entries.map(({ sets }) => sets.map((set) => set.done))).toEqual([
    [true, true, false],
    [false, false, false],
  ]);
  expect(screen.getByText('3000 kg planned')).toBeOnTheScreen();
});

test('a workout with nothing ticked is not logged', async () => {
  const app = await logging();
  await tap('Squat done', 'checkbox');
  await tap('Deadlift done', 'checkbox');
  await tap('Save');
  expect(screen.getByText('Tick at least one set.')).toBeOnTheScreen();
  expect(app.db.day('2027-01-06')).toMatchObject([{ status: 'planned' }]);
});
