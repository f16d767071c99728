import fc from 'fast-check';
import { aCompletedWorkout, anEntry } from '@/testing/builders';
import { aRun, aSquatDay, exerciseOf } from '@/testing/workoutFixtures';
import { addDays } from '../calendar';
import type { SetRecord, Workout } from '../model';
import { bestsOf, estimateOneRepMax } from '../summary/bests';
import { withLines } from '../summary/exerciseSummaries';
import { lineOf } from '../summary/lines';
import { describeRecord, recentRecords, recordsAmong } from './records';

const summariesOf = (workouts: Workout[]) => withLines({}, workouts.map(lineOf));

function records(exerciseId: string, before: Partial<SetRecord>[], now: Partial<SetRecord>[]) {
  const exercise = exerciseOf(exerciseId);
  const summaries = summariesOf([aCompletedWorkout('2027-01-01', [anEntry(exerciseId, before)])]);
  const bests = bestsOf(
    anEntry(
      exerciseId,
      now.map((set) => ({ ...set, done: true })),
    ).sets,
  );
  return recordsAmong(exercise, bests, summaries[exerciseId]).map(({ kind, value }) =>
    Object.values(describeRecord(kind, value, exercise, 'metric')).join(': '),
  );
}

it("estimates a one-rep max by Epley's formula, up to ten reps", () => {
  expect(estimateOneRepMax({ weightKg: 100, reps: 5 })).toBeCloseTo(116.67, 2);
  expect(estimateOneRepMax({ weightKg: 100, reps: 1 })).toBe(100);
  expect(estimateOneRepMax({ weightKg: 100, reps: 11 })).toBeNull();
});

it('finds the records of a lift', () => {
  expect(
    records(
      'squat',
      [{ weightKg: 100, reps: 5 }],
      [
        { weightKg: 102.5, reps: 5 },
        { weightKg: 60, reps: 5 },
      ],
    ),
  ).toEqual(['Heaviest: 102.5 kg', 'Best estimated 1RM: 119.5 kg']);
});

it('makes no record of a first entry, a tie, a warm-up or a missed lift', () => {
  const before = [{ weightKg: 100, reps: 5 }];
  expect(records('squat', [], before)).toEqual([]);
  expect(records('squat', before, before)).toEqual([]);
  expect(
    records('squat', before, [
      { weightKg: 20, reps: 15, kind: 'warmup' },
      { weightKg: 140, reps: 0 },
    ]),
  ).toEqual([]);
});

it('takes less weight as better on an assisted lift', () => {
  const before = [{ weightKg: 20, reps: 8 }];
  expect(records('assisted-triceps-dip', before, [{ weightKg: 15, reps: 8 }])).toEqual([
    'Least assistance: 15 kg',
  ]);
  expect(records('assisted-triceps-dip', before, [{ weightKg: 30, reps: 8 }])).toEqual([]);
});

it('keeps fastest times for sets within 2% of a standard distance', () => {
  const before = [{ distanceM: 5000, durationSec: 1500 }];
  expect(records('run', before, [{ distanceM: 4950, durationSec: 1470 }])).toEqual(['Fastest 5 km: 24:45']);
  expect(records('run', before, [{ distanceM: 4850, durationSec: 1300 }])).toEqual([]);
});

it('takes laps with no rest between them as one effort too', () => {
  const laps = Array.from({ length: 5 }, () => ({ distanceM: 1000, durationSec: 300 }));
  const bests = (restSec: number) =>
    lineOf(aCompletedWorkout('2027-01-01', [anEntry('run', laps, { restSec })])).exercises[0]?.bests;
  expect(bests(0)).toEqual({ farthestM: 5000, longestSec: 1500, 'fastest:1000': 300, 'fastest:5000': 1500 });
  expect(bests(90)).toEqual({ farthestM: 1000, longestSec: 300, 'fastest:1000': 300 });
});

it("lists each exercise's latest record, and no first entry", () => {
  const summaries = summariesOf([
    aSquatDay('2026-11-01', 100),
    aSquatDay('2026-12-01', 110),
    aRun('2026-12-02', 5, 1500),
    aRun('2027-01-02', 5, 1450),
    aCompletedWorkout('2027-01-03', [anEntry('plank', [{ durationSec: 60 }])]),
  ]);
  const since = (from: string) => recentRecords(summaries, exerciseOf, from).map(({ kind }) => kind);
  expect(since('2026-01-01')).toEqual(['fastest:5000', 'heaviestKg']);
  expect(since('2027-01-01')).toEqual(['fastest:5000']);
});

it('sums up history alike in any order', () => {
  const lift = fc.tuple(fc.nat(20), fc.nat(4), fc.nat(4));
  fc.assert(
    fc.property(fc.array(lift), (lifts) => {
      const workouts = lifts.map(([day, weight, reps]) =>
        aSquatDay(addDays('2027-01-01', day), weight * 20, reps),
      );
      expect(summariesOf(workouts.toReversed())).toEqual(summariesOf(workouts));
    }),
  );
});

it('has no records for a cool-down', () => {
  const summary = {
    lastDate: '2027-01-01',
    bests: { farthestM: { value: 1000, date: '2027-01-01', since: '2027-01-01' } },
  };
  expect(recordsAmong(exerciseOf('run'), { farthestM: 1500 }, summary)).toHaveLength(1);
  expect(recordsAmong({ ...exerciseOf('run'), id: 'cool-down-jog' }, { farthestM: 1500 }, summary)).toEqual(
    [],
  );
});
