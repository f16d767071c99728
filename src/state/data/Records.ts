import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import type { IsoMonth } from '@/domain/calendar';
import type { CollectionName, Collections, IsoDate, Workout, WorkoutRef } from '@/domain/model';
import type { ExerciseSummaries } from '@/domain/summary/exerciseSummaries';
import type { WorkoutLine } from '@/domain/summary/lines';
import { collectionsIn, type Patch } from '@/storage/patch';
import type { HistoryIndex } from '@/storage/summaries';

const SHALLOW = { deep: false };

/** The records that are in memory, as immutable values that are observed one by one. */
export class Records {
  index: HistoryIndex = { exercises: {}, live: [], planned: [] };
  hasAllMonths = false;
  readonly days = observable.map<IsoDate, readonly Workout[]>(undefined, SHALLOW);
  readonly months = observable.map<IsoMonth, readonly WorkoutLine[]>(undefined, SHALLOW);
  readonly workouts = observable.map<string, Workout>(undefined, SHALLOW);
  private readonly collections = observable.map<CollectionName, unknown>(undefined, SHALLOW);

  constructor() {
    makeObservable(this, {
      index: observableRef,
      hasAllMonths: observableRef,
      exerciseSummaries: computed,
      live: computed,
      history: computed,
      apply: action,
    });
  }

  get exerciseSummaries(): ExerciseSummaries {
    return this.index.exercises;
  }

  get live(): readonly WorkoutRef[] {
    return this.index.live;
  }

  get history(): readonly (readonly WorkoutLine[])[] | undefined {
    if (!this.hasAllMonths) return undefined;
    return [...this.months.keys()].sort().flatMap((month) => {
      const lines = this.months.get(month);
      return lines?.length ? [lines] : [];
    });
  }

  collection<Name extends CollectionName>(name: Name): Collections[Name] {
    return this.collections.get(name) as Collections[Name];
  }

  apply({ months = {}, index, ...change }: Patch): void {
    for (const [name, value] of collectionsIn(change)) this.collections.set(name, value);
    for (const [month, lines] of Object.entries(months)) this.months.set(month, lines);
    if (index) this.index = index;

    const gone = new Set<string>();
    const days = Object.entries(change.days ?? {});
    for (const [date] of days) for (const { id } of this.days.get(date) ?? []) gone.add(id);
    for (const [date, workouts] of days) {
      this.days.set(date, workouts);
      for (const workout of workouts) {
        this.workouts.set(workout.id, workout);
        gone.delete(workout.id);
      }
    }
    for (const id of gone) this.workouts.delete(id);
  }
}
