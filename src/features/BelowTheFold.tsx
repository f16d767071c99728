import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the screen's first paint, so that a tap is answered by what is in sight. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
