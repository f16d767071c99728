import { observer } from 'mobx-react-lite';
import { dateOfDayNumber, dayNumber, formatNearDate } from '@/domain/calendar';
import { averaged, describeLoadTrend, type LoadPoint } from '@/domain/progress/loadTrend';
import { joinDetails } from '@/domain/text';
import type { ProgressStore } from '@/state/ProgressStore';
import { dateTicks } from '@/ui/chart/dateTicks';
import { Legend } from '@/ui/chart/Legend';
import { LineChart, type Point, type Series } from '@/ui/chart/LineChart';
import { Card, Stack } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useStores } from '../useStores';

const MOST_POINTS = 120;

const pointsOf = (points: readonly LoadPoint[], key: 'recent' | 'usual'): Point[] =>
  points.map((point) => ({ x: point.day, y: point[key] }));

/** The last week's load against the last month's, and where the plan takes both. */
export const LoadCard = observer(function LoadCard({ progress }: { progress: ProgressStore }) {
  const { today } = useStores().clock;
  const { colors, sports } = useTheme();
  const { past, planned } = progress.load;
  const now = past.at(-1);
  const end = planned.at(-1);
  if (!now || (progress.completed.length === 0 && !end)) return null;

  const dayOf = ({ day }: LoadPoint): string => formatNearDate(dateOfDayNumber(day), today);
  const isAveraged = past.length > MOST_POINTS;
  const before = averaged(past, MOST_POINTS);
  const ahead = [...before.slice(-1), ...(isAveraged ? averaged(planned, planned.length / 7) : planned)];
  const describe = (point: LoadPoint | undefined, note?: string): string =>
    point
      ? joinDetails(dayOf(point), note, `${Math.round(point.recent)} against ${Math.round(point.usual)}`)
      : '';
  const [recent, usual] = [sports.blue.solid, colors.text];
  const series: Series[] = [
    {
      points: pointsOf(before, 'recent'),
      color: recent,
      filled: true,
      dots: isAveraged ? undefined : 'last',
      describe: (index) => describe(before[index]),
    },
    {
      points: pointsOf(ahead, 'recent'),
      color: recent,
      look: 'planned',
      touchable: [1, ahead.length],
      describe: (index) => describe(ahead[index], 'planned'),
    },
    { points: pointsOf(before, 'usual'), color: usual },
    { points: pointsOf(ahead, 'usual'), color: usual, look: 'planned' },
  ];
  const extent: [number, number] = [dayNumber(progress.from), (end ?? now).day];

  return (
    <Card gap="sm">
      <Stack>
        <Heading>Training load</Heading>
        <Text variant="caption" tone="muted">
          {describeLoadTrend(progress.load, today)}
        </Text>
      </Stack>
      <LineChart
        label="Recent against usual load"
        unit={isAveraged ? 'load, smoothed' : 'load a day'}
        fromZero
        series={series}
        xExtent={extent}
        xLabels={dateTicks(extent, today)}
      />
      <Legend
        items={[
          { label: 'Recent', value: String(Math.round(now.recent)), color: recent },
          { label: 'Usual', value: String(Math.round(now.usual)), color: usual },
          ...(end ? [{ label: 'Planned', color: recent, dashed: true }] : []),
        ]}
      />
      <Text variant="small" tone="muted">
        Load is effort (1 to 10) × minutes, averaged over 7 days for recent and 28 for usual.
        {(progress.totals.isLoadEstimated || end) && ' Effort is estimated where a workout has no rating.'}
      </Text>
    </Card>
  );
});
