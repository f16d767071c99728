import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mapValues } from 'remeda';
import { Box } from './elements';
import type { BoxProps } from './elements/props';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

interface StackProps extends BoxProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap, grow, style, ...props }: StackProps): ReactElement {
  return <Box style={[gap && gaps[gap], grow && styles.grow, style]} {...props} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Lines the children up by their tops, as for fields that grow an error below. */
  top?: boolean;
}

export function Row({ gap = 'sm', grow, wrap, top, style, ...props }: RowProps): ReactElement {
  return (
    <Box
      style={[styles.row, gaps[gap], grow && styles.grow, wrap && styles.wrap, top && styles.top, style]}
      {...props}
    />
  );
}

/** `rows` leaves the top and bottom padding to the list rows inside. */
export function Card({ rows, style, ...props }: StackProps & { rows?: boolean }): ReactElement {
  return <Stack style={[useStyles().card, rows && styles.rows, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <Box style={useStyles().divider} />;
}

// As two properties, so that a style can override either in a browser too.
const gaps = StyleSheet.create(mapValues(space, (gap) => ({ rowGap: gap, columnGap: gap })));

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  rows: { paddingVertical: space.xs },
});

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.lg, padding: 14 },
  divider: { height: 1, backgroundColor: colors.line },
}));
