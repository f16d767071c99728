import type { NewId } from '../lists';
import type { Entry, Exercise, SetRecord, Workout } from '../model';
import { isWarmUp } from '../summary/bests';
import { isWorkingSet } from '../workout/sets';
import { isRace } from './races';
import { roundDistance, roundDuration, roundWeight, type GymSettings } from './rounding';

const BARS: readonly Exercise['equipment'][] = ['barbell', 'ezBar', 'trapBar'];

/** What a step adds to: the weight, the length of one unbroken effort, or the number of repeats. */
export type Growth = 'weight' | 'length' | 'repeats';

/** Null where there is nothing to add to, as for a lift with no weight yet. */
export function growthOf(entry: Entry, exercise: Exercise, { entries }: Workout): Growth | null {
  if (isWarmUp(exercise)) return null;
  const sets = entry.sets.filter(isWorkingSet);
  if (exercise.measure === 'strength' || exercise.loading === 'carried') {
    const takesWeight = sets.some((set) => set.weightKg || exercise.loading === 'bodyweight');
    return takesWeight ? 'weight' : null;
  }
  if (!sets.some((set) => set.distanceM || set.durationSec)) return null;
  // Equal runs with stations between them are repeats, though each is an entry of its own.
  const isLikeFirst = ({ distanceM, durationSec }: SetRecord): boolean =>
    distanceM ? distanceM === sets[0]?.distanceM : durationSec === sets[0]?.durationSec;
  const recurs = entries.some(
    (other) =>
      other.id !== entry.id &&
      other.exerciseId === entry.exerciseId &&
      other.sets.filter(isWorkingSet).some(isLikeFirst),
  );
  return sets.length > 1 || recurs || entry.group || exercise.distanceScale === 'track'
    ? 'repeats'
    : 'length';
}

/** A race has set lengths, and with others it would be another race. */
export function isRaced(exercise: Exercise, workout: Workout): boolean {
  return isRace(exercise) || isRace(workout);
}

/** Barbell lifts and continuous endurance work, but for a race. */
export function growsByDefault(growth: Growth, exercise: Exercise, workout: Workout): boolean {
  if (isRaced(exercise, workout)) return false;
  const { equipment, measure } = exercise;
  return growth === 'weight' ? BARS.includes(equipment) : growth === 'length' && measure === 'endurance';
}

/** Drops working sets from the end, or repeats the last one. Warm-ups and cool-downs stay. */
export function withWorkingSets(entry: Entry, count: number, newId: NewId): Entry {
  const working = entry.sets.filter(isWorkingSet);
  const dropped = working.slice(count);
  const extra = Math.max(0, count - working.length);
  const sets = entry.sets.flatMap((set) => {
    if (dropped.includes(set)) return [];
    return set === working.at(-1)
      ? [set, ...Array.from({ length: extra }, () => ({ ...set, id: newId() }))]
      : set;
  });
  return { ...entry, sets };
}

export function mapWorkingSets(entry: Entry, update: (set: SetRecord) => SetRecord): Entry {
  return { ...entry, sets: entry.sets.map((set) => (isWorkingSet(set) ? update(set) : set)) };
}

/** An assisted lift progresses with less help. A weight that is set no longer follows the one-rep maximum. */
export function withWeightAdded(
  set: SetRecord,
  addedKg: number,
  exercise: Exercise,
  settings: GymSettings,
): SetRecord {
  if (addedKg === 0 || (!set.weightKg && exercise.loading !== 'bodyweight')) return set;
  const { shareOfMax: _shareOfMax, ...rest } = set;
  const fromKg = set.weightKg ?? 0;
  const weightKg =
    exercise.loading === 'assisted'
      ? roundWeight(Math.max(0, fromKg - addedKg), exercise, settings)
      : Math.max(fromKg, roundWeight(fromKg + addedKg, exercise, settings));
  return { ...rest, weightKg };
}

/** With both a distance and a time, the time follows the rounded distance, so the pace holds. */
export function withLengthScaled(
  set: SetRecord,
  factor: number,
  exercise: Exercise,
  settings: GymSettings,
): SetRecord {
  if (factor === 1) return set;
  const distanceM = set.distanceM && roundDistance(set.distanceM * factor, exercise, settings);
  const timeFactor = distanceM && set.distanceM ? distanceM / set.distanceM : factor;
  return { ...set, distanceM, durationSec: set.durationSec && roundDuration(set.durationSec * timeFactor) };
}
