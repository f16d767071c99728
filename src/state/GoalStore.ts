import { autorun, computed, makeObservable } from 'mobx';
import { firstBy, partition } from 'remeda';
import { addMonths } from '@/domain/calendar';
import { Ledger } from '@/domain/goals/Ledger';
import { moveBy, type GoalMove } from '@/domain/goals/moves';
import { inListOrder, standingOn, type Standing } from '@/domain/goals/standing';
import { recentPeriods, streakOf, type PeriodResult } from '@/domain/goals/streak';
import { stretchesOf, type Stretch } from '@/domain/goals/stretches';
import { removeById, upsert } from '@/domain/lists';
import type { Exercise, Goal, WorkoutRef } from '@/domain/model';
import type { Core } from './Core';
import type { Commit } from './data/Database';
import { MonthSpan } from './MonthSpan';

/** How far ahead a goal with no deadline looks for planned workouts. */
const MONTHS_AHEAD = 12;
/** Long enough after Start, or a launch in mid-workout, for the screen to be up. */
const PREPARE_AFTER_MS = 2000;

/** The user's goals and where they stand. Only the goals are stored; the rest follows from the workouts. */
export class GoalStore {
  constructor(private readonly core: Core) {
    const kept = computed({ keepAlive: true });
    makeObservable<this, 'history' | 'ledgerOf'>(this, {
      span: kept,
      history: kept,
      ledgerOf: kept,
      standings: computed,
    });
    // Whoever needs the figures loads them again, and reports a failure then.
    const prepareIfLive = (): void => void (core.db.live.length > 0 && this.prepare().catch(() => undefined));
    core.lifetime.add(autorun(prepareIfLive, { delay: PREPARE_AFTER_MS }));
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

  /** Reads the goals' history while a workout is under way, so that Finish has only one month left to read. */
  async prepare(): Promise<void> {
    await this.load();
    for (const goal of this.all) {
      standingOn(this.ledgerOf(goal), this.history ?? [], this.core.clock.today);
      // One goal at a time, so that a tick never waits for all of them.
      await new Promise((resolve) => setTimeout(resolve));
    }
  }

  /** In the order of the list. Undefined until loaded. */
  get standings(): readonly Standing[] | undefined {
    const { history } = this;
    const { today } = this.core.clock;
    return (
      history &&
      inListOrder(
        this.all.map((goal) => standingOn(this.ledgerOf(goal), history, today)),
        today,
      )
    );
  }

  streakOf(goal: Goal): number {
    return streakOf(this.ledgerOf(goal), this.history ?? [], this.core.clock.today);
  }

  recentPeriods(goal: Goal, count: number): PeriodResult[] {
    return recentPeriods(this.ledgerOf(goal), this.history ?? [], this.core.clock.today, count);
  }

  /** The goals that a completed workout moved, those it reached first. Empty until loaded. */
  movesBy(workout: WorkoutRef): GoalMove[] {
    const { history = [] } = this;
    const moves = this.all.flatMap((goal) => moveBy(this.ledgerOf(goal), history, workout) ?? []);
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
    const { today } = this.core.clock;
    return months && standingOn(this.ledgerOf(goal), stretchesOf(months, today), today);
  }

  save(goal: Goal): Commit {
    return this.core.db.commit({ goals: upsert(this.all, goal) });
  }

  remove(id: string): Commit {
    return this.core.db.commit({ goals: removeById(this.all, id) });
  }

  private get history(): readonly Stretch[] | undefined {
    const { months } = this.span;
    return months && stretchesOf(months, this.core.clock.today);
  }

  /** Ledgers remember what they have read, so they last until something they read by has changed. */
  private get ledgerOf(): (goal: Goal) => Ledger {
    const { catalog, settings } = this.core;
    const { weekStart } = settings.current;
    // A plain map, since history is read through it tens of thousands of times.
    const exercises = new Map(catalog.exercises.map((exercise) => [exercise.id, exercise]));
    const exerciseOf = (id: string): Exercise => exercises.get(id) ?? catalog.exercise(id);
    const ledgers = new WeakMap<Goal, Ledger>();
    return (goal) => {
      let ledger = ledgers.get(goal);
      if (!ledger) ledgers.set(goal, (ledger = new Ledger(goal, weekStart, exerciseOf)));
      return ledger;
    };
  }
}
