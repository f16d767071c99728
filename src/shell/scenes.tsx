import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take the finger that is reading a chart.
  fullScreenGestureEnabled: false,
};

export interface SceneProps {
  /** For a pushed screen. It keeps its identity. */
  onBack?: () => void;
  children: ReactNode;
}

/** A phone's own navigator puts covered screens away, and answers the back button. */
export function Scene({ children }: SceneProps): ReactNode {
  return children;
}
