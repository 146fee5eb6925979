import { expect, test } from 'vitest';
import { readWrappedDigits } from '../../../server/photos/ocr/readWrappedDigits';
import type { TextLine } from '../../../server/photos/ocr/recognizeLine';

/** A left-aligned line in a monospaced font. */
function createLine(text: string, y: number, pitch = 20): TextLine {
  const width = text.length * pitch;
  return {
    region: { center: { x: width / 2, y }, width, height: 40, angle: 0 },
    glyphs: [...text].map((character, index) => ({
      text: character,
      confidence: 1,
      x: index * pitch,
    })),
  };
}

async function readWrappedText(line: TextLine, ...otherLines: TextLine[]) {
  const digits = await readWrappedDigits(
    line,
    otherLines.map(({ region }) => region),
    async ({ center }) => otherLines.find(({ region }) => region.center === center)!,
  );
  return digits?.map(({ text }) => text).join('');
}

test('joins the lines above and below in reading order', async () => {
  const text = await readWrappedText(
    createLine('0834', 45),
    createLine('7574', 90),
    createLine('6695', 0),
  );

  expect(text).toBe('669508347574');
});

test.each([
  ['a distant line', createLine('7574', 120)],
  ['a line in a smaller font', createLine('7574', 45, 12)],
  ['a date', createLine('08/29', 45)],
])('does not join %s', async (_description, otherLine) => {
  expect(await readWrappedText(createLine('66950834', 0), otherLine)).toBeUndefined();
});
