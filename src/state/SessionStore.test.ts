import { randomUUID } from 'node:crypto';
import { expandEntries } from '@/domain/library/recipe';
import type { Entry } from '@/domain/model';
import { editSets } from '@/domain/workout/editSets';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { openTestApp } from '@/testing/testApp';

const TODAY = '2027-01-06';
const twoSets = [
  { weightKg: 100, reps: 5 },
  { weightKg: 100, reps: 5 },
];
const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function training(...entries: Entry[]) {
  const app = await openTestApp();
  const workout = aWorkout(TODAY, entries);
  await app.workouts.add([workout]);
  app.session.start(workout.id);
  const tick = (entry: number, set: number) => app.session.tick(workout.id, entries[entry]!.sets[set]!.id);
  const restLeft = () => app.rest.timer && (Date.parse(app.rest.timer.endsAt) - Date.now()) / 1000;
  return { app, id: workout.id, tick, restLeft };
}

test('rest is the entry’s, else the exercise’s, else the setting, and 0 ends a running timer', async () => {
  const { tick, restLeft } = await training(
    anEntry('squat', twoSets),
    anEntry('deadlift', twoSets, { restSec: 180 }),
    anEntry('run', [{}]),
  );
  tick(0, 0);
  expect(restLeft()).toBe(90);
  tick(1, 0);
  expect(restLeft()).toBe(180);
  tick(2, 0);
  expect(restLeft()).toBeNull();
});

test('a superset rests after the round, and names the next exercise', async () => {
  const group = { id: 'a', kind: 'superset' as const };
  const { app, tick, restLeft } = await training(
    anEntry('bench-press', twoSets, { group }),
    anEntry('barbell-row', twoSets, { group }),
  );
  tick(0, 0);
  expect(restLeft()).toBeNull();
  tick(1, 0);
  expect(app.services.alerts.pending).toMatchObject([{ title: 'Rest over', body: 'Next set: Bench Press' }]);
});

test('±15 s moves the end, and going past it ends the rest with one cue', async () => {
  const { app, tick, restLeft } = await training(anEntry('squat', twoSets));
  tick(0, 0);
  app.rest.adjust(15);
  await pass(95);
  expect(restLeft()).toBe(10);
  app.rest.adjust(-15);
  await pass(1);
  expect([restLeft(), app.services.alerts.signals, app.services.alerts.pending]).toEqual([null, ['end'], []]);
});

test('untick and Finish cancel the rest', async () => {
  const entry = anEntry('squat', twoSets);
  const { app, id, tick } = await training(entry);
  tick(0, 0);
  app.session.untick(id, entry.id, entry.sets[0]!.id);
  expect([app.db.get('restTimer'), app.services.alerts.pending]).toEqual([null, []]);
  tick(0, 0);
  app.session.finish(id);
  expect([app.db.get('restTimer'), app.services.alerts.pending]).toEqual([null, []]);
});

test('@faults a workout killed after set two resumes the next day, with what was shown logged', async () => {
  const { app, id, tick } = await training(anEntry('squat', [...twoSets, ...twoSets]));
  tick(0, 0);
  tick(0, 1);
  jest.setSystemTime(Date.now() + 30 * 86_400_000);
  const later = await app.restart();
  expect(later.session.current?.id).toBe(id);
  expect(later.session.current?.entries[0]?.sets).toMatchObject(
    [true, true, false, false].map((done) => ({ done, ...twoSets[0] })),
  );
  expect([later.rest.timer, later.services.alerts.signals]).toEqual([null, []]);
});

test('@faults finishing with two of four sets ticked counts two, and a second Finish does nothing', async () => {
  const { app, id, tick } = await training(anEntry('squat', [...twoSets, ...twoSets]));
  tick(0, 0);
  tick(0, 1);
  app.session.finish(id);
  expect(app.session.finish(id, { tickRest: true })).toBeNull();
  expect(app.db.month('2027-01')?.[0]?.exercises).toMatchObject([{ sets: 2, volumeKg: 1000 }]);
});

