import type { CalendarDate } from '../../domain/calendarDate';
import { groupCardDigits } from '../../domain/cardNumber';
import type { Language } from '../../domain/limits';
import type { OperatorConfig } from '../../domain/schemas/config';
import type { TopUpRow } from '../db/tables/topUps';
import type { ReceiptIssuer } from '../serverSettings';
import { formatCalendarDate } from '../text/dates';
import { toPrintableText } from './pdf/fonts';
import type { FactColumn } from './pdf/letterhead';
import { RECEIPT_TEXTS } from './receiptTexts';

// The content that receipts and statements have in common.

export interface NamedCard {
  cardNumber: string;
  cardAlias: string | null;
}

export function describeIssuer(issuer: ReceiptIssuer, language: Language): FactColumn {
  const texts = RECEIPT_TEXTS[language];
  return {
    heading: texts.issuer,
    name: issuer.name,
    facts: [
      [texts.taxId, issuer.taxId],
      [texts.address, issuer.address],
    ],
  };
}

/** The number names the card, since the fonts may have no character of its alias. */
export function describeCard({ cardNumber, cardAlias }: NamedCard, language: Language): FactColumn {
  const texts = RECEIPT_TEXTS[language];
  return {
    heading: texts.card,
    name: groupCardDigits(cardNumber),
    facts: [[texts.cardAlias, toPrintableText(cardAlias ?? '')]],
  };
}

export function describeService(
  { passName }: Pick<TopUpRow, 'passName'>,
  language: Language,
): string {
  const texts = RECEIPT_TEXTS[language];
  return passName === null ? texts.walletService : `${texts.passService}: ${passName}`;
}

export function describeContact({ name, phone, email }: OperatorConfig['contact']): string {
  return [name, phone, email].join(' · ');
}

export function formatPeriod(from: CalendarDate, to: CalendarDate, language: Language): string {
  return `${formatCalendarDate(from, language)} – ${formatCalendarDate(to, language)}`;
}
