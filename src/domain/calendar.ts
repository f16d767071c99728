import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';
import { range } from 'remeda';
import type { Instant, IsoDate } from './model';

dayjs.extend(utc);
dayjs.extend(isoWeek);

const DAY_MS = 86_400_000;
const ISO_DATE = 'YYYY-MM-DD';

/** A month, `2027-01`. */
export type IsoMonth = string;

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** Days since 1970. Dates are counted in UTC, where every day has 24 hours. */
export function dayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfDayNumber(day: number): IsoDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

export function addMonths(date: IsoDate, months: number): IsoDate {
  return dayjs.utc(date).add(months, 'month').format(ISO_DATE);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return dayNumber(to) - dayNumber(from);
}

/** Both ends included. */
export function datesBetween(from: IsoDate, to: IsoDate): IsoDate[] {
  return range(dayNumber(from), dayNumber(to) + 1).map(dateOfDayNumber);
}

/** 0 is Sunday. */
export function weekdayOf(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function startOfWeek(date: IsoDate, weekStart: number): IsoDate {
  return addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));
}

export function weekDates(firstDay: IsoDate): IsoDate[] {
  return datesBetween(firstDay, addDays(firstDay, 6));
}

/** The date in the week from `firstDay` that falls on `weekday`. */
export function dateInWeek(firstDay: IsoDate, weekday: number): IsoDate {
  return addDays(firstDay, (weekday - weekdayOf(firstDay) + 7) % 7);
}

/** A week takes the ISO number of its Thursday, whichever day it starts on. */
export function weekNumber(firstDay: IsoDate): number {
  return dayjs.utc(dateInWeek(firstDay, 4)).isoWeek();
}

export function monthOf(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function startOfMonth(date: IsoDate): IsoDate {
  return `${monthOf(date)}-01`;
}

export function endOfMonth(date: IsoDate): IsoDate {
  return dayjs.utc(date).endOf('month').format(ISO_DATE);
}

/** The date on the device's calendar at that moment. */
export function localDateOf(moment: number | Instant | Date): IsoDate {
  return dayjs(moment).format(ISO_DATE);
}

export function instantOf(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function secondsBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / 1000;
}

const DATE_STYLES = {
  full: 'dddd D MMMM YYYY',
  weekdayAndDay: 'dddd D MMM',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  dayNumber: 'D',
  day: 'D MMM',
  dayAndYear: 'D MMM YYYY',
  month: 'MMM',
  monthAndYear: 'MMM YYYY',
} as const;

export function formatDate(date: IsoDate, style: keyof typeof DATE_STYLES): string {
  return dayjs.utc(date).format(DATE_STYLES[style]);
}

/** "5 Jan", with the year only when it is not this one. */
export function formatNearDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayAndYear');
}

/** "4–10 Jan", or "28 Dec – 3 Jan". */
export function formatWeek(firstDay: IsoDate): string {
  const lastDay = addDays(firstDay, 6);
  return monthOf(firstDay) === monthOf(lastDay)
    ? `${formatDate(firstDay, 'dayNumber')}–${formatDate(lastDay, 'day')}`
    : `${formatDate(firstDay, 'day')} – ${formatDate(lastDay, 'day')}`;
}
