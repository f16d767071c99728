import fc from 'fast-check';
import { anEntry } from '@/testing/builders';
import type { Entry } from '../model';
import { allSets } from '../workout/entries';
import { focusOf } from './focus';
import { nextStep, stepsOf } from './order';

const superset = { group: { id: 'a', kind: 'superset' as const } };
const doneAt = (minute: number) => ({ done: true, doneAt: `2027-01-06T09:0${minute}:00.000Z` });
const outline = (entries: Entry[]) =>
  stepsOf(entries).map(({ entry, endsRound }) => entry.exerciseId + (endsRound ? ' rest' : ''));

test('a superset warms up, alternates, and rests after each round', () => {
  const entries = [
    anEntry('press', [{ kind: 'warmup' }, {}, {}, {}], superset),
    anEntry('row', [{}, {}], superset),
  ];
  expect(outline(entries)).toEqual(['press rest', 'press', 'row rest', 'press', 'row rest', 'press rest']);
});

test('there is no rest before a drop set', () => {
  expect(outline([anEntry('curl', [{}, { kind: 'drop' }, {}])])).toEqual(['curl', 'curl rest', 'curl rest']);
});

test('every set is one step, whatever the groups and kinds', () => {
  const kind = fc.constantFrom(undefined, 'warmup', 'drop', 'failure' as const);
  const entry = fc.tuple(fc.array(kind, { maxLength: 4 }), fc.boolean());
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 5 }), (specs) => {
      const entries = specs.map(([kinds, grouped]) =>
        anEntry(
          'x',
          kinds.map((each) => ({ kind: each })),
          grouped ? superset : {},
        ),
      );
      expect(
        stepsOf(entries)
          .map(({ set }) => set.id)
          .sort(),
      ).toEqual(
        allSets(entries)
          .map(({ id }) => id)
          .sort(),
      );
    }),
  );
});

test('the next set follows the athlete out of order, and comes back for what was passed over', () => {
  const squat = anEntry('squat', [{}]);
  expect(nextStep([squat, anEntry('row', [doneAt(1), {}])])?.entry.exerciseId).toBe('row');
  expect(nextStep([squat, anEntry('row', [doneAt(1), doneAt(2)])])?.entry.exerciseId).toBe('squat');
});

test('a warm-up that was passed over does not hold the workout back', () => {
  expect(
    nextStep([anEntry('squat', [{ kind: 'warmup' }, doneAt(1)]), anEntry('row', [{}])])?.entry.exerciseId,
  ).toBe('row');
});

test('with everything done, the exercise that was ticked last stays open', () => {
  const entries = [anEntry('squat', [doneAt(2)]), anEntry('row', [doneAt(1)])];
  expect(focusOf(entries, undefined)).toEqual({ entryId: entries[0]!.id, setId: undefined, isAllDone: true });
});
