import { pickBy } from 'remeda';
import type { Exercise, Measure, Muscle } from '../model';

/** A change of measure drops what only made sense for the old one. */
export function withMeasure(exercise: Exercise, measure: Measure): Exercise {
  if (measure === exercise.measure) return exercise;
  return { ...exercise, measure, loading: undefined, distanceScale: undefined, paceStyle: undefined };
}

/**
 * Gives a new exercise a type. While it is measured as its old sport usually is, it takes on the way of the
 * new one, going by that sport's first exercise: a swim by metres and time, yoga by time alone.
 */
export function withTypeFollowed(draft: Exercise, typeId: string, exercises: readonly Exercise[]): Exercise {
  const [before, after] = [draft.typeId, typeId].map((id) => exercises.find((each) => each.typeId === id));
  const follows = after && (!before || before.measure === draft.measure);
  return follows
    ? { ...withMeasure(draft, after.measure), typeId, distanceScale: after.distanceScale }
    : { ...draft, typeId };
}

export function withMainMuscle(exercise: Exercise, muscle: Muscle | null): Exercise {
  const helpers = exercise.muscles?.slice(1).filter((other) => other !== muscle) ?? [];
  return { ...exercise, muscles: muscle ? [muscle, ...helpers] : undefined };
}

/** As it is stored: without the fields that are not in use. */
export function withoutBlanks(exercise: Exercise): Exercise {
  return pickBy(exercise, (value) => value !== undefined) as Exercise;
}
