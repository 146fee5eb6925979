export interface Point {
  x: number;
  y: number;
}

/** A rotated rectangle in the pixel coordinates of the photo. */
export interface Region {
  center: Point;
  width: number;
  height: number;
  /** Direction of the width axis, in radians clockwise from the x axis of the photo. */
  angle: number;
}

type Frame = Pick<Region, 'center' | 'angle'>;

/** Converts an offset from the centre of `frame`, along its axes, to photo coordinates. */
export function toPhotoPoint({ center, angle }: Frame, { x, y }: Point): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: center.x + x * cos - y * sin, y: center.y + x * sin + y * cos };
}

/** The inverse of `toPhotoPoint`. */
export function toLocalPoint({ center, angle }: Frame, point: Point): Point {
  const offset = { x: point.x - center.x, y: point.y - center.y };
  return toPhotoPoint({ center: { x: 0, y: 0 }, angle: -angle }, offset);
}

export function getCorners(region: Region): Point[] {
  return [-0.5, 0.5].flatMap((xFactor) =>
    [-0.5, 0.5].map((yFactor) =>
      toPhotoPoint(region, { x: xFactor * region.width, y: yFactor * region.height }),
    ),
  );
}

/** Returns the smallest region with the given `angle` that contains `points`. */
export function enclosePoints(points: Point[], angle: number): Region {
  const frame = { center: { x: 0, y: 0 }, angle };
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = toLocalPoint(frame, point);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const center = toPhotoPoint(frame, { x: (left + right) / 2, y: (top + bottom) / 2 });
  return { center, width: right - left, height: bottom - top, angle };
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);
}

/** Returns the direction in which `points` have the greatest variance, in (-π/2, π/2]. */
export function computePrincipalAngle(points: Point[]): number {
  const meanX = computeMean(points.map(({ x }) => x));
  const meanY = computeMean(points.map(({ y }) => y));
  const covariance = computeMean(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const varianceX = computeMean(points.map(({ x }) => (x - meanX) ** 2));
  const varianceY = computeMean(points.map(({ y }) => (y - meanY) ** 2));
  return Math.atan2(2 * covariance, varianceX - varianceY) / 2;
}

export function rotateRegionHalfTurn(region: Region): Region {
  return { ...region, angle: region.angle + Math.PI };
}

/** Returns the ratio of the larger value to the smaller. */
export function computeSizeRatio(first: number, second: number): number {
  return Math.max(first, second) / Math.min(first, second);
}
