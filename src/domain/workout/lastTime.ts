import { clamp } from 'remeda';
import type { Entry, SetRecord } from '../model';
import { isWorkingSet, roleOf } from './sets';

function ofSameRole(sets: readonly SetRecord[], set: SetRecord): SetRecord[] {
  return sets.filter((other) => roleOf(other) === roleOf(set));
}

/** The set that had this one's place last time: the second warm-up for the second warm-up. */
export function counterpartOf(
  set: SetRecord,
  sets: readonly SetRecord[],
  lastTime: readonly SetRecord[],
): SetRecord | undefined {
  return ofSameRole(lastTime, set)[ofSameRole(sets, set).indexOf(set)];
}

/** Fills what a template leaves open from last time, so that one tap can log it: the weight, and the reps of a range. */
export function withBlanksFilled(entry: Entry, lastTime: readonly SetRecord[]): Entry {
  // Last time's warm-ups led up to last time's weight, and to no other.
  const hasOwnWeight = Boolean(entry.sets.find(isWorkingSet)?.weightKg);
  const modelOf = (set: SetRecord): SetRecord | undefined => {
    const counterpart = counterpartOf(set, entry.sets, lastTime);
    if (isWorkingSet(set)) return counterpart ?? ofSameRole(lastTime, set).at(-1);
    return hasOwnWeight ? undefined : counterpart;
  };
  const sets = entry.sets.map((set) => {
    const { repRange } = set;
    const model = set.weightKg === null ? modelOf(set) : undefined;
    return {
      ...set,
      weightKg: set.weightKg ?? model?.weightKg ?? null,
      reps: set.reps ?? (repRange && model?.reps ? clamp(model.reps, repRange) : null),
    };
  });
  return { ...entry, sets };
}
