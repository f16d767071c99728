import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { PressTarget } from './elements';
import type { PressTargetProps } from './elements/props';
import { showError } from './toast';

/** What a tap does. Until a promise that it returns has settled, further taps are ignored. */
export type Action = () => unknown;

export interface TappableProps extends PressTargetProps {
  onPress: Action;
  /**
   * A browser changes screens at once, so the second half of a double tap would land on whatever takes this
   * control's place. This drops it, as a phone's transition does.
   */
  leavesScreen?: boolean;
}

let lastTapLeftScreen = false;

/** The base of every control: it shows the press, acts once on a double tap, and reports a failure. */
export function Tappable({
  onPress,
  leavesScreen = false,
  style,
  disabled,
  role = 'button',
  ...props
}: TappableProps): ReactElement {
  const isBusy = useRef(false);

  function press(isRepeat: boolean): void {
    if (isBusy.current || (lastTapLeftScreen && isRepeat)) return;
    lastTapLeftScreen = leavesScreen;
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
    <PressTarget
      role={role}
      disabled={disabled}
      onPress={press}
      style={[style, disabled && styles.disabled]}
      {...props}
    />
  );
}

/** A control that is drawn again when its looks change, and not for each new `onPress` that its parent makes. */
export function redrawnByLooks<Props extends { onPress: Action }>(
  Control: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const Memoized = memo(Control) as (props: Props) => ReactElement;
  return function Steady(props) {
    return <Memoized {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
