import { extent } from 'd3-array';

import type { MapProps } from './types';
import { createLocalProjection, type Coordinate } from '../../domain/geo';
import type { Size } from '../../hooks/useLayoutSize';

const MIN_SPAN_M = 80;

export interface Viewport {
  pointsPerMetre: number;
  /** Returns the position in points from the top left corner. */
  getPosition(coordinate: Coordinate): { x: number; y: number };
}

export function createUniformPadding(padding: number): MapProps['edgePadding'] {
  return { top: padding, right: padding, bottom: padding, left: padding };
}

/** Centres and scales `coordinates` into `size` less `padding`, with north up. */
export function fitViewport(
  coordinates: readonly Coordinate[],
  size: Size,
  padding: MapProps['edgePadding'],
): Viewport {
  const { projectCoordinate } = createLocalProjection(coordinates.at(0) ?? { lat: 0, lng: 0 });
  const points = coordinates.map(projectCoordinate);
  const [minX = 0, maxX = 0] = extent(points, (point) => point.x);
  const [minY = 0, maxY = 0] = extent(points, (point) => point.y);
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const pointsPerMetre = Math.min(
    width / Math.max(maxX - minX, MIN_SPAN_M),
    height / Math.max(maxY - minY, MIN_SPAN_M),
  );

  return {
    pointsPerMetre,
    getPosition(coordinate) {
      const { x, y } = projectCoordinate(coordinate);
      return {
        x: padding.left + width / 2 + (x - (minX + maxX) / 2) * pointsPerMetre,
        y: padding.top + height / 2 - (y - (minY + maxY) / 2) * pointsPerMetre,
      };
    },
  };
}

/** Returns the `points` attribute of an SVG polyline. */
export function formatSvgPoints(coordinates: readonly Coordinate[], viewport: Viewport): string {
  return coordinates
    .map(viewport.getPosition)
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}
