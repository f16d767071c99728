import { collectionsSchema, workoutSchema } from '@/domain/model';
import type { CollectionName, Collections, Days, Entry, Workout } from '@/domain/model';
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

/** Values are immutable, so entries and sets that are already stored need no second look: a tick validates one set. */
function withoutStoredParts(workout: Workout, storedEntries: readonly Entry[] = []): Workout {
  const entries = workout.entries
    .filter((entry) => !storedEntries.includes(entry))
    .map((entry) => {
      const storedSets = new Set(storedEntries.find(({ id }) => id === entry.id)?.sets);
      return { ...entry, sets: entry.sets.filter((set) => !storedSets.has(set)) };
    });
  return { ...workout, entries };
}

/** Throws unless the change is valid. */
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
      workoutSchema.parse(withoutStoredParts(workout, stored?.entries));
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
