import { aCompletedWorkout, anEntry } from '@/testing/builders';
import { aPlannedRun, aRun, exerciseOf } from '@/testing/workoutFixtures';
import type { Workout } from '../model';
import { lineOf } from '../summary/lines';
import { calendarOf } from './consistency';
import { habitsOf } from './load';
import { setsPerMuscle } from './muscles';
import { rangeStart } from './ranges';
import { sportsIn, totalOf, totalsBySport } from './totals';

const context = { exerciseOf, defaultRestSec: 90, habits: habitsOf([]) };
const totals = (workouts: Workout[], from: string) =>
  totalsBySport(workouts.map(lineOf), from, '2027-01-06', context);

it("gives time and load to the workout's sport, and distance and volume to each exercise's", () => {
  const entries = [anEntry('run', [{ distanceM: 8000 }]), anEntry('squat', [{ weightKg: 50, reps: 10 }])];
  const race = aCompletedWorkout('2027-01-05', entries, {
    typeId: 'conditioning',
    durationSec: 3600,
    effort: 7,
  });
  expect(totals([race], '2027-01-04')).toEqual({
    size: 'week',
    isLoadEstimated: false,
    buckets: [
      {
        start: '2027-01-04',
        time: { conditioning: 3600 },
        load: { conditioning: 420 },
        distance: { running: 8000 },
        volume: { strength: 500 },
      },
    ],
  });
});

it.each([
  [1, [0, 0, 7000, 0]],
  [0, [0, 0, 3000, 4000]],
  [5, [0, 0, 1000, 6000]],
])('@faults totals the days around New Year by weeks from weekday %d', (weekStart, distances) => {
  const runs = [aRun('2026-12-31', 1), aRun('2027-01-01', 2), aRun('2027-01-03', 4)];
  const { buckets } = totals(runs, rangeStart('4w', '2027-01-06', weekStart, null));
  expect(buckets.map((bucket) => totalOf(bucket.distance))).toEqual(distances);
});

it.each([
  ['2026-06-01', 'week', 32],
  ['2024-06-01', 'month', 33],
  ['2017-02-01', 'quarter', 41],
  ['1990-06-01', 'year', 38],
])('draws all time since %s by %s, and loses nothing', (first, size, count) => {
  const result = totals([aRun(first, 5), aRun('2027-01-06', 7)], rangeStart('all', '2027-01-06', 1, first));
  expect([result.size, result.buckets.length]).toEqual([size, count]);
  expect(sportsIn(result.buckets, 'distance')).toEqual([{ typeId: 'running', total: 12_000 }]);
});

it('counts working sets in full for the main muscle and by half for the others', () => {
  const squats = anEntry('squat', [{ kind: 'warmup' }, {}, {}, {}]);
  const workout = aCompletedWorkout('2027-01-05', [squats, anEntry('run', [{ distanceM: 1000 }])]);
  expect(setsPerMuscle([lineOf(workout)], exerciseOf)).toEqual([
    { muscle: 'quads', sets: 3 },
    { muscle: 'glutes', sets: 1.5 },
    { muscle: 'hamstrings', sets: 1.5 },
  ]);
});

it('lays a month out in whole weeks, with completed workouts only', () => {
  const lines = [aRun('2026-12-29', 5), aRun('2027-01-03', 5), aPlannedRun('2027-01-05', 5)].map(lineOf);
  const weeks = calendarOf(lines, '2027-01-20', 1);
  expect(weeks.map(({ workouts }) => workouts)).toEqual([2, 0, 0, 0, 0]);
  expect(weeks[0]?.days[1]).toEqual({ date: '2026-12-29', typeIds: ['running'] });
});
