import type { ReactElement } from 'react';
import { capitalize } from 'remeda';
import { DEFAULT_RACE_DISTANCE_M, type GoalDraft } from '@/domain/goals/draft';
import { METRICS } from '@/domain/goals/metrics';
import { goalSchema } from '@/domain/model';
import { nameOfDistance, STANDARD_DISTANCES } from '@/domain/summary/bests';
import { Field } from '@/ui/fields/Input';
import { NumberField } from '@/ui/fields/NumberField';
import {
  clockFormat,
  thousandsFormat,
  typedFormat,
  wholeFormat,
  type NumberFormat,
} from '@/ui/fields/numberFormats';
import { Segmented } from '@/ui/fields/Segmented';
import { SelectField } from '@/ui/fields/SelectField';
import { Row, Stack } from '@/ui/layout';
import { TOUCH_SIZE } from '@/ui/tokens';

const DISTANCES = STANDARD_DISTANCES.map((value: number) => ({
  value,
  label: capitalize(nameOfDistance(value)),
}));

function targetFormat({ metric, unit }: GoalDraft): NumberFormat {
  if (unit === 'clock') return clockFormat;
  if (unit === 'sessions') return wholeFormat;
  return metric === 'total_volume' ? thousandsFormat : typedFormat(unit);
}

interface TargetFieldsProps {
  draft: GoalDraft;
  error: string | undefined;
  onChange: (values: Partial<GoalDraft>) => void;
}

/** The target, with its unit or, for a time, its distance. */
export function TargetFields({ draft, error, onChange }: TargetFieldsProps): ReactElement {
  const { metric, unit, typedTarget, distanceM = DEFAULT_RACE_DISTANCE_M } = draft;
  const { units } = METRICS[metric];
  const isTime = unit === 'clock';
  return (
    <>
      {isTime && (
        <SelectField
          label="Distance"
          options={DISTANCES}
          value={distanceM}
          onChange={(value) => onChange({ distanceM: value })}
        />
      )}
      <Row top>
        <NumberField
          // A time and a number are not typed alike, so neither keeps the other's text.
          key={String(isTime)}
          grow
          label="Target"
          unit={unit === 'sessions' ? unit : undefined}
          placeholder={isTime ? 'h:mm:ss' : undefined}
          format={targetFormat(draft)}
          schema={goalSchema.shape.target}
          value={typedTarget}
          error={error}
          onChange={(value) => onChange({ typedTarget: value })}
        />
        {units.length > 1 && (
          <Stack style={{ width: Math.max(units.length, 3) * TOUCH_SIZE }}>
            <Field label="Unit">
              <Segmented
                label="Unit"
                options={units.map((value) => ({ value, label: value }))}
                value={unit}
                onChange={(value) => onChange({ unit: value })}
              />
            </Field>
          </Stack>
        )}
      </Row>
    </>
  );
}
