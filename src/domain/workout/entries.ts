import { omit } from 'remeda';
import { updateById, type NewId } from '../lists';
import type { Entry, Exercise, SetRecord } from '../model';
import { fieldsOf, freshSet, newSet, NO_AMOUNTS, type CopyBasis } from './sets';

/** An entry that starts from copies of the given sets, or from one blank set. */
export function newEntry(exerciseId: string, newId: NewId, startFrom: readonly SetRecord[] = []): Entry {
  const sets = startFrom.length > 0 ? startFrom.map((set) => freshSet(set, newId, 'done')) : [newSet(newId)];
  return { id: newId(), exerciseId, notes: '', restSec: null, sets };
}

/** Undone copies with new ids, for a paste, a duplicate or a template. */
export function freshEntries(entries: readonly Entry[], newId: NewId, basis: CopyBasis = 'planned'): Entry[] {
  return entries.map((entry) => ({
    ...entry,
    id: newId(),
    sets: entry.sets.map((set) => freshSet(set, newId, basis)),
  }));
}

/** After its measure was changed, an exercise must not log amounts that no field shows. A time shows as a split. */
export function withoutHiddenAmounts(entry: Entry, exercise: Exercise): Entry {
  if (exercise.isBuiltIn) return entry;
  const hidden = omit(NO_AMOUNTS, [...fieldsOf(exercise), 'durationSec']);
  return { ...entry, sets: entry.sets.map((set) => ({ ...set, ...hidden })) };
}

export function mapSets(entries: readonly Entry[], update: (set: SetRecord) => SetRecord): Entry[] {
  return entries.map((entry) => ({ ...entry, sets: entry.sets.map(update) }));
}

export function updateSet(entry: Entry, setId: string, update: (set: SetRecord) => SetRecord): Entry {
  return { ...entry, sets: updateById(entry.sets, setId, update) };
}

export function allSets(entries: readonly Entry[]): SetRecord[] {
  return entries.flatMap((entry) => entry.sets);
}
