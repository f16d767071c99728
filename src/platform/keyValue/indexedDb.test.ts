import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';
import { StorageError } from '../types';
import { openIndexedDbStore } from './indexedDb';

const open = (becomeOnlyTab = async () => {}) => openIndexedDbStore({ becomeOnlyTab, onSaved: () => {} });
const whole = (values: Record<string, string>) => new Map(Object.entries(values));

beforeEach(() => {
  globalThis.indexedDB = new IDBFactory();
});
afterEach(() => jest.restoreAllMocks());

test('calls take effect in order, those made before the database is open too', async () => {
  const store = open();
  void store.write(whole({ 'day/1': 'first', 'day/2': 'gone', days: 'other' }));
  const between = store.read(['day/1', 'absent']);
  void store.write(new Map(Object.entries({ 'day/1': 'second', 'day/2': null })));
  expect(await store.readPrefix('day/')).toEqual(whole({ 'day/1': 'second' }));
  expect(await between).toEqual(['first', undefined]);
});

test('a write is handed to the browser before the call returns', async () => {
  const store = open();
  await store.read([]);
  const commit = jest.spyOn(IDBTransaction.prototype, 'commit');
  const saved = store.write(whole({ set: 'done' }));
  expect(commit).toHaveBeenCalledTimes(1);
  await saved;
});

test('replacing everything removes the other keys', async () => {
  const store = open();
  await store.write(whole({ old: '1' }));
  await store.replaceAll(whole({ new: '2' }));
  expect(await open().readPrefix('')).toEqual(whole({ new: '2' }));
});

test('@faults a quota met halfway through is named, and changes nothing', async () => {
  const store = open();
  await store.write(whole({ old: '1' }));
  const { put } = IDBObjectStore.prototype;
  jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(function (this: IDBObjectStore, value, key) {
    if (key === 'second') throw new DOMException('No room', 'QuotaExceededError');
    return put.call(this, value, key);
  });
  await expect(store.replaceAll(whole({ first: '2', second: '3' }))).rejects.toMatchObject({
    reason: 'full',
  });
  expect(await store.readPrefix('')).toEqual(whole({ old: '1' }));
});

test('@faults denied storage is unavailable, and is tried again on the next call', async () => {
  jest.spyOn(indexedDB, 'open').mockImplementationOnce(() => {
    throw new DOMException('Denied', 'SecurityError');
  });
  const store = open();
  await expect(store.read(['settings'])).rejects.toMatchObject({ reason: 'unavailable' });
  expect(await store.read(['settings'])).toEqual([undefined]);
});

test('@faults a second tab can write nothing', async () => {
  const first = open();
  await first.write(whole({ day: 'first tab' }));
  const second = open(() => Promise.reject(new StorageError('otherTab')));
  await expect(second.write(whole({ day: 'second tab' }))).rejects.toMatchObject({ reason: 'otherTab' });
  expect(await first.read(['day'])).toEqual(['first tab']);
});
