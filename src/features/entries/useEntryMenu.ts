import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link from 'lucide-react-native/icons/link-2';
import Ruler from 'lucide-react-native/icons/ruler';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import type { Entry } from '@/domain/model';
import { swapExercise } from '@/domain/workout/editSets';
import { entryAfterGroup, joinWithNext, nudgeEntry, removeEntry } from '@/domain/workout/groups';
import { showMenu } from '@/ui/overlay/dialogs';
import { editPreferences, pickExercises } from '../exercises';
import { useNavigator } from '../routes';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';
import { currentEntry, type EntriesEditor } from './editor';
import { openGroupSheet } from './GroupSheet';
import { openRestSheet } from './RestSheet';

/** Everything that is done to an exercise now and then, kept out of sight behind its "…". */
export function useEntryMenu(
  editor: EntriesEditor,
  onOpen: (entryId: string) => void,
): (entry: Entry) => Promise<void> {
  const { catalog, workouts, newId } = useStores();
  const navigator = useNavigator();
  const offerUndo = useUndo();

  function changeWithUndo(title: string, update: (entries: Entry[]) => Entry[]): void {
    const commit = editor.change(update);
    if (commit) offerUndo(title, commit);
  }

  async function swap(entryId: string): Promise<void> {
    const [exerciseId] = await pickExercises({ title: 'Swap for', single: true });
    if (!exerciseId) return;
    await workouts.loadLastTimes([exerciseId]);
    const entry = currentEntry(editor, entryId);
    if (!entry) return;
    const [from, to] = [catalog.exercise(entry.exerciseId), catalog.exercise(exerciseId)];
    const swapped = swapExercise(entry, { from, to, lastTime: workouts.lastTime(exerciseId) }, newId);
    changeWithUndo(`Swapped for ${to.name}`, (entries) =>
      entries.flatMap((each) => (each.id === entryId ? swapped : each)),
    );
    onOpen(swapped.at(-1)?.id ?? entryId);
  }

  return (entry) => {
    const { id, name } = catalog.exercise(entry.exerciseId);
    const next = entryAfterGroup(editor.entries(), entry.id);
    const nudge = (by: -1 | 1): void => {
      editor.change((entries) => nudgeEntry(entries, entry.id, by, newId));
      onOpen(entry.id);
    };
    return showMenu(name, [
      { label: 'Rest time', icon: Hourglass, onPress: () => openRestSheet(editor, entry) },
      next && {
        label: entry.group ? 'Join with next' : 'Superset with next',
        detail: catalog.exercise(next.exerciseId).name,
        icon: Link,
        onPress: () => editor.change((entries) => joinWithNext(entries, entry.id, newId)),
      },
      {
        label: entry.group ? 'Change or split the group' : 'EMOM or AMRAP',
        icon: Timer,
        onPress: () => openGroupSheet(editor, entry),
      },
      { label: 'Swap exercise', icon: ArrowLeftRight, onPress: () => swap(entry.id) },
      editor.entries()[0]?.id !== entry.id && { label: 'Move up', icon: ArrowUp, onPress: () => nudge(-1) },
      editor.entries().at(-1)?.id !== entry.id && {
        label: 'Move down',
        icon: ArrowDown,
        onPress: () => nudge(1),
      },
      {
        label: 'History and records',
        icon: ChartLine,
        onPress: () => navigator.navigate('Exercise', { id }),
      },
      { label: 'Units and standing note', icon: Ruler, onPress: () => editPreferences(catalog.exercise(id)) },
      {
        label: 'Remove exercise',
        icon: Trash,
        destructive: true,
        onPress: () => changeWithUndo(`${name} removed`, (entries) => removeEntry(entries, entry.id)),
      },
    ]);
  };
}
