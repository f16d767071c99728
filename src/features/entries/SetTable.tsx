import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { observer } from 'mobx-react-lite';
import { memo, useEffect } from 'react';
import type { Entry, Exercise } from '@/domain/model';
import { describeRecord, type NewRecord } from '@/domain/progress/records';
import { warmUpRamp, withWarmUps } from '@/domain/session/warmUps';
import { addSet } from '@/domain/workout/editSets';
import { setRows } from '@/domain/workout/setRows';
import { isWorkingSet } from '@/domain/workout/sets';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { useStores } from '../useStores';
import { columnStyles, useColumns, type Columns } from './columns';
import { changeEntry, type EntriesEditor } from './editor';
import { openIntervalsSheet } from './IntervalsSheet';
import { SetLine } from './SetLine';

interface SetTableProps {
  editor: EntriesEditor;
  entry: Entry;
  exercise: Exercise;
  nextSetId: string | undefined;
  records: ReadonlyMap<string, NewRecord> | undefined;
  isCompleted?: boolean;
}

const Headings = memo(function Headings({ columns, hasTicks }: { columns: Columns; hasTicks: boolean }) {
  return (
    <Box aria-hidden style={columnStyles.row}>
      <Text variant="small" tone="muted" center style={columnStyles.mark}>
        Set
      </Text>
      {columns.hasLastColumn && (
        <Text variant="small" tone="muted" style={columnStyles.last}>
          Last time
        </Text>
      )}
      {columns.fields.map(({ field, heading, size }) => (
        <Text key={field} variant="small" tone="muted" center style={size}>
          {heading}
        </Text>
      ))}
      <Text variant="small" tone="muted" center style={columnStyles.end}>
        {hasTicks ? 'Done' : ''}
      </Text>
    </Box>
  );
});

export const SetTable = observer(function SetTable({
  editor,
  entry,
  exercise,
  nextSetId,
  records,
  isCompleted,
}: SetTableProps) {
  const { db, workouts, settings, newId } = useStores();
  const columns = useColumns(exercise);
  const lastDate = db.exerciseSummaries[exercise.id]?.lastDate;
  useEffect(
    () => void workouts.loadLastTimes([exercise.id]).catch(showError),
    [workouts, exercise.id, lastDate],
  );
  // For a finished workout that is being corrected, the last time would be itself or a later one.
  const lastTime = isCompleted ? [] : workouts.lastTimeOf(entry, editor.entries());
  const isUntouched = entry.sets.every((set) => isWorkingSet(set) && !set.done);
  const canWarmUp = isUntouched && warmUpRamp(entry, exercise, settings.current).length > 0;
  const change = (update: (current: Entry) => Entry): unknown => changeEntry(editor, entry.id, update);

  function recordOf(setId: string): string | undefined {
    const record = records?.get(setId);
    return record && describeRecord(record.kind, record.value, exercise, columns.units.system).label;
  }

  return (
    <Stack>
      <Headings columns={columns} hasTicks={editor.log !== undefined} />
      {setRows(entry.sets, lastTime).map((row) => (
        <SetLine
          key={row.set.id}
          {...row}
          editor={editor}
          entryId={entry.id}
          columns={columns}
          isNext={row.set.id === nextSetId}
          record={recordOf(row.set.id)}
        />
      ))}
      <Row>
        <Button
          grow
          look="plain"
          label="Add set"
          icon={Plus}
          onPress={() => change((current) => addSet(current, newId))}
        />
        {canWarmUp && (
          <Button
            grow
            look="plain"
            label="Warm up"
            icon={Flame}
            onPress={() => change((current) => withWarmUps(current, exercise, settings.current, newId))}
          />
        )}
        {exercise.measure !== 'strength' && isUntouched && (
          <Button
            grow
            look="plain"
            label="Intervals"
            icon={Repeat}
            onPress={() => openIntervalsSheet({ editor, entry, columns })}
          />
        )}
      </Row>
    </Stack>
  );
});
