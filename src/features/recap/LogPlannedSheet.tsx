import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { upsert } from '@/domain/lists';
import { durationSchema, type Workout } from '@/domain/model';
import { canClimb, problemWithDate, problemWithTicks } from '@/domain/recap/logDone';
import { mapSets } from '@/domain/workout/entries';
import { logAsDone } from '@/domain/workout/status';
import { NumberField } from '@/ui/fields/NumberField';
import { clockFormat } from '@/ui/fields/numberFormats';
import { Row } from '@/ui/layout';
import { Divided } from '@/ui/ListRow';
import { DateField } from '../dates';
import { ExtraFields } from '../ExtraFields';
import { useStores } from '../useStores';
import { AmountFields } from './AmountFields';
import { LoggedEntry } from './LoggedEntry';
import { LogSheet } from './LogSheet';

/** A planned workout with every set ticked. Save takes it as it is, and any set can be unticked or put right first. */
export const LogPlannedSheet = observer(function LogPlannedSheet({ planned }: { planned: Workout }) {
  const { catalog, clock } = useStores();
  const [untouched] = useState(() => ({
    ...logAsDone(planned, clock.now()),
    date: planned.date < clock.today ? planned.date : clock.today,
  }));
  const [draft, setDraft] = useState<Workout>(untouched);
  const change = (values: Partial<Workout>): void => setDraft((current) => ({ ...current, ...values }));
  const { entries } = draft;
  const steps = entries.flatMap(({ exerciseId, sets }) => sets.map((set) => ({ exerciseId, set })));
  const only = steps.length === 1 ? steps[0] : undefined;
  const isTimedBySet = only !== undefined && catalog.exercise(only.exerciseId).measure !== 'strength';
  const dateProblem = problemWithDate(draft.date, clock.today);
  const ticksProblem = problemWithTicks(entries);

  return (
    <LogSheet
      title="Log as done"
      subtitle={planned.name}
      isChanged={draft !== untouched}
      problem={dateProblem ?? ticksProblem}
      refusal={ticksProblem}
      build={() => draft}
    >
      {only ? (
        <AmountFields
          exercise={catalog.exercise(only.exerciseId)}
          amounts={only.set}
          onChange={(values) => change({ entries: mapSets(entries, (set) => ({ ...set, ...values })) })}
        />
      ) : (
        <Divided>
          {entries.map((entry) => (
            <LoggedEntry
              key={entry.id}
              entry={entry}
              onChange={(changed) => change({ entries: upsert(entries, changed) })}
            />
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
      <ExtraFields
        extras={draft}
        hasClimb={entries.some(({ exerciseId }) => canClimb(catalog.exercise(exerciseId)))}
        onChange={change}
      />
    </LogSheet>
  );
});
