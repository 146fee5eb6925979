import { Platform } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Announces the text of a `role="alert"` element on iOS and Android, as browsers do by themselves. */
export function useAlertAnnouncement(message: string | null): void {
  useAnnouncement(Platform.OS === 'web' ? null : message);
}
