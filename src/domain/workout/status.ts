import type { Entry, ExerciseLookup, Instant, Workout } from '../model';
import { allSets, mapSets } from './entries';
import { withPlanKept } from './sets';
import { timed, withDurationAtLeast } from './timing';

export function hasBegun({ status }: Pick<Workout, 'status'>): boolean {
  return status === 'in_progress' || status === 'completed';
}

function withPlansKept(workout: Workout): Workout {
  return hasBegun(workout) ? workout : { ...workout, entries: mapSets(workout.entries, withPlanKept) };
}

/** A workout that holds logged sets has begun. Left as planned, it would be deleted with them by a replace. */
export function asBegun(workout: Workout): Workout {
  return hasBegun(workout) ? workout : { ...withPlansKept(workout), status: 'in_progress' };
}

/** Starts a workout, or reopens a completed one, which keeps its first times. */
export function start(workout: Workout, now: Instant): Workout {
  const startedAt = workout.status === 'completed' ? workout.startedAt : (workout.startedAt ?? now);
  return { ...withPlansKept(workout), status: 'in_progress', startedAt };
}

/** Ticks the sets that are left. They get no time, as nobody knows when they were done. */
export function tickRemaining(workout: Workout): Workout {
  return { ...workout, entries: mapSets(workout.entries, (set) => ({ ...set, done: true })) };
}

/** What is added to a completed workout was done and forgotten, so it is ticked. Sets that replace others are not. */
export function withAdditionsTicked({ status, entries: before }: Workout, entries: Entry[]): Entry[] {
  if (status !== 'completed') return entries;
  const knownIds = new Set(allSets(before).map(({ id }) => id));
  const keptCount = allSets(entries).filter(({ id }) => knownIds.has(id)).length;
  if (keptCount < knownIds.size || keptCount === allSets(entries).length) return entries;
  return mapSets(entries, (set) => (knownIds.has(set.id) ? set : { ...set, done: true }));
}

/** A workout that was reopened keeps its first times. */
export function finish(workout: Workout, now: Instant, exerciseOf: ExerciseLookup): Workout {
  const { finishedAt, durationSec } = workout;
  if (!finishedAt) return { ...timed(workout, now, exerciseOf), status: 'completed', finishedAt: now };
  return {
    ...(durationSec === undefined ? workout : withDurationAtLeast(workout, durationSec)),
    status: 'completed',
  };
}

/** Completes a workout just as it was planned, with no timer. */
export function logAsDone(workout: Workout, now: Instant): Workout {
  return {
    ...tickRemaining(withPlansKept(workout)),
    status: 'completed',
    finishedAt: workout.finishedAt ?? now,
  };
}

export function skip(workout: Workout): Workout {
  return { ...workout, status: 'skipped' };
}

/** Returns a skipped or started workout to the plan. What is on screen becomes the plan, and no set stays ticked. */
export function returnToPlanned(workout: Workout): Workout {
  const { durationSec: _durationSec, ...rest } = workout;
  const entries = mapSets(workout.entries, ({ planned: _planned, ...set }) => ({
    ...set,
    done: false,
    doneAt: null,
  }));
  return { ...rest, status: 'planned', startedAt: null, finishedAt: null, entries };
}
