import { times } from 'remeda';
import type { Entry } from '@/domain/model';
import { allSets } from '@/domain/workout/entries';
import { anEntry, aWorkout } from '@/testing/builders';
import { openTestApp, type TestApp } from '@/testing/testApp';

const wait = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const planks = () => anEntry('plank', [{ durationSec: 30 }, { durationSec: 30 }], { restSec: 20 });
const run = () => anEntry('run', [{ distanceM: 8000 }]);

async function playing(...entries: Entry[]) {
  const app = await openTestApp();
  const workout = aWorkout(app.clock.today, entries, { id: 'workout' });
  await app.workouts.add([workout]);
  app.session.start('workout');
  app.player.start(app.workouts.get('workout')!, entries[0]!.id);
  await wait(0);
  return app;
}

const setsOf = (app: TestApp) => allSets(app.workouts.get('workout')!.entries);
const log = (app: TestApp) => setsOf(app).map((set) => set.done && set.durationSec);
const pendingIn = ({ services }: TestApp) =>
  services.alerts.pending.map(({ at }) => (at - Date.now()) / 1000);

test('in front, each phase is counted in and ends with one signal', async () => {
  const app = await playing(planks());
  expect(pendingIn(app)).toEqual([5, 35, 55, 85]);
  await wait(85);
  expect(app.services.alerts.signals).toEqual(times(4, () => ['tick', 'tick', 'tick', 'end']).flat());
  expect(log(app)).toEqual([30, 30]);
  expect(app.player.isActive).toBe(false);
  expect(pendingIn(app)).toEqual([]);
});

test('@faults while locked the notifications give the cues, and unlocking repeats none', async () => {
  const app = await playing(planks());
  app.services.device.setForeground(false);
  await wait(60);
  expect(app.services.alerts.pending).toHaveLength(4);
  app.services.device.setForeground(true);
  await wait(0);
  expect(app.services.alerts.signals).toEqual([]);
  expect(log(app)).toEqual([30, false]);
  expect(pendingIn(app)).toEqual([25]);
});

test('@faults after a kill it is where the clock says, and a day later it is through, in silence', async () => {
  const app = await playing(planks());
  app.lifetime.end();
  await wait(40);
  const reopened = await app.restart();
  expect(reopened.player.current?.player.phase).toBe('rest');
  expect(log(reopened)).toEqual([30, false]);

  reopened.lifetime.end();
  await wait(86_400);
  const nextDay = await reopened.restart();
  expect(log(nextDay)).toEqual([30, 30]);
  expect(nextDay.db.get('player')).toBeNull();
  expect(app.services.alerts.signals).toEqual([]);
});

test('a pause cancels the cues and survives a kill', async () => {
  const app = await playing(planks());
  await wait(15);
  app.player.pause();
  await wait(600);
  expect(pendingIn(app)).toEqual([]);
  const reopened = await app.restart();
  reopened.player.resume();
  await wait(0);
  expect(pendingIn(reopened)).toEqual([20, 40, 70]);
});

test('a tick in the list moves the player on, and starts no second rest', async () => {
  const app = await playing(planks());
  await wait(15);
  app.session.tick('workout', setsOf(app)[0]!.id);
  await wait(0);
  expect(app.rest.timer).toBeNull();
  expect(pendingIn(app)).toEqual([20, 50]);
});

test('starting the player ends a running rest', async () => {
  const entry = planks();
  const app = await playing(entry);
  app.player.stop();
  app.session.tick('workout', entry.sets[0]!.id);
  expect(app.rest.timer).not.toBeNull();
  app.player.start(app.workouts.get('workout')!, entry.id);
  await wait(0);
  expect(pendingIn(app)).toEqual([5, 35]);
});

test('a plain lift is left to the tick', async () => {
  const app = await playing(anEntry('squat', [{ reps: 5 }]));
  expect(app.player.isActive).toBe(false);
});

test.each<[string, (app: TestApp) => unknown]>([
  ['Stop', (app) => app.player.stop()],
  ['Finish', (app) => app.recap.finish('workout', { tickRest: false })],
  ['deleting the workout', (app) => app.workouts.remove('workout')],
  ['deleting it and undoing that', (app) => app.db.undo(app.workouts.remove('workout'))],
  ['removing its sets', (app) => app.workouts.updateEntries('workout', () => [run()])],
  ['deleting all data', (app) => app.db.replaceAll()],
])('@faults %s ends the player, with no cue left', async (_name, end) => {
  const app = await playing(planks());
  await wait(10);
  const signalled = app.services.alerts.signals.length;
  await end(app);
  await wait(0);
  expect(app.db.get('player')).toBeNull();
  expect(pendingIn(app)).toEqual([]);
  await wait(120);
  expect(app.services.alerts.signals).toHaveLength(signalled);
});

describe('Finish with the stopwatch running', () => {
  test('keeps the time of the last set', async () => {
    const app = await playing(run());
    await wait(2710);
    app.player.logStopwatch();
    app.recap.finish('workout', { tickRest: false });
    expect(log(app)).toEqual([2710]);
    expect(app.workouts.get('workout')?.durationSec).toBe(2710);
  });

  test.each([
    ['was forgotten for hours', [run()], 9 * 3600],
    ['is in the middle of the workout', [run(), planks()], 60],
  ])('logs nothing if it %s', async (_name, entries, seconds) => {
    const app = await playing(...entries);
    await wait(seconds);
    app.player.logStopwatch();
    expect(log(app)[0]).toBe(false);
  });
});
