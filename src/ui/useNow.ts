import { useEffect, useReducer } from 'react';

/** The time in milliseconds, redrawing at each step. Use it in the smallest component that shows a clock. */
export function useNow(stepMs: number): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(redraw, stepMs);
    return () => clearInterval(interval);
  }, [stepMs]);
  return Date.now();
}
