import fc from 'fast-check';
import Papa from 'papaparse';
import type { Workout } from '@/domain/model';
import { Cancelled } from '@/formats/job';
import { Refusal } from '@/formats/limits';
import { readBackup } from '@/formats/readBackup';
import { StorageError } from '@/platform/types';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import formatOne from '@/testing/fixtures/backup-format-1.json';
import { draftOf, importFiles } from '@/testing/importing';
import { openTestApp, type TestApp } from '@/testing/testApp';
import { aFile, atOnce, cancelledPast, HEVY, STRAVA, STRONG } from '@/testing/transferFixtures';
import { backupFile, restoreBackup } from './backups';
import { csvFile } from './csvFile';

let app: TestApp;
let backup: string;
beforeEach(async () => {
  app = await openTestApp();
  await app.workouts.add([
    aWorkout('2027-01-07'),
    aWorkout('2027-01-08', [anEntry('swim', [{ distanceM: 400 }]), anEntry('run', [])]),
  ]);
  await importFiles(app, STRONG, HEVY, STRAVA);
  backup = (await backupFile(app, atOnce)).text;
});

describe('backup', () => {
  // The file uses every optional field of format 1. It is never edited: a change of format brings a migration.
  test('a backup of format 1 is restored whole', async () => {
    await restoreBackup(app, await readBackup(aFile(JSON.stringify(formatOne)), atOnce), atOnce);
    const reopened = await app.restart();
    const { app: _app, format: _format, createdAt, ...data } = formatOne;
    expect(await reopened.db.readAll()).toEqual(data);
    expect([reopened.db.get('lastBackup'), reopened.db.live]).toEqual([
      { at: createdAt },
      [{ id: 'workout-5', date: '2027-01-06' }],
    ]);
  });

  test('back up, delete all, restore: every record is equal, and PRO does not travel @faults', async () => {
    const before = await app.db.readAll();
    await app.db.replaceAll();
    await restoreBackup(
      app,
      await readBackup(aFile(backup.replace('{', '{"pro": {"isPro": true},')), atOnce),
      atOnce,
    );
    const reopened = await app.restart();
    expect(await reopened.db.readAll()).toEqual(before);
    expect(reopened.db.get('pro').isPro).toBe(false);
    expect(backup).not.toContain('isPro');
  });

  test.each<[(text: string) => string, RegExp]>([
    [() => '', /empty/],
    [() => STRONG, /not a Hybrid Planner backup/],
    [(text) => text.slice(0, -50), /cut short/],
    [(text) => text.replace('"format": 1', '"format": 99'), /newer version/],
    [
      (text) => text.replace('"reps":8', '"reps":-8'),
      /workouts\[0\]\.entries\[0\]\.sets\[0\]\.reps\. Enter 0 or more/,
    ],
    [(text) => text.replace(/"workouts": \[\n(.*\n)/, '$&$1'), /two of its workouts have the same id/],
  ])('a file that is not whole is refused with its cause (%#)', async (damage, cause) => {
    await expect(readBackup(aFile(damage(backup)), atOnce)).rejects.toThrow(cause);
  });

  test('a backup cut anywhere is refused', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(backup.length - 2), async (length) => {
        await expect(readBackup(aFile(backup.slice(0, length)), atOnce)).rejects.toBeInstanceOf(Refusal);
      }),
    );
  });

  test('a restore that is cancelled changes nothing', async () => {
    const before = await app.db.readAll();
    const other = await readBackup(aFile(JSON.stringify(formatOne)), atOnce);
    await expect(restoreBackup(app, other, cancelledPast(0.9))).rejects.toBeInstanceOf(Cancelled);
    expect(await (await app.restart()).db.readAll()).toEqual(before);
  });

  test('a restore that cannot be stored changes nothing @faults', async () => {
    const other = await openTestApp();
    await other.workouts.add([aWorkout('2027-01-01')]);
    const before = await other.db.readAll();
    other.services.store.failure = new StorageError('full');
    await expect(restoreBackup(other, await readBackup(aFile(backup), atOnce), atOnce)).rejects.toThrow();
    other.services.store.failure = null;
    expect(await other.db.readAll()).toEqual(before);
    expect(await (await other.restart()).db.readAll()).toEqual(before);
  });
});

describe('CSV', () => {
  const round = (value: number | null) => value && Number(value.toFixed(3));
  const essence = (of: TestApp, workouts: Workout[]) =>
    workouts.map(
      ({ entries, origin: _origin, typeChosen: _typeChosen, finishedAt: _finishedAt, ...workout }) => ({
        ...workout,
        entries: entries.map(({ exerciseId, notes, restSec, group, sets }) => ({
          ...{ name: of.catalog.exercise(exerciseId).name, notes, restSec, group: group?.kind },
          sets: sets.map(({ id: _id, planned: _planned, ...set }) => ({
            ...set,
            weightKg: round(set.weightKg),
            distanceM: round(set.distanceM),
          })),
        })),
      }),
    );

  async function expectReadBack(from: TestApp) {
    const { text } = await csvFile(from, atOnce);
    const other = await openTestApp();
    await importFiles(other, text);
    expect(essence(other, (await other.db.readAll()).workouts)).toEqual(
      essence(from, (await from.db.readAll()).workouts),
    );
    return text;
  }

  test.each(['metric', 'imperial'] as const)(
    'is read back whole in %s units, and adds nothing where it came from',
    async (unitSystem) => {
      app.db.commit({ settings: { ...app.settings.current, unitSystem } });
      const text = await expectReadBack(app);
      expect(text).toContain(unitSystem === 'metric' ? ',102.5,kg,5,' : ',225,lb,3,');
      expect((await draftOf(app, text)).workoutCount).toBe(0);
    },
  );

  test('a planned range of reps is written as its low end', async () => {
    await app.workouts.add([aWorkout('2027-01-09', [anEntry('squat', [{ repRange: { min: 8, max: 12 } }])])]);
    const { text } = await csvFile(app, atOnce);
    expect(Papa.parse(text.trim(), { header: true }).data.at(-1)).toMatchObject({ Reps: '8' });
  });

  test('users’ text never becomes a formula, and comes back as it was', async () => {
    const texts = [
      '=SUM(A1)',
      '+1',
      '-5 kg next time',
      '@home',
      "'quoted",
      "'=x",
      '="a"\n=b',
      'said, "slow" twice',
      'a, ""',
      '💪',
    ];
    await app.workouts.add(
      texts.map((text) =>
        aCompletedWorkout('2026-03-01', [anEntry('squat', [{ reps: 1 }], { notes: text })], {
          name: text.replace('\n', ' '),
          notes: text,
        }),
      ),
    );
    const cells = Papa.parse<string[]>(await expectReadBack(app)).data.flat();
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  });
});
