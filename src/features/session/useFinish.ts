import { formatClock } from '@/domain/duration';
import { problemWithPaces } from '@/domain/recap/logDone';
import { countOf } from '@/domain/text';
import { allSets } from '@/domain/workout/entries';
import { tickRemaining } from '@/domain/workout/status';
import { haptics } from '@/platform/haptics';
import { ask, confirm } from '@/ui/overlay/dialogs';
import { useShowInWeek } from '../useShowInWeek';
import { useStores } from '../useStores';

/** A clock that has run for less was most likely started by the player, after the last set that was done. */
const WORTH_ASKING_SEC = 60;

function askToLogTime(name: string, seconds: number): Promise<boolean | undefined> {
  return ask({
    title: `${name} is still on the clock`,
    message: `It has run for ${formatClock(seconds)}.`,
    answers: [
      { label: 'Log it with this time', value: true, look: 'primary' },
      { label: 'Drop the time', value: false },
    ],
  });
}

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

/** Finishes a workout and returns to Week. It asks only about sets that are on the clock, unticked or impossibly fast. */
export function useFinish(id: string): () => Promise<void> {
  const { workouts, catalog, player, recap } = useStores();
  const showInWeek = useShowInWeek();

  /** False if the user backs out. */
  async function settleClock(): Promise<boolean> {
    const running = player.runningSetIn(id);
    if (!running || (!running.isFinalStopwatch && running.seconds < WORTH_ASKING_SEC)) return true;
    const { name } = catalog.exercise(running.step.entry.exerciseId);
    const logs = running.isFinalStopwatch || (await askToLogTime(name, running.seconds));
    // A countdown may have ended by itself while the question was open.
    if (logs && player.runningSetIn(id)?.step.set.id === running.step.set.id) player.complete();
    return logs !== undefined;
  }

  return async () => {
    if (!(await settleClock())) return;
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
