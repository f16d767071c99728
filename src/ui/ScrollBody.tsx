import { createContext, useCallback, useContext, useEffect, useImperativeHandle, useRef } from 'react';
import type { ReactElement, ReactNode, Ref, RefObject } from 'react';
import { StyleSheet, View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from './keyboard';
import { space } from './tokens';

/** Room under a focused field for its error, and for the row below it. */
const ABOVE_KEYBOARD = 72;
/** Room above a revealed view for whatever names it. */
const ABOVE_REVEALED = 110;

const RevealContext = createContext((_view: View): void => undefined);

interface ScrollBodyProps {
  scrollRef?: Ref<ScrollView>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A screen's scrolling part. It keeps the focused field above the keyboard, and brings a view into sight on request. */
export function ScrollBody({ scrollRef, contentStyle, children }: ScrollBodyProps): ReactElement {
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle(scrollRef, () => scroller.current as ScrollView, []);

  const reveal = useCallback((view: View) => {
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view.measureInWindow((_left, top, _viewWidth, height) => {
        const tooLow = top + height + space.xl - (frameTop + frameHeight);
        const by = tooLow > 0 ? tooLow : Math.min(0, top - ABOVE_REVEALED - frameTop);
        if (by !== 0 && height > 0) scroller.current?.scrollTo({ y: Math.max(0, offset.current + by) });
      }),
    );
  }, []);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <KeyboardAwareScrollView
        ref={scroller as never}
        bottomOffset={ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={(event) => (offset.current = event.nativeEvent.contentOffset.y)}
        contentContainerStyle={contentStyle}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </KeyboardAwareScrollView>
    </View>
  );
}

/** A ref for a view that is scrolled into sight whenever `isWanted` turns true. */
export function useReveal(isWanted: boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (!isWanted) return undefined;
    // After a frame, when a card that has just opened has been laid out.
    const request = requestAnimationFrame(() => view.current && reveal(view.current));
    return () => cancelAnimationFrame(request);
  }, [isWanted, reveal]);
  return view;
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
