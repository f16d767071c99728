import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { updateById } from '@/domain/lists';
import { durationSchema, type Entry, type Workout } from '@/domain/model';
import { canClimb, problemWithDate } from '@/domain/recap/logDone';
import { describeEntry } from '@/domain/workout/describe';
import { allSets, updateSet } from '@/domain/workout/entries';
import { logAsDone } from '@/domain/workout/status';
import { NumberField } from '@/ui/fields/NumberField';
import { clockFormat } from '@/ui/fields/numberFormats';
import { Row, Stack } from '@/ui/layout';
import { Divided, ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { DateField } from '../dates';
import { useStores } from '../useStores';
import { AmountFields } from './AmountFields';
import { ExtraFields } from '../ExtraFields';
import { LogSheet } from './LogSheet';

/** A planned workout with every set ticked. Save takes it as it is, and any amount can be put right first. */
export const LogPlannedSheet = observer(function LogPlannedSheet({ planned }: { planned: Workout }) {
  const { catalog, clock, settings } = useStores();
  const [untouched] = useState(() => ({
    ...logAsDone(planned, clock.now()),
    date: planned.date < clock.today ? planned.date : clock.today,
  }));
  const [draft, setDraft] = useState<Workout>(untouched);
  const isOneSet = allSets(planned.entries).length === 1;
  const [openIds, setOpenIds] = useState<string[]>([]);
  const dateProblem = problemWithDate(draft.date, clock.today);
  const exercises = draft.entries.map((entry) => catalog.exercise(entry.exerciseId));
  const change = (values: Partial<Workout>): void => setDraft((current) => ({ ...current, ...values }));

  const fieldsFor = (entry: Entry): ReactElement[] =>
    entry.sets.map((set, index) => (
      <AmountFields
        key={set.id}
        exercise={catalog.exercise(entry.exerciseId)}
        amounts={set}
        setName={isOneSet ? undefined : `Set ${index + 1}`}
        onChange={(values) =>
          change({
            entries: updateById(draft.entries, entry.id, () =>
              updateSet(entry, set.id, () => ({ ...set, ...values })),
            ),
          })
        }
      />
    ));

  return (
    <LogSheet
      title="Log as done"
      subtitle={planned.name}
      isChanged={draft !== untouched}
      problem={dateProblem}
      build={() => draft}
    >
      {isOneSet ? (
        draft.entries.flatMap(fieldsFor)
      ) : (
        <Divided>
          {draft.entries.map((entry) => {
            const exercise = catalog.exercise(entry.exerciseId);
            return openIds.includes(entry.id) ? (
              <Stack key={entry.id} role="group" aria-label={exercise.name} gap="sm" style={styles.open}>
                <Text variant="strong">{exercise.name}</Text>
                {fieldsFor(entry)}
              </Stack>
            ) : (
              <ListRow
                key={entry.id}
                title={exercise.name}
                value={describeEntry(entry, exercise, settings.current.unitSystem)}
                chevron
                onPress={() => setOpenIds([...openIds, entry.id])}
              />
            );
          })}
        </Divided>
      )}
      <Row top wrap>
        <Stack grow>
          <DateField
            label="Date"
            value={draft.date}
            error={dateProblem}
            onChange={(date) => change({ date })}
          />
        </Stack>
        {!isOneSet && (
          <NumberField
            grow
            label="Total time"
            placeholder="0:00"
            schema={durationSchema}
            format={clockFormat}
            value={draft.durationSec ?? null}
            onChange={(value) => change({ durationSec: value ?? undefined })}
          />
        )}
      </Row>
      <ExtraFields extras={draft} hasClimb={exercises.some(canClimb)} onChange={change} />
    </LogSheet>
  );
});

const styles = StyleSheet.create({ open: { paddingVertical: space.md } });
