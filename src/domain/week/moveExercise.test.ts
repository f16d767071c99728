import fc from 'fast-check';
import { sumBy } from 'remeda';
import { daysOf, entry, exerciseOf, newId, workout } from '@/testing/workoutFixtures';
import { workoutSchema, workoutStatusSchema, type Days, type Group, type Workout } from '../model';
import { habitsOf, minutesOf } from '../progress/load';
import { lineOf } from '../summary/lines';
import { findWorkout, workoutsIn } from '../workout/days';
import { replaceableWorkouts } from './clipboard';
import { moveExercise, type EntryDestination } from './moveExercise';

const [MONDAY, TUESDAY] = ['2027-01-04', '2027-01-05'];
const NOW = '2027-01-04T18:00:00.000Z';
const CONTEXT = { exerciseOf, defaultRestSec: 90, habits: habitsOf([]) };
const superset = (id: string): { group: Group } => ({ group: { id, kind: 'superset' } });

function move(days: Days, from: Workout, index: number, to: EntryDestination) {
  return moveExercise(days, { workout: from, entryId: from.entries[index]!.id }, to, CONTEXT, newId);
}

const layout = (days: Days, ref: Workout) =>
  findWorkout(days, ref)!.entries.map(
    ({ exerciseId, group }) => exerciseId + (group ? `:${group.kind}` : ''),
  );

test('an exercise takes its sets, notes and rest to its place in another workout', () => {
  const squat = entry('squat', [{ reps: 5 }, { reps: 3 }], { notes: 'Low bar', restSec: 120 });
  const from = workout('Legs', MONDAY, { entries: [squat] });
  const to = workout('Core', TUESDAY, { entries: [entry('plank'), entry('lunge')] });
  const days = move(daysOf(from, to), from, 0, { workout: to, index: 1 });
  expect(findWorkout(days, from)).toMatchObject({ name: 'Legs', entries: [] });
  expect(findWorkout(days, to)?.entries).toEqual([to.entries[0], squat, to.entries[1]]);
});

test('on a day it starts a planned workout with its own name and sport', () => {
  const from = workout('Mixed', MONDAY, { entries: [entry('squat'), entry('run')] });
  expect(move(daysOf(from), from, 1, { date: TUESDAY })[TUESDAY]).toMatchObject([
    { name: 'Run', typeId: 'running', status: 'planned', entries: [from.entries[1]] },
  ]);
});

describe('out of a completed workout', () => {
  const done = entry('squat', [{ reps: 4, done: true, doneAt: NOW, planned: { reps: 5 } }]);
  const left = entry('lunge', [{ reps: 10, planned: { reps: 10 } }]);
  const from = workout('Legs', MONDAY, { status: 'completed', finishedAt: NOW, entries: [done, left] });

  test('finished work stays finished on a new day', () => {
    expect(move(daysOf(from), from, 0, { date: TUESDAY })[TUESDAY]).toMatchObject([
      { status: 'completed', finishedAt: NOW, entries: [done] },
    ]);
  });

  test('what was left undone becomes an ordinary plan again', () => {
    const [started] = move(daysOf(from), from, 1, { date: TUESDAY })[TUESDAY]!;
    expect(started?.status).toBe('planned');
    expect(started?.entries[0]?.sets[0]).not.toHaveProperty('planned');
  });

  test('a planned workout that takes logged sets has begun, so a replacing paste spares it', () => {
    const to = workout('Later', TUESDAY, { entries: [entry('plank')] });
    const days = move(daysOf(from, to), from, 0, { workout: to });
    expect(findWorkout(days, to)).toMatchObject({
      status: 'in_progress',
      entries: [{ exerciseId: 'plank' }, done],
    });
    expect(replaceableWorkouts(days, MONDAY).map(({ id }) => id)).not.toContain(to.id);
  });
});

test('a planned exercise keeps its plan inside a workout that has begun', () => {
  const from = workout('Later', TUESDAY, { entries: [entry('squat', [{ reps: 5 }])] });
  const to = workout('Now', MONDAY, { status: 'in_progress' });
  const days = move(daysOf(from, to), from, 0, { workout: to });
  expect(findWorkout(days, to)?.entries[0]?.sets).toMatchObject([{ done: false, planned: { reps: 5 } }]);
});

