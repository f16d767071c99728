import { clone } from 'remeda';
import type { Workout } from '@/domain/model';
import { Cancelled } from '@/formats/job';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { doneIn, draftOf, editFirst, finished, importFiles, workoutsOf } from '@/testing/importing';
import { openTestApp, type TestApp } from '@/testing/testApp';
import {
  atOnce,
  cancelledPast,
  fitFile,
  GARMIN,
  garminList,
  GYM_VISIT,
  SQUATS,
  STRAVA,
  STRONG,
  strongLog,
} from '@/testing/transferFixtures';
import { countRemoval, removeImport } from './removeImport';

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

const LATER_STRONG = `${STRONG}2026-12-28 18:00:00,Hips,20min,Pont très lent,1,25,10,0,0,,,`;

test('workouts that a later export also held stay as they are, and go with that one @faults', async () => {
  const empty = await app.db.readAll();
  const first = await importFiles(app, STRONG);
  await editFirst(app, (workout) => (workout.name = 'Renamed'));
  const second = await importFiles(app, LATER_STRONG);
  const { workouts, exercises } = await app.db.readAll();
  expect(await countRemoval(app, first)).toEqual({ kept: 2 });
  await removeImport(app, first, atOnce);

  app = await app.restart();
  expect(await app.db.readAll()).toMatchObject({ workouts, exercises });
  expect(await countRemoval(app, second)).toEqual({ deleted: 3 });
  await removeImport(app, second, atOnce);
  expect(await app.db.readAll()).toEqual(empty);
});

test('what launch reads of an import does not grow with the history that it repeats or joins', async () => {
  const days = Array.from({ length: 28 }, (_, day) => `2026-02-${String(day + 1).padStart(2, '0')}`);
  const onEach = (file: string, dates: string[]) => {
    const [header, row] = file.split('\n');
    return [header, ...dates.map((date) => row!.replace('2026-12-19', date))].join('\n');
  };
  await importFiles(app, onEach(strongLog(...SQUATS), days.slice(0, 27)));
  await importFiles(app, onEach(GYM_VISIT, days));
  await importFiles(app, onEach(strongLog(...SQUATS), days));
  expect(await workoutsOf(app)).toHaveLength(28);
  for (const record of app.db.get('imports')) expect(JSON.stringify(record).length).toBeLessThan(300);
});

test('a plan stays completed while another app’s record of it is left', async () => {
  const plan = aWorkout('2026-12-19', [anEntry('run', [{ distanceM: 10_000 }])], { typeId: 'running' });
  await app.workouts.add([plan]);
  const [strava, garmin] = [await importFiles(app, STRAVA), await importFiles(app, GARMIN)];
  expect(await countRemoval(app, strava)).toEqual({ deleted: 1, reverted: 1 });
  await removeImport(app, strava, atOnce);
  expect(app.db.workout(plan.id)).toMatchObject({ status: 'completed', notes: '', climbM: 1084 });
  await removeImport(app, garmin, atOnce);
  expect(await workoutsOf(app)).toEqual([plan]);
});

test('a log in the wrong unit can be removed and imported again, though a watch has added to it', async () => {
  const draft = await draftOf(app, strongLog(...SQUATS));
  await finished(draft.answer({ weight: 'lb' }));
  await draft.save(atOnce);
  await importFiles(app, GYM_VISIT);
  await removeImport(app, app.db.get('imports')[0]!.id, atOnce);
  expect(await doneIn(app)).toEqual([['Strength Training 1']]);
  await importFiles(app, strongLog(...SQUATS));
  expect(await workoutsOf(app)).toMatchObject([
    { avgHeartRate: 140, entries: [{ sets: [{ weightKg: 100 }, {}] }] },
  ]);
});

