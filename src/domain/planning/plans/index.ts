import type { TrainingPlan } from '../planFormat';
import { fitnessRace } from './fitnessRace';
import { halfMarathon } from './halfMarathon';
import { hybridStart } from './hybridStart';
import { sprintTriathlon } from './sprintTriathlon';
import { strengthFirst } from './strengthFirst';
import { tenKilometres } from './tenKilometres';

export const builtInPlans: readonly TrainingPlan[] = [
  hybridStart,
  tenKilometres,
  halfMarathon,
  sprintTriathlon,
  fitnessRace,
  strengthFirst,
];
