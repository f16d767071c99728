import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { clamp } from 'remeda';
import { Box } from './elements';
import { useTheme } from './theme';
import { radius, type SportColors } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. The bar stops at either end. */
  fraction: number;
  /** The accessible name. Leave it out where text beside the bar says the same. */
  label?: string;
  colors?: SportColors;
  height?: number;
}

export function ProgressBar({ fraction, label, colors, height = 8 }: ProgressBarProps): ReactElement {
  const theme = useTheme();
  const { solid, soft } = colors ?? { solid: theme.colors.text, soft: theme.colors.fill };
  const percent = clamp(fraction * 100 || 0, { min: 0, max: 100 });
  const access = label
    ? ({
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.floor(percent),
      } as const)
    : { 'aria-hidden': true };
  return (
    <Box {...access} style={[styles.track, { height, backgroundColor: soft }]}>
      <Box style={[styles.bar, { width: `${percent}%`, backgroundColor: solid }]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.round },
});
