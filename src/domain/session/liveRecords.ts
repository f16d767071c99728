import type { Entry, Exercise } from '../model';
import { recordsAmong, type NewRecord } from '../progress/records';
import { beats, bestsOf } from '../summary/bests';
import type { ExerciseSummary } from '../summary/exerciseSummaries';

/** By set id, the record that each done set made: better than all history, and than the sets before it today. */
export function recordsBySet(
  entries: readonly Entry[],
  exercise: Exercise,
  history: ExerciseSummary | undefined,
): Map<string, NewRecord> {
  const sets = entries
    .flatMap((entry) => (entry.exerciseId === exercise.id ? entry.sets : []))
    .filter((set) => set.done);
  const records = new Map<string, NewRecord>();
  sets.forEach((set, index) => {
    const record = recordsAmong(exercise, bestsOf([set]), history).find(({ kind, value }) => {
      const earlierToday = bestsOf(sets.slice(0, index))[kind];
      return earlierToday === undefined || beats(kind, value, earlierToday);
    });
    if (record) records.set(set.id, record);
  });
  return records;
}
