import X from 'lucide-react-native/icons/x';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, Easing, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onBackButton } from '@/platform/backButton';
import { IconButton } from '../Button';
import { KeyboardAvoidingView } from '../keyboard';
import { Row, Stack } from '../layout';
import { Heading, Text } from '../Text';
import { themedStyles } from '../theme';
import { radius, space } from '../tokens';
import { useScrollerProps, useSheetFocus } from './focus';
import { OverlayContext } from './overlays';

interface SheetProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen, for a list that scrolls by itself. */
  full?: boolean;
  /** A field inside takes the focus. */
  hasAutoFocus?: boolean;
  /** Runs in place of closing, as when there is typing to ask about. */
  onDismiss?: () => unknown;
  children?: ReactNode;
}

function useEntrance(): Animated.AnimatedInterpolation<number> {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);
  return progress.interpolate({ inputRange: [0, 1], outputRange: [48, 0] });
}

/** The frame of everything that `openOverlay` shows. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, subtitle, actions, footer, full, hasAutoFocus = false, onDismiss, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const overlay = useContext(OverlayContext);
  const translateY = useEntrance();
  const sheet = useRef<View>(null);
  const dismiss = onDismiss ?? overlay.dismiss;
  const scrollerProps = useScrollerProps();
  useSheetFocus(sheet, hasAutoFocus);
  const goBack = useEffectEvent(() => {
    if (overlay.isTop) dismiss();
    return overlay.isTop;
  });
  useLayoutEffect(() => onBackButton(() => goBack()), []);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top + space.xl }]}>
      <Pressable aria-hidden focusable={false} tabIndex={-1} style={styles.scrim} onPress={() => dismiss()} />
      <Animated.View
        style={[
          styles.sheet,
          full && styles.full,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <View
          ref={sheet}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          style={[styles.dialog, full && styles.full]}
        >
          <Row gap="xxs" style={styles.header}>
            <Stack grow>
              <Heading variant="heading">{title}</Heading>
              {subtitle ? (
                <Text variant="caption" tone="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            {actions}
            <IconButton label="Close" icon={X} tone="muted" onPress={dismiss} />
          </Row>
          {full ? (
            <Stack grow>{children}</Stack>
          ) : (
            <ScrollView
              {...scrollerProps}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export const SHEET_PADDING = 20;

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  dialog: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
  full: { flexGrow: 1, flexBasis: 0 },
  header: {
    paddingLeft: SHEET_PADDING,
    paddingRight: space.sm,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  content: { gap: space.md, paddingHorizontal: SHEET_PADDING, paddingBottom: space.lg },
  footer: { paddingHorizontal: SHEET_PADDING, paddingTop: space.xs, paddingBottom: space.lg },
}));
