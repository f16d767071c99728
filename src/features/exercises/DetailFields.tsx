import type { ReactElement } from 'react';
import { entries } from 'remeda';
import { withMainMuscle } from '@/domain/library/exerciseDraft';
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '@/domain/library/labels';
import type { Exercise } from '@/domain/model';
import { SelectField } from '@/ui/fields/SelectField';
import { Row } from '@/ui/layout';
import type { Option } from '@/ui/overlay/dialogs';

type Choices<Field extends keyof Exercise> = Option<NonNullable<Exercise[Field]> | null>[];

const LIFT_LOADINGS: Choices<'loading'> = [
  { value: null, label: 'The load lifted' },
  { value: 'bodyweight', label: 'Added to body weight', detail: 'As in a pull-up or dip' },
  { value: 'assisted', label: 'Assistance', detail: 'Less is better' },
];

const OTHER_LOADINGS: Choices<'loading'> = [
  { value: null, label: 'Not logged' },
  { value: 'carried', label: 'Carried or pushed', detail: 'As with a sled or a pack' },
  { value: 'bodyweight', label: 'Added to body weight', detail: 'As in a weighted hang' },
];

const DISTANCE_SCALES: Choices<'distanceScale'> = [
  { value: null, label: 'Kilometres or miles' },
  { value: 'short', label: 'Metres or yards', detail: 'For a pool or a carry' },
  { value: 'track', label: 'Always metres', detail: 'For a running track' },
];

function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value | null>[] {
  return [
    { value: null, label: 'Not set' },
    ...entries(labels).map(([value, label]) => ({ value, label })),
  ] as Option<Value | null>[];
}

interface DetailFieldsProps {
  exercise: Exercise;
  onChange: (exercise: Exercise) => void;
}

/** What most exercises can do without. It drives plates per side, sets per muscle and the set's columns. */
export function DetailFields({ exercise, onChange }: DetailFieldsProps): ReactElement {
  return (
    <>
      <Row>
        <SelectField
          grow
          label="Equipment"
          options={optionsOf(EQUIPMENT_LABELS)}
          value={exercise.equipment ?? null}
          onChange={(equipment) => onChange({ ...exercise, equipment: equipment ?? undefined })}
        />
        <SelectField
          grow
          label="Main muscle"
          options={optionsOf(MUSCLE_LABELS)}
          value={exercise.muscles?.[0] ?? null}
          onChange={(muscle) => onChange(withMainMuscle(exercise, muscle))}
        />
      </Row>
      <SelectField
        label="Weight is"
        options={exercise.measure === 'strength' ? LIFT_LOADINGS : OTHER_LOADINGS}
        value={exercise.loading ?? null}
        onChange={(loading) => onChange({ ...exercise, loading: loading ?? undefined })}
      />
      {exercise.measure === 'endurance' && (
        <SelectField
          label="Distance is in"
          options={DISTANCE_SCALES}
          value={exercise.distanceScale ?? null}
          onChange={(scale) => onChange({ ...exercise, distanceScale: scale ?? undefined })}
        />
      )}
    </>
  );
}
