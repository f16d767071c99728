import { sortBy, unique } from 'remeda';
import type { IsoMonth } from '../calendar';
import type { MonthLines } from './lines';

/** A month that holds planned workouts. Shifting them, or removing a plan, need read no other. */
export interface PlannedMonth {
  month: IsoMonth;
  /** The plans that they belong to. */
  planIds: string[];
}

/** The planned months, oldest first, once these months have changed. */
export function withMonths(
  known: readonly PlannedMonth[],
  months: Readonly<Record<IsoMonth, MonthLines>>,
): PlannedMonth[] {
  const changed = Object.entries(months).flatMap(([month, lines]) => {
    const planned = lines.filter(({ status }) => status === 'planned');
    return planned.length > 0
      ? { month, planIds: unique(planned.flatMap(({ planId }) => planId ?? [])) }
      : [];
  });
  return sortBy([...known.filter(({ month }) => !(month in months)), ...changed], ({ month }) => month);
}
