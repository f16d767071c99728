import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { entries } from 'remeda';
import type { Range } from '@/domain/progress/ranges';
import { Chip } from '@/ui/fields/Chip';
import { Row } from '@/ui/layout';

const LABELS: Record<Range, string> = {
  '4w': '4 wk',
  '12w': '12 wk',
  '6m': '6 mo',
  '1y': '1 yr',
  all: 'All',
};

export function RangePicker({
  value,
  onChange,
}: {
  value: Range;
  onChange: (range: Range) => void;
}): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label="Range" gap="xxs">
      {entries(LABELS).map(([range, label]) => (
        <Chip
          key={range}
          role="radio"
          label={label}
          isOn={range === value}
          style={styles.chip}
          onPress={() => onChange(range)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
