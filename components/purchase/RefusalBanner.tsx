import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePurchaseStore } from '../../stores/purchaseStore';
import { getErrorMessage } from '../../utils/apiError';
import { Banner } from '../ui/Banner';

/** Says why the last purchase was not made. */
export function RefusalBanner(): ReactElement | null {
  const { t } = useTranslation();
  const refusal = usePurchaseStore((state) => state.refusal);
  if (!refusal) return null;
  return (
    <Banner kind="error" title={t('purchase.payment.refused')} message={getErrorMessage(refusal)} />
  );
}
