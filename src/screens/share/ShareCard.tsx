import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FixedFontScaleView } from '../../components/FixedFontScaleView';
import { RoutePlotMap } from '../../components/map/RoutePlotMap';
import type { MapProps } from '../../components/map/types';
import { createUniformPadding } from '../../components/map/viewport';
import { createPinMarkers } from '../../components/run/pinMarkers';
import { RunFigures } from '../../components/run/RunFigures';
import { useSpeedRoute } from '../../components/run/useSpeedRoute';
import { Wordmark } from '../../components/Wordmark';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { SPACING, useTheme } from '../../theme';
import { formatFullRunDate } from '../../utils/formatTime';
import type { LoadedRun } from '../runDetail/RunLoader';

export const SHARE_CARD_SIZE_PX = { width: 1080, height: 1350 };
const EDGE_PADDING = createUniformPadding(28);
/** Time for the route plot to lay out and decode its marker images. */
const PLOT_RENDER_DELAY_MS = 500;

interface ShareCardProps extends LoadedRun {
  ref: Ref<View>;
  onCaptureReady: () => void;
}

export function ShareCard({
  ref,
  run,
  points,
  pins,
  onCaptureReady,
}: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { mapType, units } = useSettings();
  const { polylines, focusCoordinates } = useSpeedRoute(points);
  const markers = createPinMarkers(pins, units).filter((marker) => marker.icon !== 'pin');

  // The figures sit below the map, because Android can draw a captured map over its overlays.
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.card, { backgroundColor: colors.background }]}
    >
      <View style={styles.map}>
        <ShareMap
          mapType={mapType}
          colorScheme={colorScheme}
          polylines={polylines}
          markers={markers}
          focusCoordinates={focusCoordinates}
          edgePadding={EDGE_PADDING}
          isInteractive={false}
          onCaptureReady={onCaptureReady}
        />
      </View>
      <FixedFontScaleView style={styles.details}>
        <RunFigures summary={run} badges={<Wordmark variant="headline" />} />
        <View style={[styles.footer, { borderTopColor: colors.border }]}>
          <AppText variant="secondaryStrong" numberOfLines={1} style={styles.spot}>
            {run.spotName ?? t(`common.sports.${run.sport}`)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatFullRunDate(run)}
          </AppText>
        </View>
      </FixedFontScaleView>
    </View>
  );
}

/** The tiled map when it can be captured, and the route plot otherwise. */
function ShareMap({
  onCaptureReady,
  ...mapProps
}: MapProps & Pick<ShareCardProps, 'onCaptureReady'>): ReactElement {
  const { CapturableMapView } = useServices();
  const isOnline = useIsOnline();
  const [usesTiles, setUsesTiles] = useState(isOnline && CapturableMapView !== null);

  useEffect(() => {
    if (usesTiles) return;
    const timer = setTimeout(onCaptureReady, PLOT_RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [usesTiles, onCaptureReady]);

  if (!usesTiles || !CapturableMapView) return <RoutePlotMap {...mapProps} />;
  return (
    <CapturableMapView
      {...mapProps}
      onCaptureReady={onCaptureReady}
      onCaptureError={() => setUsesTiles(false)}
    />
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', aspectRatio: SHARE_CARD_SIZE_PX.width / SHARE_CARD_SIZE_PX.height },
  map: { flex: 1 },
  details: { gap: SPACING.md, padding: SPACING.lg },
  footer: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1 },
  spot: { flex: 1 },
});
