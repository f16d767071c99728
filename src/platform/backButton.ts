import { BackHandler } from 'react-native';

/** The newest handler is asked first, and returns true if it dealt with the press. Returns a function that removes it. */
export function onBackButton(handler: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
  return () => subscription.remove();
}
