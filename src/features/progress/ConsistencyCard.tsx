import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { addMonths, formatDate, formatWeek, monthOf, startOfWeek, weekDates } from '@/domain/calendar';
import { calendarOf, daysTrained, type CalendarDay } from '@/domain/progress/consistency';
import { countOf } from '@/domain/text';
import { formatNumber } from '@/domain/units';
import { MonthSpan } from '@/state/MonthSpan';
import type { ProgressStore } from '@/state/ProgressStore';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Card, Row, Stack } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Heading, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { radius, space, TOUCH_SIZE } from '@/ui/tokens';
import { pickDate } from '../dates';
import { useMonths } from '../useMonths';
import { useShowInWeek } from '../useShowInWeek';
import { useStores } from '../useStores';

const MOST_MARKS = 3;

const Day = observer(function Day({ day, isInMonth }: { day: CalendarDay; isInMonth: boolean }) {
  const { catalog, clock } = useStores();
  const { colors, sports } = useTheme();
  const marks = day.typeIds.slice(0, MOST_MARKS).map((id) => sports[catalog.type(id).color]);
  const look = {
    backgroundColor: marks[0]?.soft,
    borderColor: day.date === clock.today ? colors.text : 'transparent',
  };
  return (
    <Stack grow gap="xxs" style={[styles.day, look]}>
      <Text
        variant={marks[0] ? 'label' : 'caption'}
        tone={isInMonth ? 'text' : 'muted'}
        color={marks[0]?.solid}
        tabular
      >
        {Number(day.date.slice(8))}
      </Text>
      <Row gap="xxs" style={styles.marks}>
        {marks.map(({ solid }, index) => (
          <Stack key={index} style={[styles.mark, { backgroundColor: solid }]} />
        ))}
      </Row>
    </Stack>
  );
});

/** A month of training days. Each week opens on the Week tab. */
const Month = observer(function Month({ progress }: { progress: ProgressStore }) {
  const { db, settings } = useStores();
  const showInWeek = useShowInWeek();
  const { calendarDate: date } = progress;
  const { weekStart } = settings.current;
  const span = useMemo(
    () => new MonthSpan(db, { from: addMonths(date, -1), to: addMonths(date, 1) }),
    [db, date],
  );
  const weeks = calendarOf(useMonths(span)?.flat() ?? [], date, weekStart);
  const month = formatDate(date, 'monthAndYear');
  const turn = (months: number): void => progress.show({ calendarDate: addMonths(date, months) });
  const jump = async (): Promise<void> =>
    progress.show({ calendarDate: (await pickDate('Go to a month', date)) ?? date });

  return (
    <>
      <Row style={styles.header}>
        <IconButton label="Previous month" icon={ChevronLeft} onPress={() => turn(-1)} />
        <Tappable aria-label={`${month}, go to a month`} style={styles.month} onPress={jump}>
          <Text variant="strong">{month}</Text>
          <Icon glyph={ChevronDown} size={16} tone="muted" />
        </Tappable>
        <IconButton label="Next month" icon={ChevronRight} onPress={() => turn(1)} />
      </Row>
      <Row gap="xs" aria-hidden>
        {weekDates(startOfWeek(date, weekStart)).map((day) => (
          <Text key={day} variant="small" tone="muted" center numberOfLines={1} style={styles.weekday}>
            {formatDate(day, 'shortWeekday')}
          </Text>
        ))}
      </Row>
      {weeks.map(({ firstDay, days: weekDays, workouts }) => (
        <Tappable
          key={firstDay}
          aria-label={`Week of ${formatWeek(firstDay)}: ${countOf(workouts, 'workout')}`}
          onPress={() => showInWeek(firstDay)}
        >
          <Row gap="xs">
            {weekDays.map((day) => (
              <Day key={day.date} day={day} isInMonth={monthOf(day.date) === monthOf(date)} />
            ))}
          </Row>
        </Tappable>
      ))}
    </>
  );
});

export const ConsistencyCard = observer(function ConsistencyCard({ progress }: { progress: ProgressStore }) {
  const trained = formatNumber(daysTrained(progress.completed, useStores().clock.today));
  return (
    <Card gap="xs">
      <Stack>
        <Heading>Consistency</Heading>
        <Text variant="caption" tone="muted">
          You trained on {trained} of the last {countOf(progress.days, 'day')}. Tap a week to open it.
        </Text>
      </Stack>
      <Month progress={progress} />
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  month: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  weekday: { flex: 1 },
  day: {
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
  },
  marks: { height: 5 },
  mark: { width: 5, height: 5, borderRadius: radius.round },
});
