import { observer } from 'mobx-react-lite';
import { climbSchema, durationSchema, effortSchema, heartRateSchema, type Workout } from '@/domain/model';
import { NumberField } from '@/ui/fields/NumberField';
import { clockFormat, unitFormat, wholeFormat } from '@/ui/fields/numberFormats';
import { Card, Row } from '@/ui/layout';
import { useStores } from '../useStores';

type ResultField = 'durationSec' | 'effort' | 'avgHeartRate' | 'climbM';

/** How a finished workout went. All of it is optional. */
export const ResultFields = observer(function ResultFields({ workout }: { workout: Workout }) {
  const { workouts, settings } = useStores();
  const climbUnit = settings.units.system === 'metric' ? 'm' : 'ft';
  const bound = (
    field: ResultField,
  ): { grow: true; value: number | null; onChange: (value: number | null) => void } => ({
    grow: true,
    value: workout[field] ?? null,
    onChange: (value) =>
      workouts.update(workout.id, (current) => ({ ...current, [field]: value ?? undefined })),
  });
  return (
    <Card gap="md">
      <Row top>
        <NumberField
          label="Duration"
          placeholder="0:00"
          schema={durationSchema}
          format={clockFormat}
          {...bound('durationSec')}
        />
        <NumberField label="Effort" placeholder="1–10" schema={effortSchema} {...bound('effort')} />
      </Row>
      <Row top>
        <NumberField
          label="Heart rate"
          unit="avg"
          schema={heartRateSchema}
          format={wholeFormat}
          {...bound('avgHeartRate')}
        />
        <NumberField
          label="Climb"
          unit={climbUnit}
          schema={climbSchema}
          format={unitFormat(climbUnit)}
          {...bound('climbM')}
        />
      </Row>
    </Card>
  );
});
