import { action, computed, makeObservable, observableRef } from 'mobx';
import { addDays, dayNumber, daysBetween, startOfWeek } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import { habitsOf, LOOK_BACK_DAYS, type LoadContext } from '@/domain/progress/load';
import { loadTrend, type LoadTrend } from '@/domain/progress/loadTrend';
import { setsPerMuscle, type MuscleSets } from '@/domain/progress/muscles';
import { rangeStart, type Range } from '@/domain/progress/ranges';
import { recentRecords, type RecentRecord } from '@/domain/progress/records';
import { totalsBySport, type Quantity, type SportTotals } from '@/domain/progress/totals';
import type { WorkoutLine } from '@/domain/summary/lines';
import type { Core } from './Core';
import { MonthSpan } from './MonthSpan';

/** The longest of the built-in plans. */
const LOOK_AHEAD_DAYS = 16 * 7;

/** The figures behind the Progress segment, for the chosen range. They are empty until `span` is loaded. */
export class ProgressStore {
  range: Range = '12w';
  quantity: Quantity = 'time';
  /** A date in the month that the calendar shows. */
  calendarDate: IsoDate;

  constructor(private readonly core: Core) {
    this.calendarDate = core.clock.today;
    makeObservable<this, 'lines' | 'context' | 'firstDate'>(this, {
      range: observableRef,
      quantity: observableRef,
      calendarDate: observableRef,
      show: action,
      span: computed,
      lines: computed,
      context: computed,
      firstDate: computed,
      from: computed,
      days: computed,
      completed: computed,
      totals: computed,
      load: computed,
      muscles: computed,
      records: computed,
    });
  }

  show(view: Partial<Pick<ProgressStore, 'range' | 'quantity' | 'calendarDate'>>): void {
    Object.assign(this, view);
  }

  get span(): MonthSpan {
    const { db, clock } = this.core;
    if (this.range === 'all') return new MonthSpan(db, 'all');
    const from = addDays(this.startWith(null), -LOOK_BACK_DAYS);
    return new MonthSpan(db, { from, to: addDays(clock.today, LOOK_AHEAD_DAYS) });
  }

  /** The first day of the range. */
  get from(): IsoDate {
    return this.startWith(this.firstDate);
  }

  /** The length of the range up to today, less any weeks before the first workout, which would thin out averages. */
  get days(): number {
    const { clock, settings } = this.core;
    const firstWeek = startOfWeek(this.firstDate ?? this.from, settings.current.weekStart);
    const from = firstWeek > this.from && firstWeek <= clock.today ? firstWeek : this.from;
    return daysBetween(from, clock.today) + 1;
  }

  /** A first week counts as a whole one, since a few days say little of the rest. */
  perWeek(total: number): number {
    return total / Math.max(1, this.days / 7);
  }

  /** Those finished ahead of their day included, as in Week and Goals. */
  get completed(): readonly WorkoutLine[] {
    const { from } = this;
    return this.lines.filter(({ status, date }) => status === 'completed' && date >= from);
  }

  get totals(): SportTotals {
    const { today } = this.core.clock;
    const latest = this.completed.at(-1)?.date ?? today;
    return totalsBySport(this.completed, this.from, latest > today ? latest : today, this.context);
  }

  get load(): LoadTrend {
    const { today } = this.core.clock;
    const horizon = addDays(today, LOOK_AHEAD_DAYS);
    const trend = loadTrend(
      this.lines.filter(({ date }) => date <= horizon),
      today,
      this.context,
    );
    const firstDay = dayNumber(this.from);
    return { ...trend, past: trend.past.filter(({ day }) => day >= firstDay) };
  }

  get muscles(): MuscleSets[] {
    return setsPerMuscle(this.completed, this.context.exerciseOf);
  }

  get records(): RecentRecord[] {
    return recentRecords(this.core.db.exerciseSummaries, this.core.catalog.exercise, this.from);
  }

  private get firstDate(): IsoDate | null {
    return this.lines.find((line) => line.status === 'completed')?.date ?? null;
  }

  private get lines(): readonly WorkoutLine[] {
    return this.span.months?.flat() ?? [];
  }

  private get context(): LoadContext {
    const { catalog, clock, settings } = this.core;
    const since = addDays(clock.today, -LOOK_BACK_DAYS);
    const exercises = new Map(catalog.exercises.map((exercise) => [exercise.id, exercise]));
    return {
      exerciseOf: (id) => exercises.get(id) ?? catalog.exercise(id),
      defaultRestSec: settings.current.defaultRestSec,
      habits: habitsOf(this.lines.filter(({ date }) => date >= since)),
    };
  }

  private startWith(firstDate: IsoDate | null): IsoDate {
    return rangeStart(this.range, this.core.clock.today, this.core.settings.current.weekStart, firstDate);
  }
}
