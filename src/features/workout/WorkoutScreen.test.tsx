import { act, screen } from '@testing-library/react-native';
import { aCompletedWorkout, anEntry } from '@/testing/builders';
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

test('a completed workout describes its ticked sets alone, and a set added to it counts', async () => {
  const app = await renderApp();
  const squats = anEntry('squat', Array(3).fill({ weightKg: 100, reps: 5 }));
  const workout = aCompletedWorkout('2027-01-06', [squats], { name: 'Legs' });
  workout.entries[0].sets[1].done = false;
  await act(() => app.workouts.add([workout]));
  expect(screen.getByText('2 × 5 · 100 kg')).toBeOnTheScreen();

  await tap(/^Legs, /);
  expect(screen.getByText(/^2 × 5 · 100 kg/)).toBeOnTheScreen();
  await tap('Add set');
  expect(screen.getByText(/^3 × 5 · 100 kg/)).toBeOnTheScreen();
  expect(app.workouts.get(workout.id).entries[0].sets.map((set) => set.done)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});
