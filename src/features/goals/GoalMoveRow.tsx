import type { ReactElement } from 'react';
import { formatAmount } from '@/domain/goals/describe';
import { isSum } from '@/domain/goals/metrics';
import type { GoalMove } from '@/domain/goals/moves';
import { GoalSummary } from './GoalSummary';

/** What a finished workout did for a goal. */
export function GoalMoveRow({ move: { goal, amount, after, isReached } }: { move: GoalMove }): ReactElement {
  const step = isSum(goal) ? `+${formatAmount(goal, amount)}` : 'Best so far';
  return <GoalSummary goal={goal} value={after} detail={isReached ? 'Goal reached' : step} />;
}
