import { once } from 'remeda';
import { StorageError, type KeyValueStore } from '../types';
import { openIndexedDbStore } from './indexedDb';

/** The page before a reload may take a moment to let go. */
const LOCK_TRIES = 10;
const BETWEEN_TRIES_MS = 100;

export function openKeyValueStore(): KeyValueStore {
  return openIndexedDbStore({ becomeOnlyTab, onSaved: askToKeepData });
}

/** Each tab keeps data in memory, so a second would overwrite the first's. The first holds a lock until it closes. */
const becomeOnlyTab = once(async () => {
  for (let tries = 0; tries < LOCK_TRIES; tries++) {
    if (await takeLock()) return;
    await new Promise((resolve) => setTimeout(resolve, BETWEEN_TRIES_MS));
  }
  throw new StorageError('otherTab');
});

/** It asks rather than waits with a time limit, which a busy device could pass with no other tab open. */
function takeLock(): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const holdForever = (lock: Lock | null): Promise<never> | null => {
      resolve(lock !== null);
      return lock && new Promise(() => undefined);
    };
    navigator.locks.request('hybrid-planner', { ifAvailable: true }, holdForever).catch(reject);
  });
}

const askOnce = once(() => void navigator.storage.persist().catch(() => false));

/** Firefox shows a prompt for this, so it waits until the user has saved something of their own. */
function askToKeepData(): void {
  if (navigator.userActivation?.hasBeenActive) askOnce();
}
