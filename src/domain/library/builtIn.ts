import { once } from 'remeda';
import type { Category, Exercise, WorkoutType } from '../model';
import categories from './data/categories.json';
import exercises from './data/exercises.json';
import types from './data/types.json';

// The bundled files are validated by a test, not at each launch.

export const DEFAULT_TYPE_ID = 'strength';

const BUILT_IN = { isBuiltIn: true, createdAt: '2027-01-01T00:00:00.000Z' };

export const builtInTypes = types.map((type) => ({ ...type, ...BUILT_IN }) as WorkoutType);

export const builtInCategories: Category[] = categories.map((category) => ({ ...category, ...BUILT_IN }));

export const builtInExercises = once((): Exercise[] =>
  exercises.map(
    (exercise) =>
      ({
        categoryId: null,
        unitOverride: 'inherit',
        defaultRestSec: null,
        notes: '',
        ...exercise,
        ...BUILT_IN,
      }) as Exercise,
  ),
);
