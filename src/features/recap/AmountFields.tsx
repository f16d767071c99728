import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { capitalize } from 'remeda';
import { formatDuration } from '@/domain/duration';
import type { AmountField, Amounts, Exercise } from '@/domain/model';
import { formatPace, paceOf, paceStyleOf } from '@/domain/pace';
import { fieldsOf } from '@/domain/workout/sets';
import { NumberField } from '@/ui/fields/NumberField';
import { Row, Stack } from '@/ui/layout';
import { amountSpec } from '../amounts';
import { useStores } from '../useStores';

interface AmountFieldsProps {
  exercise: Exercise;
  amounts: Amounts;
  onChange: (field: AmountField, value: number | null) => void;
}

/** The amounts of one set, side by side. The pace shows below, or else the time in words, to catch a slip. */
export const AmountFields = observer(function AmountFields(props: AmountFieldsProps) {
  const { exercise, amounts, onChange } = props;
  const units = useStores().settings.unitsFor(exercise);
  const pace = paceOf(amounts);
  const inWords = amounts.durationSec ? formatDuration(amounts.durationSec) : undefined;
  const durationHint = pace ? formatPace(pace, paceStyleOf(exercise), units.system) : inWords;
  return (
    <Row top wrap>
      {fieldsOf(exercise).map((field) => {
        const { name, heading, schema, format } = amountSpec(field, exercise, units);
        const isDuration = field === 'durationSec';
        return (
          <Stack key={field} style={styles.field}>
            <NumberField
              label={capitalize(name)}
              unit={isDuration || field === 'reps' ? undefined : heading}
              placeholder={isDuration ? '0:00' : undefined}
              hint={isDuration ? durationHint : undefined}
              schema={schema}
              format={format}
              value={amounts[field]}
              onChange={(value) => onChange(field, value)}
            />
          </Stack>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 120 },
});
