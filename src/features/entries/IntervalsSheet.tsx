import { useState, type ReactElement } from 'react';
import { unique } from 'remeda';
import { z } from 'zod';
import { distanceSchema, durationSchema, problemWith, restSchema, type Entry } from '@/domain/model';
import { fromStored, toStored, type DistanceUnit } from '@/domain/units';
import { describeEntry } from '@/domain/workout/describe';
import { withIntervals, type Intervals } from '@/domain/workout/editSets';
import { isWorkingSet } from '@/domain/workout/sets';
import { NumberField } from '@/ui/fields/NumberField';
import { clockFormat, unitFormat, wholeFormat } from '@/ui/fields/numberFormats';
import { Segmented } from '@/ui/fields/Segmented';
import { Row } from '@/ui/layout';
import { openOverlay, useDismiss } from '@/ui/overlay/overlays';
import { FormSheet } from '../FormSheet';
import { useStores } from '../useStores';
import type { Columns } from './columns';
import { changeEntry, type EntriesEditor } from './editor';
import { TargetFields } from './TargetFields';

type LengthUnit = DistanceUnit | 'time';

const repeatsSchema = z.int('Enter 1 to 100.').min(1, 'Enter 1 to 100.').max(100, 'Enter 1 to 100.');

interface IntervalsSheetProps {
  editor: EntriesEditor;
  entry: Entry;
  columns: Columns;
}

function unitsOffered({ exercise, units }: Columns): LengthUnit[] {
  if (exercise.measure !== 'endurance') return ['time'];
  return exercise.distanceScale ? [units.distance, 'time'] : unique(['m', units.distance, 'time'] as const);
}

/** The repeats that the entry already holds, or a usual track session's. */
function startingPoint(entry: Entry): Intervals {
  const [first, ...others] = entry.sets.filter(isWorkingSet);
  if (!first || others.length === 0)
    return { repeats: 6, each: { weightKg: first?.weightKg ?? null }, restSec: 90 };
  const { weightKg, distanceM, durationSec, plannedPaceSecPerKm, plannedEffort } = first;
  const each = { weightKg, distanceM, durationSec, plannedPaceSecPerKm, plannedEffort };
  return { repeats: others.length + 1, each, restSec: entry.restSec ?? 90 };
}

function IntervalsSheet({ editor, entry, columns }: IntervalsSheetProps): ReactElement {
  const { newId } = useStores();
  const offered = unitsOffered(columns);
  const [initial] = useState(() => startingPoint(entry));
  const [intervals, setIntervals] = useState(initial);
  const [unit, setUnit] = useState<LengthUnit>(
    initial.each.durationSec && !initial.each.distanceM ? 'time' : (offered[0] ?? 'time'),
  );
  const close = useDismiss();
  const field = unit === 'time' ? 'durationSec' : 'distanceM';
  const length = intervals.each[field] ?? null;
  const written = {
    ...intervals,
    each: { ...intervals.each, distanceM: null, durationSec: null, [field]: length },
  };
  const setEach = (values: Intervals['each']): void =>
    setIntervals({ ...intervals, each: { ...intervals.each, ...values } });

  /** The figure that was typed stays, and takes the new unit. */
  function changeUnit(next: LengthUnit): void {
    if (length && unit !== 'time' && next !== 'time')
      setEach({ distanceM: toStored(fromStored(length, unit), next) });
    setUnit(next);
  }

  const lengthSchema = unit === 'time' ? durationSchema : distanceSchema;
  const problem = length ? problemWith(lengthSchema, length) : 'Enter the length of each repeat.';
  function save(): void {
    changeEntry(editor, entry.id, (current) => withIntervals(current, written, newId));
    close();
  }

  const preview = describeEntry(
    withIntervals(entry, written, () => ''),
    columns.exercise,
    columns.units.system,
  );
  return (
    <FormSheet
      title="Intervals"
      subtitle={length ? preview : columns.exercise.name}
      saveLabel="Set intervals"
      isChanged={intervals !== initial}
      problem={problem}
      refusal={problem}
      onSave={save}
    >
      {offered.length > 1 && (
        <Segmented
          label="Each repeat is measured in"
          options={offered.map((value) => ({ value, label: value === 'time' ? 'Time' : value }))}
          value={unit}
          onChange={changeUnit}
        />
      )}
      <Row top>
        <NumberField
          grow
          required
          label="Repeats"
          value={intervals.repeats}
          schema={repeatsSchema}
          format={wholeFormat}
          onChange={(repeats) => setIntervals({ ...intervals, repeats: repeats ?? 1 })}
        />
        <NumberField
          key={unit}
          grow
          label="Each"
          unit={unit === 'time' ? 'min:s' : unit}
          value={length}
          schema={lengthSchema}
          format={unit === 'time' ? clockFormat : unitFormat(unit)}
          onChange={(value) => setEach({ [field]: value })}
        />
        <NumberField
          grow
          label="Rest"
          unit="s"
          value={intervals.restSec}
          schema={restSchema}
          format={wholeFormat}
          onChange={(restSec) => setIntervals({ ...intervals, restSec })}
        />
      </Row>
      <TargetFields
        columns={columns}
        targets={intervals.each}
        onChange={(_field, values) => setEach(values)}
      />
    </FormSheet>
  );
}

export function openIntervalsSheet(props: IntervalsSheetProps): Promise<unknown> {
  return openOverlay(() => <IntervalsSheet {...props} />);
}
