import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpotListItem } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MapPanel } from '../../components/map/MapPanel';
import type { MapMarker } from '../../components/map/types';
import { Touchable } from '../../components/Touchable';
import type { Coordinate } from '../../domain/geo';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { createStylesHook, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '../../theme';

function SpotCallout({ spot }: { spot: SpotListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('spots.open', { name: spot.name })}
      onPress={() => navigation.navigate('Spot', { spotId: spot.id })}
      style={styles.callout}
    >
      <Icon name="map-marker-alt" color="onAccentFill" size={14} />
      <AppText variant="button" color="onAccentFill" numberOfLines={1} style={styles.name}>
        {spot.name}
      </AppText>
      <AppText variant="secondaryStrong" color="onAccentFill">
        {t('common.runCount', { count: spot.runCount })}
      </AppText>
      <Icon name="chevron-right" color="onAccentFill" size={12} />
    </Touchable>
  );
}

interface SpotsMapProps {
  spots: readonly SpotListItem[];
  riderCoordinate: Coordinate | null;
}

/** One marker per spot. Pressing a marker toggles a callout below the map that opens the spot. */
export function SpotsMap({ spots, riderCoordinate }: SpotsMapProps): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSpot = spots.find((spot) => spot.id === selectedId);
  const focusCoordinates = useMemo(
    () => (riderCoordinate ? [riderCoordinate, ...spots] : spots),
    [riderCoordinate, spots],
  );

  const markers = spots.map((spot): MapMarker => ({
    id: spot.id,
    coordinate: spot,
    icon: 'spot',
    accessibilityLabel: t('spots.marker', { name: spot.name }),
    onPress: () => setSelectedId(spot.id === selectedId ? null : spot.id),
  }));
  if (riderCoordinate) {
    markers.push({
      id: 'position',
      coordinate: riderCoordinate,
      icon: 'otherRider',
      accessibilityLabel: t('spots.yourPosition'),
    });
  }

  // Later markers are drawn on top, and the first spots of the list matter most.
  markers.reverse();

  return (
    <>
      <MapPanel polylines={[]} markers={markers} focusCoordinates={focusCoordinates} />
      {selectedSpot && <SpotCallout spot={selectedSpot} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  callout: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.accentFill,
  },
  name: { flex: 1 },
}));
