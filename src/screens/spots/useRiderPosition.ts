import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { roundDegrees } from '../../api/roundDegrees';
import type { Coordinate } from '../../domain/geo';
import { useServices } from '../../hooks/useServices';
import { getLocationReadiness } from '../../services/locationAccess';
import type { PlatformServices } from '../../services/platformServices';

export type PositionProblem =
  'needsForeground' | 'foregroundDenied' | 'servicesDisabled' | 'noPosition';

export type RiderPosition =
  { coordinate: Coordinate; problem: null } | { coordinate: null; problem: PositionProblem };

const NO_POSITION: RiderPosition = { coordinate: null, problem: 'noPosition' };

async function readPosition(services: PlatformServices): Promise<RiderPosition> {
  const readiness = await getLocationReadiness(services);
  if (
    readiness === 'needsForeground' ||
    readiness === 'foregroundDenied' ||
    readiness === 'servicesDisabled'
  ) {
    return { coordinate: null, problem: readiness };
  }

  const coordinate = await services.location.getCurrentCoordinate();
  if (coordinate === null) return NO_POSITION;
  // Rounded as in the request, so that GPS noise does not change the query key of the list.
  return {
    coordinate: { lat: roundDegrees(coordinate.lat), lng: roundDegrees(coordinate.lng) },
    problem: null,
  };
}

/** Never requests a permission. The position is read again on every return to the foreground. */
export function useRiderPosition(): UseQueryResult<RiderPosition> {
  const services = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['riderPosition'],
    queryFn: () =>
      readPosition(services).catch((error) => {
        services.crashReporter.reportError(error);
        return NO_POSITION;
      }),
    staleTime: 0,
    // The tab stays mounted, and must not use the GPS while another screen is in front.
    subscribed: isFocused,
  });
}
