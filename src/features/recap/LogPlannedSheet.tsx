import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { durationSchema, type Workout } from '@/domain/model';
import {
  canClimb,
  problemWithDate,
  problemWithSets,
  problemWithTotalTime,
  secondsOnTheClock,
} from '@/domain/recap/logDone';
import { stepsOf } from '@/domain/session/order';
import { allSets } from '@/domain/workout/entries';
import { logAsDone } from '@/domain/workout/status';
import { NumberField } from '@/ui/fields/NumberField';
import { clockFormat } from '@/ui/fields/numberFormats';
import { Row, Stack } from '@/ui/layout';
import { Divided } from '@/ui/ListRow';
import { DateField } from '../dates';
import { useTyping } from '../entries';
import { ExtraFields } from '../ExtraFields';
import { useStores } from '../useStores';
import { AmountFields } from './AmountFields';
import { LoggedEntry } from './LoggedEntry';
import { LogSheet } from './LogSheet';
import { RoundsFields } from './RoundsFields';
import { useLogDraft } from './useLogDraft';

/** A planned workout with every set ticked. Save takes it as it is, and any set can be unticked or put right first. */
export const LogPlannedSheet = observer(function LogPlannedSheet({ planned }: { planned: Workout }) {
  const { catalog, clock } = useStores();
  const [untouched] = useState((): Workout => {
    const done = logAsDone(planned, clock.now());
    return {
      ...done,
      date: planned.date < clock.today ? planned.date : clock.today,
      durationSec: done.durationSec ?? secondsOnTheClock(done.entries),
    };
  });
  const { get, change, editor } = useLogDraft(untouched);
  const draft = get();
  const { entries } = draft;
  // A run is one set, whose fields are the whole form.
  const [only] =
    allSets(planned.entries).length === 1
      ? stepsOf(entries).filter(({ entry }) => entry.group?.kind !== 'amrap')
      : [];
  const isTimedBySet = only !== undefined && catalog.exercise(only.entry.exerciseId).measure !== 'strength';
  const dateProblem = problemWithDate(draft.date, clock.today);
  const timeProblem = isTimedBySet ? null : problemWithTotalTime(draft);
  const refusal = problemWithSets(entries, catalog.exercise) ?? timeProblem;
  const typing = useTyping(editor, only?.entry.id ?? '', only?.set.id ?? '');

  return (
    <LogSheet
      title="Log as done"
      subtitle={planned.name}
      isChanged={draft !== untouched}
      problem={dateProblem ?? refusal}
      refusal={refusal}
      build={get}
    >
      <RoundsFields editor={editor} entries={entries} />
      {only ? (
        <AmountFields
          exercise={catalog.exercise(only.entry.exerciseId)}
          amounts={only.set}
          onChange={typing.type}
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
