import { removeById, type NewId } from '../lists';
import type { Days, IsoDate, SetRecord, Workout, WorkoutRef } from '../model';
import type { LoadContext } from '../progress/load';
import { findWorkout, putWorkouts } from '../workout/days';
import { detached, dissolveLoneGroups, insertOutsideGroups, reorderEntry } from '../workout/groups';
import { withPlanKept } from '../workout/sets';
import { asBegun, hasBegun } from '../workout/status';
import { newWorkout, withEntries } from '../workout/workouts';
import { handOver } from './handOver';

export interface EntryRef {
  workout: WorkoutRef;
  entryId: string;
}

/** A place in a workout, counted without the moved entry and by default the last; or a new workout on a day. */
export type EntryDestination = { workout: WorkoutRef; index?: number } | { date: IsoDate };

/** A logged set moves untouched. Any other keeps its plan apart only while its workout has begun. */
function setFor(set: SetRecord, source: Workout, target: Workout): SetRecord {
  if (set.done || hasBegun(source) === hasBegun(target)) return set;
  if (hasBegun(target)) return withPlanKept(set);
  const { planned: _planned, ...unstarted } = set;
  return unstarted;
}

/** Finished work stays finished in a workout that holds nothing else, so that it goes on counting. */
function readyForLoggedSets(target: Workout, { status, startedAt, finishedAt, effort }: Workout): Workout {
  const staysFinished = status === 'completed' && target.entries.length === 0 && !hasBegun(target);
  return staysFinished ? { ...target, status, startedAt, finishedAt, effort } : asBegun(target);
}

/** Moves an exercise with its sets and notes. A workout that is left empty stays, with its name and notes. */
export function moveExercise(
  days: Days,
  from: EntryRef,
  to: EntryDestination,
  context: LoadContext,
  newId: NewId,
): Days {
  const { exerciseOf } = context;
  const source = findWorkout(days, from.workout);
  const entry = source?.entries.find(({ id }) => id === from.entryId);
  if (!source || !entry) return days;
  const destination =
    'workout' in to
      ? findWorkout(days, to.workout)
      : newWorkout({ id: newId(), date: to.date, name: exerciseOf(entry.exerciseId).name });
  if (!destination) return days;

  const others = removeById(source.entries, entry.id);
  const index = ('workout' in to ? to.index : undefined) ?? Infinity;
  if (destination === source) {
    if (Math.min(index, others.length) === source.entries.indexOf(entry)) return days;
    return putWorkouts(days, [
      withEntries(source, reorderEntry(source.entries, entry.id, index, newId), exerciseOf),
    ]);
  }

  const isLogged = entry.sets.some((set) => set.done);
  const target = isLogged ? readyForLoggedSets(destination, source) : destination;
  const sets = entry.sets.map((set) => setFor(set, source, target));
  const moved = { ...detached(entry, others, newId), sets };
  const left = withEntries(source, dissolveLoneGroups(others), exerciseOf);
  const joined = withEntries(target, insertOutsideGroups(target.entries, index, moved), exerciseOf);
  if (!isLogged) return putWorkouts(days, [left, joined]);
  return putWorkouts(
    days,
    handOver({ before: source, after: left }, { before: target, after: joined }, context),
  );
}
