import type { ReactElement } from 'react';
import { chunk, range } from 'remeda';
import { Field } from '@/ui/fields/Input';
import { Row, Stack } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, TOUCH_SIZE } from '@/ui/tokens';

// Ten targets of a thumb's width do not fit across a phone.
const ROWS = chunk(range(1, 11), 5);

interface EffortScaleProps {
  value: number | undefined;
  /** Tapping the chosen figure again gives null. */
  onChange: (effort: number | null) => void;
}

export function EffortScale({ value, onChange }: EffortScaleProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label="Effort, from 1 (easy) to 10 (all out)">
      <Stack role="radiogroup" aria-label="Effort" gap="xs">
        {ROWS.map((row) => (
          <Row key={row[0]} gap="xs">
            {row.map((effort) => (
              <Tappable
                key={effort}
                role="radio"
                aria-label={`Effort ${effort}`}
                aria-checked={effort === value}
                style={[styles.step, effort === value && styles.chosen]}
                onPress={() => onChange(effort === value ? null : effort)}
              >
                <Text variant="strong" tone={effort === value ? 'inverse' : 'text'} center>
                  {effort}
                </Text>
              </Tappable>
            ))}
          </Row>
        ))}
      </Stack>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  step: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  chosen: { backgroundColor: colors.text },
}));
