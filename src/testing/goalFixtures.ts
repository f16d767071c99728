import { Ledger } from '@/domain/goals/Ledger';
import type { Goal } from '@/domain/model';
import { exerciseOf } from './workoutFixtures';

/** 100 km of running in January 2027, unless told otherwise. */
export function aGoal(values: Partial<Goal> = {}): Goal {
  return {
    id: 'goal',
    title: '100 km running',
    metric: 'total_distance',
    exerciseId: null,
    typeId: 'running',
    target: 100_000,
    unit: 'km',
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    ...values,
  };
}

export function ledgerOf(goal: Goal, weekStart = 1): Ledger {
  return new Ledger(goal, weekStart, exerciseOf);
}
