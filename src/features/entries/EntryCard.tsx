import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link-2';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { untracked } from 'mobx';
import { observer } from 'mobx-react-lite';
import { Fragment, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatClock } from '@/domain/duration';
import { notesSchema, type Entry, type Group } from '@/domain/model';
import { describeLogged } from '@/domain/recap/logDone';
import { recordsBySet } from '@/domain/session/liveRecords';
import { describePlates } from '@/domain/session/loads';
import { restSecondsOf } from '@/domain/session/rest';
import { joinDetails } from '@/domain/text';
import { describeEntry } from '@/domain/workout/describe';
import { describeGroup, isPaced } from '@/domain/workout/groups';
import { IconButton } from '@/ui/Button';
import { SavedTextField } from '@/ui/fields/SavedTextField';
import { Icon } from '@/ui/Icon';
import { Card, Row, Stack } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Heading, Text } from '@/ui/Text';
import { space, TOUCH_SIZE } from '@/ui/tokens';
import { useStores } from '../useStores';
import { changeEntry, type EntriesEditor } from './editor';
import { RecordMark } from './RecordMark';
import { SetTable } from './SetTable';
import { useEntryMenu } from './useEntryMenu';

/** A card in a `Handle` lifts after this, and the press then no longer opens it. */
export const LIFT_AFTER_MS = 300;

const LIFTABLE = { delayLongPress: LIFT_AFTER_MS, onLongPress: (): void => undefined };

interface EntryCardProps {
  editor: EntriesEditor;
  entry: Entry;
  isOpen: boolean;
  onOpen: (entryId: string) => void;
  /** In a live workout, records are marked, and the open card points at the set to do now. */
  isLive?: boolean;
  nextSetId?: string;
  /** A completed workout's card describes only what was ticked. */
  isCompleted?: boolean;
  /** Wraps the part of the card that it can be dragged by. */
  Handle?: ComponentType<{ children: ReactNode }>;
}

function GroupLabel({ group }: { group: Group }): ReactElement {
  return (
    <Row gap="xs">
      <Icon glyph={Link} size={14} tone="muted" />
      <Text variant="tiny" tone="muted">
        {describeGroup(group)}
      </Text>
    </Row>
  );
}

/** One exercise of a workout: a line while closed, and its sets while open. */
export const EntryCard = observer(function EntryCard(props: EntryCardProps) {
  const { editor, entry, isOpen, onOpen, isLive, nextSetId, isCompleted, Handle = Fragment } = props;
  const { db, catalog, settings } = useStores();
  const [isAddingNote, setIsAddingNote] = useState(false);
  const showMenu = useEntryMenu(editor, onOpen);
  const exercise = catalog.exercise(entry.exerciseId);
  const summary = (isCompleted ? describeLogged : describeEntry)(
    entry,
    exercise,
    settings.current.unitSystem,
  );
  const doneCount = entry.sets.filter((set) => set.done).length;
  // Untracked, so that a tick in one card does not redraw the others.
  const records = isLive
    ? recordsBySet(untracked(editor.entries), exercise, db.exerciseSummaries[exercise.id])
    : undefined;

  if (!isOpen) {
    return (
      <Handle>
        <Tappable aria-expanded={false} onPress={() => onOpen(entry.id)} {...(props.Handle && LIFTABLE)}>
          <Card style={styles.closed}>
            <Stack grow>
              {entry.group && <GroupLabel group={entry.group} />}
              <Text variant="strong">{exercise.name}</Text>
              <Text variant="caption" tone="muted">
                {summary}
              </Text>
              {entry.notes !== '' && (
                <Text variant="caption" numberOfLines={2}>
                  {entry.notes}
                </Text>
              )}
            </Stack>
            {entry.sets.some((set) => records?.has(set.id)) && <RecordMark />}
            {editor.log && (
              <Text variant="caption" tabular tone={doneCount === entry.sets.length ? 'success' : 'muted'}>
                {doneCount}/{entry.sets.length}
              </Text>
            )}
          </Card>
        </Tappable>
      </Handle>
    );
  }

  const restSec = isPaced(entry.group) ? 0 : restSecondsOf(entry, exercise, settings.current);
  const nextWeightKg = entry.sets.find((set) => set.id === nextSetId)?.weightKg ?? null;
  const details = describePlates(nextWeightKg, exercise, settings.current) ?? summary;
  return (
    <Card role="group" aria-label={exercise.name} gap="sm" style={styles.open}>
      <Row gap="xxs" style={styles.header}>
        <Stack grow>
          <Handle>
            <Stack style={styles.titles}>
              {entry.group && <GroupLabel group={entry.group} />}
              <Heading variant="heading">{exercise.name}</Heading>
              <Text variant="caption" tone="muted">
                {joinDetails(
                  details,
                  restSec > 0 && !details.includes(' rest') && `rest\u00A0${formatClock(restSec)}`,
                )}
              </Text>
            </Stack>
          </Handle>
        </Stack>
        {entry.notes === '' && !isAddingNote && (
          <IconButton label="Add note" icon={NotebookPen} onPress={() => setIsAddingNote(true)} />
        )}
        <IconButton label={`${exercise.name} options`} icon={Ellipsis} onPress={() => showMenu(entry)} />
      </Row>
      {exercise.notes !== '' && (
        <Text variant="caption" tone="muted">
          {exercise.notes}
        </Text>
      )}
      {(entry.notes !== '' || isAddingNote) && (
        <SavedTextField
          bare
          multiline
          label={`${exercise.name} note`}
          placeholder="Note"
          autoFocus={isAddingNote && entry.notes === ''}
          value={entry.notes}
          schema={notesSchema}
          style={styles.note}
          onFocus={() => setIsAddingNote(true)}
          onSave={(notes) => changeEntry(editor, entry.id, (current) => ({ ...current, notes }))}
        />
      )}
      <SetTable
        editor={editor}
        entry={entry}
        exercise={exercise}
        nextSetId={nextSetId}
        records={records}
        isCompleted={isCompleted}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  closed: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  open: { paddingTop: space.md, paddingBottom: space.sm },
  header: { marginRight: -space.xxs },
  titles: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  note: { minHeight: 64 },
});
