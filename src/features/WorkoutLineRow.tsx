import { observer } from 'mobx-react-lite';
import { formatDate, formatNearDate } from '@/domain/calendar';
import type { WorkoutLine } from '@/domain/summary/lines';
import { joinDetails } from '@/domain/text';
import { ListRow } from '@/ui/ListRow';
import { SportBadge } from '@/ui/sport';
import { useNavigator } from './routes';
import { useStores } from './useStores';

const STATUS_WORDS = { completed: null, planned: 'planned', in_progress: 'in progress', skipped: 'skipped' };

interface WorkoutLineRowProps {
  line: WorkoutLine;
  value?: string;
  /** Goes under the date. */
  note?: string | null;
}

/** A workout in a list of history. It opens the workout. */
export const WorkoutLineRow = observer(function WorkoutLineRow({ line, value, note }: WorkoutLineRowProps) {
  const { catalog, clock } = useStores();
  const navigator = useNavigator();
  const { id, date, name, typeId, status } = line;
  const when = joinDetails(
    `${formatDate(date, 'shortWeekday')} ${formatNearDate(date, clock.today)}`,
    STATUS_WORDS[status],
  );
  return (
    <ListRow
      title={name}
      subtitle={note ? `${when}\n${note}` : when}
      value={value}
      leading={<SportBadge type={catalog.type(typeId)} size={32} />}
      chevron
      onPress={() => navigator.navigate('Workout', { id, date })}
    />
  );
});
