import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

const LONGEST_CLICK_TRAVEL = 16;

/** A browser goes on with its own scrolling and clicking during a gesture, unless it is told not to. */
export function useBrowserInput(surface: RefObject<View | null>, isLifted: SharedValue<boolean>): void {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true, passive: false };
    let press: PointerEvent | undefined;

    function holdScroll(event: Event): void {
      if (isLifted.get() && event.cancelable) event.preventDefault();
    }

    // A touch stays with the element that it began on, and stops bubbling once a turn of the week removes it.
    function followTouch({ target }: TouchEvent): void {
      target?.addEventListener('touchmove', holdScroll, options);
    }

    // The pointer is captured, so a swipe with a mouse ends in a click on the card that it began on.
    function dropClickAfterSwipe(click: MouseEvent): void {
      const isFromKeyboard = click.detail === 0;
      if (isFromKeyboard || press?.pointerType !== 'mouse') return;
      const travel = Math.hypot(click.clientX - press.clientX, click.clientY - press.clientY);
      if (travel > LONGEST_CLICK_TRAVEL) click.stopPropagation();
    }

    element.addEventListener('touchmove', holdScroll, options);
    element.addEventListener('touchstart', followTouch, options);
    element.addEventListener('pointerdown', (event) => (press = event), options);
    element.addEventListener('click', dropClickAfterSwipe, options);
    return () => listening.abort();
  }, [surface, isLifted]);
}
