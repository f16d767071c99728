import { anEntry, aWorkout } from '@/testing/builders';
import { aGoal, ledgerOf } from '@/testing/goalFixtures';
import { aPlannedRun, aRun, aSquatDay, monthsOf } from '@/testing/workoutFixtures';
import type { Goal, SetRecord, Workout } from '../model';
import { describeLead, describeNeed, describeProjection } from './describe';
import { nextUntimedOf, projectionOf, scheduleOf } from './outlook';
import { standingOn } from './standing';

/** 10 km a day for four weeks. */
const GOAL = aGoal({ target: 280_000, endDate: '2027-01-28' });

function outlook(goal: Goal, workouts: Workout[], today: string) {
  const standing = standingOn(ledgerOf(goal), monthsOf(workouts), today);
  const schedule = scheduleOf(standing, today);
  return {
    words: schedule && [describeLead(goal, schedule), describeNeed(goal, schedule)],
    untimed: nextUntimedOf(standing, today),
    projection: projectionOf(standing, today),
  };
}

it.each([
  [171, '2027-01-15', '21 km ahead', '54.5 km a week'],
  [145, '2027-01-15', 'On track', '67.5 km a week'],
  [100, '2027-01-15', '40 km behind', '90 km a week'],
  [250, '2027-01-26', 'On track', '30 km in 3 days'],
  [275, '2027-01-28', 'On track', '5 km today'],
])('with %d km done on %s: %s, needing %s', (km, today, lead, need) => {
  expect(outlook(GOAL, [aRun('2027-01-02', km)], today).words).toEqual([lead, need]);
});

it('is not behind on the first morning', () => {
  expect(outlook(GOAL, [], '2027-01-01').words).toEqual(['On track', '70 km a week']);
});

it('measures a best from its first result', () => {
  const goal = { ...GOAL, metric: 'max_weight', typeId: null, target: 128, unit: 'kg' } as const;
  const lifts = [aSquatDay('2027-01-01', 100), aSquatDay('2027-01-14', 120)];
  expect(outlook(goal, lifts, '2027-01-15').words).toEqual(['5 kg ahead', '4 kg more a week']);
  expect(outlook(goal, [], '2027-01-15').words).toBeNull();
});

it('has no schedule without a deadline, before the start or once reached', () => {
  expect(outlook({ ...GOAL, endDate: null }, [], '2027-01-15').words).toBeNull();
  expect(outlook(GOAL, [], '2026-12-15').words).toBeNull();
  expect(outlook(GOAL, [aRun('2027-01-02', 300)], '2027-01-15').words).toBeNull();
});

it('projects through planned workouts, but not missed, skipped or late ones', () => {
  const workouts = [
    aRun('2027-01-02', 200),
    aPlannedRun('2027-01-14', 500),
    aPlannedRun('2027-01-15', 50),
    { ...aPlannedRun('2027-01-16', 500), status: 'skipped' as const },
    aPlannedRun('2027-01-20', 40),
    aPlannedRun('2027-01-27', 10),
    aPlannedRun('2027-01-29', 500),
  ];
  expect(outlook(GOAL, workouts, '2027-01-15').projection).toMatchObject({
    value: 300_000,
    reachedOn: '2027-01-20',
  });
  expect(outlook(GOAL, [], '2027-01-15').projection).toBeNull();
});

describe('a best time', () => {
  const goal = aGoal({ metric: 'best_time', unit: 'clock', target: 3000, distanceM: 10_000 });
  const planned = (date: string, ...sets: Partial<SetRecord>[]) =>
    aWorkout(date, [anEntry('run', sets, { restSec: 0 })]);
  const forecast = (...plan: Workout[]) => {
    const { projection } = outlook(goal, [aRun('2027-01-02', 10, 3300), ...plan], '2027-01-06');
    return projection && [projection.value, describeProjection(goal, projection, '2027-01-06')];
  };

  it('is forecast from a planned time, a planned pace, or laps with no rest', () => {
    const slow = planned('2027-01-10', { distanceM: 10_000, durationSec: 3120 });
    const lap = { distanceM: 5000, durationSec: 1490 };
    expect(forecast(slow)).toEqual([3120, '2:00 slower than the target']);
    expect(forecast(slow, planned('2027-01-24', { distanceM: 10_000, plannedPaceSecPerKm: 295 }))).toEqual([
      2950,
      'Reaches the target on 24 Jan',
    ]);
    expect(forecast(planned('2027-01-17', lap, lap))).toEqual([2980, 'Reaches the target on 17 Jan']);
  });

  it('is not forecast from another distance, a warm-up or a run with no time', () => {
    const race = planned('2027-01-24', { distanceM: 10_000 });
    const plan = [
      planned('2027-01-10', { distanceM: 9000, durationSec: 2000 }),
      planned('2027-01-17', { distanceM: 10_000, durationSec: 2000, kind: 'warmup' }),
      race,
    ];
    expect(outlook(goal, plan, '2027-01-06')).toMatchObject({ projection: null, untimed: { id: race.id } });
  });
});
