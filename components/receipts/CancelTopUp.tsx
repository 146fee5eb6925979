import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopUp } from '../../domain/schemas/topUps';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { pushToast } from '../../stores/toastStore';
import { cancelTopUp } from '../../stores/topUpsStore';
import { hasErrorCode } from '../../utils/apiError';
import { formatMoney } from '../../utils/money';
import { getTopUpStatus, wasCharged } from '../../utils/topUpStatus';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function CancelTopUp({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const isCharged = wasCharged(topUp);
  const amount = formatMoney(topUp.amountCents);

  const cancellation = useAction(async () => {
    try {
      reportResult(t, await cancelTopUp(topUp.id));
    } catch (error) {
      if (!hasErrorCode(error, 'top_up_not_cancellable')) throw error;
      pushToast(t('topUps.cancel.result.tooLate'), 'info');
    }
    setIsConfirming(false);
  });

  function openDialog(): void {
    cancellation.resetError();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label={t(isCharged ? 'topUps.cancel.refundAction' : 'topUps.cancel.action')}
        icon="arrow-undo-outline"
        variant="quiet"
        disabled={isOffline}
        onPress={openDialog}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="arrow-undo-outline"
        title={t('topUps.cancel.title')}
        message={
          isCharged ? t('topUps.cancel.refundMessage', { amount }) : t('topUps.cancel.message')
        }
        confirmLabel={t('topUps.cancel.confirm')}
        cancelLabel={t('topUps.cancel.keep')}
        busy={cancellation.isBusy}
        error={cancellation.errorMessage}
        onConfirm={cancellation.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function reportResult(t: TFunction, topUp: TopUp): void {
  const status = getTopUpStatus(topUp);
  switch (status) {
    case 'refunded':
    case 'refunding':
      return pushToast(
        t(`topUps.cancel.result.${status}`, { amount: formatMoney(topUp.amountCents) }),
      );
    case 'cancelled':
    case 'failed':
      return pushToast(t('topUps.cancel.result.cancelled'));
    case 'applied':
      return pushToast(t('topUps.cancel.result.tooLate'), 'info');
    default:
      return pushToast(t('topUps.cancel.result.requested'), 'info');
  }
}
