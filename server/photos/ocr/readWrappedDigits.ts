import { getPitch, isDigit, normalizeGlyphs } from './extractNumber';
import { computeSizeRatio, toLocalPoint, type Region } from './geometry';
import type { Glyph, TextLine } from './recognizeLine';

const MAX_HEIGHT_RATIO = 1.6;
const MAX_PITCH_RATIO = 1.3;
const MIN_LINE_DIGIT_COUNT = 3;

// Multiples of the line height.
const MAX_LINE_SPACING = 1.6;
const MAX_ALIGNMENT_OFFSET = 0.5;

/** -1 is up and 1 is down, relative to the reading direction. */
type Direction = -1 | 1;

/** Whether `other` is the next line from `line`, and is aligned with it left, right or centre. */
function isAdjacentLine(line: Region, other: Region, direction: Direction): boolean {
  const offset = toLocalPoint(line, other.center);
  const spacing = (offset.y * direction) / line.height;
  const edgeOffset = Math.abs(Math.abs(offset.x) - Math.abs(line.width - other.width) / 2);
  return (
    computeSizeRatio(line.height, other.height) < MAX_HEIGHT_RATIO &&
    spacing > 0 &&
    spacing < MAX_LINE_SPACING &&
    Math.min(Math.abs(offset.x), edgeOffset) < MAX_ALIGNMENT_OFFSET * line.height
  );
}

/** Returns the digits of a line that holds nothing else, or null. */
function getBareDigits(line: TextLine): Glyph[] | null {
  const glyphs = normalizeGlyphs(line.glyphs);
  return glyphs.length >= MIN_LINE_DIGIT_COUNT && glyphs.every(isDigit) ? glyphs : null;
}

/**
 * Returns the digits of the number that wraps over `line` and the lines next to it, in reading
 * order. Returns null if `line` is not part of such a number.
 */
export async function readWrappedDigits(
  line: TextLine,
  otherRegions: Region[],
  recognizeRegion: (region: Region) => Promise<TextLine>,
): Promise<Glyph[] | null> {
  const digits = getBareDigits(line);
  if (!digits) return null;
  const pitch = getPitch(digits);
  const unvisitedRegions = new Set(otherRegions);

  async function readContinuation(from: Region, direction: Direction): Promise<Glyph[][]> {
    const region = [...unvisitedRegions].find((other) => isAdjacentLine(from, other, direction));
    if (!region) return [];
    unvisitedRegions.delete(region);
    const nextLine = await recognizeRegion({ ...region, angle: from.angle });
    const nextDigits = getBareDigits(nextLine);
    if (!nextDigits || computeSizeRatio(pitch, getPitch(nextDigits)) > MAX_PITCH_RATIO) return [];
    return [nextDigits, ...(await readContinuation(nextLine.region, direction))];
  }

  const linesAbove = await readContinuation(line.region, -1);
  const linesBelow = await readContinuation(line.region, 1);
  const lines = [...linesAbove.reverse(), digits, ...linesBelow];
  return lines.length > 1 ? lines.flat() : null;
}
