import { screen } from '@testing-library/react-native';
import { times } from 'remeda';
import type { Entry } from '@/domain/model';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { renderApp, tap, type } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

const lifts = () =>
  ['squat', 'deadlift'].map((id) =>
    anEntry(
      id,
      times(3, () => ({ reps: 5 })),
    ),
  );

async function logging(entries: Entry[] = lifts()) {
  const app = await openTestApp();
  const lastTime = ['squat', 'deadlift'].map((id) => anEntry(id, [{ weightKg: 100, reps: 5 }]));
  await app.workouts.add([aCompletedWorkout('2026-11-02', lastTime), aWorkout('2027-01-06', entries)]);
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

test('a corrected weight carries down to the sets below', async () => {
  await logging();
  await tap(/^Squat/);
  await type('Set 1 weight', '105');
  expect(screen.getByText('3 × 5 · 105 kg')).toBeOnTheScreen();
});

test('a run of another distance is not logged in the planned time', async () => {
  const app = await logging([anEntry('run', [{ distanceM: 5000, durationSec: 1500 }])]);
  await type('Distance', '10');
  await tap('Save');
  expect(app.db.day('2027-01-06')?.[0]?.entries[0]?.sets).toMatchObject([
    { distanceM: 10_000, durationSec: null, done: true },
  ]);
});

test('an AMRAP is logged by its rounds', async () => {
  const group = { id: 'amrap', kind: 'amrap' as const, seconds: 1200 };
  const app = await logging(['pull-up', 'push-up'].map((id) => anEntry(id, [{ reps: 5 }], { group })));
  for (const text of ['1', '15', '12']) await type('Rounds', text);
  await tap('Save');
  expect(app.db.day('2027-01-06')?.[0]?.entries.map(({ sets }) => sets)).toMatchObject(
    times(2, () => times(12, () => ({ reps: 5, done: true }))),
  );
});

describe('the total time', () => {
  const amrap = () =>
    ['pull-up', 'push-up'].map((id) =>
      anEntry(id, [{ reps: 5 }], { group: { id: 'amrap', kind: 'amrap', seconds: 1200 } }),
    );
  const field = () => screen.getByLabelText('Total time');

  test('of an AMRAP is its cap, whatever the rounds', async () => {
    const app = await logging(amrap());
    await type('Rounds', '12');
    expect(field()).toHaveDisplayValue('20:00');
    await tap('Save');
    expect(app.db.day('2027-01-06')).toMatchObject([{ durationSec: 1200 }]);
  });

  test('of a one-minute test is not taken for a slip', async () => {
    const group = { id: 'amrap', kind: 'amrap' as const, seconds: 60 };
    const app = await logging([anEntry('push-up', [{ reps: 40 }], { group })]);
    await tap('Save');
    expect(app.db.day('2027-01-06')).toMatchObject([{ status: 'completed', durationSec: 60 }]);
  });

  test('of an EMOM and its warm-up follows the ticks, until it is typed', async () => {
    const cleans = times(10, () => ({ reps: 3 }));
    await logging([
      anEntry('warm-up', [{ durationSec: 480 }]),
      anEntry('power-clean', cleans, { group: { id: 'emom', kind: 'emom' } }),
    ]);
    expect(field()).toHaveDisplayValue('18:00');
    await tap('Warm-Up done', 'checkbox');
    expect(field()).toHaveDisplayValue('10:00');
    await type('Total time', '2500');
    await tap('Warm-Up done', 'checkbox');
    expect(field()).toHaveDisplayValue('25:00');
  });

  test('is not an AMRAP’s cap where lifts came before it', async () => {
    await logging([...lifts(), ...amrap()]);
    expect(field()).toHaveDisplayValue('');
  });
});

test('retyping the rounds keeps the ones that were corrected', async () => {
  await logging([anEntry('push-up', [{ reps: 10 }], { group: { id: 'amrap', kind: 'amrap' } })]);
  await type('Rounds', '3');
  await tap(/^Push-Up/);
  await type('Set 3 reps', '6');
  for (const text of ['1', '12']) await type('Rounds', text);
  expect(screen.getByText('12 × 6–10')).toBeOnTheScreen();
});

test('a total time of minutes typed as seconds is refused', async () => {
  await logging();
  await type('Total time', '45');
  await tap('Save');
  expect(screen.getByText('That is too short for a workout. For 45 min, type 45:00.')).toBeOnTheScreen();
});
