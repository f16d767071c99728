import { firstBy, sortBy } from 'remeda';
import type { ImportedEntry, ImportedSet, Reading } from './imported';

/** A set that the user will recognise, and so can tell at a glance whether it was read right. */
export interface Sample {
  entry: Pick<ImportedEntry, 'name' | 'isActivity'>;
  set: ImportedSet;
}

/** For each of the exercises most often logged with this amount, its largest. */
export function samplesOf(
  readings: readonly Reading[],
  field: 'weightKg' | 'distanceM',
  count: number,
): Sample[] {
  const byName = new Map<string, Sample & { uses: number }>();
  for (const entry of readings.flatMap(({ workouts }) => workouts.flatMap(({ entries }) => entries))) {
    const set = firstBy(entry.sets, (each) => -(each[field] ?? 0));
    if (!set?.[field]) continue;
    const best = byName.get(entry.name) ?? { entry, set, uses: 0 };
    byName.set(entry.name, {
      entry,
      set: set[field] > (best.set[field] ?? 0) ? set : best.set,
      uses: best.uses + 1,
    });
  }
  return sortBy([...byName.values()], ({ uses }) => -uses).slice(0, count);
}
