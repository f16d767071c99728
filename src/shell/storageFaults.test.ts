import fc from 'fast-check';
import { groupBy, isDeepEqual, keys } from 'remeda';
import { openTwinStore } from '@/platform/keyValue/twins';
import { StorageError } from '@/platform/types';
import type { Stores } from '@/state/Stores';
import { summarise } from '@/storage/summaries';
import { fakeServices } from '@/testing/fakeServices';
import { FAULTS, FaultyFiles, SIDES } from '@/testing/FaultyFiles';
import { ACTIONS, DATES, EMPTY_MODEL, modelOf, prepare, type Model, type Move } from '@/testing/modelActions';
import { openStores } from './openStores';

// The real stores, storage and twin copies, over files that fail.

const NAMES = keys(ACTIONS);
const settled = () => new Promise(setImmediate);
const asStored = (value: unknown): unknown => JSON.parse(JSON.stringify(value));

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
async function stateOf({ db }: Stores): Promise<Model> {
  const data = await db.readAll();
  const { months, index } = summarise(groupBy(data.workouts, ({ date }) => date));
  await db.loadHistory();
  expect(asStored(db.history)).toEqual(asStored(Object.values(months)));
  expect(asStored(db.exerciseSummaries)).toEqual(asStored(index.exercises));
  expect(new Set(db.live)).toEqual(new Set(index.live));
  expect(db.health.setAsideCount).toBe(0);
  return modelOf(data);
}

async function stateAfterLaunch(files: FaultyFiles): Promise<Model> {
  const app = await launch(files);
  const state = await stateOf(app);
  app.lifetime.end();
  return state;
}

/** Only a restore and "Delete all data" reject when they cannot be saved. */
async function perform({ run }: Move) {
  const outcome = await run().then(
    (commit) => ({ commit, wasRefused: false }),
    (error: unknown) => {
      if (!(error instanceof StorageError)) throw error;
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
      { weight: 3, arbitrary: fc.constantFrom('start', 'tick', 'finish') },
      { weight: 1, arbitrary: fc.constantFrom(...NAMES) },
    ),
    input: fc.record({ date: fc.constantFrom(...DATES), amount: fc.nat(600) }),
    twist: fc.constantFrom('none', 'none', 'none', 'undo', 'restart', 'empty', 'damage', ...FAULTS),
    writes: fc.nat(14),
    side: fc.constantFrom(...SIDES),
  });
  let performed = 0;

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.array(step, { maxLength: 100, size: 'max' })), async (steps) => {
      let files = new FaultyFiles();
      let app = await launch(files);
      let model = EMPTY_MODEL;
      async function relaunch(): Promise<void> {
        app.lifetime.end();
        app = await launch((files = files.afterRestart()));
      }

      for (const { name, input, twist, writes, side } of steps) {
        const move = await prepare(name, input, app, model);
        if (!move) continue;
        performed += 1;
        const fault = FAULTS.find((known) => known === twist);
        if (fault) files.failAfter(writes, fault);
        const { commit, wasRefused } = await perform(move);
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
        } else if (twist !== 'none') {
          if (twist === 'empty' || twist === 'damage') files[twist](side);
          await relaunch();
        }
        expect(await stateAfterLaunch(files.afterRestart())).toEqual(model);
      }
      expect(await stateOf(app)).toEqual(model);
      app.lifetime.end();
    }),
    { numRuns: 60, endOnFailure: true },
  );
  expect(performed).toBeGreaterThan(2000);
});

describe('@faults a commit stopped at each of its writes, and again at each write of the repair', () => {
  const input = { date: '2027-01-07', amount: 120 };
  let lived: FaultyFiles;
  let before: Model;

  // A completed workout that holds a record, one in progress and resting, and planned ones.
  beforeEach(async () => {
    lived = new FaultyFiles();
    const app = await launch(lived);
    before = EMPTY_MODEL;
    const history = [
      ['addOnEveryDay', 100],
      ['start', 0],
      ['finish', 0],
      ['start', 3],
      ['tick', 0],
      ['rename', 4],
    ] as const;
    for (const [name, amount] of history) {
      const move = await prepare(name, { ...input, amount }, app, before);
      await move?.run();
      before = move?.after ?? before;
    }
    await settled();
    app.lifetime.end();
  });

  test.each(NAMES)('opens just before or just after: %s', async (name) => {
    for (const fault of FAULTS) {
      const outcomes = new Set<string>();
      for (let writes = 0, wasStopped = true; wasStopped; writes++) {
        const files = lived.afterRestart();
        const app = await launch(files);
        const move = await prepare(name, input, app, before);
        if (!move) throw new Error(`No workout to ${name}.`);
        files.failAfter(writes, fault);
        const { wasRefused } = await perform(move);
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
  const valuesIn = (files: FaultyFiles) => openTwinStore(files).readPrefix('');
  const values = await valuesIn(stopped.afterRestart());
  let files = stopped;
  for (let writes = 0; writes === 0 || files.hasFailed; writes++) {
    files = files.afterRestart().failAfter(writes, FAULTS[writes % FAULTS.length] ?? 'kill');
    expect(await valuesIn(files)).toEqual(values);
  }
  expect(await stateAfterLaunch(files.afterRestart())).toEqual(state);
}

test('@faults "Delete all data" leaves none of it in the files', async () => {
  const files = new FaultyFiles();
  const app = await launch(files);
  await (await prepare('addOnEveryDay', { date: DATES[0], amount: 60 }, app, EMPTY_MODEL))?.run();
  expect(files.holdsText('squat')).toBe(true);
  await app.db.replaceAll();
  await settled();
  app.lifetime.end();
  expect(files.holdsText('squat')).toBe(false);
});
