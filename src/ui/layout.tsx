import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

interface BoxProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap, grow, style, ...props }: BoxProps): ReactElement {
  return <View style={[gap && { gap: space[gap] }, grow && styles.grow, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap, style, ...props }: BoxProps & { wrap?: boolean }): ReactElement {
  return <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** `rows` leaves the top and bottom padding to the list rows inside. */
export function Card({ rows, style, ...props }: BoxProps & { rows?: boolean }): ReactElement {
  return <Stack style={[useStyles().card, rows && styles.rows, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  rows: { paddingVertical: space.xs },
});

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.lg, padding: 14 },
  divider: { height: 1, backgroundColor: colors.line },
}));
