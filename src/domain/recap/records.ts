import type { ExerciseLookup, UnitSystem, Workout } from '../model';
import { describeRecord, recordsAmong } from '../progress/records';
import type { ExerciseSummaries } from '../summary/exerciseSummaries';
import { lineOf } from '../summary/lines';

export interface RecordSet {
  exercise: string;
  label: string;
  value: string;
}

/** The most telling record that each exercise of a completed workout set, against the bests from `before` it. */
export function recordsSetIn(
  workout: Workout,
  before: ExerciseSummaries,
  exerciseOf: ExerciseLookup,
  appSystem: UnitSystem,
): RecordSet[] {
  return lineOf(workout).exercises.flatMap(({ exerciseId, bests = {} }) => {
    const exercise = exerciseOf(exerciseId);
    const [record] = recordsAmong(exercise, bests, before[exerciseId]);
    return record
      ? { exercise: exercise.name, ...describeRecord(record.kind, record.value, exercise, appSystem) }
      : [];
  });
}
