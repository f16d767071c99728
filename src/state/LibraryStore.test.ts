import type { Entry, Goal } from '@/domain/model';
import { describeEntry } from '@/domain/workout/describe';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { openTestApp, type TestApp } from '@/testing/testApp';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
});

function addExercise(name: string, values = {}) {
  const exercise = app.library.newExercise({ name, ...values });
  app.library.saveExercise(exercise);
  return exercise;
}

function addTemplate(...args: Parameters<typeof aWorkout>) {
  const template = app.library.templateFrom(aWorkout(...args));
  app.library.saveTemplate(template);
  return template;
}

const aGoal = (values: Partial<Goal>): Goal => ({
  id: 'goal',
  title: 'Ten sessions',
  metric: 'sessions_count',
  exerciseId: null,
  typeId: null,
  target: 10,
  unit: 'sessions',
  startDate: '2027-01-01',
  endDate: null,
  ...values,
});

const pickable = () => app.catalog.exercises.map(({ name }) => name);

describe('exercises', () => {
  test('a name must be new, whatever its case and outer spaces', () => {
    const { id } = addExercise('  Sandbag Toss ');
    expect(app.catalog.exercise(id).name).toBe('Sandbag Toss');
    for (const name of ['sandbag toss', ' SQUAT ']) expect(() => addExercise(name)).toThrow('already in use');
    expect(() => addExercise(' ')).toThrow('Enter a name');
    expect(app.db.get('exercises')).toHaveLength(1);
  });

  test('a built-in one cannot be saved over, but its copies can, each under a free name', () => {
    const squat = app.catalog.exercise('squat');
    expect(() => app.library.saveExercise({ ...squat, name: 'Mine' })).toThrow('Built-in');
    app.library.saveExercise(app.library.copyOfExercise(squat));
    app.library.saveExercise(app.library.copyOfExercise(squat));
    expect(app.db.get('exercises')).toMatchObject([
      { name: 'Squat copy', equipment: 'barbell', isBuiltIn: false },
      { name: 'Squat copy 2' },
    ]);
  });

  test('the copy of a longest name still fits', () => {
    const copy = app.library.copyOfExercise(addExercise('x'.repeat(60)));
    expect(app.library.problemWithName('exercises', copy)).toBeNull();
  });

  test('preferences on a built-in one are stored apart from it, and survive a restart', async () => {
    app.library.setPreferences('squat', { unitOverride: 'imperial' });
    await app.library.setPreferences('squat', { defaultRestSec: 0, notes: 'Pins at 7' }).saved;
    app = await app.restart();
    expect(app.catalog.exercise('squat')).toMatchObject({
      unitOverride: 'imperial',
      defaultRestSec: 0,
      notes: 'Pins at 7',
    });
    expect(app.db.get('exercises')).toEqual([]);
  });

  test('an unused one is removed, and undo brings it back', async () => {
    const { id } = addExercise('Sandbag Toss');
    const commit = await app.library.deleteExercise(id);
    expect(app.db.get('exercises')).toEqual([]);
    app.db.undo(commit);
    expect(pickable()).toContain('Sandbag Toss');
  });

  test.each<[string, (entries: ReturnType<typeof anEntry>[], id: string) => unknown]>([
    ['a workout of years ago', (entries) => app.workouts.add([aCompletedWorkout('2019-03-04', entries)])],
    ['a planned workout', (entries) => app.workouts.add([aWorkout('2027-06-01', entries)])],
    ['a template', (entries) => addTemplate('2027-01-05', entries)],
    ['a goal', (_, id) => app.db.commit({ goals: [aGoal({ exerciseId: id })] })],
    [
      'the clipboard',
      (entries) =>
        app.db.commit({
          clipboard: { sourceWeekStart: '2027-01-04', workouts: [aWorkout('2027-01-05', entries)] },
        }),
    ],
    [
      'a live workout that gained it after Start',
      async (entries) => {
        const workout = aWorkout('2027-01-06');
        await app.workouts.add([workout]);
        app.session.start(workout.id);
        app.workouts.updateEntries(workout.id, () => entries);
      },
    ],
  ])('renamed and deleted, it still shows in %s, and its name is free @faults', async (_, use) => {
    const exercise = addExercise('Sandbag Toss');
    await use([anEntry(exercise.id, [{ reps: 5 }])], exercise.id);
    await app.library.saveExercise({ ...exercise, name: 'Bag Toss' }).saved;
    app = await app.restart();

    await app.library.deleteExercise(exercise.id);
    expect(app.catalog.exercise(exercise.id).name).toBe('Bag Toss');
    expect(pickable()).not.toContain('Bag Toss');
    expect(() => addExercise('Bag Toss')).not.toThrow();
  });

  test('recent ones are those just picked, then those last trained', async () => {
    await app.workouts.add([
      aCompletedWorkout('2027-01-04', [anEntry('squat', [{ reps: 5 }])]),
      aCompletedWorkout('2027-01-05', [anEntry('run', [{ distanceM: 5000 }])]),
    ]);
    app.library.notePicked(['plank']);
    expect(app.library.recentExerciseIds).toEqual(['plank', 'run', 'squat']);
    await app.db.replaceAll();
    expect(app.library.recentExerciseIds).toEqual([]);
  });
});

