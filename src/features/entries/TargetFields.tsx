import { useState, type ReactElement } from 'react';
import { effortSchema, repsSchema, setSchema, type SetRecord } from '@/domain/model';
import { paceStyleOf, paceUnit } from '@/domain/pace';
import { roundTo } from '@/domain/units';
import type { SetValues } from '@/domain/workout/editSets';
import { NumberField } from '@/ui/fields/NumberField';
import { clockFormat, convertedFormat, decimalFormat, wholeFormat } from '@/ui/fields/numberFormats';
import { useReportedProblem } from '@/ui/fields/problems';
import { Row } from '@/ui/layout';
import type { Columns } from './columns';

export type Targets = Pick<SetRecord, 'repRange' | 'shareOfMax' | 'plannedPaceSecPerKm' | 'plannedEffort'>;

interface TargetFieldsProps {
  columns: Columns;
  targets: Targets;
  onChange: (field: keyof Targets, values: SetValues) => void;
}

const percentFormat = convertedFormat(
  decimalFormat,
  (share) => share * 100,
  (percent) => percent / 100,
);

function RepRangeFields({ targets, onChange }: TargetFieldsProps): ReactElement {
  const [range, setRange] = useState({
    min: targets.repRange?.min ?? null,
    max: targets.repRange?.max ?? null,
  });
  const isBlank = range.min === null && range.max === null;
  const isWhole = range.min !== null && range.max !== null && range.min <= range.max;
  const problem = isBlank || isWhole ? null : 'Enter both ends, the lower first.';
  useReportedProblem(problem);

  function change({ min, max }: typeof range): void {
    setRange({ min, max });
    onChange('repRange', { repRange: min !== null && max !== null && min <= max ? { min, max } : undefined });
  }

  const shared = { grow: true, schema: repsSchema, format: wholeFormat };
  return (
    <Row top>
      <NumberField
        {...shared}
        label="Reps from"
        value={range.min}
        onChange={(min) => change({ ...range, min })}
      />
      <NumberField
        {...shared}
        label="Reps to"
        error={problem}
        value={range.max}
        onChange={(max) => change({ ...range, max })}
      />
    </Row>
  );
}

function PaceField({ columns: { exercise, units }, targets, onChange }: TargetFieldsProps): ReactElement {
  const style = paceStyleOf(exercise);
  const { metres, label } = paceUnit(style, units.system);
  const kilometres = metres / 1000;
  const format =
    style === 'speed'
      ? convertedFormat(
          decimalFormat,
          (pace) => roundTo(3600 / (pace * kilometres), 0.1),
          (speed) => 3600 / (speed * kilometres),
        )
      : convertedFormat(
          clockFormat,
          (pace) => pace * kilometres,
          (seconds) => seconds / kilometres,
        );
  return (
    <NumberField
      grow
      label={style === 'speed' ? 'Speed' : 'Pace'}
      unit={label}
      value={targets.plannedPaceSecPerKm ?? null}
      schema={setSchema.shape.plannedPaceSecPerKm.unwrap()}
      format={format}
      onChange={(pace) => onChange('plannedPaceSecPerKm', { plannedPaceSecPerKm: pace ?? undefined })}
    />
  );
}

/** What a set aims for beyond its amounts: a rep range and a share of the 1RM, or a pace, and an effort. */
export function TargetFields(props: TargetFieldsProps): ReactElement {
  const { columns, targets, onChange } = props;
  const { measure, loading } = columns.exercise;
  return (
    <>
      {measure === 'strength' && <RepRangeFields {...props} />}
      <Row top>
        {measure === 'strength' && !loading && (
          <NumberField
            grow
            label="Share of 1RM"
            unit="%"
            value={targets.shareOfMax ?? null}
            schema={setSchema.shape.shareOfMax.unwrap()}
            format={percentFormat}
            onChange={(share) => onChange('shareOfMax', { shareOfMax: share ?? undefined })}
          />
        )}
        {measure === 'endurance' && <PaceField {...props} />}
        <NumberField
          grow
          label="Planned effort"
          placeholder="1–10"
          value={targets.plannedEffort ?? null}
          schema={effortSchema}
          onChange={(effort) => onChange('plannedEffort', { plannedEffort: effort ?? undefined })}
        />
      </Row>
    </>
  );
}
