import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { paint } from './paint';
import { redrawnByLooks, Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, TOUCH_SIZE, type Colors } from './tokens';

const LOOKS = {
  primary: { ground: 'text', ink: 'inverse' },
  secondary: { ground: 'fill', ink: 'text' },
  plain: { ground: null, ink: 'muted' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
} as const satisfies Record<string, { ground: keyof Colors | null; ink: keyof Colors }>;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  /** For the one main action at the foot of a screen or sheet. */
  large?: boolean;
  grow?: boolean;
}

export const Button = redrawnByLooks(function Button({
  label,
  look = 'secondary',
  icon,
  large,
  grow,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ground, ink } = LOOKS[look];
  return (
    <Tappable
      style={[
        styles.button,
        ground && paint('backgroundColor', colors[ground]),
        large && styles.large,
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {icon && <Icon glyph={icon} size={large ? 18 : 16} tone={ink} strokeWidth={2.4} />}
      <Text variant={large ? 'strong' : 'label'} tone={ink} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
});

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  /** The accessible name. */
  label: string;
  icon: Glyph;
  tone?: keyof Colors;
}

export const IconButton = redrawnByLooks(function IconButton({
  label,
  icon,
  tone,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon glyph={icon} size={22} tone={tone} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  large: { minHeight: 52, borderRadius: 14 },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  label: { flexShrink: 1 },
  iconButton: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
