import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThresholdRow } from './ThresholdRow';
import { Banner } from '../../components/Banner';
import { Row, RowGroup } from '../../components/Row';
import { ModeControl } from '../../components/run/ModeControl';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

export function RecordingSettings(): ReactElement {
  const { t } = useTranslation();
  const { systemSettings, crashReporter } = useServices();
  const { openBatterySettings } = systemSettings;
  const { defaultMode } = useSettings();
  const updateSettings = useUpdateSettings();
  const isArmed = useRecording((snapshot) => snapshot.status !== 'idle');

  return (
    <>
      <RowGroup title={t('settings.groups.recording')}>
        <Row icon="bolt" title={t('settings.defaultMode')}>
          <ModeControl
            label={t('settings.defaultMode')}
            mode={defaultMode}
            onChange={(mode) => updateSettings({ defaultMode: mode })}
          />
        </Row>
        <ThresholdRow name="startSpeedKmh" icon="play" tone="positive" />
        <ThresholdRow name="stopSpeedKmh" icon="stop" tone="negative" />
        <ThresholdRow name="stopHoldS" icon="stopwatch" tone="info" />
        {openBatterySettings && (
          <Row
            icon="battery-half"
            title={t('settings.battery.title')}
            description={t('settings.battery.description')}
            onPress={() => openBatterySettings().catch(crashReporter.reportError)}
          />
        )}
      </RowGroup>
      {isArmed && (
        <Banner icon="info-circle" tone="info" message={t('settings.appliesToNextRecording')} />
      )}
    </>
  );
}
