import fc from 'fast-check';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { aGoal, ledgerOf } from '@/testing/goalFixtures';
import { aRun, aSquatDay, exerciseOf, monthsOf } from '@/testing/workoutFixtures';
import { addDays, endOfMonth, startOfMonth, startOfWeek } from '../calendar';
import type { Goal, Workout } from '../model';
import { toStored } from '../units';
import { formatProgress } from './describe';
import { Ledger } from './Ledger';
import { shareOf } from './metrics';
import { moveBy } from './moves';
import { standingOn, stepsOf } from './standing';
import { stretchesOf } from './stretches';

const EXERCISE_IDS = ['squat', 'assisted-triceps-dip', 'run', 'ride', 'plank'];

const standing = (goal: Goal, workouts: Workout[], today = '2027-01-20') =>
  standingOn(ledgerOf(goal), monthsOf(workouts), today);

describe('status', () => {
  it('is achieved by the workout that crosses the target, and the figure goes past it', () => {
    const crossing = aRun('2027-01-10', 6);
    const { status, achievedBy, value } = standing(aGoal(), [aRun('2027-01-02', 95), crossing]);
    expect(status).toBe('achieved');
    expect(achievedBy?.finishedAt).toBe(crossing.finishedAt);
    expect(formatProgress(aGoal(), value)).toBe('101/100 km');
    expect(shareOf(aGoal(), value)).toBe(1);
  });

  it('credits the later finish of two on one day', () => {
    const evening = aRun('2027-01-10', 60, null, { finishedAt: '2027-01-10T19:00:00.000Z' });
    expect(standing(aGoal(), [evening, aRun('2027-01-10', 60)]).achievedBy?.id).toBe(evening.id);
  });

  it('includes the end date, and expires the day after', () => {
    const workouts = [aRun('2026-12-31', 50), aRun('2027-01-31', 5), aRun('2027-02-01', 99)];
    expect(standing(aGoal(), workouts, '2027-01-31')).toMatchObject({ value: 5000, status: 'active' });
    expect(standing(aGoal(), workouts, '2027-02-01').status).toBe('expired');
    expect(standing(aGoal({ endDate: null, target: 1e6 }), workouts, '2040-01-01').status).toBe('active');
  });

  it('reaches 26 mi with 26 runs of 1 mi', () => {
    const runs = Array.from({ length: 26 }, (_, day) => aRun(addDays('2027-01-01', day), 1.609344));
    expect(standing(aGoal({ target: toStored(26, 'mi'), unit: 'mi' }), runs).status).toBe('achieved');
  });
});

describe('what counts', () => {
  it('counts a run inside a conditioning workout as running, and as one session', () => {
    const runs = [anEntry('run', [{ distanceM: 1000 }]), anEntry('run', [{ distanceM: 1000 }])];
    const race = aCompletedWorkout('2027-01-09', [...runs, anEntry('ride', [{ distanceM: 9000 }])], {
      typeId: 'conditioning',
    });
    expect(standing(aGoal(), [race]).value).toBe(2000);
    expect(standing(aGoal({ metric: 'sessions_count' }), [race]).value).toBe(1);
  });

  it('@faults counts two sets when two of four are ticked', () => {
    const sets = [true, true, false, false].map((done) => ({ weightKg: 100, reps: 5, done }));
    const workout = aWorkout('2027-01-05', [anEntry('squat', sets)], { status: 'completed' });
    expect(standing(aGoal({ metric: 'total_volume', typeId: null }), [workout]).value).toBe(1000);
  });

  it('takes the fastest time at the distance, scaled to it', () => {
    const goal = aGoal({ metric: 'best_time', unit: 'clock', distanceM: 21_097.5, target: 6300 });
    const slow = [
      aRun('2027-01-03', 21.0975, 6492),
      aRun('2027-01-05', 10, 2400),
      aRun('2027-01-06', 20.8, 6250),
    ];
    expect(standing(goal, slow).status).toBe('active');
    expect(standing(goal, slow).value).toBeCloseTo(6339.4, 1);
    expect(standing(goal, [...slow, aRun('2027-01-17', 21.1, 6290)]).status).toBe('achieved');
  });
});

describe('a move', () => {
  const goal = aGoal({ metric: 'max_weight', exerciseId: 'squat', typeId: null, target: 120, unit: 'kg' });
  const move = (last: Workout) =>
    moveBy(ledgerOf(goal), monthsOf([aSquatDay('2027-01-02', 100), last]), last);

  it('tells a step toward the goal from reaching it', () => {
    expect(move(aSquatDay('2027-01-05', 110))).toMatchObject({ before: 100, after: 110, isReached: false });
    expect(move(aSquatDay('2027-01-05', 120))).toMatchObject({ after: 120, isReached: true });
  });

  it('is nothing when the workout changes nothing', () => {
    expect(move(aSquatDay('2027-01-05', 90))).toBeNull();
    expect(move(aRun('2027-01-05', 5))).toBeNull();
    expect(move(aSquatDay('2027-02-05', 130))).toBeNull();
  });
});

it('reads only the month that changed', () => {
  const lookUp = jest.fn(exerciseOf);
  const ledger = new Ledger(aGoal({ startDate: '2026-01-01' }), 1, lookUp);
  const earlier = monthsOf([aRun('2026-03-01', 5), aRun('2026-07-01', 5)]);
  standingOn(ledger, earlier, '2027-01-06');
  lookUp.mockClear();
  expect(standingOn(ledger, [...earlier, ...monthsOf([aRun('2027-01-06', 5)])], '2027-01-06').value).toBe(
    15_000,
  );
  expect(lookUp).toHaveBeenCalledTimes(1);
});

