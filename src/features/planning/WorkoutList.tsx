import { observer } from 'mobx-react-lite';
import { formatDate, formatNearDate } from '@/domain/calendar';
import type { IsoDate, Workout } from '@/domain/model';
import { Row, Stack } from '@/ui/layout';
import { SportBadge } from '@/ui/sport';
import { Text } from '@/ui/Text';
import { useStores } from '../useStores';

const MOST_SHOWN = 6;

interface Item extends Pick<Workout, 'id' | 'name' | 'date'> {
  /** Needed unless the workout's day is loaded. */
  typeId?: string;
  /** The day that it would move to. */
  to?: IsoDate;
  detail?: string;
}

/** The first of the workouts that a change is about, each with its day or its move. */
export const WorkoutList = observer(function WorkoutList({
  items,
  most = MOST_SHOWN,
}: {
  items: readonly Item[];
  most?: number;
}) {
  const { catalog, clock, workouts } = useStores();
  const dayOf = (date: IsoDate): string =>
    `${formatDate(date, 'shortWeekday')} ${formatNearDate(date, clock.today)}`;
  return (
    <Stack gap="md">
      {items.slice(0, most).map(({ id, name, date, to, detail, typeId }) => (
        <Row key={id} gap="md">
          <SportBadge size={36} type={catalog.type(typeId ?? workouts.get(id)?.typeId ?? '')} />
          <Stack grow>
            <Text numberOfLines={1}>{name}</Text>
            <Text variant="caption" tone="muted">
              {dayOf(date)}
              {to && ` → ${dayOf(to)}`}
              {detail && ` · ${detail}`}
            </Text>
          </Stack>
        </Row>
      ))}
      {items.length > most && (
        <Text variant="caption" tone="muted">
          and {items.length - most} more
        </Text>
      )}
    </Stack>
  );
});
