import { dateInWeek, weekDates, weekdayOf } from '../calendar';
import type { NewId } from '../lists';
import type { Days, IsoDate, WeekClipboard, Workout } from '../model';
import { putWorkouts, removeWorkouts, workoutsOn } from '../workout/days';
import type { CopyBasis } from '../workout/sets';
import { plannedCopy } from '../workout/workouts';

export interface PasteOptions {
  /** The first day of the week to paste into. */
  firstDay: IsoDate;
  mode: 'append' | 'replace';
  basis: CopyBasis;
}

export function workoutsInWeek(days: Days, firstDay: IsoDate): Workout[] {
  return weekDates(firstDay).flatMap((date) => workoutsOn(days, date));
}

export function copyWeek(days: Days, firstDay: IsoDate): WeekClipboard {
  // Launch reads the clipboard, and no paste needs the records that imports keep.
  const workouts = workoutsInWeek(days, firstDay).map(({ origin: _origin, ...workout }) => workout);
  return { sourceWeekStart: firstDay, workouts };
}

/** What a replacing paste deletes. Skipped, started and completed workouts are history, and stay. */
export function replaceableWorkouts(days: Days, firstDay: IsoDate): Workout[] {
  return workoutsInWeek(days, firstDay).filter(({ status }) => status === 'planned');
}

/** Each copy keeps its weekday, so a change of the week's first day since the copy does not shift it. */
export function pasteWeek(
  days: Days,
  clipboard: WeekClipboard,
  { firstDay, mode, basis }: PasteOptions,
  newId: NewId,
): Days {
  const kept = mode === 'replace' ? removeWorkouts(days, replaceableWorkouts(days, firstDay)) : days;
  const copies = clipboard.workouts.map((workout) =>
    plannedCopy(workout, dateInWeek(firstDay, weekdayOf(workout.date)), newId, basis),
  );
  return putWorkouts(kept, copies);
}
