import { useMemo } from 'react';
import { describeCounted } from '@/domain/goals/describe';
import type { Goal } from '@/domain/model';
import { useMonths } from '../useMonths';
import { useStores } from '../useStores';

/** What the workouts done so far bring to a goal that is being edited. Call it from an observer. */
export function useAlreadyCounted(goal: Goal): string {
  const { goals } = useStores();
  const { startDate, endDate } = goal;
  const span = useMemo(() => goals.spanOf([{ startDate, endDate }]), [goals, startDate, endDate]);
  useMonths(span);
  const standing = goals.preview(goal, span);
  return standing ? describeCounted(standing) : 'Counting…';
}
