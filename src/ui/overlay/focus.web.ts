import { useEffect, useState, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

/** Props that take a view under a sheet away from screen readers and the Tab key. */
export function coveredProps(isCovered: boolean): ViewProps {
  return (isCovered ? { 'aria-hidden': true, inert: true } : {}) as ViewProps;
}

/** Lets the keyboard scroll a sheet whose body holds no control. */
export function useScrollerProps(): ViewProps {
  return { tabIndex: 0 };
}

/** Moves focus into a sheet as it opens, and back to its button as it closes. */
export function useSheetFocus(sheet: RefObject<View | null>, hasOwnFocus: boolean): void {
  const [opener] = useState(document.activeElement);
  useEffect(() => {
    if (!hasOwnFocus) (sheet.current as HTMLElement | null)?.focus({ preventScroll: true });
    function giveBack(): void {
      if (opener instanceof HTMLButtonElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true });
    }
    // Later, since taking the focus lays out a page that the sheet's answer is about to change.
    return () => void setTimeout(giveBack);
  }, [sheet, hasOwnFocus, opener]);
}
