import { amountSchemas, type AmountField, type Exercise } from '@/domain/model';
import type { Units } from '@/domain/units';
import type { NumberInputProps } from '@/ui/fields/NumberField';
import { clockFormat, unitFormat, wholeFormat } from '@/ui/fields/numberFormats';

interface AmountSpec extends Required<Pick<NumberInputProps, 'schema' | 'format'>> {
  /** As in "Set 1 weight". */
  name: string;
  /** Above a column of them. */
  heading: string;
}

/** How one of a set's amounts is named, typed and limited for an exercise. */
export function amountSpec(
  field: AmountField,
  { loading }: Pick<Exercise, 'loading'>,
  units: Units,
): AmountSpec {
  const schema = amountSchemas[field];
  switch (field) {
    case 'weightKg': {
      const sign = loading === 'bodyweight' ? '+' : loading === 'assisted' ? '−' : '';
      return { schema, name: 'weight', heading: sign + units.weight, format: unitFormat(units.weight) };
    }
    case 'reps':
      return { schema, name: 'reps', heading: 'Reps', format: wholeFormat };
    case 'distanceM':
      return { schema, name: 'distance', heading: units.distance, format: unitFormat(units.distance) };
    case 'durationSec':
      return { schema, name: 'duration', heading: 'Time', format: clockFormat };
  }
}
