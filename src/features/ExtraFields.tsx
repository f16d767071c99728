import { observer } from 'mobx-react-lite';
import { climbSchema, heartRateSchema, type Workout } from '@/domain/model';
import { NumberField } from '@/ui/fields/NumberField';
import { unitFormat, wholeFormat } from '@/ui/fields/numberFormats';
import { Row } from '@/ui/layout';
import { useStores } from './useStores';
import { EffortScale } from './EffortScale';

export type Extras = Pick<Workout, 'effort' | 'avgHeartRate' | 'climbM'>;

interface ExtraFieldsProps {
  extras: Extras;
  /** Only a workout that covers ground can climb. */
  hasClimb: boolean;
  onChange: (values: Extras) => void;
}

/** The optional figures of a workout. */
export const ExtraFields = observer(function ExtraFields(props: ExtraFieldsProps) {
  const { extras, hasClimb, onChange } = props;
  const climbUnit = useStores().settings.current.unitSystem === 'metric' ? 'm' : 'ft';
  return (
    <>
      <Row top>
        <NumberField
          grow
          label="Heart rate"
          unit="bpm"
          placeholder="Optional"
          schema={heartRateSchema}
          format={wholeFormat}
          value={extras.avgHeartRate ?? null}
          onChange={(value) => onChange({ avgHeartRate: value ?? undefined })}
        />
        {hasClimb && (
          <NumberField
            grow
            label="Climb"
            unit={climbUnit}
            placeholder="Optional"
            schema={climbSchema}
            format={unitFormat(climbUnit)}
            value={extras.climbM ?? null}
            onChange={(value) => onChange({ climbM: value ?? undefined })}
          />
        )}
      </Row>
      <EffortScale value={extras.effort} onChange={(effort) => onChange({ effort: effort ?? undefined })} />
    </>
  );
});
