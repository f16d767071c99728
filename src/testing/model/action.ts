import type { Workout } from '@/domain/model';
import type { Commit } from '@/state/data/Database';
import type { Stores } from '@/state/Stores';
import { anEntry, aWorkout } from '../builders';
import { REPS, type Model, type PlainWorkout } from './plainModel';

/** Across a month's end and a year's, and far from the week that launch loads. */
export const DATES = [
  '2026-03-09',
  '2026-12-31',
  '2027-01-01',
  '2027-01-07',
  '2027-01-08',
  '2027-06-30',
] as const;

/** A backup file, and what the app held when it was made. */
export interface KeptBackup {
  text: string;
  model: Model;
}

export interface Input {
  date: string;
  /** From 0 to 600. It picks the workout too. */
  amount: number;
  backup: KeptBackup;
}

/** The commit, where the action offers Undo. */
export type Outcome = Commit | null | undefined;

/** What a user does, twice over: through the real stores, and to the plain model. */
export interface Action {
  when?: (model: Model, input: Input) => boolean;
  /** Whether it works on a workout, which the test loads and hands over as a screen would. */
  needs?: (workout: PlainWorkout, input: Input) => boolean;
  run: (app: Stores, input: Input, workout: Workout) => Outcome | Promise<Outcome>;
  expect: (model: Model, input: Input, workout: PlainWorkout) => unknown;
}

export const any = () => true;
export const hasStatus = (status: Workout['status']) => (workout: PlainWorkout) => workout.status === status;
export const isUndone = ({ done }: { done: boolean }) => !done;

export const workoutOf = (date: string, kg: number) =>
  aWorkout(date, [
    anEntry(
      'squat',
      [kg, kg + 5].map((weightKg) => ({ weightKg, reps: REPS })),
    ),
    anEntry('plank', [{ durationSec: 30 }, { durationSec: 30 }]),
  ]);
export const onEveryDay = (kg: number) => DATES.map((date) => workoutOf(date, kg));

export const plannedCopy = ({ name, entries }: PlainWorkout, date: string): PlainWorkout => ({
  date,
  name,
  status: 'planned',
  origin: 'user',
  entries: entries.map(({ exerciseId, sets }) => ({
    exerciseId,
    sets: sets.map(({ kg }) => ({ kg, done: false })),
  })),
});

export function drop(model: Model, isDropped: (workout: PlainWorkout) => boolean) {
  const dropped = model.workouts.filter(isDropped);
  model.workouts = model.workouts.filter((workout) => !isDropped(workout));
  return dropped;
}
export const take = (model: Model, workout: PlainWorkout) => drop(model, (other) => other === workout);
