import { once } from 'remeda';
import { StorageError, type KeyValueStore } from '../types';
import { openIndexedDbStore } from './indexedDb';

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 1000;

export function openKeyValueStore(): KeyValueStore {
  return openIndexedDbStore({ becomeOnlyTab, onSaved: askToKeepData });
}

/** Each tab keeps data in memory, so a second would overwrite the first's. The first holds a lock until it closes. */
const becomeOnlyTab = once(
  () =>
    new Promise<void>((resolve, reject) => {
      const signal = AbortSignal.timeout(LOCK_WAIT_MS);
      const holdForever = (): Promise<never> => new Promise(() => resolve());
      navigator.locks
        .request('hybrid-planner', { signal }, holdForever)
        .catch((cause: unknown) => reject(signal.aborted ? new StorageError('otherTab') : cause));
    }),
);

const askOnce = once(() => void navigator.storage.persist().catch(() => false));

/** Firefox shows a prompt for this, so it waits until the user has saved something of their own. */
function askToKeepData(): void {
  if (navigator.userActivation?.hasBeenActive) askOnce();
}
