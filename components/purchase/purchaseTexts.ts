import { maskCardNumber } from '../../domain/cardNumber';
import { i18n } from '../../locales/i18n';
import { spellLastDigits } from '../../utils/cardText';
import { formatMoney } from '../../utils/money';

export function formatPrice(cents: number): string {
  return cents === 0 ? i18n.t('purchase.pass.free') : formatMoney(cents);
}

/** Two cards may have the same alias, so a purchase always shows the last digits too. */
export function formatCardIdentity(
  alias: string | null,
  number: string,
): { value: string; spokenValue: string } {
  const prefix = alias === null ? '' : `${alias} `;
  return {
    value: prefix + maskCardNumber(number),
    spokenValue: prefix + spellLastDigits(number),
  };
}
