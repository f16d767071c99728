import { createContext, useContext, useEffectEvent, useId, useLayoutEffect } from 'react';

export type ProblemReporter = (field: string) => (problem: string | null) => void;

/** A screen that saves as it goes provides this, to learn of any field below it whose text is not saved. */
export const ProblemsContext = createContext<ProblemReporter | null>(null);

/** Tells `onProblem`, and the screen, what is wrong with a field for as long as it is. */
export function useReportedProblem(
  problem: string | null,
  onProblem?: (problem: string | null) => void,
): void {
  const id = useId();
  const reporter = useContext(ProblemsContext);
  const report = useEffectEvent((message: string | null) => {
    onProblem?.(message);
    reporter?.(id)(message);
  });
  // At once, so that the screen is guarded before anything can leave it.
  useLayoutEffect(() => {
    if (!problem) return undefined;
    report(problem);
    return () => report(null);
  }, [problem]);
}
