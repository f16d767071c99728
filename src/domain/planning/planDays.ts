import { firstBy, sumBy } from 'remeda';
import { isTooClose } from './hints';
import type { PlanDay, TrainingPlan } from './planFormat';

export interface ArrangedDay extends PlanDay {
  /** 0 is Sunday. */
  weekday: number;
}

/** Spread out, with a weekend day for the long session. */
const USUAL_WEEKDAYS: Record<number, number[]> = {
  3: [2, 4, 6],
  4: [1, 2, 4, 6],
  5: [1, 2, 4, 5, 0],
  6: [1, 2, 3, 4, 6, 0],
};

export function usualWeekdays(plan: TrainingPlan): number[] {
  return USUAL_WEEKDAYS[plan.usualDays] ?? [];
}

export function problemWithWeekdays(plan: TrainingPlan, weekdays: readonly number[]): string | null {
  const fits = weekdays.length >= plan.fewestDays && weekdays.length <= plan.days.length;
  return fits ? null : `Choose ${plan.fewestDays} to ${plan.days.length} days.`;
}

const isDemanding = ({ role }: PlanDay): boolean => role === 'hard' || role === 'long';

/** How much it counts against an arrangement that `later` comes so soon after `earlier`. */
function costOfPair(earlier: ArrangedDay, later: ArrangedDay): number {
  const gap = (later.weekday - earlier.weekday + 7) % 7;
  if (earlier === later || gap > 2) return 0;
  if (earlier.role === 'legs' && isDemanding(later) && isTooClose(0, gap)) return 1000;
  const isAlike =
    earlier.role === 'legs' ? later.role === 'legs' : isDemanding(earlier) && isDemanding(later);
  if (isAlike) return gap === 1 ? 20 : 2;
  return gap === 1 && earlier.role !== 'other' && later.role !== 'other' ? 3 : 0;
}

function costOf(week: readonly ArrangedDay[]): number {
  const isLongOnWorkday = week.some(({ role, weekday }) => role === 'long' && weekday !== 0 && weekday !== 6);
  return (
    sumBy(week, (earlier) => sumBy(week, (later) => costOfPair(earlier, later))) + (isLongOnWorkday ? 15 : 0)
  );
}

/** Days of one role are interchangeable, so they are tried in one order only. */
function arrangements(days: readonly PlanDay[], [weekday, ...rest]: readonly number[]): ArrangedDay[][] {
  if (weekday === undefined) return [[]];
  return days
    .filter((day) => days.find(({ role }) => role === day.role) === day)
    .flatMap((day) => {
      const others = days.filter((other) => other !== day);
      return arrangements(others, rest).map((week) => [{ ...day, weekday }, ...week]);
    });
}

/**
 * Puts the plan's most important days on the chosen weekdays. With a rest day in the week there is always a way
 * to keep heavy legs off the eve of a hard or long day: lift last before the rest.
 */
export function arrangeDays(plan: TrainingPlan, weekdays: readonly number[]): ArrangedDay[] {
  const fromMonday = [1, 2, 3, 4, 5, 6, 0].filter((weekday) => weekdays.includes(weekday));
  return firstBy(arrangements(plan.days.slice(0, fromMonday.length), fromMonday), costOf) ?? [];
}
