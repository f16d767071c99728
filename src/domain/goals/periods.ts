import { addDays, dateOfDayNumber, dayNumber, endOfMonth } from '../calendar';
import type { Goal, IsoDate } from '../model';

/** The stretch in which a target is to be reached: a week or month of a repeating goal, or else all of it. */
export interface Period {
  /** Consecutive periods have consecutive numbers. */
  index: number;
  from: IsoDate;
  to: IsoDate | null;
}

/** The weekday of day number 0, 1 January 1970. */
const FIRST_WEEKDAY = 4;

export function isWithin({ startDate, endDate }: Goal, date: IsoDate): boolean {
  return date >= startDate && (endDate === null || date <= endDate);
}

export function periodIndexOf({ repeat }: Goal, date: IsoDate, weekStart: number): number {
  if (repeat === 'weekly') return Math.floor((dayNumber(date) + FIRST_WEEKDAY - weekStart) / 7);
  if (repeat === 'monthly') return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
  return 0;
}

function wholePeriod(repeat: 'weekly' | 'monthly', index: number, weekStart: number): [IsoDate, IsoDate] {
  if (repeat === 'weekly') {
    const from = dateOfDayNumber(index * 7 - FIRST_WEEKDAY + weekStart);
    return [from, addDays(from, 6)];
  }
  const from = `${String(Math.floor(index / 12)).padStart(4, '0')}-${String((index % 12) + 1).padStart(2, '0')}-01`;
  return [from, endOfMonth(from)];
}

/** A period by its number, cut to the goal's own dates. */
export function periodAt({ repeat, startDate, endDate }: Goal, index: number, weekStart: number): Period {
  if (!repeat) return { index, from: startDate, to: endDate };
  const [from, to] = wholePeriod(repeat, index, weekStart);
  return { index, from: from < startDate ? startDate : from, to: endDate && endDate < to ? endDate : to };
}

/** The period that holds `date`, or the goal's first or last one when the date is outside it. */
export function periodOn(goal: Goal, date: IsoDate, weekStart: number): Period {
  const nearest =
    date < goal.startDate ? goal.startDate : goal.endDate && date > goal.endDate ? goal.endDate : date;
  return periodAt(goal, periodIndexOf(goal, nearest, weekStart), weekStart);
}
