import { useDeferredValue, type ReactNode } from 'react';

/** How many of a list's items to draw: as many as fill the screen at first, and all from the next frame on. */
export function useShownCount(screenful: number): number {
  return useDeferredValue(Infinity, screenful);
}

/** The foot of a long screen. It is drawn a frame after the rest, so the tap that opens it need not wait. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
