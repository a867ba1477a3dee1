import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../core/ports/haptics';

const FEEDBACK_FUNCTIONS: Record<HapticFeedback, () => Promise<void>> = {
  capture: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createNativeHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      // Feedback is optional, and some devices have no vibration motor.
      FEEDBACK_FUNCTIONS[feedback]().catch(() => undefined);
    },
  };
}
