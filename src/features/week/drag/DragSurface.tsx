import { useCallback, useImperativeHandle, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import type { Move } from '@/domain/week/dropZones';
import { RevealContext, useRevealer } from '@/ui/reveal';
import { DragCaption } from './DragCaption';
import { DragContext, DragState } from './DragState';
import { Ghost } from './Ghost';
import { LandingMarker } from './LandingMarker';
import { useBrowserInput } from './useBrowserInput';
import { useDragSession } from './useDragSession';
import { useWeekSwipe } from './useWeekSwipe';

interface DragSurfaceProps {
  /** Stays above the scrolling content. */
  header: ReactNode;
  onDrop: (move: Move) => void;
  children: ReactNode;
}

/** Week's frame: its content scrolls, swipes from week to week, and can be rearranged by dragging. */
export function DragSurface({ header, onDrop, children }: DragSurfaceProps): ReactElement {
  const [drag] = useState(() => new DragState());
  const surface = useRef<View>(null);
  const viewport = useRef<View>(null);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const motion = useDragSession(drag, scroller, onDrop);
  const swipe = useWeekSwipe(motion);
  useImperativeHandle(drag.landmark('surface'), () => surface.current as View, []);
  useImperativeHandle(drag.landmark('viewport'), () => viewport.current as View, []);
  const { scrollY } = motion;
  const scrollBy = useCallback(
    (by: number) => scroller.current?.scrollTo({ y: Math.max(0, scrollY.get() + by) }),
    [scroller, scrollY],
  );
  const reveal = useRevealer(viewport, scrollBy);
  useBrowserInput(surface, motion.isLifted);

  return (
    <DragContext value={drag}>
      <GestureDetector gesture={motion.gesture} touchAction="pan-y">
        <View ref={surface} collapsable={false} style={styles.fill}>
          {header}
          <View ref={viewport} collapsable={false} style={styles.fill}>
            <Animated.ScrollView
              ref={scroller}
              onScroll={motion.onScroll}
              scrollEventThrottle={1}
              showsVerticalScrollIndicator={false}
              contentContainerStyle={styles.grow}
              onContentSizeChange={() => drag.layoutChanged()}
            >
              <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
                <View ref={drag.landmark('content')} collapsable={false} style={styles.grow}>
                  <Animated.View style={swipe.style}>
                    <RevealContext value={reveal}>{children}</RevealContext>
                  </Animated.View>
                  <LandingMarker />
                </View>
              </GestureDetector>
            </Animated.ScrollView>
          </View>
          <DragCaption />
          <Ghost motion={motion} />
        </View>
      </GestureDetector>
    </DragContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
