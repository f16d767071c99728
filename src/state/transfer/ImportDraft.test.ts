import fc from 'fast-check';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { userDataSchema } from '@/domain/model';
import { sportTotals } from '@/domain/week/sportTotals';
import { Cancelled } from '@/formats/job';
import { Refusal } from '@/formats/limits';
import { StorageError } from '@/platform/types';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { draftOf, finished, importFiles } from '@/testing/importing';
import { openTestApp, type TestApp } from '@/testing/testApp';
import {
  aFile,
  atOnce,
  cancelledPast,
  FIT_NOTES,
  fitFile,
  GARMIN,
  GPX,
  HEVY,
  STRAVA,
  STRONG,
  TCX,
} from '@/testing/transferFixtures';
import { ImportDraft } from './ImportDraft';
import { removeImport } from './removeImport';
import { isBackupDue } from './unsaved';

const NIGHT_RUN = fitFile('2026-12-18T23:30:00Z', [
  {
    sport: 1,
    laps: [
      [5000, 1500],
      [5020, 1500],
    ],
  },
]);
const workoutsOf = async (app: TestApp) => (await app.db.readAll()).workouts;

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

describe('duplicates', () => {
  test.each([STRONG, HEVY, FIT_NOTES, STRAVA, GARMIN, GPX, TCX, NIGHT_RUN])(
    'importing a file twice adds nothing (%#) @faults',
    async (content) => {
      await importFiles(app, content, content);
      const [first] = await workoutsOf(app);
      await app.workouts.move(first!.id, '2027-01-02');
      const again = await draftOf(app, content);
      expect([again.workoutCount, again.preview.alreadyThere]).toEqual([0, (await workoutsOf(app)).length]);
    },
  );

  test('a double tap on Import saves once @faults', async () => {
    const draft = await draftOf(app, STRONG);
    await Promise.allSettled([draft.save(atOnce), draft.save(atOnce)]);
    expect([(await workoutsOf(app)).length, app.db.get('imports').length]).toEqual([2, 1]);
  });

  test('a later export adds only what is new', async () => {
    await importFiles(app, STRONG);
    const draft = await draftOf(app, `${STRONG}2026-12-16 07:11:00,Core,5min,Plank,1,0,0,0,60,,,`);
    expect(draft.preview.added.map(({ name }) => name)).toEqual(['Core']);
  });

  test('one run from three sources is one workout with the best of each, unless kept apart', async () => {
    const draft = await draftOf(app, NIGHT_RUN, STRAVA, GARMIN);
    const runs = () => draft.preview.added.filter(({ typeId }) => typeId === 'running');
    expect(runs()).toMatchObject([
      { date: '2026-12-19', name: 'Night run', notes: 'Icy', avgHeartRate: 151 },
    ]);
    expect(runs()[0]!.entries[0]!.sets).toHaveLength(2);
    await finished(
      draft.join(
        draft.preview.pairings.map(({ workout }) => workout.id),
        false,
      ),
    );
    expect(runs()).toHaveLength(3);
  });

  test('a gym log fills in the watch’s record of the same visit, and either import can go first', async () => {
    const strava = await importFiles(app, STRAVA);
    const before = await app.db.readAll();
    const hevy = await importFiles(app, HEVY);
    expect((await workoutsOf(app))[1]).toMatchObject({ avgHeartRate: 118, entries: [{}, {}] });
    expect((await draftOf(app, HEVY)).workoutCount).toBe(0);

    const removal = await removeImport(app, hevy, atOnce);
    expect(await app.db.readAll()).toEqual(before);
    app.db.undo(removal);
    await removeImport(app, strava, atOnce);
    await removeImport(app, hevy, atOnce);
    expect(await workoutsOf(app)).toEqual([]);
  });

  test('what the user logged here keeps its sets, and only gains what it lacked', async () => {
    const logged = aCompletedWorkout('2026-12-19', [anEntry('run', [{ distanceM: 10_000 }])], {
      typeId: 'running',
    });
    await app.workouts.add([logged]);
    await importFiles(app, GARMIN);
    expect(app.db.day('2026-12-19')).toMatchObject([
      { id: logged.id, entries: logged.entries, avgHeartRate: 151 },
    ]);
  });
});

