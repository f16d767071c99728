import { Platform, type ScrollViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

// Android no longer shrinks an edge-to-edge window for the keyboard, so both phones need these.
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

/** The keyboard covers a screen's footer, so a scroll puts it away. */
export const KEYBOARD_DISMISS_MODE: ScrollViewProps['keyboardDismissMode'] =
  Platform.OS === 'ios' ? 'interactive' : 'on-drag';

export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
