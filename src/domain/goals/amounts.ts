import type { ExerciseLookup, Goal, GoalMetric } from '../model';
import { fastestAt } from '../summary/bests';
import type { Totals, WorkoutLine } from '../summary/lines';
import { isWeightLifted } from '../workout/sets';
import { isByWeight, mergerOf } from './metrics';

/** The amount of a workout that is planned at a best time's distance, with no time. It beats nothing. */
export const UNTIMED = Infinity;

/** The figure of an exercise that each metric reads. A best time is among its bests. */
const FIELDS: Record<GoalMetric, keyof Totals | null> = {
  sessions_count: 'sets',
  total_distance: 'distanceM',
  total_duration: 'durationSec',
  max_weight: 'maxKg',
  total_volume: 'volumeKg',
  best_time: null,
};

/**
 * Makes the function that gives a workout's amount toward a goal, or null when it brings nothing.
 * A type goes by each exercise's own, so that a run inside a conditioning workout counts as running.
 */
export function amountReader(goal: Goal, exerciseOf: ExerciseLookup): (line: WorkoutLine) => number | null {
  const { exerciseId, typeId } = goal;
  const countsSessions = goal.metric === 'sessions_count';
  const byType = exerciseId === null && typeId !== null;
  const byWeight = isByWeight(goal);
  if (byWeight && exerciseId !== null && !isWeightLifted(exerciseOf(exerciseId))) return () => null;
  const needsExercise = byType || (byWeight && exerciseId === null);
  const merge = mergerOf(goal);
  const field = FIELDS[goal.metric];
  const fastest = fastestAt(goal.distanceM ?? 0);
  return (workout) => {
    if (countsSessions && exerciseId === null && (typeId === null || typeId === workout.typeId)) return 1;
    const { exercises } = workout;
    let amount: number | null = null;
    // Twenty goals pass over every exercise of ten years, and an interpreter is slow with iterators and calls.
    for (let index = 0, line; (line = exercises[index]); index += 1) {
      if (exerciseId !== null && line.exerciseId !== exerciseId) continue;
      const read = field ? line[field] : (line.attempts ?? line.bests)?.[fastest];
      const figure = read === null ? UNTIMED : read;
      if (!figure) continue;
      if (needsExercise) {
        const exercise = exerciseOf(line.exerciseId);
        if ((byType && exercise.typeId !== typeId) || (byWeight && !isWeightLifted(exercise))) continue;
      }
      if (countsSessions) return 1;
      amount = amount === null ? figure : merge(amount, figure);
    }
    return amount;
  };
}
