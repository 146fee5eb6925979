import { INKS, PAGE, type PdfDocument } from './document';
import { drawText, type TextStyle } from './text';

export interface Column {
  width: number;
  align: 'left' | 'right';
}

export type LabeledValue = [label: string, value: string];

const CELL_PADDING = 6;
const TOTALS_TEXT_SIZE = 10;
const TOTALS_COLUMNS: Column[] = [
  { width: 150, align: 'right' },
  { width: 85, align: 'right' },
];

function getLeftEdge(columns: Column[]): number {
  return columns.reduce((x, { width }) => x - width, PAGE.right as number);
}

/** Draws a ruled row against the right margin, and returns the y coordinate of its lower edge. */
export function drawTableRow(
  document: PdfDocument,
  columns: Column[],
  cells: string[],
  top: number,
  style: TextStyle,
): number {
  const left = getLeftEdge(columns);
  const dividerPositions: number[] = [];
  let [x, bottom] = [left, top];
  columns.forEach(({ width, align }, index) => {
    const box = { x: x + CELL_PADDING, y: top + CELL_PADDING, width: width - 2 * CELL_PADDING };
    const textBottom = drawText(document, cells[index] ?? '', box, { ...style, align });
    bottom = Math.max(bottom, textBottom + CELL_PADDING);
    if (index > 0) dividerPositions.push(x);
    x += width;
  });
  document.rect(left, top, PAGE.right - left, bottom - top);
  for (const position of dividerPositions) document.moveTo(position, top).lineTo(position, bottom);
  document.lineWidth(0.6).stroke(INKS.text);
  return bottom;
}

/** Draws a table of sums whose last row is bold, and returns the y coordinate below it. */
export function drawTotals(document: PdfDocument, rows: LabeledValue[], top: number): number {
  return rows.reduce((y, row, index) => {
    const weight = index === rows.length - 1 ? 'bold' : 'regular';
    return drawTableRow(document, TOTALS_COLUMNS, row, y, { size: TOTALS_TEXT_SIZE, weight });
  }, top);
}
