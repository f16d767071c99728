import { randomUUID } from 'node:crypto';
import { sortBy, times } from 'remeda';
import type { Entry } from '@/domain/model';
import { stepsOf } from '@/domain/session/order';
import { allSets } from '@/domain/workout/entries';
import { nudgeEntry } from '@/domain/workout/groups';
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
  expect(app.player.current).toBeNull();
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

test('@faults after a kill it is where the clock says, and soon after its end it is through, in silence', async () => {
  const app = await playing(planks());
  app.lifetime.end();
  await wait(40);
  const reopened = await app.restart();
  expect(reopened.player.current?.player.phase).toBe('rest');
  expect(log(reopened)).toEqual([30, false]);

  reopened.lifetime.end();
  await wait(600);
  const later = await reopened.restart();
  expect(log(later)).toEqual([30, 30]);
  expect(later.db.get('player')).toBeNull();
  expect(app.services.alerts.signals).toEqual([]);
});

async function lockFor({ services }: TestApp, seconds: number) {
  services.device.setForeground(false);
  await wait(seconds);
  services.device.setForeground(true);
  await wait(0);
}

describe('@faults a player that is left running', () => {
  async function abandoned() {
    const app = await playing(planks(), planks());
    await wait(40);
    await lockFor(app, 3600);
    return app;
  }

  test('logs nothing beyond what was seen, and still asks after a restart', async () => {
    const app = await (await abandoned()).restart();
    expect(log(app)).toEqual([30, false, false, false]);
    expect(app.player.unseenCount).toBe(3);
    expect(pendingIn(app)).toEqual([]);
  });

  test('logs the rest on a yes, and the workout does not last the hour away', async () => {
    const app = await abandoned();
    app.player.logUnseen();
    expect(log(app)).toEqual([30, 30, 30, 30]);
    expect(app.db.get('player')).toBeNull();
    app.recap.finish('workout', { tickRest: false });
    expect(app.workouts.get('workout')?.durationSec).toBeLessThan(600);
  });

  test.each<[string, (app: TestApp) => unknown, (number | false)[]]>([
    ['a no', (app) => app.player.stop(), [30, false, false, false]],
    ['Finish', (app) => app.recap.finish('workout', { tickRest: false }), [30, false, false, false]],
    ['a tick in the list', (app) => app.session.tick('workout', setsOf(app)[2]!.id), [30, false, 30, false]],
  ])('stops asking after %s', async (_name, answer, expected) => {
    const app = await abandoned();
    answer(app);
    await wait(600);
    expect(app.db.get('player')).toBeNull();
    expect(log(app)).toEqual(expected);
  });

  test.each([
    ['an hour', 3600, [30, 30, false]],
    ['a day', 86_400, [false, false, false]],
  ])('is trusted up to a stopwatch only while that is believable: %s', async (_name, seconds, expected) => {
    const app = await playing(planks(), run());
    await lockFor(app, seconds);
    expect(log(app)).toEqual(expected);
  });
});

test('a long run of phases says when its alerts run out, and an open app tops them up', async () => {
  const holds = times(70, () => ({ durationSec: 10 }));
  const app = await playing(anEntry('plank', holds, { restSec: 0 }));
  const askingToOpen = () =>
    app.services.alerts.pending.flatMap(({ body }, place) => (body.startsWith('Open the app') ? place : []));
  expect(askingToOpen()).toEqual([59]);

  await lockFor(app, 50);
  expect(pendingIn(app)).toEqual(times(60, (place) => 5 + place * 10));
  await wait(100);
  expect(pendingIn(app).at(-1)).toBe(555);
  expect(askingToOpen()).toEqual([]);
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

describe('moving an exercise during play', () => {
  const hold = (id: string, count = 1, values: Partial<Entry> = {}) =>
    anEntry(
      'plank',
      times(count, () => ({ durationSec: 30 })),
      { id, restSec: 20, ...values },
    );
  const nudge = (app: TestApp, id: string, by: -1 | 1) =>
    app.workouts.updateEntries('workout', (entries) => nudgeEntry(entries, id, by, randomUUID));

  /** Plays on, and gives each logged set's exercise with the second at which it ended. */
  async function playedOut(app: TestApp) {
    await wait(600);
    const { entries, startedAt } = app.workouts.get('workout')!;
    const done = stepsOf(entries).filter(({ set }) => set.done);
    return sortBy(done, ({ set }) => set.doneAt!).map(
      ({ entry, set }) => `${entry.id} ${(Date.parse(set.doneAt!) - Date.parse(startedAt!)) / 1000}`,
    );
  }

  test('the one that comes to stand above the playing one is next, after a restart too', async () => {
    const app = await playing(hold('A'), hold('B'), hold('C'));
    await wait(10);
    nudge(app, 'A', 1);
    expect(await playedOut(await app.restart())).toEqual(['A 35', 'B 85', 'C 135']);
  });

  test('during a rest, it changes what the rest leads to', async () => {
    const app = await playing(hold('A'), hold('B'), hold('C'));
    await wait(40);
    nudge(app, 'B', 1);
    expect(await playedOut(app)).toEqual(['A 35', 'C 85', 'B 135']);
  });

  test('a circuit finishes its round before it rests', async () => {
    const group = { id: 'group', kind: 'circuit' as const };
    const app = await playing(hold('A', 2, { group }), hold('B', 2, { group }));
    await wait(10);
    nudge(app, 'B', -1);
    expect(await playedOut(app)).toEqual(['A 35', 'B 65', 'B 115', 'A 145']);
  });

  test('brings back neither a skipped set nor one that the player started after', async () => {
    const app = await playing(hold('A'), hold('B'), hold('C'), hold('D'));
    app.player.start(app.workouts.get('workout')!, 'B');
    await wait(10);
    app.player.skip();
    nudge(app, 'C', 1);
    expect(await playedOut(app)).toEqual(['C 40', 'D 90']);
  });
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
  expect(app.player.current).toBeNull();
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
