import type { TrainingPlan } from '../planFormat';
import { easyRun, fullBodyA, fullBodyB, km, longRun, runningRace, workoutRun } from './sessions';

const threshold = workoutRun(
  'Tempo run',
  'At the pace you could hold for an hour, and at race pace from 3 km up.',
  {
    exerciseId: 'tempo-run',
    sets: [3, 4, 5, 3, 3, 4, 3, 3, 4, 2, 3, 3, 2, 3, 2, 2],
    distanceM: km([1, 1, 1, 1, 1.5, 1.5, 2, 1, 2, 3, 3, 1, 4, 3, 2, 1]),
    effort: 7,
    restSec: 120,
  },
);

const hills = workoutRun('Hill repeats', 'Strong and tall up a moderate slope. Jog back down.', {
  exerciseId: 'hill-repeats',
  sets: [5, 6, 7, 4, 8, 8, 10, 4, 8, 10, 10, 4, 8, 6, 4, 0],
  distanceM: 200,
  effort: 8,
  restSec: 90,
});

export const halfMarathon: TrainingPlan = {
  id: 'half-marathon',
  name: 'Half marathon with strength',
  summary: 'A long run that builds to 20 km, tempo work, and enough lifting to stay strong.',
  typeId: 'running',
  // prettier-ignore
  phases: [
    'base', 'base', 'base', 'easy', 'base', 'base', 'base', 'easy',
    'build', 'build', 'build', 'easy', 'peak', 'peak', 'taper', 'race',
  ],
  fewestDays: 4,
  usualDays: 5,
  writtenFor: { running: 9000 },
  days: [
    {
      role: 'long',
      sessions: [longRun(km([9.7, 10.5, 11.3, 8, 12, 13, 14, 10, 15, 16, 17.3, 12, 18.7, 20, 12, 0]))],
    },
    { role: 'hard', sessions: [threshold] },
    { role: 'legs', sessions: [fullBodyA] },
    { role: 'other', sessions: [easyRun(km([5, 5.5, 6, 5, 6, 6.5, 7, 5, 7, 7.5, 8, 6, 8, 8, 6, 4]))] },
    { role: 'legs', sessions: [fullBodyB] },
    { role: 'hard', sessions: [hills] },
  ],
  race: runningRace(
    'Half marathon',
    21_097.5,
    'Run the first 5 km a little slower than you want to. Drink early.',
  ),
};
