import { INKS, type PdfDocument } from './document';
import { FONTS, toPrintableText } from './fonts';

export interface TextStyle {
  size: number;
  weight?: keyof typeof FONTS;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export interface TextBox {
  x: number;
  y: number;
  width: number;
}

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

function selectFont(document: PdfDocument, { weight = 'regular', size }: TextStyle): PdfDocument {
  return document.font(FONTS[weight], size);
}

export function measureTextWidth(document: PdfDocument, text: string, style: TextStyle): number {
  return selectFont(document, style).widthOfString(toPrintableText(text));
}

/** Draws `text`, wrapped to `box.width`, and returns the y coordinate below its last line. */
export function drawText(
  document: PdfDocument,
  text: string,
  { x, y, width }: TextBox,
  style: TextStyle,
): number {
  const { align = 'left', color = INKS.text } = style;
  const printableText = toPrintableText(text);
  const spareWidth = width - selectFont(document, style).widthOfString(printableText);
  document.fillColor(color);
  if (spareWidth < 0) return document.text(printableText, x, y, { width, align }).y;
  // Text that fits is aligned here, which avoids the cost of pdfkit's line breaking.
  document.text(printableText, x + spareWidth * ALIGNMENT_FACTORS[align], y, { lineBreak: false });
  return y + document.currentLineHeight();
}
