import { compareStructural, computed, type IComputedValue } from 'mobx';
import { addDays, datesBetween } from '@/domain/calendar';
import type { IsoDate, Workout } from '@/domain/model';
import { USUAL_OVER_DAYS, usualOf, type Usual } from '@/domain/planning/demands';
import { findHints, hintsIfMoved, JUMP_WINDOW_DAYS, type Hint } from '@/domain/planning/hints';
import { MISSED_OVER_DAYS } from '@/domain/planning/reschedule';
import { sessionOf, sessionsOf, withRunsAround, type Session } from '@/domain/planning/sessions';
import type { WorkoutLine } from '@/domain/summary/lines';
import { isMissed } from '@/domain/week/missed';
import type { Core } from './Core';
import type { Commit } from './data/Database';
import { linesBetween, loadLines } from './planning/lines';

export interface WeekInContext {
  usual: Usual;
  sessions: Session[];
}

/** A day's neighbours can crowd it. */
const nearDates = (firstDay: IsoDate): IsoDate[] => datesBetween(addDays(firstDay, -1), addDays(firstDay, 7));

/** Back to what is usual, and on to the last run that a move in this week could affect. */
const farDates = (firstDay: IsoDate): [IsoDate, IsoDate] => [
  addDays(firstDay, -USUAL_OVER_DAYS),
  addDays(firstDay, 6 + JUMP_WINDOW_DAYS),
];

/** What a week has to point out: its hints, and the workouts that were missed. Both are empty until `load`. */
export class HintStore {
  private readonly weeks = new Map<IsoDate, IComputedValue<WeekInContext | undefined>>();

  constructor(private readonly core: Core) {}

  async load(firstDay: IsoDate): Promise<void> {
    const { db } = this.core;
    await Promise.all([
      db.loadDays(nearDates(firstDay)),
      loadLines(db, ...farDates(firstDay)),
      loadLines(db, ...this.missedDates(firstDay)),
    ]);
  }

  /** The seven days from `firstDay`, and the runs around them. */
  week(firstDay: IsoDate): WeekInContext | undefined {
    const week = this.weeks.get(firstDay) ?? this.watchWeek(firstDay);
    this.weeks.set(firstDay, week);
    return week.get();
  }

  /** Days that are over have none, as they can no longer be planned better. */
  inWeek(firstDay: IsoDate): Hint[] {
    const lastDay = addDays(firstDay, 6);
    const { today } = this.core.clock;
    if (!this.core.settings.current.hints || lastDay < today) return [];
    const from = firstDay < today ? today : firstDay;
    return this.undismissed(findHints(this.week(firstDay)?.sessions ?? [], from, lastDay));
  }

  /** The hints that a workout, from any week, would be part of on a day of this one. */
  ifMoved(workout: Workout, date: IsoDate, firstDay: IsoDate): Hint[] {
    const week = this.core.settings.current.hints && workout.status !== 'skipped' && this.week(firstDay);
    if (!week) return [];
    const session = sessionOf(workout, week.usual, this.core.catalog.exercise);
    return this.undismissed(hintsIfMoved(week.sessions, session, date));
  }

  /** Those of a past week, or the recent ones in this week. A week to come has none. Oldest first. */
  missed(firstDay: IsoDate): WorkoutLine[] {
    const { db, clock } = this.core;
    if (firstDay > clock.today) return [];
    return (
      linesBetween(db, ...this.missedDates(firstDay))?.filter((line) => isMissed(line, clock.today)) ?? []
    );
  }

  dismiss({ id, session }: Hint): Commit {
    const { db, clock } = this.core;
    const forgetBefore = addDays(clock.today, -MISSED_OVER_DAYS);
    const kept = db.get('dismissedHints').filter(({ date }) => date >= forgetBefore);
    return db.commit({ dismissedHints: [...kept, { id, date: session.date }] });
  }

  private missedDates(firstDay: IsoDate): [IsoDate, IsoDate] {
    const { today } = this.core.clock;
    const lastDay = addDays(firstDay, 6);
    return lastDay < today ? [firstDay, lastDay] : [addDays(today, -MISSED_OVER_DAYS), today];
  }

  private undismissed(hints: Hint[]): Hint[] {
    const dismissed = this.core.db.get('dismissedHints');
    return hints.filter((hint) => !dismissed.some(({ id }) => id === hint.id));
  }

  /** In three steps, so that a tick, which changes a day but none of its sessions, goes no further than the second. */
  private watchWeek(firstDay: IsoDate): IComputedValue<WeekInContext | undefined> {
    const { db, catalog } = this.core;
    const far = computed(() => {
      const lines = linesBetween(db, ...farDates(firstDay));
      // From before the week, so that no move within it changes what counts as long.
      const before = lines?.filter(({ date }) => date < firstDay) ?? [];
      return lines && { lines, usual: usualOf(before, catalog.exercise) };
    });
    const dates = nearDates(firstDay);
    const near = computed(
      () => {
        const [days, usual] = [dates.map((date) => db.day(date)), far.get()?.usual];
        return usual && days.every((day) => day !== undefined)
          ? sessionsOf(days.flat(), usual, catalog.exercise)
          : undefined;
      },
      { equals: compareStructural },
    );
    return computed(() => {
      const [sessions, around] = [near.get(), far.get()];
      if (!sessions || !around) return undefined;
      const { lines, usual } = around;
      return {
        usual,
        sessions: withRunsAround(sessions, { lines, plans: db.get('plans') }, usual, catalog.exercise),
      };
    });
  }
}
