import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { chunk, sumBy } from 'remeda';
import { describeSportTotal, formatSportTotal, shareDone, type SportTotal } from '@/domain/week/sportTotals';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { SPORT_GLYPHS } from '@/ui/sport';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { space, typography } from '@/ui/tokens';
import { useStores } from '../useStores';
import { textWidth } from './textWidth';
import { useWeekLayout } from './useWeekLayout';

const ICON_SIZE = 13;

function widthOf(total: SportTotal): number {
  return ICON_SIZE + space.xxs + textWidth(formatSportTotal(total)) * typography.tiny.fontSize + space.sm;
}

/** The fewest rows that they fit in, of equal length, so that no sport stands alone. */
function inRows(totals: SportTotal[], room: number, count = 1): SportTotal[][] {
  const rows = chunk(totals, Math.ceil(totals.length / count));
  const fits = rows.every((row) => row.length === 1 || sumBy(row, widthOf) <= room);
  return fits ? rows : inRows(totals, room, count + 1);
}

const Total = observer(function Total({ total, isInGrid }: { total: SportTotal; isInGrid: boolean }) {
  const { name, icon, color } = useStores().catalog.type(total.typeId);
  const colors = useTheme().sports[color];
  return (
    <Box
      accessible
      role="img"
      aria-label={`${name}: ${describeSportTotal(total)}`}
      style={[styles.total, isInGrid && styles.gridCell]}
    >
      <Row gap="xxs">
        <Icon glyph={SPORT_GLYPHS[icon]} size={ICON_SIZE} color={colors.solid} />
        <Text variant="tiny" style={styles.figure}>
          {formatSportTotal(total)}
        </Text>
      </Row>
      <ProgressBar fraction={shareDone(total)} colors={colors} height={4} />
    </Box>
  );
});

/** Planned against done for each sport of the week. */
export const SportTotals = observer(function SportTotals() {
  const { totals } = useStores().week;
  const { textRoom } = useWeekLayout();
  if (totals.length === 0) return null;
  const room = textRoom - 2 * space.lg + space.sm;
  const rows = inRows(totals, room);
  const fitsGrid = (row: SportTotal[]): boolean =>
    rows.length > 1 && row.every((total) => widthOf(total) <= room / row.length);
  return (
    <Stack gap="sm" role="group" aria-label="Planned against done" style={styles.totals}>
      {rows.map((row, position) => (
        <Row key={position}>
          {row.map((total) => (
            <Total key={total.typeId} total={total} isInGrid={fitsGrid(row)} />
          ))}
        </Row>
      ))}
    </Stack>
  );
});

const styles = StyleSheet.create({
  totals: { paddingHorizontal: space.lg, paddingTop: space.xxs, paddingBottom: space.md },
  total: { flexGrow: 1, flexShrink: 1, gap: 5 },
  gridCell: { flexBasis: 0 },
  figure: { flexShrink: 1, paddingLeft: 1 },
});
