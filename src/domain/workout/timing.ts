import { sortBy, sumBy } from 'remeda';
import { secondsBetween } from '../calendar';
import {
  LIMITS,
  type Exercise,
  type ExerciseLookup,
  type Instant,
  type SetRecord,
  type Workout,
} from '../model';
import { likelySeconds } from '../pace';
import { allSets, mapSets } from './entries';

/** A longer silence than this, beyond the time of the sets that were left, means that the workout was left running. */
const LONGEST_PAUSE_SEC = 30 * 60;
/** A run or a class has no taps along the way, and nor has a workout that is only ticked at its end. */
const LONGEST_EFFORT_SEC = 2 * 3600;
/** A hike or a ride that does not say how long it is. */
const LONGEST_OUTING_SEC = 8 * 3600;
const OUTING_TYPE_IDS = new Set(['cycling', 'walking', 'snow']);
const USUAL_PAUSE_SEC = 2 * 60;
/** A distance takes from half its time at an easy pace to twice that time. */
const PACE_SPREAD = 2;

function mostSeconds(set: SetRecord, { typeId }: Exercise): number {
  const isOpenEnded = set.distanceM === null && OUTING_TYPE_IDS.has(typeId);
  return set.durationSec ?? (isOpenEnded ? LONGEST_OUTING_SEC : likelySeconds(set, typeId) * PACE_SPREAD);
}

/** The time from Start to `now`, less the long silences. */
export function clockSeconds(
  { entries, startedAt }: Workout,
  now: Instant,
  exerciseOf: ExerciseLookup,
): number {
  const sets = entries.flatMap((entry) => {
    const exercise = exerciseOf(entry.exerciseId);
    return entry.sets.map((set) => ({
      at: set.done ? set.doneAt : null,
      likelySec: likelySeconds(set, exercise.typeId),
      mostSec: mostSeconds(set, exercise),
      isUnbroken: set.reps === null,
    }));
  });
  const ticks = sets.flatMap(({ at, ...rest }) => (at ? { ...rest, at } : []));
  const end = { at: now, likelySec: 0, mostSec: 0, isUnbroken: ticks.length === 0 };
  // A warm-up and the long run after it are often ticked together, so a silence may hold any set that is left.
  let leftSec = sumBy(sets, ({ mostSec }) => mostSec);
  let previous = startedAt ?? now;
  let clockSec = 0;
  for (const { at, likelySec, mostSec, isUnbroken } of [...sortBy(ticks, (tick) => tick.at), end]) {
    const gap = Math.max(0, secondsBetween(previous, at));
    const longest = Math.max(leftSec + LONGEST_PAUSE_SEC, isUnbroken ? LONGEST_EFFORT_SEC : 0);
    clockSec += gap > longest ? likelySec + USUAL_PAUSE_SEC : gap;
    leftSec -= mostSec;
    previous = at;
  }
  // Lifts that were all ticked at the end were done in the silence before it.
  const leastSec = allSets(entries).filter((set) => set.done).length * USUAL_PAUSE_SEC;
  return Math.round(Math.max(clockSec, Math.min(leastSec, secondsBetween(startedAt ?? now, now))));
}

/** The one set of a workout that is a run, a ride or a class. */
function loneEffort(
  { entries }: Workout,
  exerciseOf: ExerciseLookup,
): { set: SetRecord; typeId: string } | null {
  const [set, ...others] = allSets(entries);
  const entry = entries.find(({ sets }) => sets.length > 0);
  if (!set || !entry || others.length > 0) return null;
  const { measure, typeId } = exerciseOf(entry.exerciseId);
  return measure === 'strength' ? null : { set, typeId };
}

function withSetsTimed(workout: Workout, durationSec: number | null): Workout {
  return { ...workout, entries: mapSets(workout.entries, (set) => ({ ...set, durationSec })) };
}

/** A run that is the whole workout took from Start to its tick, unless that is no time to run it in. */
function withLoneEffortTimed(workout: Workout, now: Instant, exerciseOf: ExerciseLookup): Workout {
  const lone = loneEffort(workout, exerciseOf);
  if (!lone?.set.done || !lone.set.distanceM || lone.set.durationSec !== null) return workout;
  const seconds = Math.round(secondsBetween(workout.startedAt ?? now, lone.set.doneAt ?? now));
  const easySec = likelySeconds(lone.set, lone.typeId);
  const isLikely =
    seconds >= easySec / PACE_SPREAD && seconds <= Math.min(easySec * PACE_SPREAD, LIMITS.durationSec);
  return isLikely ? withSetsTimed(workout, seconds) : workout;
}

/** A duration is never less than the done sets themselves took. */
export function withDurationAtLeast(workout: Workout, seconds: number): Workout {
  const setsSec = sumBy(allSets(workout.entries), (set) => (set.done ? (set.durationSec ?? 0) : 0));
  return { ...workout, durationSec: Math.min(Math.round(Math.max(seconds, setsSec)), LIMITS.durationSec) };
}

export function timed(workout: Workout, now: Instant, exerciseOf: ExerciseLookup): Workout {
  return withDurationAtLeast(
    withLoneEffortTimed(workout, now, exerciseOf),
    clockSeconds(workout, now, exerciseOf),
  );
}

/** Whether the workout is one set, and that set's time is the workout's. */
export function isOneEffort(workout: Workout, exerciseOf: ExerciseLookup): boolean {
  const lone = loneEffort(workout, exerciseOf);
  const apartSec = Math.abs((workout.durationSec ?? NaN) - (lone?.set.durationSec ?? NaN));
  return lone !== null && (Number.isNaN(apartSec) || apartSec <= USUAL_PAUSE_SEC);
}

/** Corrects a workout's duration. That of one effort is its set's too, so that its pace and its goals follow. */
export function withDuration(workout: Workout, durationSec: number | null, isOfOneEffort: boolean): Workout {
  const follows = isOfOneEffort && allSets(workout.entries).length === 1;
  return {
    ...(follows ? withSetsTimed(workout, durationSec) : workout),
    durationSec: durationSec ?? undefined,
  };
}
