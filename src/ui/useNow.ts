import { useEffect, useState } from 'react';

/** The time in milliseconds, redrawing at each step. Use it in the smallest component that shows a clock. */
export function useNow(stepMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), stepMs);
    return () => clearInterval(interval);
  }, [stepMs]);
  return now;
}
