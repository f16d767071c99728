import { observer } from 'mobx-react-lite';
import { dayNumber, formatNearDate } from '@/domain/calendar';
import { formatAmount, formatProgress, formatValue } from '@/domain/goals/describe';
import { fromGoalStored, isSum } from '@/domain/goals/metrics';
import { originOf, projectionOf } from '@/domain/goals/outlook';
import { countedIn, stepsOf, type Standing, type Step } from '@/domain/goals/standing';
import type { IsoDate } from '@/domain/model';
import { countOf, joinDetails } from '@/domain/text';
import { dateTicks } from '@/ui/chart/dateTicks';
import { Legend } from '@/ui/chart/Legend';
import { LineChart, type Point, type Series } from '@/ui/chart/LineChart';
import { Stack } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { useStores } from '../useStores';
import { goalAxis } from './goalAxis';
import { useGoalScope } from './useGoalScope';

const SHORTEST_AXIS_DAYS = 6;
/** About one for every two points of a phone's width. */
const MOST_STEPS = 150;

interface GoalChartProps {
  standing: Standing;
  /** For the list: lower, and without a legend. */
  compact?: boolean;
}

/** The line of a goal's progress, where the plan takes it, the target and an even pace toward it. */
export const GoalChart = observer(function GoalChart({ standing, compact }: GoalChartProps) {
  const { goal, period, value } = standing;
  const { today } = useStores().clock;
  const { solid } = useGoalScope(goal).colors;
  const { outline, success } = useTheme().colors;
  const pointAt = (date: IsoDate, stored: number): Point => ({
    x: dayNumber(date),
    y: fromGoalStored(stored, goal.unit),
  });
  const pointOf = (step: Step): Point => pointAt(step.line.date, step.value);
  const textOf = (step: Step | undefined, note?: string): string =>
    step ? joinDetails(formatNearDate(step.line.date, today), formatValue(goal, step.value), note) : '';

  const steps = stepsOf(standing, MOST_STEPS);
  const ahead = projectionOf(standing, today)?.steps ?? [];
  const origin = originOf(standing);
  const start = isSum(goal) ? [pointAt(period.from, 0)] : [];
  const done = [...start, ...steps.map(pointOf)];
  const now = dayNumber(period.to && period.to < today ? period.to : today);
  const latest = done.at(-1);
  if (latest && latest.x < now) done.push({ x: now, y: latest.y });
  const planned = [...done.slice(-1), ...ahead.map(pointOf)];

  const first = dayNumber(period.from);
  const last = period.to
    ? dayNumber(period.to)
    : Math.max(first + SHORTEST_AXIS_DAYS, now, planned.at(-1)?.x ?? 0);
  const target = pointAt(period.from, goal.target);
  const evenPace = origin && period.to ? [pointAt(origin.date, origin.value), { ...target, x: last }] : [];
  const joins = planned.length - ahead.length;
  const series: Series[] = [
    {
      points: compact && evenPace.length > 0 ? [] : [target, { ...target, x: last }],
      color: success,
      look: 'guide',
    },
    { points: evenPace, color: outline, look: 'guide' },
    {
      points: done,
      color: solid,
      stepped: true,
      filled: isSum(goal),
      dots: 'last',
      touchable: [start.length, start.length + steps.length],
      describe: (index) => textOf(steps[index - start.length]),
    },
    {
      points: planned,
      color: solid,
      stepped: true,
      look: 'planned',
      touchable: [joins, planned.length],
      describe: (index) => textOf(ahead[index - joins], 'planned'),
    },
  ];

  return (
    <Stack gap="sm">
      <LineChart
        label={`Progress over time: ${formatProgress(goal, value)} after ${countOf(countedIn(standing), 'workout')}`}
        {...goalAxis(goal)}
        reversed={goal.metric === 'best_time'}
        height={compact ? 124 : 190}
        fromZero={isSum(goal)}
        series={series}
        xExtent={[first, last]}
        xLabels={dateTicks([first, last], today)}
      />
      {!compact && (
        <Legend
          items={[
            { label: 'Done', color: solid },
            ...(ahead.length > 0 ? [{ label: 'Planned', color: solid, dashed: true }] : []),
            ...(evenPace.length > 0 ? [{ label: 'Even pace', color: outline, dashed: true }] : []),
            { label: 'Target', value: formatAmount(goal, goal.target), color: success, dashed: true },
          ]}
        />
      )}
    </Stack>
  );
});
