import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** False until the component's first frame is on screen. What it holds back does not delay the tap that opened it. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    // A frame's callback runs before its paint, and a timer set there runs after.
    const frame = requestAnimationFrame(() => {
      timeout = setTimeout(() => startTransition(() => setHasPainted(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, []);
  return hasPainted;
}

/** The foot of a long screen, which is drawn a frame after the rest. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useHasPainted() && children;
}
