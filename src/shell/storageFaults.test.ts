import fc from 'fast-check';
import { groupBy, isDeepEqual, keys } from 'remeda';
import { openTwinStore } from '@/platform/keyValue/twins';
import { Database } from '@/state/data/Database';
import type { Stores } from '@/state/Stores';
import { backupFile } from '@/state/transfer/backups';
import { summarise } from '@/storage/summaries';
import { FakeDevice, fakeServices } from '@/testing/fakeServices';
import { FAULTS, FaultyFiles, SIDES } from '@/testing/FaultyFiles';
import { DATES, type KeptBackup } from '@/testing/model/action';
import { ACTIONS, prepare, type ActionName, type Move } from '@/testing/model/moves';
import { EMPTY_MODEL, modelOf, volumeOf, type Model } from '@/testing/model/plainModel';
import { atOnce } from '@/testing/transferFixtures';
import { openStores } from './openStores';

// The real stores, storage and twin copies, over files that fail.

const NAMES = keys(ACTIONS);
const settled = () => new Promise(setImmediate);
const asStored = (value: unknown): unknown => JSON.parse(JSON.stringify(value));

/** Jest's own comparison would take a third of the time here, so it only explains a difference. */
function expectSame(actual: unknown, expected: unknown) {
  if (JSON.stringify(actual) !== JSON.stringify(expected) && !isDeepEqual(actual, expected))
    expect(asStored(actual)).toEqual(asStored(expected));
}

// Tens of seconds of arithmetic, which a busy machine can stretch many times.
jest.setTimeout(600_000);

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 6, 9),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});

async function launch(files: FaultyFiles) {
  const app = await openStores({ ...fakeServices(), store: openTwinStore(files) });
  await settled();
  return app;
}

/** What the app holds, having checked that nothing was set aside and that its summaries agree with its days. */
async function stateOf({ db }: Pick<Stores, 'db'>): Promise<Model> {
  const data = await db.readAll();
  const { months, index } = summarise(groupBy(data.workouts, ({ date }) => date));
  await db.loadHistory();
  expectSame(db.history, Object.values(months));
  expectSame(db.exerciseSummaries, index.exercises);
  expect(new Set(db.live)).toEqual(new Set(index.live));
  expectSame(db.plannedMonths, index.planned);
  expect(db.health.setAsideCount).toBe(0);
  return modelOf(data);
}

async function stateAfterLaunch(files: FaultyFiles): Promise<Model> {
  const db = new Database(openTwinStore(files), new FakeDevice());
  await db.open();
  return stateOf({ db });
}

async function backUp(app: Stores, model: Model): Promise<KeptBackup> {
  return { text: (await backupFile(app, atOnce)).text, model };
}

async function expectGoalsToCount({ goals }: Stores, model: Model) {
  await goals.load();
  expect(goals.standings?.map(({ value }) => value ?? 0)).toEqual(
    model.goalTargets.map(() => volumeOf(model)),
  );
}

/** An import, a restore and "Delete all data" reject when they cannot be saved. */
async function perform({ run }: Move, files: FaultyFiles) {
  const outcome = await run().then(
    (commit) => ({ commit, wasRefused: false }),
    (error: unknown) => {
      if (!files.hasFailed) throw error;
      return { commit: null, wasRefused: true };
    },
  );
  await settled();
  return outcome;
}

test('@faults thousands of actions, undos, restarts and faults leave what a plain model says', async () => {
  const step = fc.record({
    name: fc.oneof(
      {
        weight: 8,
        arbitrary: fc.constantFrom(...NAMES.filter((name) => !['restore', 'deleteAll'].includes(name))),
      },
      { weight: 3, arbitrary: fc.constantFrom('start', 'tick', 'playOneSet', 'finish') },
      { weight: 1, arbitrary: fc.constantFrom(...NAMES) },
    ),
    input: fc.record({ date: fc.constantFrom(...DATES), amount: fc.nat(600) }),
    twist: fc.constantFrom('none', 'none', 'backUp', 'undo', 'restart', 'empty', 'damage', ...FAULTS),
    writes: fc.nat(14),
    side: fc.constantFrom(...SIDES),
  });
  const performed: ActionName[] = [];

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.array(step, { minLength: 45, maxLength: 45 })), async (steps) => {
      let files = new FaultyFiles();
      let app = await launch(files);
      let model = EMPTY_MODEL;
      let backup = await backUp(app, model);
      async function relaunch(): Promise<void> {
        app.lifetime.end();
        app = await launch((files = files.afterRestart()));
      }

      for (const { name, input, twist, writes, side } of steps) {
        const move = await prepare(name, { ...input, backup }, app, model);
        if (!move) continue;
        performed.push(name);
        const fault = FAULTS.find((known) => known === twist);
        if (fault) files.failAfter(writes, fault);
        const { commit, wasRefused } = await perform(move, files);
        const isSaved = !wasRefused && app.db.health.saveFailure === null;
        const before = model;
        model = wasRefused ? before : move.after;

        if (twist === 'undo' && commit) {
          expect(app.db.undo(commit)).toBe(true);
          await settled();
          model = before;
        } else if (twist === 'diskFull') {
          // The change stays on screen, and is saved once there is room.
          expect(await stateOf(app)).toEqual(model);
          files.stopFailing();
          expect(await app.db.retrySave()).toBe(true);
        } else if (fault) {
          await relaunch();
          if (!isSaved && isDeepEqual(await stateOf(app), before)) model = before;
        } else if (twist === 'backUp') {
          backup = await backUp(app, model);
        } else if (twist !== 'none') {
          if (twist === 'empty' || twist === 'damage') files[twist](side);
          await relaunch();
        }
        await expectGoalsToCount(app, model);
        expectSame(await stateAfterLaunch(files.afterRestart()), model);
      }
      expect(await stateOf(app)).toEqual(model);
      app.lifetime.end();
    }),
    { numRuns: 85, endOnFailure: true },
  );
  expect(performed.length).toBeGreaterThan(2000);
  expect(new Set(performed)).toEqual(new Set(NAMES));
});

