import { computed, makeObservable } from 'mobx';
import { builtInCategories, builtInExercises, builtInTypes } from '@/domain/library/builtIn';
import type { Category, Exercise, ExerciseLookup, WorkoutType } from '@/domain/model';
import type { Database } from './data/Database';

const UNKNOWN = { isBuiltIn: true, createdAt: new Date(0).toISOString() };

function byId<T extends { id: string }>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

/** The built-in library and the user's own, read as one. Changes go through `LibraryStore`. */
export class Catalog {
  constructor(private readonly db: Database) {
    // Kept alive, since rules look exercises up from outside any observer too.
    const kept = computed({ keepAlive: true });
    makeObservable<this, 'exercisesById' | 'typesById'>(this, {
      types: kept,
      categories: kept,
      exercises: kept,
      exercisesById: kept,
      typesById: kept,
    });
  }

  get types(): readonly WorkoutType[] {
    return [...builtInTypes, ...this.db.get('types')];
  }

  get categories(): readonly Category[] {
    return [...builtInCategories, ...this.db.get('categories')];
  }

  /** Every exercise that can be picked, with the user's preferences applied. */
  get exercises(): readonly Exercise[] {
    return [...this.exercisesById.values()].filter((exercise) => !exercise.archived);
  }

  /** Never fails: a workout stays readable even if the record of its exercise was damaged. */
  readonly exercise: ExerciseLookup = (id) =>
    this.exercisesById.get(id) ?? {
      ...UNKNOWN,
      id,
      name: 'Unknown exercise',
      typeId: 'other',
      categoryId: null,
      measure: 'strength',
      unitOverride: 'inherit',
      defaultRestSec: null,
      notes: '',
    };

  readonly type = (id: string): WorkoutType =>
    this.typesById.get(id) ?? { ...UNKNOWN, id, name: 'Unknown type', icon: 'activity', color: 'slate' };

  category(id: string | null): Category | undefined {
    return this.categories.find((category) => category.id === id);
  }

  private get exercisesById(): Map<string, Exercise> {
    const exercises = byId([...builtInExercises(), ...this.db.get('exercises')]);
    for (const preference of this.db.get('exercisePreferences')) {
      const exercise = exercises.get(preference.id);
      if (exercise) exercises.set(exercise.id, { ...exercise, ...preference });
    }
    return exercises;
  }

  private get typesById(): Map<string, WorkoutType> {
    return byId(this.types);
  }
}
