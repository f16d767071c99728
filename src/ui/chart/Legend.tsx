import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout';
import { Text } from '../Text';
import { space } from '../tokens';

export interface LegendItem {
  label: string;
  color: string;
  value?: string;
  /** For a broken line. */
  hollow?: boolean;
}

/** Says what each colour of a chart stands for. */
export function Legend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <Row wrap style={styles.legend}>
      {items.map(({ label, color, value, hollow }) => (
        <Row key={label} gap="xs" style={styles.item}>
          <View style={[styles.swatch, { borderColor: color }, !hollow && { backgroundColor: color }]} />
          <Text variant="small" tone="muted" style={styles.item}>
            {label}
          </Text>
          {value ? (
            <Text variant="small" tabular style={styles.value}>
              {value}
            </Text>
          ) : null}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.lg, rowGap: 6 },
  item: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3, borderWidth: 1.5, marginRight: space.xxs },
  value: { fontWeight: '600' },
});
