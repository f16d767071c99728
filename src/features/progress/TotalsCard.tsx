import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { sumBy } from 'remeda';
import { formatDate } from '@/domain/calendar';
import { scaleOf } from '@/domain/progress/quantities';
import { nameOfBucket } from '@/domain/progress/ranges';
import { sportsIn, totalOf } from '@/domain/progress/totals';
import { joinDetails } from '@/domain/text';
import type { ProgressStore } from '@/state/ProgressStore';
import { Legend } from '@/ui/chart/Legend';
import { StackedBars } from '@/ui/chart/StackedBars';
import { Segmented } from '@/ui/fields/Segmented';
import { Card, Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useStores } from '../useStores';

const QUANTITIES = [
  { value: 'time', label: 'Time' },
  { value: 'distance', label: 'Distance' },
  { value: 'volume', label: 'Volume' },
  { value: 'load', label: 'Load' },
] as const;

/** Time, distance, volume or load, stacked by sport. The legend gives the touched bar's figures, or the range's. */
export const TotalsCard = observer(function TotalsCard({ progress }: { progress: ProgressStore }) {
  const { catalog, settings } = useStores();
  const theme = useTheme();
  const [touched, setTouched] = useState<number | null>(null);
  const { quantity } = progress;
  const { size, buckets, isLoadEstimated } = progress.totals;
  const { unit, toShown, format } = scaleOf(quantity, settings.units);
  const sports = sportsIn(buckets, quantity).map(({ typeId, total }) => {
    const { name, color } = catalog.type(typeId);
    return { typeId, total, name, color: theme.sports[color].solid };
  });
  const total = sumBy(sports, (sport) => sport.total);
  const bars = buckets.map(({ start, [quantity]: bySport }) => ({
    label: size === 'year' ? start.slice(0, 4) : formatDate(start, size === 'week' ? 'day' : 'monthAndYear'),
    text: joinDetails(nameOfBucket(size, start), format(totalOf(bySport))),
    parts: sports.map(({ typeId, color }) => ({ value: toShown(bySport[typeId] ?? 0), color })),
  }));
  const bucket = buckets[touched ?? -1];
  const legend = sports.map(({ typeId, name, color, total: sum }) => ({
    label: name,
    color,
    value: format(bucket ? (bucket[quantity][typeId] ?? 0) : sum),
  }));
  const isEstimate = quantity === 'load' && isLoadEstimated;
  return (
    <Card gap="md">
      <Segmented
        label="Quantity"
        options={QUANTITIES}
        value={quantity}
        onChange={(value) => progress.show({ quantity: value })}
      />
      <Stack>
        <Text variant="title" tabular>
          {format(total)}
        </Text>
        <Text variant="caption" tone="muted">
          {joinDetails(
            `${format(progress.perWeek(total))} a week on average`,
            isEstimate && 'partly estimated',
          )}
        </Text>
      </Stack>
      <StackedBars
        label={`Total ${quantity} per ${size}, by sport: ${format(total)} in all`}
        unit={`${unit} per ${size}`}
        height={170}
        bars={bars}
        onSelect={setTouched}
      />
      <Legend items={legend} />
    </Card>
  );
});
