import type { Workout } from '@/domain/model';
import { anEntry, aWorkout } from '@/testing/builders';
import { doneIn, draftOf, importFiles, workoutsOf } from '@/testing/importing';
import { openTestApp } from '@/testing/testApp';
import {
  atOnce,
  DUATHLON,
  DUATHLON_LEGS,
  fitFile,
  garminList,
  GYM_VISIT,
  SQUATS,
  strongLog,
} from '@/testing/transferFixtures';
import { removeImport } from './removeImport';

type Content = string | Uint8Array;

function ordersOf<T>(items: readonly T[]): T[][] {
  if (items.length < 2) return [[...items]];
  return items.flatMap((first, index) => ordersOf(items.toSpliced(index, 1)).map((rest) => [first, ...rest]));
}

const START = '2026-12-19T08:00:00Z';
const GUESSED_SETS = fitFile(START, [{ sport: 10, laps: [[0, 3000]], sets: Array(6).fill([10, 20, 28]) }]);
const RUN_WITH_LAPS = fitFile(START, [{ sport: 1, laps: Array(2).fill([1000, 300]) }]);

const CASES: { title: string; log?: Workout[]; files: Content[]; done: string[]; workout: object }[] = [
  {
    title: 'a plan, a watch and a gym log',
    log: [aWorkout('2026-12-19', [anEntry('squat', Array(3).fill({ reps: 4 }))], { name: 'Leg day' })],
    files: [GYM_VISIT, GUESSED_SETS, strongLog(...SQUATS)],
    done: ['Squat 2'],
    workout: {
      name: 'Leg day',
      avgHeartRate: 140,
      entries: [{ sets: [{ weightKg: 100, planned: { reps: 4 } }, {}, { reps: 4, done: false }] }],
    },
  },
  {
    title: 'a watch’s many guesses and a gym log’s unknown exercise',
    files: [GYM_VISIT, GUESSED_SETS, strongLog('Przysiad,1,100,5,0,0')],
    done: ['Przysiad 1'],
    workout: { name: 'Legs', avgHeartRate: 140 },
  },
  {
    title: 'a gym log with a run, the run’s laps and a row for each part',
    files: [
      strongLog('Running,1,0,0,2,600', ...SQUATS),
      RUN_WITH_LAPS,
      garminList(['Running', '09:00', 2, '00:10:00'], ['Strength Training', '09:11', 0, '00:45:00']),
    ],
    done: ['Run 2', 'Squat 2'],
    workout: { name: 'Legs', typeId: 'strength', durationSec: 3600 },
  },
  {
    title: 'a duathlon and a row for each leg',
    files: [DUATHLON, DUATHLON_LEGS],
    done: ['Run 1', 'Ride 1', 'Run 1'],
    workout: { name: 'Multisport', durationSec: 4200 },
  },
];

test.each(CASES)(
  '$title: one workout in any order, and no trace once removed',
  async ({ log = [], files, done, workout }) => {
    const app = await openTestApp();
    await app.workouts.add(log);
    const togetherOrApart = ordersOf(files).flatMap((order) => [[order], order.map((file) => [file])]);
    for (const batches of togetherOrApart) {
      const steps = [];
      for (const batch of batches)
        steps.push({ before: await app.db.readAll(), id: await importFiles(app, ...batch) });
      expect(await doneIn(app)).toEqual([done]);
      expect(await workoutsOf(app)).toMatchObject([workout]);
      expect((await draftOf(app, ...files)).workoutCount).toBe(0);

      for (const order of ordersOf(steps)) {
        const removals = [];
        for (const { id } of order) removals.push(await removeImport(app, id, atOnce));
        expect(await workoutsOf(app)).toEqual(steps[0]!.before.workouts);
        for (const removal of removals.toReversed()) app.db.undo(removal);
        expect(await doneIn(app)).toEqual([done]);
      }
      for (const { id, before } of steps.toReversed()) {
        await removeImport(app, id, atOnce);
        expect(await app.db.readAll()).toEqual(before);
      }
    }
  },
);
