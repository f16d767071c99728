import fc from 'fast-check';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { doneIn, draftOf, importFiles, workoutsOf } from '@/testing/importing';
import { openTestApp, type TestApp } from '@/testing/testApp';
import {
  atOnce,
  fitFile,
  GARMIN,
  garminList,
  GYM_VISIT,
  NIGHT_RUN,
  STRAVA,
  STRONG,
} from '@/testing/transferFixtures';
import { countRemoval, removeImport } from './removeImport';

type Content = string | Uint8Array;

const STRONG_ROWS = [
  '2026-12-14 18:00:00,Hips,20min,Pont très lent,1,25,10,0,0,,,',
  '2026-12-16 07:10:00,Cardio,31min,Run,1,0,0,5.2,1680,,,',
  '2026-12-19 09:00:10,Legs,1h,Squat,1,100,5,0,0,,,',
  '2026-12-28 18:00:00,Hips,20min,Pont très lent,1,30,10,0,0,,,',
];
const BRICK = fitFile('2026-12-19T14:00:00Z', [
  { sport: 2, laps: [[20_000, 2400]] },
  { sport: 1, laps: [[2500, 600]] },
]);
const BRICK_LEGS = garminList(['Cycling', '15:00', 20, '00:40:00'], ['Running', '15:40', 2.5, '00:10:00']);
const OWN_WORKOUTS = [
  aCompletedWorkout('2026-12-16', [anEntry('run', [{ distanceM: 5000 }])], { typeId: 'running' }),
  aWorkout('2026-12-19', [anEntry('easy-run', [{ distanceM: 10_000 }])], { typeId: 'running' }),
  aWorkout('2026-12-19', [anEntry('squat', [{ reps: 5 }])]),
];

const aContent = fc.oneof(
  fc.subarray(STRONG_ROWS, { minLength: 1 }).map((rows) => [STRONG.split('\n')[0], ...rows].join('\n')),
  {
    weight: 2,
    arbitrary: fc.constantFrom<Content>(STRAVA, GARMIN, NIGHT_RUN, GYM_VISIT, BRICK, BRICK_LEGS),
  },
);
/** Files to import together, or which import to remove. */
const anAction = fc.oneof(
  { weight: 2, arbitrary: fc.array(aContent, { minLength: 1, maxLength: 2 }) },
  fc.nat(5),
);

async function trainingIn(app: TestApp): Promise<string[]> {
  const done = await doneIn(app);
  const lines = (await workoutsOf(app)).map(
    ({ date, status }, at) => `${date} ${status} ${done[at]!.join()}`,
  );
  return lines.sort();
}

test('after any imports and removals, the log is as if only the remaining files had been imported @faults', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(OWN_WORKOUTS),
      fc.array(anAction, { minLength: 4, maxLength: 10 }),
      async (own, actions) => {
        const [app, expected] = [await openTestApp(), await openTestApp()];
        for (const each of [app, expected]) await each.workouts.add(own);
        const atFirst = await app.db.readAll();
        const remaining = new Map<string, Content[]>();

        async function remove(id: string) {
          const { deleted = 0, reverted = 0 } = await countRemoval(app, id);
          const before = await workoutsOf(app);
          await removeImport(app, id, atOnce);
          const after = await workoutsOf(app);
          expect(before.filter((workout) => !after.includes(workout))).toHaveLength(deleted + reverted);
          expect(after.length).toBeGreaterThanOrEqual(before.length - deleted);
          remaining.delete(id);
        }

        for (const action of actions) {
          if (typeof action !== 'number') remaining.set(await importFiles(app, ...action), action);
          else if (remaining.size > 0) await remove([...remaining.keys()][action % remaining.size]!);
        }
        for (const files of remaining.values()) {
          await importFiles(expected, ...files);
          expect((await draftOf(app, ...files)).workoutCount).toBe(0);
        }
        expect(await trainingIn(app)).toEqual(await trainingIn(expected));

        for (const id of remaining.keys()) await remove(id);
        expect(await app.db.readAll()).toEqual(atFirst);
      },
    ),
    { numRuns: 30 },
  );
}, 60_000);
