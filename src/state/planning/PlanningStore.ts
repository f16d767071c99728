import { addDays, monthOf, weekDates } from '@/domain/calendar';
import { removeById } from '@/domain/lists';
import type { IsoDate, LaidPlan, Workout, WorkoutRef } from '@/domain/model';
import { LIFTS_OVER_DAYS, longestIn, oneRepMaxesIn, type Athlete } from '@/domain/planning/athlete';
import { findHints, JUMP_WINDOW_DAYS } from '@/domain/planning/hints';
import { applyMoves, datesOfMoves, type Move } from '@/domain/planning/moves';
import type { Longest } from '@/domain/planning/planFormat';
import type { PlanningTools } from '@/domain/planning/repeat';
import { catchUp, shiftWorkouts, type Shift } from '@/domain/planning/reschedule';
import { movedTo, sessionOf } from '@/domain/planning/sessions';
import { tidyWeek } from '@/domain/planning/tidy';
import { habitsOf, type LoadContext } from '@/domain/progress/load';
import type { WorkoutLine } from '@/domain/summary/lines';
import type { PlannedMonth } from '@/domain/summary/plannedMonths';
import { putWorkouts, removeWorkouts, workoutsIn } from '@/domain/workout/days';
import { skip } from '@/domain/workout/status';
import type { Core } from '../Core';
import type { Commit } from '../data/Database';
import type { HintStore } from '../HintStore';
import { linesBetween, loadLines } from './lines';

const datesOf = (items: readonly { date: IsoDate }[]): IsoDate[] => items.map(({ date }) => date);

export interface Tidying {
  moves: Move[];
  cleared: number;
}

export interface KnownAthlete extends Omit<Athlete, 'longest'> {
  longest: Partial<Longest>;
}

/** The changes that reshape many days at once. Each has a preview that changes nothing, and is one commit. */
export class PlanningStore {
  constructor(private readonly stores: Core & { hints: HintStore }) {}

  get tools(): PlanningTools {
    const { catalog, settings, newId } = this.stores;
    return { exerciseOf: catalog.exercise, settings: settings.current, newId };
  }

  /** The same, with ids that cost nothing, for workouts that will only be looked at. */
  get previewTools(): PlanningTools {
    let last = 0;
    return { ...this.tools, newId: () => String((last += 1)) };
  }

  loadRecent(): Promise<void> {
    const { db, clock } = this.stores;
    return loadLines(db, addDays(clock.today, -LIFTS_OVER_DAYS), clock.today);
  }

  /** What the log says about the athlete, after `loadRecent`. */
  get athlete(): KnownAthlete {
    return {
      longest: longestIn(this.recentLines(JUMP_WINDOW_DAYS), this.stores.catalog.exercise),
      oneRepMaxKg: oneRepMaxesIn(this.recentLines(LIFTS_OVER_DAYS)),
    };
  }

  /** For estimating how long a workout will take, after `loadRecent`. */
  get loadContext(): LoadContext {
    const { catalog, settings } = this.stores;
    const habits = habitsOf(this.recentLines(LIFTS_OVER_DAYS));
    return { exerciseOf: catalog.exercise, defaultRestSec: settings.current.defaultRestSec, habits };
  }

  workoutsInWeek(firstDay: IsoDate): Workout[] {
    return workoutsIn(this.stores.workouts.days(weekDates(firstDay)));
  }

  async loadPlannedBetween(from: IsoDate, to: IsoDate): Promise<void> {
    await loadLines(this.stores.db, from, to);
    await this.stores.db.loadDays(datesOf(this.plannedBetween(from, to)));
  }

  /** What a new plan could replace, after `loadPlannedBetween`. Pinned workouts are kept. */
  replaceableBetween(from: IsoDate, to: IsoDate): Workout[] {
    return this.loaded(this.plannedBetween(from, to)).filter(({ pinned }) => !pinned);
  }

  lay(
    plan: Omit<LaidPlan, 'id'>,
    workouts: readonly Workout[],
    replacing: readonly WorkoutRef[] = [],
  ): Promise<Commit> {
    const { db, newId } = this.stores;
    const planId = newId();
    const added = workouts.map((workout) => ({ ...workout, planId }));
    return this.stores.workouts.changeDays(
      datesOf([...added, ...replacing]),
      (days) => putWorkouts(removeWorkouts(days, replacing), added),
      { plans: [...db.get('plans'), { ...plan, id: planId }] },
    );
  }

  async remainingOf({ id }: LaidPlan): Promise<WorkoutLine[]> {
    const planned = await this.plannedIn(({ planIds }) => planIds.includes(id));
    return planned.filter(({ planId }) => planId === id);
  }

