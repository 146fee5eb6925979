import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useResourceData } from '../../hooks/useResource';
import { useSavedPurchase } from '../../hooks/useSavedPurchase';
import { overviewResource } from '../../stores/overviewStore';
import { formatMoney } from '../../utils/money';
import { Banner } from '../ui/Banner';
import { RefusalBanner } from './RefusalBanner';
import { UnfinishedTopUpNote } from './UnfinishedTopUpNote';

/** For My Cards: resends an unanswered purchase, or offers to resume the newest unfinished one. */
export function UnfinishedPurchaseBanner(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const savedRequest = useSavedPurchase('push');
  const topUp = useResourceData(overviewResource)?.unfinishedTopUps[0];

  if (savedRequest) {
    const amount = formatMoney(savedRequest.amountCents);
    return (
      <Banner
        icon="time-outline"
        title={t('purchase.confirming.title')}
        message={t('purchase.confirming.message', { amount })}
      />
    );
  }
  return (
    <>
      <RefusalBanner />
      {topUp && !isOffline && (
        <UnfinishedTopUpNote
          topUp={topUp}
          action={{
            label: t('purchase.unfinished.resume'),
            onPress: () => router.navigate(`/purchases/${topUp.id}`),
          }}
        />
      )}
    </>
  );
}
