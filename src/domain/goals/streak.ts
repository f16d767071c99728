import { range } from 'remeda';
import type { IsoDate } from '../model';
import type { Ledger } from './Ledger';
import { reaches } from './metrics';
import { periodAt, periodOn, type Period } from './periods';
import { hasEnded } from './standing';
import type { Stretch } from './stretches';

/** How many periods in a row have reached the target. One that is still running cannot break the streak. */
export function streakOf(ledger: Ledger, history: readonly Stretch[], today: IsoDate): number {
  const { goal } = ledger;
  if (!goal.repeat) return 0;
  const latest = periodOn(goal, today, ledger.weekStart).index;
  const lastClosed = hasEnded(goal, today) ? latest : latest - 1;
  let closedInARow = 0;
  let running = 0;
  for (const { index, value } of ledger.valuesBackward(history)) {
    if (index > lastClosed) {
      if (index === latest && reaches(goal, value)) running = 1;
    } else if (index === lastClosed - closedInARow && reaches(goal, value)) {
      closedInARow += 1;
    } else {
      break;
    }
  }
  return closedInARow + running;
}

export interface PeriodResult {
  period: Period;
  value: number | null;
  isReached: boolean;
}

/** The latest periods of a repeating goal, at most `count` of them, oldest first. */
export function recentPeriods(
  ledger: Ledger,
  history: readonly Stretch[],
  today: IsoDate,
  count: number,
): PeriodResult[] {
  const { goal, weekStart } = ledger;
  const latest = periodOn(goal, today, weekStart).index;
  const first = Math.max(periodOn(goal, goal.startDate, weekStart).index, latest - count + 1);
  const values = new Map<number, number>();
  for (const { index, value } of ledger.valuesBackward(history)) {
    if (index < first) break;
    values.set(index, value);
  }
  return range(first, latest + 1).map((index) => {
    const value = values.get(index) ?? null;
    return { period: periodAt(goal, index, weekStart), value, isReached: reaches(goal, value) };
  });
}
