// Android no longer shrinks an edge-to-edge window for the keyboard, so both phones need these.
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
