import { anEntry, aWorkout } from '@/testing/builders';
import { doneIn, editFirst, importFiles, workoutsOf } from '@/testing/importing';
import { openTestApp, type TestApp } from '@/testing/testApp';
import {
  atOnce,
  DUATHLON,
  DUATHLON_LEGS,
  fitFile,
  GARMIN,
  garminList,
  GYM_VISIT,
  SQUATS,
  STRAVA,
  strongLog,
} from '@/testing/transferFixtures';
import { removeImport } from './removeImport';

/** A run, and then a stretch that the watch calls only "training". */
const RUN_AND_GYM = fitFile('2026-12-19T08:00:00Z', [
  { sport: 1, laps: [[2000, 600]] },
  { sport: 10, laps: [[0, 2700]] },
]);

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
});

const first = async () => (await workoutsOf(app))[0]!;

async function moveOut(position: number, date = '2026-12-19') {
  const workout = await first();
  await app.week.moveExercise({ workout, entryId: workout.entries[position]!.id }, { date });
}

test('copies of an imported workout are the user’s own, and outlast the import', async () => {
  const id = await importFiles(app, strongLog('Przysiad,1,100,5,0,0'), GYM_VISIT);
  await app.workouts.duplicate(await first(), '2027-01-07');
  await app.clipboard.copy('2026-12-14');
  expect(app.clipboard.contents?.workouts[0]).not.toHaveProperty('origin');
  await app.clipboard.paste({ firstDay: '2027-01-11', mode: 'append', basis: 'planned' });
  await removeImport(app, id, atOnce);
  expect(await doneIn(app)).toEqual([['Przysiad 0'], ['Przysiad 0']]);
});

describe('once the import that an edit was made on is removed', () => {
  test('the run that a later import added to the edited sets stays', async () => {
    const id = await importFiles(app, strongLog(...SQUATS));
    await editFirst(app, ({ entries }) => (entries[0]!.sets[0]!.reps = 6));
    await importFiles(app, RUN_AND_GYM);
    await removeImport(app, id, atOnce);
    expect(await doneIn(app)).toEqual([['Squat 2', 'Run 1']]);
    expect(await first()).toMatchObject({ typeId: 'strength', durationSec: 3300 });
  });

  test('a later import’s note stays beside the user’s, and the workout goes with that import', async () => {
    const garmin = await importFiles(app, GARMIN);
    await editFirst(app, (workout) => (workout.notes = 'Mine'));
    const strava = await importFiles(app, STRAVA);
    await removeImport(app, garmin, atOnce);
    expect((await first()).notes).toBe('Mine\nIcy');
    app = await app.restart();
    await removeImport(app, strava, atOnce);
    expect(await workoutsOf(app)).toEqual([]);
  });

  test('its file joins the workout again', async () => {
    const id = await importFiles(app, strongLog(...SQUATS));
    await importFiles(app, GYM_VISIT);
    await editFirst(app, (workout) => (workout.name = 'Mine'));
    await removeImport(app, id, atOnce);
    await importFiles(app, strongLog(...SQUATS));
    expect(await doneIn(app)).toEqual([['Squat 2']]);
    expect((await first()).name).toBe('Mine');
  });

  test('a plan that was only reopened is planned again', async () => {
    const plan = aWorkout('2026-12-19', [anEntry('squat', [{ repRange: { min: 8, max: 12 } }])]);
    await app.workouts.add([plan]);
    const id = await importFiles(app, strongLog(...SQUATS));
    app.session.start(plan.id);
    await removeImport(app, id, atOnce);
    expect(await workoutsOf(app)).toEqual([plan]);
    expect(app.session.current).toBeUndefined();
  });
});

describe('without the file that joined them, a race’s legs', () => {
  let whole: string;
  beforeEach(async () => {
    await importFiles(app, DUATHLON_LEGS);
    whole = await importFiles(app, DUATHLON);
  });

  test('keep the whole’s duration if a corrected set holds them together', async () => {
    await editFirst(app, ({ entries }) => (entries[0]!.sets[0]!.distanceM = 5100));
    await removeImport(app, whole, atOnce);
    expect(await workoutsOf(app)).toMatchObject([{ durationSec: 4200, entries: [{}, {}, {}] }]);
  });

  test('do not repeat one that was moved out', async () => {
    await moveOut(1);
    await removeImport(app, whole, atOnce);
    expect(await doneIn(app)).toEqual([['Run 1', 'Run 1'], ['Ride 1']]);
  });

  test('all stay on the day that the race was moved to', async () => {
    await app.workouts.move((await first()).id, '2026-11-02');
    await removeImport(app, whole, atOnce);
    expect(await workoutsOf(app)).toMatchObject(Array(3).fill({ date: '2026-11-02' }));
  });
});

test('a leg that was moved before the join takes no other leg with it', async () => {
  await importFiles(app, DUATHLON_LEGS);
  await app.workouts.move((await first()).id, '2026-12-20');
  await removeImport(app, await importFiles(app, DUATHLON), atOnce);
  expect((await workoutsOf(app)).map(({ date }) => date)).toEqual(['2026-12-19', '2026-12-19', '2026-12-20']);
});

describe('another app’s record counts nothing twice', () => {
  test('in a workout that is reopened', async () => {
    await importFiles(app, strongLog(...SQUATS));
    app.session.start((await first()).id);
    await importFiles(app, GYM_VISIT);
    expect(await workoutsOf(app)).toMatchObject([{ status: 'in_progress', avgHeartRate: 140 }]);
  });

  test('after a race’s ride was moved out', async () => {
    await importFiles(app, DUATHLON);
    await moveOut(1);
    await importFiles(app, DUATHLON_LEGS);
    expect(await doneIn(app)).toEqual([['Run 1', 'Run 1'], ['Ride 1']]);
  });

  test('after a gym visit’s run was moved out', async () => {
    await importFiles(app, strongLog('Running,1,0,0,2,600', ...SQUATS));
    await moveOut(0);
    await importFiles(app, RUN_AND_GYM);
    expect(await doneIn(app)).toEqual([['Squat 2'], ['Run 1']]);
  });

  test('after the run that two apps recorded was moved to another week', async () => {
    await importFiles(app, strongLog('Running,1,0,0,2,600', ...SQUATS), GYM_VISIT);
    await moveOut(0, '2026-12-01');
    await importFiles(app, RUN_AND_GYM);
    expect(await doneIn(app)).toEqual([['Run 1'], ['Squat 2']]);
  });

  test('where a gym visit’s run came from a third app', async () => {
    await importFiles(app, strongLog(...SQUATS), garminList(['Running', '09:00', 2, '00:10:00']));
    const before = await workoutsOf(app);
    const id = await importFiles(app, RUN_AND_GYM);
    expect(await doneIn(app)).toEqual([['Squat 2', 'Run 1']]);
    await removeImport(app, id, atOnce);
    expect(new Set(await workoutsOf(app))).toEqual(new Set(before));
  });
});
