import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { durationSchema, type Workout } from '@/domain/model';
import { canClimb } from '@/domain/recap/logDone';
import { allSets } from '@/domain/workout/entries';
import { isOneEffort, withDuration } from '@/domain/workout/timing';
import { NumberField } from '@/ui/fields/NumberField';
import { clockFormat } from '@/ui/fields/numberFormats';
import { Card } from '@/ui/layout';
import { ExtraFields } from '../ExtraFields';
import { useStores } from '../useStores';

/** How a finished workout went. All of it is optional. */
export const ResultFields = observer(function ResultFields({ workout }: { workout: Workout }) {
  const { workouts, catalog } = useStores();
  // Settled once, as a duration that is being typed passes through every value.
  const [isOne] = useState(() => isOneEffort(workout, catalog.exercise));
  const setSec = isOne ? allSets(workout.entries)[0]?.durationSec : null;
  const change = (values: Partial<Workout>): void =>
    void workouts.update(workout.id, (current) => ({ ...current, ...values }));
  return (
    <Card gap="md">
      <NumberField
        label="Duration"
        placeholder="0:00"
        value={workout.durationSec ?? setSec ?? null}
        schema={durationSchema}
        format={clockFormat}
        onChange={(seconds) =>
          workouts.update(workout.id, (current) => withDuration(current, seconds, isOne))
        }
      />
      <ExtraFields
        extras={workout}
        hasClimb={workout.entries.some(({ exerciseId }) => canClimb(catalog.exercise(exerciseId)))}
        onChange={change}
      />
    </Card>
  );
});
