import type { IsoDate } from '../model';
import { beats, bestEntries, type BestKind } from './bests';
import type { WorkoutLine } from './lines';

export interface DatedBest {
  value: number;
  /** The first day on which it was reached. */
  date: IsoDate;
  /** The first day with any figure of this kind. A best from that day beat nothing. */
  since: IsoDate;
}

export interface ExerciseSummary {
  lastDate: IsoDate;
  bests: Partial<Record<BestKind, DatedBest>>;
}

/** By exercise id, for each exercise with a done set in a completed workout. */
export type ExerciseSummaries = Readonly<Record<string, ExerciseSummary>>;

function withEntry(best: DatedBest | undefined, kind: BestKind, value: number, date: IsoDate): DatedBest {
  if (!best) return { value, date, since: date };
  const since = date < best.since ? date : best.since;
  const takesIt = beats(kind, value, best.value) || (date < best.date && !beats(kind, best.value, value));
  if (takesIt) return { value, date, since };
  return since === best.since ? best : { ...best, since };
}

/** Counts more workouts in. They may come in any order. */
export function withLines(summaries: ExerciseSummaries, lines: readonly WorkoutLine[]): ExerciseSummaries {
  const updated: Record<string, ExerciseSummary> = {};
  for (const { date, exercises } of lines) {
    for (const { exerciseId, sets, bests } of exercises) {
      if (!bests || sets === 0) continue;
      const summary = (updated[exerciseId] ??= {
        lastDate: summaries[exerciseId]?.lastDate ?? date,
        bests: { ...summaries[exerciseId]?.bests },
      });
      if (date > summary.lastDate) summary.lastDate = date;
      for (const [kind, value] of bestEntries(bests)) {
        summary.bests[kind] = withEntry(summary.bests[kind], kind, value, date);
      }
    }
  }
  return Object.keys(updated).length > 0 ? { ...summaries, ...updated } : summaries;
}

/** Whether taking this workout away could change a summary. Only the rest of history can then say how. */
export function restsOn(summaries: ExerciseSummaries, { date, exercises }: WorkoutLine): boolean {
  return exercises.some(({ exerciseId, bests }) => {
    const summary = bests && summaries[exerciseId];
    return (
      summary &&
      (summary.lastDate === date ||
        bestEntries(summary.bests).some(([, best]) => best.date === date || best.since === date))
    );
  });
}
