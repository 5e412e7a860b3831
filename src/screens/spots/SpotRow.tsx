import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpotListItem } from '../../api/types';
import { Badge } from '../../components/Badge';
import { RunRow } from '../../components/run/RunRow';
import { decodeThumbnail } from '../../domain/thumbnail';
import type { UnitSystem } from '../../domain/units';
import { useUnits } from '../../hooks/useSettings';
import { i18n } from '../../i18n';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { formatDistance, formatNumber, formatSpeed } from '../../utils/formatMeasurement';
import { joinDetails } from '../../utils/joinDetails';

/** The server measures from a rounded position, so a shorter distance would mostly be error. */
const MIN_SHOWN_DISTANCE_M = 2000;

function describeDistance(distanceM: number, units: UnitSystem): string {
  return distanceM < MIN_SHOWN_DISTANCE_M
    ? i18n.t('spots.closeBy')
    : i18n.t('spots.distanceAway', { distance: formatDistance(distanceM, units, 0).text });
}

export function SpotRow({ spot }: { spot: SpotListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const units = useUnits();
  return (
    <RunRow
      thumbnail={decodeThumbnail(spot.thumbnail)}
      title={spot.name}
      details={joinDetails(
        spot.countryName,
        spot.distanceM !== null && describeDistance(spot.distanceM, units),
      )}
      figure={{
        value: formatNumber(spot.runCount),
        unit: t('spots.runUnit', { count: spot.runCount }),
      }}
      badges={<Badge icon="trophy" label={formatSpeed(spot.bestSpeedMps, units).text} />}
      onPress={() => navigation.navigate('Spot', { spotId: spot.id })}
    />
  );
}
