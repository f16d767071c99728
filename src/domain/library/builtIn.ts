import { once } from 'remeda';
import type { Category, Exercise, WorkoutType } from '../model';
import categories from './data/categories.json';
import { exerciseData } from './data/exercises';
import types from './data/types.json';

// The bundled files are validated by a test, not at each launch.

export const DEFAULT_TYPE_ID = 'strength';

export const BUILT_IN = { isBuiltIn: true, createdAt: '2027-01-01T00:00:00.000Z' };

export const builtInTypes = types.map((type) => ({ ...type, ...BUILT_IN }) as WorkoutType);

export const builtInCategories: Category[] = categories.map((category) => ({ ...category, ...BUILT_IN }));

const EXERCISE_DEFAULTS = { unitOverride: 'inherit', defaultRestSec: null, notes: '', ...BUILT_IN };

export const builtInExercises = once((): Exercise[] =>
  exerciseData.flatMap(({ shared, exercises }) =>
    exercises.map((exercise) => ({ ...EXERCISE_DEFAULTS, ...shared, ...exercise }) as Exercise),
  ),
);
