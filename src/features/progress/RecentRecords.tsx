import Trophy from 'lucide-react-native/icons/trophy';
import { observer } from 'mobx-react-lite';
import { formatNearDate } from '@/domain/calendar';
import { describeRecord } from '@/domain/progress/records';
import { joinDetails } from '@/domain/text';
import type { ProgressStore } from '@/state/ProgressStore';
import { Icon } from '@/ui/Icon';
import { ListRow, ListSection } from '@/ui/ListRow';
import { useNavigator } from '../routes';
import { usePages } from '../usePages';
import { useStores } from '../useStores';

const PAGE_SIZE = 5;

export const RecentRecords = observer(function RecentRecords({ progress }: { progress: ProgressStore }) {
  const { settings, clock } = useStores();
  const navigator = useNavigator();
  const { shown, moreButton } = usePages(progress.records, PAGE_SIZE);
  if (shown.length === 0) return null;
  return (
    <>
      <ListSection title="Recent records">
        {shown.map(({ exercise, kind, value, date }) => {
          const record = describeRecord(kind, value, exercise, settings.current.unitSystem);
          return (
            <ListRow
              key={exercise.id}
              title={exercise.name}
              subtitle={joinDetails(record.label, formatNearDate(date, clock.today))}
              value={record.value}
              leading={<Icon glyph={Trophy} tone="warning" />}
              chevron
              onPress={() => navigator.navigate('Exercise', { id: exercise.id })}
            />
          );
        })}
      </ListSection>
      {moreButton}
    </>
  );
});
