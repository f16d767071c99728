import type { ReactElement } from 'react';
import { Box } from '../elements';
import { Stack } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { radius, space } from '../tokens';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, which gives a thumb far more to hit than the platform's own. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Stack grow>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Box style={[styles.track, value && styles.trackOn]}>
        <Box style={styles.thumb} />
      </Box>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.text, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.surface },
}));
