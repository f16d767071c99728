import { groupBy, sortBy } from 'remeda';
import { monthOf, type IsoMonth } from '@/domain/calendar';
import type { Days, IsoDate, WorkoutRef } from '@/domain/model';
import { restsOn, withLines, type ExerciseSummaries } from '@/domain/summary/exerciseSummaries';
import { lineOf, type WorkoutLine } from '@/domain/summary/lines';
import { withMonths, type PlannedMonth } from '@/domain/summary/plannedMonths';
import type { PreparedDays } from './preparedDays';

/** Raise this when the shape or meaning of a summary changes: they are then rebuilt from the days. */
export const SUMMARY_VERSION = 3;

export type Months = Readonly<Record<IsoMonth, readonly WorkoutLine[]>>;

/** The summary of all history that launch reads. */
export interface HistoryIndex {
  exercises: ExerciseSummaries;
  live: WorkoutRef[];
  planned: PlannedMonth[];
  /** A workout that held a best has changed, and `exercises` awaits a recount from the months. */
  needsRecount?: true;
}

export interface Summaries {
  months: Months;
  index: HistoryIndex;
}

function liveAmong(lines: readonly WorkoutLine[]): WorkoutRef[] {
  return lines.filter((line) => line.status === 'in_progress').map(({ id, date }) => ({ id, date }));
}

function byMonth(lines: readonly WorkoutLine[]): Months {
  return groupBy(lines, (line) => monthOf(line.date));
}

export function indexOf(lines: readonly WorkoutLine[]): HistoryIndex {
  return { exercises: withLines({}, lines), live: liveAmong(lines), planned: withMonths([], byMonth(lines)) };
}

function linesOn(date: IsoDate, days: Days, prepared?: PreparedDays): WorkoutLine[] {
  return prepared?.get(date)?.lines ?? (days[date] ?? []).map(lineOf);
}

export function summarise(days: Days, prepared?: PreparedDays): Summaries {
  const lines = Object.keys(days)
    .sort()
    .flatMap((date) => linesOn(date, days, prepared));
  return { months: byMonth(lines), index: indexOf(lines) };
}

/** Compared as stored, where an undefined field and a missing one are the same. */
function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Whether `line` still counts in the exercise summaries just as it did. */
function countsAsBefore(line: WorkoutLine, added: readonly WorkoutLine[]): boolean {
  return added.some(
    ({ id, date, exercises }) => id === line.id && date === line.date && isSame(exercises, line.exercises),
  );
}

/** The summaries that change with these days, and only those. */
export function summariseChange(
  days: Days,
  index: HistoryIndex,
  linesOf: (month: IsoMonth) => readonly WorkoutLine[],
  prepared?: PreparedDays,
): Partial<Summaries> {
  const months: Record<IsoMonth, WorkoutLine[]> = {};
  const removed: WorkoutLine[] = [];
  const added: WorkoutLine[] = [];
  for (const date of Object.keys(days)) {
    const month = monthOf(date);
    const lines = months[month] ?? linesOf(month);
    const before = lines.filter((line) => line.date === date);
    const after = linesOn(date, days, prepared);
    if (before.length === after.length && isSame(before, after)) continue;
    months[month] = sortBy([...lines.filter((line) => line.date !== date), ...after], (line) => line.date);
    removed.push(...before);
    added.push(...after);
  }
  if (removed.length + added.length === 0) return {};

  const removedIds = new Set(removed.map((line) => line.id));
  const live = [...index.live.filter(({ id }) => !removedIds.has(id)), ...liveAmong(added)];
  const exercises = withLines(index.exercises, added);
  const planned = withMonths(index.planned, months);
  const needsRecount = removed.some((line) => restsOn(index.exercises, line) && !countsAsBefore(line, added));
  const listsHold = isSame([live, planned], [index.live, index.planned]);
  if (exercises === index.exercises && !needsRecount && listsHold) return { months };
  return { months, index: { ...index, exercises, live, planned, ...(needsRecount && { needsRecount }) } };
}
