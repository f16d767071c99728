import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { onBrowserBack } from '@/platform/browserHistory';
import { Box } from '@/ui/elements';
import type { SceneProps } from './scenes';

/** Left to itself, the stack would throw a covered screen's layout away. `Scene` hides it instead. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

/** A screen. While it is covered, it is out of sight and of the Tab key's reach, yet ready to show at once. */
export function Scene({ onBack, children }: SceneProps): ReactElement {
  useLayoutEffect(() => {
    if (!onBack) return undefined;
    return onBrowserBack(() => {
      onBack();
      return true;
    });
  }, [onBack]);
  return <Box style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</Box>;
}

const styles = StyleSheet.create({
  scene: { ...StyleSheet.absoluteFill, contain: 'strict' } as ViewStyle,
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
