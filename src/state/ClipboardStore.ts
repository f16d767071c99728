import { weekDates } from '@/domain/calendar';
import type { IsoDate, WeekClipboard, Workout } from '@/domain/model';
import { copyWeek, pasteWeek, replaceableWorkouts, type PasteOptions } from '@/domain/week/clipboard';
import type { Core } from './Core';
import type { Commit } from './data/Database';

/** A copied week. It is a stored snapshot, so neither a later edit nor a restart changes it. */
export class ClipboardStore {
  constructor(private readonly core: Core) {}

  get contents(): WeekClipboard | null {
    return this.core.db.get('clipboard');
  }

  /** Gives the number of workouts copied. An empty week leaves the last copy in place. */
  async copy(firstDay: IsoDate): Promise<number> {
    const { db, workouts } = this.core;
    await db.loadDays(weekDates(firstDay));
    const clipboard = copyWeek(workouts.days(weekDates(firstDay)), firstDay);
    if (clipboard.workouts.length > 0) db.commit({ clipboard });
    return clipboard.workouts.length;
  }

  /** The workouts that a replacing paste would delete from that week. */
  async replaceable(firstDay: IsoDate): Promise<Workout[]> {
    await this.core.db.loadDays(weekDates(firstDay));
    return replaceableWorkouts(this.core.workouts.days(weekDates(firstDay)), firstDay);
  }

  paste(options: PasteOptions): Promise<Commit> {
    const { newId, workouts } = this.core;
    return workouts.changeDays(weekDates(options.firstDay), (days) =>
      this.contents ? pasteWeek(days, this.contents, options, newId) : days,
    );
  }
}
