import type { PlanSession, PlanStep, TrainingPlan, Weekly } from '../planFormat';

// The parts that the plans share.

export const TWELVE_WEEKS_TO_A_RACE: TrainingPlan['phases'] = [
  'base',
  'base',
  'base',
  'easy',
  'build',
  'build',
  'build',
  'easy',
  'peak',
  'peak',
  'taper',
  'race',
];

export const km = (weeks: number[]): number[] => weeks.map((each) => each * 1000);
export const minutes = (weeks: number[]): number[] => weeks.map((each) => each * 60);

/** Eights, then fives, then triples, each well short of failure. There is no lifting in race week. */
export function mainLift(exerciseId: string): PlanStep {
  return {
    exerciseId,
    sets: { base: 3, build: 4, peak: 3, easy: 2, taper: 2, race: 0 },
    reps: { base: 8, build: 5, peak: 3, easy: 5, taper: 3, race: 0 },
    share: { base: 0.65, build: 0.73, peak: 0.8, easy: 0.65, taper: 0.75, race: 0 },
    restSec: 150,
  };
}

const ACCESSORY_SETS = { base: 3, build: 3, peak: 2, easy: 2, taper: 1, race: 0 };

export function accessory(exerciseId: string, reps: number): PlanStep {
  return { exerciseId, sets: ACCESSORY_SETS, reps, effort: 7, restSec: 90 };
}

export function hold(exerciseId: string, durationSec: number): PlanStep {
  return { exerciseId, sets: ACCESSORY_SETS, durationSec, restSec: 45 };
}

export function lifting(name: string, steps: PlanStep[]): PlanSession {
  const notes = 'Warm up to the first lift. End every set with two or three good reps left.';
  return { name, typeId: 'strength', notes, steps };
}

export const fullBodyA = lifting('Full body A', [
  mainLift('squat'),
  mainLift('bench-press'),
  accessory('romanian-deadlift', 8),
  accessory('dumbbell-row', 10),
  accessory('single-leg-calf-raise', 12),
  hold('side-plank', 30),
]);

export const fullBodyB = lifting('Full body B', [
  { ...mainLift('deadlift'), reps: { base: 5, build: 4, peak: 3, easy: 4, taper: 2, race: 0 } },
  mainLift('overhead-press'),
  accessory('bulgarian-split-squat', 8),
  accessory('lat-pulldown', 10),
  accessory('seated-calf-raise', 12),
  accessory('dead-bug', 10),
]);

export const warmUpJog: PlanStep = { exerciseId: 'warm-up-jog', distanceM: 1500, isWarmUp: true };
const coolDownJog: PlanStep = { exerciseId: 'cool-down-jog', distanceM: 1000, isWarmUp: true };

export function easyRun(distanceM: Weekly): PlanSession {
  return {
    name: 'Easy run',
    typeId: 'running',
    notes: 'Slow enough to talk in whole sentences.',
    steps: [{ exerciseId: 'easy-run', distanceM, effort: 3 }],
  };
}

export function longRun(distanceM: Weekly): PlanSession {
  return {
    name: 'Long run',
    typeId: 'running',
    notes: 'Easy from start to finish, and walk breaks are fine. Take a drink beyond an hour.',
    steps: [{ exerciseId: 'long-run', distanceM, effort: 4 }],
  };
}

export function workoutRun(name: string, notes: string, work: PlanStep): PlanSession {
  return { name, typeId: 'running', notes, steps: [warmUpJog, work, coolDownJog] };
}

export function easyRide(durationSec: Weekly): PlanSession {
  return {
    name: 'Easy ride',
    typeId: 'cycling',
    notes: 'A light gear and a quick cadence, indoors or out. A brisk walk or an easy row does as well.',
    steps: [{ exerciseId: 'easy-ride', durationSec, effort: 3 }],
  };
}

export function runningRace(name: string, distanceM: number, notes: string): PlanSession {
  return { name, typeId: 'running', notes, steps: [{ exerciseId: 'running-race', distanceM, effort: 9 }] };
}