it('keeps an earlier year as one stretch until a month of it changes', () => {
  const months = monthsOf(
    ['2025-03-01', '2025-07-01', '2026-02-01', '2026-12-01', '2027-01-02'].map((date) => aRun(date, 5)),
  );
  const before = stretchesOf(months, '2027-01-06');
  const after = stretchesOf(months.toSpliced(1, 1, ...monthsOf([aRun('2025-07-01', 9)])), '2027-01-06');
  expect(before.map((stretch) => stretch.length)).toEqual([2, 1, 1, 1]);
  expect(after.map((stretch, index) => stretch === before[index])).toEqual([false, true, true, true]);
});

describe('against the raw sets', () => {
  const date = fc.integer({ min: 0, max: 75 }).map((days) => addDays('2026-12-01', days));
  const amount = (max: number) => fc.option(fc.integer({ min: 0, max }));
  const typeId = fc.constantFrom('strength', 'running', 'conditioning');
  const set = fc.record({
    reps: amount(12),
    weightKg: amount(200),
    distanceM: amount(9000),
    durationSec: amount(3600),
    done: fc.boolean(),
    kind: fc.constantFrom(undefined, 'warmup' as const),
  });
  const entry = fc.tuple(fc.constantFrom(...EXERCISE_IDS), fc.array(set, { maxLength: 4 }));
  const workout = fc
    .tuple(
      date,
      fc.array(entry, { maxLength: 3 }),
      fc.record({
        typeId,
        status: fc.constantFrom<Workout['status']>(
          'completed',
          'completed',
          'planned',
          'in_progress',
          'skipped',
        ),
      }),
    )
    .map(([day, entries, values]) =>
      aWorkout(
        day,
        entries.map(([id, sets]) => anEntry(id, sets)),
        values,
      ),
    );
  const goal = fc
    .record({
      metric: fc.constantFrom(
        'sessions_count',
        'total_distance',
        'total_duration',
        'max_weight',
        'total_volume',
      ),
      scope: fc.oneof(
        fc.constant({}),
        fc.record({ typeId }),
        fc.record({ exerciseId: fc.constantFrom(...EXERCISE_IDS) }),
      ),
      target: fc.constantFrom(2, 150, 5000),
      startDate: fc.oneof(fc.constant('2026-11-01'), date),
      endDate: fc.option(date, { freq: 2 }),
      repeat: fc.constantFrom(undefined, undefined, 'weekly', 'monthly'),
    })
    .map(({ scope, ...values }) => aGoal({ typeId: null, ...scope, ...values }))
    .filter(({ startDate, endDate }) => endDate === null || endDate >= startDate);

  function naive(goal: Goal, workouts: Workout[], today: string, weekStart: number): number {
    const day = [goal.startDate, today, goal.endDate ?? '9999'].sort()[1]!;
    const inPeriod = ({ date }: Workout) =>
      goal.repeat === 'weekly'
        ? startOfWeek(date, weekStart) === startOfWeek(day, weekStart)
        : !goal.repeat || (date >= startOfMonth(day) && date <= endOfMonth(day));
    const counted = workouts
      .filter(
        ({ status, date }) =>
          status === 'completed' && date >= goal.startDate && date <= (goal.endDate ?? date),
      )
      .filter(inPeriod);
    const setsOf = ({ entries }: Workout) =>
      entries
        .filter(({ exerciseId }) => (goal.exerciseId ?? exerciseId) === exerciseId)
        .filter(({ exerciseId }) => !goal.typeId || exerciseOf(exerciseId).typeId === goal.typeId)
        .filter(({ exerciseId }) => !/weight|volume/.test(goal.metric) || !exerciseId.startsWith('assisted'))
        .flatMap(({ sets }) => sets.filter(({ done }) => done));
    const sets = counted.flatMap(setsOf);
    const total = (values: (number | null)[]) => values.reduce<number>((sum, value) => sum + (value ?? 0), 0);
    switch (goal.metric) {
      case 'total_distance':
        return total(sets.map((set) => set.distanceM));
      case 'total_duration':
        return total(sets.map((set) => set.durationSec));
      case 'total_volume':
        return total(sets.map((set) => (set.reps ?? 0) * (set.weightKg ?? 0)));
      case 'max_weight':
        return Math.max(0, ...sets.filter((set) => set.reps !== 0).map((set) => set.weightKg ?? 0));
      default:
        return counted.filter(
          (each) =>
            setsOf(each).length > 0 || (!goal.exerciseId && (goal.typeId ?? each.typeId) === each.typeId),
        ).length;
    }
  }

  it('gives the naive total, and a line that ends on it', () => {
    const history = fc.array(workout, { maxLength: 25, size: 'max' });
    fc.assert(
      fc.property(goal, history, date, fc.integer({ min: 0, max: 6 }), (goal, workouts, today, weekStart) => {
        const result = standingOn(
          ledgerOf(goal, weekStart),
          stretchesOf(monthsOf(workouts), addDays(today, 60)),
          today,
        );
        const expected = naive(goal, workouts, today, weekStart);
        expect(result.value ?? 0).toBe(expected);
        expect(stepsOf(result).at(-1)?.value ?? 0).toBe(expected);
        expect(result.status === 'achieved').toBe(expected >= goal.target);
      }),
      { numRuns: 400 },
    );
  });
});
