import { dateOfDayNumber, dayNumber, formatDate } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import type { AxisLabel } from './axes';

const DAYS_IN_YEAR = 365;

/** A date for an axis that spans `days`: the day within a year, and else the month. */
function formatAxisDate(date: IsoDate, days: number): string {
  return formatDate(date, days < DAYS_IN_YEAR - 31 ? 'day' : 'monthAndYear');
}

/** Labels for an axis of day numbers: its ends, today and its middle. */
export function dateTicks([first, last]: [number, number], today: IsoDate): AxisLabel[] {
  const now = dayNumber(today);
  const inner = now > first && now < last ? [now] : [];
  return [first, last, ...inner, Math.round((first + last) / 2)].map((x) => ({
    x,
    label: x === now ? 'Today' : formatAxisDate(dateOfDayNumber(x), last - first),
  }));
}
