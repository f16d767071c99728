import { monthOf } from '../calendar';
import type { Goal, WorkoutRef } from '../model';
import type { MonthLines } from '../summary/lines';
import type { Ledger } from './Ledger';
import { combine, reaches } from './metrics';
import { isWithin } from './periods';
import { standingOn } from './standing';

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
  months: readonly MonthLines[],
  { id, date }: WorkoutRef,
): GoalMove | null {
  const { goal } = ledger;
  if (!isWithin(goal, date)) return null;
  const { tallies, value: after, status } = standingOn(ledger, months, date);
  let before: number | null = null;
  let amount: number | undefined;
  for (const { value, done } of tallies) {
    if (value === null) continue;
    if (!done[0]?.line.date.startsWith(monthOf(date))) {
      before = combine(goal, before, value);
      continue;
    }
    for (const each of done) {
      if (each.line.id === id) amount = each.amount;
      else before = combine(goal, before, each.amount);
    }
  }
  if (amount === undefined || after === null || after === before || reaches(goal, before)) return null;
  return { goal, amount, before, after, isReached: status === 'achieved' };
}
