import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../Icon';
import { choose, type Option } from '../overlay/dialogs';
import { Tappable, type Action } from '../Tappable';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { radius, space } from '../tokens';
import { Field, FIELD_HEIGHT } from './Input';

interface PickerFieldProps {
  label: string;
  value: string;
  leading?: ReactNode;
  hint?: string;
  error?: string | null;
  grow?: boolean;
  onPress: Action;
}

/** A field whose value is picked somewhere else. Its accessible name is "Label: value". */
export function PickerField({ value, leading, grow, onPress, ...field }: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field {...field} grow={grow && 'fitted'}>
      <Tappable aria-label={`${field.label}: ${value}`} style={styles.box} onPress={onPress}>
        {leading}
        <Text numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        <Icon glyph={ChevronDown} size={16} tone="muted" />
      </Tappable>
    </Field>
  );
}

interface SelectFieldProps<T> extends Omit<PickerFieldProps, 'value' | 'leading' | 'onPress'> {
  value: T;
  options: readonly Option<T>[];
  onChange: (value: T) => unknown;
}

export function SelectField<T>({ value, options, onChange, ...field }: SelectFieldProps<T>): ReactElement {
  const current = options.find((option) => option.value === value);
  async function pick(): Promise<void> {
    const picked = await choose(field.label, options, value);
    if (picked !== undefined) await onChange(picked);
  }
  return (
    <PickerField {...field} value={current?.label ?? 'Choose'} leading={current?.leading} onPress={pick} />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  value: { flexGrow: 1, flexShrink: 1 },
}));
