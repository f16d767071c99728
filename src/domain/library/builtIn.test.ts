import { categorySchema, exerciseSchema, templateSchema, workoutTypeSchema } from '../model';
import { nameKey } from '../text';
import { allSets } from '../workout/entries';
import { amountsOf, fieldsOf } from '../workout/sets';
import { builtInCategories, builtInExercises, builtInTypes } from './builtIn';
import { builtInTemplates } from './builtInTemplates';
import { STAPLE_IDS } from './staples';

const exercises = builtInExercises();
const templates = builtInTemplates();
const exerciseById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
const idsOf = (items: readonly { id: string }[]) => items.map(({ id }) => id);
const repeats = (values: unknown[]) => values.filter((value, index) => values.indexOf(value) !== index);

describe.each([
  ['types', builtInTypes, workoutTypeSchema],
  ['categories', builtInCategories, categorySchema],
  ['exercises', exercises, exerciseSchema],
  ['templates', templates, templateSchema],
])('the built-in %s', (_, items, schema) => {
  test('fit their schema, with no stray field', () => {
    for (const item of items) expect(schema.parse(item)).toEqual(item);
  });

  test('have unique names, and unique slugs for ids', () => {
    expect(repeats(items.map(({ name }) => nameKey(name)))).toEqual([]);
    expect(repeats(idsOf(items))).toEqual([]);
    expect(idsOf(items).filter((id) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });
});

test('every type and category is in use, and nothing names one that does not exist', () => {
  const items = [...exercises, ...templates];
  expect(new Set(items.map(({ typeId }) => typeId))).toEqual(new Set(idsOf(builtInTypes)));
  expect(new Set(items.map(({ categoryId }) => categoryId))).toEqual(new Set(idsOf(builtInCategories)));
});

test('the library is broad', () => {
  expect(exercises.length).toBeGreaterThanOrEqual(450);
  expect(exercises.filter(({ typeId }) => typeId !== 'strength').length).toBeGreaterThanOrEqual(130);
  expect(templates.length).toBeGreaterThanOrEqual(50);
});

test('every exercise has muscles, equipment and a one-line cue of its own', () => {
  const lacking = exercises.filter(
    ({ muscles, equipment, cue }) => !muscles?.length || !equipment || !cue || cue.length > 80,
  );
  expect(idsOf(lacking)).toEqual([]);
  expect(repeats(exercises.map(({ cue }) => cue))).toEqual([]);
});

test('lifts follow the rest setting, and continuous work starts no timer', () => {
  const lifts = exercises.filter(({ measure }) => measure === 'strength');
  expect(idsOf(lifts.filter(({ defaultRestSec }) => defaultRestSec !== null))).toEqual([]);
  for (const id of ['run', 'long-run', 'ride', 'swim']) expect(exerciseById.get(id)?.defaultRestSec).toBe(0);
});

test('the staples exist', () => {
  expect(STAPLE_IDS.filter((id) => !exerciseById.has(id))).toEqual([]);
});

test('templates plan real exercises, in the fields that those are logged in', () => {
  const wrong = templates.flatMap(({ id, entries }) =>
    entries.flatMap(({ exerciseId, sets }) => {
      const exercise = exerciseById.get(exerciseId);
      const fields: string[] = exercise ? fieldsOf(exercise) : [];
      const planned = sets.flatMap((set) => Object.entries(amountsOf(set)));
      const fits = planned.every(([field, value]) => value === null || fields.includes(field));
      return exercise && fits && sets.length > 0 ? [] : `${id}: ${exerciseId}`;
    }),
  );
  expect(wrong).toEqual([]);
});

test('no two entries or sets of the templates share an id', () => {
  const entries = templates.flatMap((template) => template.entries);
  expect(repeats([...idsOf(entries), ...idsOf(allSets(entries))])).toEqual([]);
});

test('a recipe expands to warm-ups, shares, rep ranges and groups', () => {
  const entriesOf = (id: string) => templates.find((template) => template.id === id)?.entries ?? [];
  const [squat, , , curl, calfRaise] = entriesOf('legs-squat-focus');
  expect(squat?.sets.map((set) => set.kind ?? set.repRange)).toEqual([
    ...Array(3).fill('warmup'),
    ...Array(4).fill({ min: 5, max: 8 }),
  ]);
  expect(curl?.group).toEqual({ id: calfRaise?.group?.id, kind: 'superset' });
  expect(curl?.sets).toHaveLength(3);
  expect(entriesOf('5-x-5-a')[0]?.sets.at(-1)).toMatchObject({ reps: 5, shareOfMax: 0.75, weightKg: null });
});

test('the fitness race alternates eight runs with eight stations', () => {
  const ids =
    templates.find(({ id }) => id === 'fitness-race')?.entries.map((entry) => entry.exerciseId) ?? [];
  expect(ids.filter((_, index) => index % 2 === 0)).toEqual(Array(8).fill('station-run'));
  expect(new Set(ids.filter((id) => id !== 'station-run')).size).toBe(8);
});
