import type { Card } from '../../domain/schemas/cards';
import type { Notice } from '../../domain/schemas/notices';

interface NoticeLink {
  textKey: 'topUp' | 'paymentMethods' | 'autoRecharge' | 'passRenewal' | 'sharing' | 'card';
  path: string;
}

/** Returns the screen on which the rider can act on `notice`, or null if there is none. */
export function getNoticeLink(notice: Notice, linkedCards: Card[]): NoticeLink | null {
  const { kind, topUpId } = notice;
  if (kind === 'payment_method_expiring') {
    return { textKey: 'paymentMethods', path: '/settings/payment-methods' };
  }

  const card = linkedCards.find(({ id }) => id === notice.cardId);
  const isAboutPause = kind === 'rule_paused' || kind === 'monthly_limit_reached';
  if (card && isAboutPause) return getPausedRuleLink(card);
  if (topUpId) return { textKey: 'topUp', path: `/top-ups/${topUpId}` };
  if (!card) return null;
  if (kind === 'access_requested' || kind === 'card_linked_by_other') {
    return { textKey: 'sharing', path: `/cards/${card.id}/sharing` };
  }
  return { textKey: 'card', path: `/cards/${card.id}` };
}

function getPausedRuleLink({ id, autoRecharge, passRenewal }: Card): NoticeLink {
  const isAutoRechargePaused = autoRecharge.status === 'paused';
  // The notice doesn't name its rule, so it is known only when exactly one is paused.
  if (isAutoRechargePaused === (passRenewal.status === 'paused')) {
    return { textKey: 'card', path: `/cards/${id}` };
  }
  return isAutoRechargePaused
    ? { textKey: 'autoRecharge', path: `/cards/${id}/auto-recharge` }
    : { textKey: 'passRenewal', path: `/cards/${id}/pass-renewal` };
}
