import { CENTS_PER_EURO, CURRENCY } from '../domain/limits';
import { getLanguage } from '../locales/i18n';

// Creating an Intl.NumberFormat is slow on Hermes, and a list formats an amount in every row.
const formatsByKey = new Map<string, Intl.NumberFormat>();

function formatEuros(cents: number, fractionDigits: number): string {
  const key = `${getLanguage()}:${fractionDigits}`;
  const format =
    formatsByKey.get(key) ??
    new Intl.NumberFormat(getLanguage(), {
      style: 'currency',
      currency: CURRENCY,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatsByKey.set(key, format);
  return format.format(cents / CENTS_PER_EURO);
}

/** "€10.00" in English, "10,00 €" in Spanish. */
export function formatMoney(cents: number): string {
  return formatEuros(cents, 2);
}

/** As `formatMoney`, but a whole-euro amount has no decimals: "€10". */
export function formatMoneyShort(cents: number): string {
  return formatEuros(cents, cents % CENTS_PER_EURO === 0 ? 0 : 2);
}

/** As `formatMoney`, with a plus sign before a positive amount. */
export function formatSignedMoney(cents: number): string {
  // Hermes on iOS lacks the signDisplay option. `|| 0` turns a negative zero into zero.
  return `${cents > 0 ? '+' : ''}${formatMoney(cents || 0)}`;
}
