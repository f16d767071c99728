import type { PlanSession, TrainingPlan } from '../planFormat';
import { easyRun, fullBodyA, km, minutes, workoutRun, TWELVE_WEEKS_TO_A_RACE } from './sessions';

const brick: PlanSession = {
  name: 'Long ride',
  typeId: 'cycling',
  notes: 'A steady ride. When a run follows, change shoes and go straight away, with short quick steps.',
  steps: [
    {
      exerciseId: 'long-ride',
      durationSec: minutes([45, 50, 55, 40, 60, 65, 75, 50, 80, 90, 50, 0]),
      effort: 4,
    },
    { exerciseId: 'brick-run', distanceM: km([0, 0, 1, 0, 1.5, 2, 2, 0, 2.5, 3, 2, 0]), effort: 6 },
  ],
};

const bikeIntervals: PlanSession = {
  name: 'Bike intervals',
  typeId: 'cycling',
  notes: 'At race effort, spinning easily between.',
  steps: [
    { exerciseId: 'easy-ride', durationSec: 900, isWarmUp: true },
    {
      exerciseId: 'bike-intervals',
      sets: [4, 5, 6, 3, 4, 4, 5, 3, 3, 3, 3, 3],
      durationSec: minutes([2, 2, 2, 2, 4, 5, 5, 3, 8, 10, 5, 2]),
      effort: 8,
      restSec: 120,
    },
  ],
};

const swimRepeats: PlanSession = {
  name: 'Swim repeats',
  typeId: 'swimming',
  notes: 'Drills first, then repeats at an even pace that you could hold in the race.',
  steps: [
    { exerciseId: 'swim', distanceM: 200, isWarmUp: true },
    { exerciseId: 'catch-up-drill', sets: 4, distanceM: 50, restSec: 20 },
    {
      exerciseId: 'freestyle',
      sets: [8, 10, 6, 6, 7, 8, 4, 5, 5, 3, 5, 4],
      distanceM: [50, 50, 100, 50, 100, 100, 200, 100, 200, 300, 100, 50],
      effort: 7,
      restSec: 20,
    },
  ],
};

const steadySwim: PlanSession = {
  name: 'Steady swim',
  typeId: 'swimming',
  notes: 'Without stopping. Look ahead every sixth stroke, as you will in open water.',
  steps: [
    { exerciseId: 'swim', distanceM: 200, isWarmUp: true },
    {
      exerciseId: 'freestyle',
      distanceM: [400, 450, 500, 400, 600, 700, 800, 500, 900, 1000, 750, 0],
      effort: 5,
    },
  ],
};

const tempo = workoutRun('Tempo run', 'Comfortably hard, a little slower than your 5 km pace.', {
  exerciseId: 'tempo-run',
  distanceM: km([1.5, 2, 2.3, 1.5, 2.5, 3, 3.5, 2, 4, 4, 2.5, 1]),
  effort: 7,
});

export const sprintTriathlon: TrainingPlan = {
  id: 'sprint-triathlon',
  name: 'Sprint triathlon',
  summary: 'Swim 750 m, ride 20 km and run 5 km, with runs off the bike and a weekly lift.',
  typeId: 'swimming',
  phases: TWELVE_WEEKS_TO_A_RACE,
  fewestDays: 4,
  usualDays: 5,
  writtenFor: { running: 4000, cycling: 45 * 60, swimming: 800 },
  days: [
    { role: 'long', sessions: [brick] },
    { role: 'other', sessions: [swimRepeats, easyRun(km([4, 4.3, 4.6, 3.5, 5, 5.5, 6, 4, 6.5, 6.5, 5, 3]))] },
    { role: 'legs', sessions: [fullBodyA, steadySwim] },
    { role: 'hard', sessions: [bikeIntervals] },
    { role: 'hard', sessions: [tempo] },
    {
      role: 'other',
      sessions: [
        {
          name: 'Swim drills',
          typeId: 'swimming',
          notes: 'Slow and tidy. This one is for feel, not fitness.',
          steps: [
            { exerciseId: 'swim', distanceM: 200, isWarmUp: true },
            { exerciseId: 'side-kick-drill', sets: 4, distanceM: 50, restSec: 20 },
            { exerciseId: 'single-arm-drill', sets: 4, distanceM: 50, restSec: 20 },
            { exerciseId: 'pull-set', sets: 6, distanceM: 50, effort: 4, restSec: 20 },
          ],
        },
      ],
    },
  ],
  race: {
    name: 'Sprint triathlon',
    typeId: 'other',
    notes: 'Start the swim calmly, drink on the bike, and expect heavy legs for the first kilometre.',
    steps: [
      { exerciseId: 'open-water-swim', distanceM: 750, effort: 7 },
      { exerciseId: 'bike-time-trial', distanceM: 20_000, effort: 8 },
      { exerciseId: 'running-race', distanceM: 5000, effort: 9 },
    ],
  },
};
