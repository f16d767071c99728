import { useEffect, useState } from 'react';
import type { MonthSpan } from '@/state/MonthSpan';

/** A span's months, which it loads; undefined meanwhile. For use in an observer. A failure goes to the crash screen. */
export function useMonths(span: MonthSpan): MonthSpan['months'] {
  const { months } = span;
  const isMissing = months === undefined;
  const [error, setError] = useState<Error>();
  useEffect(() => {
    if (isMissing) span.load().catch(setError);
  }, [span, isMissing]);
  if (error) throw error;
  return months;
}
