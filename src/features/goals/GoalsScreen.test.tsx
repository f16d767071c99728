import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Workout } from '@/domain/model';
import { anEntry, aWorkout } from '@/testing/builders';
import { aGoal } from '@/testing/goalFixtures';
import { aPlannedRun, aRun, aSquatDay } from '@/testing/workoutFixtures';
import { renderApp, tap, type } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

async function openGoals(workouts: Workout[], goals = [aGoal()]) {
  const app = await openTestApp();
  await app.workouts.add(workouts);
  app.db.commit({ goals });
  await renderApp(app);
  await tap('Goals', 'tab');
  return app;
}

it('makes a goal, saying first what is wrong and what already counts', async () => {
  const app = await openGoals([aRun('2027-01-02', 16.09344)], []);
  expect(screen.getByText('Set your first goal.')).toBeTruthy();
  await tap('Set a goal');
  await tap('Save');
  expect(screen.getByText('Enter a title.')).toBeTruthy();
  expect(screen.getByText('Enter a target.')).toBeTruthy();

  await type('Title', 'Marathon month');
  await tap('Distance', 'radio');
  await type('Target', '26,2');
  await tap('mi', 'radio');
  expect(screen.getByText('Already counts: 10 mi from 1 workout')).toBeTruthy();
  await tap('Save');
  expect(screen.getByText('10/26.2 mi')).toBeTruthy();
  expect(app.goals.all[0]?.target).toBeCloseTo(42_164.8, 1);
});

it('shows the outlook, and reads the line by touch and by screen reader', async () => {
  await openGoals([aRun('2027-01-02', 10), aRun('2027-01-05', 30), aPlannedRun('2027-01-20', 60)]);
  await tap(/100 km running/);
  expect(screen.getByText('20.6 km ahead')).toBeTruthy();
  expect(screen.getByText('16.2 km a week')).toBeTruthy();
  expect(screen.getByText('Reaches the target on 20 Jan')).toBeTruthy();

  const chart = screen.getByRole('adjustable', { name: 'Progress over time: 40/100 km after 2 workouts' });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0 } });
  expect(screen.getByText('2 Jan · 10 km')).toBeTruthy();
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart.props['aria-valuetext']).toBe('5 Jan · 40 km');
});

it('forecasts a best time from the plan, and leads to a race that has no time yet', async () => {
  const goal = aGoal({
    title: '10 km under 50',
    metric: 'best_time',
    unit: 'clock',
    target: 3000,
    distanceM: 10_000,
  });
  const trial = aWorkout('2027-01-12', [anEntry('run', [{ distanceM: 10_000, plannedPaceSecPerKm: 306 }])]);
  await openGoals([trial, { ...aPlannedRun('2027-01-24', 10), name: 'Race' }], [goal]);
  await tap(/10 km under 50/);
  expect(screen.getByText('1:00 slower than the target')).toBeTruthy();
  await tap(/Give it a time/);
  expect(screen.getByDisplayValue('Race')).toBeTruthy();
});

it('catches up with what was done on another tab', async () => {
  const app = await openGoals([aRun('2027-01-02', 10)]);
  await tap('Week', 'tab');
  await act(() => app.workouts.add([aRun('2027-01-05', 30)]));
  await tap('Goals', 'tab');
  expect(screen.getByText('40/100 km')).toBeTruthy();
});

it('deletes a goal, with Undo', async () => {
  await openGoals([]);
  await tap(/100 km running/);
  await tap('Delete goal');
  expect(screen.getByText('Set your first goal.')).toBeTruthy();
  await tap('Undo');
  expect(screen.getByText('0/100 km')).toBeTruthy();
});

it("leads from Progress to a record's history, and to a search of the notes", async () => {
  await openGoals([aSquatDay('2026-12-28', 100), aSquatDay('2027-01-04', 105, 5, { notes: 'New belt' })]);
  await tap('Progress', 'tab');
  await tap('Volume', 'radio');
  expect(
    screen.getByRole('adjustable', { name: 'Total volume per week, by sport: 1025 kg in all' }),
  ).toBeTruthy();

  await tap(/^Heaviest/);
  expect(screen.getByRole('adjustable', { name: 'Est. 1RM over 2 sessions' })).toBeTruthy();
  expect(screen.getByText(/105\s×\s5\s“New belt”/)).toBeTruthy();
  await tap('Back');

  await tap('Search workouts');
  await type('Search workouts and notes', 'belt');
  expect(screen.getByText('1 workout')).toBeTruthy();
});

it('reads a comma in a volume target as thousands', async () => {
  const app = await openGoals([], []);
  await tap('Set a goal');
  await type('Title', 'A hundred tonnes');
  await tap('Volume', 'radio');
  await type('Target', '100,000');
  await tap('Save');
  expect(app.goals.all[0]?.target).toBe(100_000);
});
