import { useRef, type ReactElement } from 'react';
import { z } from 'zod';
import type { Entry } from '@/domain/model';
import { roundsDone, withRounds } from '@/domain/player/rounds';
import { blocksOf } from '@/domain/session/order';
import { describeGroup } from '@/domain/workout/groups';
import { NumberField } from '@/ui/fields/NumberField';
import { wholeFormat } from '@/ui/fields/numberFormats';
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
  const latest = useRef<{ groupId: string; before: Entry[]; after: Entry[] } | null>(null);

  /** Each keystroke starts from the rounds as typing began, or the 1 of 12 would drop all the later ones. */
  function type(groupId: string, rounds: number): void {
    editor.change((current) => {
      const last = latest.current;
      const before = last?.groupId === groupId && last.after === current ? last.before : current;
      latest.current = { groupId, before, after: withRounds(before, groupId, rounds, newId) };
      return latest.current.after;
    });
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
