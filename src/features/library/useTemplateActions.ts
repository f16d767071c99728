import { formatDate } from '@/domain/calendar';
import type { WorkoutTemplate } from '@/domain/model';
import { workoutFromTemplate } from '@/domain/workout/workouts';
import { useDismiss } from '@/ui/overlay/overlays';
import type { Action } from '@/ui/Tappable';
import { pickDate } from '../dates';
import { useRoomFor } from '../paywall';
import { useNavigator } from '../routes';
import { useShowInWeek } from '../useShowInWeek';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

/** What can be done from a template's preview. Each closes it, unless the user backs out. */
export function useTemplateActions(
  template: WorkoutTemplate,
): Record<'plan' | 'edit' | 'duplicate' | 'remove', Action> {
  const { library, workouts, session, clock, newId } = useStores();
  const navigator = useNavigator();
  const dismiss = useDismiss();
  const showInWeek = useShowInWeek();
  const roomFor = useRoomFor();
  const offerUndo = useUndo();

  function openEditor(id: string): void {
    dismiss();
    navigator.navigate('Template', { id });
  }

  return {
    async plan() {
      const date = await pickDate('Plan on', clock.today);
      if (!date) return;
      const commit = await workouts.add([session.withLoads(workoutFromTemplate(template, date, newId))]);
      dismiss();
      showInWeek(date);
      offerUndo(`Planned for ${formatDate(date, 'weekdayAndDay')}`, commit);
    },
    edit: () => openEditor(template.id),
    async duplicate() {
      if (!(await roomFor('templates'))) return;
      const copy = library.copyOfTemplate(template);
      library.saveTemplate(copy);
      openEditor(copy.id);
    },
    remove() {
      dismiss();
      offerUndo(`Deleted ${template.name}`, library.deleteTemplate(template.id));
    },
  };
}
