import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../elements';
import { Row } from '../layout';
import { Text } from '../Text';
import { space } from '../tokens';

export interface LegendItem {
  label: string;
  color: string;
  value?: string;
  /** For a broken line. */
  dashed?: boolean;
}

/** Says what each colour of a chart stands for. */
export function Legend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <Row wrap gap="xs">
      {items.map(({ label, color, value, dashed }) => (
        <Row key={label} gap="xs" style={styles.item}>
          {dashed ? (
            <Row gap="xxs">
              {[0, 1, 2].map((dash) => (
                <Box key={dash} style={[styles.dash, { backgroundColor: color }]} />
              ))}
            </Row>
          ) : (
            <Box style={[styles.swatch, { backgroundColor: color }]} />
          )}
          <Text variant="small" tone="muted" style={styles.label}>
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
  item: { flexShrink: 1, marginRight: space.md },
  label: { flexShrink: 1 },
  dash: { width: 3, height: 2 },
  swatch: { width: 10, height: 10, borderRadius: 3, marginRight: space.xxs },
  value: { fontWeight: '600' },
});
