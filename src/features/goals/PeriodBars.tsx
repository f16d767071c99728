import { observer } from 'mobx-react-lite';
import { formatDate } from '@/domain/calendar';
import { formatProgress } from '@/domain/goals/describe';
import { fromGoalStored } from '@/domain/goals/metrics';
import type { Goal } from '@/domain/model';
import { joinDetails } from '@/domain/text';
import { Legend } from '@/ui/chart/Legend';
import { StackedBars } from '@/ui/chart/StackedBars';
import { Card } from '@/ui/layout';
import { Heading } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useStores } from '../useStores';
import { goalAxis } from './goalAxis';
import { useGoalScope } from './useGoalScope';

const PERIODS_SHOWN = 12;

/** How a repeating goal went in its latest weeks or months. */
export const PeriodBars = observer(function PeriodBars({ goal }: { goal: Goal }) {
  const results = useStores().goals.recentPeriods(goal, PERIODS_SHOWN);
  const reached = useGoalScope(goal).colors.solid;
  const short = useTheme().colors.outline;
  const isWeekly = goal.repeat === 'weekly';
  const title = isWeekly ? 'Recent weeks' : 'Recent months';
  const bars = results.map(({ period: { from }, value, isReached }) => ({
    label: formatDate(from, isWeekly ? 'day' : 'month'),
    text: joinDetails(
      isWeekly ? `Week of ${formatDate(from, 'day')}` : formatDate(from, 'monthAndYear'),
      formatProgress(goal, value),
    ),
    parts: [{ value: fromGoalStored(value ?? 0, goal.unit), color: isReached ? reached : short }],
  }));
  if (results.length < 2) return null;
  return (
    <Card gap="sm">
      <Heading>{title}</Heading>
      <StackedBars
        label={`${title}: target reached in ${results.filter((each) => each.isReached).length} of ${results.length}`}
        {...goalAxis(goal)}
        height={130}
        bars={bars}
        target={fromGoalStored(goal.target, goal.unit)}
      />
      <Legend
        items={[
          { label: 'Reached', color: reached },
          { label: 'Not reached', color: short },
        ]}
      />
    </Card>
  );
});
