import fc from 'fast-check';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { userDataSchema } from '@/domain/model';
import { Cancelled } from '@/formats/job';
import { Refusal } from '@/formats/limits';
import { StorageError } from '@/platform/types';
import { aWorkout } from '@/testing/builders';
import { draftOf, finished, importFiles, workoutsOf } from '@/testing/importing';
import { openTestApp, type TestApp } from '@/testing/testApp';
import {
  aFile,
  atOnce,
  cancelledPast,
  FIT_NOTES,
  GARMIN,
  garminList,
  GPX,
  HEVY,
  NIGHT_RUN,
  STRAVA,
  STRONG,
  strongLog,
  TCX,
} from '@/testing/transferFixtures';
import { csvFile } from './csvFile';
import { ImportDraft } from './ImportDraft';
import { removeImport } from './removeImport';
import { isBackupDue } from './unsaved';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
});

test('saves nothing until asked, and then completed workouts that survive a restart', async () => {
  const draft = await draftOf(app, STRONG);
  expect(await workoutsOf(app)).toEqual([]);
  await draft.save(atOnce);
  const { workouts, exercises, types, categories } = await (await app.restart()).db.readAll();
  expect(workouts).toMatchObject([
    {
      date: '2026-12-14',
      status: 'completed',
      typeId: 'strength',
      typeChosen: true,
      startedAt: '2026-12-14T17:00:05.000Z',
    },
    { date: '2026-12-16', typeId: 'running', entries: [{ exerciseId: 'run' }] },
  ]);
  expect(workouts[0]!.entries.map(({ exerciseId }) => exerciseId)).toEqual(['squat', exercises[0]!.id]);
  expect([exercises, types, categories]).toMatchObject([
    [{ name: 'Pont très lent', measure: 'strength' }],
    [],
    [],
  ]);
});

test('answers and corrections change what is saved, the latest winning', async () => {
  const draft = await draftOf(app, STRONG);
  const [squat, bridge] = draft.preview.matches;
  await finished(
    Promise.all([
      draft.answer({ weight: 'lb' }),
      draft.correct(bridge!.key, 'squat'),
      draft.correct(squat!.key, null),
    ]),
  );
  await draft.save(atOnce);
  const [first, second] = (await workoutsOf(app))[0]!.entries;
  expect(first!.sets[1]!.weightKg).toBeCloseTo(46.493);
  expect([app.catalog.exercise(first!.exerciseId).name, second!.exerciseId]).toEqual([
    'Squat (Barbell)',
    'squat',
  ]);
});

test('a corrected match holds for later imports, unless the file named nothing', async () => {
  const draft = await draftOf(
    app,
    strongLog('Kniebeuge spezial,1,100,5,0,0'),
    TCX.replace('Biking', 'Other'),
  );
  for (const { key, isActivity } of draft.preview.matches)
    await finished(draft.correct(key, isActivity ? 'ride' : 'squat'));
  await draft.save(atOnce);
  const next = await draftOf(
    await app.restart(),
    STRONG.replace('Pont très lent', 'Kniebeuge spezial'),
    TCX.replace('Biking', 'Other'),
  );
  expect(
    Object.fromEntries(next.preview.matches.map(({ name, exercise }) => [name, exercise.id])),
  ).toMatchObject({ 'Kniebeuge spezial': 'squat', Other: 'other-activity' });
});

test('a timed sport of the user’s own keeps its type through the CSV export', async () => {
  await importFiles(app, garminList(['Kitesurfen', '09:00', 0, '01:00:00']));
  const other = await openTestApp();
  await importFiles(other, (await csvFile(app, atOnce)).text);
  expect(other.db.get('exercises')).toMatchObject([{ name: 'Kitesurfen', typeId: 'other', measure: 'time' }]);
});

test('an unknown sport is asked about, and keeps its name until then', async () => {
  const { matches } = (
    await draftOf(app, STRAVA.replace(',Run,', ',Kitesurfen,'), TCX.replace('Biking', 'Other'))
  ).preview;
  expect(
    matches
      .filter((match) => match.isUnknownSport)
      .map(({ exercise }) => exercise.name)
      .sort(),
  ).toEqual(['Kitesurfen', 'Other Activity']);
});

