import { parseCardNumber, type CardNumberFormat } from '../../../domain/cardNumber';
import { normalizeDigitSequence } from '../../../domain/digits';
import { computeMean } from './geometry';
import type { Glyph } from './recognizeLine';

/** Two misread digits can pass a check digit. Without one, a single misread digit passes. */
const MIN_DIGIT_CONFIDENCE: Record<CardNumberFormat['checkDigit'], number> = {
  luhn: 0.75,
  none: 0.97,
};

// Text on the line of a number is a separate field only if the gap to it exceeds both of these.
const MIN_FIELD_GAP_IN_PITCHES = 3.5;
const MIN_FIELD_GAP_IN_GROUP_GAPS = 1.6;

/** Glyphs inspected on each side of a number, since the nearest may be a misread digit. */
const NEIGHBOR_COUNT = 3;

/** The second character of "Nº" or "No" is often recognized as a digit. */
const NUMERO_SIGN = /^N[0-9]$/;

export function isDigit({ text }: Glyph): boolean {
  return /^\d$/.test(text);
}

function getGaps(glyphs: Glyph[]): number[] {
  return glyphs.slice(1).map((glyph, index) => glyph.x - glyphs[index]!.x);
}

/** Returns the mean distance between glyphs. The widest third of the gaps may separate groups. */
export function getPitch(glyphs: Glyph[]): number {
  const gaps = getGaps(glyphs).sort((first, second) => first - second);
  return computeMean(gaps.slice(0, Math.ceil((gaps.length * 2) / 3)));
}

/** Removes group separators, and corrects the confusions between a letter and a digit. */
export function normalizeGlyphs(glyphs: Glyph[]): Glyph[] {
  const visibleGlyphs = glyphs.filter(({ text }) => normalizeDigitSequence(text) !== '');
  return visibleGlyphs.map((glyph, index) => {
    const neighbors = [visibleGlyphs[index - 1], visibleGlyphs[index + 1]];
    const isAmongDigits = neighbors.every((neighbor) => !neighbor || /[\dOo]/.test(neighbor.text));
    return /[Oo]/.test(glyph.text) && isAmongDigits ? { ...glyph, text: '0' } : glyph;
  });
}

function joinText(glyphs: Glyph[]): string {
  return glyphs.map(({ text }) => text).join('');
}

/** Whether the digits in [start, end) continue on either side, or follow a plus sign. */
function isPartOfLongerNumber(glyphs: Glyph[], start: number, end: number): boolean {
  const digits = glyphs.slice(start, end);
  const minFieldGap = Math.max(
    MIN_FIELD_GAP_IN_PITCHES * getPitch(digits),
    MIN_FIELD_GAP_IN_GROUP_GAPS * Math.max(...getGaps(digits)),
  );
  const gaps = getGaps(glyphs);
  const textBefore = joinText(glyphs.slice(Math.max(0, start - NEIGHBOR_COUNT), start));
  const textAfter = joinText(glyphs.slice(end, end + NEIGHBOR_COUNT));
  const followsNumeroSign =
    NUMERO_SIGN.test(textBefore.slice(-2)) && gaps[start - 1]! > gaps[start - 2]!;
  return (
    (/[\d+]/.test(textBefore) && !followsNumeroSign && gaps[start - 1]! < minFieldGap) ||
    (/\d/.test(textAfter) && gaps[end - 1]! < minFieldGap)
  );
}

/** Returns `digits` as a card number if it is valid and each digit is confidently recognized. */
export function parseDigits(digits: Glyph[], format: CardNumberFormat): string | null {
  const minConfidence = MIN_DIGIT_CONFIDENCE[format.checkDigit];
  if (digits.some(({ confidence }) => confidence < minConfidence)) return null;
  const result = parseCardNumber(joinText(digits), format);
  return result.ok ? result.value : null;
}

/** Finds a complete card number among the glyphs of one line. */
export function extractNumber(lineGlyphs: Glyph[], format: CardNumberFormat): string | null {
  const glyphs = normalizeGlyphs(lineGlyphs);
  for (let end = format.cardNumberLength; end <= glyphs.length; end++) {
    const start = end - format.cardNumberLength;
    const number = parseDigits(glyphs.slice(start, end), format);
    if (number && !isPartOfLongerNumber(glyphs, start, end)) return number;
  }
  return null;
}
