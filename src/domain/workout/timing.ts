import { sortBy, sumBy, unique } from 'remeda';
import { secondsBetween } from '../calendar';
import {
  LIMITS,
  type Entry,
  type ExerciseLookup,
  type Instant,
  type SetRecord,
  type Workout,
} from '../model';
import { likelySeconds } from '../pace';
import { allSets, mapSets } from './entries';

/** A longer silence than this, beyond the time of the sets that end it, means that the workout was left running. */
const LONGEST_PAUSE_SEC = 30 * 60;
/** A run or a class has no taps along the way, and nor has a workout that is only ticked at its end. */
const LONGEST_EFFORT_SEC = 2 * 3600;
/** A hike or a ride that does not say how long it is. */
const LONGEST_OUTING_SEC = 8 * 3600;
const OUTING_TYPE_IDS = new Set(['cycling', 'walking', 'snow']);
const USUAL_PAUSE_SEC = 2 * 60;
/** Taps this close belong together, as when a warm-up and the long run after it are both ticked at home. */
const TOGETHER_SEC = 10 * 60;
/** A distance takes from half its time at an easy pace to twice that time. */
const PACE_SPREAD = 2;

/** A set, as the clock sees it. */
interface Work {
  /** When it was ticked, or else now. */
  at: Instant;
  likelySec: number;
  /** Null for an outing of no stated length. */
  mostSec: number | null;
  isUnbroken: boolean;
}

function workIn({ entries, typeId: sport }: Workout, now: Instant, exerciseOf: ExerciseLookup): Work[] {
  return entries.flatMap(({ exerciseId, sets }) => {
    const { typeId } = exerciseOf(exerciseId);
    const isOuting = typeId === sport && OUTING_TYPE_IDS.has(typeId) && sets.length === 1;
    return sets.map((set) => {
      const likelySec = likelySeconds(set, typeId);
      const at = set.done ? set.doneAt : null;
      const mostSec =
        set.durationSec ?? (isOuting && set.distanceM === null ? null : likelySec * PACE_SPREAD);
      return { at: at ?? now, likelySec, mostSec, isUnbroken: at !== null && set.reps === null };
    });
  });
}

/** The longest silence that these sets can fill. */
function longestSilence(work: readonly Work[], isWholeWorkout: boolean): number {
  return Math.max(
    sumBy(work, ({ mostSec }) => mostSec ?? 0) + LONGEST_PAUSE_SEC,
    work.some(({ mostSec }) => mostSec === null) ? LONGEST_OUTING_SEC : 0,
    isWholeWorkout || work[0]?.isUnbroken ? LONGEST_EFFORT_SEC : 0,
  );
}

/** The time from Start to `now`, less the long silences. A set that is not ticked may be under way. */
export function clockSeconds(workout: Workout, now: Instant, exerciseOf: ExerciseLookup): number {
  const work = sortBy(workIn(workout, now, exerciseOf), ({ at }) => at);
  const startedAt = workout.startedAt ?? now;
  let previous = startedAt;
  let clockSec = 0;
  for (const at of unique([...work.map((each) => each.at), now])) {
    const gap = Math.max(0, secondsBetween(previous, at));
    const isEnding = (each: Work): boolean => each.at >= at && secondsBetween(at, each.at) <= TOGETHER_SEC;
    const ending = gap > LONGEST_PAUSE_SEC ? work.filter(isEnding) : [];
    const isForgotten = gap > longestSilence(ending, previous === startedAt && at === now);
    clockSec += isForgotten ? (ending[0]?.likelySec ?? 0) + USUAL_PAUSE_SEC : gap;
    previous = at;
  }
  // Lifts that were all ticked at the end were done in the silence before it.
  const leastSec = allSets(workout.entries).filter((set) => set.done).length * USUAL_PAUSE_SEC;
  return Math.round(Math.max(clockSec, Math.min(leastSec, secondsBetween(startedAt, now))));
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

export function measuredSeconds(entries: readonly Entry[]): number {
  return sumBy(allSets(entries), (set) => (set.done ? (set.durationSec ?? 0) : 0));
}

/** A duration is never less than the done sets themselves took. */
export function withDurationAtLeast(workout: Workout, seconds: number): Workout {
  const setsSec = measuredSeconds(workout.entries);
  return { ...workout, durationSec: Math.min(Math.round(Math.max(seconds, setsSec)), LIMITS.durationSec) };
}

export function timed(workout: Workout, now: Instant, exerciseOf: ExerciseLookup): Workout {
  const entries = workout.entries.map((entry) => ({ ...entry, sets: entry.sets.filter((set) => set.done) }));
  // It already has a duration if logged sets were moved into it.
  const seconds = Math.max(clockSeconds({ ...workout, entries }, now, exerciseOf), workout.durationSec ?? 0);
  return withDurationAtLeast(withLoneEffortTimed(workout, now, exerciseOf), seconds);
}

/** Whether the workout is one set, and that set's time is the workout's. */
export function isOneEffort(workout: Workout, exerciseOf: ExerciseLookup): boolean {
  const lone = loneEffort(workout, exerciseOf);
  const apartSec = Math.abs((workout.durationSec ?? NaN) - (lone?.set.durationSec ?? NaN));
  return lone !== null && (Number.isNaN(apartSec) || apartSec <= TOGETHER_SEC);
}

/** Corrects a workout's duration. That of one effort is its set's too, so that its pace and its goals follow. */
export function withDuration(workout: Workout, durationSec: number | null, isOfOneEffort: boolean): Workout {
  const follows = isOfOneEffort && allSets(workout.entries).length === 1;
  return {
    ...(follows ? withSetsTimed(workout, durationSec) : workout),
    durationSec: durationSec ?? undefined,
  };
}

/** The other way round: where the edit changed the time of a finished workout's one effort, the duration follows. */
export function withDurationFollowing(before: Workout, edited: Workout, exerciseOf: ExerciseLookup): Workout {
  if (before.status !== 'completed' || before.durationSec === undefined) return edited;
  const [was, is] = [loneEffort(before, exerciseOf)?.set, loneEffort(edited, exerciseOf)?.set];
  const follows =
    is && is.id === was?.id && is.durationSec !== was.durationSec && isOneEffort(before, exerciseOf);
  return follows ? { ...edited, durationSec: is.durationSec ?? undefined } : edited;
}
