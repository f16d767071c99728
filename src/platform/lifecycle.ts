import { AppState } from 'react-native';
import type { Lifecycle } from './types';

// iOS is `inactive` under a system prompt or Control Centre. The app still runs then, and the system
// still treats it as in front and holds its notifications back, so the cue must come from the app.
const isForeground = (): boolean => AppState.currentState !== 'background';

export const lifecycle: Lifecycle = {
  isForeground,
  onChange(listener) {
    let was = isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const is = state !== 'background';
      if (is === was) return;
      was = is;
      listener(is);
    });
    return () => subscription.remove();
  },
};
