import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate, formatNearDate } from '@/domain/calendar';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';
import { space, TOUCH_SIZE } from '@/ui/tokens';
import { useStores } from '../../useStores';
import { usePlace } from '../drag/places';
import { DayWorkout } from './DayWorkout';

export const DayHeading = observer(function DayHeading() {
  const { clock, week } = useStores();
  const { selectedDate: date } = week;
  const isToday = date === clock.today;
  return (
    <Row style={styles.heading}>
      <Row grow wrap style={styles.titles}>
        <Heading style={styles.title}>{isToday ? 'Today' : formatDate(date, 'weekday')}</Heading>
        <Text variant="caption" tone="muted">
          {isToday ? formatDate(date, 'weekdayAndDay') : formatNearDate(date, clock.today)}
        </Text>
      </Row>
      {!isToday && (
        <Button
          look="plain"
          label="Go to today"
          style={styles.today}
          onPress={() => week.select(clock.today)}
        />
      )}
    </Row>
  );
});

/** The selected day's workouts in full, below the columns. Like theirs, its views are kept from day to day. */
export const SelectedDay = observer(function SelectedDay() {
  const { week } = useStores();
  const { selectedDate: date } = week;
  const ref = usePlace(useMemo(() => ({ kind: 'day', date }), [date]));
  const workouts = week.day(date);
  return (
    <Box ref={ref} role="region" aria-label="Selected day" style={styles.workouts}>
      {workouts?.map((workout, slot) => (
        <DayWorkout key={slot} workout={workout} />
      ))}
      {workouts?.length === 0 && (
        <Text variant="caption" tone="muted" center style={styles.rest}>
          Rest day. Tap + to plan something.
        </Text>
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_SIZE },
  titles: { alignItems: 'baseline', rowGap: 0 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  today: { paddingHorizontal: space.xs },
  workouts: { gap: space.sm },
  rest: { paddingVertical: space.xxl },
});
