import type { PauseReason } from '../../../domain/schemas/chargeRules';
import type { FailureReason, TopUpKind } from '../../../domain/schemas/topUps';
import { formatCalendarDate } from '../../text/dates';
import { formatMoney } from '../../text/money';
import type { TopUpSummary } from '../noticeContent';
import type { NoticeTexts } from './noticeTexts';

const RULE_NAMES: Record<TopUpKind, string> = { wallet: 'Auto-recharge', pass: 'Pass renewal' };

/** Each gives the reason, then the fix. */
const PAUSE_EXPLANATIONS: Record<PauseReason, string> = {
  payment_declined:
    'Your bank declined the payment. Check with your bank or choose another payment method, then turn it on again.',
  authentication_required:
    'Your bank wants you to approve a payment. Make one top-up yourself with that bank card, then turn it on again.',
  payment_method_expired:
    'Your bank card has expired. Choose another payment method, then turn it on again.',
  payment_method_removed:
    'Its bank card was removed. Choose another payment method, then turn it on again.',
  not_collected:
    'The card wasn’t used on a bus for 30 days, so the last top-up is being refunded. Turn it on again when the card is back in use.',
  order_refused:
    'The operator refused the last top-up, so it is being refunded. Check the card with the operator, then turn it on again.',
  card_not_active:
    'The card is blocked or has expired. Contact the operator, and turn it on again once the card works.',
  amount_not_allowed:
    'Its amount no longer fits the operator’s limits. Choose a new amount, then turn it on again.',
  price_changed:
    'The price of the pass has changed, so we charged nothing. Check the new price, and turn it on again if you agree.',
  not_eligible:
    'This pass can no longer be loaded onto the card, so we charged nothing. Choose another pass, or contact the operator.',
  renewal_cancelled:
    'This period’s renewal was cancelled or refunded. Buy the next pass yourself, then turn it on again.',
  card_lost: 'The card was reported lost. Mark it as found to resume.',
  monthly_limit_reached:
    'It has reached your monthly limit. It resumes next month, or sooner if you raise the limit.',
  service_suspended:
    'Automatic payments are on hold for everyone. They will resume by themselves; until then, top up in the app.',
};

const REFUND_REASONS: Record<FailureReason, string> = {
  payment_declined: 'Your bank took the payment after first declining it.',
  authentication_required: 'Your bank took the payment after the top-up had been stopped.',
  checkout_expired: 'The payment arrived after the top-up had expired.',
  cancelled: 'The top-up was cancelled.',
  order_refused: 'The operator refused the top-up.',
  card_blocked: 'The card was blocked before the top-up reached it.',
  not_collected: 'The card wasn’t used on a bus within 30 days.',
  nfc_not_written: 'Nothing was written to the card.',
  staff_decision: 'Our support team cancelled the top-up.',
};

function describeTopUp({ amountCents, passName }: TopUpSummary): string {
  const amount = formatMoney(amountCents, 'en');
  return passName === null ? `${amount} top-up` : `pass (${passName})`;
}

