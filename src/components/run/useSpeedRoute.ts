import { useMemo } from 'react';

import { createSpeedPolylines } from './speedPolylines';
import type { TrackPoint } from '../../domain/run';
import { computeTrackProfile, type ProfilePoint } from '../../domain/trackProfile';
import { useTheme } from '../../theme';
import type { MapProps } from '../map/types';

interface SpeedRoute extends Pick<MapProps, 'polylines' | 'focusCoordinates'> {
  profile: ProfilePoint[];
}

export function useSpeedRoute(points: readonly TrackPoint[]): SpeedRoute {
  const { speedColors } = useTheme();
  return useMemo(() => {
    const profile = computeTrackProfile(points);
    const polylines = createSpeedPolylines(profile, speedColors);
    return { profile, polylines, focusCoordinates: polylines.flatMap((line) => line.coordinates) };
  }, [points, speedColors]);
}
