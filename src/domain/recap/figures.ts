import { formatClock, formatHours } from '../duration';
import type { ExerciseLookup, SetRecord, UnitSystem, Workout } from '../model';
import { formatPace, paceOf, paceStyleOf } from '../pace';
import { roundsDone } from '../player/rounds';
import { doneSets, plannedSets, totalsOf } from '../summary/lines';
import { formatQuantity, roundTo, sharedDistanceUnit, systemUnits, unitsFor } from '../units';
import { isWeightLifted } from '../workout/sets';

export interface Figure {
  label: string;
  value: string;
  /** What was planned, where that differs from what was done. */
  planned?: string;
}

function figure(label: string, done: number, planned: number, format: (value: number) => string): Figure[] {
  if (done === 0 && planned === 0) return [];
  const differs = planned > 0 && format(planned) !== format(done);
  return [{ label, value: format(done), ...(differs && { planned: format(planned) }) }];
}

/** An average pace means something only where the workout is all one exercise. */
function paceFigure(
  workout: Workout,
  done: readonly SetRecord[],
  exerciseOf: ExerciseLookup,
  appSystem: UnitSystem,
): Figure[] {
  const [exerciseId, ...others] = new Set(workout.entries.map((entry) => entry.exerciseId));
  const pace = paceOf(totalsOf(done.filter((set) => paceOf(set) !== null)));
  if (!exerciseId || others.length > 0 || pace === null) return [];
  const exercise = exerciseOf(exerciseId);
  const style = paceStyleOf(exercise);
  const value = formatPace(pace, style, unitsFor(exercise, appSystem).system);
  return [{ label: style === 'speed' ? 'Speed' : 'Pace', value }];
}

/** An AMRAP is scored in rounds, and its sets have no planned number. */
function countFigures({ entries }: Workout, doneCount: number, plannedCount: number): Figure[] {
  const amrapIds = new Set(entries.flatMap(({ group }) => (group?.kind === 'amrap' ? group.id : [])));
  const rounds = [...amrapIds].map((id) => roundsDone(entries, id));
  const isAllAmrap = entries.every(({ group }) => group?.kind === 'amrap');
  return [
    ...(!isAllAmrap && Math.max(doneCount, plannedCount) > 1
      ? figure('Sets', doneCount, plannedCount, String)
      : []),
    ...(rounds.some(Boolean) ? [{ label: 'Rounds', value: rounds.join(' + ') }] : []),
  ];
}

/** A completed workout in a few figures, each beside its plan. Unticked sets count for nothing. */
export function figuresOf(workout: Workout, exerciseOf: ExerciseLookup, appSystem: UnitSystem): Figure[] {
  const sets = workout.entries.flatMap((entry) => doneSets(entry, workout));
  const done = totalsOf(sets);
  const planned = totalsOf(workout.entries.flatMap((entry) => plannedSets(entry, workout)));
  const lifted = workout.entries.filter(({ exerciseId }) => isWeightLifted(exerciseOf(exerciseId)));
  const volumeOf = (setsOf: typeof doneSets): number =>
    totalsOf(lifted.flatMap((entry) => setsOf(entry, workout))).volumeKg;
  const { weight } = systemUnits(appSystem);
  const byDistance = workout.entries.filter((entry) => entry.sets.some((set) => set.distanceM));
  const distance = sharedDistanceUnit(
    byDistance.map(({ exerciseId }) => exerciseOf(exerciseId)),
    appSystem,
  );
  const formatTime = done.volumeKg > 0 && (workout.durationSec ?? 0) >= 60 ? formatHours : formatClock;
  const formatVolume = (kg: number): string => formatQuantity(weight === 'kg' ? roundTo(kg, 1) : kg, weight);
  // The planks of a lifting day are not its length.
  const setsSec = sets.every((set) => set.durationSec) ? done.durationSec : 0;
  return [
    ...figure('Time', workout.durationSec ?? setsSec, 0, formatTime),
    ...figure('Volume', volumeOf(doneSets), volumeOf(plannedSets), formatVolume),
    ...figure('Distance', done.distanceM, planned.distanceM, (metres) => formatQuantity(metres, distance)),
    ...paceFigure(workout, sets, exerciseOf, appSystem),
    ...countFigures(workout, done.sets, planned.sets),
  ];
}
