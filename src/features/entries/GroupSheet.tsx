import { useState, type ReactElement } from 'react';
import { durationSchema, type Entry, type Group } from '@/domain/model';
import { GROUP_NAMES, regroup } from '@/domain/workout/groups';
import { Chip } from '@/ui/fields/Chip';
import { NumberField } from '@/ui/fields/NumberField';
import { clockFormat } from '@/ui/fields/numberFormats';
import { Row } from '@/ui/layout';
import { openOverlay, useDismiss } from '@/ui/overlay/overlays';
import { Text } from '@/ui/Text';
import { FormSheet } from '../FormSheet';
import { useStores } from '../useStores';
import type { EntriesEditor } from './editor';

const KINDS: Record<Group['kind'], { about: string; time?: { label: string; seconds: number } }> = {
  superset: { about: 'One set of each in turn, with the rest after the round.' },
  circuit: { about: 'One set of each in turn, with the rest after the round.' },
  emom: { about: 'A new set starts each time the clock comes round.', time: { label: 'Every', seconds: 60 } },
  amrap: {
    about: 'As many rounds as you can before the time is up.',
    time: { label: 'Time cap', seconds: 600 },
  },
};

const timeSchema = durationSchema.min(5, 'Enter 5 seconds or more.');

function GroupSheet({ editor, entry }: { editor: EntriesEditor; entry: Entry }): ReactElement {
  const { catalog, newId } = useStores();
  const close = useDismiss();
  const [group, setGroup] = useState(entry.group ?? null);
  const members = editor
    .entries()
    .filter((each) => each.id === entry.id || (entry.group && each.group?.id === entry.group.id));
  const kinds =
    members.length > 1 ? (['superset', 'circuit', 'emom', 'amrap'] as const) : (['emom', 'amrap'] as const);
  const time = group && KINDS[group.kind].time;

  function pick(kind: Group['kind']): void {
    setGroup({ id: entry.group?.id ?? newId(), kind, seconds: KINDS[kind].time?.seconds });
  }

  function save(): void {
    editor.change((entries) => regroup(entries, entry.id, group));
    close();
  }

  return (
    <FormSheet
      title="Rounds"
      subtitle={members.map(({ exerciseId }) => catalog.exercise(exerciseId).name).join(', ')}
      isChanged={group !== (entry.group ?? null)}
      onSave={save}
    >
      <Row wrap gap="xs">
        <Chip label="Straight sets" isOn={group === null} onPress={() => setGroup(null)} />
        {kinds.map((kind) => (
          <Chip key={kind} label={GROUP_NAMES[kind]} isOn={group?.kind === kind} onPress={() => pick(kind)} />
        ))}
      </Row>
      <Text tone="muted">
        {group ? KINDS[group.kind].about : 'All the sets of one exercise, and then the next.'}
      </Text>
      {time && (
        <NumberField
          key={group.kind}
          required
          label={time.label}
          unit="min:s"
          value={group.seconds ?? null}
          schema={timeSchema}
          format={clockFormat}
          onChange={(seconds) => setGroup({ ...group, seconds: seconds ?? time.seconds })}
        />
      )}
    </FormSheet>
  );
}

export function openGroupSheet(editor: EntriesEditor, entry: Entry): Promise<unknown> {
  return openOverlay(() => <GroupSheet editor={editor} entry={entry} />);
}
