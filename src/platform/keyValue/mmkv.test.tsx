import type { Configuration } from 'react-native-mmkv';
import { openKeyValueStore } from '.';

const mockFiles = new Map<string, Map<string, string>>();
const mockInstances: { checkContentChanged(): void; trim(): void }[] = [];
let mockRemoveFails = false;
let mockDeleteFails = false;

// The library's own Jest mock neither keeps nor deletes files.
jest.mock('react-native-mmkv', () => ({
  deleteMMKV: (id: string) => !mockDeleteFails && mockFiles.delete(id),
  createMMKV({ id }: Configuration) {
    const file = mockFiles.get(id) ?? new Map<string, string>();
    mockFiles.set(id, file);
    const live = () => {
      if (mockFiles.get(id) !== file) throw new Error('Used after it was freed');
      return file;
    };
    // As Nitro makes it: a plain object, whose methods are read-only on its prototype.
    const instance = Object.create(
      Object.freeze({
        getString: (key: string) => live().get(key),
        getAllKeys: () => [...live().keys()],
        contains: (key: string) => live().has(key),
        set: (key: string, value: string) => void live().set(key, value),
        remove: (key: string) => !mockRemoveFails && live().delete(key),
        checkContentChanged: live,
        trim: live,
      }),
    );
    mockInstances.push(instance);
    return instance;
  },
}));

beforeEach(() => {
  mockFiles.clear();
  mockInstances.length = 0;
  mockRemoveFails = mockDeleteFails = false;
});

test('values are kept in two files, and are there on the next launch', async () => {
  await openKeyValueStore().write(new Map([['goals', '[]']]));
  expect([...mockFiles.values()].map((file) => file.get('goals'))).toEqual(['[]', '[]']);
  expect(await openKeyValueStore().read(['goals'])).toEqual(['[]']);
});

test("after the files are deleted, the library's listeners reach no freed instance", async () => {
  await openKeyValueStore().replaceAll(new Map([['pro', '{}']]));
  expect(mockInstances.length).toBeGreaterThan(2);
  for (const instance of mockInstances) {
    expect(() => [instance.checkContentChanged(), instance.trim()]).not.toThrow();
  }
});

test('@faults a removal that MMKV quietly refuses fails the write', async () => {
  const store = openKeyValueStore();
  await store.write(new Map([['goals', '[]']]));
  mockRemoveFails = true;
  await expect(store.write(new Map([['goals', null]]))).rejects.toMatchObject({ reason: 'full' });
  expect(await openKeyValueStore().read(['goals'])).toEqual(['[]']);
});

test('@faults a file that MMKV quietly fails to delete fails the replacement', async () => {
  const store = openKeyValueStore();
  await store.write(new Map([['goals', '[]']]));
  mockDeleteFails = true;
  await expect(store.replaceAll(new Map([['pro', '{}']]))).rejects.toThrow();
  expect(await openKeyValueStore().read(['goals', 'pro'])).toEqual(['[]', undefined]);
});
