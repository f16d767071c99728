import type { ReactElement, ReactNode } from 'react';
import { sportColorSchema, sportIconSchema, type WorkoutType } from '@/domain/model';
import { Box } from '@/ui/elements';
import { Field } from '@/ui/fields/Input';
import { Row } from '@/ui/layout';
import { SportBadge } from '@/ui/sport';
import { Tappable } from '@/ui/Tappable';
import { themedStyles, useTheme } from '@/ui/theme';
import { radius, TOUCH_SIZE } from '@/ui/tokens';

export type Look = Pick<WorkoutType, 'icon' | 'color'>;

interface SwatchesProps<T> {
  label: string;
  options: readonly T[];
  value: T;
  draw: (option: T) => ReactNode;
  onChange: (option: T) => void;
}

function Swatches<T extends string>({
  label,
  options,
  value,
  draw,
  onChange,
}: SwatchesProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Tappable
            key={option}
            role="radio"
            aria-label={option}
            aria-checked={option === value}
            style={[styles.swatch, option === value && styles.chosen]}
            onPress={() => onChange(option)}
          >
            {draw(option)}
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}

/** A type's colour and icon. */
export function LookFields({ look, onChange }: { look: Look; onChange: (look: Look) => void }): ReactElement {
  const { sports } = useTheme();
  const styles = useStyles();
  return (
    <>
      <Swatches
        label="Colour"
        options={sportColorSchema.options}
        value={look.color}
        draw={(color) => <Box style={[styles.dot, { backgroundColor: sports[color].solid }]} />}
        onChange={(color) => onChange({ ...look, color })}
      />
      <Swatches
        label="Icon"
        options={sportIconSchema.options}
        value={look.icon}
        draw={(icon) => <SportBadge type={{ ...look, icon }} size={36} solid={icon === look.icon} />}
        onChange={(icon) => onChange({ ...look, icon })}
      />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  swatch: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.text },
  dot: { width: 28, height: 28, borderRadius: radius.round },
}));
