import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { showError } from './toast';

/** What a tap does. Until a promise that it returns has settled, further taps are ignored. */
export type Action = () => unknown;

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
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

  function press(): void {
    if (isBusy.current) return;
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
