import type { TrainingPlan } from '../planFormat';
import {
  easyRun,
  fullBodyA,
  fullBodyB,
  km,
  longRun,
  runningRace,
  workoutRun,
  TWELVE_WEEKS_TO_A_RACE,
} from './sessions';

const intervals = workoutRun(
  'Intervals',
  'At 5 km effort, and at 10 km pace from 1000 m up. Jog the rests.',
  {
    exerciseId: 'track-repeats',
    sets: [6, 7, 8, 4, 5, 5, 6, 4, 5, 4, 3, 4],
    distanceM: [400, 400, 400, 400, 600, 800, 800, 400, 1000, 1600, 1000, 400],
    effort: 8,
    restSec: 90,
  },
);

const tempo = workoutRun('Tempo run', 'Comfortably hard: you could say a few words, but not a sentence.', {
  exerciseId: 'tempo-run',
  distanceM: km([2, 2.5, 3, 2, 3, 3.5, 4, 2, 4.5, 5, 3, 0]),
  effort: 7,
});

export const tenKilometres: TrainingPlan = {
  id: 'ten-kilometres',
  name: '10 km with strength',
  summary: 'Intervals, a long run and lifting that gets heavier as it gets shorter.',
  typeId: 'running',
  phases: TWELVE_WEEKS_TO_A_RACE,
  fewestDays: 3,
  usualDays: 5,
  writtenFor: { running: 7000 },
  days: [
    { role: 'long', sessions: [longRun(km([7.5, 8, 8.7, 6.5, 9.5, 10.3, 11, 8, 12, 13, 8, 0]))] },
    { role: 'hard', sessions: [intervals] },
    { role: 'legs', sessions: [fullBodyA] },
    { role: 'other', sessions: [easyRun(km([4, 4.5, 5, 4, 5, 5.5, 6, 4, 6, 6, 5, 3]))] },
    { role: 'legs', sessions: [fullBodyB] },
    { role: 'hard', sessions: [tempo] },
  ],
  race: runningRace('10 km race', 10_000, 'Hold back for 2 km, settle until 8 km, then use what is left.'),
};