test('an edit and a move outlast the removal of the import that came before them', async () => {
  const id = await importFiles(app, strongLog(...SQUATS));
  await editFirst(app, (workout) => Object.assign(workout, { name: 'Mine', pinned: true }));
  await importFiles(app, GYM_VISIT);
  await app.workouts.move((await workoutsOf(app))[0]!.id, '2026-11-02');
  await removeImport(await app.restart(), id, atOnce);
  expect(await workoutsOf(await app.restart())).toMatchObject([
    { name: 'Mine', pinned: true, date: '2026-11-02', durationSec: 3000 },
  ]);
});

test('a gym log’s run counts again once the leg that stood for it is removed, and not the day’s other run', async () => {
  await app.workouts.add([
    aWorkout('2026-12-19', [anEntry('run', [{ distanceM: 2000 }])], { typeId: 'running' }),
    aWorkout('2026-12-19', [anEntry('squat', [{ reps: 5 }])]),
  ]);
  const legs = garminList(['Running', '09:00', 2, '00:10:00'], ['Strength Training', '09:11', 0, '00:45:00']);
  const id = await importFiles(app, legs);
  await importFiles(app, strongLog('Running,1,0,0,2,600', ...SQUATS));
  await removeImport(app, await importFiles(app, garminList(['Running', '18:00', 8, '00:40:00'])), atOnce);
  expect(await doneIn(app)).toEqual([['Run 1'], ['Squat 2']]);
  await removeImport(app, id, atOnce);
  expect(await doneIn(app)).toEqual([['Run 0'], ['Run 1', 'Squat 2']]);
});

test('an exercise that gave way to a richer record is in no picker, and has its name when it returns', async () => {
  const id = await importFiles(app, strongLog(...SQUATS));
  await importFiles(app, strongLog('Przysiad,1,100,5,0,0').replace('Legs', 'Nogi'));
  expect(app.catalog.exercises.filter(({ isBuiltIn }) => !isBuiltIn)).toEqual([]);
  await removeImport(app, id, atOnce);
  expect(await doneIn(app)).toEqual([['Przysiad 1']]);
});

test('an exercise that keeps giving way is made once, and reaches the pickers with a workout that shows it', async () => {
  const polish = strongLog('Przysiad,1,100,5,0,0');
  await importFiles(app, strongLog(...SQUATS));
  for (const name of ['Nogi', 'Trening']) await importFiles(app, polish.replace('Legs', name));
  expect(app.db.get('exercises')).toMatchObject([{ archived: true }]);
  await importFiles(app, polish.replace('12-19', '12-21'));
  expect(app.catalog.exercises.filter(({ isBuiltIn }) => !isBuiltIn)).toEqual(app.db.get('exercises'));

  for (const { id } of app.db.get('imports')) await removeImport(app, id, atOnce);
  expect(app.db.get('exercises')).toEqual([]);
});

test('a renamed exercise and a corrected match hold for the next export, after the first is removed', async () => {
  const draft = await draftOf(app, STRONG);
  await finished(draft.correct(draft.preview.matches[0]!.key, 'front-squat'));
  await draft.save(atOnce);
  app.db.commit({ exercises: [{ ...app.db.get('exercises')[0]!, name: 'Slow bridge' }] });
  await importFiles(app, LATER_STRONG);
  await removeImport(app, app.db.get('imports')[0]!.id, atOnce);
  await importFiles(app, strongLog(...SQUATS, 'Pont très lent,1,25,10,0,0'));
  expect((await doneIn(app)).slice(2)).toEqual([['Front Squat 2', 'Slow bridge 1'], ['Slow bridge 1']]);
});

test('a cancelled removal changes nothing, and one that runs on keeps what was logged meanwhile', async () => {
  const id = await importFiles(app, STRONG);
  const before = await app.db.readAll();
  await expect(removeImport(app, id, cancelledPast(0.8))).rejects.toBeInstanceOf(Cancelled);
  expect(await app.db.readAll()).toEqual(before);

  const own = aWorkout('2026-12-14');
  let steps = 0;
  await removeImport(app, id, { step: async () => void (++steps === 2 && (await app.workouts.add([own]))) });
  expect(await workoutsOf(app)).toEqual([own]);
});
