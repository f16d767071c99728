import { pickBy } from 'remeda';
import type { Exercise, Measure, Muscle } from '../model';
import type { Filter } from './browse';
import { DEFAULT_TYPE_ID } from './builtIn';

/** How a sport is usually measured, going by its first exercise: a run by distance, yoga by time. */
export function usualMeasure(typeId: string, exercises: readonly Exercise[]): Measure | undefined {
  return exercises.find((exercise) => exercise.typeId === typeId)?.measure;
}

/** The start of an exercise that was searched for and not found. */
export function draftFor(name: string, filter: Filter, exercises: readonly Exercise[]): Partial<Exercise> {
  const typeId = filter.typeId ?? DEFAULT_TYPE_ID;
  return {
    name,
    typeId,
    categoryId: filter.categoryId,
    measure: usualMeasure(typeId, exercises) ?? 'strength',
  };
}

/** A change of measure drops what only made sense for the old one. */
export function withMeasure(exercise: Exercise, measure: Measure): Exercise {
  if (measure === exercise.measure) return exercise;
  return { ...exercise, measure, loading: undefined, distanceScale: undefined, paceStyle: undefined };
}

export function withMainMuscle(exercise: Exercise, muscle: Muscle | null): Exercise {
  const helpers = exercise.muscles?.slice(1).filter((other) => other !== muscle) ?? [];
  return { ...exercise, muscles: muscle ? [muscle, ...helpers] : undefined };
}

/** As it is stored: without the fields that are not in use. */
export function withoutBlanks(exercise: Exercise): Exercise {
  return pickBy(exercise, (value) => value !== undefined) as Exercise;
}
