import { toCalendarDate } from '../../domain/calendarDate';
import { groupCardDigits } from '../../domain/cardNumber';
import { createPdfDocument, PAGE, takeOutput, type PdfDocument } from '../receipts/pdf/document';
import {
  drawFactColumns,
  drawFooter,
  drawLetterhead,
  FOOTER_TOP,
  getFullWidthBox,
} from '../receipts/pdf/letterhead';
import { drawTableRow, drawTotals, type Column, type LabeledValue } from '../receipts/pdf/table';
import { drawText } from '../receipts/pdf/text';
import { RECEIPT_TEXTS } from '../receipts/receiptTexts';
import {
  describeCard,
  describeContact,
  describeIssuer,
  describeService,
  formatPeriod,
} from '../receipts/sharedContent';
import { formatCalendarDate } from '../text/dates';
import { formatMoney } from '../text/money';
import type { Statement } from './statement';
import type { EntryType, StatementEntry } from './statementEntries';
import { STATEMENT_TEXTS } from './statementTexts';

const ROW_TEXT_SIZE = 8;
/** Leaves room above the footer for the totals, or for a row with the longest pass name. */
const MAX_ROW_TOP = FOOTER_TOP - 100;
const COLUMNS: Column[] = [
  { width: 66, align: 'left' },
  { width: 58, align: 'left' },
  { width: 133, align: 'left' },
  { width: 88, align: 'left' },
  { width: 52, align: 'right' },
  { width: 72, align: 'left' },
  { width: 54, align: 'right' },
];

function formatDate(instant: Date, { operator, language }: Statement): string {
  return formatCalendarDate(toCalendarDate(instant, operator.timeZone), language);
}

function drawHeader(document: PdfDocument, statement: Statement): number {
  const { from, to, card, issuedAt, issuer, language } = statement;
  const texts = STATEMENT_TEXTS[language];
  const y = drawLetterhead(document, {
    title: texts.title,
    subtitle: formatPeriod(from, to, language),
    leftNote: `${RECEIPT_TEXTS[language].date}: ${formatDate(issuedAt, statement)}`,
    rightNote: '',
  });
  const cardColumn = card
    ? describeCard(card, language)
    : { heading: RECEIPT_TEXTS[language].card, name: texts.allCards, facts: [] };
  return drawFactColumns(document, [describeIssuer(issuer, language), cardColumn], y + 24) + 24;
}

function drawColumnHeadings(document: PdfDocument, { language }: Statement, top: number): number {
  const { date, service, reference } = RECEIPT_TEXTS[language];
  const { type, card, receipt, amount } = STATEMENT_TEXTS[language];
  const headings = [date, type, service, card, receipt, reference, amount];
  return drawTableRow(document, COLUMNS, headings, top, { size: ROW_TEXT_SIZE, weight: 'bold' });
}

function toTableCells(entry: StatementEntry, statement: Statement): string[] {
  const { language } = statement;
  return [
    formatDate(entry.occurredAt, statement),
    STATEMENT_TEXTS[language][entry.type],
    describeService(entry, language),
    groupCardDigits(entry.cardNumber),
    String(entry.receiptNumber),
    entry.reference,
    formatMoney(entry.amountCents, language),
  ];
}

function listTotals(
  centsByType: Record<EntryType, number>,
  { language }: Statement,
): LabeledValue[] {
  const texts = STATEMENT_TEXTS[language];
  return [
    [texts.captureTotal, formatMoney(centsByType.capture, language)],
    [texts.refundTotal, formatMoney(centsByType.refund, language)],
    [texts.netTotal, formatMoney(centsByType.capture + centsByType.refund, language)],
  ];
}

function drawPageFooter(document: PdfDocument, { operator, language }: Statement): void {
  const pageNumber = document.bufferedPageRange().start + 1;
  const pageLabel = `${STATEMENT_TEXTS[language].page} ${pageNumber}`;
  drawFooter(document, [describeContact(operator.contact), pageLabel]);
}

/** Yields one page at a time. pdfkit ignores back-pressure, so this generator applies it. */
export async function* renderPdfStatement(statement: Statement): AsyncGenerator<Buffer> {
  const texts = STATEMENT_TEXTS[statement.language];
  // The layout cache would keep every reference and receipt number until the last page.
  const document = createPdfDocument(texts.title, statement.language, { fontLayoutCache: false });
  const centsByType = { capture: 0, refund: 0 };
  let y = drawHeader(document, statement);
  let pageRowCount = 0;

  function startPage(): void {
    drawPageFooter(document, statement);
    document.addPage();
    y = PAGE.top;
    pageRowCount = 0;
  }

  for await (const entry of statement.entries) {
    if (y > MAX_ROW_TOP) {
      startPage();
      yield takeOutput(document);
    }
    if (pageRowCount === 0) y = drawColumnHeadings(document, statement, y);
    y = drawTableRow(document, COLUMNS, toTableCells(entry, statement), y, { size: ROW_TEXT_SIZE });
    centsByType[entry.type] += entry.amountCents;
    pageRowCount++;
  }

  if (pageRowCount === 0) y = drawText(document, texts.empty, getFullWidthBox(y), { size: 10 });
  if (y > MAX_ROW_TOP) startPage();
  drawTotals(document, listTotals(centsByType, statement), y + 10);
  drawPageFooter(document, statement);
  document.end();
  yield takeOutput(document);
}
