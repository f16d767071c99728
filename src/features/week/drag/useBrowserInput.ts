import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

/** On a phone, a gesture that activates cancels the scroll and the press beneath it without any help. */
export function useBrowserInput(_surface: RefObject<View | null>, _isLifted: SharedValue<boolean>): void {}
