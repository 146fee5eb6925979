import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopUp } from '../../domain/schemas/topUps';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNfcAvailability } from '../../hooks/useNfcAvailability';
import { useResourceData } from '../../hooks/useResource';
import { cardsResource } from '../../stores/cardsStore';
import { getTopUpStatus, type TopUpStatus } from '../../utils/topUpStatus';
import { Button } from '../ui/Button';
import { CancelTopUp } from './CancelTopUp';

const CANCELLABLE_STATUSES: TopUpStatus[] = [
  'awaitingPayment',
  'sending',
  'awaitingTap',
  'awaitingBus',
];

/** What the rider can still do about an open top-up. */
export function TopUpActions({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const card = useResourceData(cardsResource)?.find(({ number }) => number === topUp.cardNumber);
  const isNfcOffered = useNfcAvailability().isOffered;
  const canCollect = isNfcOffered && card?.isPhysical && card.status === 'active';
  const status = getTopUpStatus(topUp);
  const purchasePath = `/purchases/${topUp.id}`;
  const buttonProps = {
    icon: 'radio-outline',
    disabled: useIsOffline(),
    onPress: () => router.navigate(purchasePath),
  } as const;

  return (
    <>
      {status === 'awaitingPayment' && topUp.checkoutUrl && (
        <Button {...buttonProps} label={t('topUps.actions.resumePayment')} icon="card-outline" />
      )}
      {status === 'awaitingTap' && isNfcOffered && (
        <Button {...buttonProps} label={t('topUps.actions.finishByNfc')} />
      )}
      {status === 'verifying' && isNfcOffered && (
        <Button {...buttonProps} label={t('topUps.actions.checkByNfc')} />
      )}
      {status === 'awaitingBus' && canCollect && (
        <Button
          {...buttonProps}
          label={t('topUps.actions.collectByNfc')}
          variant="outline"
          onPress={() => router.navigate(`${purchasePath}?collect=nfc`)}
        />
      )}
      {CANCELLABLE_STATUSES.includes(status) && <CancelTopUp topUp={topUp} />}
    </>
  );
}
