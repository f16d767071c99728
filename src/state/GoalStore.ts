import { computed, makeObservable, reaction } from 'mobx';
import { firstBy, partition } from 'remeda';
import { addMonths } from '@/domain/calendar';
import { Ledger } from '@/domain/goals/Ledger';
import { moveBy, type GoalMove } from '@/domain/goals/moves';
import { inListOrder, standingOn, type Standing } from '@/domain/goals/standing';
import { recentPeriods, streakOf, type PeriodResult } from '@/domain/goals/streak';
import { removeById, upsert } from '@/domain/lists';
import type { Goal, WorkoutRef } from '@/domain/model';
import type { Core } from './Core';
import type { Commit } from './data/Database';
import { MonthSpan } from './MonthSpan';

/** How far ahead a goal with no deadline looks for planned workouts. */
const MONTHS_AHEAD = 12;

/** The user's goals and where they stand. Only the goals are stored; the rest follows from the workouts. */
export class GoalStore {
  constructor(private readonly core: Core) {
    const kept = computed({ keepAlive: true });
    makeObservable<this, 'months' | 'ledgerOf'>(this, {
      span: kept,
      months: kept,
      ledgerOf: kept,
      standings: computed,
    });
    // Read while the workout is under way, so that Finish does not wait. Whoever needs them reports a failure.
    const preload = (isLive: boolean): void => void (isLive && this.span.load().catch(() => undefined));
    core.lifetime.add(reaction(() => core.db.live.length > 0, preload));
  }

  get all(): readonly Goal[] {
    return this.core.db.get('goals');
  }

  get(id: string): Goal | undefined {
    return this.all.find((goal) => goal.id === id);
  }

  /** The months that the goals need. */
  get span(): MonthSpan {
    return this.spanOf(this.all);
  }

  load(): Promise<void> {
    return this.span.load();
  }

  /** In the order of the list. Undefined until loaded. */
  get standings(): readonly Standing[] | undefined {
    const { months } = this;
    const { today } = this.core.clock;
    return (
      months &&
      inListOrder(
        this.all.map((goal) => standingOn(this.ledgerOf(goal), months, today)),
        today,
      )
    );
  }

  streakOf(goal: Goal): number {
    return streakOf(this.ledgerOf(goal), this.months ?? [], this.core.clock.today);
  }

  recentPeriods(goal: Goal, count: number): PeriodResult[] {
    return recentPeriods(this.ledgerOf(goal), this.months ?? [], this.core.clock.today, count);
  }

  /** The goals that a completed workout moved, those it reached first. Empty until loaded. */
  movesBy(workout: WorkoutRef): GoalMove[] {
    const { months = [] } = this;
    const moves = this.all.flatMap((goal) => moveBy(this.ledgerOf(goal), months, workout) ?? []);
    return partition(moves, (move) => move.isReached).flat();
  }

  spanOf(goals: readonly Pick<Goal, 'startDate' | 'endDate'>[]): MonthSpan {
    const { db, clock } = this.core;
    const horizon = addMonths(clock.today, MONTHS_AHEAD);
    const from = firstBy(goals, (goal) => goal.startDate)?.startDate ?? clock.today;
    const ends = goals.map(({ endDate }) => endDate ?? horizon);
    return new MonthSpan(db, { from, to: firstBy(ends, [(date) => date, 'desc']) ?? from });
  }

  /** Where a goal that is not saved yet would stand. Undefined until its span is loaded. */
  preview(goal: Goal, { months }: MonthSpan): Standing | undefined {
    return months && standingOn(this.ledgerOf(goal), months, this.core.clock.today);
  }

  save(goal: Goal): Commit {
    return this.core.db.commit({ goals: upsert(this.all, goal) });
  }

  remove(id: string): Commit {
    return this.core.db.commit({ goals: removeById(this.all, id) });
  }

  private get months(): MonthSpan['months'] {
    return this.span.months;
  }

  /** Ledgers remember what they have read, so they last until something they read by has changed. */
  private get ledgerOf(): (goal: Goal) => Ledger {
    const { catalog, settings } = this.core;
    const { weekStart } = settings.current;
    // A plain map, since history is read through it tens of thousands of times.
    const types = new Map(catalog.exercises.map(({ id, typeId }) => [id, typeId]));
    const typeOf = (id: string): string => types.get(id) ?? catalog.exercise(id).typeId;
    const ledgers = new WeakMap<Goal, Ledger>();
    return (goal) => {
      let ledger = ledgers.get(goal);
      if (!ledger) ledgers.set(goal, (ledger = new Ledger(goal, weekStart, typeOf)));
      return ledger;
    };
  }
}
