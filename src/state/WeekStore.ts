import {
  action,
  compareShallow,
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import { sortBy } from 'remeda';
import {
  addDays,
  dateInWeek,
  datesBetween,
  endOfMonth,
  startOfWeek,
  weekDates,
  weekdayOf,
} from '@/domain/calendar';
import type { Days, IsoDate, Workout } from '@/domain/model';
import { habitsOf, LOOK_BACK_DAYS } from '@/domain/progress/load';
import type { WorkoutLine } from '@/domain/summary/lines';
import { moveExercise, type EntryDestination, type EntryRef } from '@/domain/week/moveExercise';
import { sportTotals, type SportTotal } from '@/domain/week/sportTotals';
import { moveWorkout } from '@/domain/workout/days';
import type { Core } from './Core';
import type { Commit } from './data/Database';
import { linesBetween, loadLines } from './planning/lines';

/** The week on screen, and the moves that rearrange it. */
export class WeekStore {
  selectedDate: IsoDate;
  /** Whether storage refused the last read of a week. */
  hasFailedToLoad = false;
  private readonly heldDays = observable.map<IsoDate, readonly Workout[] | undefined>(undefined, {
    deep: false,
  });

  constructor(private readonly core: Core) {
    const { clock, db, lifetime } = core;
    this.selectedDate = clock.today;
    makeObservable(this, {
      selectedDate: observableRef,
      hasFailedToLoad: observableRef,
      firstDay: computed,
      dates: computed,
      workouts: computed({ equals: compareShallow }),
      isLoaded: computed,
      isEmpty: computed,
      totals: computedStruct,
      select: action,
      hold: action,
      release: action,
    });
    lifetime.add(
      reaction(
        () => this.firstDay,
        () => this.reload(),
      ),
      reaction(
        () => clock.today,
        (today, yesterday) => this.selectedDate === yesterday && this.select(today),
      ),
      reaction(
        () => db.generation,
        () => this.select(clock.today),
      ),
    );
  }

  get firstDay(): IsoDate {
    return startOfWeek(this.selectedDate, this.core.settings.current.weekStart);
  }

  get dates(): IsoDate[] {
    return weekDates(this.firstDay);
  }

  get workouts(): Workout[] {
    return this.dates.flatMap((date) => this.day(date) ?? []);
  }

  get isLoaded(): boolean {
    return this.dates.every((date) => this.day(date));
  }

  get isEmpty(): boolean {
    return this.isLoaded && this.workouts.length === 0;
  }

  /** In the library's order of sports, so that each keeps its place from week to week. */
  get totals(): SportTotal[] {
    const { catalog, settings } = this.core;
    const totals = sportTotals(this.workouts, catalog.exercise, settings.current.unitSystem);
    return sortBy(totals, ({ typeId }) => catalog.types.findIndex(({ id }) => id === typeId));
  }

  /** A day as the week shows it. Undefined until it is loaded. */
  day(date: IsoDate): readonly Workout[] | undefined {
    return this.heldDays.get(date) ?? this.core.db.day(date);
  }

  /** Keeps a day as it is while the live screen covers it, so that a tick redraws nothing out of sight. */
  hold(date: IsoDate, workouts = this.day(date)): void {
    this.heldDays.set(date, workouts);
  }

  release(): void {
    this.heldDays.clear();
  }

  select(date: IsoDate): void {
    this.release();
    this.selectedDate = date;
  }

  /** Goes to the week from `firstDay`. The selected weekday stays, unless that week holds today. */
  show(firstDay: IsoDate): void {
    const { today } = this.core.clock;
    this.select(
      weekDates(firstDay).includes(today) ? today : dateInWeek(firstDay, weekdayOf(this.selectedDate)),
    );
  }

  turn(weeks: number): void {
    this.show(addDays(this.firstDay, weeks * 7));
  }

  /** Loads the week on screen and its neighbours. */
  load(): Promise<void> {
    return this.core.db.loadDays(datesBetween(addDays(this.firstDay, -7), addDays(this.firstDay, 13)));
  }

  async reload(): Promise<void> {
    const hasFailed = await this.load().then(
      () => false,
      () => true,
    );
    runInAction(() => (this.hasFailedToLoad = hasFailed));
  }

  /** Null when the workout is there already, or is gone. */
  moveWorkout(id: string, date: IsoDate, slot: number): Promise<Commit | null> {
    const workout = this.core.workouts.get(id);
    return this.move(workout?.date ?? date, date, (days) =>
      !workout || days[date]?.[slot]?.id === id ? days : moveWorkout(days, workout, date, slot),
    );
  }

  /** Null when the exercise is there already, or is gone. */
  async moveExercise(from: EntryRef, to: EntryDestination): Promise<Commit | null> {
    const { catalog, newId, settings, workouts } = this.core;
    // Only finished work has time to share out, so no other move waits for history.
    const isFinished = workouts.get(from.workout.id)?.status === 'completed';
    const context = {
      exerciseOf: catalog.exercise,
      defaultRestSec: settings.current.defaultRestSec,
      habits: habitsOf(isFinished ? await this.recentLines() : []),
    };
    return this.move(from.workout.date, 'date' in to ? to.date : to.workout.date, (days) =>
      moveExercise(days, from, to, context, newId),
    );
  }

  private async recentLines(): Promise<WorkoutLine[]> {
    const { clock, db } = this.core;
    const [from, to] = [addDays(clock.today, -LOOK_BACK_DAYS), endOfMonth(clock.today)];
    await loadLines(db, from, to);
    return linesBetween(db, from, to) ?? [];
  }

  /** Commits and selects the day that was moved to in one action, so that the screen is drawn once. */
  private async move(from: IsoDate, to: IsoDate, change: (days: Days) => Days): Promise<Commit | null> {
    const { db, workouts } = this.core;
    await db.loadDays([from, to]);
    const before = workouts.days([from, to]);
    const days = change(before);
    if (days === before) return null;
    return runInAction(() => {
      const commit = db.commit({ days });
      this.select(to);
      return commit;
    });
  }
}
