import type { TrainingPlan } from '../planFormat';
import { easyRide, easyRun, fullBodyA, fullBodyB, km, longRun, minutes } from './sessions';

export const hybridStart: TrainingPlan = {
  id: 'hybrid-start',
  name: 'Hybrid start',
  summary: 'Two full-body lifts and easy running, for a first go at doing both.',
  typeId: 'other',
  phases: ['base', 'base', 'base', 'easy', 'build', 'build', 'build', 'easy'],
  fewestDays: 3,
  usualDays: 4,
  writtenFor: { running: 4000 },
  days: [
    { role: 'long', sessions: [longRun(km([4, 4.3, 4.7, 3.5, 5, 5.5, 6, 4.5]))] },
    { role: 'legs', sessions: [fullBodyA] },
    { role: 'legs', sessions: [fullBodyB] },
    { role: 'other', sessions: [easyRun(km([3, 3, 3.5, 2.5, 3.5, 4, 4, 3]))] },
    {
      role: 'other',
      sessions: [
        easyRide(minutes([30, 35, 40, 30, 40, 45, 50, 30])),
        {
          name: 'Mobility',
          typeId: 'mobility',
          notes: 'Hips, ankles and upper back, after the ride.',
          steps: [{ exerciseId: 'mobility-flow', durationSec: 900 }],
        },
      ],
    },
  ],
};
