import type { ExerciseLookup, Goal, IsoDate } from '../model';
import type { WorkoutLine } from '../summary/lines';
import { amountReader } from './amounts';
import { combine, mergerOf } from './metrics';
import { isWithin, periodIndexOf, type Period } from './periods';
import type { Stretch } from './stretches';

/** What one workout brings to a goal, or would once it is done. */
export interface Contribution {
  line: WorkoutLine;
  amount: number;
}

/** What a stretch of history brings to one period of a goal. */
export interface Tally {
  /** The period's number. */
  index: number;
  value: number | null;
  /** Completed workouts, by date and then by when they were finished. */
  done: Contribution[];
  /** Workouts that are planned or under way. */
  open: Contribution[];
}

/** Workouts come in order of date and slot, so only one finished before another of its day has to move up. */
function addInFinishOrder(done: Contribution[], contribution: Contribution): void {
  const { date, finishedAt } = contribution.line;
  let place = done.length;
  for (let before; (before = done[place - 1]?.line); place -= 1) {
    if (before.date !== date || (before.finishedAt ?? '') <= (finishedAt ?? '')) break;
  }
  done.splice(place, 0, contribution);
}

function endsBefore(stretch: Stretch, date: IsoDate): boolean {
  return (stretch.at(-1)?.date ?? date) < date;
}

/**
 * One goal's account of history. It reads a stretch once and remembers it for as long as the stretch stays
 * the same array, so finishing a workout costs one month's reading however old the goal is.
 */
export class Ledger {
  private readonly amountOf: (line: WorkoutLine) => number | null;
  private readonly known = new WeakMap<Stretch, readonly Tally[]>();

  constructor(
    readonly goal: Goal,
    readonly weekStart: number,
    exerciseOf: ExerciseLookup,
  ) {
    this.amountOf = amountReader(goal, exerciseOf);
  }

  /** A period's tallies, one for each stretch that has any, in order of date. */
  talliesIn(history: readonly Stretch[], period: Period): Tally[] {
    const tallies: Tally[] = [];
    for (const stretch of history.toReversed()) {
      if (endsBefore(stretch, period.from)) break;
      const tally = this.read(stretch).find(({ index }) => index === period.index);
      if (tally) tallies.push(tally);
    }
    return tallies.reverse();
  }

  /** The value of each period with a completed workout, newest first. History is read only as far as it is asked. */
  *valuesBackward(history: readonly Stretch[]): Generator<{ index: number; value: number }> {
    let current: { index: number; value: number } | undefined;
    for (const stretch of history.toReversed()) {
      if (endsBefore(stretch, this.goal.startDate)) break;
      for (const { index, value } of this.read(stretch).toReversed()) {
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

  private read(stretch: Stretch): readonly Tally[] {
    let tallies = this.known.get(stretch);
    if (!tallies) this.known.set(stretch, (tallies = this.tally(stretch)));
    return tallies;
  }

  private tally(stretch: Stretch): Tally[] {
    const { goal, weekStart, amountOf } = this;
    const merge = mergerOf(goal);
    const tallies: Tally[] = [];
    let tally: Tally | undefined;
    let lastDone: IsoDate | undefined;
    const isAllWithin = [stretch[0], stretch.at(-1)].every((line) => line && isWithin(goal, line.date));
    stretch.forEach((line) => {
      const counts = line.status !== 'skipped' && (isAllWithin || isWithin(goal, line.date));
      const amount = counts ? amountOf(line) : null;
      if (amount === null) return;
      const index = goal.repeat ? periodIndexOf(goal, line.date, weekStart) : 0;
      if (tally?.index !== index) tallies.push((tally = { index, value: null, done: [], open: [] }));
      if (line.status === 'completed') {
        if (line.date === lastDone) addInFinishOrder(tally.done, { line, amount });
        else tally.done.push({ line, amount });
        lastDone = line.date;
        tally.value = tally.value === null ? amount : merge(tally.value, amount);
      } else {
        tally.open.push({ line, amount });
      }
    });
    return tallies;
  }
}
