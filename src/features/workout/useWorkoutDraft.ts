import { useEffect, useMemo, useRef, useState } from 'react';
import type { IsoDate, Workout } from '@/domain/model';
import { hasBegun, withAdditionsTicked } from '@/domain/workout/status';
import { newWorkout, withEntries } from '@/domain/workout/workouts';
import type { Commit } from '@/state/data/Database';
import { showError } from '@/ui/toast';
import { useWorkoutEditor, type EntriesEditor } from '../entries';
import { useStores } from '../useStores';

const UNNAMED = 'Workout';

export interface WorkoutDraft {
  /** Undefined while its day loads, and once it is deleted. */
  workout: Workout | undefined;
  isStored: boolean;
  isDeleted: boolean;
  /** Until it is given a name, a new workout goes by its first exercise. */
  isNamed: boolean;
  editor: EntriesEditor;
  save: (change: (workout: Workout) => Workout) => Commit;
  rename: (name: string) => void;
  moveTo: (date: IsoDate) => Promise<void>;
}

/** The workout in the editor. A new one is stored at its first edit, so an untouched one leaves nothing behind. */
export function useWorkoutDraft(params: { date: IsoDate; id?: string }): WorkoutDraft {
  const { db, workouts, catalog, week, newId } = useStores();
  const [blank, setBlank] = useState(() =>
    newWorkout({ id: params.id ?? newId(), date: params.date, name: UNNAMED }),
  );
  const isNamed = useRef(params.id !== undefined);
  const wasStored = useRef(params.id !== undefined);
  const stored = workouts.get(blank.id);
  wasStored.current ||= stored !== undefined;
  useEffect(() => void db.loadDays([blank.date]).catch(showError), [db, blank.date]);

  const storedEditor = useWorkoutEditor(blank.id, stored !== undefined && hasBegun(stored));
  const { save, editor } = useMemo(() => {
    function saveChange(change: (workout: Workout) => Workout): Commit {
      const changed = change(workouts.get(blank.id) ?? blank);
      const [first] = changed.entries;
      const name = isNamed.current ? changed.name : first ? catalog.exercise(first.exerciseId).name : UNNAMED;
      if (week.selectedDate !== changed.date) week.select(changed.date);
      return workouts.put({ ...changed, name });
    }
    const change: EntriesEditor['change'] = (update) =>
      saveChange((workout) =>
        withEntries(workout, withAdditionsTicked(workout, update(workout.entries)), catalog.exercise),
      );
    return { save: saveChange, editor: { ...storedEditor, change } };
  }, [workouts, catalog, week, blank, storedEditor]);

  const isLoaded = db.day(blank.date) !== undefined;
  return {
    workout: stored ?? (isLoaded && !wasStored.current ? blank : undefined),
    isStored: stored !== undefined,
    isDeleted: isLoaded && wasStored.current && !stored,
    isNamed: isNamed.current,
    editor,
    save,
    rename: (name) => {
      isNamed.current = name !== '';
      save((workout) => ({ ...workout, name }));
    },
    moveTo: async (date) => {
      await (stored ? workouts.move(stored.id, date) : db.loadDays([date]));
      setBlank({ ...blank, date });
      week.select(date);
    },
  };
}
