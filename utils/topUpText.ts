import type { TopUp } from '../domain/schemas/topUps';
import { i18n } from '../locales/i18n';
import { getCardName } from './cardText';
import { formatRelativeDateTime } from './dates';
import { formatMoney } from './money';
import { getTopUpStatus } from './topUpStatus';

export function getTopUpTitle({ kind, channel, passName }: TopUp): string {
  if (kind === 'pass') return passName ?? i18n.t('cards.pass');
  return i18n.t(channel === 'auto' ? 'topUps.autoRechargeTitle' : 'topUps.walletTitle');
}

export function getTopUpCardName({ cardAlias, cardNumber }: TopUp): string {
  return getCardName({ alias: cardAlias, number: cardNumber });
}

/** The accessible name of a list row. */
export function describeTopUp(topUp: TopUp): string {
  return [
    getTopUpTitle(topUp),
    formatMoney(topUp.amountCents),
    getTopUpCardName(topUp),
    i18n.t(`topUps.status.${getTopUpStatus(topUp)}`),
    formatRelativeDateTime(topUp.createdAt),
  ].join(', ');
}
