import { sumBy } from 'remeda';
import { formatDuration } from '../duration';
import type { Entry, Exercise, ExerciseLookup, SetRecord, UnitSystem, Workout } from '../model';
import { countOf, joinDetails } from '../text';
import { formatQuantity, labelValue, sharedDistanceUnit, unitsFor, type Units } from '../units';
import { allSets } from './entries';
import { isWorkingSet } from './sets';

/** The value that all the sets share, or null. */
function shared<T>(sets: readonly SetRecord[], valueOf: (set: SetRecord) => T | null): T | null {
  const [first = null, ...others] = sets.map(valueOf);
  return others.every((value) => value === first) ? first : null;
}

function span(values: readonly number[]): string | null {
  if (values.length === 0) return null;
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return low === high ? String(low) : `${low}–${high}`;
}

function describeReps(sets: readonly SetRecord[]): string | null {
  return span(
    sets.flatMap((set) => (set.repRange && !set.done ? Object.values(set.repRange) : (set.reps ?? []))),
  );
}

function describeLoad(sets: readonly SetRecord[], exercise: Exercise, { weight }: Units): string | null {
  const weights = span(sets.flatMap((set) => (set.weightKg ? labelValue(set.weightKg, weight) : [])));
  const shares = span(sets.flatMap((set) => (set.shareOfMax ? Math.round(set.shareOfMax * 100) : [])));
  const sign = exercise.loading === 'bodyweight' ? '+' : exercise.loading === 'assisted' ? '−' : '';
  return weights ? `${sign}${weights} ${weight}` : shares && `${shares}%`;
}

/** Repeats that were set in hundreds of metres stay in metres, whatever unit the exercise is in. */
function describeRepeat(distanceM: number, { distance }: Units): string {
  const isTrackLength = distanceM % 100 === 0 && distanceM < 2000 && distance !== 'yd';
  return formatQuantity(distanceM, isTrackLength ? 'm' : distance);
}

function describeLengths(sets: readonly SetRecord[], units: Units, restSec: number | null): string | null {
  const distanceM = shared(sets, (set) => set.distanceM);
  const durationSec = shared(sets, (set) => set.durationSec);
  const each = distanceM ? describeRepeat(distanceM, units) : durationSec && formatDuration(durationSec);
  if (each && sets.length > 1) {
    return `${sets.length} × ${each}${restSec ? `, ${formatDuration(restSec)} rest` : ''}`;
  }
  const totalM = sumBy(sets, (set) => set.distanceM ?? 0);
  const totalSec = sumBy(sets, (set) => set.durationSec ?? 0);
  return (
    joinDetails(
      totalM === 0 && sets.length > 1 && countOf(sets.length, 'set'),
      totalM > 0 && formatQuantity(totalM, units.distance),
      totalSec > 0 && formatDuration(totalSec),
    ) || null
  );
}

/** An entry in one line: "4 × 5 · 102.5 kg", "6 × 800 m, 90 s rest", "8 km · 45 min". */
export function describeEntry(entry: Entry, exercise: Exercise, appSystem: UnitSystem): string {
  const workingSets = entry.sets.filter(isWorkingSet);
  const sets = workingSets.length > 0 ? workingSets : entry.sets;
  const units = unitsFor(exercise, appSystem);
  const reps = describeReps(sets);
  const work = reps ? `${sets.length} × ${reps}` : describeLengths(sets, units, entry.restSec);
  return joinDetails(work ?? countOf(sets.length, 'set'), describeLoad(sets, exercise, units));
}

/** One set in a narrow space: "100 × 5", "800 m · 3:05", "45 s". */
export function describeSet(set: SetRecord, units: Units): string {
  if (set.reps !== null) {
    return set.weightKg
      ? `${labelValue(set.weightKg, units.weight)} × ${set.reps}`
      : countOf(set.reps, 'rep');
  }
  return joinDetails(
    set.weightKg !== null && formatQuantity(set.weightKg, units.weight),
    set.distanceM !== null && formatQuantity(set.distanceM, units.distance),
    set.durationSec !== null && formatDuration(set.durationSec),
  );
}

/** The size of a workout or template: "4 exercises · 14 sets", "3 exercises · 1500 m". */
export function describeWorkout(
  { entries, status }: Pick<Workout, 'entries'> & Partial<Pick<Workout, 'status'>>,
  exerciseOf: ExerciseLookup,
  appSystem: UnitSystem,
): string {
  const exercises = entries.map((entry) => exerciseOf(entry.exerciseId));
  const sets = allSets(entries).filter((set) => set.done || status !== 'completed');
  const distanceUnit = sharedDistanceUnit(
    exercises.filter(({ measure }) => measure === 'endurance'),
    appSystem,
  );
  const hasLifts = exercises.some(({ measure }) => measure === 'strength');
  // A 40-minute run with strides is not "0.6 km": a total stands for the workout only if it covers all of it.
  const measured = sets.filter((set) => set.distanceM ?? set.durationSec);
  const total = (field: 'distanceM' | 'durationSec'): number =>
    !hasLifts && measured.every((set) => set[field]) ? sumBy(measured, (set) => set[field] ?? 0) : 0;
  const [distanceM, durationSec] = [total('distanceM'), total('durationSec')];
  const size =
    distanceM > 0
      ? formatQuantity(distanceM, distanceUnit)
      : durationSec > 0
        ? formatDuration(durationSec)
        : sets.length > 0 && countOf(sets.length, 'set');
  return joinDetails(countOf(entries.length, 'exercise'), size);
}

/** "3 of 14 sets". */
export function describeProgress({ entries }: Pick<Workout, 'entries'>): string {
  const sets = allSets(entries);
  return `${sets.filter((set) => set.done).length} of ${countOf(sets.length, 'set')}`;
}
