import type { IsoDate } from '@/domain/model';
import type { WorkoutLine } from '@/domain/summary/lines';
import type { Database } from '../data/Database';
import { MonthSpan } from '../MonthSpan';

export function loadLines(db: Database, from: IsoDate, to: IsoDate): Promise<void> {
  return new MonthSpan(db, { from, to }).load();
}

/** Both ends included. Undefined until they are loaded. */
export function linesBetween(db: Database, from: IsoDate, to: IsoDate): WorkoutLine[] | undefined {
  return new MonthSpan(db, { from, to }).months?.flatMap((lines) =>
    lines.filter(({ date }) => date >= from && date <= to),
  );
}
