import type { ReactElement } from 'react';
import { Polyline } from 'react-native-svg';

import type { MapPolyline } from './types';
import { formatSvgPoints, type Viewport } from './viewport';

interface RouteLineProps extends Omit<MapPolyline, 'id'> {
  viewport: Viewport;
}

export function RouteLine({
  coordinates,
  color,
  width,
  viewport,
}: RouteLineProps): ReactElement | null {
  if (coordinates.length < 2) return null;
  return (
    <Polyline
      points={formatSvgPoints(coordinates, viewport)}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
