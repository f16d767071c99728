import { draftOf, newGoalDraft } from '@/domain/goals/draft';
import type { Goal } from '@/domain/model';
import { openOverlay } from '@/ui/overlay/overlays';
import { useRoomFor } from '../paywall';
import { useStores } from '../useStores';
import { GoalEditor } from './GoalEditor';

export function useGoalEditor(): { create: () => Promise<void>; edit: (goal: Goal) => Promise<void> } {
  const { clock, settings, newId } = useStores();
  const hasRoomFor = useRoomFor();
  return {
    async create() {
      if (!(await hasRoomFor('goals'))) return;
      const draft = newGoalDraft(newId(), clock.today, settings.current.weekStart);
      await openOverlay((close) => <GoalEditor initial={draft} onClose={close} />);
    },
    edit: (goal) => openOverlay((close) => <GoalEditor initial={draftOf(goal)} onClose={close} />),
  };
}
