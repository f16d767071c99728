import { collectionsSchema, workoutSchema } from '@/domain/model';
import type { CollectionName, Collections, Days, Workout } from '@/domain/model';
import { dayKey, INDEX_KEY, META_KEY, monthKey } from './keys';
import { currentMeta } from './meta';
import type { PreparedDays } from './preparedDays';
import type { Summaries } from './summaries';

/** New values for some collections and some days. A day with no workouts is removed. */
export type Change = Partial<Collections> & { days?: Days };

/** A change with the summaries that follow from it. */
export type Patch = Change & Partial<Summaries>;

export function collectionsIn({
  days: _days,
  ...collections
}: Change): [CollectionName, Collections[CollectionName]][] {
  return Object.entries(collections) as [CollectionName, Collections[CollectionName]][];
}

/**
 * Throws unless the change is valid. Values are immutable, so workouts and entries that are already stored
 * need no second look, and a tick validates one exercise.
 */
export function validateChange(
  change: Change,
  storedWorkout: (id: string) => Workout | undefined,
  prepared?: PreparedDays,
): void {
  for (const [name, value] of collectionsIn(change)) collectionsSchema.shape[name].parse(value);
  for (const [date, workouts] of Object.entries(change.days ?? {})) {
    for (const workout of workouts) {
      if (workout.date !== date) throw new Error(`A workout of ${workout.date} cannot be stored on ${date}.`);
      const stored = storedWorkout(workout.id);
      if (stored === workout || prepared?.has(date)) continue;
      workoutSchema.parse({
        ...workout,
        entries: workout.entries.filter((entry) => !stored?.entries.includes(entry)),
      });
    }
  }
}

export function encodePatch(
  { months = {}, index, ...change }: Patch,
  prepared?: PreparedDays,
): Map<string, string | null> {
  const batch = new Map<string, string | null>();
  const encodeList = (list: readonly unknown[], text?: string): string | null =>
    list.length > 0 ? (text ?? JSON.stringify(list)) : null;
  for (const [name, value] of collectionsIn(change)) batch.set(name, JSON.stringify(value));
  for (const [date, workouts] of Object.entries(change.days ?? {}))
    batch.set(dayKey(date), encodeList(workouts, prepared?.get(date)?.text));
  for (const [month, lines] of Object.entries(months)) batch.set(monthKey(month), encodeList(lines));
  if (index) batch.set(INDEX_KEY, JSON.stringify(index));
  return batch;
}

/** The whole contents of a store that holds this and nothing else. */
export function encodeStore(whole: Patch & Summaries, prepared?: PreparedDays): Map<string, string> {
  const values = new Map([[META_KEY, JSON.stringify(currentMeta)]]);
  for (const [key, value] of encodePatch(whole, prepared)) if (value !== null) values.set(key, value);
  return values;
}
