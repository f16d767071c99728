import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { memo, useMemo } from 'react';
import { dateInWeek, formatDate, weekdayOf } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space, TOUCH_SIZE } from '@/ui/tokens';
import { useNavigator } from '../../routes';
import { useStores } from '../../useStores';
import { usePlace } from '../drag/places';
import { useWeekLayout } from '../useWeekLayout';
import { WorkoutCard } from './WorkoutCard';

/** Seven columns share a phone's width, so their text can grow only a little. */
const MAX_FONT_SCALE = 1.2;

interface DayProps {
  date: IsoDate;
  isSelected: boolean;
}

const ColumnHead = observer(function ColumnHead({ date, isSelected }: DayProps) {
  const styles = useStyles();
  const { clock, week } = useStores();
  const isToday = date === clock.today;
  const label = `Show ${formatDate(date, 'weekday')}${isToday ? ', today' : ''}${isSelected ? ', selected' : ''}`;
  return (
    <Tappable aria-label={label} style={styles.head} onPress={() => week.select(date)}>
      <Text variant="small" tone={isSelected ? 'text' : 'muted'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Box style={[styles.number, isToday && styles.today]}>
        <Text variant="strong" tone={isToday ? 'inverse' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(date, 'dayNumber')}
        </Text>
      </Box>
    </Tappable>
  );
});

/** The free part of the column, which selects the day like its head, and the + below it. It is alike in every week. */
const ColumnFoot = memo(function ColumnFoot({ weekday, dayName }: { weekday: number; dayName: string }) {
  const styles = useStyles();
  const { week } = useStores();
  const navigator = useNavigator();
  const date = (): IsoDate => dateInWeek(week.firstDay, weekday);
  return (
    <>
      <Tappable
        aria-hidden
        focusable={false}
        tabIndex={-1}
        role="none"
        style={styles.free}
        onPress={() => week.select(date())}
      />
      <Tappable
        aria-label={`Add workout on ${dayName}`}
        style={styles.add}
        onPress={() => navigator.navigate('Workout', { date: date() })}
      >
        <Icon glyph={Plus} size={18} tone="muted" />
      </Tappable>
    </>
  );
});

interface DayColumnProps extends DayProps {
  hintedIds: ReadonlySet<string>;
}

export const DayColumn = observer(function DayColumn({ date, isSelected, hintedIds }: DayColumnProps) {
  const styles = useStyles();
  const { week } = useStores();
  const { isWide } = useWeekLayout();
  const ref = usePlace(useMemo(() => ({ kind: 'day', date }), [date]));
  return (
    <Box
      ref={ref}
      role="group"
      aria-label={formatDate(date, 'full')}
      style={[styles.column, isSelected && styles.selected]}
    >
      <ColumnHead date={date} isSelected={isSelected} />
      <Box style={[styles.cards, isWide && styles.wideCards]}>
        {week.day(date)?.map((workout, slot) => (
          <WorkoutCard key={slot} workout={workout} isHinted={hintedIds.has(workout.id)} />
        ))}
      </Box>
      <ColumnFoot weekday={weekdayOf(date)} dayName={formatDate(date, 'weekday')} />
    </Box>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  column: { flex: 1, minWidth: 0, borderRadius: radius.md },
  selected: { backgroundColor: colors.surface },
  head: { alignItems: 'center', paddingTop: 6, paddingBottom: space.xs, gap: space.xxs },
  number: {
    width: 28,
    height: 28,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.text },
  cards: { gap: 3 },
  wideCards: { gap: 6, paddingHorizontal: space.xxs },
  free: { flexGrow: 1 },
  add: { height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
