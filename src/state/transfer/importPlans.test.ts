import { sportTotals } from '@/domain/week/sportTotals';
import { anEntry, aWorkout } from '@/testing/builders';
import { doneIn, draftOf, importFiles, workoutsOf } from '@/testing/importing';
import { openTestApp, type TestApp } from '@/testing/testApp';
import { atOnce, garminList, SQUATS, STRAVA, strongLog } from '@/testing/transferFixtures';
import { removeImport } from './removeImport';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
});

const plannedRun = (distanceM: number) =>
  aWorkout('2026-12-19', [anEntry('easy-run', [{ distanceM }])], {
    name: `${distanceM}`,
    typeId: 'running',
    notes: 'Relax',
  });

test('an activity completes the nearest plan of its sport, and removal plans it again', async () => {
  await app.workouts.add([plannedRun(16_000), plannedRun(10_000), aWorkout('2026-12-19')]);
  const before = await app.db.readAll();
  const id = await importFiles(app, STRAVA);
  expect(app.db.day('2026-12-19')).toMatchObject([
    { status: 'planned' },
    {
      name: '10000',
      status: 'completed',
      notes: 'Relax\nIcy',
      entries: [{ sets: [{ distanceM: 10020.5, done: true, planned: { distanceM: 10_000 } }] }],
    },
    { status: 'planned' },
  ]);
  expect((await draftOf(app, STRAVA)).workoutCount).toBe(0);
  await removeImport(await app.restart(), id, atOnce);
  expect(await (await app.restart()).db.readAll()).toEqual(before);
});

const fromWatch = (sport: string, km: string, time: string) =>
  `Activity Type,Date,Favorite,Title,Distance,Calories,Time\n${sport},2026-12-19 09:00:00,false,A,${km},0,${time}`;
const plan = (typeId: string, ...entries: ReturnType<typeof anEntry>[]) =>
  app.workouts.add([aWorkout('2026-12-19', entries, { typeId })]);
const ticks = () =>
  app.db.day('2026-12-19')![0]!.entries.map((entry) => [entry.exerciseId, entry.sets[0]!.done]);

test('a watch’s run is logged on the main part of the plan, and not on its warm-up', async () => {
  await plan(
    'running',
    anEntry('easy-run', [{ distanceM: 1000 }]),
    anEntry('tempo-run', [{ durationSec: 1200 }]),
  );
  await importFiles(app, fromWatch('Running', '5.00', '00:26:00'));
  expect(ticks()).toEqual([
    ['easy-run', false],
    ['tempo-run', true],
  ]);
});

test('a watch’s run is not taken for the first of six repeats', async () => {
  await plan('running', anEntry('track-repeats', Array(6).fill({ distanceM: 800 })));
  await importFiles(app, fromWatch('Running', '8.80', '00:50:00'));
  expect(ticks()).toEqual([
    ['run', true],
    ['track-repeats', false],
  ]);
});

test('a watch’s gym visit replaces none of the planned exercises', async () => {
  await plan('strength', anEntry('squat', [{ reps: 5 }]), anEntry('side-plank', [{ durationSec: 30 }]));
  await importFiles(app, fromWatch('Strength Training', '0.00', '00:50:00'));
  expect(ticks()).toEqual([
    ['strength-training', true],
    ['squat', false],
    ['side-plank', false],
  ]);
});

test('a ride to the bakery neither completes a ride planned by time nor changes the week’s unit', async () => {
  await plan('cycling', anEntry('long-ride', [{ durationSec: 2700 }]));
  await importFiles(app, fromWatch('Cycling', '1.50', '00:05:00'));
  const day = app.db.day('2026-12-19')!;
  expect(day.map(({ status }) => status)).toEqual(['planned', 'completed']);
  expect(sportTotals(day, (id) => app.catalog.exercise(id), 'metric')).toMatchObject([
    { unit: 'min', planned: 45, done: 5 },
  ]);
});

test('a short jog does not complete a long run', async () => {
  await app.workouts.add([plannedRun(30_000)]);
  expect((await draftOf(app, STRAVA)).preview.pairings).toEqual([]);
});

test('the best fit of a day’s runs completes the plan', async () => {
  await app.workouts.add([plannedRun(10_000)]);
  await importFiles(
    app,
    garminList(['Running', '07:00', 5.2, '00:30:00'], ['Running', '18:00', 10.1, '00:55:00']),
  );
  expect(await workoutsOf(app)).toMatchObject([{ name: '10000', durationSec: 3300 }, { durationSec: 1800 }]);
});

test('an activity is known after the plan that it completed has moved', async () => {
  const run = plannedRun(10_000);
  await app.workouts.add([run]);
  await importFiles(app, STRAVA);
  await app.workouts.move(run.id, '2027-01-02');
  expect((await draftOf(await app.restart(), STRAVA)).workoutCount).toBe(0);
});

test('legs that completed two plans are not counted again by a file of the whole', async () => {
  await plan('running', anEntry('run', [{ distanceM: 2000 }]));
  await plan('strength', anEntry('squat', [{ reps: 5 }]));
  await importFiles(
    app,
    garminList(['Running', '09:00', 2, '00:10:00'], ['Strength Training', '09:11', 0, '00:45:00']),
  );
  await importFiles(app, strongLog('Running,1,0,0,2,600', ...SQUATS));
  expect(await doneIn(app)).toEqual([['Run 1'], ['Squat 2']]);
});
