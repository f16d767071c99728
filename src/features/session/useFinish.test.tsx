import { screen } from '@testing-library/react-native';
import type { Entry } from '@/domain/model';
import { anEntry, aWorkout } from '@/testing/builders';
import { renderApp, tap } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

const run = () => anEntry('run', [{ distanceM: 8000 }]);

/** Taps Finish with the clock at `seconds`, and gives what the first set comes to. */
async function finishAt(seconds: number, ...entries: Entry[]) {
  const app = await openTestApp();
  await app.workouts.add([aWorkout('2027-01-06', entries, { id: 'workout' })]);
  await renderApp(app);
  await tap('Start');
  await tap(/^Start (timer|stopwatch)/);
  const { phase, startedAt, seconds: readySec } = app.player.current!.player;
  jest.setSystemTime(Date.parse(startedAt) + ((phase === 'ready' ? readySec! : 0) + seconds) * 1000);
  await tap('Pause');
  await tap('Finish');
  return () => {
    const { status, entries: logged } = app.workouts.get('workout')!;
    return { status, ...logged[0]!.sets[0] };
  };
}

test('Finish stops a stopwatch on the last set, and logs its time', async () => {
  const result = await finishAt(2710, run());
  expect(result()).toMatchObject({ status: 'completed', done: true, durationSec: 2710 });
});

test('a countdown that is cut short can be logged with the time that it ran', async () => {
  const result = await finishAt(3600, anEntry('run', [{ durationSec: 5400 }]));
  await tap('Log it with this time');
  expect(result()).toMatchObject({ status: 'completed', done: true, durationSec: 3600 });
});

test('a countdown that has only just begun is an unticked set', async () => {
  const result = await finishAt(4, anEntry('plank', [{ durationSec: 60 }]));
  await tap('Finish as is');
  expect(result()).toMatchObject({ status: 'completed', done: false, durationSec: 60 });
});

test.each([
  ['Log it with this time', { done: true, durationSec: 2520 }],
  ['Drop the time', { done: false, durationSec: null }],
])('with sets still to come, Finish asks about the clock: %s', async (answer, set) => {
  const result = await finishAt(2520, run(), run());
  await tap(answer);
  await tap('Finish as is');
  expect(result()).toMatchObject({ status: 'completed', ...set });
});

test('a stopwatch that was forgotten for hours is not logged', async () => {
  const result = await finishAt(9 * 3600, run());
  expect(screen.getByText('1 set not ticked')).toBeOnTheScreen();
  expect(result()).toMatchObject({ done: false, durationSec: null });
});
