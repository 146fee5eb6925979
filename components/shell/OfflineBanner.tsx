import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useOfflineReason';
import { formatRelativeDateTime } from '../../utils/dates';
import { Banner } from '../ui/Banner';

/** Says why the app is offline and, given `updatedAt`, how old the data on screen is. */
export function OfflineBanner({ updatedAt }: { updatedAt?: string }): ReactElement | null {
  const { t } = useTranslation();
  const reason = useOfflineReason();
  if (!reason) return null;

  const message = updatedAt
    ? `${reason}\n${t('common.lastUpdated', { time: formatRelativeDateTime(updatedAt) })}`
    : reason;
  return (
    <Banner
      kind="warning"
      icon="cloud-offline-outline"
      title={t('common.offline')}
      message={message}
    />
  );
}
