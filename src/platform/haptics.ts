import * as Haptics from 'expo-haptics';
import { doNothing } from 'remeda';
import type { HapticFeedback } from './types';

// A device without a motor rejects, and there is nothing to tell its user.
export const haptics: HapticFeedback = {
  lift: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(doNothing()),
  tap: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(doNothing()),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(doNothing()),
};
