import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Box } from '../elements';
import { Icon, type Glyph } from '../Icon';
import { paint } from '../paint';
import { Tappable, type TappableProps } from '../Tappable';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { radius, space, TOUCH_SIZE } from '../tokens';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** Leave it out for a chip that acts like a button. */
  isOn?: boolean;
}

export function Chip({ label, icon, isOn, style, ...props }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const tone = isOn ? 'inverse' : 'text';
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      style={[styles.target, style]}
      {...props}
    >
      <Box style={[styles.chip, paint('backgroundColor', isOn ? colors.text : colors.fill)]}>
        {icon && <Icon glyph={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </Box>
    </Tappable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children, inset = 0 }: { children: ReactNode; inset?: number }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 6 },
});
