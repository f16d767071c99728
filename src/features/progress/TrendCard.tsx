import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { dayNumber, formatNearDate } from '@/domain/calendar';
import type { Exercise } from '@/domain/model';
import { pointsFrom, trendsOf, type PastSession } from '@/domain/progress/exerciseHistory';
import { rangeStart, type Range } from '@/domain/progress/ranges';
import { countOf, joinDetails } from '@/domain/text';
import { dateTicks } from '@/ui/chart/dateTicks';
import { LineChart } from '@/ui/chart/LineChart';
import { Segmented } from '@/ui/fields/Segmented';
import { Card, Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useStores } from '../useStores';
import { RangePicker } from './RangePicker';

interface TrendCardProps {
  exercise: Exercise;
  sessions: readonly PastSession[];
}

/** One of an exercise's figures over time. */
export const TrendCard = observer(function TrendCard({ exercise, sessions }: TrendCardProps) {
  const { catalog, clock, settings } = useStores();
  const color = useTheme().sports[catalog.type(exercise.typeId).color].solid;
  const [chosen, setChosen] = useState<string>();
  const [range, setRange] = useState<Range>('all');
  const { unitSystem, weekStart } = settings.current;
  const trends = useMemo(() => trendsOf(sessions, exercise, unitSystem), [sessions, exercise, unitSystem]);
  const trend = trends.find(({ label }) => label === chosen) ?? trends[0];
  const latest = trend?.points.at(-1);
  if (!trend || !latest) return null;

  const { today } = clock;
  const from = rangeStart(range, today, weekStart, trend.points[0]?.date ?? null);
  const { points, sessions: count } = pointsFrom(from, trend);
  const extent: [number, number] = [dayNumber(from), Math.max(dayNumber(today), dayNumber(latest.date))];
  const describe = (index: number): string => {
    const point = points[index];
    return point ? joinDetails(formatNearDate(point.date, today), trend.format(point.value)) : '';
  };
  const options = trends.map(({ label }) => ({ value: label, label }));

  return (
    <Card gap="sm">
      {trends.length > 1 && (
        <Segmented label="Trend" options={options} value={trend.label} onChange={setChosen} />
      )}
      <Stack>
        <Text variant="title" tabular>
          {trend.format(latest.value)}
        </Text>
        <Text variant="caption" tone="muted">
          {trend.label} on {formatNearDate(latest.date, today)}
        </Text>
      </Stack>
      {points.length > 0 ? (
        <LineChart
          key={`${trend.label} ${range}`}
          label={`${trend.label} over ${countOf(count, 'session')}`}
          unit={points.length < count ? `${trend.unit}, best of each month` : trend.unit}
          reversed={trend.lessIsBetter}
          ticks={trend.ticks}
          series={[
            {
              points: points.map(({ date, value }) => ({ x: dayNumber(date), y: value })),
              color,
              dots: 'each',
              describe,
            },
          ]}
          xExtent={extent}
          xLabels={dateTicks(extent, today)}
        />
      ) : (
        <Text tone="muted">Not done in this range. Choose a longer one.</Text>
      )}
      <RangePicker value={range} onChange={setRange} />
    </Card>
  );
});
