import { sumBy, unique, uniqueBy } from 'remeda';
import type { Exercise, ExerciseLookup, SetRecord, UnitSystem, Workout } from '../model';
import { doneSets, plannedSets, totalsOf, type Totals } from '../summary/lines';
import { formatNumber, fromStored, roundTo, systemUnits, unitsFor, type DistanceUnit } from '../units';

type Unit = DistanceUnit | 'min' | 'h' | 'workouts';

/** A sport's week, in the unit that its athletes count in. */
export interface SportTotal {
  typeId: string;
  unit: Unit;
  planned: number;
  done: number;
  /** The work that the unit cannot count, such as a run with no time in a week of minutes. */
  besides?: { amount: number; unit: Unit };
}

interface Work {
  exercise: Exercise;
  planned: Totals;
  done: Totals;
  /** Each set as it was done, or else as it was planned. */
  sets: SetRecord[];
}

type Length = 'distanceM' | 'durationSec';

const LONGEST_IN_MINUTES_SEC = 180 * 60;

function has(field: Length, { planned, done }: Work): boolean {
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

/** The sets that have the one length and not the other, as planned work of their own. */
function havingOnly(field: Length, work: readonly Work[]): Work[] {
  return work.flatMap(({ exercise, sets: all }) => {
    const sets = all.filter((set) => set[field] && !(set.distanceM && set.durationSec));
    return sets.length > 0 ? { exercise, sets, planned: totalsOf(sets), done: totalsOf([]) } : [];
  });
}

function withBesides(total: SportTotal, { planned: amount, unit }: SportTotal): SportTotal {
  return amount > 0 ? { ...total, besides: { amount, unit } } : total;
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
  if (!hasLifts && isCountedInDistance(work)) {
    return withBesides(
      distanceTotal(typeId, byDistance, system),
      timeTotal(typeId, havingOnly('durationSec', work)),
    );
  }
  // A stretch at the end of a lifting day does not make a sport of its own.
  if (workouts.length === 0 && (hasLifts || byDistance.length === 0)) return null;
  if (!hasLifts && byTime.length > 0) {
    return withBesides(
      timeTotal(typeId, byTime),
      distanceTotal(typeId, havingOnly('distanceM', work), system),
    );
  }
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
    workout.entries.map((entry): Work => {
      const [planned, done] = [plannedSets(entry, workout), doneSets(entry, workout)];
      return {
        exercise: exerciseOf(entry.exerciseId),
        planned: totalsOf(planned),
        done: totalsOf(done),
        sets: uniqueBy([...done, ...planned], ({ id }) => id),
      };
    }),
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

/** "1/3", "8/34 km", "45/90 min +5 km"; and "8 km" where nothing was planned. */
export function formatSportTotal({ unit, planned, done, besides }: SportTotal): string {
  const figures = planned > 0 ? `${formatNumber(done)}/${formatNumber(planned)}` : formatNumber(done);
  const more = besides ? ` +${formatNumber(besides.amount)} ${besides.unit}` : '';
  return unit === 'workouts' ? figures : `${figures} ${unit}${more}`;
}

/** The same for a screen reader: "8 of 34 km done". */
export function describeSportTotal({ unit, planned, done, besides }: SportTotal): string {
  const more = besides ? `, and the week holds ${formatNumber(besides.amount)} ${besides.unit} besides` : '';
  return `${formatNumber(done)}${planned > 0 ? ` of ${formatNumber(planned)}` : ''} ${unit} done${more}`;
}

/** How full the sport's bar is, from 0 to 1. */
export function shareDone({ planned, done }: SportTotal): number {
  return done === 0 ? 0 : done / Math.max(planned, done);
}