describe('templates', () => {
  test('keep each set’s plan, the notes and the rest, and nothing of what was done', () => {
    const pyramid = anEntry(
      'squat',
      [
        { reps: 6, weightKg: 80, done: true, effort: 9, planned: { reps: 8, weightKg: 80 } },
        { reps: 3, weightKg: 100, done: true },
      ],
      { notes: 'Belt on', restSec: 180 },
    );
    addTemplate('2027-01-05', [pyramid], { name: 'Pyramid' });
    const [entry] = app.library.templates[0]?.entries ?? [];
    expect(entry).toMatchObject({ notes: 'Belt on', restSec: 180 });
    expect(entry?.sets.map(({ reps, weightKg, done, effort }) => [reps, weightKg, done, effort])).toEqual([
      [8, 80, false, undefined],
      [3, 100, false, undefined],
    ]);
  });

  test('cannot take the name of a built-in one', () => {
    expect(() => addTemplate('2027-01-05', [], { name: 'fitness race' })).toThrow('already in use');
  });
});

describe.each([
  ['types', 'typeId', 'running'],
  ['categories', 'categoryId', 'legs'],
  ['categories', 'categoryId', null],
] as const)('deleting one of the %s, with %s replaced by %s', (kind, field, replacement) => {
  function addKind() {
    const item = { ...app.library.stamp(), name: 'Parkour' };
    if (kind === 'types') app.library.saveType({ ...item, icon: 'zap', color: 'red' });
    else app.library.saveCategory(item);
    return item.id;
  }

  test('leaves no trace of it anywhere, and undo restores every record', async () => {
    const id = addKind();
    expect(await app.library.isKindInUse(kind, id)).toBe(false);
    const values = { [field]: id };
    await app.workouts.add([
      aCompletedWorkout('2019-03-04', [], values),
      aWorkout('2019-03-04'),
      aWorkout('2027-01-05', [], values),
    ]);
    expect(await app.library.isKindInUse(kind, id)).toBe(true);
    addExercise('Vault', values);
    addTemplate('2027-01-05', [], values);
    await app.db.commit({
      goals: [aGoal(kind === 'types' ? values : {})],
      clipboard: { sourceWeekStart: '2027-01-04', workouts: [aWorkout('2027-01-05', [], values)] },
    }).saved;
    app = await app.restart();
    const before = await app.db.readAll();

    const commit = await app.library.deleteKind(kind, id, replacement);
    const expected = JSON.stringify({ ...before, [kind]: [] }).replaceAll(
      `"${id}"`,
      JSON.stringify(replacement),
    );
    expect(await app.db.readAll()).toEqual(JSON.parse(expected));

    app.db.undo(commit);
    expect(await app.db.readAll()).toEqual(before);
  });
});

test('in imperial, built-in swims are round in yards, and ergs and races keep their metres', async () => {
  const { db, settings, catalog, library } = await openTestApp();
  db.commit({ settings: { ...settings.current, unitSystem: 'imperial' } });
  const inWords = (name: string) =>
    library.templates
      .find((template) => template.name === name)!
      .entries.map((entry) => describeEntry(entry, catalog.exercise(entry.exerciseId), 'imperial'))
      .join();
  expect(inWords('Swim Threshold 10 × 100')).toContain('10 × 100 yd');
  expect(inWords('2,000 m Row Test')).toContain('2000 m');
  expect(inWords('Fitness Race')).toMatch(/^1000 m,1000 m,/);
});

test('in imperial, no built-in template has a run of a kilometre or less as a fraction of a mile', async () => {
  const { db, settings, catalog, library } = await openTestApp();
  db.commit({ settings: { ...settings.current, unitSystem: 'imperial' } });
  const isFraction = ({ exerciseId, sets }: Entry) =>
    settings.unitsFor(catalog.exercise(exerciseId)).distance === 'mi' &&
    sets.some(({ distanceM }) => distanceM && distanceM <= 1000);
  expect(library.templates.filter(({ entries }) => entries.some(isFraction)).map(({ id }) => id)).toEqual([]);
});
