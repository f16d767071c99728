import { fireEvent, screen } from '@testing-library/react-native';
import type { Entry } from '@/domain/model';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { renderApp, tap, type } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

async function training(entries: Entry[], lastTime: Entry[] = []) {
  const app = await openTestApp();
  await app.workouts.add([aCompletedWorkout('2027-01-04', lastTime), aWorkout('2027-01-06', entries)]);
  await renderApp(app);
  await tap('Start');
  return (field: 'weightKg' | 'durationSec') =>
    app.session.current?.entries[0]?.sets.map((set) => set[field]);
}

async function typeKeys(label: string, text: string) {
  for (let length = 1; length <= text.length; length++) await type(label, text.slice(0, length));
  fireEvent(screen.getByLabelText(label), 'blur');
}

test('another distance drops the time that came with the old one, and a small correction keeps it', async () => {
  const shown = await training([anEntry('run', [{ distanceM: 10_000, durationSec: 3000 }])]);
  await typeKeys('Set 1 distance', '10.2');
  expect(shown('durationSec')).toEqual([3000]);
  await typeKeys('Set 1 distance', '21');
  expect(shown('durationSec')).toEqual([null]);
  await typeKeys('Set 1 distance', '10');
  expect(shown('durationSec')).toEqual([3000]);
});

test('a time that was typed before its distance stays', async () => {
  const shown = await training([anEntry('run', [{ distanceM: 5000, durationSec: 1500 }])]);
  await typeKeys('Set 1 duration', '5500');
  await typeKeys('Set 1 distance', '10');
  expect(shown('durationSec')).toEqual([3300]);
});

test('a run that was planned by time keeps it at any distance', async () => {
  const shown = await training([anEntry('run', [{ durationSec: 1800 }])]);
  for (const km of ['5', '6']) await typeKeys('Set 1 distance', km);
  expect(shown('durationSec')).toEqual([1800]);
});

test('a finished run keeps its time while its distance is corrected, even unticked', async () => {
  const app = await openTestApp();
  const run = anEntry('run', [{ distanceM: 5000, durationSec: 1873 }]);
  await app.workouts.add([{ ...aCompletedWorkout('2027-01-06'), entries: [run] }]);
  await renderApp(app);
  await tap(/^Workout, /);
  await typeKeys('Set 1 distance', '6');
  expect(screen.getByLabelText('Set 1 duration')).toHaveDisplayValue('31:13');
});

test('a short ramp still climbs once the working weight is far heavier', async () => {
  const warmUps = [20, 25].map((weightKg) => ({ weightKg, kind: 'warmup' as const }));
  const shown = await training([anEntry('squat', [...warmUps, { weightKg: 30 }])]);
  await typeKeys('Set 1 weight', '100');
  expect(shown('weightKg')).toEqual([20, 85, 100]);
});

test('with no 1RM yet, one typed weight gives a pyramid of shares and its warm-ups their weights', async () => {
  const pyramid = [0.68, 0.77, 0.86, 0.68].map((shareOfMax) => ({ shareOfMax }));
  const shown = await training([anEntry('deadlift', [{ kind: 'warmup' }, { kind: 'warmup' }, ...pyramid])]);
  await typeKeys('Set 1 weight', '100');
  expect(shown('weightKg')).toEqual([50, 70, 100, 112.5, 127.5, 100]);
});

test('warm-ups lead up to the first working set and follow it, except one with a weight of its own', async () => {
  const shown = await training(
    [anEntry('squat', [{ kind: 'warmup' }, { kind: 'warmup' }, { reps: 8 }])],
    [anEntry('squat', [{ weightKg: 100, reps: 8 }])],
  );
  expect(shown('weightKg')).toEqual([50, 70, 100]);
  await typeKeys('Warm-up 1 weight', '20');
  await typeKeys('Set 1 weight', '150');
  expect(shown('weightKg')).toEqual([20, 105, 150]);
});

test('an exercise that comes twice is compared with its own turn last time', async () => {
  const runs = (...seconds: (number | null)[]) =>
    seconds.map((durationSec) => anEntry('run', [{ distanceM: 1000, durationSec }]));
  await training(runs(null, null), runs(245, 275));
  expect(screen.getByText(/4:05/)).toBeOnTheScreen();
  await tap('Set 1 done', 'checkbox');
  expect(screen.getByText(/4:35/)).toBeOnTheScreen();
});
