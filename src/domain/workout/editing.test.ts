import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { anEntry } from '@/testing/builders';
import { builtInExercises } from '../library/builtIn';
import type { Entry } from '../model';
import { blocksOf, stepsOf } from '../session/order';
import { describeEntry, describeWorkout } from './describe';
import { addSet, setAndFollowers, swapExercise, withIntervals } from './editSets';
import { joinWithNext, nudgeEntry, removeEntry, reorderEntry } from './groups';

const exercise = (id: string) => builtInExercises().find((each) => each.id === id)!;
const inWords = (entry: Entry, system: 'metric' | 'imperial' = 'metric') =>
  describeEntry(entry, exercise(entry.exerciseId), system);

test('an edit carries down to later untouched sets only', () => {
  const { sets } = anEntry('squat', [
    { weightKg: 100 },
    { weightKg: 100 },
    { weightKg: 100, done: true },
    { weightKg: 110 },
    { weightKg: 100, kind: 'drop' },
    { weightKg: 100, kind: 'failure' },
  ]);
  expect(setAndFollowers(sets, sets[1]!.id, 'weightKg')).toEqual([sets[1]!.id, sets[5]!.id]);
});

test('a new set repeats what the last ordinary set shows, undone and unplanned', () => {
  const entry = anEntry('squat', [
    { weightKg: 105, reps: 5, done: true, effort: 9, planned: { weightKg: 100 } },
    { kind: 'drop' },
  ]);
  const { id: _id, ...added } = addSet(entry, randomUUID).sets[2]!;
  expect(added).toEqual({
    weightKg: 105,
    reps: 5,
    distanceM: null,
    durationSec: null,
    done: false,
    doneAt: null,
  });
});

test('intervals are written in one step, and read that way in either system', () => {
  const entry = withIntervals(
    anEntry('run', [{}]),
    { repeats: 6, each: { distanceM: 800 }, restSec: 90 },
    randomUUID,
  );
  expect([inWords(entry), inWords(entry, 'imperial')]).toEqual([
    '6 × 800 m, 90 s rest',
    '6 × 800 m, 90 s rest',
  ]);
});

test.each([
  [
    anEntry('squat', [
      { kind: 'warmup', weightKg: 60, reps: 8 },
      { weightKg: 102.5, reps: 5 },
      { weightKg: 102.5, reps: 5 },
    ]),
    '2 × 5 · 102.5 kg',
  ],
  [
    anEntry('squat', [
      { weightKg: 60, reps: 12 },
      { weightKg: 80, reps: 8 },
    ]),
    '2 × 8–12 · 60–80 kg',
  ],
  [anEntry('pull-up', [{ weightKg: 10, reps: 5 }]), '1 × 5 · +10 kg'],
  [
    anEntry('sled-push', [
      { weightKg: 120, distanceM: 25 },
      { weightKg: 120, distanceM: 25 },
    ]),
    '2 × 25 m · 120 kg',
  ],
  [anEntry('run', [{ distanceM: 8000, durationSec: 2700 }]), '8 km · 45 min'],
  [anEntry('squat', [{}, {}, {}]), '3 sets'],
  [anEntry('plank', [{ durationSec: 60 }, { durationSec: 120 }]), '2 sets · 3 min'],
])('an entry reads as one line (%#)', (entry, text) => expect(inWords(entry)).toBe(text));

test('a swap leaves done sets with their exercise, and gives the rest the new one’s weight', () => {
  const entry = anEntry('squat', [
    { weightKg: 100, reps: 5, done: true },
    { weightKg: 100, reps: 5, planned: { weightKg: 100, reps: 5 } },
  ]);
  const lastTime = anEntry('deadlift', [{ weightKg: 140, reps: 3 }]).sets;
  expect(
    swapExercise(entry, { from: exercise('squat'), to: exercise('deadlift'), lastTime }, randomUUID),
  ).toMatchObject([
    { exerciseId: 'squat', sets: [{ weightKg: 100, done: true }] },
    { exerciseId: 'deadlift', sets: [{ weightKg: 140, reps: 5, done: false, planned: { reps: 5 } }] },
  ]);
});

test('a swap for an exercise with no history leaves a range’s reps for Start to fill', () => {
  const entry = anEntry('squat', [{ repRange: { min: 8, max: 12 } }]);
  const swap = { from: exercise('squat'), to: exercise('deadlift'), lastTime: [] };
  expect(swapExercise(entry, swap, randomUUID)).toMatchObject([{ sets: [{ reps: null }] }]);
});

test('an exercise that is swapped into a superset takes up the rounds that are left', () => {
  const group = { id: 'pair', kind: 'superset' as const };
  const [bench, row] = ['bench-press', 'barbell-row'].map((id) =>
    anEntry(id, [{ done: true }, {}, {}], { group }),
  );
  const swap = { from: exercise('barbell-row'), to: exercise('deadlift'), lastTime: [] };
  const left = stepsOf([bench!, ...swapExercise(row!, swap, randomUUID)]).filter(({ set }) => !set.done);
  expect(left.map(({ entry, endsRound }) => entry.exerciseId + (endsRound ? ', rest' : ''))).toEqual([
    'bench-press',
    'deadlift, rest',
    'bench-press',
    'deadlift, rest',
  ]);
});

test('no joining, moving or removing splits a group, leaves a superset of one, or loses another entry', () => {
  const move = fc.tuple(fc.constantFrom('join', 'up', 'down', 'drag', 'remove'), fc.nat(9), fc.nat(9));
  fc.assert(
    fc.property(fc.array(move, { maxLength: 12 }), (moves) => {
      let entries = [...'abcdef'].map((name) => anEntry(name, [{}]));
      for (const [kind, which, place] of moves) {
        const id = entries[which % entries.length]?.id ?? '';
        const expected = entries.map((entry) => entry.id).filter((each) => kind !== 'remove' || each !== id);
        if (kind === 'join') entries = joinWithNext(entries, id, randomUUID);
        else if (kind === 'drag') entries = reorderEntry(entries, id, place, randomUUID);
        else if (kind === 'remove') entries = removeEntry(entries, id);
        else entries = nudgeEntry(entries, id, kind === 'up' ? -1 : 1, randomUUID);
        const groups = blocksOf(entries).filter(([first]) => first.group);
        expect(entries.map((entry) => entry.id).sort()).toEqual(expected.sort());
        expect(new Set(groups.map(([first]) => first.group?.id)).size).toBe(groups.length);
        expect(groups.filter((block) => block.length < 2)).toEqual([]);
      }
    }),
  );
});

test('a workout is sized by a total only where that covers all of it', () => {
  const size = (...entries: Entry[]) => describeWorkout({ entries }, exercise, 'metric');
  const strides = anEntry('run', [{ distanceM: 100 }, { distanceM: 100 }]);
  expect(size(anEntry('run', [{ distanceM: 8000 }]), strides)).toBe('2 exercises · 8.2 km');
  expect(size(anEntry('run', [{ durationSec: 2400 }]), strides)).toBe('2 exercises · 3 sets');
});
