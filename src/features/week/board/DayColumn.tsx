import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { View } from 'react-native';
import { formatDate } from '@/domain/calendar';
import type { IsoDate, Workout } from '@/domain/model';
import { countOf } from '@/domain/text';
import { standingOf } from '@/domain/week/standing';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space, TOUCH_SIZE } from '@/ui/tokens';
import { useNavigator } from '../../routes';
import { useStores } from '../../useStores';
import { useWorkoutActions } from '../../workout';
import { useDraggable, usePlace } from '../drag/places';
import { useWeekLayout } from '../useWeekLayout';
import { CardFace } from './CardFace';

/** Seven columns share a phone's width, so their text can grow only a little. */
const MAX_FONT_SCALE = 1.2;

const listed = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(', ');

interface WorkoutCardProps {
  workout: Workout;
  isHinted: boolean;
}

const WorkoutCard = observer(function WorkoutCard({ workout, isHinted }: WorkoutCardProps) {
  const styles = useStyles();
  const { catalog, clock, week } = useStores();
  const { open } = useWorkoutActions();
  const { ref, handle, isLifted } = useDraggable(useMemo(() => ({ kind: 'workout', workout }), [workout]));
  const label = listed(
    workout.name,
    countOf(workout.entries.length, 'exercise'),
    catalog.type(workout.typeId).name,
    standingOf(workout, clock.today),
    workout.pinned && 'pinned',
    isHinted && 'has a hint',
  );
  function press(): void {
    week.select(workout.date);
    open(workout);
  }
  return (
    <View ref={ref} collapsable={false} style={isLifted && styles.lifted}>
      <Tappable aria-label={label} style={styles.card} onPress={press} {...handle}>
        <CardFace workout={workout} />
        {isHinted && <View style={styles.hintDot} />}
      </Tappable>
    </View>
  );
});

interface DayColumnProps {
  date: IsoDate;
  isSelected: boolean;
  hintedIds: ReadonlySet<string>;
}

export const DayColumn = observer(function DayColumn({ date, isSelected, hintedIds }: DayColumnProps) {
  const styles = useStyles();
  const { clock, db, week } = useStores();
  const { isWide } = useWeekLayout();
  const navigator = useNavigator();
  const ref = usePlace(useMemo(() => ({ kind: 'day', date }), [date]));
  const isToday = date === clock.today;
  const [weekday, dayNumber] = [formatDate(date, 'weekday'), formatDate(date, 'dayNumber')];
  const select = (): void => week.select(date);

  return (
    <View
      ref={ref}
      role="group"
      aria-label={formatDate(date, 'full')}
      collapsable={false}
      style={[styles.column, isSelected && styles.selected]}
    >
      <Tappable
        aria-label={listed(`Show ${weekday}`, isToday && 'today', isSelected && 'selected')}
        style={styles.header}
        onPress={select}
      >
        <Text variant="small" tone={isSelected ? 'text' : 'muted'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(date, 'shortWeekday')}
        </Text>
        <View style={[styles.number, isToday && styles.today]}>
          <Text variant="strong" tone={isToday ? 'inverse' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {dayNumber}
          </Text>
        </View>
      </Tappable>
      <View style={[styles.cards, isWide && styles.wideCards]}>
        {db.day(date)?.map((workout) => (
          <WorkoutCard key={workout.id} workout={workout} isHinted={hintedIds.has(workout.id)} />
        ))}
      </View>
      <Tappable
        aria-hidden
        focusable={false}
        tabIndex={-1}
        role="none"
        style={styles.blank}
        onPress={select}
      />
      <Tappable
        aria-label={`Add workout on ${weekday}`}
        style={styles.add}
        onPress={() => navigator.navigate('Workout', { date })}
      >
        <Icon glyph={Plus} size={18} tone="muted" />
      </Tappable>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  column: { flex: 1, minWidth: 0, borderRadius: radius.md },
  selected: { backgroundColor: colors.surface },
  header: { alignItems: 'center', paddingTop: 6, paddingBottom: space.xs, gap: space.xxs },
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
  card: { paddingHorizontal: 1.5 },
  hintDot: {
    position: 'absolute',
    right: 8,
    bottom: 9,
    width: 6,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.warning,
  },
  lifted: { opacity: 0.3 },
  blank: { flexGrow: 1 },
  add: { height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
