import { observable, runInAction } from 'mobx';
import { useState } from 'react';
import type { Workout } from '@/domain/model';
import { mapSets } from '@/domain/workout/entries';
import type { EntriesEditor } from '../entries';

interface LogDraft {
  /** Observable, since a set's own sheet reads it from outside the form. */
  get: () => Workout;
  change: (values: Partial<Workout>) => undefined;
  editor: EntriesEditor;
}

function createDraft(initial: Workout): LogDraft {
  const draft = observable.box(initial, { deep: false });
  const change: LogDraft['change'] = (values) =>
    void runInAction(() => draft.set({ ...draft.get(), ...values }));
  const mark = (setId: string, done: boolean): void =>
    change({ entries: mapSets(draft.get().entries, (set) => (set.id === setId ? { ...set, done } : set)) });
  return {
    get: () => draft.get(),
    change,
    editor: {
      entries: () => draft.get().entries,
      change: (update) => change({ entries: update(draft.get().entries) }),
      isPreTicked: true,
      log: { tick: (setId) => mark(setId, true), untick: (_entryId, setId) => mark(setId, false) },
    },
  };
}

/** A workout that is being logged. Nothing is stored until it is saved. */
export function useLogDraft(initial: Workout): LogDraft {
  return useState(() => createDraft(initial))[0];
}
