import { sumBy, unique } from 'remeda';
import type { Exercise, ExerciseLookup, UnitSystem, Workout } from '../model';
import { doneSets, plannedSets, totalsOf, type Totals } from '../summary/lines';
import { formatNumber, fromStored, roundTo, systemUnits, unitsFor, type DistanceUnit } from '../units';

/** A sport's week, in the unit that its athletes count in. */
export interface SportTotal {
  typeId: string;
  unit: DistanceUnit | 'min' | 'h' | 'workouts';
  planned: number;
  done: number;
}

interface Work {
  exercise: Exercise;
  planned: Totals;
  done: Totals;
}

const LONGEST_IN_MINUTES_SEC = 180 * 60;

function has(field: 'distanceM' | 'durationSec', { planned, done }: Work): boolean {
  return planned[field] > 0 || done[field] > 0;
}

/** The plan chooses the unit, so that it holds all week. Work that was done with no time has only its distance. */
function isCountedInDistance(work: readonly Work[]): boolean {
  const isPlanned = work.some(({ planned }) => planned.distanceM > 0 || planned.durationSec > 0);
  const amounts = work.map(({ planned, done }) =>
    isPlanned && (done.distanceM === 0 || done.durationSec > 0) ? planned : done,
  );
  const inDistance = amounts.filter(({ distanceM }) => distanceM > 0).length;
  const inTimeAlone = amounts.filter(
    ({ distanceM, durationSec }) => distanceM === 0 && durationSec > 0,
  ).length;
  return inDistance > 0 && inDistance >= inTimeAlone;
}

function distanceTotal(typeId: string, work: readonly Work[], system: UnitSystem): SportTotal {
  const [first, ...others] = unique(work.map(({ exercise }) => unitsFor(exercise, system).distance));
  const isOnTrack = work.some(({ exercise }) => exercise.distanceScale === 'track');
  const unit = first && others.length === 0 && !isOnTrack ? first : systemUnits(system).distance;
  const sum = (side: 'planned' | 'done'): number => {
    const metres = sumBy(work, (each) => each[side].distanceM);
    return roundTo(fromStored(metres, unit), unit === 'km' || unit === 'mi' ? 0.1 : 1);
  };
  return { typeId, unit, planned: sum('planned'), done: sum('done') };
}

function timeTotal(typeId: string, work: readonly Work[]): SportTotal {
  const planned = sumBy(work, (each) => each.planned.durationSec);
  const done = sumBy(work, (each) => each.done.durationSec);
  return Math.max(planned, done) > LONGEST_IN_MINUTES_SEC
    ? { typeId, unit: 'h', planned: roundTo(planned / 3600, 0.1), done: roundTo(done / 3600, 0.1) }
    : { typeId, unit: 'min', planned: Math.ceil(planned / 60), done: Math.ceil(done / 60) };
}

function sportTotal(
  typeId: string,
  workouts: readonly Workout[],
  work: readonly Work[],
  system: UnitSystem,
): SportTotal | null {
  const hasLifts = work.some(({ exercise }) => exercise.measure === 'strength' || exercise.loading);
  const byDistance = work.filter((each) => has('distanceM', each));
  const byTime = work.filter((each) => has('durationSec', each));
  if (!hasLifts && isCountedInDistance(work)) return distanceTotal(typeId, byDistance, system);
  // A stretch at the end of a lifting day does not make a sport of its own.
  if (workouts.length === 0) return null;
  if (!hasLifts && byTime.length > 0) return timeTotal(typeId, byTime);
  const done = workouts.filter(({ status }) => status === 'completed').length;
  return { typeId, unit: 'workouts', planned: workouts.length, done };
}

/**
 * Planned against done for each sport, in the order that they first come up. Distance and time go by the
 * exercise's sport, so a run inside a conditioning workout counts as running.
 */
export function sportTotals(
  workouts: readonly Workout[],
  exerciseOf: ExerciseLookup,
  system: UnitSystem,
): SportTotal[] {
  const work = workouts.flatMap((workout) =>
    workout.entries.map((entry) => ({
      exercise: exerciseOf(entry.exerciseId),
      planned: totalsOf(plannedSets(entry, workout)),
      done: totalsOf(doneSets(entry, workout)),
    })),
  );
  const typeIds = unique([...workouts, ...work.map(({ exercise }) => exercise)].map(({ typeId }) => typeId));
  return typeIds.flatMap(
    (typeId) =>
      sportTotal(
        typeId,
        workouts.filter((workout) => workout.typeId === typeId),
        work.filter(({ exercise }) => exercise.typeId === typeId),
        system,
      ) ?? [],
  );
}

/** "1/3", "8/34 km"; and "8 km" where nothing was planned. */
export function formatSportTotal({ unit, planned, done }: SportTotal): string {
  const figures = planned > 0 ? `${formatNumber(done)}/${formatNumber(planned)}` : formatNumber(done);
  return unit === 'workouts' ? figures : `${figures} ${unit}`;
}

/** The same for a screen reader: "8 of 34 km done". */
export function describeSportTotal({ unit, planned, done }: SportTotal): string {
  return `${formatNumber(done)}${planned > 0 ? ` of ${formatNumber(planned)}` : ''} ${unit} done`;
}

/** How full the sport's bar is, from 0 to 1. */
export function shareDone({ planned, done }: SportTotal): number {
  return done === 0 ? 0 : done / Math.max(planned, done);
}
