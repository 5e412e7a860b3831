import { maxIndex, minIndex } from 'd3-array';

export interface ChartPoint {
  x: number;
  y: number;
}

/** Returns at most `maxPointCount` points: both ends, and the extremes of each bucket between. */
export function downsamplePoints(
  points: readonly ChartPoint[],
  maxPointCount: number,
): readonly ChartPoint[] {
  if (points.length <= maxPointCount) return points;

  const bucketCount = Math.floor((maxPointCount - 2) / 2);
  const bucketSize = Math.ceil(points.length / bucketCount);
  const keptIndexes = new Set([0, points.length - 1]);
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    const bucket = points.slice(startIndex, startIndex + bucketSize);
    keptIndexes.add(startIndex + minIndex(bucket, (point) => point.y));
    keptIndexes.add(startIndex + maxIndex(bucket, (point) => point.y));
  }
  return points.filter((_, index) => keptIndexes.has(index));
}
