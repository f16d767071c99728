import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { showError } from './toast';

/** What a tap does. Until a promise that it returns has settled, further taps are ignored. */
export type Action = () => unknown;

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
}

/** Stands for the control that acted last. */
let lastPressed: object | undefined;

/**
 * A browser changes screens at once, so the second half of a double tap lands on whatever has taken the
 * control's place. It counts such clicks in `detail`. On a phone, the transition takes that tap.
 */
function isRepeatClick(event: GestureResponderEvent | undefined): boolean {
  return ((event?.nativeEvent as { detail?: number } | undefined)?.detail ?? 0) > 1;
}

/** The base of every control: it shows the press, acts once on a double tap, and reports a failure. */
export function Tappable({
  onPress,
  style,
  disabled,
  role = 'button',
  ...props
}: TappableProps): ReactElement {
  const isBusy = useRef(false);

  function press(event: GestureResponderEvent | undefined): void {
    const isStray = isRepeatClick(event) && lastPressed !== isBusy;
    if (isBusy.current || isStray) return;
    lastPressed = isBusy;
    try {
      const result = onPress();
      if (!(result instanceof Promise)) return;
      isBusy.current = true;
      void result.catch(showError).finally(() => (isBusy.current = false));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