test('a newly added exercise starts from what was done last time, however long ago', async () => {
  const app = await openTestApp();
  const sets = [{ weightKg: 80, reps: 8, planned: { weightKg: 75 } }];
  await app.workouts.add([aCompletedWorkout('2024-03-01', [anEntry('squat', sets)])]);
  const [squat, run] = await (await app.restart()).workouts.newEntries(['squat', 'run']);
  expect(squat?.sets).toMatchObject([{ weightKg: 80, reps: 8, done: false }]);
  expect(run?.sets).toMatchObject([{ distanceM: null }]);
});

test('a run that is added after a race starts from one of its legs, not from all eight', async () => {
  const { workouts } = await openTestApp();
  const legs = Array.from({ length: 8 }, () => anEntry('run', [{ distanceM: 1000 }]));
  await workouts.add([aCompletedWorkout('2027-01-04', legs)]);
  expect(await workouts.newEntries(['run'])).toMatchObject([{ sets: [{ distanceM: 1000 }] }]);
});

test('the second half of a double tap does not untick a set of the exercise that opens next', async () => {
  const row = anEntry('barbell-row', twoSets);
  const { app, id, tick } = await training(anEntry('bench-press', twoSets), row);
  const untickRow = () => {
    app.session.untick(id, row.id, row.sets[0]!.id);
    return app.workouts.get(id)?.entries[1]?.sets[0]?.done;
  };
  tick(1, 0);
  await pass(90);
  tick(0, 0);
  await pass(0.15);
  expect(untickRow()).toBe(true);
  await pass(1);
  expect(untickRow()).toBe(false);
});

test('an exercise that is now timed logs none of the weight and reps that it was planned with', async () => {
  const app = await openTestApp();
  const exercise = { ...app.library.newExercise({ name: 'Hold' }), measure: 'time' as const };
  app.db.commit({ exercises: [exercise] });
  await app.workouts.add([
    aWorkout(TODAY, [anEntry(exercise.id, [{ weightKg: 50, reps: 10 }])], { id: 'workout' }),
  ]);
  app.session.start('workout');
  expect(app.session.current?.entries[0]?.sets).toMatchObject([{ weightKg: null, reps: null }]);
});

describe('a template’s range of 8 to 12 reps', () => {
  const ranged = (kg?: number) =>
    expandEntries([{ exercise: 'squat', sets: 2, reps: [8, 12], kg }], randomUUID)[0]!;

  test('starts from last time’s reps, but a typed 8 stays', async () => {
    const app = await openTestApp();
    const squat = ranged();
    await app.workouts.add([
      aCompletedWorkout('2027-01-04', [anEntry('squat', [{ weightKg: 80, reps: 11 }])]),
      aWorkout(TODAY, [editSets(squat, [squat.sets[1]!.id], { reps: 8 })], { id: 'workout' }),
    ]);
    app.session.start('workout');
    expect(app.session.current?.entries[0]?.sets).toMatchObject([{ reps: 11 }, { reps: 8 }]);
  });

  test('is logged as 8 where there is no last time', async () => {
    const app = await openTestApp();
    await app.workouts.add([aWorkout(TODAY, [ranged(100)], { id: 'workout' })]);
    app.session.start('workout');
    app.session.finish('workout', { tickRest: true });
    expect(app.db.workout('workout')?.entries[0]?.sets).toMatchObject([{ reps: 8 }, { reps: 8 }]);
  });

  test('counts as 8 in the planned volume', async () => {
    const app = await openTestApp();
    await app.workouts.add([aWorkout(TODAY, [ranged(100)])]);
    expect(app.db.month('2027-01')?.[0]?.exercises).toMatchObject([{ volumeKg: 1600 }]);
  });

  test('starts from 8 when it is moved into a workout that is under way', async () => {
    const { app, id } = await training();
    const later = aWorkout('2027-01-07', [ranged()]);
    await app.workouts.add([later]);
    await app.week.moveExercise(
      { workout: later, entryId: later.entries[0]!.id },
      { workout: { id, date: TODAY } },
    );
    expect(app.session.current?.entries[0]?.sets).toMatchObject([{ reps: 8 }, { reps: 8 }]);
  });
});
