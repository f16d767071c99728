import { totalsOf } from '@/domain/summary/lines';
import { allSets } from '@/domain/workout/entries';
import { aCompletedWorkout, anEntry } from '@/testing/builders';
import { doneIn, editFirst, importFiles, workoutsOf } from '@/testing/importing';
import { openTestApp, type TestApp } from '@/testing/testApp';
import {
  DUATHLON,
  DUATHLON_LEGS,
  fitFile,
  garminList,
  GYM_VISIT,
  HEVY,
  STRAVA,
  TCX,
} from '@/testing/transferFixtures';

const runAt = (time: string, ...laps: [number, number][]) =>
  fitFile(`2026-12-19T${time}+01:00`, [{ sport: 1, laps }]);
const fitNotes = (row: string) =>
  `Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time\n2026-12-19,${row},,,`;

async function metresIn(app: TestApp): Promise<number[]> {
  return (await workoutsOf(app))
    .map(({ entries }) => totalsOf(allSets(entries)).distanceM)
    .sort((a, b) => a - b);
}

const TEN_KM = garminList(['Running', '09:00', 10, '00:50:00']);

test.each<{ title: string; files: (string | Uint8Array)[]; metres: number[]; workout?: object }>([
  {
    title: 'a false start does not swallow the run a minute later',
    files: [runAt('08:59:00', [80, 30]), runAt('09:00:00', [10_000, 3000])],
    metres: [80, 10_000],
  },
  {
    title: 'the laps of a watch that died do not replace the whole run',
    files: [runAt('09:00:00', [1000, 300], [1000, 300]), TEN_KM],
    metres: [10_000],
    workout: { durationSec: 3000 },
  },
  {
    title: 'a run that a watch has in three parts is counted once',
    files: [
      TEN_KM.replace(',Running,', ',Tempo,'),
      garminList(
        ['Running', '09:00', 2, '00:10:00'],
        ['Running', '09:10', 6, '00:30:00'],
        ['Running', '09:40', 2, '00:10:00'],
      ),
    ],
    metres: [10_000],
    workout: { name: 'Tempo', durationSec: 3000 },
  },
  {
    title: 'a named sport beats a file’s “Other”',
    files: [
      TCX.replace('Biking', 'Other').replace('2026-12-24T00:15:00+02:00', '2026-12-19T09:00:00+01:00'),
      garminList(['Cycling', '09:00', 14, '00:30:00']),
    ],
    metres: [14_000],
    workout: { typeId: 'cycling', entries: [{ exerciseId: 'ride' }] },
  },
  {
    title: 'a gym log with no times and a watch’s guesses are one visit',
    files: [
      fitNotes('Barbell Squat,Legs,100,kgs,5'),
      fitFile('2026-12-19T08:00:00Z', [{ sport: 10, laps: [[0, 3000]], sets: [[8, 20, 28]] }]),
    ],
    metres: [0],
    workout: { entries: [{ sets: [{ weightKg: 100 }] }] },
  },
  {
    title: 'so are a log of body-weight sets and a watch’s total',
    files: [fitNotes('Pull Up,Back,0,kgs,8'), GYM_VISIT],
    metres: [0],
    workout: { avgHeartRate: 140, entries: [{ exerciseId: 'pull-up' }] },
  },
  {
    title: 'both apps’ notes are kept',
    files: [
      HEVY.replaceAll('18:20",""', '18:20","New shoes"'),
      STRAVA.replace(/\n9100000001.*/, '').replace('Training,,', 'Training,Busy,'),
    ],
    metres: [0],
    workout: { notes: expect.stringMatching(/^(New shoes\nBusy|Busy\nNew shoes)$/) },
  },
])('$title, in either order', async ({ files, metres, workout = {} }) => {
  for (const order of [files, files.toReversed()]) {
    for (const batches of [[order], order.map((file) => [file])]) {
      const app = await openTestApp();
      for (const batch of batches) await importFiles(app, ...batch);
      expect(await metresIn(app)).toEqual(metres);
      expect((await workoutsOf(app))[0]).toMatchObject(workout);
    }
  }
});

test('a run logged by hand takes one recording from any number of apps, but not the day’s other run', async () => {
  const app = await openTestApp();
  const values = { typeId: 'running', startedAt: '2026-12-19T20:00:00.000Z' };
  await app.workouts.add([
    aCompletedWorkout('2026-12-19', [anEntry('run', [{ distanceM: 10_000 }])], values),
  ]);
  await importFiles(app, TEN_KM);
  await importFiles(app, runAt('09:00:00', [10_000, 3000]));
  await importFiles(app, runAt('16:00:00', [9500, 3000]));
  expect(await metresIn(app)).toEqual([9500, 10_000]);
});

test('a whole that joins a corrected leg loses none of the other legs', async () => {
  const app = await openTestApp();
  await importFiles(app, DUATHLON_LEGS);
  await editFirst(app, ({ entries }) => (entries[0]!.sets[0]!.distanceM = 5100));
  await importFiles(app, DUATHLON);
  expect(await metresIn(app)).toEqual([2500, 5100, 20_000]);
});

test('a renamed leg keeps its name, and takes the whole’s duration with its sets', async () => {
  const app = await openTestApp();
  await importFiles(app, DUATHLON_LEGS);
  await editFirst(app, (workout) => (workout.name = 'Race day'));
  await importFiles(app, DUATHLON);
  expect(await doneIn(app)).toEqual([['Run 1', 'Ride 1', 'Run 1']]);
  expect(await workoutsOf(app)).toMatchObject([{ name: 'Race day', durationSec: 4200 }]);
});

test('a ride home, as long as the ride to work, is not taken for it in another time zone', async () => {
  const app = await openTestApp();
  await importFiles(
    app,
    garminList(['Cycling', '08:00', 10, '00:30:00'], ['Cycling', '17:00', 10, '00:30:00']),
  );
  await importFiles(app, fitFile('2026-12-19T16:00:00Z', [{ sport: 2, laps: Array(2).fill([5000, 900]) }]));
  expect(await doneIn(app)).toEqual([['Ride 1'], ['Ride 2']]);
});
