import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { sum } from 'remeda';
import { formatWeek } from '@/domain/calendar';
import { formatHours } from '@/domain/duration';
import { minutesByType } from '@/domain/planning/preview';
import type { PlannedWeek } from '@/domain/planning/repeat';
import { countOf, joinDetails } from '@/domain/text';
import type { PlanningStore } from '@/state/planning/PlanningStore';
import { Legend } from '@/ui/chart/Legend';
import { StackedBars } from '@/ui/chart/StackedBars';
import { Stack } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { useStores } from '../useStores';

interface WeeksChartProps {
  planning: PlanningStore;
  weeks: readonly PlannedWeek[];
  numberOf: (week: PlannedWeek) => number;
}

/** The estimated hours of each week, stacked by sport. */
export const WeeksChart = observer(function WeeksChart({ planning, weeks, numberOf }: WeeksChartProps) {
  const { catalog } = useStores();
  const { sports } = useTheme();
  const context = useMemo(() => planning.loadContext, [planning]);
  const sized = weeks.map((week) => ({ week, minutes: minutesByType(week, context) }));
  const types = catalog.types.filter(({ id }) => sized.some(({ minutes }) => minutes[id]));
  if (types.length === 0) return null;
  const bars = sized.map(({ week, minutes }) => ({
    label: `W${numberOf(week)}`,
    text: joinDetails(
      formatWeek(week.firstDay),
      formatHours(sum(Object.values(minutes)) * 60),
      week.isEasy && 'easy',
    ),
    parts: types.map(({ id, color }) => ({ value: (minutes[id] ?? 0) / 60, color: sports[color].solid })),
  }));
  return (
    <Stack gap="xs">
      <StackedBars
        label={`Estimated training time by sport, over ${countOf(weeks.length, 'week')}`}
        unit="Hours, estimated"
        height={140}
        bars={bars}
      />
      <Legend items={types.map(({ name, color }) => ({ label: name, color: sports[color].solid }))} />
    </Stack>
  );
});
