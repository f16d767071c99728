import { pickBy, sumBy } from 'remeda';
import type { ExerciseLookup, Workout } from '../model';
import { totalsOf } from '../summary/lines';
import { allSets } from '../workout/entries';
import { clipNotes } from './clip';

const MINUTE_SEC = 60;
const SAME_START_SEC = 2 * MINUTE_SEC;
/** Apps measure the same route a little differently, and people round what they type. */
const DISTANCE_TOLERANCE = 0.03;
const VOLUME_TOLERANCE = 0.01;
const DURATION_TOLERANCE = 0.1;
/** Zones differ by whole quarter hours. */
const ZONE_STEP_SEC = 15 * MINUTE_SEC;

/** What tells one workout from another. */
export interface Outline {
  typeIds: ReadonlySet<string>;
  startSec?: number;
  durationSec: number;
  distanceM: number;
  volumeKg: number;
  /** How much of what was done is written down: exercises with their reps say more than laps, and laps than a total. */
  detail: number;
}

export function outlineOf(workout: Workout, exerciseOf: ExerciseLookup): Outline {
  const sets = allSets(workout.entries).filter((set) => set.done);
  const { distanceM, volumeKg, durationSec } = totalsOf(sets);
  const namedLifts = sumBy(workout.entries, ({ exerciseId, sets: own }) =>
    exerciseOf(exerciseId).isBuiltIn ? own.filter((set) => set.reps).length : 0,
  );
  return {
    typeIds: new Set([
      workout.typeId,
      ...workout.entries.map(({ exerciseId }) => exerciseOf(exerciseId).typeId),
    ]),
    startSec: workout.startedAt ? Date.parse(workout.startedAt) / 1000 : undefined,
    durationSec: workout.durationSec ?? durationSec,
    distanceM,
    volumeKg,
    detail: sets.length + 10 * namedLifts,
  };
}

function isNear(a: number, b: number, tolerance: number): boolean {
  return a > 0 && Math.abs(a - b) <= Math.max(a, b) * tolerance;
}

function hasSameFigures(a: Outline, b: Outline): boolean {
  if (a.volumeKg && b.volumeKg) return isNear(a.volumeKg, b.volumeKg, VOLUME_TOLERANCE);
  if (a.distanceM || b.distanceM) return isNear(a.distanceM, b.distanceM, DISTANCE_TOLERANCE);
  return isNear(a.durationSec, b.durationSec, DURATION_TOLERANCE);
}

/** Whether two records of about the same date are likely one workout. */
export function isSameWorkout(a: Outline, b: Outline, onSameDate: boolean): boolean {
  const sharesSport = [...a.typeIds].some((typeId) => b.typeIds.has(typeId));
  if (a.startSec === undefined || b.startSec === undefined) {
    const isWatchAndLog =
      a.typeIds.has('strength') && b.typeIds.has('strength') && !a.volumeKg !== !b.volumeKg;
    return (
      onSameDate && sharesSport && (hasSameFigures(a, b) || (isWatchAndLog && !a.distanceM && !b.distanceM))
    );
  }
  if (!sharesSport && !a.typeIds.has('other') && !b.typeIds.has('other')) return false;
  const apart = Math.abs(a.startSec - b.startSec);
  const overlap =
    Math.min(a.startSec + a.durationSec, b.startSec + b.durationSec) - Math.max(a.startSec, b.startSec);
  if (apart <= SAME_START_SEC || overlap > Math.min(a.durationSec, b.durationSec) / 2) return true;
  // Recorded abroad: one app wrote the local time and the other UTC, and they agree to the second otherwise.
  const offStep = Math.abs(apart - Math.round(apart / ZONE_STEP_SEC) * ZONE_STEP_SEC);
  return offStep <= 2 && apart < 14 * 3600 && isNear(a.distanceM, b.distanceM, 0.002);
}

/**
 * One workout from two records of it. `kept` gains what it lacks, and loses nothing but for its entries where
 * `takeEntries` says so. It is returned itself when there is nothing to gain.
 */
export function merge(kept: Workout, other: Workout, takeEntries: boolean): Workout {
  const { startedAt, finishedAt, durationSec, effort, avgHeartRate, climbM } = other;
  const offered = { startedAt, finishedAt, durationSec, effort, avgHeartRate, climbM };
  const gains: Partial<Workout> = pickBy(offered, (value, field) => Boolean(value) && !kept[field]);
  if (gains.startedAt && kept.finishedAt) gains.finishedAt = finishedAt;
  if (other.notes && !kept.notes) gains.notes = clipNotes(other.notes);
  if (takeEntries) Object.assign(gains, { entries: other.entries, typeId: other.typeId });
  return Object.keys(gains).length === 0 ? kept : { ...kept, ...gains, importId: other.importId };
}
