import { computeMean, rotateRegionHalfTurn, type Region } from './geometry';
import { runModel, type OcrModels } from './models';
import { sampleRegion, type RgbImage } from './sampleRegion';

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 1280;
/** Upside-down text is not recognized with a mean confidence this high. */
const UPRIGHT_CONFIDENCE = 0.96;
/** Digits that are still digits when they are upside down. */
const SYMMETRIC_DIGITS = '01689';

export interface Glyph {
  text: string;
  confidence: number;
  /** Offset from the centre of the line in the reading direction, in photo pixels. */
  x: number;
}

export interface TextLine {
  /** Its angle is the reading direction. */
  region: Region;
  /** Without spaces: the positions of the glyphs give the gaps. */
  glyphs: Glyph[];
}

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index]! > values[maxIndex]!) maxIndex = index;
  }
  return maxIndex;
}

/** Greedy CTC decoding: takes the best class of each step, merges repeats and drops blanks. */
function decodeGlyphs(probabilities: Float32Array, alphabet: string[], lineWidth: number): Glyph[] {
  const stepCount = probabilities.length / alphabet.length;
  const glyphs: Glyph[] = [];
  for (let step = 0; step < stepCount; step++) {
    const scores = probabilities.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const classIndex = findMaxIndex(scores);
    const [text, confidence] = [alphabet[classIndex]!, scores[classIndex]!];
    const previous = glyphs.at(-1);
    if (previous?.text === text) previous.confidence = Math.max(previous.confidence, confidence);
    else glyphs.push({ text, confidence, x: ((step + 0.5) / stepCount - 0.5) * lineWidth });
  }
  return glyphs.filter(({ text }) => text.trim() !== '');
}

/** A `horizontalScale` above 1 widens the characters, which separates those of a narrow font. */
export async function recognizeLine(
  models: OcrModels,
  image: RgbImage,
  region: Region,
  horizontalScale = 1,
): Promise<TextLine> {
  const scaledWidth = Math.round((region.width / region.height) * INPUT_HEIGHT * horizontalScale);
  const width = Math.min(Math.max(scaledWidth, INPUT_HEIGHT), MAX_INPUT_WIDTH);
  const input = sampleRegion(image, region, width, INPUT_HEIGHT);
  const probabilities = await runModel(models.recognizer, input);
  return { region, glyphs: decodeGlyphs(probabilities, models.alphabet, region.width) };
}

function getMeanConfidence({ glyphs }: TextLine): number {
  return computeMean(glyphs.map(({ confidence }) => confidence));
}

/** Recognizes `region` in the direction in which its text is upright. */
export async function recognizeUprightLine(
  models: OcrModels,
  image: RgbImage,
  region: Region,
): Promise<TextLine> {
  const forward = await recognizeLine(models, image, region);
  const isSymmetric = forward.glyphs.every(({ text }) => SYMMETRIC_DIGITS.includes(text));
  if (!isSymmetric && getMeanConfidence(forward) >= UPRIGHT_CONFIDENCE) return forward;
  const backward = await recognizeLine(models, image, rotateRegionHalfTurn(region));
  return getMeanConfidence(backward) > getMeanConfidence(forward) ? backward : forward;
}
