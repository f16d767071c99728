import { useMemo } from 'react';
import { updateById } from '@/domain/lists';
import type { Entry } from '@/domain/model';
import type { Commit } from '@/state/data/Database';
import { useStores } from '../useStores';

/** Where a list of exercise cards reads and writes: a workout, or a template's draft. It keeps its identity. */
export interface EntriesEditor {
  /** The entries as they are now, for a handler that may outlive its render. */
  entries: () => readonly Entry[];
  /** Returns the commit where there is one to undo. */
  change: (update: (entries: Entry[]) => Entry[]) => Commit | undefined;
  /** True while a finished workout is corrected or reopened. */
  wasFinished?: () => boolean;
  /** In Log as done, where the sets are ticked before they are logged. */
  isPreTicked?: boolean;
  /** Present once the workout has begun. */
  log?: { tick: (setId: string) => void; untick: (entryId: string, setId: string) => void };
}

export function changeEntry(
  editor: EntriesEditor,
  entryId: string,
  update: (entry: Entry) => Entry,
): Commit | undefined {
  return editor.change((entries) => updateById(entries, entryId, update));
}

export function currentEntry(editor: EntriesEditor, entryId: string): Entry | undefined {
  return editor.entries().find(({ id }) => id === entryId);
}

/** The editor of a stored workout. */
export function useWorkoutEditor(id: string, hasBegun: boolean): EntriesEditor {
  const { workouts, session } = useStores();
  return useMemo(
    () => ({
      entries: () => workouts.get(id)?.entries ?? [],
      change: (update) => workouts.updateEntries(id, update),
      wasFinished: () => Boolean(workouts.get(id)?.finishedAt),
      log: hasBegun
        ? {
            tick: (setId) => session.tick(id, setId),
            untick: (entryId, setId) => session.untick(id, entryId, setId),
          }
        : undefined,
    }),
    [workouts, session, id, hasBegun],
  );
}
