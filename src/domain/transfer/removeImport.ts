import { mapValues } from 'remeda';
import type { Days, ImportRecord, Workout } from '../model';

/**
 * Takes an import out of the days, which must hold all of its workouts.
 * What it completed or added to goes back to how it was; what the user has deleted since stays deleted.
 */
export function withoutImport(
  record: ImportRecord,
  days: Days,
  imports: readonly ImportRecord[],
): { days: Days; imports: ImportRecord[] } {
  const earlier = new Map(record.replaced.map((workout) => [workout.id, workout]));
  const rollBack = (workout: Workout): Workout[] => {
    if (workout.importId !== record.id) return [workout];
    const before = earlier.get(workout.id);
    return before ? [{ ...before, date: workout.date }] : [];
  };
  return {
    days: mapValues(days, (workouts) => workouts.flatMap(rollBack)),
    // A later import may have added to this one's workouts, and must not bring them back when it goes.
    imports: imports
      .filter(({ id }) => id !== record.id)
      .map((other) => ({ ...other, replaced: other.replaced.flatMap(rollBack) })),
  };
}
