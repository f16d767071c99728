import type { Goal } from '../model';
import { fastestAt } from '../summary/bests';
import type { ExerciseLine, WorkoutLine } from '../summary/lines';
import { combine } from './metrics';

/** Gives the id of an exercise's type. */
export type TypeOfExercise = (exerciseId: string) => string;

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
      return (line) => line.bests?.[kind];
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
  const figureOf = figureReader(goal);
  return (workout) => {
    if (countsSessions && exerciseId === null && (typeId === null || typeId === workout.typeId)) return 1;
    let amount: number | null = null;
    for (const line of workout.exercises) {
      if (exerciseId !== null && line.exerciseId !== exerciseId) continue;
      const figure = figureOf(line);
      if (!figure || (exerciseId === null && typeId !== null && typeOf(line.exerciseId) !== typeId)) continue;
      if (countsSessions) return 1;
      amount = combine(goal, amount, figure);
    }
    return amount;
  };
}
