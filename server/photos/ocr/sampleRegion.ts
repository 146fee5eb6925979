import { toPhotoPoint, type Region } from './geometry';

export const CHANNEL_COUNT = 3;

/** Interleaved 8-bit RGB. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Planar BGR in [-1, 1], as the PP-OCR models take it. */
export interface ModelInput {
  values: Float32Array;
  width: number;
  height: number;
}

/** Adds the bilinearly interpolated colour at (x, y) to `sums`. Edge pixels extend outwards. */
function accumulateColor(image: RgbImage, x: number, y: number, sums: Float32Array): void {
  const clampedX = Math.min(Math.max(x - 0.5, 0), image.width - 1);
  const clampedY = Math.min(Math.max(y - 0.5, 0), image.height - 1);
  const rightWeight = clampedX - Math.floor(clampedX);
  const bottomWeight = clampedY - Math.floor(clampedY);
  const left = Math.floor(clampedX) * CHANNEL_COUNT;
  const right = Math.ceil(clampedX) * CHANNEL_COUNT;
  const { pixels } = image;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const top = Math.floor(clampedY) * image.width * CHANNEL_COUNT + channel;
    const bottom = Math.ceil(clampedY) * image.width * CHANNEL_COUNT + channel;
    const upper = pixels[top + left]! * (1 - rightWeight) + pixels[top + right]! * rightWeight;
    const lower =
      pixels[bottom + left]! * (1 - rightWeight) + pixels[bottom + right]! * rightWeight;
    sums[channel]! += upper * (1 - bottomWeight) + lower * bottomWeight;
  }
}

/** Maps the range of `values` onto [-1, 1] in place, which restores contrast lost to glare. */
function normalizeRange(values: Float32Array): void {
  let [minimum, maximum] = [Infinity, -Infinity];
  for (const value of values) {
    minimum = Math.min(minimum, value);
    maximum = Math.max(maximum, value);
  }
  const scale = 2 / Math.max(maximum - minimum, 1);
  for (let index = 0; index < values.length; index++) {
    values[index] = (values[index]! - minimum) * scale - 1;
  }
}

/** Crops, straightens and scales `region` of `image` to `width` by `height` pixels. */
export function sampleRegion(
  image: RgbImage,
  region: Region,
  width: number,
  height: number,
): ModelInput {
  // Averaging a grid of samples for each output pixel prevents aliasing when scaling down.
  const gridSize = Math.max(1, Math.round(region.height / height));
  const columnStep = region.width / width / gridSize;
  const rowStep = region.height / height / gridSize;
  const origin = toPhotoPoint(region, { x: -region.width / 2, y: -region.height / 2 });
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];

  const planeSize = width * height;
  const values = new Float32Array(CHANNEL_COUNT * planeSize);
  const sums = new Float32Array(CHANNEL_COUNT);
  for (let index = 0; index < planeSize; index++) {
    sums.fill(0);
    for (let gridRow = 0; gridRow < gridSize; gridRow++) {
      const y = (Math.floor(index / width) * gridSize + gridRow + 0.5) * rowStep;
      for (let gridColumn = 0; gridColumn < gridSize; gridColumn++) {
        const x = ((index % width) * gridSize + gridColumn + 0.5) * columnStep;
        accumulateColor(image, origin.x + x * cos - y * sin, origin.y + x * sin + y * cos, sums);
      }
    }
    values[index] = sums[2]!;
    values[planeSize + index] = sums[1]!;
    values[2 * planeSize + index] = sums[0]!;
  }
  normalizeRange(values);
  return { values, width, height };
}
