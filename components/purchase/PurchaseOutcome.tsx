import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopUp } from '../../domain/schemas/topUps';
import { useCard } from '../../hooks/useCard';
import { loadTopUpByNfc } from '../../stores/nfcTaps';
import { formatRelativeDateTime } from '../../utils/dates';
import { getTopUpStatus, wasCharged } from '../../utils/topUpStatus';
import { getTopUpTitle } from '../../utils/topUpText';
import { NfcTapPanel } from '../nfc/NfcTapPanel';
import { FactRow } from '../ui/FactRow';
import { Text } from '../ui/Text';
import { OrderSummary } from './OrderSummary';
import { PassDates } from './PassDates';
import { describePurchaseResult } from './purchaseResult';
import { ResultPanel } from './ResultPanel';
import { TargetCard } from './TargetCard';

interface PurchaseOutcomeProps {
  topUp: TopUp;
  needsTap: boolean;
}

/** The NFC prompt or the current result of a purchase, above its summary. */
export function PurchaseOutcome({ topUp, needsTap }: PurchaseOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const { data: card, isStale } = useCard(topUp.cardId);
  const status = getTopUpStatus(topUp);
  const balanceCents = isStale ? undefined : card?.walletBalanceCents;
  const isCardShown = needsTap || (status === 'applied' && !isStale);

  return (
    <>
      {card && isCardShown && <TargetCard card={card} />}
      {needsTap ? (
        <NfcTapPanel
          storedProblem={topUp.isInDoubt ? 'in_doubt' : undefined}
          performTap={(options) => loadTopUpByNfc(topUp.id, options)}
        />
      ) : (
        <ResultPanel key={status} {...describePurchaseResult(t, topUp, balanceCents)} />
      )}
      <OrderSummary {...topUp} title={getTopUpTitle(topUp)}>
        {topUp.passStartDate && topUp.passEndDate && !topUp.failedAt && (
          <PassDates startDate={topUp.passStartDate} endDate={topUp.passEndDate} />
        )}
        {status === 'awaitingBus' && topUp.readyAt && (
          <FactRow
            label={t('purchase.result.readyAt')}
            value={formatRelativeDateTime(topUp.readyAt)}
          />
        )}
        <FactRow label={t('purchase.result.reference')} value={topUp.reference} />
        {status === 'awaitingTap' && wasCharged(topUp) && (
          <Text variant="caption" color="secondary">
            {t('purchase.result.refundNote')}
          </Text>
        )}
      </OrderSummary>
    </>
  );
}
