import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

export function NoTopUps(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="receipt-outline"
      tone="neutral"
      title={t('topUps.empty.title')}
      message={t('topUps.empty.hint')}
    />
  );
}