test('a forgotten timer and an impossible weight are left blank and listed, and their sets stay', async () => {
  const draft = await draftOf(
    app,
    STRONG.replaceAll('1h 5min', '360h').replace('102.5', '1025').replace(',20,10', ',700,10'),
  );
  expect(draft.preview.adjusted.map(({ line }) => line).sort()).toEqual([2, 3]);
  expect(draft.preview.unlikely).toMatchObject([{ line: 5, cause: '700 kg' }]);
  await finished(draft.choose({ keepUnlikely: false }));
  const [workout] = draft.preview.added;
  expect(workout!.durationSec).toBeUndefined();
  expect(workout!.entries.flatMap(({ sets }) => sets.map((set) => set.weightKg))).toEqual([60, null, null]);
});

test('an import that cannot be stored changes nothing, and can be tried again @faults', async () => {
  const draft = await draftOf(app, STRONG);
  app.services.store.failure = new StorageError('full');
  await expect(draft.save(atOnce)).rejects.toThrow(/nothing was imported/);
  expect(await app.db.readAll()).toMatchObject({ workouts: [], exercises: [], imports: [] });
  app.services.store.failure = null;
  await draft.save(atOnce);
  expect(await workoutsOf(await app.restart())).toHaveLength(2);
});

test('a save that is cancelled changes nothing', async () => {
  const draft = await draftOf(app, STRONG, HEVY);
  const before = await app.db.readAll();
  await expect(draft.save(cancelledPast(0.5))).rejects.toBeInstanceOf(Cancelled);
  expect(await (await app.restart()).db.readAll()).toEqual(before);
});

test('a save never overwrites a day that changed while it ran @faults', async () => {
  const draft = await draftOf(app, STRONG);
  const step = async (done: number) => {
    if (done === 0.5)
      await app.workouts.add([aWorkout('2026-12-14', [], { name: 'Added meanwhile', typeId: 'yoga' })]);
  };
  await expect(draft.save({ step })).rejects.toThrow(/changed meanwhile/);
  await draft.save(atOnce);
  expect((await app.db.readAll()).workouts.map(({ name }) => name)).toEqual([
    'Added meanwhile',
    'Legs, heavy',
    'Cardio',
  ]);
});

test('an answer under which no row can be read is taken back', async () => {
  const hevy = Buffer.from(HEVY.replaceAll('Dec', 'déc.').replace('Push', 'Poussée'), 'latin1');
  const draft = await draftOf(app, new Uint8Array(hevy));
  await expect(finished(draft.answer({ encoding: 'windows-1251' }))).rejects.toBeInstanceOf(Refusal);
  expect(draft).toMatchObject({ isUpdating: false, answers: { encoding: 'windows-1252' } });
});

test('a large import makes a backup due, until one is made', async () => {
  const days = Array.from(
    { length: 12 },
    (_, day) => `2020-01-${10 + day} 10:00:00,A,1h,Curl,1,5,5,0,0,,,\n`,
  );
  expect(isBackupDue(app)).toBe(false);
  await importFiles(app, STRONG + days.join(''));
  expect(isBackupDue(app)).toBe(true);
  app.db.commit({ lastBackup: { at: app.clock.now() } });
  expect(isBackupDue(app)).toBe(false);
});

test('a cut or mangled file is refused with a cause or imported whole, and its removal leaves nothing', async () => {
  const texts = [STRONG, HEVY, FIT_NOTES, STRAVA, GARMIN, GPX, TCX].map((text) => strToU8(text));
  const originals = [
    ...texts,
    NIGHT_RUN,
    gzipSync(texts[5]!),
    zipSync({ a: texts[0]!, b: NIGHT_RUN }, { level: 0 }),
  ];
  const junk = fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc
      .constantFrom('"', ',', '\n', '-', '.', '<', '9999999', '1e308', '<style>', 'x'.repeat(2100))
      .map((text) => strToU8(text)),
  );
  const edit = fc.record({ at: fc.nat(1200), removed: fc.oneof(fc.nat(3), fc.nat(3), fc.nat(1000)), junk });
  const empty = await app.db.readAll();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...originals),
      fc.array(edit, { minLength: 1, maxLength: 3 }),
      async (original, edits) => {
        const bytes = [...original];
        for (const { at, removed, junk: added } of edits)
          bytes.splice(at % original.length, removed, ...added);
        const draft = await ImportDraft.open(app, [aFile(new Uint8Array(bytes))], atOnce).catch(
          (error) => error,
        );
        if (draft instanceof ImportDraft) {
          await draft.save(atOnce);
          const { workouts, imports } = userDataSchema.parse(await app.db.readAll());
          expect(workouts).toHaveLength(draft.workoutCount);
          await removeImport(app, imports[0]!.id, atOnce);
        } else {
          expect(draft).toBeInstanceOf(Refusal);
        }
        expect(await app.db.readAll()).toEqual(empty);
      },
    ),
    { numRuns: 400 },
  );
}, 120_000);
