import fc from 'fast-check';
import { groupBy } from 'remeda';
import { addDays } from '@/domain/calendar';
import { mapSets } from '@/domain/workout/entries';
import { StorageError } from '@/platform/types';
import { NewerFormatError } from '@/storage/migrations';
import { summarise } from '@/storage/summaries';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { fakeServices } from '@/testing/fakeServices';
import { MemoryStore } from '@/testing/MemoryStore';
import { openTestApp, type TestApp } from '@/testing/testApp';

const [TUESDAY, THURSDAY] = ['2027-01-05', '2027-01-07'];
const squats = (weightKg = 100) => [
  anEntry('squat', [
    { weightKg, reps: 5 },
    { weightKg, reps: 5 },
  ]),
];
const asStored = (value: unknown) => JSON.parse(JSON.stringify(value));

async function appWith(...workouts: ReturnType<typeof aWorkout>[]) {
  const app = await openTestApp();
  await app.workouts.add(workouts);
  return app;
}

test('units are first taken from the region, and stay when the region changes', async () => {
  const services = fakeServices();
  services.device.region = 'imperial';
  const app = await openTestApp(services);
  services.device.region = 'metric';
  expect((await app.restart()).settings.current.unitSystem).toBe('imperial');
});

test('an invalid change is refused whole', async () => {
  const app = await openTestApp();
  const heavy = aWorkout(THURSDAY, squats(1001));
  await expect(app.workouts.add([aWorkout(TUESDAY), heavy])).rejects.toThrow('1,000 kg');
  expect((await app.db.readAll()).workouts).toEqual([]);
});

test('a tick writes its day and the timer, and no summary', async () => {
  const workout = aWorkout(TUESDAY, squats());
  const app = await appWith(workout);
  await app.session.start(workout.id).saved;
  const write = jest.spyOn(app.services.store, 'write');
  app.session.tick(workout.id, workout.entries[0]!.sets[0]!.id);
  expect(write.mock.calls.map(([batch]) => [...batch.keys()].sort())).toEqual([
    [`day/${TUESDAY}`, 'restTimer'],
  ]);
});

test('@faults launch reads as much with 40,000 sets as with a handful', async () => {
  async function keysReadAtLaunch(workoutCount: number) {
    const app = await openTestApp();
    const sets = Array.from({ length: 40 }, () => ({ weightKg: 60, reps: 5 }));
    const past = Array.from({ length: workoutCount }, (_, day) =>
      aCompletedWorkout(addDays('2026-11-01', -day), [anEntry('squat', sets)]),
    );
    await app.db.replaceAll({ workouts: past });
    const [read, readPrefix] = [
      jest.spyOn(app.services.store, 'read'),
      jest.spyOn(app.services.store, 'readPrefix'),
    ];
    await app.restart();
    expect(readPrefix).not.toHaveBeenCalled();
    return read.mock.calls.flat(2).sort();
  }
  expect(await keysReadAtLaunch(1000)).toEqual(await keysReadAtLaunch(1));
});

test('a failed write is reported, and rides along with the next commit', async () => {
  const app = await openTestApp();
  app.services.store.failure = new StorageError('full');
  const commit = await app.workouts.add([aWorkout(TUESDAY)]);
  expect([await commit.saved, app.db.health.saveFailure]).toEqual([false, 'full']);

  app.services.store.failure = null;
  await app.settings.update({ weekStart: 0 }).saved;
  expect(app.db.health.saveFailure).toBeNull();
  expect((await app.restart()).db.day(TUESDAY)).toHaveLength(1);
});

test('undo puts the old records back, but not once they have changed or been replaced', async () => {
  const workout = aWorkout(TUESDAY, squats());
  const app = await appWith(workout);
  expect(app.db.undo(await app.workouts.move(workout.id, THURSDAY))).toBe(true);
  expect(app.workouts.get(workout.id)).toEqual(workout);

  const skipped = app.workouts.skip(workout.id);
  const removed = app.workouts.remove(workout.id);
  expect(app.db.undo(skipped)).toBe(false);
  await app.db.replaceAll();
  expect(app.db.undo(removed)).toBe(false);
});

