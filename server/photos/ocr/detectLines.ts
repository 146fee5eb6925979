import { toPhotoPoint, type Point, type Region } from './geometry';
import { groupIntoLines } from './groupIntoLines';
import { runModel, type OcrModels } from './models';
import { sampleRegion, type RgbImage } from './sampleRegion';

/** The detector takes sizes that are multiples of its stride. */
const DETECTOR_STRIDE = 32;
const MAX_INPUT_SIDE = 960;
const MIN_TEXT_PROBABILITY = 0.3;
const MIN_COMPONENT_PIXEL_COUNT = 16;

/** Returns the 4-connected components of the pixels that are likely to be text. */
function findComponents(probabilities: Float32Array, width: number): Point[][] {
  const isUnvisited = Uint8Array.from(probabilities, (value) =>
    Number(value > MIN_TEXT_PROBABILITY),
  );
  const components: Point[][] = [];
  for (let seed = isUnvisited.indexOf(1); seed >= 0; seed = isUnvisited.indexOf(1, seed)) {
    const points: Point[] = [];
    const stack = [seed];
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      if (!isUnvisited[index]) continue;
      isUnvisited[index] = 0;
      const x = index % width;
      points.push({ x, y: Math.floor(index / width) });
      stack.push(index - width, index + width);
      if (x > 0) stack.push(index - 1);
      if (x < width - 1) stack.push(index + 1);
    }
    if (points.length >= MIN_COMPONENT_PIXEL_COUNT) components.push(points);
  }
  return components;
}

function roundToStride(size: number): number {
  return Math.max(1, Math.round(size / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
}

/** Finds the text lines in `view`, scaled to about `pixelCount`. Returns the tallest first. */
export async function detectLines(
  models: OcrModels,
  image: RgbImage,
  view: Region,
  pixelCount: number,
): Promise<Region[]> {
  const scale = Math.min(
    Math.sqrt(pixelCount / (view.width * view.height)),
    MAX_INPUT_SIDE / Math.max(view.width, view.height),
  );
  const width = roundToStride(view.width * scale);
  const height = roundToStride(view.height * scale);
  const probabilities = await runModel(models.detector, sampleRegion(image, view, width, height));
  const components = findComponents(probabilities, width).map((points) =>
    points.map(({ x, y }) =>
      toPhotoPoint(view, {
        x: ((x + 0.5) / width - 0.5) * view.width,
        y: ((y + 0.5) / height - 0.5) * view.height,
      }),
    ),
  );
  return groupIntoLines(components, 1 / scale).sort(
    (first, second) => second.height - first.height,
  );
}
