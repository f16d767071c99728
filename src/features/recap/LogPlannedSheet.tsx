import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { durationSchema, type Workout } from '@/domain/model';
import { canClimb, problemWithDate, problemWithSets } from '@/domain/recap/logDone';
import { stepsOf } from '@/domain/session/order';
import { allSets, mapSets } from '@/domain/workout/entries';
import { logAsDone } from '@/domain/workout/status';
import { NumberField } from '@/ui/fields/NumberField';
import { clockFormat } from '@/ui/fields/numberFormats';
import { Row, Stack } from '@/ui/layout';
import { Divided } from '@/ui/ListRow';
import { DateField } from '../dates';
import { ExtraFields } from '../ExtraFields';
import { useStores } from '../useStores';
import { AmountFields } from './AmountFields';
import { LoggedEntry } from './LoggedEntry';
import { LogSheet } from './LogSheet';
import { useLogDraft } from './useLogDraft';

/** A planned workout with every set ticked. Save takes it as it is, and any set can be unticked or put right first. */
export const LogPlannedSheet = observer(function LogPlannedSheet({ planned }: { planned: Workout }) {
  const { catalog, clock } = useStores();
  const [untouched] = useState(() => ({
    ...logAsDone(planned, clock.now()),
    date: planned.date < clock.today ? planned.date : clock.today,
  }));
  const { get, change, editor } = useLogDraft(untouched);
  const draft = get();
  const { entries } = draft;
  // A run is one set, whose fields are the whole form.
  const [only] = allSets(planned.entries).length === 1 ? stepsOf(entries) : [];
  const isTimedBySet = only !== undefined && catalog.exercise(only.entry.exerciseId).measure !== 'strength';
  const dateProblem = problemWithDate(draft.date, clock.today);
  const setsProblem = problemWithSets(entries, catalog.exercise);

  return (
    <LogSheet
      title="Log as done"
      subtitle={planned.name}
      isChanged={draft !== untouched}
      problem={dateProblem ?? setsProblem}
      refusal={setsProblem}
      build={get}
    >
      {only ? (
        <AmountFields
          exercise={catalog.exercise(only.entry.exerciseId)}
          amounts={only.set}
          onChange={(values) => change({ entries: mapSets(entries, (set) => ({ ...set, ...values })) })}
        />
      ) : (
        <Divided>
          {entries.map((entry) => (
            <LoggedEntry key={entry.id} editor={editor} entry={entry} />
          ))}
        </Divided>
      )}
      <Row top wrap>
        <DateField
          grow
          label="Date"
          value={draft.date}
          error={dateProblem}
          onChange={(date) => change({ date })}
        />
        {!isTimedBySet && (
          <Stack style={styles.time}>
            <NumberField
              label="Total time"
              placeholder="0:00"
              schema={durationSchema}
              format={clockFormat}
              value={draft.durationSec ?? null}
              onChange={(value) => change({ durationSec: value ?? undefined })}
            />
          </Stack>
        )}
      </Row>
      <ExtraFields
        extras={draft}
        hasClimb={entries.some(({ exerciseId }) => canClimb(catalog.exercise(exerciseId)))}
        onChange={change}
      />
    </LogSheet>
  );
});

const styles = StyleSheet.create({ time: { flexGrow: 1, flexBasis: 110 } });
