import type { Goal } from '../model';
import type { MonthLines, WorkoutLine } from '../summary/lines';
import { amountReader, type TypeOfExercise } from './amounts';
import { combine } from './metrics';
import { isWithin, periodIndexOf, type Period } from './periods';

/** What one workout brings to a goal, or would once it is done. */
export interface Contribution {
  line: WorkoutLine;
  amount: number;
}

/** What a stretch of history brings to one period of a goal. */
export interface Tally {
  value: number | null;
  /** Completed workouts, by date and then by when they were finished. */
  done: Contribution[];
  /** Workouts that are planned or under way. */
  open: Contribution[];
}

/** By period number. */
type Tallies = ReadonlyMap<number, Tally>;

function byFinish({ line: a }: Contribution, { line: b }: Contribution): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.finishedAt === b.finishedAt ? 0 : (a.finishedAt ?? '') < (b.finishedAt ?? '') ? -1 : 1;
}

/**
 * One goal's account of history. It reads a month once and remembers it for as long as the month's lines stay
 * the same array, so finishing a workout costs one month's reading however old the goal is.
 */
export class Ledger {
  private readonly amountOf: (line: WorkoutLine) => number | null;
  private readonly byMonth = new WeakMap<MonthLines, Tallies>();

  constructor(
    readonly goal: Goal,
    readonly weekStart: number,
    typeOf: TypeOfExercise,
  ) {
    this.amountOf = amountReader(goal, typeOf);
  }

  /** A period's tallies, one for each month that has any, in order of date. */
  talliesIn(months: readonly MonthLines[], period: Period): Tally[] {
    const tallies: Tally[] = [];
    const from = period.from.slice(0, 7);
    // From the newest back, since a repeating goal asks about this week and need not see the years before it.
    for (let index = months.length - 1; index >= 0; index -= 1) {
      const month = months[index] ?? [];
      if (month[0] && month[0].date < from) break;
      const tally = this.read(month).get(period.index);
      if (tally) tallies.push(tally);
    }
    return tallies.reverse();
  }

  /** The value of each period with a completed workout, newest first. Months are read only as far as it is asked. */
  *valuesBackward(months: readonly MonthLines[]): Generator<{ index: number; value: number }> {
    let current: { index: number; value: number } | undefined;
    for (const month of months.toReversed()) {
      if (month[0] && month[0].date < this.goal.startDate.slice(0, 7)) break;
      for (const [index, { value }] of Array.from(this.read(month)).reverse()) {
        if (value === null) continue;
        if (current && current.index !== index) yield current;
        current = {
          index,
          value: combine(this.goal, current?.index === index ? current.value : null, value),
        };
      }
    }
    if (current) yield current;
  }

  private read(month: MonthLines): Tallies {
    let tallies = this.byMonth.get(month);
    if (!tallies) this.byMonth.set(month, (tallies = this.tally(month)));
    return tallies;
  }

  private tally(month: MonthLines): Tallies {
    const tallies = new Map<number, Tally>();
    for (const line of month) {
      const amount = line.status !== 'skipped' && isWithin(this.goal, line.date) ? this.amountOf(line) : null;
      if (amount === null) continue;
      const index = periodIndexOf(this.goal, line.date, this.weekStart);
      let tally = tallies.get(index);
      if (!tally) tallies.set(index, (tally = { value: null, done: [], open: [] }));
      if (line.status === 'completed') {
        tally.done.push({ line, amount });
        tally.value = combine(this.goal, tally.value, amount);
      } else {
        tally.open.push({ line, amount });
      }
    }
    for (const { done } of tallies.values()) done.sort(byFinish);
    return tallies;
  }
}
