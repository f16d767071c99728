import type { ReactElement } from 'react';
import { Box } from '../elements';
import { Tappable } from '../Tappable';
import { MAX_FONT_SCALE, Text } from '../Text';
import { themedStyles } from '../theme';
import { radius, space, TOUCH_SIZE } from '../tokens';

/** Any larger, and three or four labels on a small phone break inside a word. */
const CROWDED_FONT_SCALE = 1.15;

interface SegmentedProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => unknown;
  /** Switches between views, and does not set a value. */
  tabs?: boolean;
}

export function Segmented<T>({ label, options, value, onChange, tabs }: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  const isCrowded = options.length > 2;
  return (
    <Box role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            {...(tabs
              ? { role: 'tab', 'aria-selected': isChosen }
              : { role: 'radio', 'aria-checked': isChosen })}
            style={[styles.segment, isCrowded && styles.fitted, isChosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="label"
              tone={isChosen ? 'text' : 'muted'}
              center
              maxFontSizeMultiplier={isCrowded ? CROWDED_FONT_SCALE : MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Box>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.fill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  // With many segments, a long label needs the room that a short one leaves.
  fitted: { flexBasis: 'auto' },
  chosen: { backgroundColor: colors.raised },
}));
