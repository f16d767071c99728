import { sortBy, sumBy } from 'remeda';
import type { Goal, IsoDate } from '../model';
import type { WorkoutLine } from '../summary/lines';
import type { Contribution, Ledger, Tally } from './Ledger';
import { combine, mergerOf, reaches } from './metrics';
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
export function contributionsTo({ tallies }: Standing): Contribution[] {
  return tallies.flatMap((tally) => tally.done);
}

export function countedIn({ tallies }: Standing): number {
  return sumBy(tallies, ({ done }) => done.length);
}

/** The goal's value after each workout. Of more than `most`, the first and an even sample up to the latest. */
export function stepsOf(standing: Standing, most = Infinity): Step[] {
  const contributions = contributionsTo(standing);
  const every = Math.max(1, Math.ceil(contributions.length / most));
  const merge = mergerOf(standing.goal);
  const steps: Step[] = [];
  let value: number | null = null;
  contributions.forEach(({ line, amount }, index) => {
    value = value === null ? amount : merge(value, amount);
    if (index === 0 || (contributions.length - 1 - index) % every === 0) steps.push({ line, amount, value });
  });
  return steps;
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