  /** What was started, completed or skipped stays. */
  async remove(plan: LaidPlan): Promise<Commit> {
    const remaining = await this.remainingOf(plan);
    const plans = removeById(this.stores.db.get('plans'), plan.id);
    return this.stores.workouts.changeDays(datesOf(remaining), (days) => removeWorkouts(days, remaining), {
      plans,
    });
  }

  tidy(firstDay: IsoDate): Tidying {
    const { hints, clock } = this.stores;
    const sessions = hints.week(firstDay)?.sessions ?? [];
    const hintIds = new Set(hints.inWeek(firstDay).map(({ id }) => id));
    const moves = tidyWeek(sessions, { firstDay, today: clock.today, hintIds });
    const tidied = sessions.map((session) =>
      movedTo(session, moves.find(({ id }) => id === session.id)?.to ?? session.date),
    );
    const left = findHints(tidied, firstDay, addDays(firstDay, 6)).filter(({ id }) => hintIds.has(id));
    return { moves, cleared: hintIds.size - left.length };
  }

  async catchUp(missed: readonly WorkoutRef[]): Promise<Move[]> {
    const { db, hints, clock, catalog } = this.stores;
    await Promise.all([hints.load(clock.today), db.loadDays(datesOf(missed))]);
    const week = hints.week(clock.today);
    if (!week) return [];
    const sessions = this.loaded(missed).map((workout) => sessionOf(workout, week.usual, catalog.exercise));
    // A plan's race is kept clear whether or not it is pinned.
    const others = week.sessions.map((each) => (this.isRace(each) ? { ...each, isPinned: true } : each));
    return catchUp(sessions, others, clock.today);
  }

  move(moves: readonly Move[]): Promise<Commit> {
    return this.stores.workouts.changeDays(datesOfMoves(moves), (days) => applyMoves(days, moves));
  }

  skip(refs: readonly WorkoutRef[]): Promise<Commit> {
    return this.stores.workouts.changeDays(datesOf(refs), (days) =>
      putWorkouts(days, this.loaded(refs).map(skip)),
    );
  }

  async previewShift(from: IsoDate, byDays: number): Promise<Shift> {
    const { db } = this.stores;
    const lines = await this.plannedIn(({ month }) => month >= monthOf(from));
    const planned = lines.filter(({ date }) => date >= from);
    await db.loadDays(datesOf(planned));
    return shiftWorkouts(this.loaded(planned), byDays, db.get('plans'));
  }

  async shift(from: IsoDate, byDays: number): Promise<Commit> {
    const { moves, skipped } = await this.previewShift(from, byDays);
    const plans = this.stores.db
      .get('plans')
      .map((plan) =>
        plan.startDate >= from ? { ...plan, startDate: addDays(plan.startDate, byDays) } : plan,
      );
    return this.stores.workouts.changeDays(
      [...datesOfMoves(moves), ...datesOf(skipped)],
      (days) => applyMoves(putWorkouts(days, skipped.map(skip)), moves),
      { plans },
    );
  }

  /** Whether a plan's race is in the coming seven days, after `catchUp`. */
  get isRaceWeek(): boolean {
    return this.workoutsInWeek(this.stores.clock.today).some(
      (each) => each.status === 'planned' && this.isRace(each),
    );
  }

  /** The first missed workout since the athlete last trained: where a break began. Null if they have trained since. */
  breakBegan(missed: readonly WorkoutLine[]): IsoDate | null {
    const trained = this.recentLines(LIFTS_OVER_DAYS).findLast(({ status }) => status === 'completed');
    return missed.find(({ date }) => date > (trained?.date ?? ''))?.date ?? null;
  }

  private isRace({ id }: { id: string }): boolean {
    return this.stores.db.get('plans').some(({ raceId }) => raceId === id);
  }

  private recentLines(days: number): WorkoutLine[] {
    const { db, clock } = this.stores;
    return linesBetween(db, addDays(clock.today, -days), clock.today) ?? [];
  }

  private plannedBetween(from: IsoDate, to: IsoDate): WorkoutLine[] {
    return linesBetween(this.stores.db, from, to)?.filter(({ status }) => status === 'planned') ?? [];
  }

  /** Reads only the months that are wanted and hold planned workouts, however long the history. */
  private async plannedIn(isWanted: (month: PlannedMonth) => boolean): Promise<WorkoutLine[]> {
    const { db } = this.stores;
    const months = db.plannedMonths.filter(isWanted).map(({ month }) => month);
    await db.loadMonths(months);
    return months.flatMap((month) => db.month(month)?.filter(({ status }) => status === 'planned') ?? []);
  }

  private loaded(refs: readonly WorkoutRef[]): Workout[] {
    return refs.flatMap(({ id }) => this.stores.db.workout(id) ?? []);
  }
}
