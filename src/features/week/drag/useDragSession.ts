import { reaction } from 'mobx';
import { useCallback, useEffect, useRef } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { moveFor, type Move } from '@/domain/week/dropZones';
import type { Hover } from '@/domain/week/geometry';
import { haptics } from '@/platform/haptics';
import { hideToast } from '@/ui/toast';
import { useStores } from '../../useStores';
import type { DragState } from './DragState';
import { useDragMotion, type DragMotion } from './useDragMotion';

const TURN_AFTER_MS = 650;

/** Runs a drag from the lift to the drop: it keeps the UI thread's map current, and turns the week at an arrow. */
export function useDragSession(
  drag: DragState,
  scroller: AnimatedRef<Animated.ScrollView>,
  onDrop: (move: Move) => void,
): DragMotion {
  const { week } = useStores();
  const latestOnDrop = useRef(onDrop);
  useEffect(() => {
    latestOnDrop.current = onDrop;
  });

  const onHover = useCallback((hover: Hover | null) => drag.setHover(hover), [drag]);
  const onRelease = useCallback(
    (hover: Hover | null) => {
      const { lifted, zones } = drag;
      const landing = hover?.landing;
      const zone = landing && zones[landing.zone];
      const move = lifted && zone && moveFor(lifted.item, zone, landing.index);
      drag.end();
      if (move) latestOnDrop.current(move);
    },
    [drag],
  );
  const motion = useDragMotion({ scroller, onHover, onRelease });

  useEffect(() => {
    let frame = 0;
    let turning: ReturnType<typeof setInterval> | undefined;
    const measure = (): void => {
      if (drag.lifted) motion.map.set(drag.measure(drag.lifted.item));
    };
    const stops = [
      reaction(
        () => drag.lifted,
        (lifted) => {
          if (!lifted) return motion.stop();
          measure();
          motion.start();
          haptics.lift();
          // The last move's toast would cover the caption.
          hideToast();
        },
      ),
      reaction(
        () => drag.layoutVersion,
        () => {
          cancelAnimationFrame(frame);
          frame = requestAnimationFrame(measure);
        },
      ),
      reaction(
        () => drag.hover?.weeks ?? 0,
        (weeks) => {
          clearInterval(turning);
          if (weeks === 0) return;
          turning = setInterval(() => {
            week.turn(weeks);
            haptics.tap();
          }, TURN_AFTER_MS);
        },
      ),
    ];
    return () => {
      for (const stop of stops) stop();
      cancelAnimationFrame(frame);
      clearInterval(turning);
    };
  }, [drag, motion, week]);

  return motion;
}