describe('planned workouts', () => {
  const plannedRun = (distanceM: number) =>
    aWorkout('2026-12-19', [anEntry('easy-run', [{ distanceM }])], {
      name: `${distanceM}`,
      typeId: 'running',
      notes: 'Relax',
    });

  test('an activity completes the nearest plan of its sport, and removal plans it again', async () => {
    await app.workouts.add([plannedRun(16_000), plannedRun(10_000), aWorkout('2026-12-19')]);
    const before = await app.db.readAll();
    const id = await importFiles(app, STRAVA);
    expect(app.db.day('2026-12-19')).toMatchObject([
      { status: 'planned' },
      {
        name: '10000',
        status: 'completed',
        notes: 'Relax\nIcy',
        entries: [{ sets: [{ distanceM: 10020.5, done: true, planned: { distanceM: 10_000 } }] }],
      },
      { status: 'planned' },
    ]);
    expect((await draftOf(app, STRAVA)).workoutCount).toBe(0);
    await removeImport(await app.restart(), id, atOnce);
    expect(await (await app.restart()).db.readAll()).toEqual(before);
  });

  const fromWatch = (sport: string, km: string, time: string) =>
    `Activity Type,Date,Favorite,Title,Distance,Calories,Time\n${sport},2026-12-19 09:00:00,false,A,${km},0,${time}`;
  const plan = (typeId: string, ...entries: ReturnType<typeof anEntry>[]) =>
    app.workouts.add([aWorkout('2026-12-19', entries, { typeId })]);
  const ticks = () =>
    app.db.day('2026-12-19')![0]!.entries.map((entry) => [entry.exerciseId, entry.sets[0]!.done]);

  test('a watch’s run is logged on the main part of the plan, and not on its warm-up', async () => {
    await plan(
      'running',
      anEntry('easy-run', [{ distanceM: 1000 }]),
      anEntry('tempo-run', [{ durationSec: 1200 }]),
    );
    await importFiles(app, fromWatch('Running', '5.00', '00:26:00'));
    expect(ticks()).toEqual([
      ['easy-run', false],
      ['tempo-run', true],
    ]);
  });

  test('a watch’s run is not taken for the first of six repeats', async () => {
    await plan('running', anEntry('track-repeats', Array(6).fill({ distanceM: 800 })));
    await importFiles(app, fromWatch('Running', '8.80', '00:50:00'));
    expect(ticks()).toEqual([
      ['run', true],
      ['track-repeats', false],
    ]);
  });

  test('a watch’s gym visit replaces none of the planned exercises', async () => {
    await plan('strength', anEntry('squat', [{ reps: 5 }]), anEntry('side-plank', [{ durationSec: 30 }]));
    await importFiles(app, fromWatch('Strength Training', '0.00', '00:50:00'));
    expect(ticks()).toEqual([
      ['strength-training', true],
      ['squat', false],
      ['side-plank', false],
    ]);
  });

  test('a ride to the bakery neither completes a ride planned by time nor changes the week’s unit', async () => {
    await plan('cycling', anEntry('long-ride', [{ durationSec: 2700 }]));
    await importFiles(app, fromWatch('Cycling', '1.50', '00:05:00'));
    const day = app.db.day('2026-12-19')!;
    expect(day.map(({ status }) => status)).toEqual(['planned', 'completed']);
    expect(sportTotals(day, (id) => app.catalog.exercise(id), 'metric')).toMatchObject([
      { unit: 'min', planned: 45, done: 5 },
    ]);
  });

  test('a short jog does not complete a long run', async () => {
    await app.workouts.add([plannedRun(30_000)]);
    expect((await draftOf(app, STRAVA)).preview.pairings).toEqual([]);
  });
});

test('removal finds moved workouts, and keeps a new exercise that the user has since used', async () => {
  const id = await importFiles(app, STRONG, STRAVA.replace(',Run,', ',Kitesurfen,'));
  const bridge = app.db.get('exercises').find(({ name }) => name === 'Pont très lent')!;
  const own = aWorkout('2027-01-07', [anEntry(bridge.id, [{}])]);
  await app.workouts.add([own]);
  await app.workouts.move((await workoutsOf(app))[0]!.id, '2025-05-05');
  await removeImport(app, id, atOnce);
  expect(await app.db.readAll()).toMatchObject({ workouts: [own], exercises: [bridge], imports: [] });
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
