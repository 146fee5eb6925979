import type { ErrorCode, ParseResult } from '../domain/errors';
import { parseAmountCents } from '../domain/input';
import { CENTS_PER_EURO } from '../domain/limits';
import type { Card } from '../domain/schemas/cards';
import {
  checkWalletAmount,
  checkWalletTopUp,
  getRemainingCapacityCents,
  type AmountLimits,
} from '../domain/topUpRules';
import { getLanguage, i18n } from '../locales/i18n';
import { formatMoneyShort } from './money';

const PRESET_AMOUNTS_CENTS = [500, 1000, 2000, 5000];

export function getPresetAmountsCents(limits: AmountLimits): number[] {
  return PRESET_AMOUNTS_CENTS.filter((cents) => checkWalletAmount(cents, limits) === null);
}

/** The text of an amount field, which `parseAmountCents` reads back: "10", or "2,50" in Spanish. */
export function formatAmountInput(cents: number): string {
  return (cents / CENTS_PER_EURO).toLocaleString(getLanguage(), {
    useGrouping: false,
    minimumFractionDigits: cents % CENTS_PER_EURO === 0 ? 0 : 2,
  });
}

/** Parses `text` and checks it against the wallet rules for `card`. */
export function parseWalletTopUp(
  text: string,
  card: Card,
  limits: AmountLimits,
): ParseResult<number> {
  const amount = parseAmountCents(text);
  const code = amount.ok && checkWalletTopUp(card, amount.value, limits);
  return code ? { ok: false, code } : amount;
}

/** As the generic message for `code`, but naming the limit that the amount breaks. */
export function getAmountErrorMessage(code: ErrorCode, limits: AmountLimits): string {
  switch (code) {
    case 'amount_below_minimum':
      return i18n.t('purchase.amount.belowMinimum', {
        min: formatMoneyShort(limits.minTopUpCents),
      });
    case 'amount_above_maximum':
      return i18n.t('purchase.amount.aboveMaximum', {
        max: formatMoneyShort(limits.maxTopUpCents),
      });
    default:
      return i18n.t(`errors.${code}`);
  }
}

/** Says how many whole euros still fit under the balance cap of `card`. */
export function getCapacityMessage(card: Card, limits: AmountLimits): string {
  const capacityCents = getRemainingCapacityCents(card, limits);
  const availableCents = capacityCents - (capacityCents % CENTS_PER_EURO);
  return i18n.t('purchase.amount.overCap', {
    cap: formatMoneyShort(limits.maxBalanceCents),
    available: formatMoneyShort(availableCents),
  });
}
