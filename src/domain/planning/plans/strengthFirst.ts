import type { PlanStep, TrainingPlan } from '../planFormat';
import { accessory, easyRide, easyRun, hold, km, lifting, mainLift, minutes } from './sessions';

/** A set more than when lifting comes second, and heavier. */
function priorityLift(exerciseId: string): PlanStep {
  return {
    ...mainLift(exerciseId),
    sets: { base: 4, build: 5, peak: 4, easy: 2, taper: 2, race: 0 },
    share: { base: 0.67, build: 0.75, peak: 0.83, easy: 0.65, taper: 0.75, race: 0 },
    restSec: 180,
  };
}

const squatDay = lifting('Squat day', [
  priorityLift('squat'),
  accessory('romanian-deadlift', 8),
  accessory('walking-lunge', 10),
  accessory('standing-calf-raise', 12),
  accessory('hanging-knee-raise', 10),
]);

const benchDay = lifting('Bench day', [
  priorityLift('bench-press'),
  accessory('barbell-row', 8),
  accessory('dumbbell-shoulder-press', 10),
  accessory('lat-pulldown', 10),
  accessory('face-pull', 15),
]);

const deadliftDay = lifting('Deadlift day', [
  {
    ...priorityLift('deadlift'),
    sets: { base: 3, build: 4, peak: 3, easy: 2, taper: 2, race: 0 },
    reps: { base: 6, build: 4, peak: 2, easy: 4, taper: 2, race: 0 },
  },
  accessory('front-squat', 6),
  accessory('dumbbell-bench-press', 10),
  accessory('lying-leg-curl', 10),
  hold('plank', 45),
]);

const pressDay = lifting('Press day', [
  priorityLift('overhead-press'),
  accessory('pull-up', 6),
  accessory('incline-dumbbell-bench-press', 10),
  accessory('seated-cable-row', 10),
  accessory('lateral-raise', 15),
]);

export const strengthFirst: TrainingPlan = {
  id: 'strength-first',
  name: 'Strength first',
  summary: 'Eights, fives and triples on the big lifts, with easy cardio that leaves them alone.',
  typeId: 'strength',
  phases: ['base', 'base', 'base', 'easy', 'build', 'build', 'build', 'easy', 'peak', 'peak', 'peak', 'easy'],
  fewestDays: 3,
  usualDays: 4,
  writtenFor: { running: 4000 },
  days: [
    { role: 'legs', sessions: [squatDay] },
    { role: 'other', sessions: [benchDay, easyRun(km([3, 3.5, 4, 3, 4, 4.3, 4.5, 3, 4.5, 4.5, 4, 3]))] },
    { role: 'legs', sessions: [deadliftDay] },
    {
      role: 'other',
      sessions: [pressDay, easyRide(minutes([20, 25, 30, 20, 30, 30, 30, 20, 30, 30, 25, 20]))],
    },
    { role: 'other', sessions: [easyRun(km([4, 4.3, 4.6, 3.5, 5, 5.5, 6, 4, 6, 6, 5, 4]))] },
  ],
};
