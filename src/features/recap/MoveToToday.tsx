import { observer } from 'mobx-react-lite';
import { formatDate, localDateOf } from '@/domain/calendar';
import type { Workout } from '@/domain/model';
import { Button } from '@/ui/Button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

/** Offered for a workout that was trained today, and still stands on the day it was planned for. */
export const MoveToToday = observer(function MoveToToday({ workout }: { workout: Workout }) {
  const { clock, week, workouts } = useStores();
  const offerUndo = useUndo();
  const { id, date, startedAt } = workout;
  const { today } = clock;
  if (date === today || !startedAt || localDateOf(startedAt) !== today) return null;

  async function move(): Promise<void> {
    const commit = await workouts.move(id, today);
    week.select(today);
    offerUndo('Moved to today', commit, () => week.select(date));
  }

  return (
    <Row>
      <Stack grow>
        <Text variant="caption" tone="muted">
          Planned for {formatDate(date, 'weekdayAndDay')}
        </Text>
      </Stack>
      <Button label="Move to today" onPress={move} />
    </Row>
  );
});
