import { randomUUID } from 'node:crypto';
import type { Entry, SetRecord, Workout } from '@/domain/model';
import { newSet } from '@/domain/workout/sets';
import { logAsDone } from '@/domain/workout/status';
import { newWorkout } from '@/domain/workout/workouts';

export function anEntry(exerciseId: string, sets: Partial<SetRecord>[], values: Partial<Entry> = {}): Entry {
  return {
    id: randomUUID(),
    exerciseId,
    notes: '',
    restSec: null,
    sets: sets.map((set) => newSet(randomUUID, set)),
    ...values,
  };
}

export function aWorkout(date: string, entries: Entry[] = [], values: Partial<Workout> = {}): Workout {
  return newWorkout({ id: randomUUID(), date, name: 'Workout', entries, ...values });
}

export function aCompletedWorkout(
  date: string,
  entries: Entry[] = [],
  values: Partial<Workout> = {},
): Workout {
  return logAsDone(aWorkout(date, entries, values), `${date}T12:00:00.000Z`);
}
