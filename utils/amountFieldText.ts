import { CENTS_PER_EURO } from '../domain/limits';
import { getLanguage } from '../locales/i18n';

/** The text of an amount field, which `parseAmountCents` reads back: "10", or "2,50" in Spanish. */
export function formatAmountInput(cents: number): string {
  return (cents / CENTS_PER_EURO).toLocaleString(getLanguage(), {
    useGrouping: false,
    minimumFractionDigits: cents % CENTS_PER_EURO === 0 ? 0 : 2,
  });
}
