import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../utils/money';
import { sumWalletCents } from '../../utils/pendingTopUps';
import { Banner } from '../ui/Banner';
import { FactRow } from '../ui/FactRow';
import { OrderSummary } from './OrderSummary';
import { ReviewScreen, type ReviewProps } from './ReviewScreen';

export function WalletReview(props: ReviewProps & { amountCents: number }): ReactElement {
  const { card, draft, amountCents } = props;
  const { t } = useTranslation();
  const pendingCents = sumWalletCents(card.pendingTopUps);
  // A bus also loads the pending top-ups, but an NFC tap loads only this one.
  const loadedCents = amountCents + (draft.channel === 'online' ? pendingCents : 0);

  return (
    <ReviewScreen {...props}>
      <OrderSummary
        kind="wallet"
        title={t('topUps.walletTitle')}
        amountCents={amountCents}
        cardAlias={card.alias}
        cardNumber={card.number}
      >
        <FactRow
          label={t('purchase.review.channel')}
          value={t(`purchase.channel.${draft.channel}.summary`)}
        />
        <FactRow
          label={t('purchase.review.balanceAfter')}
          value={formatMoney(card.walletBalanceCents + loadedCents)}
        />
      </OrderSummary>
      {pendingCents > 0 && (
        <Banner message={t('purchase.review.pending', { amount: formatMoney(pendingCents) })} />
      )}
    </ReviewScreen>
  );
}
