import { firstBy, fromKeys } from 'remeda';
import type { NewId } from '@/domain/lists';
import type { Days, Entry, IsoDate, SetRecord, Workout } from '@/domain/model';
import { doneSets } from '@/domain/summary/lines';
import { moveWorkout, putWorkouts, removeWorkouts } from '@/domain/workout/days';
import { newEntry, withoutHiddenAmounts } from '@/domain/workout/entries';
import { returnToPlanned, skip } from '@/domain/workout/status';
import { plannedCopy, withEntries } from '@/domain/workout/workouts';
import type { Catalog } from './Catalog';
import type { Change, Commit, Database } from './data/Database';

/** Dated workouts. An action by id needs the workout's day to be loaded, as it is for any workout on screen. */
export class WorkoutStore {
  constructor(
    private readonly db: Database,
    private readonly catalog: Catalog,
    private readonly newId: NewId,
  ) {}

  get(id: string): Workout | undefined {
    return this.db.workout(id);
  }

  /** The loaded ones among these days. */
  days(dates: readonly IsoDate[]): Days {
    return fromKeys(dates, (date) => this.db.day(date) ?? []) as Days;
  }

  /** Loads the days, then commits what `change` makes of them, with any collections in `also`. */
  async changeDays(dates: readonly IsoDate[], change: (days: Days) => Days, also?: Change): Promise<Commit> {
    await this.db.loadDays(dates);
    return this.db.commit({ ...also, days: change(this.days(dates)) });
  }

  add(workouts: readonly Workout[]): Promise<Commit> {
    return this.changeDays(
      workouts.map(({ date }) => date),
      (days) => putWorkouts(days, workouts),
    );
  }

  /** Adds or replaces a workout on a day that is loaded. */
  put(workout: Workout): Commit {
    return this.db.commit({ days: putWorkouts(this.days([workout.date]), [workout]) });
  }

  /** Changes anything but the date. A workout that is gone is left gone. */
  update(id: string, change: (workout: Workout) => Workout, also?: Change): Commit {
    const workout = this.get(id);
    return this.db.commit(
      workout ? { ...also, days: putWorkouts(this.days([workout.date]), [change(workout)]) } : {},
    );
  }

  updateEntries(id: string, change: (entries: Entry[]) => Entry[]): Commit {
    return this.update(id, (workout) => withEntries(workout, change(workout.entries), this.catalog.exercise));
  }

  async move(id: string, date: IsoDate, slot?: number): Promise<Commit> {
    await this.db.loadDays([date]);
    const workout = this.get(id);
    return this.db.commit(
      workout ? { days: moveWorkout(this.days([workout.date, date]), workout, date, slot) } : {},
    );
  }

  duplicate(workout: Workout, date: IsoDate): Promise<Commit> {
    return this.add([plannedCopy(workout, date, this.newId)]);
  }

  skip(id: string): Commit {
    return this.update(id, skip);
  }

  returnToPlanned(id: string): Commit {
    return this.update(id, returnToPlanned);
  }

  remove(id: string): Commit {
    const workout = this.get(id);
    return this.db.commit(workout ? { days: removeWorkouts(this.days([workout.date]), [workout]) } : {});
  }

  loadLastTimes(exerciseIds: readonly string[]): Promise<void> {
    return this.db.loadDays(exerciseIds.flatMap((id) => this.db.exerciseSummaries[id]?.lastDate ?? []));
  }

  /** The done sets of the last completed workout with this exercise, once `loadLastTimes` has it. */
  lastTime(exerciseId: string): SetRecord[] {
    return this.lastTimeByEntry(exerciseId).flat();
  }

  /** Where an exercise comes several times, as a race's runs do, the third is compared with last time's third. */
  lastTimeOf({ id, exerciseId }: Entry, entries: readonly Entry[]): SetRecord[] {
    const alike = entries.filter((entry) => entry.exerciseId === exerciseId);
    if (alike.length <= 1) return this.lastTime(exerciseId);
    const byEntry = this.lastTimeByEntry(exerciseId);
    return byEntry[alike.findIndex((entry) => entry.id === id)] ?? byEntry.at(-1) ?? [];
  }

  /** An entry for each exercise, starting from last time's sets. */
  async newEntries(exerciseIds: readonly string[]): Promise<Entry[]> {
    await this.loadLastTimes(exerciseIds);
    // The eight runs of a race are eight entries, and one of them is enough to start from.
    const fullest = (id: string): SetRecord[] | undefined =>
      firstBy(this.lastTimeByEntry(id), (sets) => -sets.length);
    return exerciseIds.map((id) =>
      withoutHiddenAmounts(newEntry(id, this.newId, fullest(id)), this.catalog.exercise(id)),
    );
  }

  private lastTimeByEntry(exerciseId: string): SetRecord[][] {
    const date = this.db.exerciseSummaries[exerciseId]?.lastDate;
    const doneIn = (workout: Workout): SetRecord[][] =>
      workout.entries
        .map((entry) => (entry.exerciseId === exerciseId ? doneSets(entry, workout) : []))
        .filter((sets) => sets.length > 0);
    return (
      (date ? this.db.day(date) : undefined)?.map(doneIn).findLast((entries) => entries.length > 0) ?? []
    );
  }
}
