import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { formatDate } from '@/domain/calendar';
import { dateOf, type Draggable, type Place } from '@/domain/week/dropZones';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { DragHint } from '../../planning';
import { useStores } from '../../useStores';
import { useDrag } from './DragState';

/** Says in words what letting go would do, since the thumb covers the place itself. */
export const DragCaption = observer(function DragCaption() {
  const styles = useStyles();
  const { workouts } = useStores();
  const { lifted, hover, hoveredZone } = useDrag();
  if (!lifted) return null;
  const workout = lifted.item.kind === 'workout' && workouts.get(lifted.item.workout.id);

  function describe(item: Draggable, place: Place | undefined): string {
    if (hover?.weeks) return `Hold for the ${hover.weeks > 0 ? 'next' : 'previous'} week`;
    if (!place) return item.kind === 'workout' ? 'Drop it on a day' : 'Drop it on a workout or a day';
    const day = formatDate(dateOf(place), 'weekdayAndDay');
    if (place.kind === 'day') return item.kind === 'workout' ? `Move to ${day}` : `New workout on ${day}`;
    const name = workouts.get(place.workout.id)?.name;
    return place.workout.id === item.workout.id ? `Keep in ${name}` : `Add to ${name}, ${day}`;
  }

  return (
    <View style={styles.stage}>
      <View role="status" style={styles.caption}>
        <Text variant="label" center>
          {describe(lifted.item, hoveredZone?.place)}
        </Text>
        {workout && hoveredZone && <DragHint workout={workout} date={dateOf(hoveredZone.place)} />}
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.lg,
    backgroundColor: colors.raised,
    boxShadow: [{ offsetX: 0, offsetY: 4, blurRadius: 16, spreadDistance: -4, color: colors.scrim }],
  },
}));
