import { insertAt, removeById, upsert } from '../lists';
import type { Days, IsoDate, Workout, WorkoutRef } from '../model';

export function workoutsOn(days: Days, date: IsoDate): readonly Workout[] {
  return days[date] ?? [];
}

/** Every workout, by date and then slot. */
export function workoutsIn(days: Days): Workout[] {
  return Object.keys(days)
    .sort()
    .flatMap((date) => workoutsOn(days, date));
}

export function findWorkout(days: Days, { id, date }: WorkoutRef): Workout | undefined {
  return workoutsOn(days, date).find((workout) => workout.id === id);
}

/** Replaces each workout in its slot, or adds it at the end of its day. */
export function putWorkouts(days: Days, workouts: readonly Workout[]): Days {
  const result = { ...days };
  for (const workout of workouts) result[workout.date] = upsert(workoutsOn(result, workout.date), workout);
  return result;
}

export function removeWorkouts(days: Days, refs: readonly WorkoutRef[]): Days {
  const result = { ...days };
  for (const { id, date } of refs) result[date] = removeById(workoutsOn(result, date), id);
  return result;
}

/** Moves a workout to a slot of a day, counted without the workout itself; by default the last. */
export function moveWorkout(days: Days, ref: WorkoutRef, date: IsoDate, slot = Infinity): Days {
  const workout = findWorkout(days, ref);
  if (!workout) return days;
  const without = removeWorkouts(days, [ref]);
  return { ...without, [date]: insertAt(workoutsOn(without, date), slot, { ...workout, date }) };
}
