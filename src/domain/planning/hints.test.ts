import { sessionsFrom } from '@/testing/planningFixtures';
import { day, exerciseOf, legDay, run, sets, workout } from '@/testing/workoutFixtures';
import type { Entry, Workout } from '../model';
import { lineOf } from '../summary/lines';
import { demandOf, hasHeavyLegs, usualOf } from './demands';
import { describeHint, findHints, hintsIfMoved } from './hints';
import { withRunsAround } from './sessions';

const having = (...entries: Entry[]) => workout('Workout', day(0), { entries });
const hintsIn = (...workouts: Workout[]) => findHints(sessionsFrom(workouts), day(0), day(6));
const kindsIn = (...workouts: Workout[]) => hintsIn(...workouts).map(({ kind }) => kind);
const noHistory = usualOf([], exerciseOf);

test.each([
  ['three sets of squats', [sets('squat', 3, { reps: 5, weightKg: 100 })], true],
  ['squats whose numbers are blank', [sets('squat', 3, {})], true],
  ['sets of two leg lifts', [sets('deadlift', 1, { reps: 5 }), sets('leg-press', 2, { reps: 10 })], true],
  ['two sets', [sets('squat', 2, { reps: 5, weightKg: 100 })], false],
  ['warm-ups', [sets('squat', 3, { reps: 5, weightKg: 40, kind: 'warmup' })], false],
  ['sets of twenty', [sets('wall-ball', 4, { reps: 20, weightKg: 6 })], false],
  ['bodyweight squats', [sets('bodyweight-squat', 4, { reps: 10 })], false],
  ['the bench press', [sets('bench-press', 5, { reps: 5, weightKg: 100 })], false],
])('heavy legs: %s', (_name, entries, isHeavy) => {
  expect(hasHeavyLegs(having(...entries), exerciseOf)).toBe(isHeavy);
});

test.each([
  ['an easy 8 km', sets('run', 1, { distanceM: 8000 }), null],
  ['6 × 800 m', sets('run', 6, { distanceM: 800 }), 'hard run'],
  ['repeats planned as easy', sets('run', 6, { distanceM: 800, plannedEffort: 4 }), null],
  ['strides', sets('strides', 10, { distanceM: 100 }), null],
  ['a planned effort of 7', sets('ride', 1, { durationSec: 1800, plannedEffort: 7 }), 'hard ride'],
  ['a tempo run', sets('tempo-run', 1, { distanceM: 5000 }), 'hard run'],
  ['15 km', sets('run', 1, { distanceM: 15_000 }), 'long run'],
  ['90 minutes of running', sets('run', 1, { durationSec: 5400 }), 'long run'],
  ['an 80 km ride', sets('ride', 1, { distanceM: 80_000 }), 'long ride'],
  ['swim repeats', sets('swim', 10, { distanceM: 200 }), null],
])('hard or long: %s', (_name, entry, demand) => {
  expect(demandOf(having(entry), noHistory, exerciseOf)).toBe(demand);
});

test('12 km is long for someone who usually runs 6, and not for someone who runs 11', () => {
  const usually = (km: number) => usualOf([lineOf(run(-3, km, { status: 'completed' }))], exerciseOf);
  expect(demandOf(run(0, 12), usually(6), exerciseOf)).toBe('long run');
  expect(demandOf(run(0, 12), usually(11), exerciseOf)).toBeNull();
});

test('heavy legs crowd a long run on the same day and the next, across weeks too', () => {
  expect(kindsIn(legDay(2), run(2, 16))).toEqual(['crowdedLegs']);
  expect(kindsIn(legDay(2), run(3, 16))).toEqual(['crowdedLegs']);
  expect(kindsIn(legDay(-1), run(0, 16))).toEqual(['crowdedLegs']);
  expect(kindsIn(legDay(6), run(7, 16))).toEqual(['crowdedLegs']);
  expect(kindsIn(legDay(2), run(4, 16))).toEqual([]);
  expect(kindsIn(legDay(2), run(1, 16))).toEqual([]);
  expect(kindsIn(legDay(2, { status: 'skipped' }), run(3, 16))).toEqual([]);
});

test('a run jumps when it is more than 10% beyond the longest in the 30 days before it', () => {
  const done = { status: 'completed' } as const;
  expect(kindsIn(run(-30, 10, done), run(0, 11.1))).toEqual(['longRunJump']);
  expect(kindsIn(run(-30, 10, done), run(0, 11))).toEqual([]);
  expect(kindsIn(run(-31, 10, done), run(0, 14))).toEqual([]);
  expect(kindsIn(run(-5, 5, done), run(-2, 13), run(0, 14))).toEqual([]);
  expect(kindsIn(run(-5, 5, done), run(0, 14, done))).toEqual([]);
});

test('runs known only from summaries count, and so does the run that a plan was told about', () => {
  const near = sessionsFrom([run(3, 12)]);
  const lines = [lineOf(run(-9, 5, { status: 'completed' }))];
  const hintsWith = (longestRunM?: number) => {
    const plans = [{ id: 'plan', name: 'Plan', startDate: day(0), longestRunM }];
    return findHints(withRunsAround(near, { lines, plans }, noHistory, exerciseOf), day(0), day(6));
  };
  expect(hintsWith()).toHaveLength(1);
  expect(hintsWith(11_000)).toEqual([]);
});

test('a dragged workout is told of the days on which it would raise a hint', () => {
  const sessions = sessionsFrom([legDay(0), run(4, 16)]);
  const days = [0, 1, 2, 3, 4, 5, 6].filter((each) => hintsIfMoved(sessions, sessions[0]!, day(each)).length);
  expect(days).toEqual([3, 4]);
});

test('a hint names its workouts and figures', () => {
  const findings = hintsIn(run(0, 10), legDay(5), run(6, 16)).map((hint) => describeHint(hint, 'km').finding);
  expect(findings).toEqual([
    'Leg day on Saturday is the day before Run 16.',
    'Run 16 on Sunday is 16 km, 60% more than the longest run in the 30 days before it (10 km).',
  ]);
});
