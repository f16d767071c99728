import { createContext, useCallback, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { heightUnderToast } from './toast';
import { space } from './tokens';

/** Room above a revealed view for whatever names it. */
const ABOVE_REVEALED = 110;

/** A scrolling screen provides this, from `useRevealer`. */
export const RevealContext = createContext((_view: View): void => undefined);

/** Makes the function that scrolls a view into `frame`. `scrollBy` must keep its identity. */
export function useRevealer(
  frame: RefObject<View | null>,
  scrollBy: (points: number) => void,
): (view: View) => void {
  return useCallback(
    (view) => {
      if (!frame.current) return;
      const room = frame.current.getBoundingClientRect();
      const { top, bottom, height } = view.getBoundingClientRect();
      const tooLow = bottom + Math.max(space.xl, heightUnderToast()) - room.bottom;
      // A view that is taller than the frame shows its top.
      const by = tooLow > 0 ? Math.min(tooLow, top - room.top) : Math.min(0, top - ABOVE_REVEALED - room.top);
      if (by !== 0 && height > 0) scrollBy(by);
    },
    [frame, scrollBy],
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
