import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { startOfWeek } from '@/domain/calendar';
import type { IsoDate, Workout } from '@/domain/model';
import { describeHint, sessionsIn } from '@/domain/planning/hints';
import { Text } from '@/ui/Text';
import { useStores } from '../useStores';

/** The workouts that a hint is about. Call it from an observer. */
export function useHintedIds(firstDay: IsoDate): ReadonlySet<string> {
  const { hints } = useStores();
  // Compared by value, so that the board is not redrawn for a change that leaves its hints alone.
  const hintedIds = useMemo(
    () =>
      computed(
        () =>
          new Set(
            hints
              .inWeek(firstDay)
              .flatMap(sessionsIn)
              .map(({ id }) => id),
          ),
        { equals: compareStructural },
      ),
    [hints, firstDay],
  );
  return hintedIds.get();
}

/** What to know before dropping a workout on a day. */
export const DragHint = observer(function DragHint({ workout, date }: { workout: Workout; date: IsoDate }) {
  const { hints, settings } = useStores();
  const [hint] = hints.ifMoved(workout, date, startOfWeek(date, settings.current.weekStart));
  if (!hint) return null;
  return (
    <Text variant="caption" tone="warning" numberOfLines={2}>
      {describeHint(hint, settings.units.distance).finding}
    </Text>
  );
});
