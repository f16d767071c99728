import type { IsoDate, LaidPlan, Workout } from '../model';
import { wasPinnedByPlan } from './races';

/** The days that a new plan or a repeat covers. */
export interface Cover {
  from: IsoDate;
  to: IsoDate;
  /** The plan's name, if it ends with a race. */
  racePlan?: string;
}

/**
 * Which of the planned workouts make way. Pinned ones stay, but a race plan takes the place of a race that
 * the app pinned, and of the rest of the same plan where it was laid before, however late that ends.
 */
export function replaceableAmong(
  planned: readonly Workout[],
  { from, to, racePlan }: Cover,
  plans: readonly LaidPlan[],
): Workout[] {
  const covered = planned.filter(({ date }) => date >= from && date <= to);
  const laidBefore = plans.filter(
    ({ id, name }) => name === racePlan && covered.some(({ planId }) => planId === id),
  );
  const rest = planned.filter(({ date, planId }) => date > to && laidBefore.some(({ id }) => id === planId));
  return [...covered, ...rest].filter((each) => !each.pinned || (racePlan && wasPinnedByPlan(each, plans)));
}

/** Follows the words for what will be deleted, so that nothing pinned goes unnamed. Empty if nothing is. */
export function includingPinned(deleted: readonly Workout[]): string {
  const names = deleted.filter(({ pinned }) => pinned).map(({ name }) => `“${name}”`);
  return names.length > 0 ? `, including the pinned ${names.join(' and ')}` : '';
}
