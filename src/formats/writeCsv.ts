import Papa from 'papaparse';
import { unique } from 'remeda';
import type { Entry, ExerciseLookup, SetRecord, UnitSystem, Workout } from '@/domain/model';
import { fromStored, roundTo, unitsFor, type Unit, type Units } from '@/domain/units';
import { repsOf } from '@/domain/workout/sets';
import { CSV_COLUMNS, NEEDS_ESCAPE, type CsvColumn } from './csvColumns';
import { forEachInSteps, type Job } from './job';

/** Without it, Excel takes UTF-8 for the system's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

type Cells = Partial<Record<CsvColumn, string | number | null>>;

export interface CsvContext {
  exerciseOf: ExerciseLookup;
  typeNameOf: (typeId: string) => string;
  unitSystem: UnitSystem;
}

function inUnit(stored: number | null, unit: Unit): number | null {
  return stored === null ? null : roundTo(fromStored(stored, unit), 0.000001);
}

function setCells(set: SetRecord, index: number, units: Units): Cells {
  return {
    Set: index + 1,
    'Set kind': set.kind,
    Done: set.done ? 'yes' : 'no',
    Weight: inUnit(set.weightKg, units.weight),
    'Weight unit': set.weightKg === null ? null : units.weight,
    Reps: repsOf(set),
    Distance: inUnit(set.distanceM, units.distance),
    'Distance unit': set.distanceM === null ? null : units.distance,
    Seconds: set.durationSec,
    'Set effort': set.effort,
  };
}

/** "superset 1", or "emom 2 60s". */
function groupLabel({ group }: Entry, { entries }: Workout): string | null {
  if (!group) return null;
  const number = unique(entries.flatMap((entry) => entry.group?.id ?? [])).indexOf(group.id) + 1;
  return `${group.kind} ${number}${group.seconds === undefined ? '' : ` ${group.seconds}s`}`;
}

/** A line for each set, or one if there is none. A set's cells hold no text of the user's, so they need no escaping. */
function linesOf(shared: Cells, sets: readonly Cells[]): string[] {
  const [before, after] = [CSV_COLUMNS.before, CSV_COLUMNS.after].map((columns) =>
    Papa.unparse([columns.map((column) => shared[column])], { escapeFormulae: NEEDS_ESCAPE }),
  );
  return (sets.length > 0 ? sets : [{}]).map(
    (set: Cells) => `${before},${CSV_COLUMNS.set.map((column) => set[column]).join(',')},${after}`,
  );
}

function workoutLines(workout: Workout, { exerciseOf, typeNameOf, unitSystem }: CsvContext): string[] {
  const workoutCells: Cells = {
    Date: workout.date,
    Workout: workout.name,
    Type: typeNameOf(workout.typeId),
    Status: workout.status,
    'Started (UTC)': workout.startedAt?.slice(0, 19).replace('T', ' '),
    'Workout seconds': workout.durationSec,
    'Workout effort': workout.effort,
    'Average heart rate': workout.avgHeartRate,
    'Climb (m)': workout.climbM,
    'Workout notes': workout.notes,
    'Workout ID': workout.id,
  };
  if (workout.entries.length === 0) return linesOf(workoutCells, []);
  return workout.entries.flatMap((entry, position) => {
    const exercise = exerciseOf(entry.exerciseId);
    const units = unitsFor(exercise, unitSystem);
    const cells: Cells = {
      ...workoutCells,
      Exercise: exercise.name,
      'Exercise number': position + 1,
      Group: groupLabel(entry, workout),
      'Rest seconds': entry.restSec,
      'Exercise notes': entry.notes,
    };
    return linesOf(
      cells,
      entry.sets.map((set, index) => setCells(set, index, units)),
    );
  });
}

export async function writeCsv(workouts: readonly Workout[], context: CsvContext, job: Job): Promise<string> {
  const parts = [BYTE_ORDER_MARK + Object.values(CSV_COLUMNS).flat().join(',')];
  await forEachInSteps(workouts, job, (workout) => parts.push(workoutLines(workout, context).join('\r\n')));
  return `${parts.join('\r\n')}\r\n`;
}
