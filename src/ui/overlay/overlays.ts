import { createContext, useContext, type ReactNode } from 'react';
import { hideToast } from '../toast';

/** Closes an overlay, with its answer if it has one. */
export type Close<T> = (result?: T) => void;

export interface Overlay {
  key: number;
  content: ReactNode;
  dismiss: () => void;
}

let overlays: readonly Overlay[] = [];
let nextKey = 0;
const listeners = new Set<() => void>();

function setOverlays(next: readonly Overlay[]): void {
  overlays = next;
  for (const listener of listeners) listener();
}

export const openOverlays = {
  get: (): readonly Overlay[] => overlays,
  subscribe: (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Shows a sheet above everything. Resolves with its answer, or with undefined if it is dismissed. */
export function openOverlay<T = void>(render: (close: Close<T>) => ReactNode): Promise<T | undefined> {
  // A toast would sit on top of the sheet's buttons.
  hideToast();
  return new Promise((resolve) => {
    const key = nextKey++;
    const close: Close<T> = (result) => {
      setOverlays(overlays.filter((overlay) => overlay.key !== key));
      resolve(result);
    };
    setOverlays([...overlays, { key, content: render(close), dismiss: () => close() }]);
  });
}

export function dismissAllOverlays(): void {
  for (const overlay of overlays) overlay.dismiss();
}

export const OverlayContext = createContext({ dismiss: (): void => undefined, isTop: true });

/** Closes the sheet that the calling component is in. */
export function useDismiss(): () => void {
  return useContext(OverlayContext).dismiss;
}
