import { sortBy } from 'remeda';
import type { Goal, IsoDate } from '../model';
import type { WorkoutLine } from '../summary/lines';
import type { Contribution, Ledger, Tally } from './Ledger';
import { combine, reaches } from './metrics';
import { periodOn, type Period } from './periods';
import type { Stretch } from './stretches';

export type GoalStatus = 'active' | 'achieved' | 'expired';

/** Where a goal stands in one period. It is derived, so any edit of history moves it, in either direction. */
export interface Standing {
  goal: Goal;
  period: Period;
  /** Null until a completed workout counts. */
  value: number | null;
  status: GoalStatus;
  /** The workout that crossed the target. Its finish is the moment of achievement. */
  achievedBy: WorkoutLine | null;
  tallies: readonly Tally[];
}

/** A contribution, and the goal's value once it is counted. */
export interface Step extends Contribution {
  value: number;
}

export function stepsFrom(goal: Goal, start: number | null, contributions: readonly Contribution[]): Step[] {
  let value = start;
  return contributions.map(({ line, amount }) => ({
    line,
    amount,
    value: (value = combine(goal, value, amount)),
  }));
}

/** The completed workouts that count, oldest first. */
export function stepsOf({ goal, tallies }: Standing): Step[] {
  return stepsFrom(
    goal,
    null,
    tallies.flatMap((tally) => tally.done),
  );
}

export function standingOn(ledger: Ledger, history: readonly Stretch[], date: IsoDate): Standing {
  const { goal } = ledger;
  const period = periodOn(goal, date, ledger.weekStart);
  const tallies = ledger.talliesIn(history, period);
  let value: number | null = null;
  let achievedBy: WorkoutLine | null = null;
  for (const tally of tallies) {
    if (tally.value === null) continue;
    const before = value;
    value = combine(goal, before, tally.value);
    if (!achievedBy && reaches(goal, value)) {
      achievedBy =
        stepsFrom(goal, before, tally.done).find((step) => reaches(goal, step.value))?.line ?? null;
    }
  }
  const status = achievedBy ? 'achieved' : hasEnded(goal, date) ? 'expired' : 'active';
  return { goal, period, value, status, achievedBy, tallies };
}

export function hasEnded({ endDate }: Goal, today: IsoDate): boolean {
  return endDate !== null && today > endDate;
}

/** Goals still being worked on come first, then achieved ones, then ended ones; otherwise as they were made. */
export function inListOrder<T extends Standing>(standings: readonly T[], today: IsoDate): T[] {
  return sortBy(standings, ({ goal, status }) => {
    if (goal.repeat) return hasEnded(goal, today) ? 2 : 0;
    return { active: 0, achieved: 1, expired: 2 }[status];
  });
}