type Steps = readonly [name: ActionName, amount: number][];

/** The files after these steps, with a backup from after the first two. */
async function live(steps: Steps) {
  const files = new FaultyFiles();
  const app = await launch(files);
  let model = EMPTY_MODEL;
  let backup = await backUp(app, model);
  for (const [index, [name, amount]] of steps.entries()) {
    const move = (await prepare(name, { date: DATES[0], amount, backup }, app, model))!;
    await perform(move, files);
    model = move.after;
    if (index === 1) backup = await backUp(app, model);
  }
  app.lifetime.end();
  return { files, model, backup };
}

describe('@faults a commit stopped at each of its writes, and again at each write of the repair', () => {
  /** A completed workout that holds a record, one in progress and resting, planned ones and a goal. */
  const HISTORY: Steps = [
    ['addGoal', 50],
    ['addOnEveryDay', 100],
    ['start', 0],
    ['finish', 0],
    ['start', 3],
    ['tick', 0],
    ['rename', 4],
  ];
  const ALSO_BEFORE: Partial<Record<ActionName, Steps>> = {
    removePlan: [['layPlan', 80]],
    removeImport: [['importFile', 150]],
  };

  test.each(NAMES)('opens just before or just after: %s', async (name) => {
    const { files: lived, model: before, backup } = await live([...HISTORY, ...(ALSO_BEFORE[name] ?? [])]);
    const input = { date: '2027-01-07', amount: 120, backup };
    for (const fault of FAULTS) {
      const outcomes = new Set<string>();
      for (let writes = 0, wasStopped = true; wasStopped; writes++) {
        const files = lived.afterRestart();
        const app = await launch(files);
        const move = await prepare(name, input, app, before);
        if (!move) throw new Error(`${name} does not apply.`);
        files.failAfter(writes, fault);
        const { wasRefused } = await perform(move, files);
        app.lifetime.end();
        wasStopped = files.hasFailed;

        const opened = await stateAfterLaunch(files.afterRestart());
        const wasToldSaved = !wasRefused && app.db.health.saveFailure === null;
        expect(wasToldSaved ? [move.after] : [before, move.after]).toContainEqual(opened);
        outcomes.add(isDeepEqual(opened, before) ? 'before' : 'after');
        if (fault === 'killAndEmpty') await expectRepairsToKeep(opened, files);
      }
      expect([...outcomes]).toEqual(['before', 'after']);
    }
  });
});

/** Opening the files is what repairs them, so this needs no stores until the last launch. */
async function expectRepairsToKeep(state: Model, stopped: FaultyFiles) {
  const valuesIn = async (files: FaultyFiles) =>
    Object.fromEntries(await openTwinStore(files).readPrefix(''));
  const values = await valuesIn(stopped.afterRestart());
  let files = stopped;
  for (let writes = 0; writes === 0 || files.hasFailed; writes++) {
    files = files.afterRestart().failAfter(writes, FAULTS[writes % FAULTS.length] ?? 'kill');
    expectSame(await valuesIn(files), values);
  }
  expect(await stateAfterLaunch(files.afterRestart())).toEqual(state);
}

test('@faults "Delete all data" leaves none of it in the files', async () => {
  const files = (await live([['addOnEveryDay', 60]])).files.afterRestart();
  const app = await launch(files);
  expect(files.holdsText('squat')).toBe(true);
  await app.db.replaceAll();
  await settled();
  app.lifetime.end();
  expect(files.holdsText('squat')).toBe(false);
});
