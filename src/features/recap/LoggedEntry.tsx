import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { upsert } from '@/domain/lists';
import type { Entry } from '@/domain/model';
import { describeLogged } from '@/domain/recap/logDone';
import { Stack } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { space } from '@/ui/tokens';
import { SetTable, type EntriesEditor } from '../entries';
import { useStores } from '../useStores';
import { DoneBox } from './DoneBox';

/** One exercise of a workout that is being logged: a line with a tick, which opens into its sets. */
export const LoggedEntry = observer(function LoggedEntry(props: { editor: EntriesEditor; entry: Entry }) {
  const { editor, entry } = props;
  const { catalog, settings } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const exercise = catalog.exercise(entry.exerciseId);

  function markAll(done: boolean): void {
    editor.change((entries) =>
      upsert(entries, { ...entry, sets: entry.sets.map((set) => ({ ...set, done })) }),
    );
  }

  return (
    <Stack role="group" aria-label={exercise.name} style={styles.entry}>
      <ListRow
        strong={isOpen}
        title={exercise.name}
        subtitle={describeLogged(entry, exercise, settings.current.unitSystem)}
        chevron={!isOpen}
        aria-expanded={isOpen}
        trailing={<DoneBox name={exercise.name} sets={entry.sets} onChange={markAll} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <SetTable
          editor={editor}
          entry={entry}
          exercise={exercise}
          nextSetId={undefined}
          records={undefined}
        />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({ entry: { paddingVertical: space.xxs } });
