import fc from 'fast-check';
import { FAULTS, FaultyFiles, SIDES } from '@/testing/FaultyFiles';
import type { KeyValueStore } from '../types';
import { openTwinStore } from './twins';

const batch = (values: Record<string, string | null>) => new Map(Object.entries(values));
const whole = (values: Record<string, string>) => new Map(Object.entries(values));
const contentsOf = async (store: KeyValueStore) => Object.fromEntries(await store.readPrefix(''));
const reopened = (files: FaultyFiles) => contentsOf(openTwinStore(files.afterRestart()));
const succeeds = (write: Promise<void>) =>
  write.then(
    () => true,
    () => false,
  );

const BEFORE = { kept: '1', changed: 'old', removed: 'secret' };

async function filesWith(values: Record<string, string>) {
  const files = new FaultyFiles();
  await openTwinStore(files).write(batch(values));
  return files.afterRestart();
}

const COMMITS = [
  {
    name: 'a write',
    run: (store: KeyValueStore) => store.write(batch({ changed: 'new', removed: null, added: '2' })),
    after: { kept: '1', changed: 'new', added: '2' },
  },
  {
    name: 'a replacement',
    run: (store: KeyValueStore) => store.replaceAll(whole({ first: 'x', second: 'y' })),
    after: { first: 'x', second: 'y' },
  },
];

test('reads keys and prefixes, and keeps its seal to itself', async () => {
  const store = openTwinStore(await filesWith({ 'day/1': 'a', 'day/2': 'b', goals: 'c' }));
  expect(await store.read(['goals', 'absent'])).toEqual(['c', undefined]);
  expect(await store.readPrefix('day/')).toEqual(whole({ 'day/1': 'a', 'day/2': 'b' }));
  expect((await store.readPrefix('')).size).toBe(3);
});

test('a write is in the files by the time the call returns', async () => {
  const files = new FaultyFiles();
  void openTwinStore(files).write(batch({ set: 'done' }));
  expect(await reopened(files)).toEqual({ set: 'done' });
});

test('replacing everything leaves no old text in either file', async () => {
  const files = await filesWith(BEFORE);
  await openTwinStore(files).replaceAll(new Map());
  expect(files.holdsText('secret')).toBe(false);
});

describe.each(COMMITS)('@faults $name', ({ run, after }) => {
  test.each(FAULTS)(
    'is all or nothing after a %s at any write, and again during the repair',
    async (fault) => {
      const outcomes = new Set<boolean>();
      for (let writes = 0, hasFailed = true; hasFailed; writes++) {
        const files = await filesWith(BEFORE);
        const saved = await succeeds(run(openTwinStore(files.failAfter(writes, fault))));
        const expected = saved ? after : BEFORE;
        outcomes.add(saved);
        hasFailed = files.hasFailed;

        for (let repairs = 0, wasStopped = true; wasStopped; repairs++) {
          const repairing = files.afterRestart().failAfter(repairs, fault);
          expect(await contentsOf(openTwinStore(repairing))).toEqual(expected);
          expect(await reopened(repairing)).toEqual(expected);
          wasStopped = repairing.hasFailed;
        }
      }
      expect(outcomes).toEqual(new Set([false, true]));
    },
  );
});

describe.each(SIDES)('@faults copy %s', (side) => {
  const other = side === 'a' ? 'b' : 'a';

  test.each(['empty', 'damage'] as const)(
    'is rebuilt after %s, so the other can then be lost',
    async (harm) => {
      const files = (await filesWith(BEFORE))[harm](side);
      expect(await contentsOf(openTwinStore(files))).toEqual(BEFORE);
      expect(await reopened(files[harm](other))).toEqual(BEFORE);
    },
  );
});

test('@faults with both copies damaged, what can be read is salvaged', async () => {
  expect(await reopened((await filesWith(BEFORE)).damage('a').damage('b'))).toEqual(BEFORE);
});

test('@faults the first write ever is all or nothing too', async () => {
  for (let writes = 0; writes < 12; writes++) {
    const files = new FaultyFiles().failAfter(writes, 'kill');
    const saved = await succeeds(openTwinStore(files).write(batch(BEFORE)));
    expect(await reopened(files)).toEqual(saved ? BEFORE : {});
  }
});

test('@faults a full disk is named, hides half a write, and passes', async () => {
  const files = await filesWith(BEFORE);
  const store = openTwinStore(files.failAfter(2, 'diskFull'));
  await expect(store.write(batch({ changed: 'new', added: '2' }))).rejects.toMatchObject({ reason: 'full' });
  expect(await contentsOf(store)).toEqual(BEFORE);

  files.stopFailing();
  await store.write(batch({ later: '3' }));
  for (const side of SIDES) {
    expect(await reopened(files.afterRestart().empty(side))).toEqual({ ...BEFORE, later: '3' });
  }
});

test('files that cannot be opened are unavailable, not a first launch', async () => {
  const files = new FaultyFiles();
  jest.spyOn(files, 'open').mockImplementation(() => {
    throw new Error('Failed to create MMKV instance!');
  });
  await expect(openTwinStore(files).read(['settings'])).rejects.toMatchObject({ reason: 'unavailable' });
});

test('@faults any run of commits and faults keeps exactly the commits that reported success', async () => {
  const step = fc.record({
    values: fc.dictionary(fc.constantFrom('p', 'q', 'r', 's'), fc.option(fc.string({ maxLength: 2 }))),
    replaces: fc.boolean(),
    fault: fc.option(fc.constantFrom(...FAULTS), { freq: 3 }),
    writes: fc.nat(14),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      let files = new FaultyFiles();
      let store = openTwinStore(files);
      let model: Record<string, string> = {};
      for (const { values, replaces, fault, writes } of steps) {
        const merged = Object.entries({ ...(replaces ? {} : model), ...values });
        const next = Object.fromEntries(
          merged.flatMap(([key, value]) => (value === null ? [] : [[key, value]])),
        );
        if (fault) files.failAfter(writes, fault);
        if (await succeeds(replaces ? store.replaceAll(whole(next)) : store.write(batch(values))))
          model = next;
        files.stopFailing();
        if (fault && fault !== 'diskFull') store = openTwinStore((files = files.afterRestart()));
        expect(await contentsOf(store)).toEqual(model);
      }
    }),
    { numRuns: 300 },
  );
});
