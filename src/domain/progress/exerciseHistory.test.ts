import { aCompletedWorkout, anEntry } from '@/testing/builders';
import { aPlannedRun, aRun, aSquatDay, exerciseOf, monthsOf } from '@/testing/workoutFixtures';
import { addDays } from '../calendar';
import type { UnitSystem, Workout } from '../model';
import { describeSession, pointsFrom, sessionsOf, trendsOf } from './exerciseHistory';

function trends(id: string, workouts: Workout[], system: UnitSystem = 'metric') {
  return trendsOf(sessionsOf(monthsOf(workouts), id), exerciseOf(id), system).map(
    ({ label, points, format }) => [label, ...points.map(({ value }) => format(value))],
  );
}

it('follows a lift by its estimated 1RM, leaving out sets too long for one', () => {
  expect(
    trends('squat', [aSquatDay('2026-12-01', 100), aSquatDay('2027-01-01', 60, 15), aRun('2027-01-02', 5)]),
  ).toEqual([
    ['Est. 1RM', '116.5 kg'],
    ['Heaviest', '100 kg', '60 kg'],
    ['Reps', '5 reps', '15 reps'],
  ]);
});

it.each<[number, number, UnitSystem, string]>([
  [1, 299.6, 'metric', '5:00/km'],
  [6 * 1.609344, 3600, 'imperial', '10:00/mi'],
])('follows %d km in %d s by its pace', (km, seconds, system, pace) => {
  expect(trends('run', [aRun('2027-01-01', km, seconds)], system)[0]).toEqual(['Pace', pace]);
});

it('has no pace without a distance, and nothing from a plan', () => {
  expect(trends('run', [aRun('2027-01-01', 0, 1800), aPlannedRun('2027-01-09', 5)])).toEqual([
    ['Duration', '30 min'],
  ]);
});

it('takes a speed from the sets that have both a distance and a time', () => {
  const ride = anEntry('ride', [{ distanceM: 30_000, durationSec: 3600 }, { distanceM: 5000 }]);
  expect(trends('ride', [aCompletedWorkout('2027-01-01', [ride])])[0]).toEqual(['Speed', '30 km/h']);
});

it('keeps every session of a season, and the best of each month of a year', () => {
  const runs = Array.from({ length: 365 }, (_, day) => aRun(addDays('2026-01-01', day), 1, 300 + (day % 50)));
  const pace = trendsOf(sessionsOf(monthsOf(runs), 'run'), exerciseOf('run'), 'metric')[0]!;
  expect(pointsFrom('2026-10-01', pace).points).toHaveLength(92);
  const { points, sessions } = pointsFrom('2026-01-01', pace);
  expect([points.length, sessions]).toEqual([12, 365]);
  expect(points[1]).toEqual({ date: '2026-02-20', value: 300 });
});

it('counts equal sets in a row', () => {
  const squats = anEntry(
    'squat',
    [5, 5, 5, 4, 5].map((reps) => ({ weightKg: 100, reps })),
  );
  const text = describeSession(aCompletedWorkout('2027-01-01', [squats]), exerciseOf('squat'), 'metric');
  expect(text.replaceAll('\u00A0', ' ')).toBe('100 × 5 (3 sets), 100 × 4, 100 × 5');
});
