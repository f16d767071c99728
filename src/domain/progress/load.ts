import { mapValues } from 'remeda';
import type { ExerciseLookup } from '../model';
import { easySecPerKm } from '../pace';
import type { ExerciseLine, WorkoutLine } from '../summary/lines';

/** Habits are taken from this many days. It is also long enough for usual load to forget what came before. */
export const LOOK_BACK_DAYS = 180;
const DEFAULT_EFFORT = 5;
/** The time under load of a set that is counted in reps. */
const SET_SEC = 40;

/** How this athlete usually trains. It fills in what a workout does not say. */
export interface Habits {
  effortByType: Readonly<Record<string, number>>;
  secPerKmByExercise: Readonly<Record<string, number>>;
}

export interface LoadContext {
  exerciseOf: ExerciseLookup;
  defaultRestSec: number;
  habits: Habits;
}

export interface WorkoutLoad {
  minutes: number;
  /** Effort (1 to 10) × minutes: one scale for every sport. */
  load: number;
  /** The workout has no rating, so its effort is a guess. */
  isEstimated: boolean;
}

type Ratios = Record<string, { sum: number; per: number }>;

function addTo(ratios: Ratios, key: string, amount: number, per: number): void {
  const ratio = (ratios[key] ??= { sum: 0, per: 0 });
  ratio.sum += amount;
  ratio.per += per;
}

/** The mean effort per type and pace per exercise among the completed workouts. */
export function habitsOf(lines: readonly WorkoutLine[]): Habits {
  const efforts: Ratios = {};
  const paces: Ratios = {};
  for (const line of lines) {
    if (line.status !== 'completed') continue;
    if (line.effort) addTo(efforts, line.typeId, line.effort, 1);
    for (const { exerciseId, paceSecPerKm, distanceM } of line.exercises) {
      if (paceSecPerKm) addTo(paces, exerciseId, paceSecPerKm * distanceM, distanceM);
    }
  }
  return {
    effortByType: mapValues(efforts, ({ sum, per }) => sum / per),
    secPerKmByExercise: mapValues(paces, ({ sum, per }) => sum / per),
  };
}

function exerciseSeconds(line: ExerciseLine, { exerciseOf, defaultRestSec, habits }: LoadContext): number {
  if (line.pacedSec) return line.pacedSec;
  if (line.durationSec > 0) return line.durationSec;
  const exercise = exerciseOf(line.exerciseId);
  const restSec = line.restSec ?? exercise.defaultRestSec ?? defaultRestSec;
  if (line.distanceM === 0) return line.sets * (SET_SEC + restSec);
  const secPerKm = habits.secPerKmByExercise[line.exerciseId] ?? easySecPerKm(exercise.typeId);
  return (line.distanceM / 1000) * secPerKm + (line.sets - 1) * restSec;
}

/** The workout's own time, else its sets', else an estimate from its distances, sets and rests. */
export function minutesOf(line: WorkoutLine, context: LoadContext): number {
  if (line.durationSec) return line.durationSec / 60;
  return line.exercises.reduce((seconds, each) => seconds + exerciseSeconds(each, context), 0) / 60;
}

export function loadOf(line: WorkoutLine, context: LoadContext): WorkoutLoad {
  const minutes = minutesOf(line, context);
  const effort = line.effort ?? context.habits.effortByType[line.typeId] ?? DEFAULT_EFFORT;
  return { minutes, load: effort * minutes, isEstimated: line.effort === undefined };
}
