import { observer } from 'mobx-react-lite';
import type { IsoDate, Workout } from '@/domain/model';
import { lazyComponent } from '@/ui/lazyComponent';
import { openOverlay } from '@/ui/overlay/overlays';
import { useStores } from '../useStores';

export const Summary = lazyComponent(async () => (await import('./Summary')).Summary);
const LogPlannedSheet = lazyComponent(async () => (await import('./LogPlannedSheet')).LogPlannedSheet);
const QuickLogSheet = lazyComponent(async () => (await import('./QuickLogSheet')).QuickLogSheet);

/** The summary of the workout that was just completed, on its own day, until it is dismissed. */
export const RecapCard = observer(function RecapCard() {
  const { recap, week } = useStores();
  const { shown } = recap;
  return shown?.workout.date === week.selectedDate && <Summary key={shown.workout.id} {...shown} />;
});

/** Opens a planned workout's amounts, filled in as Start would, to be saved as done. */
export function useLogAsDone(): (workout: Workout) => Promise<void> {
  const { session, workouts } = useStores();
  return async (workout) => {
    await workouts.loadLastTimes(workout.entries.map(({ exerciseId }) => exerciseId));
    const planned = session.readied(workout);
    await openOverlay(() => <LogPlannedSheet planned={planned} />);
  };
}

/** Opens the short form for a workout that was never planned. */
export function useQuickLog(): (date: IsoDate) => Promise<void> {
  const { clock } = useStores();
  return (date) => openOverlay(() => <QuickLogSheet firstDate={date < clock.today ? date : clock.today} />);
}
