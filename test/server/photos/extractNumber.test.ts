import { expect, test } from 'vitest';
import { extractNumber } from '../../../server/photos/ocr/extractNumber';

const FORMAT = { cardNumberLength: 12, checkDigit: 'luhn' } as const;
const NUMBER = '669508347574';

/** Lays `text` out in a monospaced font. */
function createGlyphs(text: string, confidence = 0.99) {
  return [...text]
    .map((character, index) => ({ text: character, confidence, x: index * 20 }))
    .filter((glyph) => glyph.text !== ' ');
}

test.each([
  '669508347574',
  '6695-0834-7574',
  '669.508.347.574',
  '6695    0834    7574',
  'Nº 6695 0834 7574',
  'N0 6695 0834 7574',
  'No669508347574',
  '6695 O834 7574',
  '6695 0834 7574      08/29',
  'EXP 08/29      6695 0834 7574',
])('finds the number in "%s"', (text) => {
  expect(extractNumber(createGlyphs(text), FORMAT)).toBe(NUMBER);
});

test.each([
  '6695 0834 7575',
  '6695 0834 757',
  '6695083475741',
  '6695 0834 7574 1111',
  '1111 6695 0834 7574',
  '6695    0834    7574    1111',
  '6695 0834 7574 B111',
  '+66 950 834 7574',
])('finds no number in "%s"', (text) => {
  expect(extractNumber(createGlyphs(text), FORMAT)).toBeNull();
});

test('refuses a valid number with one uncertain digit', () => {
  const glyphs = createGlyphs(NUMBER);
  glyphs[5]!.confidence = 0.5;

  expect(extractNumber(glyphs, FORMAT)).toBeNull();
});

test('requires more confidence in a number with no check digit', () => {
  const format = { cardNumberLength: 8, checkDigit: 'none' } as const;

  expect(extractNumber(createGlyphs('1234 5678', 0.99), format)).toBe('12345678');
  expect(extractNumber(createGlyphs('1234 5678', 0.9), format)).toBeNull();
});
