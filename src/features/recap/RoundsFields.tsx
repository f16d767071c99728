import type { ReactElement } from 'react';
import { z } from 'zod';
import type { Entry } from '@/domain/model';
import { roundsDone, withRounds } from '@/domain/player/rounds';
import { blocksOf } from '@/domain/session/order';
import { describeGroup } from '@/domain/workout/groups';
import { NumberField } from '@/ui/fields/NumberField';
import { wholeFormat } from '@/ui/fields/numberFormats';
import { useKeystrokes } from '@/ui/fields/useKeystrokes';
import type { EntriesEditor } from '../entries';
import { useStores } from '../useStores';

const RANGE = 'Enter 1 to 200 rounds.';
const roundsSchema = z.int(RANGE).min(1, RANGE).max(200, RANGE);

/** For each AMRAP, the one figure that says how it went. */
export function RoundsFields({
  editor,
  entries,
}: {
  editor: EntriesEditor;
  entries: Entry[];
}): ReactElement[] {
  const { newId } = useStores();
  const keystrokes = useKeystrokes<Entry[]>();

  function type(groupId: string, rounds: number): void {
    editor.change((current) =>
      keystrokes.apply(groupId, current, (before) => withRounds(before, groupId, rounds, newId)),
    );
  }

  const amraps = blocksOf(entries).flatMap(([{ group }]) => (group?.kind === 'amrap' ? group : []));
  return amraps.map((group) => (
    <NumberField
      key={group.id}
      required
      label="Rounds"
      hint={describeGroup(group)}
      schema={roundsSchema}
      format={wholeFormat}
      value={roundsDone(entries, group.id)}
      onChange={(rounds) => type(group.id, rounds ?? 0)}
    />
  ));
}
