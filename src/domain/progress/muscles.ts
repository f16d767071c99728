import type { ExerciseLookup, Muscle } from '../model';
import type { WorkoutLine } from '../summary/lines';

/** A muscle that assists gets half of a set. */
const ASSISTING_SHARE = 0.5;

export interface MuscleSets {
  muscle: Muscle;
  sets: number;
}

/** The working sets of strength exercises in these completed workouts, for each muscle, most first. */
export function setsPerMuscle(completed: readonly WorkoutLine[], exerciseOf: ExerciseLookup): MuscleSets[] {
  const byExercise = new Map<string, number>();
  for (const line of completed) {
    for (const { exerciseId, workingSets } of line.exercises) {
      byExercise.set(exerciseId, (byExercise.get(exerciseId) ?? 0) + workingSets);
    }
  }
  const byMuscle = new Map<Muscle, number>();
  for (const [exerciseId, sets] of byExercise) {
    const { measure, muscles = [] } = exerciseOf(exerciseId);
    if (measure !== 'strength' || sets === 0) continue;
    muscles.forEach((muscle, place) => {
      byMuscle.set(muscle, (byMuscle.get(muscle) ?? 0) + sets * (place === 0 ? 1 : ASSISTING_SHARE));
    });
  }
  return Array.from(byMuscle, ([muscle, sets]) => ({ muscle, sets })).sort((a, b) => b.sets - a.sets);
}
