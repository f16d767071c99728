import { range } from 'remeda';
import { addMonths, monthOf, startOfMonth, type IsoMonth } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import type { MonthLines } from '@/domain/summary/lines';
import type { Database } from './data/Database';

/** Beyond this many months, reading whatever is stored is quicker than asking for each. */
const MOST_MONTHS = 48;

function monthsBetween(from: IsoDate, to: IsoDate): IsoMonth[] | null {
  const numberOf = (date: IsoDate): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const count = numberOf(to) - numberOf(from) + 1;
  return count > MOST_MONTHS
    ? null
    : range(0, count).map((index) => monthOf(addMonths(startOfMonth(from), index)));
}

/** The summaries of at least the months between two dates, so that a question about this season leaves the years before it unread. */
export class MonthSpan {
  /** Null is all of history. */
  private readonly keys: IsoMonth[] | null;

  constructor(
    private readonly db: Database,
    dates: { from: IsoDate; to: IsoDate } | 'all',
  ) {
    this.keys = dates === 'all' ? null : monthsBetween(dates.from, dates.to);
  }

  /** Oldest first. Undefined until `load` has them all. */
  get months(): readonly MonthLines[] | undefined {
    if (!this.keys) return this.db.history;
    const months = this.keys.map((key) => this.db.month(key));
    return months.every((month) => month !== undefined) ? months : undefined;
  }

  load(): Promise<void> {
    return this.keys ? this.db.loadMonths(this.keys) : this.db.loadHistory();
  }
}
