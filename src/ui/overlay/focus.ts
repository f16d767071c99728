import { useLayoutEffect, type RefObject } from 'react';
import { AccessibilityInfo, Keyboard, type View, type ViewProps } from 'react-native';

/** Props that take a view under a sheet away from screen readers. */
export function coveredProps(isCovered: boolean): ViewProps {
  return { 'aria-hidden': isCovered };
}

/** A screen reader scrolls a sheet's body without any help. */
export const SCROLLER_PROPS: ViewProps = {};

/** Moves attention to a sheet as it opens. */
export function useSheetFocus(sheet: RefObject<View | null>, hasOwnFocus: boolean): void {
  useLayoutEffect(() => {
    if (hasOwnFocus) return;
    Keyboard.dismiss();
    if (sheet.current) AccessibilityInfo.sendAccessibilityEvent(sheet.current, 'focus');
  }, [sheet, hasOwnFocus]);
}
