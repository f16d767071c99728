import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Stack } from '../layout';
import { MAX_FONT_SCALE, Text, textStyles } from '../Text';
import { themedStyles, useTheme } from '../theme';
import { radius, space } from '../tokens';
import { useAnnounced } from '../useAnnounced';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text box. */
export function Input({ label, isInvalid, style, ...props }: InputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={colors.muted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles.body,
        styles.input,
        props.multiline && styles.multiline,
        style,
        isInvalid && styles.invalid,
      ]}
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string | null | undefined }): ReactElement | null {
  useAnnounced(message);
  return message ? (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  ) : null;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Shares its row equally, or, `fitted`, by what each holds, so that a wrapping row never clips a value. */
  grow?: boolean | 'fitted';
  children: ReactNode;
}

/** A control under its label, with its hint or error below. */
export function Field({ label, hint, error, grow, children }: FieldProps): ReactElement {
  return (
    <Stack gap="xs" grow={grow === true} style={grow === 'fitted' && FITTED}>
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={grow === true ? SHARED_ROW_SCALE : MAX_FONT_SCALE}
      >
        {label}
      </Text>
      {children}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
      <FieldError message={error} />
    </Stack>
  );
}

/** A label that wrapped would push its box below its neighbour's. */
const SHARED_ROW_SCALE = 1.2;

const FITTED = { flexGrow: 1, flexShrink: 1 };

export const FIELD_HEIGHT = 48;

const useStyles = themedStyles(({ colors }) => ({
  input: {
    minHeight: FIELD_HEIGHT,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
    color: colors.text,
  },
  multiline: { minHeight: 76, paddingTop: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
