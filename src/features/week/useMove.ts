import { formatDate } from '@/domain/calendar';
import type { Move } from '@/domain/week/dropZones';
import type { EntryDestination, EntryRef } from '@/domain/week/moveExercise';
import type { IsoDate } from '@/domain/model';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

/** Makes a move, from a drag or from "Move to…", and offers to undo it. */
export function useMove(): (move: Move) => Promise<void> {
  const { catalog, week, workouts } = useStores();
  const offerUndo = useUndo();

  async function moveWorkout(id: string, date: IsoDate, slot: number): Promise<void> {
    const workout = workouts.get(id);
    const commit = await week.moveWorkout(id, date, slot);
    if (!workout || !commit) return;
    const where = workout.date === date ? '' : ` to ${formatDate(date, 'weekdayAndDay')}`;
    offerUndo(`Moved ${workout.name}${where}`, commit, () => week.select(workout.date));
  }

  async function moveExercise(from: EntryRef, to: EntryDestination): Promise<void> {
    const source = workouts.get(from.workout.id);
    const entry = source?.entries.find(({ id }) => id === from.entryId);
    const commit = await week.moveExercise(from, to);
    if (!entry || !commit) return;
    const target = 'date' in to ? formatDate(to.date, 'weekdayAndDay') : workouts.get(to.workout.id)?.name;
    const where = 'workout' in to && to.workout.id === from.workout.id ? '' : ` to ${target}`;
    const isUncounted =
      'workout' in to &&
      source?.status === 'completed' &&
      workouts.get(to.workout.id)?.status === 'in_progress';
    const caveat = isUncounted ? '. Its sets count again once that is finished.' : '';
    offerUndo(`Moved ${catalog.exercise(entry.exerciseId).name}${where}${caveat}`, commit, () =>
      week.select(from.workout.date),
    );
  }

  return (move) =>
    move.kind === 'workout'
      ? moveWorkout(move.workout.id, move.date, move.slot)
      : moveExercise(move.from, move.to);
}