describe('@faults damaged data', () => {
  async function reopenedWith(damage: (values: Map<string, string>) => void) {
    const app = await appWith(
      aCompletedWorkout(TUESDAY, squats(), { name: 'First' }),
      aWorkout(TUESDAY, [], { name: 'Second' }),
      aWorkout(THURSDAY),
    );
    await app.settings.update({ weekStart: 0, defaultRestSec: 45 }).saved;
    damage(app.services.store.values);
    return app.restart();
  }
  const edit = (key: string, change: (text: string) => string) => (values: Map<string, string>) =>
    void values.set(key, change(values.get(key)!));
  const names = (app: TestApp) => app.db.month('2027-01')?.map(({ name }) => name);

  test('a truncated day is set aside whole and reported once, and the rest opens', async () => {
    const app = await reopenedWith(edit(`day/${TUESDAY}`, (text) => text.slice(0, 80)));
    expect([names(app), app.db.health.setAsideCount, app.db.exerciseSummaries]).toEqual([['Workout'], 1, {}]);
    expect([...(await app.db.readSetAside()).values()][0]).toHaveLength(80);
    expect((await app.restart()).db.health.setAsideCount).toBe(0);
  });

  test('a bad workout costs its day only itself', async () => {
    const app = await reopenedWith(edit(`day/${TUESDAY}`, (text) => text.replace('"reps":5', '"reps":-5')));
    expect(names(app)).toEqual(['Second', 'Workout']);
  });

  test('a bad setting costs the others nothing', async () => {
    const app = await reopenedWith(
      edit('settings', (text) => text.replace('"weekStart":0', '"weekStart":9')),
    );
    expect(app.settings.current).toMatchObject({ weekStart: 1, defaultRestSec: 45 });
  });

  test.each(['index', 'meta', 'month/2027-01'])(
    'a damaged %s is rebuilt from the days, with nothing to report',
    async (key) => {
      const app = await reopenedWith(edit(key, (text) => text.slice(0, 9)));
      expect([names(app), app.db.health.setAsideCount]).toEqual([['First', 'Second', 'Workout'], 0]);
      expect(app.db.exerciseSummaries.squat?.lastDate).toBe(TUESDAY);
    },
  );

  test('data from a newer version is left untouched', async () => {
    const values = [
      ['meta', '{"format":99}'],
      [`day/${TUESDAY}`, 'new'],
    ] as const;
    const store = new MemoryStore(values);
    await expect(openTestApp(fakeServices(store))).rejects.toThrow(NewerFormatError);
    expect([...store.values]).toEqual(values);
  });
});

test('after any run of changes, the summaries are what the days give', async () => {
  const kind = fc.constantFrom('add', 'move', 'remove', 'start', 'finish', 'reweigh', 'undo', 'restart');
  const action = fc.tuple(kind, fc.nat(7), fc.nat(3));
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 8, maxLength: 25 }), async (actions) => {
      let app = await openTestApp();
      let last;
      for (const [name, a, b] of actions) {
        const { workouts } = await app.db.readAll();
        const target = workouts[a % workouts.length];
        const date = addDays('2026-10-20', b * 25);
        if (target) await app.db.loadDays([target.date]);
        if (name === 'restart') app = await app.restart();
        else if (name === 'undo') last = void (last && app.db.undo(last));
        else if (name === 'add' || !target)
          last = await app.workouts.add([aCompletedWorkout(date, squats(60 + a * 10))]);
        else if (name === 'move') last = await app.workouts.move(target.id, date);
        else if (name === 'remove') last = app.workouts.remove(target.id);
        else if (name === 'start') last = app.session.start(target.id);
        else if (name === 'finish') last = app.session.finish(target.id);
        else
          last = app.workouts.updateEntries(target.id, (entries) =>
            mapSets(entries, (set) => ({ ...set, weightKg: 50 + b * 30 })),
          );
      }
      await app.db.loadHistory();
      await jest.advanceTimersByTimeAsync(0);
      const expected = summarise(groupBy((await app.db.readAll()).workouts, (workout) => workout.date));
      expect(asStored(app.db.history)).toEqual(asStored(Object.values(expected.months)));
      expect(app.db.exerciseSummaries).toEqual(expected.index.exercises);
      expect(new Set(app.db.live)).toEqual(new Set(expected.index.live));
      app.lifetime.end();
    }),
    { numRuns: 60 },
  );
});
