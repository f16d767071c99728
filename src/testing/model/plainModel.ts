import { sumBy } from 'remeda';
import type { UserData, Workout } from '@/domain/model';

// What the app should hold, in a form that knows nothing of storage.

export interface PlainEntry {
  exerciseId: string;
  sets: { kg: number | null; done: boolean }[];
}

export interface PlainWorkout {
  date: string;
  name: string;
  status: Workout['status'];
  origin: 'user' | 'plan' | 'import';
  entries: PlainEntry[];
}

export interface Model {
  /** By date, then slot. */
  workouts: PlainWorkout[];
  categories: string[];
  goalTargets: number[];
  hasPlan: boolean;
  hasImport: boolean;
  restSec: number;
}

export const EMPTY_MODEL: Model = {
  workouts: [],
  categories: [],
  goalTargets: [],
  hasPlan: false,
  hasImport: false,
  restSec: 90,
};

/** Every weighted set has this many. */
export const REPS = 5;

export function plainOf({ date, name, status, origin, entries }: Workout): PlainWorkout {
  return {
    date,
    name,
    status,
    origin: origin ? 'import' : 'user',
    entries: entries.map(({ exerciseId, sets }) => ({
      exerciseId,
      sets: sets.map(({ weightKg, done }) => ({ kg: weightKg, done })),
    })),
  };
}

export function modelOf({ workouts, categories, goals, plans, imports, settings }: UserData): Model {
  return {
    workouts: workouts.map((workout) => ({
      ...plainOf(workout),
      ...(plans.some(({ id }) => id === workout.planId) && { origin: 'plan' }),
    })),
    categories: categories.map(({ name }) => name),
    goalTargets: goals.map(({ target }) => target),
    hasPlan: plans.length > 0,
    hasImport: imports.length > 0,
    restSec: settings.defaultRestSec,
  };
}

export const setsOf = ({ entries }: Pick<PlainWorkout, 'entries'>) => entries.flatMap(({ sets }) => sets);

export function volumeOf({ workouts }: Model): number {
  const sets = workouts.filter(({ status }) => status === 'completed').flatMap(setsOf);
  return sumBy(sets, ({ kg, done }) => (done ? (kg ?? 0) * REPS : 0));
}
