import type { Goal } from '../model';
import { fastestAt } from '../summary/bests';
import type { ExerciseLine, WorkoutLine } from '../summary/lines';
import { mergerOf } from './metrics';

/** Gives the id of an exercise's type. */
export type TypeOfExercise = (exerciseId: string) => string;

/** The amount of a workout that is planned at a best time's distance, with no time. It beats nothing. */
export const UNTIMED = Infinity;

function figureReader(goal: Goal): (line: ExerciseLine) => number | undefined {
  switch (goal.metric) {
    case 'sessions_count':
      return (line) => line.sets;
    case 'total_distance':
      return (line) => line.distanceM;
    case 'total_duration':
      return (line) => line.durationSec;
    case 'max_weight':
      return (line) => line.maxKg;
    case 'total_volume':
      return (line) => line.volumeKg;
    case 'best_time': {
      const kind = fastestAt(goal.distanceM ?? 0);
      return ({ bests, attempts }) => {
        const seconds = (attempts ?? bests)?.[kind];
        return seconds === null ? UNTIMED : seconds;
      };
    }
  }
}

/**
 * Makes the function that gives a workout's amount toward a goal, or null when it brings nothing.
 * A type goes by each exercise's own, so that a run inside a conditioning workout counts as running.
 */
export function amountReader(goal: Goal, typeOf: TypeOfExercise): (line: WorkoutLine) => number | null {
  const { exerciseId, typeId } = goal;
  const countsSessions = goal.metric === 'sessions_count';
  const byType = exerciseId === null && typeId !== null;
  const merge = mergerOf(goal);
  const figureOf = figureReader(goal);
  return (workout) => {
    if (countsSessions && exerciseId === null && (typeId === null || typeId === workout.typeId)) return 1;
    let amount: number | null = null;
    // Twenty goals pass over every exercise of ten years, and an interpreter is slow with iterators.
    for (let index = 0, line; (line = workout.exercises[index]); index += 1) {
      if (exerciseId !== null && line.exerciseId !== exerciseId) continue;
      const figure = figureOf(line);
      if (!figure || (byType && typeOf(line.exerciseId) !== typeId)) continue;
      if (countsSessions) return 1;
      amount = amount === null ? figure : merge(amount, figure);
    }
    return amount;
  };
}
