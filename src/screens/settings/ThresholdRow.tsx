import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import {
  isStopSpeedBelowStartSpeed,
  THRESHOLD_RANGES,
  type Thresholds,
} from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { SPACING, TOUCH_TARGET, useTheme, type Tone } from '../../theme';
import { formatThresholdSpeed } from '../../utils/formatMeasurement';

interface ThresholdRowProps {
  name: keyof Thresholds;
  icon: IconName;
  tone: Tone;
}

export function ThresholdRow({ name, icon, tone }: ThresholdRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [requestedValue, setRequestedValue] = useState(settings[name]);
  const [resetCount, setResetCount] = useState(0);

  const title = t(`settings.thresholds.${name}.title`);
  const value = settings[name];
  const valueText =
    name === 'stopHoldS'
      ? t('common.units.seconds', { value })
      : formatThresholdSpeed(value, settings.units).text;

  function isValidValue(nextValue: number): boolean {
    return isStopSpeedBelowStartSpeed({ ...settings, [name]: nextValue });
  }

  // Saved on every step, because a screen reader's adjustment has no sliding-complete event.
  function changeValue(nextValue: number): void {
    setRequestedValue(nextValue);
    if (isValidValue(nextValue)) updateSettings({ [name]: nextValue });
  }

  // The slider is uncontrolled, so only a new key returns its thumb to an unchanged value.
  function resetRejectedThumb(finalValue: number): void {
    if (!isValidValue(finalValue)) setResetCount(resetCount + 1);
  }

  return (
    <Row
      icon={icon}
      tone={tone}
      title={title}
      description={t(`settings.thresholds.${name}.description`)}
      accessory={
        <AppText variant="button" color="accent" align="right" style={styles.value}>
          {valueText}
        </AppText>
      }
    >
      <Slider
        key={resetCount}
        // The native slider ignores `aria-*` props.
        accessibilityLabel={title}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={THRESHOLD_RANGES[name].min}
        maximumValue={THRESHOLD_RANGES[name].max}
        step={1}
        tapToSeek
        onValueChange={changeValue}
        onSlidingComplete={resetRejectedThumb}
        minimumTrackTintColor={colors.accentFill}
        maximumTrackTintColor={colors.strongBorder}
        thumbTintColor={colors.accentFill}
        style={styles.slider}
      />
      {!isValidValue(requestedValue) && <FieldError message={t('settings.stopSpeedTooHigh')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 72 },
  slider: { height: TOUCH_TARGET, marginVertical: -SPACING.xs },
});
