import { createPdfDocument, INKS, PAGE, takeOutput, type PdfDocument } from './pdf/document';
import { drawFactColumns, drawFooter, drawLetterhead, getFullWidthBox } from './pdf/letterhead';
import { drawTableRow, drawTotals, type Column, type LabeledValue } from './pdf/table';
import { drawText, measureTextWidth, type TextStyle } from './pdf/text';
import type { ReceiptContent, ReceiptStatus } from './receiptContent';
import { RECEIPT_TEXTS } from './receiptTexts';

const STAMP = { x: 492, y: 176, outerRadius: 50, innerRadius: 43, textWidth: 74, tiltDegrees: -12 };
const STAMP_COLORS: Record<ReceiptStatus, string> = {
  pending_payment: INKS.amber,
  paid: INKS.blue,
  pending_card: INKS.blue,
  applied: INKS.green,
  failed: INKS.red,
  cancelled: INKS.muted,
  refunding: INKS.amber,
  refunded: INKS.violet,
};

/** From the right margin leftwards, so that the last three line up with the totals. */
const AMOUNT_COLUMN_WIDTHS = [85, 75, 75, 80];

function drawStamp(document: PdfDocument, caption: string, label: string, color: string): void {
  document.save().translate(STAMP.x, STAMP.y).rotate(STAMP.tiltDegrees);
  document
    .circle(0, 0, STAMP.outerRadius)
    .lineWidth(2.2)
    .fillOpacity(0.08)
    .fillAndStroke(color, color);
  document.circle(0, 0, STAMP.innerRadius).lineWidth(1.2).fillOpacity(1).stroke();
  const style: TextStyle = { size: 9, weight: 'bold', color, align: 'center' };
  const isWrapped = measureTextWidth(document, label, style) > STAMP.textWidth;
  const box = { x: -STAMP.textWidth / 2, y: isWrapped ? -16 : -11, width: STAMP.textWidth };
  const y = drawText(document, caption, box, { ...style, size: 6 });
  drawText(document, label, { ...box, y }, style);
  document.restore();
}

function drawServiceTable(document: PdfDocument, cells: LabeledValue[], top: number): number {
  const amountWidths = AMOUNT_COLUMN_WIDTHS.slice(0, cells.length - 1).reverse();
  const serviceWidth = PAGE.width - amountWidths.reduce((sum, width) => sum + width);
  const columns: Column[] = [
    { width: serviceWidth, align: 'left' },
    ...amountWidths.map((width): Column => ({ width, align: 'right' })),
  ];
  const headings = cells.map(([heading]) => heading);
  const values = cells.map(([, value]) => value);
  const y = drawTableRow(document, columns, headings, top, { size: 10, weight: 'bold' });
  return drawTableRow(document, columns, values, y, { size: 10 });
}

export function renderReceipt(content: ReceiptContent): Buffer {
  const texts = RECEIPT_TEXTS[content.language];
  const [statusLabel, statusSentence] = texts.statuses[content.status];
  const document = createPdfDocument(texts.receiptTitle, content.language);

  let y = drawLetterhead(document, content.letterhead);
  const stampColor = STAMP_COLORS[content.status];
  drawStamp(document, texts.status.toUpperCase(), statusLabel.toUpperCase(), stampColor);
  y = drawFactColumns(document, content.factColumns, y + 34);
  y = drawText(document, statusSentence, getFullWidthBox(y + 32), { size: 10 });
  y = drawServiceTable(document, content.serviceCells, y + 14);
  y = drawTotals(document, content.totals, y + 10);
  const noteStyle: TextStyle = { size: 9.5, color: INKS.muted, align: 'center' };
  drawText(document, texts.signatureNote, getFullWidthBox(y + 48), noteStyle);
  drawFooter(document, content.footerLines);

  document.end();
  return takeOutput(document);
}
