import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Sends `message` to VoiceOver or TalkBack whenever it changes. Browsers ignore the call, so also
 * give the element that shows the message the role `alert` or `status`.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
