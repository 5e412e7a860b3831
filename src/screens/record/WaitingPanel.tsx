import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BatteryTip } from './BatteryTip';
import { DayProgressCard } from './DayProgressCard';
import { DialFrame } from './DialFrame';
import { useRecordingGpsSignal } from './gpsSignal';
import { RecordingControls } from './RecordingControls';
import { StatusHeader } from './StatusHeader';
import { WaitingRing } from './WaitingRing';
import { WriteFailureBanner } from './WriteFailureBanner';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useRecording } from '../../hooks/useRecording';
import { SCREEN_MARGIN, SPACING } from '../../theme';

export function WaitingPanel(): ReactElement {
  const { t } = useTranslation();
  const signal = useRecordingGpsSignal();
  const isSkippingClimb = useRecording((snapshot) => snapshot.isSkippingClimb);
  const hasDayRuns = useRecording((snapshot) => snapshot.day.runCount > 0);

  return (
    <>
      <StatusHeader status="waiting" signal={signal} />
      <ScrollView contentContainerStyle={styles.content}>
        <WriteFailureBanner />
        {signal.quality === 'weak' || signal.quality === 'lost' ? (
          <Banner icon="satellite-dish" message={t(`record.gpsWarnings.${signal.quality}`)} />
        ) : (
          <BatteryTip />
        )}
        <View style={styles.stage}>
          <DialFrame>{(diameter) => <WaitingRing diameter={diameter} />}</DialFrame>
          <AppText role="heading" variant="title" align="center" style={styles.title}>
            {t('record.waiting.title')}
          </AppText>
          <AppText color={isSkippingClimb ? 'info' : 'textMuted'} align="center">
            {isSkippingClimb ? t('record.waiting.skippingClimb') : t('record.waiting.hint')}
          </AppText>
        </View>
        {hasDayRuns && <DayProgressCard />}
      </ScrollView>
      <RecordingControls />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
