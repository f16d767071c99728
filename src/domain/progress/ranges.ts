import {
  addDays,
  addMonths,
  daysBetween,
  formatDate,
  formatWeek,
  startOfMonth,
  startOfWeek,
} from '../calendar';
import type { IsoDate } from '../model';

export type Range = '4w' | '12w' | '6m' | '1y' | 'all';

const RANGE_WEEKS = { '4w': 4, '12w': 12, '6m': 26, '1y': 52 };

/** The first day of a range of whole weeks that ends with this one. All time is at least four weeks. */
export function rangeStart(
  range: Range,
  today: IsoDate,
  weekStart: number,
  firstDate: IsoDate | null,
): IsoDate {
  const weeks = RANGE_WEEKS[range === 'all' ? '4w' : range];
  const from = addDays(startOfWeek(today, weekStart), -7 * (weeks - 1));
  return range === 'all' && firstDate && firstDate < from ? startOfWeek(firstDate, weekStart) : from;
}

export type BucketSize = 'week' | 'month' | 'quarter' | 'year';

/** More bars than this are too thin to see or touch on a phone. */
const MOST_BUCKETS = 60;
const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

/** Weeks, for as long as they fit a chart. */
export function bucketSizeFor(from: IsoDate, to: IsoDate): BucketSize {
  const days = daysBetween(from, to);
  if (days < MOST_BUCKETS * 7) return 'week';
  if (days < MOST_BUCKETS * 30) return 'month';
  return days < MOST_BUCKETS * 91 ? 'quarter' : 'year';
}

/** The first day of each bucket that the dates touch. Weeks start on the weekday of `from`. */
export function bucketStarts(size: BucketSize, from: IsoDate, to: IsoDate): IsoDate[] {
  const monthsIntoYear = Number(from.slice(5, 7)) - 1;
  const starts: IsoDate[] = [];
  let start = size === 'week' ? from : addMonths(startOfMonth(from), -(monthsIntoYear % MONTHS_IN[size]));
  while (start <= to) {
    starts.push(start);
    start = size === 'week' ? addDays(start, 7) : addMonths(start, MONTHS_IN[size]);
  }
  return starts;
}

/** "4–10 Jan", "Jan 2027", "Jan – Mar 2027", "2027". */
export function nameOfBucket(size: BucketSize, start: IsoDate): string {
  switch (size) {
    case 'week':
      return formatWeek(start);
    case 'month':
      return formatDate(start, 'monthAndYear');
    case 'quarter':
      return `${formatDate(start, 'month')} – ${formatDate(addMonths(start, 2), 'monthAndYear')}`;
    case 'year':
      return start.slice(0, 4);
  }
}
