import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/ui/elements';
import { Stack } from '@/ui/layout';
import { Banner, EmptyState } from '@/ui/notices';
import { columnStyle } from '@/ui/Screen';
import { themedStyles } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { EmptyWeekOffer, WeekNotices } from '../planning';
import { RecapCard } from '../recap';
import { useStores } from '../useStores';
import { Board } from './board/Board';
import { DayHeading, SelectedDay } from './day/SelectedDay';
import { DragSurface } from './drag/DragSurface';
import { SportTotals } from './SportTotals';
import { useMove } from './useMove';
import { BOARD_WIDTH } from './useWeekLayout';
import { WeekHeader } from './WeekHeader';

const BelowBoard = observer(function BelowBoard() {
  const styles = useStyles();
  const { week } = useStores();
  return (
    <Stack gap="xs" style={[columnStyle, styles.below]}>
      {week.hasFailedToLoad && !week.isLoaded && (
        <Banner
          alert
          look="danger"
          title="This week could not be read from storage."
          action={{ label: 'Try again', onPress: () => week.reload() }}
        />
      )}
      <RecapCard />
      <WeekNotices firstDay={week.firstDay} />
      <Stack>
        <DayHeading />
        {week.isEmpty ? (
          <EmptyState title="No workouts this week. Tap + on a day.">
            <EmptyWeekOffer firstDay={week.firstDay} />
          </EmptyState>
        ) : (
          <SelectedDay />
        )}
      </Stack>
    </Stack>
  );
});

export function WeekScreen(): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const move = useMove();
  return (
    <Box style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <DragSurface header={<WeekHeader />} onDrop={(dropped) => void move(dropped).catch(showError)}>
        <Box style={styles.content}>
          <SportTotals />
          <Board />
          <BelowBoard />
        </Box>
      </DragSurface>
    </Box>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { width: '100%', maxWidth: BOARD_WIDTH, alignSelf: 'center' },
  below: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
}));
