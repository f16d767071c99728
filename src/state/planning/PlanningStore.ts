import { addDays, monthOf, weekDates } from '@/domain/calendar';
import { removeById } from '@/domain/lists';
import type { IsoDate, LaidPlan, Workout, WorkoutRef } from '@/domain/model';
import { LIFTS_OVER_DAYS, longestIn, oneRepMaxesIn, type Athlete } from '@/domain/planning/athlete';
import { findHints, JUMP_WINDOW_DAYS } from '@/domain/planning/hints';
import { adviseOnMissed, type MissedAdvice } from '@/domain/planning/missedAdvice';
import { applyMoves, datesOfMoves, type Move } from '@/domain/planning/moves';
import type { Longest } from '@/domain/planning/planFormat';
import { isRaceOfPlan } from '@/domain/planning/races';
import type { PlanningTools } from '@/domain/planning/repeat';
import { replaceableAmong, type Cover } from '@/domain/planning/replacing';
import { catchUp, MISSED_OVER_DAYS, shiftWorkouts, type Shift } from '@/domain/planning/reschedule';
import { movedTo, sessionOf } from '@/domain/planning/sessions';
import { tidyWeek } from '@/domain/planning/tidy';
import { habitsOf, type LoadContext } from '@/domain/progress/load';
import type { WorkoutLine } from '@/domain/summary/lines';
import type { PlannedMonth } from '@/domain/summary/plannedMonths';
import { isMissed } from '@/domain/week/missed';
import { putWorkouts, removeWorkouts, workoutsIn } from '@/domain/workout/days';
import { skip } from '@/domain/workout/status';
import type { Core } from '../Core';
import type { Commit } from '../data/Database';
import type { HintStore } from '../HintStore';
import { linesBetween, loadLines } from './lines';

/** Someone who has logged nothing for longer only plans here, and has no plan to pick up again. */
const LONGEST_BREAK_DAYS = 182;

const datesOf = (items: readonly { date: IsoDate }[]): IsoDate[] => items.map(({ date }) => date);

type MonthFilter = (month: PlannedMonth) => boolean;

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

  async loadReplaceable(cover: Cover): Promise<void> {
    await this.stores.db.loadDays(datesOf(await this.loadPlannedIn(this.monthsUnder(cover))));
  }

  /** What a new plan or a repeat could replace, after `loadReplaceable`. */
  replaceable(cover: Cover): Workout[] {
    const planned = this.loaded(this.plannedIn(this.monthsUnder(cover)));
    return replaceableAmong(planned, cover, this.stores.db.get('plans'));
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
    const planned = await this.loadPlannedIn(({ planIds }) => planIds.includes(id));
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
    const lines = await this.loadPlannedIn(({ month }) => month >= monthOf(from));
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

  /** `missed` is oldest first. */
  async adviseOn(missed: readonly WorkoutRef[]): Promise<MissedAdvice> {
    const { db, clock } = this.stores;
    const first = missed[0]?.date ?? clock.today;
    const [sinceTraining] = await Promise.all([
      this.missedSinceTraining(first),
      db.loadDays(weekDates(clock.today)),
    ]);
    const began = sinceTraining[0]?.date ?? first;
    const { staying } = await this.previewShift(began < first ? began : first, 0);
    const isRaceWeek = this.workoutsInWeek(clock.today).some(
      (each) => each.status === 'planned' && this.isRace(each),
    );
    return adviseOnMissed(missed, { sinceTraining, staying, isRaceWeek });
  }

  /** Follows a break back from a day in it, until the athlete trained or had nothing to miss for four weeks. */
  private async missedSinceTraining(date: IsoDate): Promise<WorkoutLine[]> {
    const { db, clock } = this.stores;
    const from = addDays(date, -MISSED_OVER_DAYS);
    await loadLines(db, from, clock.today);
    const lines = linesBetween(db, from, clock.today) ?? [];
    const trainedOn = lines.findLast(({ status }) => status === 'completed')?.date ?? '';
    const missed = lines.filter((line) => line.date > trainedOn && isMissed(line, clock.today));
    const began = missed[0]?.date ?? date;
    const goesOn = began < date && began > addDays(clock.today, -LONGEST_BREAK_DAYS);
    return goesOn ? this.missedSinceTraining(began) : missed;
  }

  private isRace({ id }: { id: string }): boolean {
    const { db } = this.stores;
    const workout = db.workout(id);
    return workout !== undefined && isRaceOfPlan(workout, db.get('plans'));
  }

  private recentLines(days: number): WorkoutLine[] {
    const { db, clock } = this.stores;
    return linesBetween(db, addDays(clock.today, -days), clock.today) ?? [];
  }

  /** The months that it covers, and the later ones of the same race plan. */
  private monthsUnder({ from, to, racePlan }: Cover): MonthFilter {
    const same = this.stores.db.get('plans').filter(({ name }) => name === racePlan);
    return ({ month, planIds }) =>
      month >= monthOf(from) && (month <= monthOf(to) || same.some(({ id }) => planIds.includes(id)));
  }

  /** Reads only the months that are wanted and hold planned workouts, however long the history. */
  private async loadPlannedIn(isWanted: MonthFilter): Promise<WorkoutLine[]> {
    const { db } = this.stores;
    await db.loadMonths(db.plannedMonths.filter(isWanted).map(({ month }) => month));
    return this.plannedIn(isWanted);
  }

  private plannedIn(isWanted: MonthFilter): WorkoutLine[] {
    const { db } = this.stores;
    const lines = db.plannedMonths.filter(isWanted).flatMap(({ month }) => db.month(month) ?? []);
    return lines.filter(({ status }) => status === 'planned');
  }

  private loaded(refs: readonly WorkoutRef[]): Workout[] {
    return refs.flatMap(({ id }) => this.stores.db.workout(id) ?? []);
  }
}
