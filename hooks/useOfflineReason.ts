import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { connectivityStore } from '../services/http/connectivity';

/** The translated cause of being offline, or null while online. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation();
  const { isOffline, hasNetwork } = useStore(connectivityStore);
  if (!isOffline) return null;
  return hasNetwork ? t('common.serverUnreachable') : t('common.noNetwork');
}
