import { aCompletedWorkout, anEntry } from '@/testing/builders';
import { draftOf, editFirst, finished, importFiles, workoutsOf } from '@/testing/importing';
import { openTestApp, type TestApp } from '@/testing/testApp';
import {
  atOnce,
  FIT_NOTES,
  fitFile,
  GARMIN,
  garminList,
  GPX,
  GYM_VISIT,
  HEVY,
  NIGHT_RUN,
  SQUATS,
  STRAVA,
  STRONG,
  strongLog,
  TCX,
} from '@/testing/transferFixtures';
import { removeImport } from './removeImport';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
});

test.each([STRONG, HEVY, FIT_NOTES, STRAVA, GARMIN, GPX, TCX, NIGHT_RUN])(
  'importing a file twice adds nothing (%#) @faults',
  async (content) => {
    await importFiles(app, content, content);
    const [first] = await workoutsOf(app);
    await app.workouts.move(first!.id, '2027-01-02');
    const again = await draftOf(app, content);
    expect([again.workoutCount, again.preview.alreadyThere]).toEqual([0, (await workoutsOf(app)).length]);
  },
);

test('a double tap on Import saves once @faults', async () => {
  const draft = await draftOf(app, STRONG);
  await Promise.allSettled([draft.save(atOnce), draft.save(atOnce)]);
  expect([(await workoutsOf(app)).length, app.db.get('imports').length]).toEqual([2, 1]);
});

test('a later export adds only what is new', async () => {
  await importFiles(app, STRONG);
  const draft = await draftOf(app, `${STRONG}2026-12-16 07:11:00,Core,5min,Plank,1,0,0,0,60,,,`);
  expect(draft.preview.added.map(({ name }) => name)).toEqual(['Core']);
});

test('one run from three sources is one workout with the best of each, unless kept apart', async () => {
  const draft = await draftOf(app, NIGHT_RUN, STRAVA, GARMIN);
  const runs = () => draft.preview.added.filter(({ typeId }) => typeId === 'running');
  expect(runs()).toMatchObject([{ date: '2026-12-19', name: 'Night run', notes: 'Icy', avgHeartRate: 151 }]);
  expect(runs()[0]!.entries[0]!.sets).toHaveLength(2);
  await finished(
    draft.join(
      draft.preview.pairings.map(({ workout }) => workout.id),
      false,
    ),
  );
  expect(runs()).toHaveLength(3);
});

test('a gym log fills in the watch’s record of the same visit, and either import can go first', async () => {
  const strava = await importFiles(app, STRAVA);
  const before = await app.db.readAll();
  const hevy = await importFiles(app, HEVY);
  expect((await workoutsOf(app))[1]).toMatchObject({ avgHeartRate: 118, entries: [{}, {}] });
  expect((await draftOf(app, HEVY)).workoutCount).toBe(0);

  const removal = await removeImport(app, hevy, atOnce);
  expect(await app.db.readAll()).toEqual(before);
  app.db.undo(removal);
  await removeImport(app, strava, atOnce);
  await removeImport(app, hevy, atOnce);
  expect(await workoutsOf(app)).toEqual([]);
});

test('what the user logged here keeps its sets, and only gains what it lacked', async () => {
  const logged = aCompletedWorkout('2026-12-19', [anEntry('run', [{ distanceM: 10_000 }])], {
    typeId: 'running',
  });
  await app.workouts.add([logged]);
  await importFiles(app, GARMIN);
  expect(app.db.day('2026-12-19')).toMatchObject([
    { id: logged.id, entries: logged.entries, avgHeartRate: 151 },
  ]);
});

test.each([
  [9800, null],
  [10_020, '2026-12-19T15:00:00.000Z'],
])(
  'a run logged by hand as %d m, started at %s, is joined with the nearest recording',
  async (distanceM, startedAt) => {
    await app.workouts.add([
      aCompletedWorkout('2026-12-19', [anEntry('run', [{ distanceM }])], { typeId: 'running', startedAt }),
    ]);
    const list = garminList(['Running', '07:00', 9.2, '00:50:00'], ['Running', '12:00', 10.25, '00:55:00']);
    await importFiles(app, list);
    expect(await workoutsOf(app)).toMatchObject([
      { durationSec: 3300, entries: [{ sets: [{ distanceM }] }] },
      { entries: [{ sets: [{ distanceM: 9200 }] }] },
    ]);
    expect((await draftOf(app, list)).workoutCount).toBe(0);
  },
);

test('sets logged by hand stay the user’s after an import has added to their workout', async () => {
  const own = aCompletedWorkout('2026-12-19', [anEntry('plank', [{ durationSec: 60 }])], {
    startedAt: '2026-12-19T08:00:00.000Z',
  });
  await app.workouts.add([own]);
  await importFiles(app, GYM_VISIT);
  await importFiles(app, strongLog(...SQUATS));
  expect(await workoutsOf(app)).toMatchObject([{ entries: [own.entries[0], { exerciseId: 'squat' }] }]);
});

test('a watch’s sets that the user has corrected are not replaced', async () => {
  await importFiles(
    app,
    fitFile('2026-12-19T08:00:00Z', [{ sport: 10, laps: [[0, 3000]], sets: [[8, 0, 28]] }]),
  );
  await editFirst(app, ({ entries }) => (entries[0]!.sets[0]!.weightKg = 70));
  await importFiles(app, strongLog(...SQUATS));
  expect(await workoutsOf(app)).toMatchObject([{ entries: [{ sets: [{ weightKg: 70 }] }] }]);
});
