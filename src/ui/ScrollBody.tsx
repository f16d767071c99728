import { useCallback, useImperativeHandle, useRef } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView, type StyleProp, type ViewStyle, type View } from 'react-native';
import { Box } from './elements';
import { KEYBOARD_DISMISS_MODE, KeyboardAwareScrollView } from './keyboard';
import { RevealContext, useRevealer } from './reveal';

/** Room under a focused field for its error, and for the row below it. */
const ABOVE_KEYBOARD = 72;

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

  const scrollBy = useCallback(
    (by: number) => scroller.current?.scrollTo({ y: Math.max(0, offset.current + by) }),
    [],
  );
  const reveal = useRevealer(frame, scrollBy);

  return (
    <Box ref={frame} style={styles.frame}>
      <KeyboardAwareScrollView
        ref={scroller as never}
        bottomOffset={ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        scrollEventThrottle={32}
        onScroll={(event) => (offset.current = event.nativeEvent.contentOffset.y)}
        contentContainerStyle={contentStyle}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </KeyboardAwareScrollView>
    </Box>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
