import { sortBy, sumBy } from 'remeda';
import { secondsBetween } from '../calendar';
import { LIMITS, type ExerciseLookup, type Instant, type SetRecord, type Workout } from '../model';
import { likelySeconds } from '../pace';
import { allSets, mapSets } from './entries';

/** A longer silence than this, beyond a set's own time, means that the workout was left running. */
const LONGEST_PAUSE_SEC = 30 * 60;
/** A run or a class has no taps along the way, and nor has a workout that is only ticked at its end. */
const LONGEST_EFFORT_SEC = 2 * 3600;
const USUAL_PAUSE_SEC = 2 * 60;
/** A distance takes from half its time at an easy pace to twice that time. */
const PACE_SPREAD = 2;

function mostSeconds(set: SetRecord, typeId: string): number {
  return set.durationSec ?? likelySeconds(set, typeId) * PACE_SPREAD;
}

/** The time from Start to `now`, less the long silences. */
export function clockSeconds({ entries, startedAt, typeId }: Workout, now: Instant): number {
  const sets = allSets(entries);
  const ticks = sets.flatMap((set) =>
    set.done && set.doneAt
      ? {
          at: set.doneAt,
          likelySec: likelySeconds(set, typeId),
          mostSec: mostSeconds(set, typeId),
          isUnbroken: set.reps === null,
        }
      : [],
  );
  const underWaySec = sumBy(sets, (set) => (set.doneAt ? 0 : mostSeconds(set, typeId)));
  const end = { at: now, likelySec: 0, mostSec: underWaySec, isUnbroken: ticks.length === 0 };
  let previous = startedAt ?? now;
  let clockSec = 0;
  for (const { at, likelySec, mostSec, isUnbroken } of [...sortBy(ticks, (tick) => tick.at), end]) {
    const gap = Math.max(0, secondsBetween(previous, at));
    const longest = Math.max(mostSec + LONGEST_PAUSE_SEC, isUnbroken ? LONGEST_EFFORT_SEC : 0);
    clockSec += gap > longest ? likelySec + USUAL_PAUSE_SEC : gap;
    previous = at;
  }
  // Sets that were all ticked at the end were done in the silence before it.
  const leastSec = sets.filter((set) => set.done).length * USUAL_PAUSE_SEC;
  return Math.round(Math.max(clockSec, Math.min(leastSec, secondsBetween(startedAt ?? now, now))));
}

function loneSet({ entries }: Workout): SetRecord | undefined {
  const sets = allSets(entries);
  return sets.length === 1 ? sets[0] : undefined;
}

/** A run that is the whole workout took from Start to its tick, unless that is no time to run it in. */
function withLoneEffortTimed(workout: Workout, now: Instant): Workout {
  const set = loneSet(workout);
  if (!set?.done || !set.distanceM || set.durationSec !== null) return workout;
  const durationSec = Math.round(secondsBetween(workout.startedAt ?? now, set.doneAt ?? now));
  const easySec = likelySeconds(set, workout.typeId);
  const isLikely =
    durationSec >= easySec / PACE_SPREAD &&
    durationSec <= Math.min(easySec * PACE_SPREAD, LIMITS.durationSec);
  return isLikely
    ? { ...workout, entries: mapSets(workout.entries, () => ({ ...set, durationSec })) }
    : workout;
}

/** The workout with its duration, which is never less than the done sets themselves took. */
export function timed(workout: Workout, now: Instant): Workout {
  const setsSec = sumBy(allSets(workout.entries), (set) => (set.done ? (set.durationSec ?? 0) : 0));
  const durationSec = Math.min(Math.round(Math.max(clockSeconds(workout, now), setsSec)), LIMITS.durationSec);
  return { ...withLoneEffortTimed(workout, now), durationSec };
}

/** The one set of a run, a ride or a class, whose time is the workout's. */
export function loneEffort(workout: Workout, exerciseOf: ExerciseLookup): SetRecord | undefined {
  const isLifted = workout.entries.some(({ exerciseId }) => exerciseOf(exerciseId).measure === 'strength');
  return isLifted ? undefined : loneSet(workout);
}

/** Corrects a workout's duration, and with it a lone effort's time, so that its pace and its goals follow. */
export function withDuration(
  workout: Workout,
  durationSec: number | null,
  exerciseOf: ExerciseLookup,
): Workout {
  const set = loneEffort(workout, exerciseOf);
  const entries = set ? mapSets(workout.entries, () => ({ ...set, durationSec })) : workout.entries;
  return { ...workout, entries, durationSec: durationSec ?? undefined };
}
