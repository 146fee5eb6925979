import type { TFunction } from 'i18next';

import type { TopUp } from '../../domain/schemas/topUps';
import { formatMoney } from '../../utils/money';
import { getTopUpStatus } from '../../utils/topUpStatus';
import type { ResultPanelProps } from './ResultPanel';

const SUCCESS = { icon: 'checkmark', tone: 'success' } as const;
const FAILURE = { icon: 'close', tone: 'danger' } as const;
const CANCELLATION = { icon: 'close', tone: 'neutral' } as const;
const REFUND = { icon: 'arrow-undo-outline', tone: 'violet' } as const;
const PAYMENT = { icon: 'card-outline', tone: 'primary' } as const;

/** What to tell the rider about `topUp`. `balanceCents` is given only when it is current. */
export function describePurchaseResult(
  t: TFunction,
  topUp: TopUp,
  balanceCents: number | undefined,
): ResultPanelProps {
  const status = getTopUpStatus(topUp);
  const amount = formatMoney(topUp.amountCents);
  const cause = topUp.failureReason ? `${t(`topUps.failure.${topUp.failureReason}`)} ` : '';
  const notCharged = t('topUps.timeline.notCharged');

  switch (status) {
    case 'awaitingPayment':
      return topUp.checkoutUrl
        ? {
            symbol: PAYMENT,
            title: t('purchase.result.unpaid.title'),
            message: t('purchase.result.unpaid.message'),
          }
        : {
            title: t('purchase.result.awaitingPayment.title'),
            message: t('purchase.result.awaitingPayment.message'),
          };
    case 'sending':
    case 'awaitingTap':
    case 'verifying':
    case 'cancelling':
      return {
        title: t(`topUps.timeline.step.${status}`),
        message: t(`topUps.timeline.hint.${status}`),
      };
    case 'awaitingBus':
      return {
        symbol: SUCCESS,
        title: t('purchase.result.awaitingBus.title'),
        message: t('purchase.result.awaitingBus.message'),
      };
    case 'applied': {
      const message =
        topUp.kind === 'wallet' && balanceCents !== undefined
          ? t('purchase.result.applied.balance', { balance: formatMoney(balanceCents) })
          : t('purchase.result.applied.message');
      return { symbol: SUCCESS, title: t('purchase.result.applied.title'), message };
    }
    case 'cancelled':
      return {
        symbol: CANCELLATION,
        title: t('purchase.result.cancelledTitle'),
        message: notCharged,
      };
    case 'failed':
      return {
        symbol: FAILURE,
        title: t('purchase.result.failedTitle'),
        message: cause + notCharged,
      };
    case 'refunding':
    case 'refunded': {
      const note = t(`purchase.result.${status}`);
      return {
        symbol: REFUND,
        title: t(`topUps.timeline.step.${status}`, { amount }),
        message: cause + note,
      };
    }
  }
}
