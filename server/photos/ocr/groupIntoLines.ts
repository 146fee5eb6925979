import {
  computePrincipalAngle,
  computeSizeRatio,
  enclosePoints,
  toLocalPoint,
  type Point,
  type Region,
} from './geometry';

/** Bounds the quadratic grouping on a photo that is full of text. */
const MAX_COMPONENT_COUNT = 150;

// The detector marks only the kernel of a line: a band along its middle, about half as tall as its
// characters. The lengths below are multiples of the thickness of that kernel.
const LINE_HEIGHT = 2.4;
const LINE_END_MARGIN = 1.6;
const MAX_WORD_GAP = 7;
const MAX_BASELINE_OFFSET = 0.7;
const MAX_THICKNESS_RATIO = 1.6;

interface Kernel {
  points: Point[];
  /** Its height is the mean thickness of the kernel. */
  region: Region;
}

function createKernel(points: Point[], pixelSize: number): Kernel {
  const bounds = enclosePoints(points, computePrincipalAngle(points));
  const height = (points.length * pixelSize ** 2) / (bounds.width + pixelSize);
  return { points, region: { ...bounds, height } };
}

function mergeKernels(first: Kernel, second: Kernel): Kernel {
  const points = first.points.concat(second.points);
  const height = Math.max(first.region.height, second.region.height);
  return { points, region: { ...enclosePoints(points, computePrincipalAngle(points)), height } };
}

function isOnSameLine(line: Region, word: Region): boolean {
  const offset = toLocalPoint(line, word.center);
  const gap = Math.abs(offset.x) - (line.width + word.width) / 2;
  return (
    computeSizeRatio(line.height, word.height) < MAX_THICKNESS_RATIO &&
    Math.abs(offset.y) < MAX_BASELINE_OFFSET * line.height &&
    gap < MAX_WORD_GAP * line.height
  );
}

/**
 * Joins collinear components, since the detector splits a widely spaced number into its groups.
 * `pixelSize` is the side of one detector pixel, in photo pixels.
 */
export function groupIntoLines(components: Point[][], pixelSize: number): Region[] {
  const kernels = components
    .toSorted((first, second) => second.length - first.length)
    .slice(0, MAX_COMPONENT_COUNT)
    .map((points) => createKernel(points, pixelSize));

  function extendLine(line: Kernel): Kernel {
    const index = kernels.findIndex((kernel) => isOnSameLine(line.region, kernel.region));
    return index < 0 ? line : extendLine(mergeKernels(line, kernels.splice(index, 1)[0]!));
  }

  const lines: Region[] = [];
  for (let kernel = kernels.shift(); kernel; kernel = kernels.shift()) {
    const { region } = extendLine(kernel);
    const width = region.width + 2 * LINE_END_MARGIN * region.height;
    lines.push({ ...region, width, height: LINE_HEIGHT * region.height });
  }
  return lines;
}
