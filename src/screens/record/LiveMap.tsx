import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import type { MapMarker } from '../../components/map/types';
import { createUniformPadding } from '../../components/map/viewport';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../theme';

const EDGE_PADDING = createUniformPadding(24);

export function LiveMap(): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { colors, colorScheme } = useTheme();
  const { mapType } = useSettings();
  const trace = useRecording((snapshot) => snapshot.trace);
  const markers: MapMarker[] = [
    { id: 'start', icon: 'start', coordinate: trace[0], accessibilityLabel: t('common.map.start') },
    {
      id: 'rider',
      icon: 'rider',
      coordinate: trace[trace.length - 1],
      accessibilityLabel: t('record.rider'),
    },
  ];

  return (
    <Card style={styles.card}>
      {trace.length > 0 && (
        <MapView
          mapType={mapType}
          colorScheme={colorScheme}
          polylines={[{ id: 'trace', coordinates: trace, color: colors.accentFill, width: 4 }]}
          markers={markers}
          focusCoordinates={trace}
          edgePadding={EDGE_PADDING}
          isInteractive={false}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 3.5, padding: 0 },
});
