import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { aPlannedRun, aRun, exerciseOf } from '@/testing/workoutFixtures';
import { addDays } from '../calendar';
import type { Workout } from '../model';
import { lineOf } from '../summary/lines';
import { habitsOf, loadOf } from './load';
import { averaged, describeLoadTrend, loadTrend } from './loadTrend';

const contextOf = (history: Workout[] = []) => ({
  exerciseOf,
  defaultRestSec: 80,
  habits: habitsOf(history.map(lineOf)),
});
const load = (workout: Workout, history?: Workout[]) => loadOf(lineOf(workout), contextOf(history));
const anHour = (date: string, effort = 7) => aCompletedWorkout(date, [], { effort, durationSec: 3600 });

describe('a workout', () => {
  it('has a load of effort × minutes', () => {
    expect(load(anHour('2027-01-05'))).toEqual({ minutes: 60, load: 420, isEstimated: false });
  });

  it('takes the usual effort of its type without a rating, else 5', () => {
    const rated = [3, 4].map((effort) => aRun('2027-01-01', 5, 1500, { effort }));
    expect(load(aRun('2027-01-05', 10, 3600), [...rated, anHour('2027-01-02', 10)])).toMatchObject({
      load: 210,
      isEstimated: true,
    });
    expect(load(aRun('2027-01-05', 10, 3600))).toMatchObject({ load: 300, isEstimated: true });
  });

  it('is timed by its sets and rests when nothing else says', () => {
    const sets = [{ reps: 5 }, { reps: 5 }, { reps: 5 }];
    expect(load(aWorkout('2027-01-05', [anEntry('squat', sets)])).minutes).toBe(6);
    expect(load(aWorkout('2027-01-05', [anEntry('squat', sets, { restSec: 200 })])).minutes).toBe(12);
  });

  it("covers an untimed distance at the athlete's own pace, else an easy one", () => {
    expect(load(aPlannedRun('2027-01-05', 10), [aRun('2027-01-01', 5, 1500)]).minutes).toBe(50);
    expect(load(aPlannedRun('2027-01-05', 10)).minutes).toBe(60);
  });
});

describe('recent and usual load', () => {
  const trend = (workouts: Workout[], today: string) => loadTrend(workouts.map(lineOf), today, contextOf());
  const daily = (days: number, from = '2026-10-01', effort = 4) =>
    Array.from({ length: days }, (_, day) => anHour(addDays(from, day), effort));

  it('are 105 and 28.97 after a first day of 420', () => {
    const [point] = trend([anHour('2027-01-05')], '2027-01-05').past;
    expect(point?.recent).toBe(105);
    expect(point?.usual).toBeCloseTo(28.97, 2);
  });

  it('are compared only after 28 days of history', () => {
    expect(trend(daily(27), '2026-10-27').verdict).toBeNull();
    expect(trend(daily(28), '2026-10-28').verdict).toBe('near');
  });

  it('tell a hard week and a week off from the usual', () => {
    expect(trend([...daily(61), ...daily(7, '2026-12-01', 9)], '2026-12-07').verdict).toBe('above');
    expect(trend(daily(61), '2026-12-07').verdict).toBe('below');
  });

  it("carry forward through the plan, today's included and missed workouts left out", () => {
    const plan = ['2027-01-04', '2027-01-05', '2027-01-07'].map((date) => aPlannedRun(date, 10));
    const { past, planned } = trend(plan, '2027-01-05');
    expect(past.map((point) => point.recent)).toEqual([0]);
    expect(planned.map((point) => point.recent)).toEqual([56.25, 117.1875]);
  });

  it('stop where the plan does, and not at a race that is months away', () => {
    const plan = ['2027-01-07', '2027-01-20', '2027-03-28'].map((date) => aPlannedRun(date, 10));
    expect(trend(plan, '2027-01-05').planned).toHaveLength(15);
  });

  it('say where the plan leads', () => {
    const plan = ['2026-12-01', '2026-12-02'].map((date) => aPlannedRun(date, 30));
    expect(describeLoadTrend(trend([...daily(61), ...plan], '2026-11-30'), '2026-11-30')).toBe(
      'Recent load is close to your usual. Your plan takes it above your usual on 2 Dec.',
    );
  });

  it('are averaged over whole weeks for a long range, ending today', () => {
    const { past } = trend(daily(400), '2027-11-04');
    const points = averaged(past, 100);
    expect(points).toHaveLength(58);
    expect(points.at(-1)?.day).toBe(past.at(-1)?.day);
    expect(points.at(-1)?.recent).toBeCloseTo(240);
  });
});
