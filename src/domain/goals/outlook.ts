import { daysBetween } from '../calendar';
import type { IsoDate } from '../model';
import { isAhead, type WorkoutLine } from '../summary/lines';
import { UNTIMED } from './amounts';
import type { Contribution } from './Ledger';
import { isSum, leadOver, reaches } from './metrics';
import { stepsFrom, type Standing, type Step } from './standing';

/** How a goal with a deadline compares with an even pace toward it. */
export interface Schedule {
  /** Positive when ahead and negative when behind. Today's own share counts as neither. */
  lead: number;
  remaining: number;
  /** Today included. */
  daysLeft: number;
  /** Null within the last week, when all that remains is due. */
  neededPerWeek: number | null;
}

export interface Projection {
  /** The workouts still to come, with the value after each. */
  steps: Step[];
  value: number;
  /** The day on which the plan reaches the target, if it does. */
  reachedOn: IsoDate | null;
}

/** Where the even pace sets out from: nothing for a sum, and the first result for a best. */
export function originOf({ goal, period, tallies }: Standing): { date: IsoDate; value: number } | null {
  if (isSum(goal)) return { date: period.from, value: 0 };
  const first = tallies.find((tally) => tally.value !== null)?.done[0];
  return first ? { date: first.line.date, value: first.amount } : null;
}

/** Null unless the goal is under way, with a deadline and something to measure from. */
export function scheduleOf(standing: Standing, today: IsoDate): Schedule | null {
  const { goal, period, status } = standing;
  const origin = originOf(standing);
  if (status !== 'active' || !period.to || !origin || today < origin.date) return null;
  const value = standing.value ?? 0;
  const totalDays = daysBetween(origin.date, period.to) + 1;
  const daysGone = daysBetween(origin.date, today);
  const leadAfter = (days: number): number =>
    leadOver(goal, value, origin.value + ((goal.target - origin.value) * days) / totalDays);
  const lead = Math.max(0, leadAfter(daysGone + 1)) + Math.min(0, leadAfter(daysGone));
  const remaining = leadOver(goal, goal.target, value);
  const daysLeft = totalDays - daysGone;
  return {
    lead: goal.metric === 'sessions_count' ? Math.trunc(lead) || 0 : lead,
    remaining,
    daysLeft,
    neededPerWeek: daysLeft > 7 ? (remaining * 7) / daysLeft : null,
  };
}

/** Missed workouts are left out. */
function stillToCome({ tallies }: Standing, today: IsoDate): Contribution[] {
  return tallies.flatMap((tally) => tally.open).filter(({ line }) => isAhead(line, today));
}

/** The next workout at a best time's distance that has no planned time or pace to forecast from. */
export function nextUntimedOf(standing: Standing, today: IsoDate): WorkoutLine | undefined {
  return stillToCome(standing, today).find(({ amount }) => amount === UNTIMED)?.line;
}

/** Where the workouts already planned will take the goal. Null with none to come. */
export function projectionOf(standing: Standing, today: IsoDate): Projection | null {
  const { goal, value } = standing;
  const ahead = stillToCome(standing, today).filter(({ amount }) => amount !== UNTIMED);
  const steps = stepsFrom(goal, value, ahead);
  const last = steps.at(-1);
  if (!last) return null;
  const reachedOn = steps.find((step) => reaches(goal, step.value))?.line.date ?? null;
  return { steps, value: last.value, reachedOn };
}
