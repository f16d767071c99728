import type { PlanSession, PlanStep, TrainingPlan } from '../planFormat';
import {
  easyRun,
  fullBodyA,
  fullBodyB,
  km,
  longRun,
  warmUpJog,
  workoutRun,
  TWELVE_WEEKS_TO_A_RACE,
} from './sessions';

const ROUNDS = [2, 3, 3, 2, 3, 4, 4, 2, 4, 4, 3, 1];

const runsAndStations: PlanSession = {
  name: 'Runs and stations',
  typeId: 'conditioning',
  notes:
    'Run straight out of each round, at race pace. Build the sled and the carries up to your race weights.',
  isCircuit: true,
  steps: [
    warmUpJog,
    {
      exerciseId: 'station-run',
      sets: ROUNDS,
      distanceM: [600, 600, 800, 600, 1000, 800, 1000, 800, 1000, 1000, 1000, 1000],
      effort: 7,
    },
    { exerciseId: 'sled-push', sets: ROUNDS, distanceM: 25 },
    { exerciseId: 'burpee-broad-jump', sets: ROUNDS, distanceM: 20 },
    { exerciseId: 'sandbag-lunge', sets: ROUNDS, distanceM: 25 },
    {
      exerciseId: 'wall-ball',
      sets: ROUNDS,
      reps: [15, 15, 15, 15, 20, 20, 20, 15, 25, 25, 20, 15],
      restSec: 120,
    },
  ],
};

const ERG_ROUNDS = [2, 3, 3, 2, 3, 3, 4, 2, 4, 3, 2, 0];
const ERG_METRES = [400, 400, 500, 400, 500, 750, 750, 500, 750, 1000, 500, 0];

const ergsAndCarries: PlanSession = {
  name: 'Ergs and carries',
  typeId: 'conditioning',
  notes: 'Keep the same split on every round, and do not put the weights down.',
  isCircuit: true,
  steps: [
    { exerciseId: 'ski-erg', sets: ERG_ROUNDS, distanceM: ERG_METRES, effort: 6 },
    { exerciseId: 'sled-pull', sets: ERG_ROUNDS, distanceM: 25 },
    { exerciseId: 'indoor-row', sets: ERG_ROUNDS, distanceM: ERG_METRES, effort: 6 },
    { exerciseId: 'farmers-carry', sets: ERG_ROUNDS, distanceM: 50, restSec: 90 },
  ],
};

const kilometres = workoutRun(
  '1 km repeats',
  'A little faster than race pace, and the last as fast as the first.',
  {
    exerciseId: 'track-repeats',
    sets: [3, 3, 4, 2, 4, 5, 5, 3, 6, 6, 3, 0],
    distanceM: 1000,
    effort: 8,
    restSec: 90,
  },
);

const STATIONS: PlanStep[] = [
  { exerciseId: 'ski-erg', distanceM: 1000 },
  { exerciseId: 'sled-push', distanceM: 50 },
  { exerciseId: 'sled-pull', distanceM: 50 },
  { exerciseId: 'burpee-broad-jump', distanceM: 80 },
  { exerciseId: 'indoor-row', distanceM: 1000 },
  { exerciseId: 'farmers-carry', distanceM: 200 },
  { exerciseId: 'sandbag-lunge', distanceM: 100 },
  { exerciseId: 'wall-ball', reps: 100 },
];

export const fitnessRace: TrainingPlan = {
  id: 'fitness-race',
  name: 'Fitness race',
  summary: 'Eight runs and eight stations: sleds, ergs, carries and running on tired legs.',
  typeId: 'conditioning',
  phases: TWELVE_WEEKS_TO_A_RACE,
  fewestDays: 4,
  usualDays: 5,
  writtenFor: { running: 6000 },
  days: [
    { role: 'long', sessions: [longRun(km([6.5, 7, 7.5, 6, 8, 8.7, 9.5, 7, 10.3, 11, 7, 0]))] },
    { role: 'hard', sessions: [runsAndStations] },
    { role: 'legs', sessions: [fullBodyA] },
    { role: 'other', sessions: [ergsAndCarries, easyRun(km([3, 3, 4, 3, 4, 4, 5, 3, 5, 5, 4, 3]))] },
    { role: 'hard', sessions: [kilometres] },
    { role: 'legs', sessions: [fullBodyB] },
  ],
  race: {
    name: 'Fitness race',
    typeId: 'conditioning',
    notes: 'Take the first two runs easier than feels right: the sleds come early.',
    steps: STATIONS.flatMap((station) => [
      { exerciseId: 'station-run', distanceM: 1000, effort: 8 },
      station,
    ]),
  },
};
