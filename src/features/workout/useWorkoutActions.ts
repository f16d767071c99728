import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CalendarArrow from 'lucide-react-native/icons/calendar-arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pin from 'lucide-react-native/icons/pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash-2';
import { runInAction } from 'mobx';
import { formatDate } from '@/domain/calendar';
import type { Workout } from '@/domain/model';
import { confirm, showMenu } from '@/ui/overlay/dialogs';
import { pickDate } from '../dates';
import { useSaveAsTemplate } from '../library';
import { useLogAsDone } from '../recap';
import { useNavigator } from '../routes';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

interface WorkoutActions {
  open: (workout: Workout) => void;
  /** Starts, resumes or reopens it. */
  start: (workout: Workout) => Promise<void>;
  showMenu: (workout: Workout) => Promise<void>;
}

/** What can be done to a workout, the same from Week, the editor and the live screen. */
export function useWorkoutActions(): WorkoutActions {
  const { workouts, session, week } = useStores();
  const navigator = useNavigator();
  const offerUndo = useUndo();
  const saveAsTemplate = useSaveAsTemplate();
  const logAsDone = useLogAsDone();

  async function start({ id, date, status, entries }: Workout): Promise<void> {
    await workouts.loadLastTimes(entries.map(({ exerciseId }) => exerciseId));
    runInAction(() => {
      const day = week.day(date);
      if (status !== 'in_progress') session.start(id);
      week.hold(date, day);
    });
    // The live screen sits straight on the tabs, so that one step back leaves it.
    navigator.navigate('Tabs', undefined, { pop: true });
    navigator.navigate('Session', { id });
  }

  async function move(workout: Workout): Promise<void> {
    const date = await pickDate('Move to', workout.date);
    if (!date || date === workout.date) return;
    const commit = await workouts.move(workout.id, date);
    week.select(date);
    offerUndo(`Moved to ${formatDate(date, 'weekdayAndDay')}`, commit, () => week.select(workout.date));
  }

  async function duplicate(workout: Workout): Promise<void> {
    const date = await pickDate('Duplicate to', workout.date);
    if (!date) return;
    const commit = await workouts.duplicate(workout, date);
    week.select(date);
    offerUndo(`Duplicated to ${formatDate(date, 'weekdayAndDay')}`, commit);
  }

  async function remove({ id, name }: Workout): Promise<void> {
    const question = {
      title: `Delete “${name}”?`,
      message: 'Its sets and notes go with it.',
      confirmLabel: 'Delete',
    };
    if (await confirm({ ...question, destructive: true })) offerUndo(`${name} deleted`, workouts.remove(id));
  }

  function menu(workout: Workout): Promise<void> {
    const { id, name, status, pinned } = workout;
    const isPlanned = status === 'planned';
    return showMenu(name, [
      isPlanned && { label: 'Log as done', icon: CircleCheck, onPress: () => logAsDone(workout) },
      status === 'completed' && { label: 'Reopen', icon: RotateCcw, onPress: () => start(workout) },
      !isPlanned && {
        label: 'Return to planned',
        detail: status === 'skipped' ? undefined : 'Unticks every set',
        icon: RotateCcw,
        onPress: () => offerUndo(`${name} is planned again`, workouts.returnToPlanned(id)),
      },
      { label: 'Move to…', icon: CalendarArrow, onPress: () => move(workout) },
      { label: 'Duplicate', icon: CopyPlus, onPress: () => duplicate(workout) },
      isPlanned && {
        label: 'Skip workout',
        icon: SkipForward,
        onPress: () => offerUndo(`${name} skipped`, workouts.skip(id)),
      },
      isPlanned && {
        label: pinned ? 'Unpin' : 'Pin to this day',
        detail: pinned ? undefined : 'Tidy my week leaves it where it is',
        icon: Pin,
        onPress: () => workouts.update(id, (current) => ({ ...current, pinned: pinned ? undefined : true })),
      },
      { label: 'Save as template', icon: BookmarkPlus, onPress: () => saveAsTemplate(workout) },
      { label: 'Delete', icon: Trash, destructive: true, onPress: () => remove(workout) },
    ]);
  }

  return { open: ({ id, date }) => navigator.navigate('Workout', { id, date }), start, showMenu: menu };
}
