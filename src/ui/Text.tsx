import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mapValues } from 'remeda';
import { Span } from './elements';
import type { SpanProps } from './elements/props';
import { FONT_FAMILY } from './font';
import { paint } from './paint';
import { themedStyles } from './theme';
import { typography, type Colors } from './tokens';

/** Large text grows to this before it stops, so that a row of figures still fits a phone. */
export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends SpanProps {
  variant?: keyof typeof typography;
  tone?: keyof Colors;
  /** A sport's colour, in place of a tone. */
  color?: string;
  /** Digits of equal width, for figures that change or line up. */
  tabular?: boolean;
  center?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  color,
  tabular,
  center,
  style,
  ...props
}: TextProps): ReactElement {
  const tones = useTones();
  return (
    <Span
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        color ? paint('color', color) : tones[tone],
        tabular && styles.tabular,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
});

/** A section's title. */
export function Heading({ variant = 'strong', ...props }: TextProps): ReactElement {
  return <Text role="heading" aria-level={2} variant={variant} {...props} />;
}

export const textStyles = StyleSheet.create(
  mapValues(typography, (style) => ({ ...style, fontFamily: FONT_FAMILY })),
);

const useTones = themedStyles(({ colors }) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});
