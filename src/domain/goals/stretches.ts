import { groupBy } from 'remeda';
import { addMonths, startOfMonth } from '../calendar';
import type { IsoDate } from '../model';
import type { MonthLines, WorkoutLine } from '../summary/lines';

/** A part of history in order of date, never empty, that stays the same array until something in it changes. */
export type Stretch = readonly WorkoutLine[];

/** Months this recent are still being edited, so each stays a stretch of its own. */
const OPEN_MONTHS = 2;

/** By the first of their months. */
const joinedYears = new WeakMap<MonthLines, { months: readonly MonthLines[]; stretch: Stretch }>();

function joined(months: readonly [MonthLines, ...MonthLines[]]): Stretch {
  const known = joinedYears.get(months[0]);
  const isCurrent =
    known?.months.length === months.length && known.months.every((month, index) => month === months[index]);
  if (isCurrent) return known.stretch;
  const stretch = months.flat();
  joinedYears.set(months[0], { months, stretch });
  return stretch;
}

/** The recent months one by one and the earlier ones by year, so that ten years are a dozen parts to add up. */
export function stretchesOf(months: readonly MonthLines[], today: IsoDate): Stretch[] {
  const openFrom = startOfMonth(addMonths(today, -OPEN_MONTHS));
  const years = groupBy(months, ([first]) =>
    first && first.date < openFrom ? `in ${first.date.slice(0, 4)}` : undefined,
  );
  return [
    ...Object.values(years).map(joined),
    ...months.filter(([first]) => first && first.date >= openFrom),
  ];
}
