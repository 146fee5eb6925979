import PDFDocument from 'pdfkit';
import type { Language } from '../../../domain/limits';

export type PdfDocument = PDFKit.PDFDocument;

/** A4 with 13 mm margins, in points. */
export const PAGE = { left: 36, right: 559, top: 36, width: 523 } as const;

/** The shades of the app's theme. */
export const INKS = {
  text: '#18181B',
  muted: '#676770',
  white: '#FFFFFF',
  blue: '#2376D8',
  orange: '#FF8A00',
  green: '#15803D',
  amber: '#B45309',
  red: '#DC2626',
  violet: '#7C3AED',
} as const;

export function createPdfDocument(
  title: string,
  language: Language,
  options?: PDFKit.PDFDocumentOptions,
): PdfDocument {
  return new PDFDocument({
    size: 'A4',
    // Callers position all text, so pdfkit must never start a page by itself.
    margin: 0,
    // Skips loading the default font, Helvetica.
    font: '',
    lang: language,
    info: { Title: title, Creator: 'Saldika' },
    displayTitle: true,
    ...options,
  });
}

export function drawRule(document: PdfDocument, x: number, y: number, width: number): void {
  document
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.6)
    .stroke(INKS.text);
}

/** Returns the bytes written since the last call. pdfkit writes a page when the next one starts. */
export function takeOutput(document: PdfDocument): Buffer {
  const chunks: Buffer[] = [];
  for (let chunk = document.read(); chunk !== null; chunk = document.read()) {
    chunks.push(chunk as Buffer);
  }
  return Buffer.concat(chunks);
}
