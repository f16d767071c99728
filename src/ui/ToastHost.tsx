import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { joinDetails } from '@/domain/text';
import { useKeyboardHeight } from './keyboard';
import { Row, Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { hideToast, type ToastMessage } from './toast';
import { toastLift } from './toastLift';
import { useAnnounced } from './useAnnounced';
import { radius, space, TOUCH_SIZE } from './tokens';

/** Clears the tab bar, and a pushed screen's main button. */
const ABOVE_BARS = 84;
/** A toast that slid in would cross those bars, and catch a tap meant for them. */
const AT_ONCE = { type: 'timing', duration: 0 } as const;

const ToastView = observer(function ToastView({ title, message, action }: ToastMessage) {
  const styles = useStyles();
  useAnnounced(joinDetails(title, message));
  // The library fixes its offset as a toast appears, and a bar may come or go after that.
  return (
    <Row role="status" style={[styles.toast, { marginBottom: toastLift.get() }]}>
      <Stack grow style={styles.text}>
        <Text variant="label" tone="inverse">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" tone="inverse" numberOfLines={4}>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <Tappable
          // The toast's swipe would take the touch from a thumb that moves two points.
          cancelable={false}
          style={styles.action}
          onPress={() => {
            hideToast();
            return action.onPress();
          }}
        >
          <Text variant="strong" tone="inverse">
            {action.label}
          </Text>
        </Tappable>
      )}
    </Row>
  );
});

const config: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastMessage>) =>
    isVisible ? <ToastView {...props} /> : null,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library's own keyboard avoidance is for iOS alone.
  const offset = Math.max(bottom + ABOVE_BARS, useKeyboardHeight() + space.sm);
  return (
    <Toast
      type="message"
      config={config}
      position="bottom"
      avoidKeyboard={false}
      animationConfig={AT_ONCE}
      bottomOffset={offset}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: 52,
    paddingLeft: space.lg,
    borderRadius: 14,
    backgroundColor: colors.text,
  },
  text: { paddingVertical: space.sm },
  action: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
}));
