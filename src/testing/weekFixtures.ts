import type { Entry, Exercise, SetRecord, Workout } from '@/domain/model';
import { putWorkouts } from '@/domain/workout/days';
import { anEntry, aWorkout } from './builders';

let lastId = 0;
export const newId = () => `id-${(lastId += 1)}`;

const EXERCISES: Record<string, Partial<Exercise>> = {
  squat: { name: 'Squat', typeId: 'strength', measure: 'strength' },
  lunge: { name: 'Lunge', typeId: 'strength', measure: 'strength' },
  plank: { name: 'Plank', typeId: 'strength', measure: 'time' },
  sled: { name: 'Sled Push', typeId: 'strength', loading: 'carried', distanceScale: 'short' },
  run: { name: 'Run', typeId: 'running' },
  track: { name: 'Track Repeats', typeId: 'running', distanceScale: 'track' },
  swim: { name: 'Freestyle', typeId: 'swimming', distanceScale: 'short' },
  flow: { name: 'Flow', typeId: 'yoga', measure: 'time' },
};

export const exerciseOf = (id: string) =>
  ({ id, measure: 'endurance', unitOverride: 'inherit', ...EXERCISES[id] }) as Exercise;

export const entry = (exerciseId: string, sets: Partial<SetRecord>[] = [{}], rest: Partial<Entry> = {}) =>
  anEntry(exerciseId, sets, rest);

export const workout = (name: string, date: string, rest: Partial<Workout> = {}) =>
  aWorkout(date, [], { name, ...rest });

export const daysOf = (...workouts: Workout[]) => putWorkouts({}, workouts);
