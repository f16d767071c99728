import type { ExerciseLookup, IsoDate, Workout } from '../model';
import { totalsOf } from '../summary/lines';
import { allSets } from '../workout/entries';
import type { Assembly } from './steps';

const MINUTE_SEC = 60;
const SAME_START_SEC = 2 * MINUTE_SEC;
/** Apps measure the same route a little differently, and people round what they type. */
const DISTANCE_TOLERANCE = 0.03;
/** What is typed from memory, or ticked as planned, is further off. */
const BY_HAND_TOLERANCE = 0.1;
const VOLUME_TOLERANCE = 0.01;
const DURATION_TOLERANCE = 0.1;
/** A record with less of another's distance is only a part of it, as when a battery died. */
const WHOLE_SHARE = 0.9;
/** Zones differ by whole quarter hours. */
const ZONE_STEP_SEC = 15 * MINUTE_SEC;

/** What tells one workout from another. */
export interface Outline {
  date: IsoDate;
  typeIds: ReadonlySet<string>;
  startSec?: number;
  durationSec: number;
  distanceM: number;
  volumeKg: number;
  sportsDone: ReadonlySet<string>;
  /** A watch's start and end are exact, where a log's are roughly when someone tapped. */
  isClocked: boolean;
  reps: 'none' | 'guessed' | 'logged';
}

export function sportsDoneIn({ entries }: Workout, exerciseOf: ExerciseLookup): Set<string> {
  const done = entries.filter(({ sets }) => sets.some((set) => set.done));
  return new Set(done.map(({ exerciseId }) => exerciseOf(exerciseId).typeId));
}

export type Outlined = Pick<Assembly, 'workout' | 'setsFrom'>;

export function outlineOf({ workout, setsFrom }: Outlined, exerciseOf: ExerciseLookup): Outline {
  const sets = allSets(workout.entries).filter((set) => set.done);
  const { distanceM, volumeKg, durationSec } = totalsOf(sets);
  const reps = setsFrom === 'watch' ? 'guessed' : 'logged';
  return {
    date: workout.date,
    typeIds: new Set([
      workout.typeId,
      ...workout.entries.map(({ exerciseId }) => exerciseOf(exerciseId).typeId),
    ]),
    startSec: workout.startedAt ? Date.parse(workout.startedAt) / 1000 : undefined,
    durationSec: workout.durationSec ?? durationSec,
    distanceM,
    volumeKg,
    sportsDone: sportsDoneIn(workout, exerciseOf),
    isClocked: setsFrom === 'watch' && workout.durationSec !== undefined,
    reps: sets.some((set) => set.reps) ? reps : 'none',
  };
}

export function shareSportDone(a: Outline, b: Outline): boolean {
  return [...a.sportsDone].some((sport) => b.sportsDone.has(sport));
}

function isNear(a: number, b: number, tolerance: number): boolean {
  return a > 0 && Math.abs(a - b) <= Math.max(a, b) * tolerance;
}

function hasSameFigures(a: Outline, b: Outline): boolean {
  if (a.volumeKg && b.volumeKg) return isNear(a.volumeKg, b.volumeKg, VOLUME_TOLERANCE);
  if (a.distanceM || b.distanceM) return isNear(a.distanceM, b.distanceM, DISTANCE_TOLERANCE);
  return isNear(a.durationSec, b.durationSec, DURATION_TOLERANCE);
}

/** The seconds that two records have in common, or minus those between them. 0 if one has no start. */
export function overlapOf(a: Outline, b: Outline): number {
  if (a.startSec === undefined || b.startSec === undefined) return 0;
  return Math.min(a.startSec + a.durationSec, b.startSec + b.durationSec) - Math.max(a.startSec, b.startSec);
}

/** Whether two records of about the same date are likely one workout. */
export function isSameWorkout(a: Outline, b: Outline): boolean {
  const sharesSport = [...a.typeIds].some((typeId) => b.typeIds.has(typeId));
  if (a.startSec === undefined || b.startSec === undefined) {
    // A watch's figures for a gym visit cannot be held against a log's.
    const isWatchAndLog =
      a.reps !== b.reps && [a, b].every((each) => each.typeIds.has('strength') && !each.distanceM);
    return a.date === b.date && sharesSport && (hasSameFigures(a, b) || isWatchAndLog);
  }
  if (!sharesSport && !a.typeIds.has('other') && !b.typeIds.has('other')) return false;
  const apart = Math.abs(a.startSec - b.startSec);
  const overlap = overlapOf(a, b);
  const isRestart = a.isClocked && b.isClocked && overlap <= 0;
  if ((apart <= SAME_START_SEC && !isRestart) || overlap > Math.min(a.durationSec, b.durationSec) / 2)
    return true;
  // Recorded abroad: one app wrote the local time and the other UTC, and they agree to the second otherwise.
  const offStep = Math.abs(apart - Math.round(apart / ZONE_STEP_SEC) * ZONE_STEP_SEC);
  return offStep <= 2 && apart < 14 * 3600 && isNear(a.distanceM, b.distanceM, 0.002);
}

export function isShortOf(distanceM: number, wholeM: number): boolean {
  return distanceM < wholeM * WHOLE_SHARE;
}

/** Whether one record has more of the workout than the other: more sports, or much more of the one. */
export function coversMore(whole: Outline, part: Outline): boolean {
  const moreSports = whole.sportsDone.size - part.sportsDone.size;
  return (
    moreSports > 0 || (moreSports === 0 && part.distanceM > 0 && isShortOf(part.distanceM, whole.distanceM))
  );
}

/** Whether one record is a stretch of the other in a single sport, as a triathlon's ride or a run's warm-up is. */
export function isLegOf(leg: Outline, whole: Outline): boolean {
  if (leg.startSec === undefined || whole.startSec === undefined) return false;
  const middleSec = leg.startSec + leg.durationSec / 2 - whole.startSec;
  return (
    leg.sportsDone.size === 1 &&
    coversMore(whole, leg) &&
    [...leg.sportsDone].every((sport) => whole.sportsDone.has(sport)) &&
    middleSec >= 0 &&
    middleSec <= whole.durationSec
  );
}

/**
 * How far a recording is from a workout that the user logged on its date, at whatever hour:
 * 0 if their figures agree, and undefined if they cannot be one.
 */
export function misfitWithLogged(recorded: Outline, logged: Outline): number | undefined {
  if (!shareSportDone(recorded, logged)) return undefined;
  const [figure, tolerance] =
    recorded.volumeKg && logged.volumeKg
      ? (['volumeKg', VOLUME_TOLERANCE] as const)
      : (['distanceM', BY_HAND_TOLERANCE] as const);
  const [a, b] = [recorded[figure], logged[figure]];
  return isNear(a, b, tolerance) ? Math.abs(Math.log(a / b)) : undefined;
}
