import type { Goal, WorkoutRef } from '../model';
import type { Ledger } from './Ledger';
import { combine, reaches } from './metrics';
import { isWithin, periodOn } from './periods';
import type { Stretch } from './stretches';

/** What one completed workout did for a goal. */
export interface GoalMove {
  goal: Goal;
  /** The workout's own amount. */
  amount: number;
  /** The goal's value without the workout, and with it. */
  before: number | null;
  after: number;
  /** The goal is reached with this workout, and would not be without it. */
  isReached: boolean;
}

/** Null when the workout leaves the goal as it was, or the goal had been reached without it. */
export function moveBy(
  ledger: Ledger,
  history: readonly Stretch[],
  { id, date }: WorkoutRef,
): GoalMove | null {
  const { goal } = ledger;
  if (!isWithin(goal, date)) return null;
  let before: number | null = null;
  let amount: number | undefined;
  for (const { value, done } of ledger.talliesIn(history, periodOn(goal, date, ledger.weekStart))) {
    if (value === null) continue;
    if ((done.at(-1)?.line.date ?? date) < date) {
      before = combine(goal, before, value);
      continue;
    }
    for (const each of done) {
      if (each.line.id === id) amount = each.amount;
      else before = combine(goal, before, each.amount);
    }
  }
  if (amount === undefined || reaches(goal, before)) return null;
  const after = combine(goal, before, amount);
  return after === before ? null : { goal, amount, before, after, isReached: reaches(goal, after) };
}
