import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import {
  edgeScrollSpeed,
  hoverAt,
  isSameHover,
  type DragMap,
  type Hover,
  type Point,
} from '@/domain/week/geometry';

/** A card picked up inside an edge does not start scrolling until the finger has moved this far. */
const SCROLL_SLOP = 16;

interface Options {
  scroller: AnimatedRef<Animated.ScrollView>;
  /** Both must keep their identity, or the gesture is rebuilt in the middle of a drag. */
  onHover: (hover: Hover | null) => void;
  onRelease: (hover: Hover | null) => void;
}

export interface DragMotion {
  gesture: PanGesture;
  onScroll: ScrollHandlerProcessed;
  scrollY: SharedValue<number>;
  /** Where the finger went down and where it is, on the drag surface. */
  origin: SharedValue<Point>;
  finger: SharedValue<Point>;
  isLifted: SharedValue<boolean>;
  map: SharedValue<DragMap | null>;
  /** Makes the finger that is down a dragging one. If it is up already, the drag is released at once. */
  start: () => void;
  stop: () => void;
}

/**
 * The part of a drag that runs on the UI thread. One gesture covers the whole screen, so it outlives the card
 * that it began on. It only watches until a card's long press calls `start`, which leaves taps, scrolling and
 * the week swipe alone. React hears from it only when the finger reaches another place.
 */
export function useDragMotion({ scroller, onHover, onRelease }: Options): DragMotion {
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const isDown = useSharedValue(false);
  const isLifted = useSharedValue(false);
  const map = useSharedValue<DragMap | null>(null);
  const scrollY = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y), []);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('week-drag')
        .manualActivation(true)
        .maxPointers(1)
        .onBegin(({ x, y }) => {
          isDown.set(true);
          origin.set({ x, y });
          finger.set({ x, y });
        })
        .onTouchesMove((_event, manager) => {
          if (isLifted.get()) manager.activate();
        })
        .onUpdate(({ x, y }) => finger.set({ x, y }))
        .onFinalize(({ x, y }, isCompleted) => {
          isDown.set(false);
          if (!isLifted.get()) return;
          const measured = map.get();
          isLifted.set(false);
          scheduleOnRN(
            onRelease,
            isCompleted && measured ? hoverAt(measured, { x, y }, scrollY.get()) : null,
          );
        }),
    [origin, finger, isDown, isLifted, map, scrollY, onRelease],
  );

  useAnimatedReaction(
    () => {
      const measured = map.get();
      return measured && hoverAt(measured, finger.get(), scrollY.get());
    },
    (hover, previous) => {
      if (!isSameHover(hover, previous)) scheduleOnRN(onHover, hover);
    },
    [onHover],
  );

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const [measured, from, at] = [map.get(), origin.get(), finger.get()];
    if (!measured || Math.hypot(at.x - from.x, at.y - from.y) < SCROLL_SLOP) return;
    const step = (edgeScrollSpeed(measured.viewport, at.y) * (timeSincePreviousFrame ?? 0)) / 1000;
    if (step !== 0)
      scrollTo(scroller, 0, Math.max(0, Math.min(scrollY.get() + step, measured.maxScroll)), false);
  }, false);

  return useMemo(() => {
    function lift(): void {
      'worklet';
      if (isDown.get()) isLifted.set(true);
      else scheduleOnRN(onRelease, null);
    }
    function start(): void {
      scheduleOnUI(lift);
      edgeScroll.setActive(true);
    }
    function stop(): void {
      edgeScroll.setActive(false);
      map.set(null);
    }
    return { gesture, onScroll, scrollY, origin, finger, isLifted, map, start, stop };
  }, [gesture, onScroll, scrollY, origin, finger, isDown, isLifted, map, edgeScroll, onRelease]);
}
