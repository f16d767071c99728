import { useLayoutEffect, useRef, type RefObject } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
  type ViewProps,
} from 'react-native';
import { space } from '../tokens';

/** Props that take a view under a sheet away from screen readers. */
export function coveredProps(isCovered: boolean): ViewProps {
  return { 'aria-hidden': isCovered };
}

/** Props for a sheet's body. It shrinks as the keyboard opens, and iOS then leaves the focused field out of sight. */
export function useScrollerProps(): ScrollViewProps & { ref?: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolled = useRef(0);
  return {
    ref,
    innerViewRef: content as RefObject<View>,
    onScroll: ({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = top + height + space.xl - layout.height;
          if (y > scrolled.current) ref.current?.scrollTo({ y, animated: false });
        },
      );
    },
  };
}

/** Moves attention to a sheet as it opens. */
export function useSheetFocus(sheet: RefObject<View | null>, hasOwnFocus: boolean): void {
  useLayoutEffect(() => {
    if (hasOwnFocus) return;
    Keyboard.dismiss();
    if (sheet.current) AccessibilityInfo.sendAccessibilityEvent(sheet.current, 'focus');
  }, [sheet, hasOwnFocus]);
}
