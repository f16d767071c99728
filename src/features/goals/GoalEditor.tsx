import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { isDeepEqual } from 'remeda';
import { goalOf, problemsWithGoal, type GoalDraft } from '@/domain/goals/draft';
import { FormSheet } from '../FormSheet';
import { useRoomFor } from '../paywall';
import { useStores } from '../useStores';
import { GoalFields } from './GoalFields';
import { useAlreadyCounted } from './useAlreadyCounted';

interface GoalEditorProps {
  initial: GoalDraft;
  onClose: () => void;
}

export const GoalEditor = observer(function GoalEditor({ initial, onClose }: GoalEditorProps) {
  const { goals, catalog } = useStores();
  const hasRoomFor = useRoomFor();
  const [draft, setDraft] = useState(initial);
  const isNew = !goals.get(initial.id);
  const goal = goalOf(draft);
  const problems = problemsWithGoal(goal, goals.all, catalog.exercise);

  async function save(): Promise<void> {
    if (isNew && !(await hasRoomFor('goals'))) return;
    goals.save(goal);
    onClose();
  }

  return (
    <FormSheet
      title={isNew ? 'New goal' : 'Edit goal'}
      subtitle={useAlreadyCounted(goal)}
      isChanged={!isDeepEqual(draft, initial)}
      problem={Object.values(problems)[0]}
      onSave={save}
    >
      {(wasTried) => (
        <GoalFields
          draft={draft}
          errors={wasTried ? problems : { endDate: problems.endDate }}
          setDraft={setDraft}
        />
      )}
    </FormSheet>
  );
});
