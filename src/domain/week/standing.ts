import type { ExerciseLookup, IsoDate, Workout } from '../model';
import { isMissed } from './missed';

/** A workout's status as Week words it. */
export type Standing = 'planned' | 'missed' | 'in progress' | 'done' | 'skipped';

const STANDINGS = {
  planned: 'planned',
  in_progress: 'in progress',
  completed: 'done',
  skipped: 'skipped',
} as const;

export function standingOf(workout: Workout, today: IsoDate): Standing {
  return isMissed(workout, today) ? 'missed' : STANDINGS[workout.status];
}

export type NextStep = 'start' | 'resume' | 'log';

/**
 * The one thing to offer on a workout's card. A missed workout is logged, and so is a run or swim that waits
 * behind another workout today, since the phone seldom comes along for those.
 */
export function nextStepFor(
  workout: Workout,
  day: readonly Workout[],
  today: IsoDate,
  exerciseOf: ExerciseLookup,
): NextStep | null {
  if (workout.status === 'in_progress') return 'resume';
  if (workout.status !== 'planned') return null;
  if (workout.date !== today) return workout.date < today ? 'log' : 'start';
  const isUpNext = day.find(({ status }) => status === 'planned' || status === 'in_progress') === workout;
  const measures = workout.entries.map(({ exerciseId }) => exerciseOf(exerciseId).measure);
  const isEndurance = measures.includes('endurance') && !measures.includes('strength');
  return isEndurance && !isUpNext ? 'log' : 'start';
}
