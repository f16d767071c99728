import { countOf } from '@/domain/text';
import { mapSets } from '@/domain/workout/entries';
import { ask } from '@/ui/overlay/dialogs';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

/** Stops the player, and offers to take that back, or what it logged while the phone was locked. */
export function useStop(workoutId: string): () => Promise<void> {
  const { player, workouts } = useStores();
  const offerUndo = useUndo();
  return async () => {
    const ids = player.unwatchedSetIds();
    const commit = player.stop();
    if (ids.length === 0) {
      if (commit) offerUndo('Timer stopped', commit);
      return;
    }
    const unticks = await ask({
      title: `${countOf(ids.length, 'set')} went by while you were away`,
      message: 'The timer logs each set when its time is up.',
      answers: [
        { label: 'Keep as done', value: false, look: 'primary' },
        { label: 'Untick', value: true },
      ],
    });
    if (!unticks) return;
    workouts.updateEntries(workoutId, (entries) =>
      mapSets(entries, (set) => (ids.includes(set.id) ? { ...set, done: false, doneAt: null } : set)),
    );
  };
}
