import { act, screen } from '@testing-library/react-native';
import { times } from 'remeda';
import { anEntry, aWorkout } from '@/testing/builders';
import { renderApp, settle, tap, type } from '@/testing/renderApp';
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

test('stopping after a time away offers to untick the sets that nobody saw end', async () => {
  const app = await openTestApp();
  const holds = times(5, () => ({ durationSec: 10 }));
  await app.workouts.add([aWorkout('2027-01-06', [anEntry('plank', holds, { restSec: 0 })])]);
  await renderApp(app);
  await tap('Start');
  await tap('Start timer');
  await settle(16_000);
  act(() => app.services.device.setForeground(false));
  await settle(24_000);
  act(() => app.services.device.setForeground(true));
  await settle();

  await tap('Stop');
  expect(screen.getByText('2 sets went by while you were away')).toBeOnTheScreen();
  await tap('Untick');
  const sets = app.db.day('2027-01-06')?.[0]?.entries[0]?.sets;
  expect(sets?.map((set) => set.done)).toEqual([true, false, false, false, false]);
});

async function holdingForAMinute() {
  const app = await openTestApp();
  await app.workouts.add([aWorkout('2027-01-06', [anEntry('plank', [{ durationSec: 60 }])])]);
  await renderApp(app);
  await tap('Start');
  await tap('Start timer');
  await settle(25_000);
  return app;
}

test('a stop can be undone, and the clock has kept running', async () => {
  const { player } = await holdingForAMinute();
  const running = player.current?.player;
  await tap('Stop');
  expect(player.current).toBeNull();
  await tap('Undo');
  expect(player.current?.player).toEqual(running);
});

test('a running countdown takes a newly typed length, and is not ended by the digits on the way', async () => {
  const { player } = await holdingForAMinute();
  for (const text of ['1', '13', '130']) await type('Set 1 duration', text);
  expect(player.current?.player).toMatchObject({ phase: 'work', seconds: 90 });
});

test('a race’s total runs on with the leg that is being timed', async () => {
  const app = await openTestApp();
  const legs = ['run', 'ski-erg', 'run'].map((id) => anEntry(id, [{ distanceM: 100 }], { restSec: 0 }));
  await app.workouts.add([aWorkout('2027-01-06', legs)]);
  await renderApp(app);
  await tap('Start');
  await tap('Start stopwatch');
  await settle(20_000);
  await tap('Split');
  await settle(25_000);
  expect(screen.getByText('Total 0:45')).toBeOnTheScreen();
  await tap('Split');
  await settle(7000);
  expect(screen.getByText('Last 0:25')).toBeOnTheScreen();
  expect(screen.getByText('Total 0:52')).toBeOnTheScreen();
});
