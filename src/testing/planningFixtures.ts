import type { Workout } from '@/domain/model';
import { usualOf } from '@/domain/planning/demands';
import type { PlanningTools } from '@/domain/planning/repeat';
import { sessionsOf } from '@/domain/planning/sessions';
import { exerciseOf, newId } from './workoutFixtures';

export const tools: PlanningTools = { exerciseOf, newId, settings: { unitSystem: 'metric' } };

export const sessionsFrom = (workouts: readonly Workout[]) =>
  sessionsOf(workouts, usualOf([], exerciseOf), exerciseOf);
