import fc from 'fast-check';
import { builtInExercises } from './builtIn';
import { createExerciseSearch } from './exerciseSearch';
import { STAPLE_IDS } from './staples';

const search = createExerciseSearch(builtInExercises());
const found = (query: string, recent: string[] = []) =>
  search(query, { recent, common: STAPLE_IDS }).map(({ name }) => name);

test.each([
  ['Squat', 'Squat'],
  ['sq', 'Squat'],
  ['bench', 'Bench Press'],
  ['rdl', 'Romanian Deadlift'],
  ['ohp', 'Overhead Press'],
  ['db bench', 'Dumbbell Bench Press'],
  ['bench db', 'Dumbbell Bench Press'],
  ['kb swing', 'Kettlebell Swing'],
  ['pullup', 'Pull-Up'],
  ['legpress', 'Leg Press'],
  ['legpr', 'Leg Press'],
  ['boxjumps', 'Box Jump'],
  ['wallball', 'Wall Ball'],
  ['downdog', 'Downward Dog'],
  ['bech press', 'Bench Press'],
  ['power clan', 'Power Clean'],
  ['mountain climbre', 'Mountain Climber'],
  ['squatt', 'Squat'],
  ['dead lift', 'Deadlift'],
  ['bicep curls', 'Dumbbell Curl'],
  ['sqaut', 'Squat'],
  ['benhc pres', 'Bench Press'],
  ['crul', 'Dumbbell Curl'],
  ['childs pose', "Child's Pose"],
  ['balasana', "Child's Pose"],
  ['kniebeuge', 'Squat'],
])('"%s" finds %s first', (query, name) => {
  expect(found(query)[0]).toBe(name);
});

test('every exercise is the first result for its own name', () => {
  const misplaced = builtInExercises().filter(({ name }) => found(name)[0] !== name);
  expect(misplaced.map(({ name }) => name)).toEqual([]);
});

test('every name of up to four words is found without its spaces', () => {
  const lost = builtInExercises().filter(({ name }) => {
    const words = name.split(/[ -]/);
    return words.length <= 4 && !found(words.join('')).includes(name);
  });
  expect(lost.map(({ name }) => name)).toEqual([]);
});

test('recently used exercises lead, after the one with just that name', () => {
  const recent = ['zercher-squat', 'box-squat'];
  expect(found('squ', recent).slice(0, 3)).toEqual(['Zercher Squat', 'Box Squat', 'Squat']);
  expect(found('squat', recent).slice(0, 2)).toEqual(['Squat', 'Zercher Squat']);
});

test('a muscle finds its exercises, after those named for it', () => {
  const names = found('glute');
  expect(names.indexOf('Hip Thrust')).toBeGreaterThan(names.indexOf('Glute Bridge'));
});

test('typos are not guessed at while the word itself is found', () => {
  expect(found('row')).not.toContain('Low Lunge');
});

test('an unknown exercise finds nothing', () => {
  expect(found('Zombie Hop')).toEqual([]);
});

test('any text gives a list with no repeats', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 100 }), (query) => {
      const names = found(query);
      expect(new Set(names).size).toBe(names.length);
    }),
  );
});
