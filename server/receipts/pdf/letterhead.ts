import { drawRule, INKS, PAGE, type PdfDocument } from './document';
import type { LabeledValue } from './table';
import { drawText, measureTextWidth, type TextBox, type TextStyle } from './text';

const LOGO_SIZE = 42;
const TITLE_TOP = 146;
const TITLE_HEIGHT = 42;
const FACT_COLUMN_WIDTH = 246;
export const FOOTER_TOP = 764;

export function getFullWidthBox(y: number): TextBox {
  return { x: PAGE.left, y, width: PAGE.width };
}

function drawLogo(document: PdfDocument): void {
  document
    .save()
    .translate(PAGE.left, PAGE.top)
    .scale(LOGO_SIZE / 96);
  document.roundedRect(0, 0, 96, 96, 24).fill(INKS.blue);
  document
    .path('M49 27H39.5a10.75 10.75 0 0 0 0 21.5h17a10.75 10.75 0 0 1 0 21.5H30')
    .lineWidth(11)
    .lineCap('round')
    .stroke(INKS.white);
  document.circle(66, 27, 7.5).fill(INKS.orange).restore();
}

export interface Letterhead {
  title: string;
  subtitle: string;
  leftNote: string;
  rightNote: string;
}

/** Draws the logo over a rule, two notes and a boxed title. Returns the y coordinate below them. */
export function drawLetterhead(document: PdfDocument, letterhead: Letterhead): number {
  drawLogo(document);
  const nameBox = { ...getFullWidthBox(PAGE.top + 6), x: PAGE.left + LOGO_SIZE + 10 };
  drawText(document, 'Saldika', nameBox, { size: 22, weight: 'bold', color: INKS.blue });
  const ruleY = PAGE.top + LOGO_SIZE + 10;
  drawRule(document, PAGE.left, ruleY, PAGE.width);
  const noteBox = getFullWidthBox(ruleY + 10);
  drawText(document, letterhead.leftNote, noteBox, { size: 10 });
  drawText(document, letterhead.rightNote, noteBox, { size: 10, align: 'right' });

  const title = letterhead.title.toUpperCase();
  const titleStyle: TextStyle = { size: 17, weight: 'bold', align: 'center' };
  const boxWidth = measureTextWidth(document, title, titleStyle) + 30;
  document
    .rect(PAGE.left + (PAGE.width - boxWidth) / 2, TITLE_TOP, boxWidth, TITLE_HEIGHT)
    .lineWidth(1.5)
    .stroke(INKS.text);
  drawText(document, title, getFullWidthBox(TITLE_TOP + 10), titleStyle);
  const subtitleBox = getFullWidthBox(TITLE_TOP + TITLE_HEIGHT + 11);
  return drawText(document, letterhead.subtitle, subtitleBox, { size: 10, align: 'center' });
}

export interface FactColumn {
  heading: string;
  name: string;
  /** A fact with an empty value is left out. */
  facts: LabeledValue[];
}

function drawFactColumn(document: PdfDocument, column: FactColumn, x: number, top: number): number {
  const width = FACT_COLUMN_WIDTH;
  const headingStyle: TextStyle = { size: 12, weight: 'bold' };
  const labelStyle: TextStyle = { size: 10, weight: 'bold' };
  let y = drawText(document, column.heading, { x, y: top, width }, headingStyle) + 5;
  drawRule(document, x, y, 60);
  y = drawText(document, column.name, { x, y: y + 11, width }, headingStyle) + 2;
  for (const [label, value] of column.facts.filter((fact) => fact[1] !== '')) {
    y += 6;
    const indent = measureTextWidth(document, `${label}:`, labelStyle) + 4;
    drawText(document, `${label}:`, { x, y, width }, labelStyle);
    y = drawText(document, value, { x: x + indent, y, width: width - indent }, { size: 10 });
  }
  return y;
}

/** Draws two columns side by side, and returns the y coordinate below the longer one. */
export function drawFactColumns(
  document: PdfDocument,
  [left, right]: [FactColumn, FactColumn],
  top: number,
): number {
  return Math.max(
    drawFactColumn(document, left, PAGE.left, top),
    drawFactColumn(document, right, PAGE.right - FACT_COLUMN_WIDTH, top),
  );
}

export function drawFooter(document: PdfDocument, lines: string[]): void {
  drawRule(document, PAGE.left, FOOTER_TOP, PAGE.width);
  lines.reduce(
    (y, line) => drawText(document, line, getFullWidthBox(y + 7), { size: 8.5, align: 'center' }),
    FOOTER_TOP,
  );
}
