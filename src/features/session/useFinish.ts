import { problemWithPaces } from '@/domain/recap/logDone';
import { countOf } from '@/domain/text';
import { allSets } from '@/domain/workout/entries';
import { tickRemaining } from '@/domain/workout/status';
import { haptics } from '@/platform/haptics';
import { ask, confirm } from '@/ui/overlay/dialogs';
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

function confirmPace(message: string): Promise<boolean> {
  return confirm({
    title: 'Check a time',
    message,
    confirmLabel: 'Finish anyway',
    cancelLabel: 'Put it right',
    destructive: true,
  });
}

/** Finishes a workout and returns to Week. It asks only about sets that are unticked, or impossibly fast. */
export function useFinish(id: string): () => Promise<void> {
  const { workouts, catalog, player, recap } = useStores();
  const showInWeek = useShowInWeek();
  return async () => {
    player.logStopwatch();
    const workout = workouts.get(id);
    if (workout?.status !== 'in_progress') return;
    const untickedCount = allSets(workout.entries).filter((set) => !set.done).length;
    const tickRest = untickedCount > 0 && (await askToTickRest(untickedCount));
    if (tickRest === undefined) return;
    const problem = problemWithPaces((tickRest ? tickRemaining(workout) : workout).entries, catalog.exercise);
    if (problem && !(await confirmPace(problem))) return;
    showInWeek(workout.date);
    recap.finish(id, { tickRest });
    haptics.success();
  };
}
