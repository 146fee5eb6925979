import { toCalendarDate } from '../../domain/calendarDate';
import type { Language } from '../../domain/limits';
import type { OperatorConfig } from '../../domain/schemas/config';
import type { TopUpRow } from '../db/tables/topUps';
import type { ReceiptIssuer } from '../serverSettings';
import { formatCalendarDate, formatDateTime } from '../text/dates';
import { formatMoney } from '../text/money';
import type { FactColumn, Letterhead } from './pdf/letterhead';
import type { LabeledValue } from './pdf/table';
import { RECEIPT_TEXTS, type ReceiptTexts } from './receiptTexts';
import {
  describeCard,
  describeContact,
  describeIssuer,
  describeService,
  formatPeriod,
} from './sharedContent';

const BASIS_POINTS_PER_UNIT = 10_000;
const PERCENT_OPTIONS = { style: 'percent', maximumFractionDigits: 2 } as const;
const PERCENT_FORMATS: Record<Language, Intl.NumberFormat> = {
  en: new Intl.NumberFormat('en', PERCENT_OPTIONS),
  es: new Intl.NumberFormat('es', PERCENT_OPTIONS),
};

export interface ReceiptSource {
  topUp: TopUpRow;
  cardAlias: string | null;
  issuer: ReceiptIssuer;
  operator: Pick<OperatorConfig, 'timeZone' | 'contact'>;
  language: Language;
}

export type ReceiptStatus = keyof ReceiptTexts['statuses'];

/** Everything that the page says, already translated and formatted. */
export interface ReceiptContent {
  language: Language;
  status: ReceiptStatus;
  letterhead: Letterhead;
  factColumns: [FactColumn, FactColumn];
  /** The heading and the value of each column of the service table. */
  serviceCells: LabeledValue[];
  totals: LabeledValue[];
  footerLines: string[];
}

function getStatus({ state, capturedCents, failureReason }: TopUpRow): ReceiptStatus {
  if (state !== 'failed') return state;
  if (capturedCents > 0) return 'refunding';
  return failureReason === 'cancelled' ? 'cancelled' : 'failed';
}

function describeLetterhead({ topUp, operator, language }: ReceiptSource): Letterhead {
  const texts = RECEIPT_TEXTS[language];
  const date = toCalendarDate(topUp.paidAt ?? topUp.createdAt, operator.timeZone);
  return {
    title: texts.receiptTitle,
    subtitle: `${texts.reference}: ${topUp.reference}`,
    leftNote: `${texts.date}: ${formatCalendarDate(date, language)}`,
    rightNote: topUp.receiptNumber === null ? '' : `${texts.receiptNumber} ${topUp.receiptNumber}`,
  };
}

function listTopUpFacts({ topUp, operator, language }: ReceiptSource): LabeledValue[] {
  const texts = RECEIPT_TEXTS[language];
  const facts: LabeledValue[] = [[texts.channel, texts.channels[topUp.channel]]];
  const isDeliverable = topUp.state !== 'failed' && topUp.state !== 'refunded';
  if (isDeliverable && topUp.passStartDate && topUp.passEndDate) {
    facts.push([texts.passPeriod, formatPeriod(topUp.passStartDate, topUp.passEndDate, language)]);
  }
  for (const field of ['paidAt', 'appliedAt', 'refundedAt'] as const) {
    const instant = topUp[field];
    if (instant) facts.push([texts[field], formatDateTime(instant, operator.timeZone, language)]);
  }
  return facts;
}

function listServiceCells({ topUp, issuer, language }: ReceiptSource): LabeledValue[] {
  const texts = RECEIPT_TEXTS[language];
  const service: LabeledValue = [texts.service, describeService(topUp, language)];
  if (topUp.capturedCents === 0) {
    return [service, [texts.price, formatMoney(topUp.amountCents, language)]];
  }
  // The price includes the tax. The tax is the remainder, so the two parts add up to the total.
  const baseCents = Math.round(
    (topUp.capturedCents * BASIS_POINTS_PER_UNIT) /
      (BASIS_POINTS_PER_UNIT + issuer.taxRateBasisPoints),
  );
  const taxRate = issuer.taxRateBasisPoints / BASIS_POINTS_PER_UNIT;
  return [
    service,
    [texts.taxBase, formatMoney(baseCents, language)],
    [texts.taxRate, PERCENT_FORMATS[language].format(taxRate)],
    [texts.tax, formatMoney(topUp.capturedCents - baseCents, language)],
    [texts.total, formatMoney(topUp.capturedCents, language)],
  ];
}

function listTotals({ topUp, language }: ReceiptSource): LabeledValue[] {
  const texts = RECEIPT_TEXTS[language];
  const captured = formatMoney(topUp.capturedCents, language);
  if (topUp.state !== 'refunded') return [[texts.netTotal, captured]];
  return [
    [texts.charged, captured],
    [texts.refund, formatMoney(-topUp.capturedCents, language)],
    [texts.netTotal, formatMoney(0, language)],
  ];
}

export function describeReceipt(source: ReceiptSource): ReceiptContent {
  const { topUp, cardAlias, issuer, operator, language } = source;
  const card = describeCard({ cardNumber: topUp.cardNumber, cardAlias }, language);
  return {
    language,
    status: getStatus(topUp),
    letterhead: describeLetterhead(source),
    factColumns: [
      describeIssuer(issuer, language),
      { ...card, facts: [...card.facts, ...listTopUpFacts(source)] },
    ],
    serviceCells: listServiceCells(source),
    totals: listTotals(source),
    footerLines: [describeContact(operator.contact)],
  };
}
