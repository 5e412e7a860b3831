import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArmButton } from './ArmButton';
import { BrandHeader } from './BrandHeader';
import { DialFrame } from './DialFrame';
import { GpsBadge } from './GpsBadge';
import { useIdleGpsSignal } from './gpsSignal';
import { LocationBanner } from './LocationBanner';
import { RideOptions } from './RideOptions';
import { useArming } from './useArming';
import { WriteFailureBanner } from './WriteFailureBanner';
import { AppText } from '../../components/AppText';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ModeControl } from '../../components/run/ModeControl';
import type { RecordingMode } from '../../domain/run';
import { useSettings } from '../../hooks/useSettings';
import { isLocationProblem } from '../../services/locationAccess';
import { SPACING } from '../../theme';

interface IdlePanelProps {
  mode: RecordingMode;
  onModeChange: (mode: RecordingMode) => void;
}

export function IdlePanel({ mode, onModeChange }: IdlePanelProps): ReactElement {
  const { t } = useTranslation();
  const { autoRearm } = useSettings();
  const { readiness, isArming, armRecorder } = useArming();
  const signal = useIdleGpsSignal(readiness === 'ready' || readiness === 'needsBackground');
  const isBlocked = isLocationProblem(readiness);

  return (
    <>
      <BrandHeader />
      <ScreenScrollView>
        <WriteFailureBanner />
        {isBlocked && <LocationBanner problem={readiness} />}
        <ModeControl label={t('record.mode')} mode={mode} onChange={onModeChange} />
        <AppText variant="secondary" color="textMuted" align="center">
          {t(`record.modeHints.${autoRearm && mode === 'auto' ? 'allDay' : mode}`)}
        </AppText>
        <View style={styles.stage}>
          <DialFrame>
            {(diameter) => (
              <ArmButton
                diameter={diameter}
                isBlocked={isBlocked}
                isBusy={isArming}
                onPress={() => armRecorder(mode)}
              />
            )}
          </DialFrame>
          <GpsBadge signal={isBlocked ? { quality: 'off' } : signal} />
        </View>
        <RideOptions mode={mode} />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
