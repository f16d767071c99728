import { groupBy, sortBy } from 'remeda';
import { addDays, monthOf } from '@/domain/calendar';
import { builtInExercises } from '@/domain/library/builtIn';
import type { Entry, SetRecord, Workout } from '@/domain/model';
import { lineOf, type MonthLines } from '@/domain/summary/lines';
import { putWorkouts } from '@/domain/workout/days';
import { aCompletedWorkout, anEntry, aWorkout } from './builders';

let lastId = 0;
export const newId = () => `id-${(lastId += 1)}`;

const exercises = new Map(builtInExercises().map((exercise) => [exercise.id, exercise]));

export function exerciseOf(id: string) {
  const exercise = exercises.get(id);
  if (!exercise) throw new Error(`No built-in exercise has the id ${id}.`);
  return exercise;
}

export const entry = (exerciseId: string, sets: Partial<SetRecord>[] = [{}], rest: Partial<Entry> = {}) =>
  anEntry(exerciseId, sets, rest);

export const sets = (exerciseId: string, count: number, set: Partial<SetRecord>): Entry =>
  entry(exerciseId, Array(count).fill(set));

export const workout = (name: string, date: string, rest: Partial<Workout> = {}) =>
  aWorkout(date, [], { name, ...rest });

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

/** The week that the tests' clock is in. `day`, `legDay` and `run` count their days from it. */
export const MONDAY = '2027-01-04';
export const day = (offset: number) => addDays(MONDAY, offset);

export const legDay = (offset: number, rest: Partial<Workout> = {}) =>
  workout('Leg day', day(offset), { entries: [sets('squat', 4, { reps: 5, weightKg: 102.5 })], ...rest });

export const run = (offset: number, km: number, rest: Partial<Workout> = {}) =>
  workout(`Run ${km}`, day(offset), {
    typeId: 'running',
    entries: [sets('run', 1, { distanceM: km * 1000, done: rest.status === 'completed' })],
    ...rest,
  });

export const daysOf = (...workouts: Workout[]) => putWorkouts({}, workouts);

export function monthsOf(workouts: readonly Workout[]): MonthLines[] {
  const lines = sortBy(workouts, (workout) => workout.date).map(lineOf);
  return Object.values(groupBy(lines, (line) => monthOf(line.date)));
}
