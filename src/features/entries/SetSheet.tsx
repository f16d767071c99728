import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { fromKeys, range } from 'remeda';
import { removeById } from '@/domain/lists';
import { durationSchema, type SetRecord } from '@/domain/model';
import { withLoadsResolved } from '@/domain/session/loads';
import { editSets, setAndFollowers, type SetValues } from '@/domain/workout/editSets';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/fields/Chip';
import { Field } from '@/ui/fields/Input';
import { NumberField } from '@/ui/fields/NumberField';
import { clockFormat } from '@/ui/fields/numberFormats';
import { Segmented } from '@/ui/fields/Segmented';
import { Row } from '@/ui/layout';
import { openOverlay, useDismiss } from '@/ui/overlay/overlays';
import { Text } from '@/ui/Text';
import { FormSheet } from '../FormSheet';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';
import type { Columns } from './columns';
import { changeEntry, currentEntry, type EntriesEditor } from './editor';
import { TargetFields } from './TargetFields';

const KINDS = [
  { value: undefined, label: 'Normal' },
  { value: 'warmup', label: 'Warm-up' },
  { value: 'drop', label: 'Drop' },
  { value: 'failure', label: 'Failure' },
] as const;

/** Lifters rate the top of the scale, in halves. */
const LIFT_EFFORTS = [5, 6, 7, 7.5, 8, 8.5, 9, 9.5, 10];
const TARGET_FIELDS = ['repRange', 'shareOfMax', 'plannedPaceSecPerKm', 'plannedEffort'] as const;

interface SetSheetProps {
  editor: EntriesEditor;
  entryId: string;
  columns: Columns;
  set: SetRecord;
  name: string;
}

export function useRemoveSet(editor: EntriesEditor, entryId: string): (setId: string) => void {
  const offerUndo = useUndo();
  return (setId) => {
    const commit = changeEntry(editor, entryId, (entry) => ({
      ...entry,
      sets: removeById(entry.sets, setId),
    }));
    if (commit) offerUndo('Set removed', commit);
  };
}

function SetSheet({ editor, entryId, columns, set: opened, name }: SetSheetProps): ReactElement {
  const { db, settings } = useStores();
  const { exercise } = columns;
  const close = useDismiss();
  const removeSet = useRemoveSet(editor, entryId);
  const [set, setSet] = useState(opened);
  const [followers] = useState(() =>
    fromKeys(TARGET_FIELDS, (field) =>
      setAndFollowers(currentEntry(editor, entryId)?.sets ?? [], opened.id, field),
    ),
  );
  const history = db.exerciseSummaries[exercise.id];
  const isLift = exercise.measure === 'strength';

  function edit(values: SetValues, setIds = [set.id]): void {
    setSet({ ...set, ...values });
    changeEntry(editor, entryId, (entry) => {
      const edited = editSets(entry, setIds, values);
      return values.shareOfMax ? withLoadsResolved(edited, exercise, history, settings.current) : edited;
    });
  }

  function remove(): void {
    close();
    removeSet(set.id);
  }

  return (
    <FormSheet title={name} subtitle={exercise.name}>
      <Segmented
        label="Kind of set"
        options={isLift ? KINDS : KINDS.slice(0, 2)}
        value={set.kind}
        onChange={(kind) => edit({ kind })}
      />
      {editor.log && (
        <Field label="How hard it felt (RPE)">
          <Row wrap gap="xs">
            {(isLift ? LIFT_EFFORTS : range(1, 11)).map((effort) => (
              <Chip
                key={effort}
                label={String(effort)}
                aria-label={`RPE ${effort}`}
                isOn={set.effort === effort}
                onPress={() => edit({ effort: set.effort === effort ? undefined : effort })}
              />
            ))}
          </Row>
        </Field>
      )}
      {isLift && opened.durationSec !== null && (
        <NumberField
          label="Split"
          placeholder="0:00"
          value={set.durationSec}
          schema={durationSchema}
          format={clockFormat}
          onChange={(durationSec) => edit({ durationSec })}
        />
      )}
      {!set.done && (
        <TargetFields
          columns={columns}
          targets={set}
          onChange={(field, values) => edit(values, followers[field])}
        />
      )}
      {set.shareOfMax !== undefined && !history?.bests.oneRepMaxKg && (
        <Text variant="caption" tone="muted">
          The weight fills in once you have logged this lift for ten reps or fewer.
        </Text>
      )}
      <Button look="danger" label="Remove set" icon={Trash} onPress={remove} />
    </FormSheet>
  );
}

export function openSetSheet(props: SetSheetProps): Promise<unknown> {
  return openOverlay(() => <SetSheet {...props} />);
}
