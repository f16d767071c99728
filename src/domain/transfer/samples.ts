import { firstBy, sortBy, sumBy, unique } from 'remeda';
import type { ImportedEntry, ImportedSet, ImportedWorkout, Reading } from './imported';

const WORDS_SHOWN = 4;
const LONGEST_WORD = 24;

/** A set that the user will recognise, and so can tell at a glance whether it was read right. */
export interface Sample {
  entry: Pick<ImportedEntry, 'name' | 'isActivity'>;
  set: ImportedSet;
}

/** The largest set of each exercise that has the most of this amount in all: the main lifts, or the main sports. */
export function samplesOf(
  readings: readonly Reading[],
  field: 'weightKg' | 'distanceM',
  count: number,
): Sample[] {
  const byName = new Map<string, Sample & { total: number }>();
  for (const entry of readings.flatMap(({ workouts }) => workouts.flatMap(({ entries }) => entries))) {
    const set = firstBy(entry.sets, (each) => -(each[field] ?? 0));
    if (!set?.[field]) continue;
    const best = byName.get(entry.name) ?? { entry, set, total: 0 };
    byName.set(entry.name, {
      entry,
      set: set[field] > (best.set[field] ?? 0) ? set : best.set,
      total: best.total + sumBy(entry.sets, (each) => each[field] ?? 0),
    });
  }
  return sortBy([...byName.values()], ({ total }) => -total).slice(0, count);
}

/** A few of the words that another encoding would spell differently. Blank if there are none. */
export function wordsBeyondAscii(workouts: readonly ImportedWorkout[]): string {
  const named = [...workouts.flatMap(({ entries }) => entries), ...workouts];
  const texts = unique([...named.map(({ name }) => name), ...named.map(({ notes }) => notes)]);
  const words = texts.flatMap((text) => text.split(/\s+/)).filter((word) => /[^\0-\x7f]/.test(word));
  return unique(words.map((word) => word.slice(0, LONGEST_WORD)))
    .slice(0, WORDS_SHOWN)
    .join(', ');
}
