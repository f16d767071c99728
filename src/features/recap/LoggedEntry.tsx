import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Entry, SetRecord } from '@/domain/model';
import { describeLogged } from '@/domain/recap/logDone';
import { updateSet } from '@/domain/workout/entries';
import { setRows } from '@/domain/workout/setRows';
import { Row, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { space } from '@/ui/tokens';
import { useStores } from '../useStores';
import { AmountFields } from './AmountFields';
import { DoneBox } from './DoneBox';

interface LoggedEntryProps {
  entry: Entry;
  onChange: (entry: Entry) => void;
}

/** One exercise of a workout that is being logged: a line with a tick, which opens into its sets. */
export const LoggedEntry = observer(function LoggedEntry({ entry, onChange }: LoggedEntryProps) {
  const { catalog, settings } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const exercise = catalog.exercise(entry.exerciseId);
  const changeSet = (id: string, values: Partial<SetRecord>): void =>
    onChange(updateSet(entry, id, (set) => ({ ...set, ...values })));

  return (
    <Stack role="group" aria-label={exercise.name} style={styles.entry}>
      <ListRow
        strong={isOpen}
        title={exercise.name}
        subtitle={describeLogged(entry, exercise, settings.current.unitSystem)}
        chevron={!isOpen}
        aria-expanded={isOpen}
        trailing={
          <DoneBox
            name={exercise.name}
            sets={entry.sets}
            onChange={(done) => onChange({ ...entry, sets: entry.sets.map((set) => ({ ...set, done })) })}
          />
        }
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Stack gap="sm" style={styles.sets}>
          {setRows(entry.sets, []).map(({ set, name }) => (
            <Row key={set.id} top>
              <Stack grow>
                <AmountFields
                  exercise={exercise}
                  amounts={set}
                  setName={entry.sets.length > 1 ? name : undefined}
                  onChange={(values) => changeSet(set.id, values)}
                />
              </Stack>
              {entry.sets.length > 1 && (
                <Stack style={styles.besideFields}>
                  <DoneBox name={name} sets={[set]} onChange={(done) => changeSet(set.id, { done })} />
                </Stack>
              )}
            </Row>
          ))}
        </Stack>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  entry: { paddingVertical: space.xxs },
  sets: { paddingBottom: space.md },
  besideFields: { paddingTop: space.xl },
});
