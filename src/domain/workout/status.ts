import { sortBy, sumBy } from 'remeda';
import { secondsBetween } from '../calendar';
import { LIMITS, type Entry, type Instant, type Workout } from '../model';
import { allSets, mapSets } from './entries';
import { withPlanKept } from './sets';

/** A longer silence than this, beyond a set's own time, means that the workout was left running. */
const LONGEST_PAUSE_SEC = 30 * 60;
/** A run or a class has no taps along the way, and nor has a workout that is only ticked at its end. */
const LONGEST_EFFORT_SEC = 2 * 3600;
const USUAL_PAUSE_SEC = 2 * 60;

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

/** The time from Start to `now` less the long silences, and never less than the done sets themselves took. */
export function activeSeconds(workout: Workout, now: Instant): number {
  const doneSets = allSets(workout.entries).filter((set) => set.done);
  const ticks = doneSets.flatMap(({ doneAt, durationSec, reps }) =>
    doneAt ? [{ at: doneAt, workSec: durationSec ?? 0, isUnbroken: reps === null }] : [],
  );
  const end = { at: now, workSec: 0, isUnbroken: ticks.length === 0 };
  let previous = workout.startedAt ?? now;
  let clockSec = 0;
  for (const { at, workSec, isUnbroken } of [...sortBy(ticks, (tick) => tick.at), end]) {
    const gap = Math.max(0, secondsBetween(previous, at));
    const longest = Math.max(workSec + LONGEST_PAUSE_SEC, isUnbroken ? LONGEST_EFFORT_SEC : 0);
    clockSec += gap > longest ? workSec + USUAL_PAUSE_SEC : gap;
    previous = at;
  }
  const setsSec = sumBy(doneSets, (set) => set.durationSec ?? 0);
  // Sets that were all ticked at the end were done in the silence before it.
  const likelySec = Math.min(
    doneSets.length * USUAL_PAUSE_SEC,
    secondsBetween(workout.startedAt ?? now, now),
  );
  return Math.min(Math.round(Math.max(clockSec, setsSec, likelySec)), LIMITS.durationSec);
}

export function finish(workout: Workout, now: Instant): Workout {
  if (workout.finishedAt) return { ...workout, status: 'completed' };
  return { ...workout, status: 'completed', finishedAt: now, durationSec: activeSeconds(workout, now) };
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
