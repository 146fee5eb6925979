import type { Card } from '../domain/schemas/cards';
import { i18n } from '../locales/i18n';

/** The card's alias, or "Card 1234" with the last four digits of its number. */
export function getCardName({ alias, number }: Pick<Card, 'alias' | 'number'>): string {
  return alias ?? i18n.t('cards.defaultName', { digits: number.slice(-4) });
}

/** Separates the digits, so that a screen reader doesn't read them as one large number. */
export function spellDigits(digits: string): string {
  return [...digits].join(' ');
}

/** What a screen reader says in place of the masked number. */
export function spellLastDigits(cardNumber: string): string {
  return i18n.t('cards.spokenLastDigits', { digits: spellDigits(cardNumber.slice(-4)) });
}
