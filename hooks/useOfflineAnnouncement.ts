import { useTranslation } from 'react-i18next';

import { useAnnouncement } from './useAnnouncement';
import { useOfflineReason } from './useOfflineReason';

/** Announces going offline once for the app, as several screens have a banner mounted at a time. */
export function useOfflineAnnouncement(): void {
  const { t } = useTranslation();
  const reason = useOfflineReason();
  useAnnouncement(reason && `${t('common.offline')}. ${reason}`);
}
