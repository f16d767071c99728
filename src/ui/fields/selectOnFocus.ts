import type { TextInputProps } from 'react-native';

/** Props for a field whose text is selected as it takes the focus, so that typing replaces it. */
export const selectOnFocus: TextInputProps = { selectTextOnFocus: true };
