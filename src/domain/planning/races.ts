import type { LaidPlan, Workout } from '../model';

export const RACE_CATEGORY_ID = 'race';

/** Of a workout or of an exercise. Tests and time trials are races too. */
export function isRace({ categoryId }: Pick<Workout, 'categoryId'>): boolean {
  return categoryId === RACE_CATEGORY_ID;
}

/** Only a plan that was laid up to a race date records its race, and that is the one race that the app pins. */
export function wasPinnedByPlan({ id }: Workout, plans: readonly LaidPlan[]): boolean {
  return plans.some(({ raceId }) => raceId === id);
}

/** The race that a plan ends with. A repeated week, which is built on no longest run, leads up to none. */
export function isRaceOfPlan(workout: Workout, plans: readonly LaidPlan[]): boolean {
  const plan = plans.find(({ id }) => id === workout.planId);
  return plan?.raceId ? plan.raceId === workout.id : plan?.longestRunM !== undefined && isRace(workout);
}
