import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecordingGpsSignal } from './gpsSignal';
import { LiveMap } from './LiveMap';
import { RecordingControls } from './RecordingControls';
import { SpeedGauge } from './SpeedGauge';
import { StatusHeader } from './StatusHeader';
import { WriteFailureBanner } from './WriteFailureBanner';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Figure, FigureRow } from '../../components/Figure';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { useUnits } from '../../hooks/useSettings';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { formatDistance, formatSpeed } from '../../utils/formatMeasurement';
import { formatDuration } from '../../utils/formatTime';

export function LivePanel(): ReactElement {
  const { t } = useTranslation();
  const { screenLock } = useServices();
  const signal = useRecordingGpsSignal();
  const isPaused = useRecording((snapshot) => snapshot.status === 'paused');

  useFocusEffect(useCallback(() => screenLock.keepScreenAwake(), [screenLock]));

  return (
    <>
      <StatusHeader status={isPaused ? 'paused' : 'recording'} signal={signal} />
      <View style={styles.content}>
        <WriteFailureBanner />
        {signal.quality === 'lost' && (
          <Banner icon="satellite-dish" message={t('record.gpsWarnings.lost')} />
        )}
        <SpeedGauge isPaused={isPaused} />
        <LiveFigures />
        <LiveMap />
      </View>
      <RecordingControls />
    </>
  );
}

function LiveFigures(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const maxSpeedMps = useRecording((snapshot) => snapshot.maxSpeedMps);
  const distanceM = useRecording((snapshot) => snapshot.distanceM);
  const movingTimeS = useRecording((snapshot) => snapshot.movingTimeS);

  return (
    <Card>
      <FigureRow>
        <Figure
          variant="largeFigure"
          label={t('common.figures.topSpeed')}
          {...formatSpeed(maxSpeedMps, units)}
        />
        <Figure
          variant="largeFigure"
          label={t('common.figures.distance')}
          {...formatDistance(distanceM, units)}
        />
        <Figure
          variant="largeFigure"
          label={t('common.figures.time')}
          value={formatDuration(movingTimeS)}
        />
      </FigureRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
