import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import type { Point } from '@/domain/week/geometry';
import { Row } from '@/ui/layout';
import { SportBadge } from '@/ui/sport';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { useStores } from '../../useStores';
import { CardFace } from '../board/CardFace';
import { useWeekLayout } from '../useWeekLayout';
import { useDrag } from './DragState';
import type { DragMotion } from './useDragMotion';

/** A row as wide as the screen would hide the columns, so it travels as a chip, clear of the thumb. */
const CHIP = { width: 152, aboveFinger: 64 };
const LIFT_SPRING = { duration: 260, dampingRatio: 0.6 };

interface FollowerProps {
  motion: DragMotion;
  width: number;
  /** Its corner when the finger went down; without one it rides above the finger. */
  corner?: Point;
  children: ReactNode;
}

function Follower({ motion: { origin, finger }, width, corner, children }: FollowerProps): ReactElement {
  const styles = useStyles();
  const lift = useSharedValue(0);
  useEffect(() => lift.set(withSpring(1, LIFT_SPRING)), [lift]);
  const position = useAnimatedStyle(() => {
    const [from, at] = [origin.get(), finger.get()];
    const x = corner ? corner.x + at.x - from.x : Math.max(0, at.x - width / 2);
    const y = corner ? corner.y + at.y - from.y : at.y - CHIP.aboveFinger;
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: 1 + 0.08 * lift.get() },
        { rotate: `${-3 * lift.get()}deg` },
      ],
    };
  });
  return (
    <Animated.View aria-hidden testID="lifted" style={[styles.follower, { width }, position]}>
      {children}
    </Animated.View>
  );
}

/** The lifted item, which follows the finger on the UI thread. */
export const Ghost = observer(function Ghost({ motion }: { motion: DragMotion }) {
  const styles = useStyles();
  const { catalog, workouts } = useStores();
  const { columnWidth } = useWeekLayout();
  const { lifted } = useDrag();
  const workout = lifted && workouts.get(lifted.item.workout.id);
  if (!lifted || !workout) return null;

  const { item, from } = lifted;
  if (item.kind === 'workout' && from.width <= columnWidth + 1) {
    return (
      <Follower motion={motion} width={from.width} corner={from}>
        <CardFace workout={workout} />
      </Follower>
    );
  }
  const entry = item.kind === 'exercise' && workout.entries.find(({ id }) => id === item.entryId);
  const { name, typeId } = entry ? catalog.exercise(entry.exerciseId) : workout;
  return (
    <Follower motion={motion} width={CHIP.width}>
      <Row style={styles.chip}>
        <SportBadge type={catalog.type(typeId)} size={28} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </Row>
    </Follower>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  follower: {
    position: 'absolute',
    left: 0,
    top: 0,
    pointerEvents: 'none',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
    boxShadow: [{ offsetX: 0, offsetY: 8, blurRadius: 20, spreadDistance: -4, color: colors.scrim }],
  },
  chip: { padding: space.sm },
  name: { flexShrink: 1 },
}));
