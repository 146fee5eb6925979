import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(result: keyof typeof FEEDBACK_TYPES): void {
  // A phone with no vibration motor rejects the call; the result is also shown on screen.
  notificationAsync(FEEDBACK_TYPES[result]).catch(() => undefined);
}
