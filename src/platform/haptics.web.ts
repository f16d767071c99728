import { vibrateInBrowser } from './browserVibration';
import type { HapticFeedback } from './types';

export const haptics: HapticFeedback = {
  lift: () => vibrateInBrowser([20]),
  tap: () => vibrateInBrowser([10]),
  success: () => vibrateInBrowser([15, 60, 25]),
};
