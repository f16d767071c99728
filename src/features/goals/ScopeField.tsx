import { observer } from 'mobx-react-lite';
import type { Goal } from '@/domain/model';
import { PickerField } from '@/ui/fields/SelectField';
import { choose } from '@/ui/overlay/dialogs';
import { SportBadge } from '@/ui/sport';
import { pickExercises } from '../exercises';
import { useStores } from '../useStores';
import { ALL_TRAINING, useGoalScope } from './useGoalScope';

type Scope = Pick<Goal, 'exerciseId' | 'typeId'>;

const LABEL = 'Exercise or type';
const ONE_EXERCISE = Symbol('one exercise');
const BADGE_SIZE = 28;

interface ScopeFieldProps {
  value: Scope;
  error: string | undefined;
  onChange: (scope: Scope) => void;
}

/** Narrows a goal to one type or one exercise. */
export const ScopeField = observer(function ScopeField({ value, error, onChange }: ScopeFieldProps) {
  const { catalog } = useStores();
  const { name, sport } = useGoalScope(value);

  async function pick(): Promise<void> {
    const options = [
      {
        value: null,
        label: ALL_TRAINING.name,
        leading: <SportBadge type={ALL_TRAINING} size={BADGE_SIZE} />,
      },
      {
        value: ONE_EXERCISE,
        label: 'One exercise…',
        leading: <SportBadge type={{ icon: 'dumbbell', color: 'slate' }} size={BADGE_SIZE} />,
      },
      ...catalog.types.map((type) => ({
        value: type.id,
        label: type.name,
        leading: <SportBadge type={type} size={BADGE_SIZE} />,
      })),
    ];
    const picked = await choose<string | symbol | null>(
      LABEL,
      options,
      value.exerciseId ? ONE_EXERCISE : value.typeId,
    );
    if (picked === undefined) return;
    if (typeof picked !== 'symbol') return onChange({ exerciseId: null, typeId: picked });
    const [exerciseId] = await pickExercises({ title: 'Choose an exercise', single: true });
    if (exerciseId) onChange({ exerciseId, typeId: null });
  }

  return (
    <PickerField
      label={LABEL}
      value={name}
      error={error}
      leading={<SportBadge type={sport} size={BADGE_SIZE} />}
      onPress={pick}
    />
  );
});
