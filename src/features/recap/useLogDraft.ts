import { observable, runInAction } from 'mobx';
import { useState } from 'react';
import type { Entry, Workout } from '@/domain/model';
import { secondsOnTheClock } from '@/domain/recap/logDone';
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
  function changeEntries(update: (entries: Entry[]) => Entry[]): undefined {
    const before = draft.get();
    const entries = update(before.entries);
    const isTimeTyped = before.durationSec !== secondsOnTheClock(before.entries);
    return change({ entries, durationSec: isTimeTyped ? before.durationSec : secondsOnTheClock(entries) });
  }
  const mark = (setId: string, done: boolean): void =>
    changeEntries((entries) => mapSets(entries, (set) => (set.id === setId ? { ...set, done } : set)));
  return {
    get: () => draft.get(),
    change,
    editor: {
      entries: () => draft.get().entries,
      change: changeEntries,
      isPreTicked: true,
      log: { tick: (setId) => mark(setId, true), untick: (_entryId, setId) => mark(setId, false) },
    },
  };
}

/** A workout that is being logged. Nothing is stored until it is saved. */
export function useLogDraft(initial: Workout): LogDraft {
  return useState(() => createDraft(initial))[0];
}
