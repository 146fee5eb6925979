import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PurchaseActions } from '../../components/purchase/PurchaseActions';
import { PurchaseOutcome } from '../../components/purchase/PurchaseOutcome';
import { ResultPanel } from '../../components/purchase/ResultPanel';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { useCheckoutPage } from '../../hooks/useCheckoutPage';
import { usePurchaseProgress } from '../../hooks/usePurchaseProgress';
import { goBackOrHome } from '../../utils/goBackOrHome';
import { getTopUpStatus } from '../../utils/topUpStatus';

export default function PurchaseRoute(): ReactElement {
  const { t } = useTranslation();
  const { id, collect } = useLocalSearchParams<{ id: string; collect?: string }>();
  const isCollecting = collect === 'nfc';
  const progress = usePurchaseProgress(id, !isCollecting);
  const checkout = useCheckoutPage(id);
  const status = progress.data && getTopUpStatus(progress.data);
  const needsTap =
    status === 'awaitingTap' ||
    status === 'verifying' ||
    (status === 'awaitingBus' && isCollecting);

  return (
    <Screen
      title={t('purchase.title')}
      onBack={goBackOrHome}
      footer={
        progress.data &&
        !checkout.isOpen && (
          <PurchaseActions
            topUp={progress.data}
            needsTap={needsTap}
            onOpenCheckout={checkout.open}
          />
        )
      }
    >
      {progress.data && <OfflineBanner />}
      <ResourceView resource={progress}>
        {(topUp) =>
          // The reader must not start while the in-app browser covers the screen.
          checkout.isOpen ? (
            <ResultPanel
              title={t('purchase.result.unpaid.title')}
              message={t('purchase.result.unpaid.message')}
            />
          ) : (
            <PurchaseOutcome topUp={topUp} needsTap={needsTap} />
          )
        }
      </ResourceView>
    </Screen>
  );
}
