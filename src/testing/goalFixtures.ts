import { groupBy, sortBy } from 'remeda';
import { monthOf } from '@/domain/calendar';
import { Ledger } from '@/domain/goals/Ledger';
import type { Exercise, Goal, Workout } from '@/domain/model';
import { lineOf, type MonthLines } from '@/domain/summary/lines';
import { aCompletedWorkout, anEntry, aWorkout } from './builders';

const EXERCISES: Record<string, Partial<Exercise>> = {
  squat: { typeId: 'strength', measure: 'strength', muscles: ['quads', 'glutes'] },
  'assisted-dip': { typeId: 'strength', measure: 'strength', loading: 'assisted', muscles: ['triceps'] },
  run: { typeId: 'running', measure: 'endurance', defaultRestSec: 0, muscles: ['quads'] },
  ride: { typeId: 'cycling', measure: 'endurance', defaultRestSec: 0 },
  plank: { typeId: 'strength', measure: 'time' },
};

export const EXERCISE_IDS = Object.keys(EXERCISES);

/** A few exercises of each measure, so that rules are tested apart from the bundled library. */
export function exerciseOf(id: string): Exercise {
  return {
    id,
    name: id,
    isBuiltIn: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    typeId: 'other',
    categoryId: null,
    measure: 'time',
    unitOverride: 'inherit',
    defaultRestSec: null,
    notes: '',
    ...EXERCISES[id],
  };
}

/** 100 km of running in January 2027, unless told otherwise. */
export function aGoal(values: Partial<Goal> = {}): Goal {
  return {
    id: 'goal',
    title: '100 km running',
    metric: 'total_distance',
    exerciseId: null,
    typeId: 'running',
    target: 100_000,
    unit: 'km',
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    ...values,
  };
}

export function aRun(
  date: string,
  km: number,
  durationSec: number | null = null,
  values: Partial<Workout> = {},
): Workout {
  const entry = anEntry('run', [{ distanceM: km * 1000, durationSec }]);
  return aCompletedWorkout(date, [entry], { name: 'Easy run', typeId: 'running', ...values });
}

export function aPlannedRun(date: string, km: number): Workout {
  return aWorkout(date, [anEntry('run', [{ distanceM: km * 1000 }])], {
    name: 'Long run',
    typeId: 'running',
  });
}

export function aSquatDay(date: string, weightKg: number, reps = 5, values: Partial<Workout> = {}): Workout {
  return aCompletedWorkout(date, [anEntry('squat', [{ weightKg, reps }])], { name: 'Leg day', ...values });
}

export function monthsOf(workouts: readonly Workout[]): MonthLines[] {
  const lines = sortBy(workouts, (workout) => workout.date).map(lineOf);
  return Object.values(groupBy(lines, (line) => monthOf(line.date)));
}

export function ledgerOf(goal: Goal, weekStart = 1): Ledger {
  return new Ledger(goal, weekStart, (id) => exerciseOf(id).typeId);
}
