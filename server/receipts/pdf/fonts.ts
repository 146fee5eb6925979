import { readFileSync } from 'node:fs';
import path from 'node:path';
import { create as parseFont, type Font } from 'fontkit';

function openFont(weight: string): Font {
  return parseFont(readFileSync(path.join(__dirname, `PlusJakartaSans-${weight}.ttf`))) as Font;
}

/**
 * Shared by all documents: parsing a font takes longer than rendering a receipt. `npm run fonts`
 * writes these files without OpenType layout tables, which would double the time of a receipt.
 */
export const FONTS = { regular: openFont('Regular'), bold: openFont('Bold') };

function hasGlyph(character: string): boolean {
  return FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0)!);
}

/** Removes the characters that the fonts lack, such as emoji, which would print as boxes. */
export function toPrintableText(text: string): string {
  return text
    .normalize()
    .replace(/[^ -~]/gu, (character) => (hasGlyph(character) ? character : ' '))
    .replace(/ {2,}/g, ' ')
    .trim();
}