export const ENGLISH_TEXTS: NoticeTexts = {
  quoteAlias: (alias) => `“${alias}”`,
  mailFooter: 'You can turn these e-mails off under Notifications in the Saldika app.',
  templates: {
    auto_charge_made: ({ amountCents, passName }, cardName) => {
      const amount = formatMoney(amountCents, 'en');
      const timing = 'It applies on the card’s next bus use, from about an hour after the payment.';
      return passName === null
        ? {
            title: `Auto-recharge of ${amount} made`,
            body: `Card ${cardName} was running low, so we charged ${amount} to top it up. ${timing}`,
          }
        : {
            title: 'Pass renewed',
            body: `We renewed the pass (${passName}) of card ${cardName} for ${amount}. ${timing}`,
          };
    },
    top_up_applied: (topUp, cardName) => ({
      title: 'Your top-up is on the card',
      body: `Your ${describeTopUp(topUp)} is now loaded on card ${cardName}.`,
    }),
    top_up_uncollected: (topUp, cardName) => ({
      title: 'A top-up is waiting for a bus',
      body: `Your ${describeTopUp(topUp)} hasn’t reached card ${cardName} yet. Use the card on any bus to load it. If it isn’t loaded within 30 days of purchase, we refund it.`,
    }),
    top_up_refunded: ({ amountCents, reason }, cardName) => ({
      title: `${formatMoney(amountCents, 'en')} refunded`,
      body: `We refunded your top-up for card ${cardName}. ${REFUND_REASONS[reason]} Your bank may take a few days to show the money.`,
    }),
    rule_paused: ({ ruleKind, reason }, cardName) => ({
      title: `${RULE_NAMES[ruleKind]} paused`,
      body: `${RULE_NAMES[ruleKind]} is paused for card ${cardName}. ${PAUSE_EXPLANATIONS[reason]}`,
    }),
    rule_replaced: ({ ruleKind }, cardName) => ({
      title: `${RULE_NAMES[ruleKind]} turned off`,
      body: `The holder of card ${cardName} set up their own ${RULE_NAMES[ruleKind].toLowerCase()}, which replaces yours. Yours won’t charge you again.`,
    }),
    monthly_limit_reached: ({ limitCents }, cardName) => ({
      title: 'Monthly limit reached',
      body: `Another auto-recharge of card ${cardName} would pass your monthly limit of ${formatMoney(limitCents, 'en')}. It resumes next month. Until then, top up in the app or raise the limit.`,
    }),
    low_balance: ({ balanceCents }, cardName) => ({
      title: 'Low balance',
      body: `Card ${cardName} is down to ${formatMoney(balanceCents, 'en')}. Top it up before your next ride.`,
    }),
    pass_ending: ({ passName, endDate }, cardName) => ({
      title: 'Your pass ends soon',
      body: `The pass (${passName}) on card ${cardName} is valid until ${formatCalendarDate(endDate, 'en')}. Renew it now, and the new one starts when this one ends.`,
    }),
    card_expiring: ({ expiryDate }, cardName) => ({
      title: 'Your transit card expires soon',
      body: `Card ${cardName} expires on ${formatCalendarDate(expiryDate, 'en')}. Contact the operator to renew it.`,
    }),
    payment_method_expiring: ({ brand, last4, expiryDate }) => ({
      title: 'Your bank card expires soon',
      body: `Your ${brand} card ending in ${last4} expires on ${formatCalendarDate(expiryDate, 'en')}. Add its replacement under Account, and choose it for any automatic payments.`,
    }),
    role_changed: ({ role }, cardName) =>
      ({
        holder: {
          title: 'You now hold this card',
          body: `You are now the holder of card ${cardName}. You can see its trips and choose who else does.`,
        },
        approved: {
          title: 'You can see this card’s trips',
          body: `You can see the trips and top-ups of card ${cardName}. Its holder is another account.`,
        },
        linked: {
          title: 'This card’s trips are private',
          body: `Only the holder of card ${cardName} and those they approve can see its trips. You can still see its balance and top it up. If the card is yours, contact the operator.`,
        },
      })[role],
    card_linked_by_other: (_content, cardName) => ({
      title: 'Someone else linked your card',
      body: `Another account linked card ${cardName}, and can see its balance and top it up. Open the card to see who it is, or to remove them.`,
    }),
    access_requested: (_content, cardName) => ({
      title: 'Someone asks to see your trips',
      body: `Another account asks to see the trips of card ${cardName}. Open the card to approve or decline.`,
    }),
    link_removed: (_content, cardName) => ({
      title: 'A card was removed from your account',
      body: `The holder of card ${cardName} removed it from your account, which also ends your automatic payments for it. You keep your receipts.`,
    }),
    card_lost: (_content, cardName) => ({
      title: 'Card reported lost',
      body: `Card ${cardName} was reported lost, so all automatic payments for it have stopped. If you have a top-up waiting for it, you can cancel it for a refund.`,
    }),
    card_found: (_content, cardName) => ({
      title: 'Card found',
      body: `Card ${cardName} is no longer marked as lost. Any automatic payments that were on have resumed.`,
    }),
  },
};
