import { clone } from 'remeda';
import type { Workout } from '@/domain/model';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { doneIn, editFirst, importFiles, workoutsOf } from '@/testing/importing';
import { openTestApp, type TestApp } from '@/testing/testApp';
import { atOnce, fitFile, GYM_VISIT, SQUATS, STRAVA, STRONG, strongLog } from '@/testing/transferFixtures';
import { removeImport } from './removeImport';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
});

test('removal finds moved workouts, and keeps a new exercise that the user has since used', async () => {
  const id = await importFiles(app, STRONG, STRAVA.replace(',Run,', ',Kitesurfen,'));
  const bridge = app.db.get('exercises').find(({ name }) => name === 'Pont très lent')!;
  const own = aWorkout('2027-01-07', [anEntry(bridge.id, [{}])]);
  await app.workouts.add([own]);
  await app.workouts.move((await workoutsOf(app))[0]!.id, '2025-05-05');
  await removeImport(app, id, atOnce);
  expect(await app.db.readAll()).toMatchObject({ workouts: [own], exercises: [bridge], imports: [] });
});

test('removal takes back what the import filled in, and keeps the user’s later edits', async () => {
  const own = aCompletedWorkout('2026-12-19', [anEntry('squat', [{ weightKg: 90, reps: 5 }])]);
  await app.workouts.add([own]);
  const id = await importFiles(app, GYM_VISIT);
  expect(await workoutsOf(app)).toMatchObject([{ avgHeartRate: 140 }]);
  const edit = (workout: Workout) => {
    workout.notes = 'Felt strong';
    workout.durationSec = 2400;
    workout.entries[0]!.sets[0]!.weightKg = 120;
    return workout;
  };
  await editFirst(app, edit);
  await removeImport(app, id, atOnce);
  expect(await workoutsOf(app)).toEqual([edit(clone(own))]);
});

test('sets ticked by hand in a plan that an import completed survive its removal', async () => {
  await app.workouts.add([aWorkout('2026-12-19', [anEntry('squat', [{ weightKg: 90, reps: 5 }])])]);
  const id = await importFiles(app, GYM_VISIT);
  await editFirst(app, ({ entries }) => (entries[1]!.sets[0]!.done = true));
  await removeImport(app, id, atOnce);
  expect(await workoutsOf(app)).toMatchObject([{ status: 'completed' }]);
  expect((await doneIn(app))[0]).toContain('Squat 1');
});

test('removal puts back the sets that it replaced, though a later import has added to the workout', async () => {
  await importFiles(
    app,
    fitFile('2026-12-19T08:00:00Z', [{ sport: 10, laps: [[0, 3000]], sets: [[8, 0, 28]] }]),
  );
  const before = await doneIn(app);
  const id = await importFiles(app, strongLog(...SQUATS));
  await importFiles(app, GYM_VISIT);
  await removeImport(app, id, atOnce);
  expect(await doneIn(app)).toEqual(before);
  expect(await workoutsOf(app)).toMatchObject([{ avgHeartRate: 140 }]);
});
