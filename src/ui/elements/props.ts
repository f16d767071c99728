import type { ReactNode, Ref } from 'react';
import type { AccessibilityProps, PressableProps, TextProps, View, ViewProps } from 'react-native';

type Aria = Pick<AccessibilityProps, 'role' | Extract<keyof AccessibilityProps, `aria-${string}`>>;

/** What both twins honour. For `onLayout` or touches, use a `View`. */
export interface BoxProps extends Aria, Pick<ViewProps, 'style' | 'accessible'> {
  ref?: Ref<View>;
  children?: ReactNode;
}

export type SpanProps = Aria &
  Pick<TextProps, 'style' | 'children' | 'numberOfLines' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

type PressOptions = 'disabled' | 'cancelable' | 'accessibilityHint' | 'focusable' | 'tabIndex';

export interface PressTargetProps extends Aria, Pick<ViewProps, 'style'>, Pick<PressableProps, PressOptions> {
  /** Only a browser tells the second half of a double tap. */
  onPress: (isRepeat: boolean) => void;
  onLongPress?: () => void;
  delayLongPress?: number;
  children?: ReactNode;
}
