import type { TextInputProps } from 'react-native';

/** `selectTextOnFocus` selects from a timer here, which swallows a key that is pressed before it fires. */
export const selectOnFocus: TextInputProps = {
  onFocus({ target }) {
    const input = target as unknown as HTMLInputElement;
    const { value } = input;
    input.select();
    // A tap goes on to place the caret.
    setTimeout(() => document.activeElement === input && input.value === value && input.select());
  },
};
