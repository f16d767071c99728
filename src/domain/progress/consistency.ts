import { groupBy } from 'remeda';
import { endOfMonth, startOfMonth, startOfWeek, weekDates } from '../calendar';
import type { IsoDate } from '../model';
import type { WorkoutLine } from '../summary/lines';
import { bucketStarts } from './ranges';

export interface CalendarDay {
  date: IsoDate;
  /** The sport of each workout completed that day. */
  typeIds: string[];
}

export interface CalendarWeek {
  firstDay: IsoDate;
  days: CalendarDay[];
  workouts: number;
}

/** The whole weeks that touch the month of `date`, with what was completed on each day. */
export function calendarOf(lines: readonly WorkoutLine[], date: IsoDate, weekStart: number): CalendarWeek[] {
  const byDate = groupBy(lines, (line) => (line.status === 'completed' ? line.date : undefined));
  return bucketStarts('week', startOfWeek(startOfMonth(date), weekStart), endOfMonth(date)).map(
    (firstDay) => {
      const days = weekDates(firstDay).map((day) => ({
        date: day,
        typeIds: byDate[day]?.map((line) => line.typeId) ?? [],
      }));
      return { firstDay, days, workouts: days.flatMap((day) => day.typeIds).length };
    },
  );
}

/** A workout that was finished ahead of its day counts as today's. */
export function daysTrained(completed: readonly WorkoutLine[], today: IsoDate): number {
  return new Set(completed.map(({ date }) => (date > today ? today : date))).size;
}
