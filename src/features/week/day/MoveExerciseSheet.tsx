import { observer } from 'mobx-react-lite';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { formatDate, weekDates } from '@/domain/calendar';
import type { EntryDestination, EntryRef } from '@/domain/week/moveExercise';
import { nudgeEntry } from '@/domain/workout/groups';
import { Button, IconButton } from '@/ui/Button';
import { Row, Stack } from '@/ui/layout';
import { Divided, ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/overlay/Sheet';
import { SportBadge } from '@/ui/sport';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { useStores } from '../../useStores';
import { WeekChooser } from '../WeekChooser';

interface MoveExerciseSheetProps {
  name: string;
  from: EntryRef;
  onPick: (to: EntryDestination) => void;
}

/** Every place that an exercise can be dragged to, as a list. */
export const MoveExerciseSheet = observer(function MoveExerciseSheet({
  name,
  from,
  onPick,
}: MoveExerciseSheetProps) {
  const { catalog, db, newId, week, workouts } = useStores();
  const [firstDay, setFirstDay] = useState(week.firstDay);
  useEffect(() => void db.loadDays(weekDates(firstDay)).catch(showError), [db, firstDay]);
  const entries = workouts.get(from.workout.id)?.entries ?? [];
  const index = entries.findIndex(({ id }) => id === from.entryId);

  function shift(by: -1 | 1): void {
    const nudged = nudgeEntry(entries, from.entryId, by, newId);
    onPick({ workout: from.workout, index: nudged.findIndex(({ id }) => id === from.entryId) });
  }

  return (
    <Sheet title={`Move ${name} to…`}>
      {entries.length > 1 && (
        <Row>
          <Button grow label="Move up" disabled={index === 0} onPress={() => shift(-1)} />
          <Button grow label="Move down" disabled={index === entries.length - 1} onPress={() => shift(1)} />
        </Row>
      )}
      <WeekChooser label="Week" firstDay={firstDay} onChange={setFirstDay} />
      <Divided>
        {weekDates(firstDay).map((date) => (
          <Stack key={date}>
            <Row>
              <Stack grow>
                <Text variant="label" tone="muted">
                  {formatDate(date, 'weekdayAndDay')}
                </Text>
              </Stack>
              <IconButton
                label={`New workout on ${formatDate(date, 'weekday')}`}
                icon={Plus}
                onPress={() => onPick({ date })}
              />
            </Row>
            {db
              .day(date)
              ?.filter(({ id }) => id !== from.workout.id)
              .map((workout) => (
                <ListRow
                  key={workout.id}
                  aria-label={`${workout.name}, ${formatDate(date, 'weekday')}`}
                  title={workout.name}
                  leading={
                    <SportBadge
                      type={catalog.type(workout.typeId)}
                      size={32}
                      solid={workout.status === 'completed'}
                    />
                  }
                  onPress={() => onPick({ workout })}
                />
              ))}
          </Stack>
        ))}
      </Divided>
    </Sheet>
  );
});