describe('groups', () => {
  const pair = (id: string) => [entry('squat', [{}], superset(id)), entry('lunge', [{}], superset(id))];
  const from = workout('A', MONDAY, { entries: [...pair('a'), entry('plank')] });
  const to = workout('B', TUESDAY, { entries: pair('b') });
  const days = daysOf(from, to);

  test('a superset that loses one of two ends, and one that is landed in stays whole', () => {
    const moved = move(days, from, 0, { workout: to, index: 1 });
    expect(layout(moved, from)).toEqual(['lunge', 'plank']);
    expect(layout(moved, to)).toEqual(['squat:superset', 'lunge:superset', 'squat']);
  });

  test('partners can swap, and one that moves away leaves the group', () => {
    const swapped = move(days, from, 0, { workout: from, index: 1 });
    expect(layout(swapped, from)).toEqual(['lunge:superset', 'squat:superset', 'plank']);
    expect(layout(move(days, from, 0, { workout: from }), from)).toEqual(['lunge', 'plank', 'squat']);
  });

  test('an EMOM of one exercise moves with it', () => {
    const emom = workout('C', MONDAY, {
      entries: [entry('squat', [{}], { group: { id: 'b', kind: 'emom' } })],
    });
    const entries = findWorkout(move(daysOf(emom, to), emom, 0, { workout: to }), to)?.entries;
    expect(entries?.[2]?.group).toEqual({ kind: 'emom', id: expect.not.stringMatching(/^b$/) });
  });
});

test('nothing changes for its own place, or a workout that has gone', () => {
  const from = workout('Legs', MONDAY, { entries: [entry('squat'), entry('lunge')] });
  const days = daysOf(from);
  expect(move(days, from, 1, { workout: from })).toBe(days);
  expect(move(days, from, 0, { workout: workout('Gone', TUESDAY) })).toBe(days);
});

test('any moves keep every set once, with its log, and every group in one piece', () => {
  const statuses = fc.array(fc.constantFrom(...workoutStatusSchema.options), { minLength: 1, maxLength: 3 });
  const moves = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat(5)), { maxLength: 12 });
  const logOf = (days: Days) =>
    workoutsIn(days)
      .flatMap(({ entries }) => entries.flatMap(({ sets }) => sets))
      .map(({ id, reps, done }) => `${id} ${reps} ${done}`)
      .sort();

  fc.assert(
    fc.property(statuses, moves, (kinds, steps) => {
      const before = daysOf(
        ...kinds.map((status, index) => {
          const sets = [{ reps: 5, done: status === 'completed' }];
          const grouped = ['squat', 'lunge', 'plank'].map((id) => entry(id, sets, superset(`g${index}`)));
          return workout(status, MONDAY, { status, entries: [...grouped, entry('run')] });
        }),
      );
      const after = steps.reduce((days, [what, where, index]) => {
        const workouts = workoutsIn(days);
        const all = workouts.flatMap((each) => each.entries.map((_, place) => [each, place] as const));
        const target = workouts[where % (workouts.length + 1)];
        return move(
          days,
          ...all[what % all.length]!,
          target ? { workout: target, index } : { date: TUESDAY },
        );
      }, before);

      expect(logOf(after)).toEqual(logOf(before));
      for (const { entries } of workoutsIn(after).map((each) => workoutSchema.parse(each))) {
        const ids = entries.map(({ group }) => group?.id);
        for (const id of ids.filter(Boolean)) {
          const span = ids.slice(ids.indexOf(id), ids.lastIndexOf(id) + 1);
          expect(span.length).toBeGreaterThan(1);
          expect(new Set(span).size).toBe(1);
        }
      }
    }),
    { seed: 1 },
  );
});

test('a move between completed workouts keeps their total time', () => {
  const work = fc.constantFrom(
    ['squat', { reps: 5 }] as const,
    ['plank', { durationSec: 60 }] as const,
    ['run', { distanceM: 5000 }] as const,
    ['run', { distanceM: 10_000, durationSec: 3600 }] as const,
  );
  const completed = fc
    .tuple(fc.array(work, { minLength: 1, maxLength: 3 }), fc.constantFrom(undefined, 300, 3600, 9000))
    .map(([parts, durationSec]) => {
      const entries = parts.map(([id, set]) => entry(id, [{ ...set, done: true }]));
      return workout('Done', MONDAY, { status: 'completed', durationSec, entries });
    });
  const minutesIn = (days: Days) => sumBy(workoutsIn(days), (each) => minutesOf(lineOf(each), CONTEXT));
  fc.assert(
    fc.property(completed, completed, fc.boolean(), (from, to, isToDay) => {
      const days = daysOf(from, to);
      const moved = move(days, from, 0, isToDay ? { date: TUESDAY } : { workout: to });
      expect(minutesIn(moved)).toBeCloseTo(minutesIn(days), 1);
    }),
    { numRuns: 500 },
  );
});
