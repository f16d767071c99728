import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStores } from '../../useStores';
import type { DragMotion } from './useDragMotion';

const SLOP = 16;
const TURNING_DISTANCE = 56;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SEC = 0.08;
/** The week follows the finger at this share of its travel. */
const FOLLOW = 0.4;
const ENTRY_OFFSET = 32;
const SETTLE = { duration: 160 };

interface WeekSwipe {
  gesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
}

/** A sideways swipe turns the week, wherever it starts, unless the finger is carrying something. */
export function useWeekSwipe({ gesture: dragGesture, isLifted }: DragMotion): WeekSwipe {
  const { week } = useStores();
  const isSwiping = useSharedValue(false);
  const offset = useSharedValue(0);

  const gesture = useMemo(() => {
    const turn = (weeks: number): void => week.turn(weeks);
    return Gesture.Pan()
      .withTestId('week-swipe')
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .simultaneousWithExternalGesture(dragGesture)
      .onStart(() => isSwiping.set(!isLifted.get()))
      .onUpdate(({ translationX }) => {
        if (isSwiping.get()) offset.set(translationX * FOLLOW);
      })
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        const reach = translationX + velocityX * FLICK_SEC;
        if (isSwiping.get() && isCompleted && Math.abs(reach) > TURNING_DISTANCE) {
          const weeks = reach < 0 ? 1 : -1;
          scheduleOnRN(turn, weeks);
          offset.set(weeks * ENTRY_OFFSET);
        }
        offset.set(withTiming(0, SETTLE));
      });
  }, [week, dragGesture, isLifted, isSwiping, offset]);

  return { gesture, style: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })) };
}
