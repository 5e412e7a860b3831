import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionBanner } from './PositionBanner';
import { SpotList } from './SpotList';
import { useRiderPosition, type RiderPosition } from './useRiderPosition';
import { Button } from '../../components/Button';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import type { Coordinate } from '../../domain/geo';
import { useServices } from '../../hooks/useServices';
import { useSpots, type SpotFilter } from '../../hooks/useSpots';

interface SearchArea {
  kind: 'near' | 'country' | 'world';
  filter: SpotFilter;
}

/** The rider's surroundings, else the locale's country, else the world. */
function selectSearchArea(coordinate: Coordinate | null, countryCode: string | null): SearchArea {
  if (coordinate) return { kind: 'near', filter: { scope: 'near', ...coordinate } };
  if (countryCode) return { kind: 'country', filter: { scope: 'near', country: countryCode } };
  return { kind: 'world', filter: { scope: 'world' } };
}

interface NearbySpotsProps {
  onShowWorld: () => void;
}

export function NearbySpots({ onShowWorld }: NearbySpotsProps): ReactElement {
  const { data: position, refetch } = useRiderPosition();
  return position ? (
    <NearbySpotList position={position} onLocate={refetch} onShowWorld={onShowWorld} />
  ) : (
    <ScreenScrollView>
      <Skeleton />
    </ScreenScrollView>
  );
}

interface NearbySpotListProps extends NearbySpotsProps {
  position: RiderPosition;
  onLocate: () => unknown;
}

function NearbySpotList({
  position: { coordinate, problem },
  onLocate,
  onShowWorld,
}: NearbySpotListProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { kind, filter } = selectSearchArea(coordinate, device.countryCode);
  const query = useSpots(filter);
  // Hermes has no Intl.DisplayNames, so the country's name comes from the server.
  const country = query.data?.items.at(0)?.countryName ?? t('spots.fallback.yourCountry');

  return (
    <SpotList
      query={query}
      riderCoordinate={coordinate}
      onRefresh={onLocate}
      emptyTitle={t(`spots.empty.${kind}`)}
      emptyAction={
        kind !== 'world' && (
          <Button label={t('spots.empty.showWorld')} variant="link" onPress={onShowWorld} />
        )
      }
      banner={
        problem &&
        query.data && (
          <PositionBanner
            title={
              kind === 'world'
                ? t('spots.fallback.world')
                : t('spots.fallback.country', { country })
            }
            problem={problem}
            onRetry={onLocate}
          />
        )
      }
    />
  );
}
