import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { zip } from 'remeda';
import { StorageError, type Batch, type KeyValueStore } from '../types';

interface Schema extends DBSchema {
  values: { key: string; value: string };
}
type Database = IDBPDatabase<Schema>;

interface Page {
  /** Rejects while another tab has the data open. */
  becomeOnlyTab(): Promise<void>;
  onSaved(): void;
}

export function openIndexedDbStore(page: Page): KeyValueStore {
  let database: Database | undefined;
  let opening: Promise<Database> | undefined;
  let waiting = 0;

  function forget(): void {
    database = opening = undefined;
  }

  async function open(): Promise<Database> {
    const [opened] = await Promise.all([
      openDB<Schema>('hybrid-planner', 1, {
        upgrade: (created) => created.createObjectStore('values'),
        // Safari drops the connection of a page left in the background.
        terminated: forget,
      }),
      page.becomeOnlyTab(),
    ]);
    database = opened;
    return opened;
  }

  /** Runs the job before it returns, unless the database or an earlier job is still being waited for. */
  async function run<T>(job: (database: Database) => Promise<T>): Promise<T> {
    try {
      if (database && waiting === 0) return await job(database);
      waiting += 1;
      const opened = await (opening ??= open()).finally(() => (waiting -= 1));
      return await job(opened);
    } catch (cause) {
      if (!database) forget();
      throw asStorageError(cause);
    }
  }

  async function save(batch: Batch, options: { clear: boolean }): Promise<void> {
    await run((opened) => commit(opened, batch, options));
    page.onSaved();
  }

  return {
    read: (keys) =>
      run((opened) => {
        const { store } = opened.transaction('values');
        return Promise.all(keys.map((key) => store.get(key)));
      }),
    readPrefix: (prefix) =>
      run(async (opened) => {
        const { store } = opened.transaction('values');
        const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
        const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
        return new Map(zip(keys, values));
      }),
    write: (batch) => save(batch, { clear: false }),
    replaceAll: (values) => save(values, { clear: true }),
  };
}

async function commit(database: Database, batch: Batch, { clear }: { clear: boolean }): Promise<void> {
  const transaction = database.transaction('values', 'readwrite');
  const { store } = transaction;
  const steps: Promise<unknown>[] = [transaction.done];
  try {
    if (clear) steps.push(store.clear());
    for (const [key, value] of batch) steps.push(value === null ? store.delete(key) : store.put(value, key));
    // Left to itself a transaction commits only once the page has heard each result, which a reload prevents.
    transaction.commit();
  } catch (error) {
    transaction.abort();
    await Promise.allSettled(steps);
    throw error;
  }
  await Promise.all(steps).catch((error: unknown) => {
    throw transaction.error ?? error;
  });
}

function asStorageError(cause: unknown): StorageError {
  if (cause instanceof StorageError) return cause;
  const isFull = cause instanceof DOMException && cause.name === 'QuotaExceededError';
  return new StorageError(isFull ? 'full' : 'unavailable', { cause });
}
