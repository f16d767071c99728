import { countOf } from '@/domain/text';
import { allSets } from '@/domain/workout/entries';
import { haptics } from '@/platform/haptics';
import { ask } from '@/ui/overlay/dialogs';
import { useShowInWeek } from '../useShowInWeek';
import { useStores } from '../useStores';

function askToTickRest(count: number): Promise<boolean | undefined> {
  return ask({
    title: `${countOf(count, 'set')} not ticked`,
    message: 'Unticked sets stay in the workout, and count for nothing.',
    answers: [
      { label: 'Finish as is', value: false, look: 'primary' },
      { label: 'Tick the rest and finish', value: true },
    ],
  });
}

/** Finishes a workout and returns to Week. It asks only when sets are left unticked. */
export function useFinish(id: string): () => Promise<void> {
  const { workouts, player, recap } = useStores();
  const showInWeek = useShowInWeek();
  return async () => {
    player.logStopwatch();
    const workout = workouts.get(id);
    if (workout?.status !== 'in_progress') return;
    const untickedCount = allSets(workout.entries).filter((set) => !set.done).length;
    const tickRest = untickedCount > 0 && (await askToTickRest(untickedCount));
    if (tickRest === undefined) return;
    showInWeek(workout.date);
    recap.finish(id, { tickRest });
    haptics.success();
  };
}
