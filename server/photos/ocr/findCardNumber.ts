import type { CardNumberFormat } from '../../../domain/cardNumber';
import { detectLines } from './detectLines';
import { extractNumber, isDigit, parseDigits } from './extractNumber';
import { computeMean, enclosePoints, getCorners, type Region } from './geometry';
import type { OcrModels } from './models';
import { readWrappedDigits } from './readWrappedDigits';
import { recognizeLine, recognizeUprightLine, type Glyph, type TextLine } from './recognizeLine';
import type { RgbImage } from './sampleRegion';

// The time and the memory of the detector are proportional to these.
const DETECTION_PIXEL_COUNT = 640 * 480;
const CLOSE_UP_DETECTION_PIXEL_COUNT = 832 * 608;
/** The usual aspect ratio of a line with a number, for each digit of that number. */
const MIN_ASPECT_RATIO_PER_DIGIT = 0.2;
const MAX_ASPECT_RATIO_PER_DIGIT = 1.6;
/** Lines recognized in one pass. Longer lines are slow to recognize, and are nearly always prose. */
const MAX_LINE_COUNT = 6;
const MAX_LONGER_LINE_COUNT = 1;
/** Space kept around the detected text in the close-up, as a fraction of its longer side. */
const CLOSE_UP_MARGIN = 0.2;

/** A line is recognized again, in these crops, if its digit count is within this of a number's. */
const MAX_DIGIT_COUNT_ERROR = 2;
const CERTAIN_CONFIDENCE = 0.9;
const RETRY_CROPS = [
  { heightScale: 0.8, horizontalScale: 1.2 },
  { heightScale: 1.25, horizontalScale: 1.4 },
];

interface Search {
  models: OcrModels;
  image: RgbImage;
  format: CardNumberFormat;
}

function isNearMiss({ glyphs }: TextLine, { cardNumberLength }: CardNumberFormat): boolean {
  const digits = glyphs.filter(isDigit);
  const certainDigits = digits.filter(({ confidence }) => confidence >= CERTAIN_CONFIDENCE);
  // Another crop of a longer number could lose a digit, and so turn it into a valid one.
  if (certainDigits.length > cardNumberLength) return false;
  return Math.abs(digits.length - cardNumberLength) <= MAX_DIGIT_COUNT_ERROR;
}

async function readNumberAt(
  { models, image, format }: Search,
  region: Region,
  otherRegions: Region[],
): Promise<string | null> {
  const line = await recognizeUprightLine(models, image, region);

  async function parseGlyphs(glyphs: Glyph[]): Promise<string | null> {
    const wrappedDigits = await readWrappedDigits({ ...line, glyphs }, otherRegions, (other) =>
      recognizeLine(models, image, other),
    );
    return wrappedDigits ? parseDigits(wrappedDigits, format) : extractNumber(glyphs, format);
  }

  let number = await parseGlyphs(line.glyphs);
  if (!isNearMiss(line, format)) return number;
  for (const { heightScale, horizontalScale } of RETRY_CROPS) {
    const crop = { ...line.region, height: line.region.height * heightScale };
    number ??= await parseGlyphs(
      (await recognizeLine(models, image, crop, horizontalScale)).glyphs,
    );
  }
  return number;
}

/** Keeps the order of `lines`. */
function selectCandidates(lines: Region[], { cardNumberLength }: CardNumberFormat): Region[] {
  const getRatio = ({ width, height }: Region): number => width / height / cardNumberLength;
  const isLonger = (line: Region): boolean => getRatio(line) > MAX_ASPECT_RATIO_PER_DIGIT;
  const usualLines = lines.filter(
    (line) => getRatio(line) > MIN_ASPECT_RATIO_PER_DIGIT && !isLonger(line),
  );
  const candidates = new Set([
    ...usualLines.slice(0, MAX_LINE_COUNT),
    ...lines.filter(isLonger).slice(0, MAX_LONGER_LINE_COUNT),
  ]);
  return lines.filter((line) => candidates.has(line));
}

async function searchLines(search: Search, lines: Region[]): Promise<string | null> {
  for (const line of selectCandidates(lines, search.format)) {
    const otherLines = lines.filter((other) => other !== line);
    const number = await readNumberAt(search, line, otherLines);
    if (number) return number;
  }
  return null;
}

/** Returns the part of the photo that holds `lines`, rotated so that most text is horizontal. */
function getCloseUpView(lines: Region[]): Region {
  // Doubling the angles makes opposite directions equal.
  const sine = computeMean(lines.map(({ angle, width }) => Math.sin(2 * angle) * width));
  const cosine = computeMean(lines.map(({ angle, width }) => Math.cos(2 * angle) * width));
  const bounds = enclosePoints(lines.flatMap(getCorners), Math.atan2(sine, cosine) / 2);
  const margin = CLOSE_UP_MARGIN * Math.max(bounds.width, bounds.height);
  return { ...bounds, width: bounds.width + 2 * margin, height: bounds.height + 2 * margin };
}

function rotateViewQuarterTurn(view: Region): Region {
  return { ...view, width: view.height, height: view.width, angle: view.angle + Math.PI / 2 };
}

/** Returns the first valid card number in `image`, trying larger text first, or null. */
export async function findCardNumber(search: Search): Promise<string | null> {
  const { models, image } = search;
  const { width, height } = image;
  const fullView = { center: { x: width / 2, y: height / 2 }, width, height, angle: 0 };
  const lines = await detectLines(models, image, fullView, DETECTION_PIXEL_COUNT);
  const closeUpView = lines.length > 0 ? getCloseUpView(lines) : fullView;

  async function searchView(view: Region, pixelCount: number): Promise<string | null> {
    return searchLines(search, await detectLines(models, image, view, pixelCount));
  }

  return (
    (await searchLines(search, lines)) ??
    (await searchView(closeUpView, CLOSE_UP_DETECTION_PIXEL_COUNT)) ??
    (await searchView(rotateViewQuarterTurn(closeUpView), DETECTION_PIXEL_COUNT))
  );
}
