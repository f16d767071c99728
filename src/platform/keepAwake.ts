import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { doNothing } from 'remeda';
import { lifecycle } from './lifecycle';

/** Holds the screen on while `active`. Where the device refuses, the screen dims as usual. */
export function useKeepAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(doNothing());
    let held = hold();
    // A browser lets go whenever the page is hidden.
    const stopListening = lifecycle.onChange((isForeground) => {
      if (isForeground) held = hold();
    });
    return () => {
      stopListening();
      held.then(() => deactivateKeepAwake(tag)).catch(doNothing());
    };
  }, [active, tag]);
}
