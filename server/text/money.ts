import { CENTS_PER_EURO, CURRENCY, type Language } from '../../domain/limits';

const CURRENCY_OPTIONS: Intl.NumberFormatOptions = {
  style: 'currency',
  currency: CURRENCY,
  signDisplay: 'negative',
};

const MONEY_FORMATS: Record<Language, Intl.NumberFormat> = {
  en: new Intl.NumberFormat('en', CURRENCY_OPTIONS),
  es: new Intl.NumberFormat('es', CURRENCY_OPTIONS),
};

/** "€10.00" in English, and "10,00 €" with a no-break space in Spanish. */
export function formatMoney(cents: number, language: Language): string {
  return MONEY_FORMATS[language].format(cents / CENTS_PER_EURO);
}
