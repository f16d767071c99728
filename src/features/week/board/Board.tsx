import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Box } from '@/ui/elements';
import { useHintedIds } from '../../planning';
import { useStores } from '../../useStores';
import { useWeekLayout } from '../useWeekLayout';
import { DayColumn } from './DayColumn';

/** The seven days, side by side at every width. */
export const Board = observer(function Board() {
  const { week } = useStores();
  const { boardPadding } = useWeekLayout();
  const hintedIds = useHintedIds(week.firstDay);
  return (
    <Box style={[styles.board, { paddingHorizontal: boardPadding }]}>
      {week.dates.map((date, position) => (
        // Keyed by position, so that a turn of the week keeps the columns, their cards' views and the focus.
        <DayColumn key={position} date={date} isSelected={date === week.selectedDate} hintedIds={hintedIds} />
      ))}
    </Box>
  );
});

const styles = StyleSheet.create({ board: { flexDirection: 'row', minHeight: 172 } });
