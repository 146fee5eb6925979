import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` after what it is currently reading. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
