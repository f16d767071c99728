import { omit, omitBy, times } from 'remeda';
import type { NewId } from '../lists';
import type { Entry, Exercise, SetRecord } from '../model';
import { newEntry } from './entries';
import { withBlanksFilled } from './lastTime';
import { amountsOf, fieldsOf, freshSet, isWorkingSet, newSet, roleOf } from './sets';

/** Values to give some sets. Undefined takes an optional one away. */
export type SetValues = Partial<Omit<SetRecord, 'id'>>;

export function editSets(entry: Entry, setIds: readonly string[], values: SetValues): Entry {
  const edited = (set: SetRecord): SetRecord =>
    omitBy({ ...set, ...values }, (value) => value === undefined) as SetRecord;
  return { ...entry, sets: entry.sets.map((set) => (setIds.includes(set.id) ? edited(set) : set)) };
}

/**
 * The sets that an edit goes to: the set itself, and the later undone ones of its kind that still show what it
 * shows. A pyramid, or a set that was given its own value, keeps it.
 */
export function setAndFollowers(sets: readonly SetRecord[], setId: string, field: keyof SetValues): string[] {
  const index = sets.findIndex(({ id }) => id === setId);
  const source = sets[index];
  if (!source) return [];
  // Two blank weights are not the same when they stand for different shares.
  const shown = (set: SetRecord): string =>
    JSON.stringify(field === 'weightKg' ? (set.weightKg ?? [set.shareOfMax]) : set[field]);
  const followers = sets
    .slice(index + 1)
    .filter((set) => !set.done && roleOf(set) === roleOf(source) && shown(set) === shown(source));
  return [setId, ...followers.map(({ id }) => id)];
}

/** Adds an ordinary set like the last ordinary one. */
export function addSet(entry: Entry, newId: NewId): Entry {
  const model = entry.sets.findLast((set) => !set.kind) ?? entry.sets.at(-1);
  const { kind: _kind, ...set } = model ? { ...freshSet(model, newId), ...amountsOf(model) } : newSet(newId);
  return { ...entry, sets: [...entry.sets, set] };
}

export interface Intervals {
  repeats: number;
  each: SetValues;
  restSec: number | null;
}

/** Puts repeats in place of the working sets that are not done yet. */
export function withIntervals(entry: Entry, { repeats, each, restSec }: Intervals, newId: NewId): Entry {
  const kept = entry.sets.filter((set) => set.done || !isWorkingSet(set));
  return { ...entry, restSec, sets: [...kept, ...times(repeats, () => newSet(newId, each))] };
}

interface Swap {
  from: Exercise;
  to: Exercise;
  /** The new exercise's sets of last time. */
  lastTime: readonly SetRecord[];
}

/**
 * What stands in an entry's place once its exercise is swapped. Sets that were done stay with the exercise
 * they were done in. The rest keep their reps or lengths where those still apply, at the new exercise's weights.
 */
export function swapExercise(entry: Entry, { from, to, lastTime }: Swap, newId: NewId): Entry[] {
  const done = entry.sets.filter((set) => set.done);
  const left = entry.sets.filter((set) => !set.done);
  const isAlike = left.length > 0 && fieldsOf(from).join() === fieldsOf(to).join();
  const unweighed = left.map(({ shareOfMax: _share, ...set }) => ({
    ...set,
    ...(set.planned && { planned: omit(set.planned, ['weightKg']) }),
    weightKg: null,
  }));
  const { sets } = isAlike
    ? withBlanksFilled({ ...entry, sets: unweighed }, lastTime)
    : newEntry(to.id, newId, lastTime);
  if (done.length === 0) return [{ ...entry, exerciseId: to.id, sets }];
  const roundsMissed = (entry.roundsMissed ?? 0) + done.filter((set) => roleOf(set) === 'work').length;
  return [
    { ...entry, sets: done },
    { ...entry, id: newId(), exerciseId: to.id, notes: '', sets, ...(entry.group && { roundsMissed }) },
  ];
}
