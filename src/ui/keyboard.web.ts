// A browser scrolls a focused field into view by itself.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

/** Any other would drop the focus at that very scroll. */
export const KEYBOARD_DISMISS_MODE = 'none';

export function useKeyboardHeight(): number {
  return 0;
}
