import { entry, exerciseOf, workout } from '@/testing/workoutFixtures';
import type { Workout } from '../model';
import { nextStepFor, standingOf } from './standing';

const [YESTERDAY, TODAY, TOMORROW] = ['2027-01-05', '2027-01-06', '2027-01-07'];
const on = (date: string, exerciseId: string, status: Workout['status'] = 'planned') =>
  workout('Any', date, { status, entries: [entry(exerciseId)] });
const steps = (...day: Workout[]) => day.map((each) => nextStepFor(each, day, TODAY, exerciseOf));

test('only a workout that is still planned on a past day is missed', () => {
  const workouts = [on(YESTERDAY, 'run'), on(TODAY, 'run'), on(YESTERDAY, 'run', 'skipped')];
  expect(workouts.map((each) => standingOf(each, TODAY))).toEqual(['missed', 'planned', 'skipped']);
});

test('a missed workout is logged, a live one resumed, and a finished one offers nothing', () => {
  expect(steps(on(YESTERDAY, 'squat'), on(YESTERDAY, 'run', 'in_progress'))).toEqual(['log', 'resume']);
  expect(steps(on(TODAY, 'run', 'completed'), on(TODAY, 'run', 'skipped'))).toEqual([null, null]);
});

test("today's next workout and any lifting can be started, and a swim that waits behind them is logged", () => {
  expect(steps(on(TODAY, 'run'), on(TODAY, 'squat'), on(TODAY, 'swim'))).toEqual(['start', 'start', 'log']);
  expect(steps(on(TODAY, 'squat', 'completed'), on(TODAY, 'swim'))).toEqual([null, 'start']);
  expect(steps(on(TOMORROW, 'squat'), on(TOMORROW, 'swim'))).toEqual(['start', 'start']);
});
