import { insertAt, removeById, type NewId } from '../lists';
import type { Days, Entry, ExerciseLookup, IsoDate, SetRecord, Workout, WorkoutRef } from '../model';
import { findWorkout, putWorkouts } from '../workout/days';
import { withPlanKept } from '../workout/sets';
import { newWorkout, withEntries } from '../workout/workouts';

export interface EntryRef {
  workout: WorkoutRef;
  entryId: string;
}

/** A place in a workout, counted without the moved entry and by default the last; or a new workout on a day. */
export type EntryDestination = { workout: WorkoutRef; index?: number } | { date: IsoDate };

function withoutGroup({ group: _group, ...entry }: Entry): Entry {
  return entry;
}

/** An EMOM or AMRAP can be one exercise alone; a superset or circuit cannot. */
function dissolveLoneGroups(entries: readonly Entry[]): Entry[] {
  return entries.map((entry) => {
    const { group } = entry;
    const needsPartner = group?.kind === 'superset' || group?.kind === 'circuit';
    const hasPartner = entries.some((other) => other !== entry && other.group?.id === group?.id);
    return needsPartner && !hasPartner ? withoutGroup(entry) : entry;
  });
}

/** An entry leaves its partners' group behind, but takes along one that was its own. */
function detached(entry: Entry, others: readonly Entry[], newId: NewId): Entry {
  const { group } = entry;
  const isOwnGroup = group && !others.some((other) => other.group?.id === group.id);
  return isOwnGroup ? { ...entry, group: { ...group, id: newId() } } : withoutGroup(entry);
}

/** An entry that lands inside a group goes after it, so that it neither joins nor splits it. */
function insertOutsideGroups(entries: readonly Entry[], index: number, entry: Entry): Entry[] {
  let place = Math.min(index, entries.length);
  const groupId = entries[place - 1]?.group?.id;
  while (groupId && entries[place]?.group?.id === groupId) place += 1;
  return dissolveLoneGroups(insertAt(entries, place, entry));
}

function reordered(others: readonly Entry[], index: number, entry: Entry, newId: NewId): Entry[] {
  const place = Math.min(index, others.length);
  const neighbours = [others[place - 1], others[place]];
  const staysInGroup = entry.group && neighbours.some((other) => other?.group?.id === entry.group?.id);
  return staysInGroup
    ? insertAt(others, place, entry)
    : insertOutsideGroups(others, place, detached(entry, others, newId));
}

function hasBegun({ status }: Workout): boolean {
  return status === 'in_progress' || status === 'completed';
}

/** A logged set moves untouched. Any other keeps its plan apart only while its workout has begun. */
function setFor(set: SetRecord, source: Workout, target: Workout): SetRecord {
  if (set.done || hasBegun(source) === hasBegun(target)) return set;
  if (hasBegun(target)) return withPlanKept(set);
  const { planned: _planned, ...unstarted } = set;
  return unstarted;
}

/** Finished work stays finished on its new day, so that it goes on counting. */
function workoutFor(entry: Entry, source: Workout, values: Pick<Workout, 'id' | 'date' | 'name'>): Workout {
  const wasDone = source.status === 'completed' && entry.sets.some((set) => set.done);
  return newWorkout({ ...values, ...(wasDone && { status: 'completed', finishedAt: source.finishedAt }) });
}

/** Moves an exercise with its sets and notes. A workout that is left empty stays, with its name and notes. */
export function moveExercise(
  days: Days,
  from: EntryRef,
  to: EntryDestination,
  exerciseOf: ExerciseLookup,
  newId: NewId,
): Days {
  const source = findWorkout(days, from.workout);
  const entry = source?.entries.find(({ id }) => id === from.entryId);
  if (!source || !entry) return days;
  const target =
    'workout' in to
      ? findWorkout(days, to.workout)
      : workoutFor(entry, source, { id: newId(), date: to.date, name: exerciseOf(entry.exerciseId).name });
  if (!target) return days;

  const others = removeById(source.entries, entry.id);
  const index = ('workout' in to ? to.index : undefined) ?? Infinity;
  if (target === source) {
    if (Math.min(index, others.length) === source.entries.indexOf(entry)) return days;
    return putWorkouts(days, [withEntries(source, reordered(others, index, entry, newId), exerciseOf)]);
  }

  const sets = entry.sets.map((set) => setFor(set, source, target));
  const moved = { ...detached(entry, others, newId), sets };
  return putWorkouts(days, [
    withEntries(source, dissolveLoneGroups(others), exerciseOf),
    withEntries(target, insertOutsideGroups(target.entries, index, moved), exerciseOf),
  ]);
}
