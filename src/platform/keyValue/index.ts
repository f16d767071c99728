import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../types';
import { openTwinStore, type Copy, type Side } from './twins';

const fileId = (side: Side): string => `planner-${side}`;

export function openKeyValueStore(): KeyValueStore {
  const instances = new Map<Side, MMKV>();
  return openTwinStore({
    open(side, { salvage }) {
      const recoveryStrategy = salvage ? 'recover-on-error' : 'discard-on-error';
      const mmkv = createMMKV({ id: fileId(side), recoveryStrategy });
      instances.set(side, mmkv);
      return asCopy(mmkv);
    },
    destroy(side) {
      const mmkv = instances.get(side);
      instances.delete(side);
      if (mmkv) retire(mmkv);
      deleteMMKV(fileId(side));
    },
  });
}

function asCopy(mmkv: MMKV): Copy {
  return {
    get: (key) => mmkv.getString(key),
    keys: () => mmkv.getAllKeys(),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // Unlike `set`, a failed `remove` only returns false, as it does for a key that was never there.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`Could not remove ${key}`);
    },
  };
}

/**
 * Deleting a file frees its native instance, yet the library's own listeners go on calling these two
 * methods, on every return to the foreground and memory warning, for as long as the object exists.
 * They are read-only on its prototype, so they can be shadowed but not assigned to.
 */
function retire(mmkv: MMKV): void {
  const nothing = { value: (): void => undefined };
  Object.defineProperties(mmkv, { checkContentChanged: nothing, trim: nothing });
}
