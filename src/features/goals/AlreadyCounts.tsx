import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { sumBy } from 'remeda';
import { formatAmount } from '@/domain/goals/describe';
import type { Goal } from '@/domain/model';
import { countOf } from '@/domain/text';
import { Text } from '@/ui/Text';
import { useMonths } from '../useMonths';
import { useStores } from '../useStores';

/** What the workouts done so far bring to a goal that is being edited. */
export const AlreadyCounts = observer(function AlreadyCounts({ goal }: { goal: Goal }) {
  const { goals } = useStores();
  const { startDate, endDate } = goal;
  const span = useMemo(() => goals.spanOf([{ startDate, endDate }]), [goals, startDate, endDate]);
  useMonths(span);
  const { value = null, tallies = [] } = goals.preview(goal, span) ?? {};
  const workouts = countOf(
    sumBy(tallies, (tally) => tally.done.length),
    'workout',
  );
  const counted =
    value && (goal.unit === 'sessions' ? workouts : `${formatAmount(goal, value)} from ${workouts}`);
  return (
    <Text variant="caption" tone="muted" center>
      {counted ? `Already counts: ${counted}` : 'No workout counts yet'}
    </Text>
  );
});
