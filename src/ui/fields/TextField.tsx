import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../Button';
import { Box } from '../elements';
import { Icon } from '../Icon';
import { space, TOUCH_SIZE } from '../tokens';
import { Field, Input, type InputProps } from './Input';

interface TextFieldProps extends InputProps {
  hint?: string;
  error?: string | null;
}

export function TextField({ hint, error, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Input isInvalid={Boolean(error)} {...props} />
    </Field>
  );
}

export function SearchField(
  props: InputProps & { value: string; onChangeText: (text: string) => void },
): ReactElement {
  return (
    <Box style={styles.search}>
      <Input
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      <Box style={styles.icon}>
        <Icon glyph={Search} size={18} tone="muted" />
      </Box>
      {props.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          tone="muted"
          style={styles.clear}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: 'center' },
  input: { paddingLeft: 38, paddingRight: TOUCH_SIZE },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
