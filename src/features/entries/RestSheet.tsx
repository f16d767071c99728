import { useState, type ReactElement } from 'react';
import { formatClock } from '@/domain/duration';
import { restSchema, type Entry } from '@/domain/model';
import { restSecondsOf } from '@/domain/session/rest';
import { Chip } from '@/ui/fields/Chip';
import { NumberField } from '@/ui/fields/NumberField';
import { wholeFormat } from '@/ui/fields/numberFormats';
import { Row } from '@/ui/layout';
import { openOverlay, useDismiss } from '@/ui/overlay/overlays';
import { FormSheet } from '../FormSheet';
import { useStores } from '../useStores';
import { changeEntry, type EntriesEditor } from './editor';

const COMMON_RESTS = [0, 30, 60, 90, 120, 150, 180, 240, 300];

function RestSheet({ editor, entry }: { editor: EntriesEditor; entry: Entry }): ReactElement {
  const { catalog, settings } = useStores();
  const close = useDismiss();
  const [restSec, setRestSec] = useState(entry.restSec);
  const exercise = catalog.exercise(entry.exerciseId);
  const usualSec = restSecondsOf({ restSec: null }, exercise, settings.current);

  function save(seconds: number | null): void {
    setRestSec(seconds);
    changeEntry(editor, entry.id, (current) => ({ ...current, restSec: seconds }));
  }

  return (
    <FormSheet title="Rest time" subtitle={`${exercise.name}, in this workout`}>
      <Row wrap gap="xs">
        {COMMON_RESTS.map((seconds) => (
          <Chip
            key={seconds}
            label={seconds === 0 ? 'No timer' : formatClock(seconds)}
            isOn={seconds === (restSec ?? usualSec)}
            onPress={() => {
              save(seconds);
              close();
            }}
          />
        ))}
      </Row>
      <NumberField
        label="Rest"
        unit="seconds"
        hint={`Leave it blank for the usual ${usualSec} s.`}
        placeholder={String(usualSec)}
        value={restSec}
        schema={restSchema}
        format={wholeFormat}
        onChange={save}
      />
    </FormSheet>
  );
}

export function openRestSheet(editor: EntriesEditor, entry: Entry): Promise<unknown> {
  return openOverlay(() => <RestSheet editor={editor} entry={entry} />);
}
