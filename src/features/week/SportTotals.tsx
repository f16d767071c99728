import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { chunk } from 'remeda';
import { describeSportTotal, formatSportTotal, shareDone } from '@/domain/week/sportTotals';
import { Icon } from '@/ui/Icon';
import { Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { SPORT_GLYPHS } from '@/ui/sport';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { useStores } from '../useStores';
import { useWeekLayout } from './useWeekLayout';

const ROOM_PER_SPORT = 92;

/** Planned against done for each sport of the week. */
export const SportTotals = observer(function SportTotals() {
  const { catalog, week } = useStores();
  const { sports } = useTheme();
  const { textRoom } = useWeekLayout();
  const { totals } = week;
  if (totals.length === 0) return null;
  // Rows of equal length, so that a fifth sport does not stand alone.
  const rowCount = Math.ceil(totals.length / Math.max(1, Math.floor(textRoom / ROOM_PER_SPORT)));
  const rows = chunk(totals, Math.ceil(totals.length / rowCount));

  return (
    <Stack gap="sm" role="group" aria-label="Planned against done" style={styles.totals}>
      {rows.map((row) => (
        <Row key={row[0].typeId} gap="md">
          {row.map((total) => {
            const { name, icon, color } = catalog.type(total.typeId);
            return (
              <View
                key={total.typeId}
                accessible
                role="img"
                aria-label={`${name}: ${describeSportTotal(total)}`}
                style={styles.total}
              >
                <Row gap="xs">
                  <Icon glyph={SPORT_GLYPHS[icon]} size={14} color={sports[color].solid} />
                  <Text variant="small" style={styles.figure}>
                    {formatSportTotal(total)}
                  </Text>
                </Row>
                <ProgressBar fraction={shareDone(total)} colors={sports[color]} height={4} />
              </View>
            );
          })}
        </Row>
      ))}
    </Stack>
  );
});

const styles = StyleSheet.create({
  totals: { paddingHorizontal: space.lg, paddingBottom: space.md },
  total: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  figure: { flexShrink: 1, fontWeight: '600' },
});
