import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopUp } from '../../domain/schemas/topUps';
import { useIsOffline } from '../../hooks/useIsOffline';
import { goBackOrHome } from '../../utils/goBackOrHome';
import { getTopUpStatus } from '../../utils/topUpStatus';
import { CancelTopUp } from '../receipts/CancelTopUp';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface PurchaseActionsProps {
  topUp: TopUp;
  needsTap: boolean;
  onOpenCheckout: () => void;
}

export function PurchaseActions({
  topUp,
  needsTap,
  onOpenCheckout,
}: PurchaseActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const status = getTopUpStatus(topUp);
  const closeButton = <Button label={t('common.close')} variant="quiet" onPress={goBackOrHome} />;

  if (status === 'awaitingPayment' || status === 'awaitingTap') {
    return (
      <>
        {topUp.checkoutUrl && (
          <Button
            label={t('topUps.actions.resumePayment')}
            disabled={isOffline}
            onPress={onOpenCheckout}
          />
        )}
        {status === 'awaitingPayment' && !topUp.checkoutUrl && closeButton}
        <CancelTopUp topUp={topUp} />
      </>
    );
  }
  if (needsTap) return closeButton;
  if (status === 'failed') {
    return (
      <ButtonRow>
        {closeButton}
        <Button
          label={t('common.retry')}
          disabled={isOffline}
          onPress={() => router.replace(`/cards/${topUp.cardId}/top-up?retry=${topUp.id}`)}
        />
      </ButtonRow>
    );
  }

  return (
    <ButtonRow>
      <Button
        label={t('purchase.result.viewReceipt')}
        variant="outline"
        onPress={() => router.dismissTo(`/top-ups/${topUp.id}`)}
      />
      <Button label={t('common.done')} onPress={goBackOrHome} />
    </ButtonRow>
  );
}
