import { addDays } from '@/domain/calendar';
import { builtInExercises } from '@/domain/library/builtIn';
import type { Entry, SetRecord, Workout } from '@/domain/model';
import { usualOf } from '@/domain/planning/demands';
import type { PlanningTools } from '@/domain/planning/repeat';
import { sessionsOf } from '@/domain/planning/sessions';
import { entry, newId, workout } from './weekFixtures';

export const MONDAY = '2027-01-04';
export const day = (offset: number) => addDays(MONDAY, offset);

const exercises = new Map(builtInExercises().map((exercise) => [exercise.id, exercise]));

export function exerciseOf(id: string) {
  const exercise = exercises.get(id);
  if (!exercise) throw new Error(`No built-in exercise has the id ${id}.`);
  return exercise;
}

export const tools: PlanningTools = { exerciseOf, newId, settings: { unitSystem: 'metric' } };

export const sets = (exerciseId: string, count: number, set: Partial<SetRecord>): Entry =>
  entry(exerciseId, Array(count).fill(set));

export const legDay = (offset: number, rest: Partial<Workout> = {}) =>
  workout('Leg day', day(offset), { entries: [sets('squat', 4, { reps: 5, weightKg: 102.5 })], ...rest });

export const run = (offset: number, km: number, rest: Partial<Workout> = {}) =>
  workout(`Run ${km}`, day(offset), {
    typeId: 'running',
    entries: [sets('run', 1, { distanceM: km * 1000, done: rest.status === 'completed' })],
    ...rest,
  });

export const sessionsFrom = (workouts: readonly Workout[]) =>
  sessionsOf(workouts, usualOf([], exerciseOf), exerciseOf);
